import type { Bracket, SeededTeam } from './types';
import type { Standings, StandingsRow } from '../standings/types';

/** Whether the seeds are the top of the table, in its order. Teams that share a rank may come in any order. */
export function isSeedingValid(
  seededTeamIds: string[],
  rows: Pick<StandingsRow, 'teamId' | 'rank'>[],
): boolean {
  return seededTeamIds.every((teamId, index) => {
    const teamRow = rows.find((row) => row.teamId === teamId);
    return teamRow !== undefined && teamRow.rank === rows[index]?.rank;
  });
}

/** The top `teamCount` rows, and those that share a rank with the last of them. */
export function listSeedCandidates<Row extends { rank: number }>(rows: Row[], teamCount: number): Row[] {
  return rows.filter((row) => row.rank <= teamCount);
}

export function listSeededTeams({ seededTeamIds }: Bracket, teams: Standings['teams']): SeededTeam[] {
  return seededTeamIds.flatMap((teamId, index) => {
    const team = teams[teamId];
    return team ? { ...team, seed: index + 1 } : [];
  });
}
