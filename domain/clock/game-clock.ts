import type { SeasonRules } from '../season/types';
import { OVERTIME_PERIOD, type Period, PERIODS } from '../sheet/types';

/** How a paper sheet writes time: up from the period's start, down to its end, or up from the game's start. */
export const CLOCK_MODES = ['elapsed', 'remaining', 'cumulative'] as const;
export type ClockMode = (typeof CLOCK_MODES)[number];

export type PeriodLengths = Pick<SeasonRules, 'periodLengthSec' | 'overtimeLengthSec'>;

export type GameClock = PeriodLengths & { mode: ClockMode };

type GameTime = { period: Period; timeSec: number };

export function getPeriodLengthSec(period: Period, lengths: PeriodLengths): number {
  return period === OVERTIME_PERIOD ? lengths.overtimeLengthSec : lengths.periodLengthSec;
}

/** The seconds that `clock` shows at a stored time. */
export function getClockReading({ period, timeSec }: GameTime, clock: GameClock): number {
  const readingSecByMode: Record<ClockMode, number> = {
    elapsed: timeSec,
    remaining: getPeriodLengthSec(period, clock) - timeSec,
    cumulative: (period - 1) * clock.periodLengthSec + timeSec,
  };
  return readingSecByMode[clock.mode];
}

/** The lowest and highest reading within `period`, both inclusive. */
export function getReadingRange(period: Period, clock: GameClock): { minSec: number; maxSec: number } {
  const startSec = getClockReading({ period, timeSec: 0 }, clock);
  const endSec = getClockReading({ period, timeSec: getPeriodLengthSec(period, clock) }, clock);
  return { minSec: Math.min(startSec, endSec), maxSec: Math.max(startSec, endSec) };
}

/** The seconds elapsed within `period`, or null when `readingSec` is outside it. */
export function getElapsedSec(readingSec: number, period: Period, clock: GameClock): number | null {
  const { minSec, maxSec } = getReadingRange(period, clock);
  if (readingSec < minSec || readingSec > maxSec) return null;
  return clock.mode === 'remaining' ? maxSec - readingSec : readingSec - minSec;
}

/**
 * The period of `readingSec`. Only a cumulative reading implies one, and `selectedPeriod` decides a reading on
 * the boundary between two.
 */
export function inferPeriod(readingSec: number, selectedPeriod: Period, clock: GameClock): Period {
  if (clock.mode !== 'cumulative') return selectedPeriod;
  const candidates = [selectedPeriod, ...PERIODS];
  return candidates.find((period) => getElapsedSec(readingSec, period, clock) !== null) ?? selectedPeriod;
}
