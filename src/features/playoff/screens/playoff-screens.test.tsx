import { screen, userEvent } from '@testing-library/react-native';

import { watchGames } from '@/features/game/api';
import { watchSeason, watchStandings } from '@/features/season/api';
import { callFunction } from '@/lib/call-function';
import { startPlayoffsCallable } from '@domain/playoff/callables';
import type { Season } from '@domain/season/types';
import { buildGame, buildGameResult, buildSeason, buildTeam } from '@tests/support/builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { renderScreen } from '@tests/support/render-screen';

import { StartPlayoffsScreen } from './start-playoffs-screen';
import { BracketTab } from '../components/bracket-tab';

jest.mock('@/features/game/api');
jest.mock('@/features/season/api');

const season = buildSeason({ teamIds: ['Owls', 'Bears', 'Tigers', 'Wolves'] });
const teams = Object.fromEntries(season.teamIds.map((id) => [id, buildTeam({ id, name: id })]));
/** Bears and Tigers share the second rank. */
const standings = {
  id: season.id,
  teams,
  results: { game: buildGameResult({ homeTeamId: 'Owls', awayTeamId: 'Wolves' }) },
};

async function renderStartPlayoffs(overrides: Partial<Season> = {}): Promise<void> {
  jest.mocked(watchSeason).mockReturnValue(buildLiveSource({ ...season, ...overrides }));
  jest.mocked(watchStandings).mockReturnValue(buildLiveSource(standings));
  jest.mocked(watchGames).mockReturnValue(buildLiveSource([]));
  await renderScreen(<StartPlayoffsScreen route={{ params: { seasonId: season.id } }} />);
}

it('offers to move only a team that shares its rank with the team above', async () => {
  await renderStartPlayoffs();

  expect(await screen.findByLabelText(/^Move /)).toHaveAccessibleName('Move Tigers up');
});

it('starts playoffs with the chosen team count and seed order', async () => {
  await renderStartPlayoffs();
  await userEvent.paste((await screen.findAllByLabelText('Rink')).at(-1)!, 'Mokdong');
  await userEvent.press(screen.getByLabelText('2'));
  await userEvent.press(screen.getByLabelText('Move Tigers up'));

  await userEvent.press(screen.getByLabelText('Start playoffs'));
  await userEvent.press(await screen.findByLabelText('Start'));

  expect(callFunction).toHaveBeenCalledWith(startPlayoffsCallable, {
    seasonId: season.id,
    playoffSeasonId: expect.any(String),
    seededTeamIds: ['Owls', 'Tigers'],
    slots: [{ startsAtMs: expect.any(Number), rink: 'Mokdong' }],
  });
});

it('requires a rink for every game', async () => {
  await renderStartPlayoffs();

  await userEvent.press(await screen.findByLabelText('Start playoffs'));

  expect(await screen.findAllByText('This is required.')).toHaveLength(3);
});

it('links to the bracket once the playoffs have started', async () => {
  await renderStartPlayoffs({ playoffSeasonId: 'playoffs' });

  expect(await screen.findByLabelText('See the playoff bracket')).toBeOnTheScreen();
});

it('draws the winner of a semifinal in the final', async () => {
  const slots = ['semifinal', 'final'].map((gameId) => ({ gameId, startsAtMs: 0, rink: 'Mokdong' }));
  const semifinal = buildGame({
    id: 'semifinal',
    homeTeam: teams.Bears,
    awayTeam: teams.Tigers,
    status: 'final',
    homeScore: 1,
    awayScore: 4,
  });
  jest.mocked(watchGames).mockReturnValue(buildLiveSource([semifinal]));

  await renderScreen(
    <BracketTab
      season={season}
      standings={standings}
      bracket={{ seededTeamIds: season.teamIds.slice(0, 3), slots }}
    />,
  );

  expect(await screen.findByLabelText('Seed 3, Tigers, 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Seed 3, Tigers')).toBeOnTheScreen();
});
