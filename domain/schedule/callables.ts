import { z } from 'zod';

import { gameSlotSchema, newGameSchema } from './schemas';
import type { Callable } from '../callable';
import { LIMITS } from '../limits';
import { hasUniqueValues, idSchema } from '../schemas';

/** Saves every game or none. A repeated call skips the games that it has already saved. */
export const createGamesCallable = {
  name: 'createGames',
  inputSchema: z.object({
    seasonId: idSchema,
    games: z
      .array(newGameSchema)
      .min(1)
      .max(LIMITS.season.gameCount)
      .refine((games) => hasUniqueValues(games.map((game) => game.id)), {
        error: 'Expected unique game ids.',
      }),
  }),
  outputSchema: z.null(),
} satisfies Callable;

export const moveGameCallable = {
  name: 'moveGame',
  inputSchema: gameSlotSchema.extend({ gameId: idSchema }),
  outputSchema: z.null(),
} satisfies Callable;

export const cancelGameCallable = {
  name: 'cancelGame',
  inputSchema: z.object({ gameId: idSchema }),
  outputSchema: z.null(),
} satisfies Callable;
