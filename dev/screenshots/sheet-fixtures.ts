import type { Game } from '@domain/game/types';
import {
  buildGoal,
  buildGoalieLine,
  buildPenalty,
  buildSheetContent,
  buildTeamLineup,
} from '@domain/sheet/test-builders';
import type { Team } from '@domain/team/types';
import { DAY_MS, getSeoulDate, parseSeoulTime } from '@domain/time/seoul-time';
import { collections } from '@functions/lib/collections';
import { buildMembership } from '@tests/support/builders';
import { insertGame, insertMembership, insertSeason, insertTeam } from '@tests/support/fixtures';

import { drawSheetPhoto } from '../demo/draw-sheet-photo';
import { type Account, createAccount } from '../emulator/accounts';

type TeamDefinition = { name: string; shortName: string; namesByJersey: Record<number, string> };

const GOALIE_JERSEY = 31;

export const ICE_OWLS: TeamDefinition = {
  name: '아이스 아울스',
  shortName: 'OWL',
  namesByJersey: {
    4: '정하람',
    7: '윤태오',
    9: '최민재',
    11: '강서준',
    13: '임시우',
    17: '김도윤',
    19: '송유찬',
    22: '이준서',
    27: '배건우',
    31: '문지호',
    44: '신재이',
    55: '황도현',
    71: '조은호',
    88: '남궁현',
  },
};

export const BLIZZARD: TeamDefinition = {
  name: '목동 블리자드',
  shortName: 'BLZ',
  namesByJersey: { 5: '서주원', 8: '오세진', 12: '권나윤', 21: '백승민', 31: '유태양', 91: '한지우' },
};

export const LARGEST_TEAM: TeamDefinition = {
  name: '인천 송도국제도시 블랙이글즈 아이스하키 클럽',
  shortName: '블랙이글즈',
  namesByJersey: Object.fromEntries(
    Array.from({ length: 30 }, (_, index) => [
      index + 2,
      ['Alexander Montgomery-Smith', '남궁민수', '김민수'][index % 3] ?? '',
    ]),
  ),
};

async function insertDefinedTeam({ name, shortName, namesByJersey }: TeamDefinition): Promise<Team> {
  const team = await insertTeam({ name, shortName });
  for (const [jerseyText, displayName] of Object.entries(namesByJersey)) {
    const jersey = Number(jerseyText);
    const position = jersey === GOALIE_JERSEY ? 'G' : 'F';
    const membership = buildMembership({ team, jersey, position, user: { displayName, photoKey: null } });
    await collections.memberships.doc(membership.id).create(membership);
  }
  return team;
}

/** Inserts last night's game, and returns it with the home team's head coach and a photo of its paper sheet. */
export async function insertSheetGame(
  home: TeamDefinition,
  away: TeamDefinition,
): Promise<{ game: Game; coach: Account; photo: Buffer }> {
  const [homeTeam, awayTeam] = await Promise.all([insertDefinedTeam(home), insertDefinedTeam(away)]);
  const coach = await createAccount({ displayName: '박성호' });
  await insertMembership(homeTeam, coach, { role: 'head_coach' });
  const season = await insertSeason([homeTeam, awayTeam], {
    leagueName: '주말 친선리그',
    name: '겨울',
    active: false,
  });
  const startsAt = parseSeoulTime(getSeoulDate(Date.now() - DAY_MS), '22:30');
  const game = await insertGame({
    seasonId: season.id,
    homeTeam,
    awayTeam,
    startsAt,
    rink: '목동 아이스링크',
  });

  const teamId = homeTeam.id;
  const paperContent = buildSheetContent({
    lineup: buildTeamLineup(teamId),
    goals: [
      buildGoal({ teamId, assist1Id: `${teamId}-winger` }),
      buildGoal({ teamId, period: 3, timeSec: 827 }),
    ],
    penalties: [buildPenalty({ teamId })],
    goalieLines: [buildGoalieLine({ teamId })],
  });
  return { game, coach, photo: await drawSheetPhoto(game, paperContent, homeTeam) };
}
