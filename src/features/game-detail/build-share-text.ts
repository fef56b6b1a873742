import { formatGameResult, formatGameTitle } from '@/features/game';
import { formatSeasonName } from '@/features/season';
import { getCurrentLanguage, i18n } from '@/i18n';
import { joinDetails } from '@/lib/join-details';
import type { Game } from '@domain/game/types';
import type { Season } from '@domain/season/types';
import { formatSeoulTime } from '@domain/time/seoul-time';

function buildHeadline(game: Game): string {
  if (game.status === 'final') return formatGameResult(game);
  const title = formatGameTitle(game);
  return game.status === 'cancelled' ? `${title} (${i18n.t('game.phases.cancelled')})` : title;
}

/** Short lines with no alignment, which read well in a messenger's proportional font. */
export function buildShareText(game: Game, season: Season): string {
  return [
    `[${season.leagueName}] ${formatSeasonName(season)}`,
    buildHeadline(game),
    joinDetails(formatSeoulTime(game.startsAt, 'dayAndTime', getCurrentLanguage()), game.rink),
  ].join('\n');
}
