import { getResultLabel } from '@/features/game';
import { formatSeasonName } from '@/features/season';
import { getCurrentLanguage, i18n } from '@/i18n';
import { joinDetails } from '@/lib/join-details';
import type { Game } from '@domain/game/types';
import type { Season } from '@domain/season/types';
import { formatSeoulTime } from '@domain/time/seoul-time';

function buildHeadline(game: Game): string {
  const { homeTeam, awayTeam, homeScore, awayScore, status } = game;
  if (status === 'final')
    return `${homeTeam.name} ${homeScore} : ${awayScore} ${awayTeam.name} (${getResultLabel(game)})`;
  const matchup = `${homeTeam.name} vs ${awayTeam.name}`;
  return status === 'cancelled' ? `${matchup} (${i18n.t('game.phases.cancelled')})` : matchup;
}

/** Short lines with no alignment, which read well in a messenger's proportional font. */
export function buildShareText(game: Game, season: Season): string {
  return [
    `[${season.leagueName}] ${formatSeasonName(season)}`,
    buildHeadline(game),
    joinDetails(formatSeoulTime(game.startsAt, 'dayAndTime', getCurrentLanguage()), game.rink),
  ].join('\n');
}
