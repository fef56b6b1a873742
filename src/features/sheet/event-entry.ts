import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { EventEntry } from '@/features/draft';
import { type GameClock, getClockReading, getElapsedSec, inferPeriod } from '@domain/clock/game-clock';
import { formatKeypadDigits, parseKeypadDigits } from '@domain/clock/keypad-digits';
import { sheetContentSchema } from '@domain/sheet/schemas';
import type { Period } from '@domain/sheet/types';

import { type EventRow, isGoalRow } from './content-edits';

/** Fills a player slot for a guest or the bench. Stored drafts contain it, and no player id can equal it. */
export const UNLISTED_PLAYER = '?';

const EMPTY_SLOTS = { goal: [null, null, null], penalty: [null] };

const infractionSchema = sheetContentSchema.shape.penalties.element.shape.infraction;

export type EntryError =
  | 'scorer_required'
  | 'player_required'
  | 'time_required'
  | 'seconds_invalid'
  | 'time_out_of_range'
  | 'infraction_required'
  | 'infraction_too_long';

type EntryResult = { row: EventRow; error?: undefined } | { row?: undefined; error: EntryError };

export type UpdateEntry = (getNextEntry: (entry: EventEntry) => EventEntry) => void;

export function buildBlankEntry({
  type,
  teamId,
  period,
  clockMode,
}: Pick<EventEntry, 'type' | 'teamId' | 'period' | 'clockMode'>): EventEntry {
  const blankFields = { digits: '', playerSlots: EMPTY_SLOTS[type], infraction: '', minutes: 2 } as const;
  return { rowId: randomUUID(), type, teamId, period, clockMode, ...blankFields };
}

function formatRowDigits(row: EventRow, clock: GameClock): string {
  return formatKeypadDigits(getClockReading(row, clock));
}

export function buildRowEntry(row: EventRow, clock: GameClock): EventEntry {
  const entry = {
    ...buildBlankEntry({ ...row, type: isGoalRow(row) ? 'goal' : 'penalty', clockMode: clock.mode }),
    rowId: row.rowId,
    digits: formatRowDigits(row, clock),
  };
  if (isGoalRow(row))
    return { ...entry, playerSlots: [row.scorerId ?? UNLISTED_PLAYER, row.assist1Id, row.assist2Id] };
  return {
    ...entry,
    playerSlots: [row.playerId ?? UNLISTED_PLAYER],
    infraction: row.infraction,
    minutes: row.minutes,
  };
}

export function selectTeam(entry: EventEntry, teamId: string): EventEntry {
  return teamId === entry.teamId ? entry : { ...entry, teamId, playerSlots: EMPTY_SLOTS[entry.type] };
}

/** Empties the slot of a selected player. Any other takes the first empty slot, or the last when all are full. */
export function togglePlayer(entry: EventEntry, playerId: string): EventEntry {
  const playerSlots = [...entry.playerSlots];
  const selectedIndex = playerSlots.indexOf(playerId);
  const emptyIndex = playerSlots.indexOf(null);
  if (selectedIndex !== -1) playerSlots[selectedIndex] = null;
  else if (emptyIndex !== -1) playerSlots[emptyIndex] = playerId;
  else playerSlots[playerSlots.length - 1] = playerId;
  return { ...entry, playerSlots };
}

/** An unfinished entry keeps the clock mode that its digits were typed in. */
export function getEntryClock(entry: EventEntry, clock: GameClock): GameClock {
  return { ...clock, mode: entry.clockMode };
}

export function getEntryPeriod(entry: EventEntry, clock: GameClock): Period {
  const readingSec = parseKeypadDigits(entry.digits);
  return readingSec === null
    ? entry.period
    : inferPeriod(readingSec, entry.period, getEntryClock(entry, clock));
}

/** Switches to `clock.mode`. Typed digits copy the paper and stay as they are; `savedRow`'s time is converted. */
export function switchEntryClock(
  entry: EventEntry,
  savedRow: EventRow | undefined,
  clock: GameClock,
): EventEntry {
  const hasSavedTime =
    savedRow?.period === entry.period &&
    entry.digits === formatRowDigits(savedRow, getEntryClock(entry, clock));
  const digits = hasSavedTime ? formatRowDigits(savedRow, clock) : entry.digits;
  return { ...entry, clockMode: clock.mode, digits };
}

function getSlotPlayerId(slot: string | null): string | null {
  return slot === UNLISTED_PLAYER ? null : slot;
}

/** Converts the entry to a row, or names the first thing that is missing or wrong. */
export function parseEntry(entry: EventEntry, clock: GameClock): EntryResult {
  if (entry.playerSlots[0] === null)
    return { error: entry.type === 'goal' ? 'scorer_required' : 'player_required' };
  const readingSec = parseKeypadDigits(entry.digits);
  if (readingSec === null) return { error: entry.digits === '' ? 'time_required' : 'seconds_invalid' };
  const period = getEntryPeriod(entry, clock);
  const timeSec = getElapsedSec(readingSec, period, getEntryClock(entry, clock));
  if (timeSec === null) return { error: 'time_out_of_range' };

  const event = { rowId: entry.rowId, teamId: entry.teamId, period, timeSec };
  const [playerId = null, ...assistIds] = entry.playerSlots.map(getSlotPlayerId);
  if (entry.type === 'goal') {
    const [assist1Id = null, assist2Id = null] = assistIds.filter((id) => id !== null);
    return { row: { ...event, scorerId: playerId, assist1Id, assist2Id } };
  }

  if (entry.infraction.trim() === '') return { error: 'infraction_required' };
  const { data: infraction } = infractionSchema.safeParse(entry.infraction);
  if (infraction === undefined) return { error: 'infraction_too_long' };
  return { row: { ...event, playerId, infraction, minutes: entry.minutes } };
}

/** Whether the entry holds anything that `savedRow` does not or, for a new event, anything at all. */
export function hasEntryChanges(
  entry: EventEntry,
  savedRow: EventRow | undefined,
  clock: GameClock,
): boolean {
  if (!savedRow) return entry.digits !== '' || entry.infraction !== '' || entry.playerSlots.some(Boolean);
  return hashKey([parseEntry(entry, clock).row]) !== hashKey([savedRow]);
}
