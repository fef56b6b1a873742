import { screen, userEvent } from '@testing-library/react-native';

import { useOwnMeasurements, useProfile } from '@/features/auth';
import { watchUserMemberships } from '@/features/membership/api';
import { watchLeaderboard, watchStandings } from '@/features/season/api';
import type { Profile } from '@domain/account/types';
import { buildMembership, buildProfile, buildTeam } from '@tests/support/builders';
import { buildGoalieGameLine, buildPlayerSeason, type PlayerSeason } from '@tests/support/career-builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { pressButton } from '@tests/support/press-button';
import { renderScreen, SESSION_USER_ID } from '@tests/support/render-screen';

import { PlayerScreen } from './player-screen';
import { ProfileScreen } from './profile-screen';
import { fetchSeasons, watchActiveSeasons, watchSeasonStats } from '../api';
import { OwnSeasonStats } from '../components/own-season-stats';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `bingpan://${path}` }));
jest.mock('@/features/auth/hooks/profile-hooks');
jest.mock('@/features/membership/api');
jest.mock('@/features/season/api');
jest.mock('../api');

const WINTER = buildPlayerSeason(SESSION_USER_ID, [{ penaltyMinutes: 2 }, { goals: 2, assists: 1 }], {
  startsOn: '2026-10-03',
});
const SUMMER = buildPlayerSeason(SESSION_USER_ID, [{ assists: 4 }], {
  name: 'Summer',
  startsOn: '2026-05-02',
  active: false,
});

function stubCareer(playerSeasons: PlayerSeason[]): void {
  const seasons = playerSeasons.map(({ season }) => season);
  const findSeason = (seasonId: string) => playerSeasons.find(({ season }) => season.id === seasonId)!;
  jest.mocked(watchSeasonStats).mockReturnValue(buildLiveSource(playerSeasons.map(({ stats }) => stats)));
  jest.mocked(fetchSeasons).mockResolvedValue(seasons);
  jest.mocked(watchActiveSeasons).mockReturnValue(buildLiveSource(seasons.filter(({ active }) => active)));
  jest.mocked(watchStandings).mockImplementation((id) => buildLiveSource(findSeason(id).standings));
  jest.mocked(watchLeaderboard).mockImplementation((id) => buildLiveSource(findSeason(id).leaderboard));
}

function renderPlayer(profile: Profile | null = buildProfile({ id: SESSION_USER_ID })) {
  jest.mocked(useProfile).mockReturnValue({ data: profile, error: null, refetch: jest.fn() });
  return renderScreen(<PlayerScreen route={{ params: { userId: SESSION_USER_ID } }} />, {
    session: { userId: 'visitor' },
  });
}

beforeEach(() => {
  const membership = buildMembership({ team: buildTeam({ id: 'home' }), role: 'captain' });
  const measurements = { id: 'measurements', heightCm: 178, weightKg: 74 };
  jest.mocked(watchUserMemberships).mockReturnValue(buildLiveSource([membership]));
  jest.mocked(useOwnMeasurements).mockReturnValue({ data: measurements, error: null, refetch: jest.fn() });
  stubCareer([SUMMER, WINTER]);
});

describe('Player', () => {
  it('shows the current season with its rank, chart and career row', async () => {
    await renderPlayer();

    expect(await screen.findByText('#1 in points')).toBeOnTheScreen();
    expect(screen.getByLabelText('Points per game: 0, 3')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Career · Games 3 · Goals 2 · Assists 5 · Points 7 · PIM 2'),
    ).toBeOnTheScreen();
  });

  it('opens a played game', async () => {
    const { onNavigate } = await renderPlayer();

    await pressButton('Blizzard · Win 5 : 2 · Oct 10 · 2 goals, 1 assist');

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Game', params: { gameId: WINTER.gameIds[1] } }),
    );
  });

  it('switches to the picked season', async () => {
    await renderPlayer();

    await pressButton('Choose a season, Winter');
    await userEvent.press(screen.getByRole('radio', { name: /^Summer/ }));

    expect(await screen.findByText('May 2 · 4 assists')).toBeOnTheScreen();
  });

  it('shows the goalie variant', async () => {
    stubCareer([
      buildPlayerSeason(SESSION_USER_ID, [buildGoalieGameLine(53, 60), buildGoalieGameLine(20, 20)]),
    ]);

    await renderPlayer();

    expect(await screen.findByLabelText('Save % per game: .883, 1.000')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Career · Games 2 · Saves 73 · GA/game 3.50 · Save % .913 · Shutouts 1'),
    ).toBeOnTheScreen();
  });

  it('shares the season as text with a link', async () => {
    const { services } = await renderPlayer();
    await screen.findByText('Stats by season');

    await pressButton('Share');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      [
        'Doyun Kim · Ice Owls',
        'Seoul Club League · Winter',
        'Games 2 · Goals 2 · Assists 1 · Points 3 · PIM 2',
        `bingpan://players/${SESSION_USER_ID}`,
      ].join('\n'),
    );
  });

  it('says that a player without a profile was deleted', async () => {
    await renderPlayer(null);

    expect(screen.getByRole('heading', { name: 'Deleted user' })).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  it('shows the owner’s height and weight with the statistics', async () => {
    await renderScreen(<ProfileScreen />);

    expect(await screen.findByLabelText('Points 3')).toBeOnTheScreen();
    expect(screen.getByText('178 cm · 74 kg')).toBeOnTheScreen();
  });

  it('leads a member with no games to the team’s games', async () => {
    stubCareer([]);
    const { onNavigate } = await renderScreen(<ProfileScreen />);

    await pressButton('See team games');

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Team', params: { teamId: 'home', tab: 'games' } }),
    );
  });
});

it('shows the active season on Home', async () => {
  await renderScreen(<OwnSeasonStats />);

  expect(
    await screen.findByRole('button', { name: /^Games 2 · Goals 2 · Assists 1 · Points 3/ }),
  ).toBeOnTheScreen();
});
