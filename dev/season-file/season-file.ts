import { createHash } from 'node:crypto';

import { POSITIONS } from '@domain/account/types';
import { DECIDED_IN_VALUES } from '@domain/game/types';
import { LIMITS } from '@domain/limits';
import { epochMsSchema } from '@domain/schemas';
import { DEFAULT_SEASON_RULES } from '@domain/season/rules';
import { seasonRulesSchema } from '@domain/season/schemas';
import type { SeasonRules } from '@domain/season/types';
import { sheetContentSchema } from '@domain/sheet/schemas';
import { z } from 'zod';

/** A file's ids can be any text, so each is hashed to one that `idSchema` accepts. */
function deriveDocumentId(sourceId: string): string {
  return createHash('sha256').update(sourceId).digest('hex').slice(0, 20);
}

function keepSourceId<Row extends { id: string }>(row: Row): Row & { sourceId: string } {
  return { ...row, id: deriveDocumentId(row.id), sourceId: row.id };
}

function buildNameSchema(maxLength: number): z.ZodType<string, string> {
  return z.string().transform((name) => name.normalize('NFC').slice(0, maxLength).trim());
}

const referenceSchema = z.string().transform(deriveDocumentId);
const optionalReferenceSchema = referenceSchema.nullable().default(null);
const playerReferenceShape = { teamId: referenceSchema, playerId: referenceSchema };

const rulesSchema = seasonRulesSchema
  .extend({ points: seasonRulesSchema.shape.points.partial() })
  .partial()
  .prefault({})
  .transform((rules): SeasonRules => ({
    ...DEFAULT_SEASON_RULES,
    overtimeLengthSec: rules.periodLengthSec ?? DEFAULT_SEASON_RULES.periodLengthSec,
    ...rules,
    points: { ...DEFAULT_SEASON_RULES.points, ...rules.points },
  }));

const teamSchema = z.object({
  id: z.string(),
  name: buildNameSchema(LIMITS.team.nameLength),
  shortName: buildNameSchema(LIMITS.team.shortNameMaxLength).default('TEAM'),
});

const playerSchema = z.object({
  id: z.string(),
  name: buildNameSchema(LIMITS.profile.nameLength),
  position: z.enum(POSITIONS).nullable().default(null),
});

const { lineup, goals, penalties, goalieLines } = sheetContentSchema.shape;

const goalSchema = goals.element.extend({
  teamId: referenceSchema,
  scorerId: optionalReferenceSchema,
  assist1Id: optionalReferenceSchema,
  assist2Id: optionalReferenceSchema,
});

const penaltySchema = penalties.element.extend({
  teamId: referenceSchema,
  playerId: optionalReferenceSchema,
  infraction: buildNameSchema(LIMITS.sheet.infractionLength),
});

const gameSchema = z.object({
  id: z.string(),
  startsAt: z.string().transform(Date.parse).pipe(epochMsSchema),
  homeTeamId: referenceSchema,
  awayTeamId: referenceSchema,
  /** The scores include the shootout goal. */
  homeScore: z.int().min(0),
  awayScore: z.int().min(0),
  decidedIn: z.enum(DECIDED_IN_VALUES).default('reg'),
  lineup: z.array(lineup.element.omit({ position: true }).extend(playerReferenceShape)).default([]),
  /** Absent in a results-only game. */
  goals: z.array(goalSchema).optional(),
  penalties: z.array(penaltySchema).default([]),
  goalieLines: z.array(goalieLines.element.extend(playerReferenceShape)).default([]),
});

export const seasonFileSchema = z.object({
  name: buildNameSchema(LIMITS.season.nameLength),
  rules: rulesSchema,
  teams: z.array(teamSchema.transform(keepSourceId)).max(LIMITS.season.teamCount),
  players: z.array(playerSchema.transform(keepSourceId)).default([]),
  games: z.array(gameSchema.transform(keepSourceId)).min(1).max(LIMITS.season.gameCount),
});

export type SeasonFile = z.output<typeof seasonFileSchema>;
export type SeasonFileGame = SeasonFile['games'][number];
