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
