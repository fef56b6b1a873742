import type { SeasonRecord } from './season-records';
import { calculatePoints } from '../statistics/counters';
import { calculateSavePercentage, formatSavePercentage } from '../statistics/save-percentage';
import type { PlayerCounters } from '../statistics/types';

export const STAT_VARIANTS = ['skater', 'goalie'] as const;
export type StatVariant = (typeof STAT_VARIANTS)[number];

const STAT_NAMES = {
  skater: ['gamesPlayed', 'goals', 'assists', 'points', 'penaltyMinutes'],
  goalie: ['gamesInGoal', 'saves', 'goalsAgainstPerGame', 'savePercentage', 'shutouts'],
} as const;
type StatName = (typeof STAT_NAMES)[StatVariant][number];

/** The statistic that is highlighted and ranked. */
export const KEY_STAT_NAMES = { skater: 'points', goalie: 'savePercentage' } as const;

type StatValue = { name: StatName; value: string | number; isKeyStat: boolean };

function formatGoalsAgainstPerGame({ goalsAgainst, gamesInGoal }: PlayerCounters): string {
  return gamesInGoal === 0 ? '—' : (goalsAgainst / gamesInGoal).toFixed(2);
}

export function buildStatLine(counters: PlayerCounters, variant: StatVariant): StatValue[] {
  const valuesByName = {
    ...counters,
    points: calculatePoints(counters),
    savePercentage: formatSavePercentage(calculateSavePercentage(counters)),
    goalsAgainstPerGame: formatGoalsAgainstPerGame(counters),
  };
  return STAT_NAMES[variant].map((name) => ({
    name,
    value: valuesByName[name],
    isKeyStat: name === KEY_STAT_NAMES[variant],
  }));
}

function countSkaterGames({ appearances }: SeasonRecord): number {
  // Goalie lines are optional, so a game without one is not always a game as a skater.
  return Object.values(appearances).filter(
    ({ gamesPlayed, gamesInGoal, position }) => gamesPlayed > 0 && gamesInGoal === 0 && position !== 'G',
  ).length;
}

/** The variant in which the player has more games in the season. */
export function getMainVariant(record: SeasonRecord): StatVariant {
  return record.counters.gamesInGoal > countSkaterGames(record) ? 'goalie' : 'skater';
}

export function hasBothVariants(records: SeasonRecord[]): boolean {
  return (
    records.some(({ counters }) => counters.gamesInGoal > 0) &&
    records.some((record) => countSkaterGames(record) > 0)
  );
}
