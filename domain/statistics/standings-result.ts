import type { Game } from '../game/types';
import type { GameResult } from '../standings/types';

export function buildStandingsResult(finalGame: Game): GameResult {
  const { homeTeamId, awayTeamId, homeScore, awayScore, decidedIn, forfeitedTeamIds, forfeitReason } =
    finalGame;
  if (homeScore === null || awayScore === null || decidedIn === null) {
    throw new Error(`Game ${finalGame.id} has no result; expected homeScore, awayScore and decidedIn.`);
  }
  const startsAtMs = finalGame.startsAt;
  return {
    homeTeamId,
    awayTeamId,
    homeScore,
    awayScore,
    decidedIn,
    forfeitedTeamIds,
    forfeitReason,
    startsAtMs,
  };
}
