import type { PlayerRow } from './player-rows';
import { assignRanks, groupByDescendingValue, type Ranked } from '../standings/ranking';

export const RANKINGS = ['points', 'goals', 'assists', 'penaltyMinutes', 'saves', 'savePercentage'] as const;
export type Ranking = (typeof RANKINGS)[number];

export const MIN_RANKED_GAMES_IN_GOAL = 3;

export type RankedPlayer = Ranked<PlayerRow>;

export function isGoalieRanking(ranking: Ranking): boolean {
  return ranking === 'saves' || ranking === 'savePercentage';
}

function isQualified(row: PlayerRow, ranking: Ranking): boolean {
  return !isGoalieRanking(ranking) || row.gamesInGoal >= MIN_RANKED_GAMES_IN_GOAL;
}

function compareTiedPlayers(first: PlayerRow, second: PlayerRow): number {
  return (
    second.goals - first.goals ||
    first.gamesPlayed - second.gamesPlayed ||
    (first.playerId < second.playerId ? -1 : 1)
  );
}

/**
 * Highest value first, and goalies without counted shots last. Equal values share a rank and are listed by
 * most goals, then fewest games.
 */
export function rankPlayers(rows: PlayerRow[], ranking: Ranking): RankedPlayer[] {
  const qualifiedRows = rows.filter((row) => isQualified(row, ranking)).sort(compareTiedPlayers);
  return assignRanks(groupByDescendingValue(qualifiedRows, (row) => row[ranking] ?? -1));
}
