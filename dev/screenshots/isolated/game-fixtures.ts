import type { Game } from '@domain/game/types';
import type { Season } from '@domain/season/types';
import type { Team } from '@domain/team/types';
import { DAY_MS, getSeoulDate, parseSeoulTime } from '@domain/time/seoul-time';
import { collections } from '@functions/lib/collections';
import { buildMembership } from '@tests/support/builders';
import { insertGame, insertMembership, insertSeason, insertTeam } from '@tests/support/fixtures';

import { LONG_NAMES } from './long-names';
import { type Account, createAccount } from '../../emulator/accounts';

type GameNames = {
  homeTeam: Partial<Team>;
  awayTeam: Partial<Team>;
  season: Partial<Season>;
  rink: string;
  headCoach: string;
};

type GameFixture = { game: Game; season: Season; homeTeam: Team; awayTeam: Team; headCoach: Account };

export const USUAL_GAME_NAMES: GameNames = {
  homeTeam: { name: '아이스 아울스', shortName: 'OWL' },
  awayTeam: { name: '목동 블리자드', shortName: 'BLZ' },
  season: { leagueName: '서울 클럽리그', name: '겨울 시즌' },
  rink: '목동 아이스링크',
  headCoach: '박성호',
};

export const LONG_GAME_NAMES: GameNames = {
  homeTeam: LONG_NAMES.koreanTeam,
  awayTeam: LONG_NAMES.englishTeam,
  season: LONG_NAMES.season,
  rink: LONG_NAMES.rink,
  headCoach: LONG_NAMES.englishPlayer,
};

/** Inserts two teams, the home team's head coach, their season, and a game `dayOffset` days from today. */
export async function insertGameFixture(names: GameNames, dayOffset = -1): Promise<GameFixture> {
  const homeTeam = await insertTeam(names.homeTeam);
  const awayTeam = await insertTeam(names.awayTeam);
  const headCoach = await createAccount({
    displayName: names.headCoach,
    jersey: 88,
    position: 'D',
    hand: 'R',
  });
  await insertMembership(homeTeam, headCoach, { role: 'head_coach' });
  const season = await insertSeason([homeTeam, awayTeam], names.season);
  const startsAt = parseSeoulTime(getSeoulDate(Date.now() + dayOffset * DAY_MS), '22:30');
  const game = await insertGame({ seasonId: season.id, homeTeam, awayTeam, startsAt, rink: names.rink });
  return { game, season, homeTeam, awayTeam, headCoach };
}

/** Adds forwards without accounts, with the jerseys 1, 2 and so on. */
export async function insertForwards(team: Team, displayNames: string[]): Promise<void> {
  for (const [index, displayName] of displayNames.entries()) {
    const user = { displayName, photoKey: null };
    const membership = buildMembership({ team, jersey: index + 1, position: 'F', user });
    await collections.memberships.doc(membership.id).create(membership);
  }
}
