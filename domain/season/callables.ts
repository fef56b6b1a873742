import { z } from 'zod';

import { leagueSchema, pointAdjustmentSchema, seasonDetailsSchema, seasonRulesSchema } from './schemas';
import type { Callable } from '../callable';
import { idSchema } from '../schemas';

/** Creates the league, or renames it when `leagueId` exists. */
export const saveLeagueCallable = {
  name: 'saveLeague',
  inputSchema: leagueSchema.extend({ leagueId: idSchema }),
  outputSchema: z.null(),
} satisfies Callable;

/** Creates the season, or edits it when `seasonId` exists. */
export const saveSeasonCallable = {
  name: 'saveSeason',
  inputSchema: seasonDetailsSchema.safeExtend({
    seasonId: idSchema,
    leagueId: idSchema,
    rules: seasonRulesSchema,
  }),
  outputSchema: z.null(),
} satisfies Callable;

export type SaveSeasonInput = z.output<typeof saveSeasonCallable.inputSchema>;

export const addPointAdjustmentCallable = {
  name: 'addPointAdjustment',
  inputSchema: z.object({ seasonId: idSchema, adjustment: pointAdjustmentSchema }),
  outputSchema: z.null(),
} satisfies Callable;

export const removePointAdjustmentCallable = {
  name: 'removePointAdjustment',
  inputSchema: z.object({ seasonId: idSchema, adjustmentId: idSchema }),
  outputSchema: z.null(),
} satisfies Callable;
