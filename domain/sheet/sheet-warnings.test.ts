import { buildGame, buildTeam } from '@tests/support/builders';

import { listSheetWarnings } from './sheet-warnings';
import { buildGoal, buildGoalieLine, buildSheetContent } from './test-builders';

const GAME = buildGame({
  homeTeam: buildTeam({ id: 'home' }),
  awayTeam: buildTeam({ id: 'away', name: 'Blizzard' }),
});
const COMPLETE_CONTENT = buildSheetContent({
  goalieLines: [buildGoalieLine(), buildGoalieLine({ teamId: 'away' })],
});

it('has no warning for a complete sheet', () => {
  expect(listSheetWarnings(COMPLETE_CONTENT, GAME, GAME.startsAt)).toEqual([]);
});

it('warns before the game starts', () => {
  expect(listSheetWarnings(COMPLETE_CONTENT, GAME, GAME.startsAt - 1)).toEqual([
    { type: 'game_not_started' },
  ]);
});

it('names the team that has no goalie line', () => {
  const content = buildSheetContent({ goalieLines: [buildGoalieLine()] });

  expect(listSheetWarnings(content, GAME, GAME.startsAt)).toEqual([
    { type: 'no_goalie_line', teamName: 'Blizzard' },
  ]);
});

it('counts the goals of guests', () => {
  const content = { ...COMPLETE_CONTENT, goals: [buildGoal(), buildGoal({ period: 2, scorerId: null })] };

  expect(listSheetWarnings(content, GAME, GAME.startsAt)).toEqual([{ type: 'guest_scorers', count: 1 }]);
});

it('names a goal that repeats the time of an earlier one', () => {
  const content = { ...COMPLETE_CONTENT, goals: [buildGoal(), buildGoal()] };

  expect(listSheetWarnings(content, GAME, GAME.startsAt)).toEqual([{ type: 'simultaneous_goals', row: 2 }]);
});

it('does not ask a photos-only sheet for goalie lines', () => {
  const content = buildSheetContent({ goals: [] });

  expect(listSheetWarnings(content, GAME, GAME.startsAt)).toEqual([{ type: 'photos_only' }]);
});
