import type { Season, SeasonRules } from './types';

export const POINTS_PRESETS = {
  '2-1-0': { regulationWin: 2, overtimeWin: 2, overtimeLoss: 1, tie: 1 },
  '3-2-1-0': { regulationWin: 3, overtimeWin: 2, overtimeLoss: 1, tie: 1 },
} satisfies Record<string, SeasonRules['points']>;

export const DEFAULT_SEASON_RULES: SeasonRules = {
  periodLengthSec: 900,
  overtimeLengthSec: 900,
  points: POINTS_PRESETS['2-1-0'],
  tieBreakers: ['wins', 'goalDifference', 'goalsFor'],
  forfeitScore: 1,
  playoffTeamCount: 0,
};

/** A bracket is seeded from the teams, so neither a season nor its playoffs can change them afterwards. */
export function areTeamsLocked(season: Season): boolean {
  return season.format === 'knockout' || season.playoffSeasonId !== null;
}
