import { z } from 'zod';

import { gamePointsSchema, pointAdjustmentSchema, seasonDetailsSchema, seasonRulesSchema } from './schemas';
import type { Season, SeasonRules } from './types';
import { LIMITS } from '../limits';
import { buildOptionalIntegerTextSchema } from '../schemas';

const SECONDS_PER_MINUTE = 60;

function buildIntegerTextSchema(integerSchema: z.ZodInt): z.ZodType<number, string> {
  return buildOptionalIntegerTextSchema(integerSchema).pipe(z.number());
}

const periodMinutesSchema = buildIntegerTextSchema(
  z
    .int()
    .min(LIMITS.season.minPeriodLengthSec / SECONDS_PER_MINUTE)
    .max(LIMITS.season.maxPeriodLengthSec / SECONDS_PER_MINUTE),
);
const pointsTextSchema = buildIntegerTextSchema(gamePointsSchema);

const rulesFormSchema = seasonRulesSchema
  .pick({ tieBreakers: true, playoffTeamCount: true })
  .extend({
    periodMinutes: periodMinutesSchema,
    overtimeMinutes: periodMinutesSchema,
    points: z.record(seasonRulesSchema.shape.points.keyof(), pointsTextSchema),
    forfeitScore: buildIntegerTextSchema(seasonRulesSchema.shape.forfeitScore),
  })
  .transform(({ periodMinutes, overtimeMinutes, ...rules }): SeasonRules => ({
    ...rules,
    periodLengthSec: periodMinutes * SECONDS_PER_MINUTE,
    overtimeLengthSec: overtimeMinutes * SECONDS_PER_MINUTE,
  }));

export const seasonFormSchema = seasonDetailsSchema.safeExtend({ rules: rulesFormSchema });
export type SeasonFormValues = z.input<typeof seasonFormSchema>;
export type SeasonSettings = Pick<Season, keyof SeasonFormValues>;

export function buildPointsFormValues(points: SeasonRules['points']): SeasonFormValues['rules']['points'] {
  return {
    regulationWin: String(points.regulationWin),
    overtimeWin: String(points.overtimeWin),
    overtimeLoss: String(points.overtimeLoss),
    tie: String(points.tie),
  };
}

export function buildSeasonFormValues({
  name,
  divisionName,
  startsOn,
  endsOn,
  active,
  teamIds,
  rules,
}: SeasonSettings): SeasonFormValues {
  return {
    name,
    divisionName: divisionName ?? '',
    startsOn,
    endsOn,
    active,
    teamIds,
    rules: {
      periodMinutes: String(rules.periodLengthSec / SECONDS_PER_MINUTE),
      overtimeMinutes: String(rules.overtimeLengthSec / SECONDS_PER_MINUTE),
      points: buildPointsFormValues(rules.points),
      tieBreakers: rules.tieBreakers,
      forfeitScore: String(rules.forfeitScore),
      playoffTeamCount: rules.playoffTeamCount,
    },
  };
}

export const ADJUSTMENT_DIRECTIONS = ['deduct', 'award'] as const;

// The sign is a choice of its own, because the iOS number pad has no minus key.
export const adjustmentFormSchema = pointAdjustmentSchema
  .extend({
    direction: z.enum(ADJUSTMENT_DIRECTIONS),
    points: buildIntegerTextSchema(z.int().min(1).max(LIMITS.season.adjustmentPoints)),
  })
  .transform(({ direction, points, ...adjustment }) => ({
    ...adjustment,
    points: direction === 'deduct' ? -points : points,
  }));
