import type { DecidedIn, Game } from '@domain/game/types';
import pMap from 'p-map';

import { DEMO_IDS } from './demo-league';
import { drawSheetPhoto } from './draw-sheet-photo';
import { type DemoLeague, getDemoTeam } from './seed-teams';
import { type PlannedResult, simulateSheet } from './simulate-sheet';
import type { Client } from '../emulator/client';
import { uploadPhoto } from '../emulator/upload-photo';
import { fetchDocument } from '../season-file/fetch-tables';
import { type SheetSubmission, submitAndPublishSheet } from '../season-file/submit-sheet';

/** A result from the side of the logins' team, or of the home team in a game without it. */
export type ScriptedResult = { goalsFor: number; goalsAgainst: number; decidedIn: DecidedIn };

export type GameScript = { id: string; roundIndex: number; result?: ScriptedResult };

function orientResult({ goalsFor, goalsAgainst, decidedIn }: ScriptedResult, isAway: boolean): PlannedResult {
  return isAway
    ? { homeScore: goalsAgainst, awayScore: goalsFor, decidedIn }
    : { homeScore: goalsFor, awayScore: goalsAgainst, decidedIn };
}

/** Simulates the game and uploads the photos of its sheet as the head coach who will submit it. */
export async function prepareSubmission(
  league: DemoLeague,
  { id: gameId, roundIndex, result }: GameScript,
): Promise<{ headCoach: Client; submission: SheetSubmission }> {
  const game = await fetchDocument<Game>(league.operator, `games/${gameId}`);
  const home = getDemoTeam(league, game.homeTeamId);
  const away = getDemoTeam(league, game.awayTeamId);
  const isAway = away.id === DEMO_IDS.teams.iceOwls;
  const { headCoach } = isAway ? away : home;

  const matchup = { seasonId: game.seasonId, home, away, roundIndex };
  const content = simulateSheet(matchup, result && orientResult(result, isAway));
  const photoKeys: string[] = [];
  for (const team of [game.homeTeam, game.awayTeam]) {
    photoKeys.push(await uploadPhoto(headCoach, await drawSheetPhoto(game, content, team)));
  }
  return { headCoach, submission: { gameId, content, photoKeys } };
}

export async function playGame(league: DemoLeague, script: GameScript): Promise<void> {
  const { headCoach, submission } = await prepareSubmission(league, script);
  await submitAndPublishSheet(headCoach, league.operator, submission);
}

export async function playGames(league: DemoLeague, scripts: GameScript[]): Promise<void> {
  await pMap(scripts, (script) => playGame(league, script), { concurrency: 2 });
}
