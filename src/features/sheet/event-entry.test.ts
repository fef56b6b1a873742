import type { EventEntry } from '@/features/draft';
import { CLOCK_MODES, type GameClock } from '@domain/clock/game-clock';
import { buildGoal, buildPenalty } from '@domain/sheet/test-builders';

import {
  buildBlankEntry,
  buildRowEntry,
  hasEntryChanges,
  parseEntry,
  selectTeam,
  switchEntryClock,
  togglePlayer,
  UNLISTED_PLAYER,
} from './event-entry';

const CLOCK: GameClock = { mode: 'elapsed', periodLengthSec: 900, overtimeLengthSec: 300 };

function buildEntry(overrides: Partial<EventEntry> = {}): EventEntry {
  const blankEntry = buildBlankEntry({ type: 'goal', teamId: 'home', period: 1, clockMode: 'elapsed' });
  return { ...blankEntry, digits: '412', playerSlots: ['a', 'b', 'c'], ...overrides };
}

describe('togglePlayer', () => {
  it('replaces a deselected scorer and keeps the assists', () => {
    expect(['a', 'd'].reduce(togglePlayer, buildEntry()).playerSlots).toEqual(['d', 'b', 'c']);
  });

  it('moves a penalty to the player tapped last', () => {
    expect(togglePlayer(buildEntry({ type: 'penalty', playerSlots: ['a'] }), 'b').playerSlots).toEqual(['b']);
  });
});

describe('selectTeam', () => {
  it('clears the players and keeps the time', () => {
    expect(selectTeam(buildEntry(), 'away')).toMatchObject({
      playerSlots: [null, null, null],
      digits: '412',
    });
  });
});

describe('switchEntryClock', () => {
  const remainingClock: GameClock = { ...CLOCK, mode: 'remaining' };
  const savedRow = { ...buildGoal({ timeSec: 252 }), rowId: 'row' };

  it('keeps the time of a saved row whose scorer was changed', () => {
    const entry = { ...buildRowEntry(savedRow, CLOCK), playerSlots: ['other', null, null] };

    const { row } = parseEntry(switchEntryClock(entry, savedRow, remainingClock), remainingClock);

    expect(row).toMatchObject({ scorerId: 'other', timeSec: 252 });
  });

  it.each([
    ['a new event', undefined],
    ['a saved row', savedRow],
  ])('keeps the digits typed for %s', (_description, row) => {
    const entry = switchEntryClock(buildEntry({ digits: '1049' }), row, remainingClock);

    expect(entry).toMatchObject({ clockMode: 'remaining', digits: '1049' });
  });
});

describe('parseEntry', () => {
  it('stores a guest scorer as null', () => {
    const { row } = parseEntry(buildEntry({ playerSlots: [UNLISTED_PLAYER, 'b', null] }), CLOCK);

    expect(row).toMatchObject({ scorerId: null, assist1Id: 'b', assist2Id: null });
  });

  it('does not record a guest’s assist', () => {
    const { row } = parseEntry(buildEntry({ playerSlots: ['a', UNLISTED_PLAYER, 'c'] }), CLOCK);

    expect(row).toMatchObject({ scorerId: 'a', assist1Id: 'c', assist2Id: null });
  });

  it('reads the digits in the clock mode that they were typed in', () => {
    const { row } = parseEntry(buildEntry({ clockMode: 'cumulative', digits: '1911' }), CLOCK);

    expect(row).toMatchObject({ period: 2, timeSec: 251 });
  });

  it.each<[string, Partial<EventEntry>]>([
    ['scorer_required', { playerSlots: [null, 'b', null] }],
    ['player_required', { type: 'penalty', playerSlots: [null] }],
    ['time_required', { digits: '' }],
    ['seconds_invalid', { digits: '475' }],
    ['time_out_of_range', { digits: '1501' }],
    ['infraction_required', { type: 'penalty', infraction: '  ' }],
    ['infraction_too_long', { type: 'penalty', infraction: '가'.repeat(61) }],
  ])('reports %s', (error, overrides) => {
    expect(parseEntry(buildEntry(overrides), CLOCK)).toEqual({ error });
  });
});

describe.each(CLOCK_MODES)('buildRowEntry on the %s clock', (mode) => {
  it.each([
    ['guest goal', buildGoal({ scorerId: null, assist1Id: 'b', period: 4, timeSec: 0 })],
    ['bench penalty', buildPenalty({ playerId: null, period: 2, timeSec: 900, minutes: 10 })],
  ])('opens a %s unchanged', (_description, event) => {
    const clock = { ...CLOCK, mode };
    const row = { ...event, rowId: 'row' };

    const entry = buildRowEntry(row, clock);

    expect(parseEntry(entry, clock)).toEqual({ row });
    expect(hasEntryChanges(entry, row, clock)).toBe(false);
  });
});
