import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CardRow, EmptyState, List, QueryView, SegmentedControl, Skeleton } from '@/components/ui';
import { GameRow, SkeletonGameRows } from '@/features/game';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import type { Team } from '@domain/team/types';

import { Championships, SeasonRecords } from './team-seasons';
import { TIME_RANGES, type TimeRange, useTeamGames } from '../game-hooks';
import { useExportCalendar } from '../sharing-hooks';

export function GamesTab({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [timeRange, setTimeRange] = useState<TimeRange>('upcoming');
  const gamesQuery = useTeamGames(team.id, timeRange);
  const exportCalendar = useExportCalendar(team);
  const games = gamesQuery.data ?? [];

  const header = (
    <View className="gap-3 pb-3 pt-1">
      <SeasonRecords teamId={team.id} />
      <SegmentedControl
        options={TIME_RANGES.map((value) => ({ value, label: t(`team.games.timeRanges.${value}`) }))}
        value={timeRange}
        onChange={setTimeRange}
      />
    </View>
  );
  const footer = (
    <View className="gap-3 pt-3">
      {timeRange === 'upcoming' && games.length > 0 && (
        <Button
          variant="secondary"
          size="compact"
          icon="calendar-outline"
          label={t('team.games.exportCalendar')}
          isLoading={exportCalendar.isPending}
          onPress={() => exportCalendar.mutate(games)}
        />
      )}
      <Championships teamId={team.id} />
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="calendar"
      title={t(`team.games.empty.${timeRange}.title`)}
      message={t(`team.games.empty.${timeRange}.message`)}
    />
  );

  return (
    <List
      query={gamesQuery}
      data={games}
      keyExtractor={(game) => game.id}
      renderItem={({ item: game, index }) => (
        <CardRow isFirst={index === 0} isLast={index === games.length - 1}>
          <GameRow
            game={game}
            caption={joinDetails(
              formatTime(game.startsAt, timeRange === 'past' ? 'dayWithYear' : 'day'),
              game.rink,
            )}
          />
        </CardRow>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <QueryView
          isCompact
          query={gamesQuery}
          skeleton={
            <Skeleton className="">
              <SkeletonGameRows rowCount={3} />
            </Skeleton>
          }
        >
          {() => emptyState}
        </QueryView>
      }
    />
  );
}
