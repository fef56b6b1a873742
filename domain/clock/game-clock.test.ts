import { assert, constantFrom, integer, nat, property, record } from 'fast-check';

import {
  CLOCK_MODES,
  type ClockMode,
  type GameClock,
  getClockReading,
  getElapsedSec,
  getReadingRange,
  inferPeriod,
} from './game-clock';
import { OVERTIME_PERIOD, PERIODS } from '../sheet/types';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 1000 };

const clockArbitrary = record({
  mode: constantFrom(...CLOCK_MODES),
  periodLengthSec: integer({ min: 60, max: 3600 }),
  overtimeLengthSec: integer({ min: 60, max: 3600 }),
});

function buildClock(mode: ClockMode): GameClock {
  return { mode, periodLengthSec: 900, overtimeLengthSec: 300 };
}

describe('getElapsedSec', () => {
  it.each([
    ['elapsed', 4 * 60 + 11],
    ['remaining', 10 * 60 + 49],
    ['cumulative', 19 * 60 + 11],
  ] as const)('converts the %s reading %i in period 2 to 251', (mode, readingSec) => {
    expect(getElapsedSec(readingSec, 2, buildClock(mode))).toBe(251);
  });

  it('accepts 15:00 of a 15-minute period', () => {
    expect(getElapsedSec(900, 1, buildClock('elapsed'))).toBe(900);
  });

  it.each(CLOCK_MODES)('refuses 15:01 of a 15-minute period on the %s clock', (mode) => {
    expect(getElapsedSec(901, 1, buildClock(mode))).toBeNull();
  });

  it('counts down from the overtime length in period 4', () => {
    expect(getElapsedSec(209, 4, buildClock('remaining'))).toBe(91);
  });

  it('inverts getClockReading for every time within a period', () => {
    assert(
      property(clockArbitrary, constantFrom(...PERIODS), nat(3600), (clock, period, seconds) => {
        const lengthSec = period === OVERTIME_PERIOD ? clock.overtimeLengthSec : clock.periodLengthSec;
        const timeSec = Math.min(seconds, lengthSec);

        expect(getElapsedSec(getClockReading({ period, timeSec }, clock), period, clock)).toBe(timeSec);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getReadingRange', () => {
  it('starts cumulative overtime after three periods', () => {
    expect(getReadingRange(4, buildClock('cumulative'))).toEqual({ minSec: 2700, maxSec: 3000 });
  });
});

describe('inferPeriod', () => {
  it('derives the period from a cumulative reading', () => {
    expect(inferPeriod(43 * 60 + 47, 1, buildClock('cumulative'))).toBe(3);
  });

  it.each([1, 2] as const)('keeps the selected period %i on the boundary 15:00', (period) => {
    expect(inferPeriod(900, period, buildClock('cumulative'))).toBe(period);
  });

  it('keeps the selected period for a reading after the end of the game', () => {
    expect(inferPeriod(3001, 2, buildClock('cumulative'))).toBe(2);
  });

  it('keeps the selected period on an elapsed clock', () => {
    expect(inferPeriod(600, 4, buildClock('elapsed'))).toBe(4);
  });
});
