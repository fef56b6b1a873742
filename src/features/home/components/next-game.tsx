import type { ReactElement } from 'react';

import { QueryView, Skeleton, SkeletonBlock } from '@/components/ui';
import { useUpcomingGames } from '@/features/game';
import type { Membership } from '@domain/team/types';

import { NextGameCard } from './next-game-card';
import { NoGameCard } from './no-game-card';

const NEXT_GAME_SKELETON = (
  <Skeleton className="">
    <SkeletonBlock className="h-[270px] rounded-hero" />
  </Skeleton>
);

/** The earliest upcoming game of any of the user's teams. */
export function NextGame({ memberships }: { memberships: Membership[] }): ReactElement {
  const teamIds = memberships.map((membership) => membership.teamId);
  const query = useUpcomingGames({ teamIds, statuses: ['scheduled'] }, 1);
  const game = query.data?.[0];
  const membership = memberships.find(({ teamId }) => game?.teamIds.includes(teamId));

  return (
    <QueryView query={query} skeleton={NEXT_GAME_SKELETON}>
      {() =>
        game && membership ? (
          <NextGameCard key={game.id} game={game} membership={membership} />
        ) : (
          <NoGameCard memberships={memberships} />
        )
      }
    </QueryView>
  );
}
