import type { CellResult } from './types';

/** Rinks count late ice on the evening's date, so `24:00` and `25:30` are on the following day. */
type StartTime = { time: string; dayOffset: number };

const MAX_HOUR = 29;
const MORNING_PATTERN = /오전|a\.?m\.?/;
const AFTERNOON_PATTERN = /오후|p\.?m\.?/;
const CLOCK_PATTERN = /^(\d{1,2})(?:[:.시]?([0-5]\d)(?::00|분)?|시)?$/;

function hasMeridiem(text: string): boolean {
  return MORNING_PATTERN.test(text) || AFTERNOON_PATTERN.test(text);
}

/** Returns null when `hour` does not exist on the clock that `text` names. */
function convertTo24Hour(hour: number, text: string): number | null {
  if (MORNING_PATTERN.test(text)) return hour <= 12 ? hour % 12 : null;
  if (AFTERNOON_PATTERN.test(text)) return hour < 24 ? (hour % 12) + 12 : null;
  return hour <= MAX_HOUR ? hour : null;
}

/** Reads a spreadsheet's clock time, or the start of a range such as `22:30~24:00`, as `HH:mm`. */
export function parseTimeCell(cellText: string): CellResult<StartTime> {
  const text = cellText.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace('반', '30');
  const [startText = '', endText = ''] = text.split(/[~–-]/);
  const match = CLOCK_PATTERN.exec(startText.replace(MORNING_PATTERN, '').replace(AFTERNOON_PATTERN, ''));
  const hour = match && convertTo24Hour(Number(match[1]), startText);
  // "10" and "9:00-10:30 PM" do not say which half of the day they start in; "0.25" is a fraction of a day.
  const isAmbiguous = /^(\d\d?|0\.\d+)$/.test(startText) || (hasMeridiem(endText) && !hasMeridiem(startText));
  if (!match || hour === null || isAmbiguous) return { value: null, errorKind: 'time_invalid' };

  const time = `${String(hour % 24).padStart(2, '0')}:${match[2] ?? '00'}`;
  return { value: { time, dayOffset: Math.floor(hour / 24) } };
}
