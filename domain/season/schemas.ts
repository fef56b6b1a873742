import { z } from 'zod';

import { TIE_BREAKERS } from './types';
import { LIMITS } from '../limits';
import { MIN_PLAYOFF_TEAM_COUNT } from '../playoff/pairings';
import { buildTextSchema, hasUniqueValues, idSchema } from '../schemas';

const UNIQUE_VALUES_ERROR = { error: 'Expected unique values.' };

const periodLengthSchema = z
  .int()
  .min(LIMITS.season.minPeriodLengthSec)
  .max(LIMITS.season.maxPeriodLengthSec);

export const gamePointsSchema = z.int().min(0).max(LIMITS.season.pointsPerGame);

export const seasonRulesSchema = z.object({
  periodLengthSec: periodLengthSchema,
  overtimeLengthSec: periodLengthSchema,
  points: z.object({
    regulationWin: gamePointsSchema,
    overtimeWin: gamePointsSchema,
    overtimeLoss: gamePointsSchema,
    tie: gamePointsSchema,
  }),
  tieBreakers: z.array(z.enum(TIE_BREAKERS)).refine(hasUniqueValues, UNIQUE_VALUES_ERROR),
  forfeitScore: z.int().min(1).max(LIMITS.season.forfeitScore),
  playoffTeamCount: z.literal(0).or(z.int().min(MIN_PLAYOFF_TEAM_COUNT).max(LIMITS.season.playoffTeamCount)),
});

export const leagueSchema = z.object({ name: buildTextSchema(LIMITS.league.nameLength) });

export const seasonDetailsSchema = z
  .object({
    name: buildTextSchema(LIMITS.season.nameLength),
    divisionName: buildTextSchema(LIMITS.season.nameLength, 0)
      .nullable()
      .transform((name) => (name === '' ? null : name)),
    startsOn: z.iso.date(),
    endsOn: z.iso.date(),
    active: z.boolean(),
    teamIds: z.array(idSchema).max(LIMITS.season.teamCount).refine(hasUniqueValues, UNIQUE_VALUES_ERROR),
  })
  .refine(({ startsOn, endsOn }) => startsOn <= endsOn, { path: ['endsOn'], error: 'season_dates_reversed' });

export const pointAdjustmentSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  points: z
    .int()
    .min(-LIMITS.season.adjustmentPoints)
    .max(LIMITS.season.adjustmentPoints)
    .refine((points) => points !== 0, { error: 'Expected a value other than 0.' }),
  reason: buildTextSchema(LIMITS.season.adjustmentReasonLength),
});
