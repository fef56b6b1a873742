import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { watchGames } from '@/features/game/api';
import { watchUserMemberships } from '@/features/membership/api';
import { watchLeaderboard, watchSeason, watchStandings } from '@/features/season/api';
import { DEFAULT_SEASON_RULES } from '@domain/season/rules';
import type { LeaderboardEntry } from '@domain/statistics/types';
import { buildGame, buildGameResult, buildMembership, buildSeason, buildTeam } from '@tests/support/builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { renderScreen } from '@tests/support/render-screen';

import { LeaguesScreen } from './leagues-screen';
import { SeasonScreen } from './season-screen';
import { watchLeagues, watchLeagueSeasons } from '../api';
import { useLeaderText } from '../use-leader-text';

jest.mock('../api');
jest.mock('@/features/game/api');
jest.mock('@/features/membership/api');
jest.mock('@/features/season/api');
// Every leader row calls this hook once per render.
jest.mock('../use-leader-text', () => ({
  useLeaderText: jest.fn(jest.requireActual('../use-leader-text').useLeaderText),
}));

const teams = { home: buildTeam({ id: 'home' }), away: buildTeam({ id: 'away', name: 'Blizzard' }) };
const season = buildSeason({
  divisionName: 'Division 2',
  teamIds: ['away', 'home'],
  rules: { ...DEFAULT_SEASON_RULES, playoffTeamCount: 1 },
  pointAdjustments: [{ id: 'adjustment', teamId: 'away', points: -1, reason: 'Ineligible player' }],
});
const forfeit = buildGameResult({ forfeitedTeamIds: ['away'], forfeitReason: 'No goalie' });

const startLeaderboardListener = jest.fn();

function mockLeaderboard(entries: Partial<LeaderboardEntry>[]): void {
  const players = entries.map((entry, index) => [
    `player-${index}`,
    { photoKey: null, gamesPlayed: 1, ...entry },
  ]);
  startLeaderboardListener.mockImplementation(
    buildLiveSource({ id: season.id, teams, players: Object.fromEntries(players) }),
  );
  jest.mocked(watchLeaderboard).mockReturnValue(startLeaderboardListener);
}

function renderSeason(tab?: 'standings' | 'schedule' | 'leaders', isOperator = false) {
  return renderScreen(<SeasonScreen route={{ params: { seasonId: season.id, tab } }} />, {
    session: { isOperator },
  });
}

beforeEach(() => {
  const otherDivisions = ['Division 10', 'Division 1'].map((divisionName) => buildSeason({ divisionName }));
  jest
    .mocked(watchLeagues)
    .mockReturnValue(buildLiveSource([{ id: season.leagueId, name: season.leagueName, createdAt: 0 }]));
  jest.mocked(watchLeagueSeasons).mockReturnValue(buildLiveSource([...otherDivisions, season]));
  jest.mocked(watchSeason).mockReturnValue(buildLiveSource(season));
  jest
    .mocked(watchStandings)
    .mockReturnValue(buildLiveSource({ id: season.id, teams, results: { forfeit } }));
  jest.mocked(watchUserMemberships).mockReturnValue(buildLiveSource([buildMembership({ team: teams.home })]));
});

describe('LeaguesScreen', () => {
  it('lists the division of the user’s team first and opens it', async () => {
    const { onNavigate } = await renderScreen(<LeaguesScreen />);
    const [firstCard] = await screen.findAllByRole('button', { name: /Division/ });

    await userEvent.press(firstCard!);

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Season', params: { seasonId: season.id } }),
    );
  });

  it('reads three leagues at first', async () => {
    await renderScreen(<LeaguesScreen />);

    expect(jest.mocked(watchLeagues).mock.calls).toEqual([[3]]);
  });

  it('shows an empty state without leagues', async () => {
    jest.mocked(watchLeagues).mockReturnValue(buildLiveSource([]));

    await renderScreen(<LeaguesScreen />);

    expect(await screen.findByText('No leagues yet')).toBeOnTheScreen();
  });
});

describe('SeasonScreen', () => {
  it('labels a row with all eight columns, its playoff position and the user’s team', async () => {
    await renderSeason();

    const expectedLabel =
      'Rank 1, Ice Owls, GP 1, W 1, L 0, OTL 0, T 0, PTS 2, GF 1, GA 0, Playoff position, My team';
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('gives the reasons for point adjustments and forfeits', async () => {
    await renderSeason();

    expect(await screen.findByLabelText('Blizzard, -1 PTS, Ineligible player')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Blizzard, Forfeit, .*No goalie$/)).toBeOnTheScreen();
  });

  it('reads no games, leaderboard or other seasons for the standings', async () => {
    await renderSeason();

    await screen.findByText('Recent results');

    for (const watchSource of [watchGames, watchLeaderboard, watchLeagueSeasons])
      expect(watchSource).not.toHaveBeenCalled();
  });

  it('lists divisions in numeric order in the season picker', async () => {
    await renderSeason();

    await userEvent.press(await screen.findByLabelText('Seoul Club League, Winter · Division 2'));

    const labels = (await screen.findAllByText(/^Division \d+$/)).map((element) => element.props.children);
    expect(labels).toEqual(['Division 1', 'Division 2', 'Division 10']);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with isOperator %s shows %i link to season management', async (isOperator, expectedCount) => {
    await renderSeason(undefined, isOperator);

    expect(screen.queryAllByLabelText('Manage season')).toHaveLength(expectedCount);
  });

  it('groups the schedule by the day in Seoul', async () => {
    const games = ['2027-03-06T21:00Z', '2027-03-07T13:00Z'].map((time) =>
      buildGame({ startsAt: Date.parse(time) }),
    );
    jest.mocked(watchGames).mockReturnValue(buildLiveSource(games));

    await renderSeason('schedule');

    expect(await screen.findByRole('heading', { name: /Mar/ })).toHaveTextContent('Sun, Mar 7');
  });

  it('removes a game from Upcoming once it has started', async () => {
    jest
      .mocked(watchGames)
      .mockReturnValueOnce(buildLiveSource([buildGame({ startsAt: Date.now() - 1 })]))
      .mockReturnValue(buildLiveSource([]));

    await renderSeason('schedule');

    expect(await screen.findByText('No upcoming games')).toBeOnTheScreen();
  });

  it.each([
    ['standings', watchStandings],
    ['leaders', watchLeaderboard],
  ] as const)('restarts the listener of the %s tab on pull to refresh', async (tab, watchTable) => {
    const startListener = jest.fn(buildLiveSource({ id: season.id, teams, results: {}, players: {} }));
    jest.mocked(watchTable).mockReturnValue(startListener);
    await renderSeason(tab);

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(startListener).toHaveBeenCalledTimes(2);
  });

  it('distinguishes leaders of one name by jersey and team', async () => {
    mockLeaderboard([
      { displayName: '김민수', goals: 2, gameCountByUniform: { home_17: 1 } },
      { displayName: '김민수', goals: 1, gameCountByUniform: { away_9: 1 } },
    ]);

    await renderSeason('leaders');

    expect(await screen.findByLabelText(/^Rank 1, 김민수/)).toHaveTextContent(/#17Ice Owls/);
    expect(await screen.findByLabelText(/^Rank 2, 김민수/)).toHaveTextContent(/#9Blizzard/);
  });

  describe('with 1,000 ranked players', () => {
    beforeEach(async () => {
      mockLeaderboard(
        Array.from({ length: 1000 }, (_, index) => ({ displayName: `Player ${index}`, goals: index })),
      );
      await renderSeason('leaders');
      await screen.findByText('Player 998');
    });

    it('mounts only the rows near the viewport', () => {
      expect(screen.getAllByText(/^Player \d+$/).length).toBeLessThan(40);
    });

    it('starts no further listener for a search or another ranking', async () => {
      await userEvent.paste(screen.getByLabelText('Player name'), 'Player 123');
      await userEvent.press(screen.getByLabelText('Goals'));

      expect(await screen.findByLabelText(/Player 123, Goals 123/)).toBeOnTheScreen();
      expect(startLeaderboardListener).toHaveBeenCalledTimes(1);
    });

    it('renders no row again for a keystroke that keeps the same matches', async () => {
      await userEvent.paste(screen.getByLabelText('Player name'), 'layer 99');
      jest.mocked(useLeaderText).mockClear();

      await userEvent.paste(screen.getByLabelText('Player name'), 'Player 99');

      expect(screen.getAllByText(/^Player \d+$/)).toHaveLength(11);
      expect(useLeaderText).not.toHaveBeenCalled();
    });
  });
});
