import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '@/components/ui';
import { formatSeasonName, useSeason } from '@/features/season';
import { useFormatters } from '@/i18n/use-formatters';
import { openMap } from '@/lib/open-map';
import type { Game } from '@domain/game/types';

export function GameInfo({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const { data: season } = useSeason(game.seasonId);
  return (
    <Section title={t('gameDetail.info')}>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={formatTime(game.startsAt, 'dayWithYear')}
          subtitle={t('gameDetail.startTime', { time: formatTime(game.startsAt, 'time') })}
        />
        <ListRow
          icon="location-outline"
          title={game.rink}
          subtitle={t('game.openMap')}
          onPress={() => openMap(game.rink)}
        />
        {season && (
          <ListRow
            icon="trophy-outline"
            title={season.leagueName}
            subtitle={formatSeasonName(season)}
            onPress={() => navigation.navigate('Season', { seasonId: season.id })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
