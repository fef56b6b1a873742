import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, CheckRow, Icon, RowGroup, Text, Touchable } from '@/components/ui';
import { formatSeasonName } from '@/features/season';
import { useDisclosure } from '@/lib/use-disclosure';
import type { Season } from '@domain/season/types';

import { formatShortSeasonName } from '../stat-text';

type Props = { seasons: Season[]; selectedSeason: Season; onSelect(seasonId: string): void };

export function SeasonPicker({ seasons, selectedSeason, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const seasonName = formatShortSeasonName(selectedSeason);

  function selectSeason(seasonId: string): void {
    sheet.close();
    onSelect(seasonId);
  }

  return (
    <>
      <Touchable
        label={`${t('player.chooseSeason')}, ${seasonName}`}
        onPress={sheet.open}
        className="min-h-touch shrink flex-row items-center gap-1"
      >
        <Text variant="section" numberOfLines={1} className="shrink">
          {seasonName}
        </Text>
        <Icon name="caret-down" size={13} />
      </Touchable>
      {sheet.isOpen && (
        <BottomSheet title={t('player.chooseSeason')} onClose={sheet.close}>
          <RowGroup>
            {seasons.map((season) => (
              <CheckRow
                key={season.id}
                role="radio"
                title={formatSeasonName(season)}
                subtitle={season.leagueName}
                value={season.id === selectedSeason.id}
                onChange={() => selectSeason(season.id)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
