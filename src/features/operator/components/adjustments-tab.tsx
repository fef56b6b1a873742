import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow, EmptyState, FloatingButton, List } from '@/components/ui';
import type { SeasonWithTeams } from '@/features/schedule';
import { useDisclosure } from '@/lib/use-disclosure';

import { AdjustmentRow } from './adjustment-row';
import { AdjustmentSheet } from './adjustment-sheet';

export function AdjustmentsTab({ season, teams }: SeasonWithTeams): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const rows = season.pointAdjustments.flatMap((adjustment) => {
    const team = teams.find(({ id }) => id === adjustment.teamId);
    return team ? { adjustment, team } : [];
  });

  return (
    <>
      <List
        data={rows}
        hasFloatingButton
        keyExtractor={({ adjustment }) => adjustment.id}
        ListEmptyComponent={
          <EmptyState
            icon="swap-vertical"
            title={t('operator.adjustments.emptyTitle')}
            message={t('operator.adjustments.emptyMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === rows.length - 1}>
            {/* The key keeps a recycled cell from inheriting another row's open confirmation. */}
            <AdjustmentRow key={item.adjustment.id} seasonId={season.id} {...item} />
          </CardRow>
        )}
      />
      {teams.length > 0 && <FloatingButton label={t('operator.adjustments.add')} onPress={sheet.open} />}
      {sheet.isOpen && <AdjustmentSheet season={season} teams={teams} onClose={sheet.close} />}
    </>
  );
}
