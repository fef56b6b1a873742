import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { watchGame, watchGames } from '@/features/game/api';
import { watchSeason, watchStandings } from '@/features/season/api';
import { callFunction } from '@/lib/call-function';
import { AppError } from '@/lib/errors';
import type { Game } from '@domain/game/types';
import { addDays } from '@domain/schedule/calendar';
import { moveGameCallable } from '@domain/schedule/callables';
import type { ScheduleRow } from '@domain/schedule/types';
import { parseSeoulTime } from '@domain/time/seoul-time';
import { buildGame, buildSeason, buildTeam } from '@tests/support/builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { renderScreen } from '@tests/support/render-screen';

import { EditGameScreen } from './edit-game-screen';
import { GenerateScheduleScreen } from './generate-schedule-screen';
import { NewGameScreen } from './new-game-screen';
import { PasteScheduleScreen } from './paste-schedule-screen';
import { SchedulePreviewScreen } from './schedule-preview-screen';
import { fetchSavedGames } from '../api';

jest.mock('../api');
jest.mock('@/features/game/api');
jest.mock('@/features/season/api');
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const MATCHUP = {
  homeTeam: buildTeam({ id: 'owls', name: 'Owls' }),
  awayTeam: buildTeam({ id: 'bears', name: 'Bears' }),
};
const SEASON = buildSeason({ teamIds: ['owls', 'bears'], startsOn: '2088-03-01', endsOn: '2088-06-30' });
const SEASON_ROUTE = { params: { seasonId: SEASON.id } };
const GAME = buildGame({ ...MATCHUP, seasonId: SEASON.id, startsAt: parseSeoulTime('2088-03-06', '22:00') });
const GAME_ROUTE = { params: { gameId: GAME.id } };
const FIRST_ROW: ScheduleRow = {
  ...MATCHUP,
  rowNumber: 1,
  date: '2088-03-06',
  time: '22:00',
  rink: GAME.rink,
  cellErrors: [],
};

beforeEach(() => {
  const teams = { owls: MATCHUP.homeTeam, bears: MATCHUP.awayTeam };
  jest.mocked(watchStandings).mockReturnValue(buildLiveSource({ id: SEASON.id, teams, results: {} }));
  jest.mocked(watchSeason).mockReturnValue(buildLiveSource(SEASON));
  jest.mocked(watchGame).mockReturnValue(buildLiveSource(GAME));
  jest.mocked(watchGames).mockReturnValue(buildLiveSource([GAME]));
  jest.mocked(fetchSavedGames).mockResolvedValue([GAME]);
  jest.mocked(callFunction).mockResolvedValue(null);
});

async function pressControl(label: string): Promise<void> {
  await userEvent.press(await screen.findByLabelText(label));
}

async function selectTeam(fieldLabel: string, teamName: string): Promise<void> {
  fireEvent(await screen.findByLabelText(`${fieldLabel}, Select`), 'accessibilityTap');
  await pressControl(teamName);
}

describe('one game', () => {
  it('requires both teams and a rink', async () => {
    await renderScreen(<NewGameScreen route={SEASON_ROUTE} />);

    await pressControl('Save game');

    expect(await screen.findAllByText('This is required.')).toHaveLength(3);
    expect(callFunction).not.toHaveBeenCalled();
  });

  it('asks for teams when the season has fewer than two', async () => {
    jest.mocked(watchSeason).mockReturnValue(buildLiveSource({ ...SEASON, teamIds: ['owls'] }));

    await renderScreen(<NewGameScreen route={SEASON_ROUTE} />);

    expect(await screen.findByText('Add teams first')).toBeOnTheScreen();
  });

  it('keeps the start time when only the rink changes', async () => {
    await renderScreen(<EditGameScreen route={GAME_ROUTE} />);

    await userEvent.paste(await screen.findByLabelText('Rink'), ' Anyang ');
    await pressControl('Move game');

    expect(callFunction).toHaveBeenCalledWith(moveGameCallable, {
      gameId: GAME.id,
      startsAt: GAME.startsAt,
      rink: 'Anyang',
    });
  });

  it('asks before adding a game that is already scheduled', async () => {
    jest
      .mocked(fetchSavedGames)
      .mockResolvedValue([{ ...GAME, startsAt: parseSeoulTime(SEASON.startsOn, '22:00') }]);
    await renderScreen(<NewGameScreen route={SEASON_ROUTE} />);
    await selectTeam('Home team', 'Owls');
    await selectTeam('Away team', 'Bears');
    await pressControl(GAME.rink);

    await pressControl('Save game');

    expect(await screen.findByText('Duplicate of an existing game.')).toBeOnTheScreen();
    expect(callFunction).not.toHaveBeenCalled();
  });

  describe('moved to a booked time', () => {
    async function moveToAnyang(otherGame: Partial<Game>): Promise<void> {
      jest
        .mocked(fetchSavedGames)
        .mockResolvedValue([GAME, buildGame({ startsAt: GAME.startsAt, ...otherGame })]);
      await renderScreen(<EditGameScreen route={GAME_ROUTE} />);
      await userEvent.paste(await screen.findByLabelText('Rink'), 'Anyang');
      await pressControl('Move game');
    }

    it.each([
      ['Anyang', { rink: 'Anyang' }],
      ['Bears', { homeTeam: MATCHUP.awayTeam }],
    ])('warns that %s is booked', async (name, otherGame) => {
      await moveToAnyang(otherGame);

      expect(
        await screen.findByText(`${name} is booked twice: overlaps an existing game.`),
      ).toBeOnTheScreen();
      expect(callFunction).not.toHaveBeenCalled();
    });

    it('is saved after a confirmation', async () => {
      await moveToAnyang({ rink: 'Anyang' });

      await pressControl('Save anyway');

      expect(callFunction).toHaveBeenCalledWith(
        moveGameCallable,
        expect.objectContaining({ rink: 'Anyang' }),
      );
    });
  });

  it('does not offer to cancel a playoff game', async () => {
    jest.mocked(watchSeason).mockReturnValue(buildLiveSource({ ...SEASON, format: 'knockout' }));

    await renderScreen(<EditGameScreen route={GAME_ROUTE} />);

    expect(await screen.findByText('Move game')).toBeOnTheScreen();
    expect(screen.queryByText('Cancel game')).not.toBeOnTheScreen();
  });
});

it('generates games at an ice time whose rink the season has used', async () => {
  const { onNavigate } = await renderScreen(<GenerateScheduleScreen route={SEASON_ROUTE} />);

  for (const label of ['Add ice time', GAME.rink, 'Save', 'Preview']) await pressControl(label);

  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'SchedulePreview', params: { rows: [FIRST_ROW] } },
  ]);
});

describe('paste', () => {
  it('refuses over 1,600 rows as soon as they are pasted', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('2088-03-06,22:00,Owls,Bears,Anyang\n'.repeat(1601));
    await renderScreen(<PasteScheduleScreen route={SEASON_ROUTE} />);

    await pressControl('Paste from clipboard');

    expect(await screen.findByRole('alert')).toHaveTextContent(/up to 1,600 rows/);
    expect(screen.getByLabelText('Rows')).toHaveDisplayValue('');
  });

  it('names the column that the header lacks', async () => {
    await renderScreen(<PasteScheduleScreen route={SEASON_ROUTE} />);

    await userEvent.paste(await screen.findByLabelText('Rows'), 'Date,Time,Home,Rink');
    await pressControl('Preview');

    expect(screen.getByRole('alert')).toHaveTextContent('The header in row 1 has no “Away team” column.');
  });
});

describe('preview', () => {
  function renderPreview(rows = [FIRST_ROW, { ...FIRST_ROW, rowNumber: 2, date: '2088-03-13' }]) {
    return renderScreen(
      <SchedulePreviewScreen route={{ params: { seasonId: SEASON.id, rows, skippedRowNumbers: [] } }} />,
    );
  }

  it('asks before saving a duplicate of an existing game', async () => {
    await renderPreview();

    await pressControl('Save 2 games');

    expect(screen.getByText('Save with warnings?')).toBeOnTheScreen();
    expect(callFunction).not.toHaveBeenCalled();
  });

  it('restores removed duplicates on undo', async () => {
    await renderPreview();
    await pressControl('Remove 1 duplicate');
    await screen.findByText('Save 1 game');

    await pressControl('Undo');

    expect(screen.getByText('Duplicate of an existing game.')).toBeOnTheScreen();
  });

  it('sends the same game ids again after a timeout', async () => {
    jest.mocked(fetchSavedGames).mockResolvedValue([]);
    jest.mocked(callFunction).mockRejectedValueOnce(new AppError('No response.', { reason: 'timeout' }));
    await renderPreview();

    await pressControl('Save 2 games');
    await screen.findByText(/took too long/);
    await pressControl('Save 2 games');

    const [firstCall, secondCall] = jest.mocked(callFunction).mock.calls;
    expect(secondCall).toEqual(firstCall);
  });

  it('renders only the visible part of 1,600 rows', async () => {
    const rows = Array.from({ length: 1600 }, (_, index) => ({
      ...FIRST_ROW,
      rowNumber: index + 1,
      date: addDays('2088-03-07', index),
    }));

    await renderPreview(rows);

    expect((await screen.findAllByText(/^Row \d+$/)).length).toBeLessThan(50);
  });
});
