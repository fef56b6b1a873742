import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@domain/account/types';
import type { EpochMs } from '@domain/document';
import {
  countSeoulDays,
  DAY_MS,
  formatSeoulTime,
  HOUR_MS,
  MINUTE_MS,
  type TimeFormat,
} from '@domain/time/seoul-time';

import { getCurrentLanguage } from '.';

const MAX_RELATIVE_DAY_COUNT = 7;

type Formatters = {
  formatTime(time: EpochMs, format: TimeFormat): string;
  /** "12 min ago" or "Yesterday", and the date after a week. */
  formatTimeAgo(time: EpochMs): string;
  /** The user's name, or the label of a deleted account. */
  formatUserName(user: Pick<UserSummary, 'displayName'>): string;
};

export function useFormatters(): Formatters {
  const { t } = useTranslation();

  function formatTime(time: EpochMs, format: TimeFormat): string {
    return formatSeoulTime(time, format, getCurrentLanguage());
  }

  function formatTimeAgo(time: EpochMs): string {
    const now = Date.now();
    const elapsedMs = now - time;
    if (elapsedMs < MINUTE_MS) return t('common.timeAgo.now');
    if (elapsedMs < HOUR_MS)
      return t('common.timeAgo.minutes', { minutes: Math.floor(elapsedMs / MINUTE_MS) });
    if (elapsedMs < DAY_MS) return t('common.timeAgo.hours', { hours: Math.floor(elapsedMs / HOUR_MS) });

    const days = countSeoulDays(time, now);
    if (days === 1) return t('common.timeAgo.yesterday');
    return days <= MAX_RELATIVE_DAY_COUNT ? t('common.timeAgo.days', { days }) : formatTime(time, 'date');
  }

  return { formatTime, formatTimeAgo, formatUserName: (user) => user.displayName ?? t('common.deletedUser') };
}
