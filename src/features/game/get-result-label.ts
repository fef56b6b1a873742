import { i18n } from '@/i18n';
import type { Game } from '@domain/game/types';

/** How a final game ended: "Final", "Final/OT", "Final/SO" or "Forfeit". */
export function getResultLabel(game: Pick<Game, 'decidedIn' | 'forfeitedTeamIds'>): string {
  return game.forfeitedTeamIds.length > 0
    ? i18n.t('game.forfeit')
    : i18n.t(`game.results.${game.decidedIn ?? 'reg'}`);
}
