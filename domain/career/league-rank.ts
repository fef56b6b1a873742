import { KEY_STAT_NAMES, type StatVariant } from './stat-line';
import { listPlayerRows } from '../leaders/player-rows';
import { rankPlayers } from '../leaders/rank-players';
import type { Leaderboard } from '../statistics/types';

/** The player's rank in the variant's key statistic. Null when unqualified or without a value above zero. */
export function findLeagueRank(
  leaderboard: Leaderboard,
  playerId: string,
  variant: StatVariant,
): number | null {
  const ranking = KEY_STAT_NAMES[variant];
  const playerRow = rankPlayers(listPlayerRows(leaderboard), ranking).find(
    (row) => row.playerId === playerId,
  );
  return playerRow?.[ranking] ? playerRow.rank : null;
}
