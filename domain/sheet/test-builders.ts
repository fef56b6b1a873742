import type { Goal, GoalieLine, LineupEntry, Penalty, SheetContent } from './types';

/** Five players whose ids are `${teamId}-center`, `-winger`, `-defender`, `-goalie` and `-backup`. */
export function buildTeamLineup(teamId: string): LineupEntry[] {
  return [
    { teamId, playerId: `${teamId}-center`, jersey: 17, position: 'F' },
    { teamId, playerId: `${teamId}-winger`, jersey: 22, position: 'F' },
    { teamId, playerId: `${teamId}-defender`, jersey: 4, position: 'D' },
    { teamId, playerId: `${teamId}-goalie`, jersey: 31, position: 'G' },
    { teamId, playerId: `${teamId}-backup`, jersey: 1, position: 'G' },
  ];
}

export function buildGoal({ teamId = 'home', ...overrides }: Partial<Goal> = {}): Goal {
  const scorerId = `${teamId}-center`;
  return { teamId, period: 1, timeSec: 252, scorerId, assist1Id: null, assist2Id: null, ...overrides };
}

export function buildPenalty({ teamId = 'home', ...overrides }: Partial<Penalty> = {}): Penalty {
  const playerId = `${teamId}-defender`;
  return { teamId, period: 2, timeSec: 160, playerId, infraction: 'tripping', minutes: 2, ...overrides };
}

export function buildGoalieLine({ teamId = 'home', ...overrides }: Partial<GoalieLine> = {}): GoalieLine {
  return { teamId, playerId: `${teamId}-goalie`, shotsAgainst: 20, goalsAgainst: 0, ...overrides };
}

/** By default, team `home` beats team `away` 1–0 in regulation. */
export function buildSheetContent(overrides: Partial<SheetContent> = {}): SheetContent {
  return {
    lineup: ['home', 'away'].flatMap(buildTeamLineup),
    goals: [buildGoal()],
    penalties: [],
    goalieLines: [],
    decidedIn: 'reg',
    shootoutWinnerTeamId: null,
    isGoallessConfirmed: false,
    ...overrides,
  };
}
