import { getCurrentLanguage } from '@/i18n';
import type { Season } from '@domain/season/types';
import { formatSeoulTime, parseSeoulTime } from '@domain/time/seoul-time';

export function formatSeasonDates({ startsOn, endsOn }: Season): string {
  return [startsOn, endsOn]
    .map((date) => formatSeoulTime(parseSeoulTime(date), 'date', getCurrentLanguage()))
    .join(' – ');
}
