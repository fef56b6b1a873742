import { z } from 'zod';

import { LIMITS } from '../limits';
import { buildTextSchema, epochMsSchema, idSchema } from '../schemas';

export const rinkSchema = buildTextSchema(LIMITS.game.rinkLength);

export const gameSlotSchema = z.object({ startsAt: epochMsSchema, rink: rinkSchema });
export type GameSlot = z.output<typeof gameSlotSchema>;

export const matchupSchema = z
  .object({ homeTeamId: idSchema, awayTeamId: idSchema })
  .refine(({ homeTeamId, awayTeamId }) => homeTeamId !== awayTeamId, {
    path: ['awayTeamId'],
    error: 'game_teams_identical',
  });

export const newGameSchema = matchupSchema.safeExtend({ id: idSchema, ...gameSlotSchema.shape });
export type NewGame = z.output<typeof newGameSchema>;
