import type { PlayerCounters } from './types';

const COUNTER_NAMES = [
  'gamesPlayed',
  'goals',
  'assists',
  'penaltyMinutes',
  'gamesInGoal',
  'goalsAgainst',
  'shutouts',
  'shotsAgainst',
  'saves',
] as const satisfies (keyof PlayerCounters)[];

function buildCounters(getValue: (name: keyof PlayerCounters) => number): PlayerCounters {
  return Object.fromEntries(COUNTER_NAMES.map((name) => [name, getValue(name)])) as PlayerCounters;
}

export const ZERO_COUNTERS = buildCounters(() => 0);

/** The counters of a stored entry, with 0 for each absent one and without the entry's other fields. */
export function fillCounters(entry: Partial<PlayerCounters>): PlayerCounters {
  return buildCounters((name) => entry[name] ?? 0);
}

export function addCounters(first: Partial<PlayerCounters>, second: Partial<PlayerCounters>): PlayerCounters {
  return buildCounters((name) => (first[name] ?? 0) + (second[name] ?? 0));
}

export function subtractCounters(
  minuend: Partial<PlayerCounters>,
  subtrahend: Partial<PlayerCounters>,
): PlayerCounters {
  return buildCounters((name) => (minuend[name] ?? 0) - (subtrahend[name] ?? 0));
}

/** False for an unused backup goalie and for an entry that a correction has reduced to zero. */
export function hasStatistics(entry: Partial<PlayerCounters>): boolean {
  return COUNTER_NAMES.some((name) => (entry[name] ?? 0) !== 0);
}

export function calculatePoints({ goals, assists }: Pick<PlayerCounters, 'goals' | 'assists'>): number {
  return goals + assists;
}
