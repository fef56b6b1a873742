import type { UserSummary } from '../account/types';
import { buildUserSummary } from '../account/user-summary';
import { calculatePoints, fillCounters, hasStatistics } from '../statistics/counters';
import { calculateSavePercentage } from '../statistics/save-percentage';
import type { Leaderboard, PlayerCounters } from '../statistics/types';
import { getMostFrequentUniform } from '../statistics/uniform';
import type { TeamSummary } from '../team/types';

export type PlayerRow = PlayerCounters &
  UserSummary & {
    playerId: string;
    points: number;
    savePercentage: number | null;
    /** The team and jersey in which the player dressed most often. */
    team: TeamSummary | null;
    jersey: number | null;
  };

/** One row for each player who has statistics in the season. */
export function listPlayerRows({ players, teams }: Leaderboard): PlayerRow[] {
  return Object.entries(players)
    .filter(([, entry]) => hasStatistics(entry))
    .map(([playerId, entry]) => {
      const counters = fillCounters(entry);
      const uniform = getMostFrequentUniform(entry);
      return {
        playerId,
        ...buildUserSummary(entry),
        ...counters,
        points: calculatePoints(counters),
        savePercentage: calculateSavePercentage(counters),
        team: (uniform && teams[uniform.teamId]) ?? null,
        jersey: uniform?.jersey ?? null,
      };
    });
}
