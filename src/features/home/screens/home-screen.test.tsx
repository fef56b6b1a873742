import { screen, userEvent } from '@testing-library/react-native';

import { fetchGoingCounts, saveAttendance } from '@/features/attendance/api';
import { DraftProvider } from '@/features/draft';
import { watchGames } from '@/features/game/api';
import { watchUserMemberships } from '@/features/membership/api';
import type { Game } from '@domain/game/types';
import type { Membership } from '@domain/team/types';
import { DAY_MS } from '@domain/time/seoul-time';
import { buildGame, buildMembership } from '@tests/support/builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { renderScreen, SESSION_USER_ID } from '@tests/support/render-screen';

import { HomeScreen } from './home-screen';

jest.mock('@/features/attendance/api');
jest.mock('@/features/game/api');
jest.mock('@/features/membership/api');

const MEMBERSHIP = buildMembership({ userId: SESSION_USER_ID });
const NEXT_GAME = buildGame({ homeTeam: MEMBERSHIP.team });

function renderHome(memberships: Membership[], games: Game[] = []) {
  jest
    .mocked(watchUserMemberships)
    .mockImplementation((_userId, status) =>
      buildLiveSource(memberships.filter((membership) => membership.status === status)),
    );
  jest
    .mocked(watchGames)
    .mockImplementation(({ statuses }) =>
      buildLiveSource(games.filter((game) => statuses.includes(game.status))),
    );
  jest.mocked(fetchGoingCounts).mockResolvedValue({ playerCount: 12, goalieCount: 1 });
  return renderScreen(
    <DraftProvider>
      <HomeScreen />
    </DraftProvider>,
  );
}

it.each([
  ['Find a team', { name: 'Tabs', params: { screen: 'Teams' } }],
  ['Create a team', { name: 'CreateTeam' }],
])('offers "%s" to a user with no team', async (label, expectedRoute) => {
  const { onNavigate } = await renderHome([]);

  await userEvent.press(screen.getByRole('button', { name: label }));

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute);
});

it('shows a pending join request', async () => {
  await renderHome([{ ...MEMBERSHIP, status: 'pending' }]);

  expect(await screen.findByText('Your request is waiting for approval')).toBeOnTheScreen();
});

it('shows the next game with its attendance', async () => {
  await renderHome([MEMBERSHIP], [NEXT_GAME]);

  expect(await screen.findByText('Mokdong Ice Rink · 12 going · 1 goalie')).toBeOnTheScreen();
});

it('shows a cached next game that has started as awaiting its result', async () => {
  await renderHome([MEMBERSHIP], [{ ...NEXT_GAME, startsAt: Date.now() - 3 * DAY_MS }]);

  expect(await screen.findByText('Awaiting result')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Maybe' })).not.toBeOnTheScreen();
});

it('saves an attendance answer', async () => {
  await renderHome([MEMBERSHIP], [NEXT_GAME]);

  await userEvent.press(await screen.findByRole('radio', { name: 'Maybe' }));

  expect(saveAttendance).toHaveBeenCalledWith(NEXT_GAME, MEMBERSHIP, 'maybe');
});

it('says so when the team has no upcoming game', async () => {
  await renderHome([MEMBERSHIP]);

  expect(await screen.findByText('No game is scheduled')).toBeOnTheScreen();
});
