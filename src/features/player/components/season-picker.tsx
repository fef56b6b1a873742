import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, OptionSheet, Text, Touchable } from '@/components/ui';
import { formatSeasonName } from '@/features/season';
import { useDisclosure } from '@/lib/use-disclosure';
import type { Season } from '@domain/season/types';

import { formatShortSeasonName } from '../stat-text';

type Props = { seasons: Season[]; selectedSeason: Season; onSelect(seasonId: string): void };

export function SeasonPicker({ seasons, selectedSeason, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const seasonName = formatShortSeasonName(selectedSeason);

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
        <OptionSheet
          title={t('player.chooseSeason')}
          options={seasons.map((season) => ({
            value: season.id,
            label: formatSeasonName(season),
            description: season.leagueName,
          }))}
          value={selectedSeason.id}
          onChange={onSelect}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
