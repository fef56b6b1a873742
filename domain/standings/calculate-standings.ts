import { assignRanks, groupByDescendingValue } from './ranking';
import { calculateTeamRecord } from './team-record';
import type { GameResult, StandingsRow, TeamRecord } from './types';
import type { PointAdjustment, Season, SeasonRules } from '../season/types';

function applyPointAdjustments(record: TeamRecord, adjustments: PointAdjustment[]): TeamRecord {
  const points = adjustments
    .filter((adjustment) => adjustment.teamId === record.teamId)
    .reduce((total, adjustment) => total + adjustment.points, record.points);
  return { ...record, points };
}

/** Compares points, then goal difference, then goals for, in the games among `tiedRecords`. */
function groupByHeadToHead(
  tiedRecords: TeamRecord[],
  results: GameResult[],
  rules: SeasonRules,
): TeamRecord[][] {
  const teamIds = new Set(tiedRecords.map((record) => record.teamId));
  const mutualResults = results.filter(
    (result) => teamIds.has(result.homeTeamId) && teamIds.has(result.awayTeamId),
  );
  const entries = tiedRecords.map((record) => ({
    record,
    mutualRecord: calculateTeamRecord(mutualResults, record.teamId, rules.points),
  }));

  return groupByDescendingValue(entries, (entry) => entry.mutualRecord.points)
    .flatMap((group) => groupByDescendingValue(group, (entry) => entry.mutualRecord.goalDifference))
    .flatMap((group) => groupByDescendingValue(group, (entry) => entry.mutualRecord.goalsFor))
    .map((group) => group.map((entry) => entry.record));
}

/** The table, best team first. Teams that share a rank keep the order of `teamIds`. */
export function calculateStandings(
  results: GameResult[],
  { teamIds, rules, pointAdjustments }: Pick<Season, 'teamIds' | 'rules' | 'pointAdjustments'>,
): StandingsRow[] {
  const records = teamIds.map((teamId) =>
    applyPointAdjustments(calculateTeamRecord(results, teamId, rules.points), pointAdjustments),
  );

  let groups = groupByDescendingValue(records, (record) => record.points);
  for (const tieBreaker of rules.tieBreakers) {
    groups = groups.flatMap((tiedRecords) =>
      tieBreaker === 'headToHead'
        ? groupByHeadToHead(tiedRecords, results, rules)
        : groupByDescendingValue(tiedRecords, (record) => record[tieBreaker]),
    );
  }
  return assignRanks(groups);
}
