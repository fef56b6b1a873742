import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow, RowGroup } from '@/components/ui';

type Props = { isConfirmed: boolean; canSendPhotosOnly: boolean; onChange(isConfirmed: boolean): void };

/** A sheet with no goals becomes a goalless result only when its author says so. */
export function GoallessChoice({ isConfirmed, canSendPhotosOnly, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {canSendPhotosOnly && (
        <CheckRow
          role="radio"
          title={t('sheet.summary.photosOnly')}
          subtitle={t('sheet.summary.photosOnlyHint')}
          value={!isConfirmed}
          onChange={() => onChange(false)}
        />
      )}
      <CheckRow
        role={canSendPhotosOnly ? 'radio' : 'checkbox'}
        title={t('sheet.summary.goalless')}
        subtitle={t('sheet.summary.goallessHint')}
        value={isConfirmed}
        onChange={(isChecked) => onChange(isChecked || canSendPhotosOnly)}
      />
    </RowGroup>
  );
}
