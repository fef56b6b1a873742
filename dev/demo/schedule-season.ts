import type { EpochMs } from '@domain/document';
import { createGamesCallable } from '@domain/schedule/callables';
import type { Pairing } from '@domain/schedule/round-robin';
import { type GameSlot, type NewGame, newGameSchema } from '@domain/schedule/schemas';
import { saveSeasonCallable } from '@domain/season/callables';
import { DEFAULT_SEASON_RULES } from '@domain/season/rules';
import type { SeasonRules } from '@domain/season/types';
import { DAY_MS, getSeoulDate, parseSeoulTime } from '@domain/time/seoul-time';

import { DEMO_IDS } from './demo-league';
import { getCyclicItem } from './random';
import type { Client } from '../emulator/client';

export const DEMO_RULES: SeasonRules = { ...DEFAULT_SEASON_RULES, overtimeLengthSec: 300, forfeitScore: 5 };

const RINKS = [
  '목동 아이스링크',
  '고려대 아이스링크',
  '안양 아이스링크',
  '제니스 아이스링크',
  '고양 어울림누리 빙상장',
  '수원 아이스하우스',
  '광운대 아이스링크',
  '인천 선학국제빙상경기장',
];
const ICE_TIMES = ['22:30', '19:00', '20:45'];
const SPRING_TO_AUTUMN_NAMES = ['봄', '여름', '가을'];

export type DemoGame = NewGame & { roundIndex: number };

type SeasonPlan = {
  seasonId: string;
  divisionName: string;
  playoffTeamCount: number;
  games: DemoGame[];
};

/** An evening `dayOffset` days from today. `slotIndex` selects the ice time and the rink. */
export function buildSlot(dayOffset: number, slotIndex: number): GameSlot {
  const date = getSeoulDate(Date.now() + dayOffset * DAY_MS);
  return {
    startsAt: parseSeoulTime(date, getCyclicItem(ICE_TIMES, slotIndex)),
    rink: getCyclicItem(RINKS, slotIndex),
  };
}

/** One round a week, starting `firstDayOffset` days from today. */
export function buildWeeklyGames(
  seasonId: string,
  rounds: Pairing<string>[][],
  firstDayOffset: number,
): DemoGame[] {
  return rounds.flatMap((pairings, roundIndex) =>
    pairings.map(({ homeTeam, awayTeam }, pairingIndex) => {
      const gameIndex = roundIndex * pairings.length + pairingIndex;
      const slot = buildSlot(firstDayOffset + 7 * roundIndex, gameIndex);
      return {
        ...slot,
        id: `${seasonId}-game-${gameIndex}`,
        homeTeamId: homeTeam,
        awayTeamId: awayTeam,
        roundIndex,
      };
    }),
  );
}

/** The year and the time of year, as in "2026 여름" or "2026–27 겨울". */
function buildSeasonName(time: EpochMs): string {
  const [year = 0, month = 0] = getSeoulDate(time).split('-').map(Number);
  const name = SPRING_TO_AUTUMN_NAMES[Math.floor(month / 3) - 1];
  if (name) return `${year} ${name}`;
  const firstYear = month === 12 ? year : year - 1;
  return `${firstYear}–${String(firstYear + 1).slice(2)} 겨울`;
}

export async function scheduleSeason(
  operator: Client,
  { seasonId, divisionName, playoffTeamCount, games }: SeasonPlan,
): Promise<void> {
  const startTimes = games.map((game) => game.startsAt);
  // The playoffs take the last two weeks.
  const endTime = Math.max(...startTimes) + 14 * DAY_MS;
  await operator.call(saveSeasonCallable, {
    seasonId,
    leagueId: DEMO_IDS.league,
    name: buildSeasonName(Math.min(endTime, Date.now())),
    divisionName,
    startsOn: getSeoulDate(Math.min(...startTimes)),
    endsOn: getSeoulDate(endTime),
    active: endTime > Date.now(),
    teamIds: [...new Set(games.flatMap((game) => [game.homeTeamId, game.awayTeamId]))],
    rules: { ...DEMO_RULES, playoffTeamCount },
  });
  await operator.call(createGamesCallable, {
    seasonId,
    games: games.map((game) => newGameSchema.parse(game)),
  });
}
