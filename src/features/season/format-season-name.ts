import { i18n } from '@/i18n';
import { joinDetails } from '@/lib/join-details';
import type { Season } from '@domain/season/types';

/** The season's name, its division and, for a knockout season, the playoff label. */
export function formatSeasonName(season: Pick<Season, 'name' | 'divisionName' | 'format'>): string {
  return joinDetails(
    season.name,
    season.divisionName,
    season.format === 'knockout' && i18n.t('game.playoffs'),
  );
}
