import type { EpochMs } from '../document';
import type { Bracket } from '../playoff/types';

export const TIE_BREAKERS = ['wins', 'regulationWins', 'headToHead', 'goalDifference', 'goalsFor'] as const;
export type TieBreaker = (typeof TIE_BREAKERS)[number];

export type SeasonRules = {
  periodLengthSec: number;
  overtimeLengthSec: number;
  points: { regulationWin: number; overtimeWin: number; overtimeLoss: number; tie: number };
  tieBreakers: TieBreaker[];
  forfeitScore: number;
  playoffTeamCount: number;
};

export type PointAdjustment = { id: string; teamId: string; points: number; reason: string };

/** `leagues/{leagueId}` */
export type League = { id: string; name: string; createdAt: EpochMs };

/** `seasons/{seasonId}`. It is created together with its standings and leaderboard documents. */
export type Season = {
  id: string;
  leagueId: string;
  leagueName: string;
  name: string;
  divisionName: string | null;
  /** `YYYY-MM-DD` in Asia/Seoul, as is `endsOn`. */
  startsOn: string;
  endsOn: string;
  active: boolean;
  format: 'league' | 'knockout';
  teamIds: string[];
  rules: SeasonRules;
  pointAdjustments: PointAdjustment[];
  /** On a league season, its playoffs once they have started. */
  playoffSeasonId: string | null;
  /** On a knockout season, the league season that seeded it. */
  parentSeasonId: string | null;
  bracket: Bracket | null;
  championTeamId: string | null;
  createdAt: EpochMs;
};
