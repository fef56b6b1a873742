import type { SeasonRules } from './types';

export const DEFAULT_SEASON_RULES: SeasonRules = {
  periodLengthSec: 900,
  overtimeLengthSec: 900,
  points: { regulationWin: 2, overtimeWin: 2, overtimeLoss: 1, tie: 1 },
  tieBreakers: ['wins', 'goalDifference', 'goalsFor'],
  forfeitScore: 1,
  playoffTeamCount: 0,
};
