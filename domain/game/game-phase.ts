import type { Game, GameStatus } from './types';
import type { EpochMs } from '../document';

/** The stored status, with `scheduled` split by whether the game has started. */
export type GamePhase = Exclude<GameStatus, 'scheduled'> | 'upcoming' | 'awaiting_sheet';

export function getGamePhase(game: Pick<Game, 'status' | 'startsAt'>, now: EpochMs): GamePhase {
  if (game.status !== 'scheduled') return game.status;
  return game.startsAt > now ? 'upcoming' : 'awaiting_sheet';
}

/** Whether team staff may submit a sheet for the game. */
export function isAcceptingSheets(game: Pick<Game, 'status'>): boolean {
  return game.status === 'scheduled' || game.status === 'returned';
}
