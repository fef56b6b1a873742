import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';

import { watchGame } from '@/features/game/api';
import { fetchProfiles, fetchSheetRevision } from '@/features/game/sheet-api';
import { watchSeason } from '@/features/season/api';
import { callFunction } from '@/lib/call-function';
import type { Game } from '@domain/game/types';
import { publishGameCallable, recordForfeitCallable } from '@domain/sheet/callables';
import type { SheetContent } from '@domain/sheet/types';
import { buildGame, buildSeason } from '@tests/support/builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { pressButton } from '@tests/support/press-button';
import { renderScreen } from '@tests/support/render-screen';

import { watchReviewQueue } from '../api';
import { ReviewQueueScreen } from './review-queue-screen';
import { ReviewScreen } from './review-screen';
import { OperatorGameActions } from '../components/operator-game-actions';

jest.mock('@/features/game/api');
jest.mock('@/features/game/sheet-api');
jest.mock('@/features/season/api');
jest.mock('../api');

const Stack = createNativeStackNavigator<{ ReviewQueue: undefined; Review: { gameId: string } }>();
const GAME = buildGame({ status: 'awaiting_review', sheetId: 'sheet', submittedAt: Date.now() });
const HOME_GOAL = {
  teamId: GAME.homeTeamId,
  period: 1,
  timeSec: 60,
  scorerId: null,
  assist1Id: null,
  assist2Id: null,
} as const;

function mockReviewData(contentOverrides?: Partial<SheetContent>, gameOverrides?: Partial<Game>): void {
  const content: SheetContent = {
    lineup: [],
    goals: [HOME_GOAL],
    penalties: [],
    goalieLines: [],
    decidedIn: 'reg',
    shootoutWinnerTeamId: null,
    isGoallessConfirmed: false,
    ...contentOverrides,
  };
  jest.mocked(watchGame).mockReturnValue(buildLiveSource({ ...GAME, ...gameOverrides }));
  jest
    .mocked(fetchSheetRevision)
    .mockResolvedValue({ id: 'sheet', photoKeys: ['photo'], submittedBy: 'staff', content });
  jest.mocked(fetchProfiles).mockResolvedValue([]);
}

function renderReview(contentOverrides?: Partial<SheetContent>, gameOverrides?: Partial<Game>) {
  mockReviewData(contentOverrides, gameOverrides);
  return renderScreen(<ReviewScreen route={{ params: { gameId: GAME.id } }} />);
}

it('publishes the revision that is on screen', async () => {
  await renderReview();

  await pressButton('Publish');
  await pressButton('Publish result');

  expect(callFunction).toHaveBeenCalledWith(publishGameCallable, { gameId: GAME.id, sheetId: 'sheet' });
});

it('shows the derived score and a caution before publishing a goalless game', async () => {
  await renderReview({ goals: [], isGoallessConfirmed: true });

  await pressButton('Publish');

  expect(screen.getByLabelText('Ice Owls 0 : 0 Blizzard')).toBeOnTheScreen();
  expect(screen.getByText(/nobody scored/)).toBeOnTheScreen();
});

it('opens the editor to transcribe a photos-only sheet', async () => {
  const { onNavigate } = await renderReview({ goals: [] });

  await pressButton('Enter events');

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'SheetEditor',
    params: { gameId: GAME.id, isOperatorEdit: true },
  });
});

it('requires a note to return a sheet', async () => {
  await renderReview();

  await pressButton('Return');
  await pressButton('Return sheet');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

it('asks before leaving with an unsent return note', async () => {
  mockReviewData();
  jest.mocked(watchReviewQueue).mockReturnValue(buildLiveSource([GAME]));
  await renderScreen(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
    </Stack.Navigator>,
  );
  await pressButton(/^Ice Owls vs Blizzard/);
  await pressButton('Return');
  await userEvent.paste(screen.getByLabelText('What needs fixing'), 'Check goal 1.');
  await pressButton('Close');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

it('says so when another operator has published the sheet', async () => {
  await renderReview({}, { status: 'final' });

  expect(await screen.findByText('This result is published.')).toBeOnTheScreen();
});

it('opens a sheet from the queue', async () => {
  jest.mocked(watchReviewQueue).mockReturnValue(buildLiveSource([GAME]));
  const { onNavigate } = await renderScreen(<ReviewQueueScreen />);

  await pressButton(/^Ice Owls vs Blizzard/);

  expect(onNavigate).toHaveBeenCalledWith({ name: 'Review', params: { gameId: GAME.id } });
});

it('records a double forfeit with its reason', async () => {
  jest.mocked(watchSeason).mockReturnValue(buildLiveSource(buildSeason()));
  await renderScreen(<OperatorGameActions game={GAME} />, { session: { isOperator: true } });
  await pressButton('Manage game');
  await pressButton('Record a forfeit');

  await userEvent.press(screen.getByRole('radio', { name: 'Both teams' }));
  await userEvent.paste(screen.getByLabelText('Reason'), 'Neither team came.');
  await pressButton('Record forfeit');

  expect(callFunction).toHaveBeenCalledWith(recordForfeitCallable, {
    gameId: GAME.id,
    forfeitedTeamIds: GAME.teamIds,
    reason: 'Neither team came.',
  });
});

it('offers no double forfeit for a playoff game', async () => {
  jest.mocked(watchSeason).mockReturnValue(buildLiveSource(buildSeason({ format: 'knockout' })));
  await renderScreen(<OperatorGameActions game={GAME} />, { session: { isOperator: true } });

  await pressButton('Manage game');
  await pressButton('Record a forfeit');

  expect(screen.getByRole('radio', { name: 'Blizzard' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Both teams' })).not.toBeOnTheScreen();
});
