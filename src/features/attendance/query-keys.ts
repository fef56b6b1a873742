import type { Game } from '@domain/game/types';

export const attendanceKeys = {
  own: (game: Game, teamId: string) => ['attendance', 'own', game.id, teamId] as const,
  team: (game: Game, teamId: string | null) =>
    ['attendance', 'team', game.id, game.startsAt, teamId] as const,
  goingCounts: (game: Game, teamId: string) =>
    ['attendance', 'goingCounts', game.id, game.startsAt, teamId] as const,
};
