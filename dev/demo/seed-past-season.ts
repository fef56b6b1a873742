import { startPlayoffsCallable } from '@domain/playoff/callables';
import { buildRoundRobin } from '@domain/schedule/round-robin';
import type { Season } from '@domain/season/types';

import { DEMO_IDS } from './demo-league';
import { playGame, playGames, type ScriptedResult } from './play-game';
import { buildSlot, buildWeeklyGames, scheduleSeason } from './schedule-season';
import type { DemoLeague } from './seed-teams';
import { fetchDocument, fetchTables } from '../season-file/fetch-tables';

const { past: seasonId, pastPlayoffs: playoffSeasonId } = DEMO_IDS.seasons;
const { iceOwls, blizzard, tigers, wolves, sharks } = DEMO_IDS.teams;

const PLAYOFF_TEAM_COUNT = 4;

/** Two semifinals and the final. */
const PLAYOFF_GAMES: { dayOffset: number; result: ScriptedResult }[] = [
  { dayOffset: -162, result: { goalsFor: 5, goalsAgainst: 2, decidedIn: 'reg' } },
  { dayOffset: -161, result: { goalsFor: 3, goalsAgainst: 1, decidedIn: 'reg' } },
  { dayOffset: -154, result: { goalsFor: 4, goalsAgainst: 3, decidedIn: 'ot' } },
];

async function playPlayoffs(league: DemoLeague): Promise<void> {
  const { operator } = league;
  const { standingsRows } = await fetchTables(operator, seasonId);
  await operator.call(startPlayoffsCallable, {
    seasonId,
    playoffSeasonId,
    seededTeamIds: standingsRows.slice(0, PLAYOFF_TEAM_COUNT).map((row) => row.teamId),
    slots: PLAYOFF_GAMES.map(({ dayOffset }) => {
      const { startsAt, rink } = buildSlot(dayOffset, 0);
      return { startsAtMs: startsAt, rink };
    }),
  });

  const { bracket } = await fetchDocument<Season>(operator, `seasons/${playoffSeasonId}`);
  for (const [index, { gameId }] of (bracket?.slots ?? []).entries()) {
    await playGame(league, { id: gameId, roundIndex: index, result: PLAYOFF_GAMES[index]?.result });
  }
}

export async function seedPastSeason(league: DemoLeague): Promise<void> {
  const games = buildWeeklyGames(
    seasonId,
    buildRoundRobin([iceOwls, blizzard, tigers, wolves, sharks], 1),
    -196,
  );
  await scheduleSeason(league.operator, {
    seasonId,
    divisionName: '디비전 2',
    playoffTeamCount: PLAYOFF_TEAM_COUNT,
    games,
  });
  await playGames(league, games);
  await playPlayoffs(league);
}
