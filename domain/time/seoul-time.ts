import dayjs, { type Dayjs, extend } from 'dayjs';
import 'dayjs/locale/ko';
import utc from 'dayjs/plugin/utc';

import type { Language } from '../account/types';
import type { EpochMs } from '../document';

extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Korea is UTC+9 all year, and Hermes implements too little of Intl for time zone plugins.
const SEOUL_OFFSET_MS = 9 * HOUR_MS;

const FORMAT_PATTERNS = {
  time: { ko: 'HH:mm', en: 'HH:mm' },
  monthDay: { ko: 'M월 D일', en: 'MMM D' },
  day: { ko: 'M월 D일 (ddd)', en: 'ddd, MMM D' },
  dayAndTime: { ko: 'M월 D일 (ddd) HH:mm', en: 'ddd, MMM D, HH:mm' },
  date: { ko: 'YYYY. M. D.', en: 'MMM D, YYYY' },
  dayWithYear: { ko: 'YYYY년 M월 D일 (ddd)', en: 'ddd, MMM D, YYYY' },
};
export type TimeFormat = keyof typeof FORMAT_PATTERNS;

/** A UTC-mode value whose calendar fields read as the clock in Seoul. */
function getSeoulClock(time: EpochMs): Dayjs {
  return dayjs.utc(time + SEOUL_OFFSET_MS);
}

export function formatSeoulTime(time: EpochMs, format: TimeFormat, language: Language): string {
  return getSeoulClock(time).locale(language).format(FORMAT_PATTERNS[format][language]);
}

/** The Seoul calendar date as `YYYY-MM-DD`. */
export function getSeoulDate(time: EpochMs): string {
  return getSeoulClock(time).format('YYYY-MM-DD');
}

/** The instant of a Seoul `date` (`YYYY-MM-DD`) at `clockTime` (`HH:mm`). */
export function parseSeoulTime(date: string, clockTime = '00:00'): EpochMs {
  return dayjs.utc(`${date}T${clockTime}`).valueOf() - SEOUL_OFFSET_MS;
}

/** Seoul calendar days from `startTime` to `endTime`; negative when `endTime` is on an earlier date. */
export function countSeoulDays(startTime: EpochMs, endTime: EpochMs): number {
  return getSeoulClock(endTime).startOf('day').diff(getSeoulClock(startTime).startOf('day'), 'day');
}
