import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, type ListGroup, QueryView, Skeleton, SkeletonBlock } from '@/components/ui';
import { GameRow, SkeletonGameRows } from '@/features/game';
import { useFormatters } from '@/i18n/use-formatters';
import type { PagedQueryState } from '@/lib/query-state';
import { useNow } from '@/lib/use-now';
import type { Game } from '@domain/game/types';
import { getSeoulDate, parseSeoulTime } from '@domain/time/seoul-time';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock className="h-5 w-28 rounded-full" />
    <SkeletonGameRows rowCount={4} />
  </Skeleton>
);

function groupGamesByDate(games: Game[]): Map<string, Game[]> {
  const gamesByDate = new Map<string, Game[]>();
  for (const game of games) {
    const date = getSeoulDate(game.startsAt);
    gamesByDate.set(date, [...(gamesByDate.get(date) ?? []), game]);
  }
  return gamesByDate;
}

type Props = { query: PagedQueryState<Game>; emptyState: ReactElement };

export function ScheduleList({ query, emptyState }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const today = getSeoulDate(useNow());

  function buildDayGroup([date, games]: [string, Game[]]): ListGroup<Game> {
    return {
      title: formatTime(parseSeoulTime(date), 'day'),
      caption: date === today ? t('league.schedule.today') : undefined,
      items: games,
    };
  }

  return (
    <QueryView query={query} skeleton={SKELETON}>
      {(games) => (
        <GroupedList
          query={query}
          groups={[...groupGamesByDate(games)].map(buildDayGroup)}
          getItemKey={(game) => game.id}
          renderItem={(game) => <GameRow game={game} caption={game.rink} />}
          ListEmptyComponent={emptyState}
        />
      )}
    </QueryView>
  );
}
