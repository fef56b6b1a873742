import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardRow, List, QueryView, Section, SectionSkeleton } from '@/components/ui';
import { useStandings } from '@/features/season';
import { listPlayedGames } from '@domain/career/played-games';

import { PlayedGameRow } from './played-game-row';
import { PlayerTeams } from './player-teams';
import { SeasonSummary } from './season-summary';
import { SeasonTable } from './season-table';
import type { Career, CareerSelection } from '../use-career';

type Props = { career: Career; selection: CareerSelection; header: ReactNode };

export function CareerList({ career, selection, header }: Props): ReactElement {
  const { t } = useTranslation();
  const standingsQuery = useStandings(selection.record.season.id);
  const games = standingsQuery.data ? listPlayedGames(selection.record.appearances, standingsQuery.data) : [];
  const records = career.recordsQuery.data ?? [];

  return (
    <List
      query={career.recordsQuery}
      data={games}
      keyExtractor={(game) => game.gameId}
      ListHeaderComponent={
        <View className="gap-5 pb-2.5 pt-1">
          {header}
          <View className="-mt-2.5">
            <SeasonSummary career={career} records={records} selection={selection} games={games} />
          </View>
          <SeasonTable records={records} variant={selection.variant} />
          <PlayerTeams memberships={career.memberships} />
          <Section title={t('player.gamesPlayed')} />
        </View>
      }
      ListEmptyComponent={
        <QueryView query={standingsQuery} skeleton={<SectionSkeleton rowCount={3} />}>
          {() => null}
        </QueryView>
      }
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === games.length - 1}>
          <PlayedGameRow game={item} />
        </CardRow>
      )}
    />
  );
}
