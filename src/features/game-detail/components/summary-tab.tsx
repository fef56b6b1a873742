import type { ReactElement } from 'react';

import { TeamAttendance } from '@/features/attendance';
import { GameSheetAction } from '@/features/draft';
import { useOwnMemberships } from '@/features/membership';
import { OperatorGameActions } from '@/features/review';
import { useSeason } from '@/features/season';
import { useNow } from '@/lib/use-now';
import { getGamePhase } from '@domain/game/game-phase';
import type { Game } from '@domain/game/types';

import { GameInfo } from './game-info';
import { MatchupHistory } from './matchup-history';
import { PublishedEvents } from './published-events';
import { StatusNotice } from './status-notice';

function OwnTeamAttendance({ game }: { game: Game }): ReactElement[] {
  const { data: memberships = [] } = useOwnMemberships();
  return memberships
    .filter((membership) => game.teamIds.includes(membership.teamId))
    .map((membership) => <TeamAttendance key={membership.id} game={game} membership={membership} />);
}

export function SummaryTab({ game }: { game: Game }): ReactElement {
  const phase = getGamePhase(game, useNow());
  const { data: season } = useSeason(game.seasonId);
  const isUndecided = phase !== 'final' && phase !== 'cancelled';
  return (
    <>
      <StatusNotice game={game} />
      <GameSheetAction game={game} />
      <OperatorGameActions game={game} />
      {phase === 'upcoming' && <OwnTeamAttendance game={game} />}
      {isUndecided && season && <MatchupHistory game={game} seasonId={season.parentSeasonId ?? season.id} />}
      {phase === 'final' && game.sheetId !== null && <PublishedEvents game={game} sheetId={game.sheetId} />}
      <GameInfo game={game} />
    </>
  );
}
