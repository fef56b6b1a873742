import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardRow, EmptyState, List, QueryView, SegmentedControl, Skeleton } from '@/components/ui';
import { type GameFilter, GameRow, SkeletonGameRows, useGames } from '@/features/game';
import type { SeasonWithTeams } from '@/features/schedule';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';

import { SchedulingTiles } from './scheduling-tiles';

const FILTER_NAMES = ['scheduled', 'played', 'cancelled'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, GameFilter> = {
  scheduled: { statuses: ['scheduled'], order: 'asc' },
  played: { statuses: ['awaiting_review', 'returned', 'final'], order: 'desc' },
  cancelled: { statuses: ['cancelled'], order: 'desc' },
};

export function GamesTab({ season }: SeasonWithTeams): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const [filterName, setFilterName] = useState<FilterName>('scheduled');
  const query = useGames({ ...FILTERS[filterName], seasonId: season.id });
  const games = query.data ?? [];

  return (
    <List
      data={games}
      query={query}
      keyExtractor={(game) => game.id}
      ListHeaderComponent={
        <View className="gap-3 pb-3 pt-1">
          {season.format === 'league' && <SchedulingTiles seasonId={season.id} />}
          <SegmentedControl
            options={FILTER_NAMES.map((value) => ({ value, label: t(`operator.games.filters.${value}`) }))}
            value={filterName}
            onChange={setFilterName}
          />
        </View>
      }
      ListEmptyComponent={
        <QueryView
          query={query}
          skeleton={
            <Skeleton className="">
              <SkeletonGameRows rowCount={3} />
            </Skeleton>
          }
        >
          {() => (
            <EmptyState
              icon="calendar"
              title={t(`operator.games.emptyTitles.${filterName}`)}
              message={t(`operator.games.emptyMessages.${filterName}`)}
            />
          )}
        </QueryView>
      }
      renderItem={({ item: game, index }) => (
        <CardRow isFirst={index === 0} isLast={index === games.length - 1}>
          <GameRow
            game={game}
            caption={joinDetails(formatTime(game.startsAt, 'day'), game.rink)}
            onPress={() => navigation.navigate('EditGame', { gameId: game.id })}
          />
        </CardRow>
      )}
    />
  );
}
