import { screen, userEvent } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { DraftProvider } from '@/features/draft';
import { watchGame } from '@/features/game/api';
import { fetchSheetEvents } from '@/features/game/sheet-api';
import type { Game } from '@domain/game/types';
import { ZERO_COUNTERS } from '@domain/statistics/counters';
import { buildGame } from '@tests/support/builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { renderScreen } from '@tests/support/render-screen';

import { watchBoxScore } from '../api';
import { GameScreen } from './game-screen';

jest.mock('@/features/game/api');
jest.mock('@/features/game/sheet-api');
jest.mock('../api');
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const GAME = buildGame();
const SHOOTOUT_LOSS: Partial<Game> = {
  status: 'final',
  sheetId: 'sheet',
  homeScore: 1,
  awayScore: 2,
  decidedIn: 'so',
};

function renderGame(overrides: Partial<Game> | null, isOperator = false) {
  jest.mocked(watchGame).mockReturnValue(buildLiveSource(overrides && { ...GAME, ...overrides }));
  return renderScreen(
    <DraftProvider>
      <GameScreen route={{ params: { gameId: GAME.id } }} />
    </DraftProvider>,
    { session: { isOperator } },
  );
}

beforeEach(() => {
  const event = {
    id: 'event',
    sheetId: 'sheet',
    submittedBy: 'staff',
    rowIndex: 0,
    period: 1,
    teamId: GAME.homeTeamId,
  } as const;
  const goal = { ...event, type: 'goal', assist1Id: null, assist2Id: null } as const;
  jest.mocked(fetchSheetEvents).mockResolvedValue([
    { ...goal, timeSec: 252, scorerId: 'scorer' },
    { ...goal, timeSec: 300, scorerId: null, teamId: GAME.awayTeamId },
    { ...event, type: 'penalty', timeSec: 400, playerId: null, infraction: 'too_many_players', minutes: 2 },
  ]);
  const scorer = {
    ...ZERO_COUNTERS,
    gamesPlayed: 1,
    goals: 1,
    teamId: GAME.homeTeamId,
    jersey: 17,
    position: null,
    displayName: 'Doyun Kim',
    photoKey: null,
  };
  jest
    .mocked(watchBoxScore)
    .mockReturnValue(
      buildLiveSource({ id: GAME.id, seasonId: GAME.seasonId, playerIds: ['scorer'], players: { scorer } }),
    );
});

it('lists a final game’s goal with its running score', async () => {
  await renderGame(SHOOTOUT_LOSS);

  expect(
    await screen.findByRole('button', { name: '04:12, Ice Owls, 1:0, 17 Doyun Kim, Unassisted' }),
  ).toBeOnTheScreen();
});

it('adds the shootout goal to the winner’s total', async () => {
  await renderGame(SHOOTOUT_LOSS);

  expect(await screen.findByLabelText('Blizzard, 1P 1, 2P 0, 3P 0, SO 1, Total 2')).toBeOnTheScreen();
});

it('counts a bench penalty in the team’s penalty minutes', async () => {
  await renderGame(SHOOTOUT_LOSS);

  await userEvent.press(screen.getByRole('tab', { name: 'Box score' }));

  expect(await screen.findByText('Team PIM 2')).toBeOnTheScreen();
});

it('switches the box score to the other team', async () => {
  await renderGame(SHOOTOUT_LOSS);
  await userEvent.press(screen.getByRole('tab', { name: 'Box score' }));

  await userEvent.press(await screen.findByRole('radio', { name: 'Blizzard' }));

  expect(screen.getByText(/^Team PIM/)).toHaveTextContent('Team PIM 0');
});

it.each([
  [true, 1],
  [false, 0],
])('offers Review by isOperator %s', async (isOperator, expectedCount) => {
  await renderGame({ status: 'awaiting_review', sheetId: 'sheet' }, isOperator);

  expect(screen.queryAllByRole('button', { name: 'Review' })).toHaveLength(expectedCount);
});

it('opens the rink in the phone’s maps app', async () => {
  await renderGame({});

  await userEvent.press(screen.getByRole('button', { name: 'Mokdong Ice Rink, Open in Maps' }));

  expect(openURL).toHaveBeenCalledWith(
    `${Platform.select({ ios: 'maps', android: 'geo' })}:0,0?q=Mokdong%20Ice%20Rink`,
  );
});

it('says that a missing game was not found', async () => {
  await renderGame(null);

  expect(screen.getByText('Not found')).toBeOnTheScreen();
});
