import { buildGame, buildMembership, buildSeason, buildTeam } from '@tests/support/builders';

import type { SheetErrorReason } from './error-reasons';
import type { SheetContext, SheetList } from './sheet-issue';
import { buildGoal, buildGoalieLine, buildPenalty, buildSheetContent } from './test-builders';
import type { LineupEntry, SheetContent } from './types';
import { validateSheet } from './validate-sheet';
import { DEFAULT_SEASON_RULES } from '../season/rules';
import type { Membership } from '../team/types';

const GAME = buildGame({
  homeTeam: buildTeam({ id: 'home', name: 'Ice Owls' }),
  awayTeam: buildTeam({ id: 'away', name: 'Blizzard' }),
});
const { lineup: LINEUP } = buildSheetContent();
const CONTEXT: SheetContext = {
  game: GAME,
  season: buildSeason({ rules: { ...DEFAULT_SEASON_RULES, overtimeLengthSec: 300 } }),
  memberships: LINEUP.map(({ teamId, playerId }) =>
    buildMembership({ team: buildTeam({ id: teamId }), userId: playerId }),
  ),
  acceptedLineup: [],
};
const PLAYOFF_CONTEXT: SheetContext = { ...CONTEXT, season: buildSeason({ format: 'knockout' }) };

const TIED_GOALS = [buildGoal(), buildGoal({ teamId: 'away' })];
const OVERTIME_GOAL = buildGoal({ period: 4 });
const EXTRA_ENTRY: LineupEntry = { teamId: 'home', playerId: 'extra', jersey: 99, position: 'F' };

describe('a legal sheet', () => {
  it.each<[string, Partial<SheetContent>]>([
    [
      'a goal with two assists',
      { goals: [buildGoal({ assist1Id: 'home-winger', assist2Id: 'home-goalie' })] },
    ],
    ['a guest goal with an assist', { goals: [buildGoal({ scorerId: null, assist1Id: 'home-winger' })] }],
    ['a bench penalty', { penalties: [buildPenalty({ playerId: null })] }],
    ['two identical penalties', { penalties: [buildPenalty(), buildPenalty()] }],
    [
      'penalties at 0:00 and 15:00',
      { penalties: [buildPenalty({ timeSec: 0 }), buildPenalty({ timeSec: 900 })] },
    ],
    ['a tie in regulation', { goals: TIED_GOALS }],
    ['a tie after overtime', { goals: TIED_GOALS, decidedIn: 'ot' }],
    ['an overtime win', { goals: [...TIED_GOALS, OVERTIME_GOAL], decidedIn: 'ot' }],
    ['a shootout', { goals: TIED_GOALS, decidedIn: 'so', shootoutWinnerTeamId: 'away' }],
    ['an empty-net goal', { goalieLines: [buildGoalieLine({ teamId: 'away' })] }],
    [
      'uncounted shots',
      { goalieLines: [buildGoalieLine({ teamId: 'away', shotsAgainst: null, goalsAgainst: 1 })] },
    ],
    ['photos only', { goals: [], lineup: [] }],
    ['60 goals', { goals: Array(60).fill(buildGoal()) }],
  ])('may have %s', (_description, overrides) => {
    expect(validateSheet(buildSheetContent(overrides), CONTEXT)).toEqual([]);
  });
});

describe('an issue in one row', () => {
  const awayLine = buildGoalieLine({ teamId: 'away', goalsAgainst: 1 });

  it.each<[SheetErrorReason, SheetList, number, Partial<SheetContent>]>([
    ['lineup_player_ineligible', 'lineup', 11, { lineup: [...LINEUP, EXTRA_ENTRY] }],
    [
      'lineup_player_repeated',
      'lineup',
      11,
      { lineup: [...LINEUP, { ...EXTRA_ENTRY, playerId: 'away-center' }] },
    ],
    ['goal_time_out_of_range', 'goals', 2, { goals: [buildGoal(), buildGoal({ timeSec: 901 })] }],
    [
      'goal_time_out_of_range',
      'goals',
      1,
      { goals: [buildGoal({ period: 4, timeSec: 301 })], decidedIn: 'ot' },
    ],
    ['goal_player_not_in_lineup', 'goals', 1, { goals: [buildGoal({ scorerId: 'away-center' })] }],
    ['goal_player_not_in_lineup', 'goals', 2, { goals: [buildGoal(), buildGoal({ assist2Id: 'extra' })] }],
    ['goal_player_repeated', 'goals', 1, { goals: [buildGoal({ assist1Id: 'home-center' })] }],
    ['overtime_goal_unexpected', 'goals', 1, { goals: [OVERTIME_GOAL] }],
    ['overtime_goal_repeated', 'goals', 2, { goals: [OVERTIME_GOAL, OVERTIME_GOAL], decidedIn: 'ot' }],
    ['penalty_time_out_of_range', 'penalties', 1, { penalties: [buildPenalty({ timeSec: 901 })] }],
    [
      'penalty_player_not_in_lineup',
      'penalties',
      1,
      { penalties: [buildPenalty({ playerId: 'away-center' })] },
    ],
    ['goalie_not_in_lineup', 'goalieLines', 1, { goalieLines: [buildGoalieLine({ playerId: 'extra' })] }],
    ['goalie_repeated', 'goalieLines', 2, { goalieLines: [buildGoalieLine(), buildGoalieLine()] }],
    ['goalie_goals_exceed_shots', 'goalieLines', 1, { goalieLines: [{ ...awayLine, shotsAgainst: 0 }] }],
    [
      'goalie_goals_exceed_opponent_goals',
      'goalieLines',
      2,
      { goalieLines: [awayLine, { ...awayLine, playerId: 'away-backup' }] },
    ],
  ])('reports %s in %s at row %i', (reason, list, row, overrides) => {
    const issues = validateSheet(buildSheetContent(overrides), CONTEXT);

    expect(issues).toMatchObject([{ reason, list, rowIndex: row - 1, values: { row } }]);
  });
});

describe('an issue in the whole sheet', () => {
  it.each<[SheetErrorReason, Partial<SheetContent>]>([
    ['sheet_team_unknown', { goals: [buildGoal({ teamId: 'other' })] }],
    ['sheet_team_unknown', { goals: TIED_GOALS, decidedIn: 'so', shootoutWinnerTeamId: 'other' }],
    ['regulation_not_tied', { goals: [buildGoal(), OVERTIME_GOAL], decidedIn: 'ot' }],
    ['regulation_not_tied', { decidedIn: 'so', shootoutWinnerTeamId: 'home' }],
    ['shootout_winner_required', { goals: TIED_GOALS, decidedIn: 'so' }],
    ['shootout_winner_unexpected', { goals: TIED_GOALS, shootoutWinnerTeamId: 'home' }],
  ])('reports %s (case %#)', (reason, overrides) => {
    expect(validateSheet(buildSheetContent(overrides), CONTEXT)).toEqual([
      { reason, list: null, rowIndex: null },
    ]);
  });

  it.each<[SheetErrorReason, number, Partial<SheetContent>]>([
    ['lineup_limit_exceeded', 30, { lineup: Array(31).fill(EXTRA_ENTRY) }],
    ['goal_limit_exceeded', 60, { goals: Array(61).fill(buildGoal()) }],
    ['penalty_limit_exceeded', 60, { penalties: Array(61).fill(buildPenalty()) }],
    ['goalie_line_limit_exceeded', 10, { goalieLines: Array(11).fill(buildGoalieLine()) }],
  ])('reports %s first, with the limit %i', (reason, limit, overrides) => {
    expect(validateSheet(buildSheetContent(overrides), CONTEXT)[0]).toMatchObject({
      reason,
      values: { limit },
    });
  });
});

describe('eligibility', () => {
  const content = buildSheetContent({ lineup: [...LINEUP, EXTRA_ENTRY] });

  function buildContext(overrides: Partial<Membership>): SheetContext {
    const membership = buildMembership({ team: GAME.homeTeam, userId: 'extra', ...overrides });
    return { ...CONTEXT, memberships: [...CONTEXT.memberships, membership] };
  }

  it.each<[string, Partial<Membership>]>([
    ['left after the game started', { status: 'left', leftAt: GAME.startsAt + 1 }],
    ['left afterwards and asked to join again', { status: 'pending', leftAt: GAME.startsAt + 1 }],
  ])('accepts a player who %s', (_description, membership) => {
    expect(validateSheet(content, buildContext(membership))).toEqual([]);
  });

  it.each<[string, Partial<Membership>]>([
    ['left before the game started', { status: 'left', leftAt: GAME.startsAt - 1 }],
    ['is pending', { status: 'pending' }],
    ['was rejected', { status: 'rejected' }],
    ['belongs to the opponent', { team: GAME.awayTeam }],
  ])('names a player who %s', (_description, membership) => {
    expect(validateSheet(content, buildContext(membership))).toMatchObject([
      { reason: 'lineup_player_ineligible', values: { playerName: 'Doyun Kim', teamName: 'Ice Owls' } },
    ]);
  });

  it('keeps the accepted lineup eligible without memberships', () => {
    expect(validateSheet(content, { ...CONTEXT, memberships: [], acceptedLineup: content.lineup })).toEqual(
      [],
    );
  });
});

describe('a playoff game', () => {
  it('cannot end tied', () => {
    const issues = validateSheet(buildSheetContent({ goals: TIED_GOALS }), PLAYOFF_CONTEXT);

    expect(issues).toMatchObject([{ reason: 'playoff_game_tied' }]);
  });

  it('may be submitted as photos only', () => {
    expect(validateSheet(buildSheetContent({ goals: [] }), PLAYOFF_CONTEXT)).toEqual([]);
  });
});
