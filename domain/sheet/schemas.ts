import { z } from 'zod';

import { PENALTY_MINUTES, PERIODS, type SheetContent } from './types';
import { POSITIONS } from '../account/types';
import { DECIDED_IN_VALUES } from '../game/types';
import { LIMITS } from '../limits';
import { buildTextSchema, idSchema, jerseySchema } from '../schemas';

export const shotCountSchema = z.int().min(0).max(999);

const eventShape = { teamId: idSchema, period: z.literal(PERIODS), timeSec: z.int().min(0) };

const lineupEntrySchema = z.object({
  teamId: idSchema,
  playerId: idSchema,
  jersey: jerseySchema.nullable(),
  position: z.enum(POSITIONS).nullable(),
});

const goalSchema = z.object({
  ...eventShape,
  scorerId: idSchema.nullable(),
  assist1Id: idSchema.nullable(),
  assist2Id: idSchema.nullable(),
});

const penaltySchema = z.object({
  ...eventShape,
  playerId: idSchema.nullable(),
  infraction: buildTextSchema(LIMITS.sheet.infractionLength),
  minutes: z.literal(PENALTY_MINUTES),
});

const goalieLineSchema = z.object({
  teamId: idSchema,
  playerId: idSchema,
  shotsAgainst: shotCountSchema.nullable(),
  goalsAgainst: shotCountSchema,
});

/** The shape of a sheet. `validateSheet` checks the hockey rules. */
export const sheetContentSchema = z.object({
  lineup: z.array(lineupEntrySchema).max(2 * LIMITS.sheet.playerCountPerTeam),
  goals: z.array(goalSchema).max(LIMITS.sheet.goalCount),
  penalties: z.array(penaltySchema).max(LIMITS.sheet.penaltyCount),
  goalieLines: z.array(goalieLineSchema).max(LIMITS.sheet.goalieLineCount),
  decidedIn: z.enum(DECIDED_IN_VALUES),
  shootoutWinnerTeamId: idSchema.nullable(),
  isGoallessConfirmed: z.boolean(),
}) satisfies z.ZodType<SheetContent>;

/** The note of a returned sheet, or the reason for a correction or a forfeit. */
export const gameNoteSchema = buildTextSchema(LIMITS.game.noteLength);
