import { z } from 'zod';

import { gameNoteSchema, sheetContentSchema } from './schemas';
import type { Callable } from '../callable';
import { LIMITS } from '../limits';
import { idSchema, mediaKeySchema } from '../schemas';

const revisionSchema = z.object({ gameId: idSchema, sheetId: idSchema });

export const submitGameSheetCallable = {
  name: 'submitGameSheet',
  inputSchema: revisionSchema,
  outputSchema: z.null(),
} satisfies Callable;

export const publishGameCallable = {
  name: 'publishGame',
  inputSchema: revisionSchema,
  outputSchema: z.null(),
} satisfies Callable;

export const returnGameSheetCallable = {
  name: 'returnGameSheet',
  inputSchema: revisionSchema.extend({ note: gameNoteSchema }),
  outputSchema: z.null(),
} satisfies Callable;

/** Stores an operator's own revision under the new `sheetId` and publishes it. */
export const publishOperatorSheetCallable = {
  name: 'publishOperatorSheet',
  inputSchema: revisionSchema.extend({
    /** The game's `sheetId` when the operator opened the editor. */
    baseSheetId: idSchema.nullable(),
    content: sheetContentSchema,
    photoKeys: z.array(mediaKeySchema).max(LIMITS.sheet.photoCount),
    /** Required when the game is final. */
    reason: gameNoteSchema.nullable(),
  }),
  outputSchema: z.null(),
} satisfies Callable;

export const recordForfeitCallable = {
  name: 'recordForfeit',
  inputSchema: z.object({
    gameId: idSchema,
    forfeitedTeamIds: z.array(idSchema).min(1).max(2),
    reason: gameNoteSchema,
  }),
  outputSchema: z.null(),
} satisfies Callable;

export const rebuildSeasonStatsCallable = {
  name: 'rebuildSeasonStats',
  inputSchema: z.object({ seasonId: idSchema }),
  outputSchema: z.null(),
} satisfies Callable;
