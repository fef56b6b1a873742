import type { Season } from '../season/types';
import { addCounters, fillCounters, hasStatistics, ZERO_COUNTERS } from '../statistics/counters';
import type { PlayerCounters, PlayerSeasonStats } from '../statistics/types';

/** One player's statistics in one season. */
export type SeasonRecord = Pick<PlayerSeasonStats, 'appearances'> & {
  season: Season;
  counters: PlayerCounters;
};

function compareNewestFirst(first: Season, second: Season): number {
  return second.startsOn.localeCompare(first.startsOn) || second.createdAt - first.createdAt;
}

/** One record for each of `seasons` in which the player has statistics, newest first. */
export function buildSeasonRecords(seasonStats: PlayerSeasonStats[], seasons: Season[]): SeasonRecord[] {
  return [...seasons].sort(compareNewestFirst).flatMap((season) => {
    const stats = seasonStats.find(({ seasonId }) => seasonId === season.id);
    if (!stats || !hasStatistics(stats)) return [];
    return { season, counters: fillCounters(stats), appearances: stats.appearances };
  });
}

/** The newest record, preferring active seasons, and then a regular season to its playoffs. */
export function selectCurrentRecord(records: SeasonRecord[]): SeasonRecord | undefined {
  const activeRecords = records.filter(({ season }) => season.active);
  const candidates = activeRecords.length > 0 ? activeRecords : records;
  return candidates.find(({ season }) => season.format === 'league') ?? candidates[0];
}

/** Playoff games count, so that the career row is the sum of the rows above it. */
export function sumCareerCounters(records: SeasonRecord[]): PlayerCounters {
  return records.reduce((total, { counters }) => addCounters(total, counters), ZERO_COUNTERS);
}
