import { z } from 'zod';

import { MIN_PLAYOFF_TEAM_COUNT } from './pairings';
import { playoffSlotsSchema } from './schemas';
import type { Callable } from '../callable';
import { LIMITS } from '../limits';
import { hasUniqueValues, idSchema } from '../schemas';

export const startPlayoffsCallable = {
  name: 'startPlayoffs',
  inputSchema: z
    .object({
      seasonId: idSchema,
      playoffSeasonId: idSchema,
      seededTeamIds: z
        .array(idSchema)
        .min(MIN_PLAYOFF_TEAM_COUNT)
        .max(LIMITS.season.playoffTeamCount)
        .refine(hasUniqueValues, 'Expected distinct team ids.'),
      slots: playoffSlotsSchema,
    })
    .refine(
      ({ seededTeamIds, slots }) => slots.length === seededTeamIds.length - 1,
      'Expected one slot fewer than seededTeamIds.',
    ),
  outputSchema: z.null(),
} satisfies Callable;
export type StartPlayoffsInput = z.output<typeof startPlayoffsCallable.inputSchema>;
