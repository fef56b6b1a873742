import { buildSeason } from '@tests/support/builders';

import {
  adjustmentFormSchema,
  buildSeasonFormValues,
  seasonFormSchema,
  type SeasonFormValues,
} from './form-schemas';
import { DEFAULT_SEASON_RULES } from './rules';

const FORM_VALUES = buildSeasonFormValues(buildSeason());

function parseRules(rules: Partial<SeasonFormValues['rules']>) {
  return seasonFormSchema.safeParse({ ...FORM_VALUES, rules: { ...FORM_VALUES.rules, ...rules } });
}

it('returns the stored rules from an unedited form', () => {
  expect(seasonFormSchema.parse(FORM_VALUES).rules).toEqual(DEFAULT_SEASON_RULES);
});

it('stores a blank division as null', () => {
  expect(seasonFormSchema.parse({ ...FORM_VALUES, divisionName: ' ' }).divisionName).toBeNull();
});

it('converts period minutes to seconds', () => {
  expect(parseRules({ periodMinutes: '60', overtimeMinutes: ' 5 ' }).data?.rules).toMatchObject({
    periodLengthSec: 3600,
    overtimeLengthSec: 300,
  });
});

it.each(['', '0', '61', '12.5', 'ten'])(
  'refuses a period length of "%s" beside its field',
  (periodMinutes) => {
    expect(parseRules({ periodMinutes }).error?.issues).toMatchObject([{ path: ['rules', 'periodMinutes'] }]);
  },
);

it.each([1, 9])('refuses a playoff of %i teams', (playoffTeamCount) => {
  expect(parseRules({ playoffTeamCount }).success).toBe(false);
});

it('refuses a last day before the first day', () => {
  const { error } = seasonFormSchema.safeParse({
    ...FORM_VALUES,
    startsOn: '2027-03-02',
    endsOn: '2027-03-01',
  });

  expect(error?.issues).toMatchObject([{ path: ['endsOn'], message: 'season_dates_reversed' }]);
});

it.each([
  ['deduct', -2],
  ['award', 2],
])('gives the direction %s the points %i', (direction, expectedPoints) => {
  const adjustment = adjustmentFormSchema.parse({
    id: 'a',
    teamId: 'owls',
    direction,
    points: '2',
    reason: 'Ruling',
  });

  expect(adjustment.points).toBe(expectedPoints);
});
