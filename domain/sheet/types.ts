import type { Position } from '../account/types';
import type { EpochMs } from '../document';
import type { DecidedIn } from '../game/types';

export const OVERTIME_PERIOD = 4;
export const PERIODS = [1, 2, 3, OVERTIME_PERIOD] as const;
export type Period = (typeof PERIODS)[number];

export const PENALTY_MINUTES = [2, 4, 5, 10, 20] as const;
type PenaltyMinutes = (typeof PENALTY_MINUTES)[number];

export type LineupEntry = {
  teamId: string;
  playerId: string;
  jersey: number | null;
  position: Position | null;
};

export type Goal = {
  teamId: string;
  period: Period;
  /** Seconds elapsed within the period. */
  timeSec: number;
  /** Null for a guest or an unreadable number. */
  scorerId: string | null;
  assist1Id: string | null;
  assist2Id: string | null;
};

export type Penalty = {
  teamId: string;
  period: Period;
  timeSec: number;
  /** Null for a bench penalty. */
  playerId: string | null;
  /** One of INFRACTIONS, or the text typed under "Other". */
  infraction: string;
  minutes: PenaltyMinutes;
};

export type GoalieLine = {
  teamId: string;
  playerId: string;
  /** Null when shots were not counted. */
  shotsAgainst: number | null;
  goalsAgainst: number;
};

/** Everything that a sheet says about the game. */
export type SheetContent = {
  lineup: LineupEntry[];
  goals: Goal[];
  penalties: Penalty[];
  goalieLines: GoalieLine[];
  decidedIn: DecidedIn;
  shootoutWinnerTeamId: string | null;
  /** Whether the author confirmed that nobody scored. Without it, a sheet with no goals is photos-only. */
  isGoallessConfirmed: boolean;
};

/** `games/{gameId}/sheets/{sheetId}`: an immutable revision. Its goals and penalties are event documents. */
export type GameSheet = Omit<SheetContent, 'goals' | 'penalties'> & {
  id: string;
  photoKeys: string[];
  submittedBy: string;
  submittedAt: EpochMs;
};

/** `rowIndex` is the index in the sheet's goals or penalties. */
export type GameEventFields = { sheetId: string; submittedBy: string; rowIndex: number } & (
  ({ type: 'goal' } & Goal) | ({ type: 'penalty' } & Penalty)
);

/** `games/{gameId}/events/{eventId}` */
export type GameEvent = GameEventFields & { id: string };
