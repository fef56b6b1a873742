import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, ConfirmSheet, ErrorBanner } from '@/components/ui';
import { useDisclosure } from '@/lib/use-disclosure';
import { type CheckedRow, countFlaggedRows } from '@domain/schedule/check-schedule';

type Props = { rows: CheckedRow[]; isSaving: boolean; error: Error | null; onSave(): void };

/** Errors disable saving; warnings ask for confirmation. */
export function PreviewSaveBar({ rows, isSaving, error, onSave }: Props): ReactElement {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const { errorCount, warningCount } = countFlaggedRows(rows);

  function confirmSave(): void {
    confirmation.close();
    onSave();
  }

  return (
    <ActionBar>
      <ErrorBanner error={error} />
      <Button
        label={
          errorCount > 0
            ? t('schedule.preview.fixFirst', { count: errorCount })
            : t('schedule.preview.save', { count: rows.length })
        }
        isDisabled={errorCount > 0}
        isLoading={isSaving}
        onPress={warningCount > 0 ? confirmation.open : onSave}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('schedule.preview.confirmTitle')}
          message={t('schedule.preview.confirmMessage', { count: warningCount })}
          confirmLabel={t('schedule.preview.confirm')}
          onConfirm={confirmSave}
          onClose={confirmation.close}
        />
      )}
    </ActionBar>
  );
}
