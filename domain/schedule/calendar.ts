import { DAY_MS, getSeoulDate, parseSeoulTime } from '../time/seoul-time';

export const DAYS_PER_WEEK = 7;

/** The weekday of `date` (`YYYY-MM-DD`), where 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function addDays(date: string, dayCount: number): string {
  return getSeoulDate(parseSeoulTime(date) + dayCount * DAY_MS);
}
