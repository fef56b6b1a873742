import { z } from 'zod';

import { getWeekday } from './calendar';
import type { CellResult } from './types';
import { epochMsSchema } from '../schemas';
import type { Season } from '../season/types';
import { parseSeoulTime } from '../time/seoul-time';

export type SeasonDates = Pick<Season, 'startsOn' | 'endsOn'>;

const KOREAN_WEEKDAYS = ['일', '월', '화', '수', '목', '금', '토'];
const ENGLISH_WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const ENGLISH_MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

// 월 and 일 also mean month and day, so they name a weekday only in parentheses or before 요일.
const WEEKDAY_PATTERN = new RegExp(
  `\\(([월일])\\)|([${KOREAN_WEEKDAYS.join('')}])요일|([화수목금토])|(${ENGLISH_WEEKDAYS.join('|')})[a-z]*`,
);
const MONTH_PATTERN = new RegExp(`(${ENGLISH_MONTHS.join('|')})[a-z]*`);
const SEPARATOR_PATTERN = /[\s.,/()년월일–-]+|st|nd|rd|th/;

const dateSchema = z.iso.date().refine((date) => epochMsSchema.safeParse(parseSeoulTime(date)).success);

/** Returns no date when the numbers are not one. A two-digit year is in this century. */
function buildDates(year: number, month: number, day: number): string[] {
  const date = [year < 100 ? 2000 + year : year, month, day]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return dateSchema.safeParse(date).success ? [date] : [];
}

function listSeasonYears({ startsOn, endsOn }: SeasonDates): number[] {
  const firstYear = parseInt(startsOn, 10);
  return Array.from({ length: parseInt(endsOn, 10) - firstYear + 1 }, (_, index) => firstYear + index);
}

/** The dates with this month and day in the season or, when there is none, the nearest to it. */
function listDatesWithoutYear(month: number, day: number, season: SeasonDates): string[] {
  function getDistanceMs(date: string): number {
    return Math.max(
      0,
      Date.parse(season.startsOn) - Date.parse(date),
      Date.parse(date) - Date.parse(season.endsOn),
    );
  }

  const dates = listSeasonYears(season).flatMap((year) => buildDates(year, month, day));
  const minDistanceMs = Math.min(...dates.map(getDistanceMs));
  return dates.filter((date) => getDistanceMs(date) === minDistanceMs);
}

/** Every date that `text` can mean. */
function listCandidateDates(text: string, season: SeasonDates): string[] {
  const monthName = MONTH_PATTERN.exec(text)?.[1];
  const tokens = text
    .replace(MONTH_PATTERN, ' ')
    .replace(/^(\d{4})(\d\d)(\d\d)/, '$1 $2 $3')
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
  const [first, second, third] = tokens.map(Number);
  const maxTokenCount = monthName ? 2 : 3;
  if (first === undefined || tokens.length > maxTokenCount || /\D/.test(tokens.join(''))) return [];

  if (monthName) {
    const month = ENGLISH_MONTHS.indexOf(monthName) + 1;
    return second === undefined
      ? listDatesWithoutYear(month, first, season)
      : buildDates(second, month, first);
  }
  if (second === undefined) return [];
  // Korean always puts the month before the day.
  if (third === undefined) return listDatesWithoutYear(first, second, season);

  const dates = [
    ...buildDates(first, second, third),
    ...buildDates(third, first, second),
    ...buildDates(third, second, first),
  ];
  const hasFullYear = tokens.some((token) => token.length === 4);
  return [...new Set(dates)].filter(
    (date) => hasFullYear || listSeasonYears(season).includes(parseInt(date, 10)),
  );
}

function findWeekday(text: string): number | null {
  const name = WEEKDAY_PATTERN.exec(text)?.slice(1).find(Boolean);
  return name ? Math.max(KOREAN_WEEKDAYS.indexOf(name), ENGLISH_WEEKDAYS.indexOf(name)) : null;
}

/** Reads a spreadsheet's date as `YYYY-MM-DD`. Text with two readings is an error, never a guess. */
export function parseDateCell(cellText: string, season: SeasonDates): CellResult<string> {
  const text = cellText.normalize('NFKC').toLowerCase();
  const weekday = findWeekday(text);
  const candidateDates = listCandidateDates(text.replace(WEEKDAY_PATTERN, ' '), season);
  if (candidateDates.length === 0) return { value: null, errorKind: 'date_invalid' };

  const [date, otherDate] = candidateDates.filter(
    (candidate) => weekday === null || getWeekday(candidate) === weekday,
  );
  if (!date) return { value: null, errorKind: 'weekday_mismatch' };
  return otherDate ? { value: null, errorKind: 'date_ambiguous' } : { value: date };
}
