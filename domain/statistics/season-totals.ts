import { addCounters, fillCounters, hasStatistics, subtractCounters } from './counters';
import type { Appearance, BoxScore, PlayerCounters } from './types';
import { buildUniformKey } from './uniform';

/** What one player's season totals gain or lose. A value that does not change is absent. */
export type TotalsDelta = {
  playerId: string;
  counters: Partial<PlayerCounters>;
  gameCountByUniform: Record<string, number>;
};

export type PlayerTotals = {
  counters: PlayerCounters;
  gameCountByUniform: Record<string, number>;
  appearances: Record<string, Appearance>;
};

export function buildPlayerStatsId(seasonId: string, userId: string): string {
  return `${seasonId}_${userId}`;
}

function omitZeroValues(values: Record<string, number>): Record<string, number> {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== 0));
}

function addUniformGames(
  gameCountByUniform: Record<string, number>,
  appearance: Appearance | undefined,
  gameCount: number,
): Record<string, number> {
  if (!appearance) return gameCountByUniform;
  const key = buildUniformKey(appearance);
  return { ...gameCountByUniform, [key]: (gameCountByUniform[key] ?? 0) + gameCount };
}

/** The entry for a player's list of games, or null when the player was absent or an unused backup. */
export function getRecordedAppearance(boxScore: BoxScore | null, playerId: string): Appearance | null {
  const line = boxScore?.players[playerId];
  if (!line || !hasStatistics(line)) return null;
  return { ...fillCounters(line), teamId: line.teamId, jersey: line.jersey, position: line.position };
}

/** `newBoxScore` minus `storedBoxScore`, for each player in either. */
export function calculateTotalsDeltas(
  storedBoxScore: BoxScore | null,
  newBoxScore: BoxScore | null,
): TotalsDelta[] {
  const playerIds = new Set([...(storedBoxScore?.playerIds ?? []), ...(newBoxScore?.playerIds ?? [])]);
  return [...playerIds].map((playerId) => {
    const storedLine = storedBoxScore?.players[playerId];
    const newLine = newBoxScore?.players[playerId];
    return {
      playerId,
      counters: omitZeroValues(subtractCounters(newLine ?? {}, storedLine ?? {})),
      gameCountByUniform: omitZeroValues(addUniformGames(addUniformGames({}, newLine, 1), storedLine, -1)),
    };
  });
}

/** Each player's totals over a season's box scores, by player id. */
export function sumBoxScores(boxScores: BoxScore[]): Map<string, PlayerTotals> {
  const totalsByPlayerId = new Map<string, PlayerTotals>();
  for (const boxScore of boxScores) {
    for (const [playerId, line] of Object.entries(boxScore.players)) {
      const totals = totalsByPlayerId.get(playerId);
      const appearance = getRecordedAppearance(boxScore, playerId);
      totalsByPlayerId.set(playerId, {
        counters: addCounters(totals?.counters ?? {}, line),
        gameCountByUniform: addUniformGames(totals?.gameCountByUniform ?? {}, line, 1),
        appearances: { ...totals?.appearances, ...(appearance && { [boxScore.id]: appearance }) },
      });
    }
  }
  return totalsByPlayerId;
}
