import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/components/ui';
import { PeriodScores, Timeline, useSheetEvents } from '@/features/game';
import { combineQueries } from '@/lib/query-state';
import type { Game } from '@domain/game/types';

import { SummarySkeleton } from './summary-skeleton';
import { useBoxScore } from '../hooks';

function getShootoutWinnerTeamId({
  decidedIn,
  homeScore,
  awayScore,
  homeTeamId,
  awayTeamId,
}: Game): string | null {
  if (decidedIn !== 'so') return null;
  return (homeScore ?? 0) > (awayScore ?? 0) ? homeTeamId : awayTeamId;
}

export function PublishedEvents({ game, sheetId }: { game: Game; sheetId: string }): ReactElement {
  const query = combineQueries({ events: useSheetEvents(game.id, sheetId), boxScore: useBoxScore(game.id) });
  return (
    <QueryView query={query} skeleton={<SummarySkeleton />}>
      {({ events, boxScore }) => {
        const content = {
          goals: events.filter((event) => event.type === 'goal'),
          penalties: events.filter((event) => event.type === 'penalty'),
          decidedIn: game.decidedIn ?? 'reg',
          shootoutWinnerTeamId: getShootoutWinnerTeamId(game),
        };
        return (
          <View className="gap-3">
            <PeriodScores game={game} content={content} />
            <Timeline game={game} content={content} players={boxScore?.players ?? {}} />
          </View>
        );
      }}
    </QueryView>
  );
}
