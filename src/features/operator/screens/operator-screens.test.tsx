import { screen, userEvent } from '@testing-library/react-native';

import { watchGames } from '@/features/game/api';
import { watchLeagues, watchLeagueSeasons } from '@/features/league/api';
import { watchTeamDirectory } from '@/features/search/api';
import { watchSeason, watchStandings } from '@/features/season/api';
import { callFunction } from '@/lib/call-function';
import { AppError } from '@/lib/errors';
import { saveSeasonCallable } from '@domain/season/callables';
import { DEFAULT_SEASON_RULES } from '@domain/season/rules';
import { rebuildSeasonStatsCallable } from '@domain/sheet/callables';
import { buildGame, buildSeason, buildTeam } from '@tests/support/builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { pressButton } from '@tests/support/press-button';
import { renderScreen } from '@tests/support/render-screen';

import { EditSeasonScreen } from './edit-season-screen';
import { NewSeasonScreen } from './new-season-screen';
import { OperatorConsoleScreen } from './operator-console-screen';
import { SeasonAdminScreen } from './season-admin-screen';
import { fetchQueueCounts } from '../api';
import { OperatorConsoleCard } from '../components/operator-console-card';

jest.mock('../api');
jest.mock('@/features/game/api');
jest.mock('@/features/league/api');
jest.mock('@/features/search/api');
jest.mock('@/features/season/api');

const OWLS = buildTeam({ name: 'Ice Owls' });
const BLIZZARD = buildTeam({ name: '목동 블리자드', shortName: 'BLZ' });
const SEASON = buildSeason({ teamIds: [OWLS.id] });
const GAME = buildGame({ seasonId: SEASON.id, homeTeam: OWLS });
const SEASON_ROUTE = { params: { seasonId: SEASON.id } };

beforeEach(() => {
  jest.mocked(callFunction).mockResolvedValue(null);
  jest.mocked(fetchQueueCounts).mockResolvedValue({ sheets: 3, inquiries: 100, reports: 0 });
  jest
    .mocked(watchLeagues)
    .mockReturnValue(buildLiveSource([{ id: SEASON.leagueId, name: SEASON.leagueName, createdAt: 0 }]));
  jest.mocked(watchLeagueSeasons).mockReturnValue(buildLiveSource([SEASON]));
  jest.mocked(watchSeason).mockReturnValue(buildLiveSource(SEASON));
  jest
    .mocked(watchStandings)
    .mockReturnValue(buildLiveSource({ id: SEASON.id, teams: { [OWLS.id]: OWLS }, results: {} }));
  jest.mocked(watchGames).mockReturnValue(buildLiveSource([GAME]));
  jest.mocked(watchTeamDirectory).mockReturnValue(buildLiveSource([OWLS, BLIZZARD]));
});

describe('console', () => {
  it('shows no card and requests no counts for a player', async () => {
    await renderScreen(<OperatorConsoleCard />);

    expect(screen.queryByText('Operator console')).not.toBeOnTheScreen();
    expect(fetchQueueCounts).not.toHaveBeenCalled();
  });

  it.each([
    ['Sheets, To review 3', 'ReviewQueue'],
    ['Inquiries, To answer 99+', 'InquiryInbox'],
    ['Reports, To handle 0', 'ReportQueue'],
    [/^Operators/, 'Operators'],
    [/^Winter, 1 team/, 'SeasonAdmin'],
  ])('links %s to %s', async (label, routeName) => {
    const { onNavigate } = await renderScreen(<OperatorConsoleScreen />);

    await pressButton(label);

    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: routeName }));
  });
});

describe('season form', () => {
  it('saves a team found by initial consonants', async () => {
    await renderScreen(<NewSeasonScreen route={{ params: SEASON }} />);

    await userEvent.paste(screen.getByLabelText('Season name'), 'Summer');
    await pressButton('Choose teams');
    await userEvent.paste(screen.getByLabelText('Team name'), 'ㅂㄹㅈ');
    await userEvent.press(screen.getByRole('checkbox'));
    await pressButton('Done');
    await pressButton('Save season');

    expect(callFunction).toHaveBeenCalledWith(
      saveSeasonCallable,
      expect.objectContaining({ teamIds: [BLIZZARD.id] }),
    );
  });

  it('saves tie-breakers in the chosen order', async () => {
    await renderScreen(<EditSeasonScreen route={SEASON_ROUTE} />);

    await pressButton('Remove Goals for');
    await pressButton('Add Head-to-head');
    await pressButton('Move Head-to-head up');
    await pressButton('Save season');

    expect(callFunction).toHaveBeenCalledWith(
      saveSeasonCallable,
      expect.objectContaining({
        rules: { ...DEFAULT_SEASON_RULES, tieBreakers: ['wins', 'headToHead', 'goalDifference'] },
      }),
    );
  });

  it('names the limit of a period length and sends nothing', async () => {
    await renderScreen(<EditSeasonScreen route={SEASON_ROUTE} />);

    await userEvent.paste(await screen.findByLabelText('Period length'), '61');
    await pressButton('Save season');

    expect(await screen.findByText('Enter 60 or less.')).toBeOnTheScreen();
    expect(callFunction).not.toHaveBeenCalled();
  });

  it('shows a refusal and keeps the typed values', async () => {
    jest
      .mocked(callFunction)
      .mockRejectedValue(
        new AppError('Refused.', { reason: 'season_team_has_games', values: { name: OWLS.name } }),
      );
    await renderScreen(<EditSeasonScreen route={SEASON_ROUTE} />);

    await userEvent.paste(await screen.findByLabelText('Season name'), 'Spring');
    await pressButton('Remove Ice Owls');
    await pressButton('Save season');

    expect(await screen.findByText(/Ice Owls has games in this season/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Season name')).toHaveDisplayValue('Spring');
  });
});

describe('season management', () => {
  it('opens a game for editing', async () => {
    const { onNavigate } = await renderScreen(<SeasonAdminScreen route={SEASON_ROUTE} />);

    await pressButton(/^Ice Owls/);

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'EditGame', params: { gameId: GAME.id } }),
    );
  });

  it('rebuilds the tables after confirmation', async () => {
    await renderScreen(<SeasonAdminScreen route={SEASON_ROUTE} />);

    await userEvent.press(screen.getByRole('tab', { name: 'Season' }));
    await pressButton(/^Rebuild tables,/);
    await userEvent.press(screen.getByLabelText('Rebuild tables'));

    expect(callFunction).toHaveBeenCalledWith(rebuildSeasonStatsCallable, { seasonId: SEASON.id });
  });

  it('offers neither new games nor point adjustments in playoffs', async () => {
    jest.mocked(watchSeason).mockReturnValue(buildLiveSource({ ...SEASON, format: 'knockout' }));

    await renderScreen(<SeasonAdminScreen route={SEASON_ROUTE} />);

    expect(await screen.findByText('Ice Owls')).toBeOnTheScreen();
    expect(screen.queryByText('Add game')).not.toBeOnTheScreen();
    expect(screen.queryByText('Adjustments')).not.toBeOnTheScreen();
  });
});
