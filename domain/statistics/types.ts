import type { Position, UserSummary } from '../account/types';
import type { TeamSummary } from '../team/types';

export type PlayerCounters = {
  gamesPlayed: number;
  goals: number;
  assists: number;
  penaltyMinutes: number;
  gamesInGoal: number;
  goalsAgainst: number;
  shutouts: number;
  /** `shotsAgainst` and `saves` cover only goalie lines whose shots were counted. */
  shotsAgainst: number;
  saves: number;
};

/** One player's line in one game, with that day's team, jersey and position. */
export type Appearance = PlayerCounters & {
  teamId: string;
  jersey: number | null;
  position: Position | null;
};

/** `boxScores/{gameId}`: what a final game contributes to the season's player totals. */
export type BoxScore = {
  id: string;
  seasonId: string;
  /** The keys of `players`, for `array-contains` queries. */
  playerIds: string[];
  /** The whole lineup by player id. An unused backup goalie has `gamesPlayed` 0. */
  players: Record<string, Appearance & UserSummary>;
};

/** Counters are written as increments and zero deltas are skipped, so an absent counter is 0. */
export type LeaderboardEntry = Partial<PlayerCounters> &
  UserSummary & {
    /** Games dressed by `{teamId}_{jersey}`. Rows show the most frequent, whatever the publish order. */
    gameCountByUniform?: Record<string, number>;
  };

/** `leaderboards/{seasonId}` */
export type Leaderboard = {
  id: string;
  teams: Record<string, TeamSummary>;
  players: Record<string, LeaderboardEntry>;
};

/** `playerSeasonStats/{seasonId}_{userId}`. An absent counter is 0. */
export type PlayerSeasonStats = Partial<PlayerCounters> & {
  id: string;
  seasonId: string;
  userId: string;
  /** By game id. The season's standings document has each game's result and teams. */
  appearances: Record<string, Appearance>;
};
