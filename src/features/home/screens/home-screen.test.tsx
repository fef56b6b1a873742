import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { fetchGoingCounts, saveAttendance } from '@/features/attendance/api';
import { DraftProvider } from '@/features/draft';
import { type GameFilter, watchGames } from '@/features/game/api';
import { watchUserMemberships } from '@/features/membership/api';
import type { Game } from '@domain/game/types';
import type { Membership } from '@domain/team/types';
import { DAY_MS, MINUTE_MS } from '@domain/time/seoul-time';
import { buildGame, buildMembership } from '@tests/support/builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { renderScreen, SESSION_USER_ID } from '@tests/support/render-screen';

import { HomeScreen } from './home-screen';

jest.mock('@/features/attendance/api');
jest.mock('@/features/game/api');
jest.mock('@/features/membership/api');

const MEMBERSHIP = buildMembership({ userId: SESSION_USER_ID });
const NEXT_GAME = buildGame({ homeTeam: MEMBERSHIP.team });

function queryGames(games: Game[], filter: GameFilter, gameLimit: number): Game[] {
  const { statuses, startsAfter = 0, startsUntil = Infinity, order } = filter;
  return games
    .filter(
      ({ status, startsAt }) =>
        statuses.includes(status) && startsAt > startsAfter && startsAt <= startsUntil,
    )
    .sort((first, second) => (order === 'asc' ? 1 : -1) * (first.startsAt - second.startsAt))
    .slice(0, gameLimit);
}

function renderHome(memberships: Membership[], games: Game[] = []) {
  jest
    .mocked(watchUserMemberships)
    .mockImplementation((_userId, status) =>
      buildLiveSource(memberships.filter((membership) => membership.status === status)),
    );
  jest
    .mocked(watchGames)
    .mockImplementation((filter, gameLimit) => buildLiveSource(queryGames(games, filter, gameLimit)));
  jest.mocked(fetchGoingCounts).mockResolvedValue({ playerCount: 12, goalieCount: 1 });
  return renderScreen(
    <DraftProvider>
      <HomeScreen />
    </DraftProvider>,
  );
}

async function advanceClock(durationMs: number): Promise<void> {
  jest.setSystemTime(Date.now() + durationMs);
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
}

afterEach(() => jest.useRealTimers());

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
  jest.useFakeTimers();
  await renderHome([MEMBERSHIP], [NEXT_GAME]);
  jest.mocked(watchGames).mockReturnValue(() => jest.fn());

  await advanceClock(2 * DAY_MS);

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

describe('for staff', () => {
  const COACH_MEMBERSHIP: Membership = { ...MEMBERSHIP, role: 'coach' };

  function buildGames(dayOffsets: number[]): Game[] {
    return dayOffsets.map((dayOffset) =>
      buildGame({ homeTeam: MEMBERSHIP.team, startsAt: Date.now() + dayOffset * DAY_MS }),
    );
  }

  beforeEach(() => {
    jest.useFakeTimers();
    // Offline, the editor's data is not prefetched. The stubbed listeners still answer.
    onlineManager.setOnline(false);
  });

  it('lists a task for every started game without a sheet', async () => {
    await renderHome([COACH_MEMBERSHIP], buildGames([-6, -5, -4, -3, -2, -1, 1]));

    expect(await screen.findAllByText('Submit the game sheet')).toHaveLength(6);
  });

  it('reads only three of the upcoming games', async () => {
    const games = buildGames([1, 2, 3, 4, 5, 6]);

    await renderHome([COACH_MEMBERSHIP], games);

    const readGames = jest.mocked(watchGames).mock.calls.flatMap((call) => queryGames(games, ...call));
    expect(new Set(readGames)).toEqual(new Set(games.slice(0, 3)));
  });

  it('lists the games that have started while the app stayed open', async () => {
    await renderHome([COACH_MEMBERSHIP], buildGames([1, 2, 3, 4, 5]));

    await advanceClock(6 * DAY_MS);

    expect(await screen.findAllByText('Submit the game sheet')).toHaveLength(5);
  });
});
