import { i18n } from '@/i18n';
import type { GamePhase } from '@domain/game/game-phase';
import type { Game } from '@domain/game/types';

type GameTeams = Pick<Game, 'homeTeam' | 'awayTeam'>;
type GameScore = GameTeams & Pick<Game, 'homeScore' | 'awayScore'>;
type GameDecision = Pick<Game, 'decidedIn' | 'forfeitedTeamIds'>;

/** "Ice Owls vs Blizzard". */
export function formatGameTitle({ homeTeam, awayTeam }: GameTeams): string {
  return `${homeTeam.name} vs ${awayTeam.name}`;
}

/** "Ice Owls 3 : 2 Blizzard". */
export function formatGameScore({ homeTeam, awayTeam, homeScore, awayScore }: GameScore): string {
  return `${homeTeam.name} ${homeScore} : ${awayScore} ${awayTeam.name}`;
}

/** The name of `phase` or, for a final game, how it ended: "Final", "Final/OT", "Final/SO" or "Forfeit". */
export function formatGameStatus(game: GameDecision, phase: GamePhase): string {
  if (phase !== 'final') return i18n.t(`game.phases.${phase}`);
  if (game.forfeitedTeamIds.length > 0) return i18n.t('game.forfeit');
  return i18n.t(`game.results.${game.decidedIn ?? 'reg'}`);
}

/** "Ice Owls 3 : 2 Blizzard (Final/OT)". */
export function formatGameResult(game: GameScore & GameDecision): string {
  return `${formatGameScore(game)} (${formatGameStatus(game, 'final')})`;
}
