import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, List, Text } from '@/components/ui';
import { useSession } from '@/features/auth';
import { listPlayerRows } from '@domain/leaders/player-rows';
import {
  isGoalieRanking,
  MIN_RANKED_GAMES_IN_GOAL,
  type Ranking,
  rankPlayers,
} from '@domain/leaders/rank-players';
import { createNameSearch } from '@domain/search/name-search';
import type { Leaderboard } from '@domain/statistics/types';

import { LeaderHero } from './leader-hero';
import { LeaderRow } from './leader-row';

type Props = { leaderboard: Leaderboard; ranking: Ranking; searchText: string; onRefresh(): unknown };

export const LeadersList = memo(function LeadersList({
  leaderboard,
  ranking,
  searchText,
  onRefresh,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const searchPlayers = useMemo(
    () =>
      createNameSearch(
        rankPlayers(listPlayerRows(leaderboard), ranking),
        (player) => player.displayName ?? '',
      ),
    [leaderboard, ranking],
  );

  const isSearching = searchText !== '';
  const players = searchPlayers(searchText);
  const topPlayer = !isSearching && players[0]?.[ranking] ? players[0] : null;
  const listedPlayers = topPlayer ? players.slice(1) : players;
  const goalieNote = isGoalieRanking(ranking)
    ? t('league.leaders.goalieMinimum', { gameCount: MIN_RANKED_GAMES_IN_GOAL })
    : null;

  const emptyState = isSearching ? (
    <EmptyState
      icon="search"
      title={t('league.leaders.noMatchTitle')}
      message={t('league.leaders.noMatchMessage', { query: searchText })}
    />
  ) : (
    <EmptyState
      icon="stats-chart"
      title={t('league.leaders.emptyTitle')}
      message={t('league.leaders.emptyMessage')}
    />
  );

  return (
    <List
      key={ranking}
      query={{ refetch: onRefresh }}
      data={listedPlayers}
      keyExtractor={(player) => player.playerId}
      renderItem={({ item: player, index }) => (
        <LeaderRow
          player={player}
          ranking={ranking}
          isOwn={player.playerId === userId}
          isFirst={index === 0}
          isLast={index === listedPlayers.length - 1}
        />
      )}
      ListHeaderComponent={
        topPlayer && (
          <LeaderHero
            player={topPlayer}
            ranking={ranking}
            isRankShared={listedPlayers[0]?.rank === topPlayer.rank}
          />
        )
      }
      ListEmptyComponent={topPlayer ? null : emptyState}
      ListFooterComponent={
        <Text variant="caption" color="tertiary" className="pt-3 text-center">
          {goalieNote}
        </Text>
      }
    />
  );
});
