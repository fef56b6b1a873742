import { ZERO_COUNTERS } from './counters';
import type { Appearance, BoxScore, PlayerCounters } from './types';
import type { UserSummary } from '../account/types';
import { buildUserSummary, DELETED_USER_SUMMARY } from '../account/user-summary';
import type { Game } from '../game/types';
import { countOpponentGoals } from '../sheet/score';
import type { GoalieLine, LineupEntry, SheetContent } from '../sheet/types';

function buildGoalieCounters(line: GoalieLine, isShutout: boolean): Partial<PlayerCounters> {
  const { shotsAgainst, goalsAgainst } = line;
  return {
    gamesInGoal: 1,
    goalsAgainst,
    shutouts: isShutout ? 1 : 0,
    shotsAgainst: shotsAgainst ?? 0,
    saves: shotsAgainst === null ? 0 : shotsAgainst - goalsAgainst,
  };
}

/** One lineup player's statistics in the game that `content` records. */
function buildAppearance(entry: LineupEntry, content: SheetContent): Appearance {
  const { teamId, playerId, jersey, position } = entry;
  const teamGoalieLines = content.goalieLines.filter((line) => line.teamId === teamId);
  const goalieLine = teamGoalieLines.find((line) => line.playerId === playerId);
  const isUnusedBackup = position === 'G' && !goalieLine && teamGoalieLines.length > 0;
  // Goalies who share a game share no shutout, and an empty-net goal ends one.
  const isShutout = teamGoalieLines.length === 1 && countOpponentGoals(content.goals, teamId) === 0;

  return {
    ...ZERO_COUNTERS,
    teamId,
    jersey,
    position,
    gamesPlayed: isUnusedBackup ? 0 : 1,
    goals: content.goals.filter((goal) => goal.scorerId === playerId).length,
    assists: content.goals.filter((goal) => [goal.assist1Id, goal.assist2Id].includes(playerId)).length,
    penaltyMinutes: content.penalties
      .filter((penalty) => penalty.playerId === playerId)
      .reduce((sum, penalty) => sum + penalty.minutes, 0),
    ...(goalieLine && buildGoalieCounters(goalieLine, isShutout)),
  };
}

/** A player who is absent from `usersById` has deleted their account and stays anonymous. */
export function getPlayerSummary(usersById: Map<string, UserSummary>, playerId: string): UserSummary {
  return buildUserSummary(usersById.get(playerId) ?? DELETED_USER_SUMMARY);
}

export function buildBoxScore(
  game: Pick<Game, 'id' | 'seasonId'>,
  content: SheetContent,
  usersById: Map<string, UserSummary>,
): BoxScore {
  const players = Object.fromEntries(
    content.lineup.map((entry) => {
      const user = getPlayerSummary(usersById, entry.playerId);
      return [entry.playerId, { ...buildAppearance(entry, content), ...user }];
    }),
  );
  return { id: game.id, seasonId: game.seasonId, playerIds: Object.keys(players), players };
}
