import type { Ranked } from './ranking';
import type { EpochMs } from '../document';
import type { DecidedIn } from '../game/types';
import type { TeamSummary } from '../team/types';

/** One final game. The scores include the shootout goal. */
export type GameResult = {
  homeTeamId: string;
  awayTeamId: string;
  homeScore: number;
  awayScore: number;
  decidedIn: DecidedIn;
  forfeitedTeamIds: string[];
  forfeitReason: string | null;
  startsAtMs: EpochMs;
};

/** `standings/{seasonId}`. The table is derived from `results` and the season's rules. */
export type Standings = {
  id: string;
  /** By team id. */
  teams: Record<string, TeamSummary>;
  /** By game id. */
  results: Record<string, GameResult>;
};

export type TeamRecord = {
  teamId: string;
  gamesPlayed: number;
  /** Includes overtime and shootout wins. */
  wins: number;
  regulationWins: number;
  /** Regulation losses only. */
  losses: number;
  /** Includes shootout losses. */
  overtimeLosses: number;
  ties: number;
  points: number;
  goalsFor: number;
  goalsAgainst: number;
  goalDifference: number;
};

export type StandingsRow = Ranked<TeamRecord>;
