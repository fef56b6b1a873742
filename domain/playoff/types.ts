import type { EpochMs } from '../document';
import type { TeamSummary } from '../team/types';

export type PlayoffRound = 'quarterfinal' | 'semifinal' | 'final';

/** Two seeds that meet if every higher seed wins. The winner advances in the position of the first seed. */
export type Pairing = { round: PlayoffRound; seeds: [number, number] };

/** The reserved id, time and rink of a playoff game. Once the game exists, its own time and rink apply. */
export type BracketSlot = { gameId: string; startsAtMs: EpochMs; rink: string };

export type Bracket = {
  /** Best seed first. */
  seededTeamIds: string[];
  /** In the order of listPairings. */
  slots: BracketSlot[];
};

export type SeededTeam = TeamSummary & { seed: number };

/** A pairing with what is known of it so far. A team is null until its previous game is final. */
export type BracketMatch = Pairing &
  BracketSlot & { teamIds: [string | null, string | null]; winnerTeamId: string | null };
