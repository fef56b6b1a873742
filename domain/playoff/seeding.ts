import type { StandingsRow } from '../standings/types';

/** Whether the seeds are the top of the table, in its order. Teams that share a rank may come in any order. */
export function isSeedingValid(seededTeamIds: string[], rows: StandingsRow[]): boolean {
  return seededTeamIds.every((teamId, index) => {
    const teamRow = rows.find((row) => row.teamId === teamId);
    return teamRow !== undefined && teamRow.rank === rows[index]?.rank;
  });
}
