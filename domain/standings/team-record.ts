import type { GameResult, TeamRecord } from './types';
import { getOutcome, isTeamResult } from '../game/outcome';
import type { SeasonRules } from '../season/types';

export const DECISIONS = ['regulationWin', 'overtimeWin', 'overtimeLoss', 'tie', 'regulationLoss'] as const;
type Decision = (typeof DECISIONS)[number];

export function getDecisionPoints(decision: Decision, pointRules: SeasonRules['points']): number {
  return decision === 'regulationLoss' ? 0 : pointRules[decision];
}

function getDecision(result: GameResult, teamId: string): Decision {
  const outcome = getOutcome(result, teamId);
  if (outcome === 'tie') return 'tie';
  if (result.decidedIn === 'reg') return outcome === 'win' ? 'regulationWin' : 'regulationLoss';
  return outcome === 'win' ? 'overtimeWin' : 'overtimeLoss';
}

/** Totals the team's games among `results`, before point adjustments. */
export function calculateTeamRecord(
  results: GameResult[],
  teamId: string,
  pointRules: SeasonRules['points'],
): TeamRecord {
  const teamResults = results.filter((result) => isTeamResult(result, teamId));
  const gameCounts = { regulationWin: 0, overtimeWin: 0, overtimeLoss: 0, regulationLoss: 0, tie: 0 };
  const totals = { points: 0, goalsFor: 0, goalsAgainst: 0 };

  for (const result of teamResults) {
    const decision = getDecision(result, teamId);
    const isHomeTeam = result.homeTeamId === teamId;
    gameCounts[decision] += 1;
    totals.points += getDecisionPoints(decision, pointRules);
    totals.goalsFor += isHomeTeam ? result.homeScore : result.awayScore;
    totals.goalsAgainst += isHomeTeam ? result.awayScore : result.homeScore;
  }

  return {
    teamId,
    gamesPlayed: teamResults.length,
    wins: gameCounts.regulationWin + gameCounts.overtimeWin,
    regulationWins: gameCounts.regulationWin,
    losses: gameCounts.regulationLoss,
    overtimeLosses: gameCounts.overtimeLoss,
    ties: gameCounts.tie,
    ...totals,
    goalDifference: totals.goalsFor - totals.goalsAgainst,
  };
}
