import { getCurrentLanguage } from '@/i18n';
import type { Season } from '@domain/season/types';
import { formatSeoulTime, parseSeoulTime, type TimeFormat } from '@domain/time/seoul-time';

export function formatSeasonDates({ startsOn, endsOn }: Season, format: TimeFormat): string {
  return [startsOn, endsOn]
    .map((date) => formatSeoulTime(parseSeoulTime(date), format, getCurrentLanguage()))
    .join(' – ');
}
