import type { Game } from '@domain/game/types';
import type { TeamSummary } from '@domain/team/types';

export function getGameTeam(game: Game, teamId: string): TeamSummary {
  return teamId === game.homeTeamId ? game.homeTeam : game.awayTeam;
}
