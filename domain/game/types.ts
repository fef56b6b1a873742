import type { EpochMs } from '../document';
import type { TeamSummary } from '../team/types';

export type GameStatus = 'scheduled' | 'awaiting_review' | 'returned' | 'final' | 'cancelled';

export const DECIDED_IN_VALUES = ['reg', 'ot', 'so'] as const;
export type DecidedIn = (typeof DECIDED_IN_VALUES)[number];

/** `games/{gameId}`. The scores and `decidedIn` are null until the game is final. */
export type Game = {
  id: string;
  seasonId: string;
  homeTeamId: string;
  awayTeamId: string;
  /** `[homeTeamId, awayTeamId]`, for `array-contains` queries. */
  teamIds: string[];
  homeTeam: TeamSummary;
  awayTeam: TeamSummary;
  startsAt: EpochMs;
  rink: string;
  status: GameStatus;
  homeScore: number | null;
  awayScore: number | null;
  decidedIn: DecidedIn | null;
  forfeitedTeamIds: string[];
  forfeitReason: string | null;
  /** The accepted sheet revision, and when it was accepted. */
  sheetId: string | null;
  submittedAt: EpochMs | null;
  reviewNote: string | null;
};

/** `games/{gameId}/history/{entryId}` */
export type GameHistoryEntry = {
  id: string;
  action: 'submitted' | 'returned' | 'edited' | 'published' | 'corrected' | 'forfeited';
  actorId: string;
  note: string | null;
  createdAt: EpochMs;
};
