import type { SeasonTables } from '../season-file/fetch-tables';
import type { SeasonFile } from '../season-file/season-file';

type OutputRow = Record<string, string | number | undefined>;

/** The tables with the season file's own ids. */
export function buildReplayOutput(
  { teams, players }: SeasonFile,
  { standingsRows, playerRows }: SeasonTables,
): Record<'standings' | 'players' | 'goalies', OutputRow[]> {
  const sourceIds = new Map([...teams, ...players].map(({ id, sourceId }) => [id, sourceId]));
  return {
    standings: standingsRows.map(({ teamId, regulationWins, goalDifference, ...columns }) => {
      return { teamId: sourceIds.get(teamId), ...columns };
    }),
    players: playerRows.map(({ playerId, gamesPlayed, goals, assists, points, penaltyMinutes }) => {
      return { playerId: sourceIds.get(playerId), gamesPlayed, goals, assists, points, penaltyMinutes };
    }),
    goalies: playerRows
      .filter((row) => row.gamesInGoal > 0)
      .map(({ playerId, gamesInGoal, shotsAgainst, goalsAgainst, saves }) => {
        return {
          playerId: sourceIds.get(playerId),
          gamesPlayed: gamesInGoal,
          shotsAgainst,
          goalsAgainst,
          saves,
        };
      }),
  };
}
