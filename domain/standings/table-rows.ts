import { calculateStandings } from './calculate-standings';
import type { Standings, StandingsRow } from './types';
import type { Season } from '../season/types';
import type { TeamSummary } from '../team/types';

export type TableRow = StandingsRow & { team: TeamSummary; isInPlayoffPosition: boolean };

/** The table with each row's team. Nobody holds a playoff position before play has started. */
export function listTableRows(standings: Standings, season: Season): TableRow[] {
  const results = Object.values(standings.results);
  const hasStarted = results.length > 0 || season.playoffSeasonId !== null;
  const playoffTeamCount = hasStarted ? season.rules.playoffTeamCount : 0;
  return calculateStandings(results, season).flatMap((row, index) => {
    const team = standings.teams[row.teamId];
    return team ? { ...row, team, isInPlayoffPosition: index < playoffTeamCount } : [];
  });
}
