import type { Game } from '@domain/game/types';

/** Joins the lists on the two sides of a time bound. Once the bound has moved, a cached list can overlap the other. */
export function concatGames(firstGames: Game[], secondGames: Game[]): Game[] {
  return [...firstGames.filter((game) => !secondGames.some(({ id }) => id === game.id)), ...secondGames];
}
