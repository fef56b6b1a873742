import type { Stat } from '@/components/ui';
import { formatSeasonName } from '@/features/season';
import { i18n } from '@/i18n';
import { joinDetails } from '@/lib/join-details';
import { buildStatLine, type StatVariant } from '@domain/career/stat-line';
import type { Season } from '@domain/season/types';
import type { PlayerCounters } from '@domain/statistics/types';

export function buildLabelledStats(counters: PlayerCounters, variant: StatVariant): Stat[] {
  return buildStatLine(counters, variant).map(({ name, value, isKeyStat }) => ({
    label: i18n.t(`player.stats.${name}`),
    value,
    color: isKeyStat ? 'accent' : 'primary',
  }));
}

/** "Games 10 · Goals 9 · …" */
export function formatStatLine(counters: PlayerCounters, variant: StatVariant): string {
  return joinDetails(...buildLabelledStats(counters, variant).map(({ label, value }) => `${label} ${value}`));
}

/** What the player did in one game, such as "2 goals, 1 assist". Empty when nothing was recorded. */
export function formatAppearance(counters: PlayerCounters): string {
  const { goals, assists, penaltyMinutes, gamesInGoal, shotsAgainst, saves, goalsAgainst } = counters;
  return [
    shotsAgainst > 0 && i18n.t('player.appearance.saves', { count: saves }),
    gamesInGoal > 0 && i18n.t('player.appearance.goalsAgainst', { goalsAgainst }),
    goals > 0 && i18n.t('player.appearance.goals', { count: goals }),
    assists > 0 && i18n.t('player.appearance.assists', { count: assists }),
    penaltyMinutes > 0 && i18n.t('player.appearance.penaltyMinutes', { penaltyMinutes }),
  ]
    .filter(Boolean)
    .join(i18n.t('player.appearance.separator'));
}

export function formatShortSeasonName(season: Season): string {
  return formatSeasonName({ ...season, divisionName: null });
}
