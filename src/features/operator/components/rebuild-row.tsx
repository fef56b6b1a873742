import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow } from '@/components/ui';
import { showSuccessToast } from '@/lib/toast';
import { useCallable } from '@/lib/use-callable';
import { useDisclosure } from '@/lib/use-disclosure';
import { rebuildSeasonStatsCallable } from '@domain/sheet/callables';

export function RebuildRow({ seasonId }: { seasonId: string }): ReactElement {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const rebuildStats = useCallable(rebuildSeasonStatsCallable);

  function handleRebuilt(): void {
    showSuccessToast(t('operator.rebuild.done'));
    confirmation.close();
  }

  return (
    <>
      <ListRow
        icon="refresh"
        title={t('operator.rebuild.action')}
        subtitle={t('operator.rebuild.detail')}
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('operator.rebuild.title')}
          message={t('operator.rebuild.message')}
          confirmLabel={t('operator.rebuild.action')}
          isLoading={rebuildStats.isPending}
          onConfirm={() => rebuildStats.mutate({ seasonId }, { onSuccess: handleRebuilt })}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
