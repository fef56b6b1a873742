import { randomUUID } from 'node:crypto';

import { createGamesCallable } from '@domain/schedule/callables';
import { saveLeagueCallable, saveSeasonCallable } from '@domain/season/callables';
import { getSeoulDate } from '@domain/time/seoul-time';
import pMap from 'p-map';

import { buildGameContent } from './game-content';
import { registerTeam } from './register-team';
import type { SeasonFile } from './season-file';
import { submitAndPublishSheet } from './submit-sheet';
import { drawPlainPhoto } from '../browser/app-page';
import { type Client, createClient } from '../emulator/client';
import { uploadPhoto } from '../emulator/upload-photo';

const CONCURRENCY = { concurrency: 3 };

type Submitter = { headCoach: Client; photoKey: string };

async function registerTeams({ teams, players, games }: SeasonFile): Promise<Map<string, Submitter>> {
  const playerClients = await pMap(
    players,
    ({ id, name, position }) => createClient({ userId: id, displayName: name, position }),
    CONCURRENCY,
  );
  const lineupEntries = games.flatMap((game) => game.lineup);
  const photo = await drawPlainPhoto();

  async function registerFileTeam(team: SeasonFile['teams'][number]): Promise<[string, Submitter]> {
    const memberIds = new Set(
      lineupEntries.filter(({ teamId }) => teamId === team.id).map((entry) => entry.playerId),
    );
    const members = playerClients.filter(({ userId }) => memberIds.has(userId));
    const headCoach = await createClient({ displayName: `${team.shortName} Coach` });
    await registerTeam({ ...team, logoKey: null }, headCoach, members);
    return [team.id, { headCoach, photoKey: await uploadPhoto(headCoach, photo) }];
  }
  return new Map(await pMap(teams, registerFileTeam, CONCURRENCY));
}

async function scheduleSeason(operator: Client, { name, rules, teams, games }: SeasonFile): Promise<string> {
  const leagueId = randomUUID();
  const seasonId = randomUUID();
  const startTimes = games.map((game) => game.startsAt);
  await operator.call(saveLeagueCallable, { leagueId, name });
  await operator.call(saveSeasonCallable, {
    seasonId,
    leagueId,
    name,
    divisionName: null,
    startsOn: getSeoulDate(Math.min(...startTimes)),
    endsOn: getSeoulDate(Math.max(...startTimes)),
    active: true,
    teamIds: teams.map((team) => team.id),
    rules,
  });
  await operator.call(createGamesCallable, {
    seasonId,
    games: games.map(({ id, homeTeamId, awayTeamId, startsAt }) => {
      return { id, homeTeamId, awayTeamId, startsAt, rink: 'Replay Rink' };
    }),
  });
  return seasonId;
}

/** Enters the whole season through the app's rules and callables, and returns its id. */
export async function loadSeasonFile(operator: Client, file: SeasonFile): Promise<string> {
  const submitterByTeamId = await registerTeams(file);
  const seasonId = await scheduleSeason(operator, file);

  async function publishFileGame(game: SeasonFile['games'][number]): Promise<void> {
    const submitter = submitterByTeamId.get(game.homeTeamId);
    if (!submitter) throw new Error(`homeTeamId of game ${game.sourceId} is not in teams.`);
    const content = buildGameContent(game, file.players);
    const submission = { gameId: game.id, content, photoKeys: [submitter.photoKey] };
    await submitAndPublishSheet(submitter.headCoach, operator, submission).catch((error: unknown) => {
      throw new Error(`Game ${game.sourceId} was not published.`, { cause: error });
    });
  }
  await pMap(file.games, publishFileGame, CONCURRENCY);
  return seasonId;
}
