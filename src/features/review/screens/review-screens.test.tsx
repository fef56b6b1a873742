import { screen, userEvent } from '@testing-library/react-native';

import { watchGame } from '@/features/game/api';
import { fetchProfiles, fetchSheetRevision } from '@/features/game/sheet-api';
import { callFunction } from '@/lib/call-function';
import type { Game } from '@domain/game/types';
import { publishGameCallable, recordForfeitCallable } from '@domain/sheet/callables';
import type { SheetContent } from '@domain/sheet/types';
import { buildGame } from '@tests/support/builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { renderScreen } from '@tests/support/render-screen';

import { watchReviewQueue } from '../api';
import { ReviewQueueScreen } from './review-queue-screen';
import { ReviewScreen } from './review-screen';
import { OperatorGameActions } from '../components/operator-game-actions';

jest.mock('@/features/game/api');
jest.mock('@/features/game/sheet-api');
jest.mock('../api');

const GAME = buildGame({ status: 'awaiting_review', sheetId: 'sheet', submittedAt: Date.now() });
const HOME_GOAL = {
  teamId: GAME.homeTeamId,
  period: 1,
  timeSec: 60,
  scorerId: null,
  assist1Id: null,
  assist2Id: null,
} as const;

function renderReview(contentOverrides: Partial<SheetContent> = {}, gameOverrides: Partial<Game> = {}) {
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
  return renderScreen(<ReviewScreen route={{ params: { gameId: GAME.id } }} />);
}

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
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

  expect(screen.getByText(/Ice Owls 0 : 0 Blizzard.*nobody scored/s)).toBeOnTheScreen();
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
