import { randomUUID } from 'node:crypto';

import { getButton, getRadio, getTab } from '@dev/browser/app-page';
import { createAccount } from '@dev/emulator/accounts';
import { DAY_MS } from '@domain/time/seoul-time';
import { collections } from '@functions/lib/collections';
import { buildTeam } from '@tests/support/builders';
import { insertGame, insertMembership, insertSeason, insertTeam } from '@tests/support/fixtures';
import { insertRankedSeason } from '@tests/support/playoff-fixtures';

import { expect, test } from './app-test';
import { shareAsText } from './steps/device-steps';

const GOALIE_NAMES = [
  '문지호',
  '김민수',
  '이준서',
  '박민수',
  '한지우',
  '오세진',
  '서주원',
  '권나윤',
  '백승민',
  'Matt Dalton',
];

test('acceptance 8: a name search lists only the matching goalies of the save ranking', async ({
  openApp,
}) => {
  const season = await insertSeason([await insertTeam()]);
  const goalies = GOALIE_NAMES.map((displayName, index) => [
    randomUUID(),
    { displayName, photoKey: null, gamesPlayed: 3, gamesInGoal: 3, shotsAgainst: 90, saves: 80 - index },
  ]);
  const skater = { displayName: '최민수', photoKey: null, gamesPlayed: 3, goals: 2 };
  await collections.leaderboards.doc(season.id).update('players', { ...Object.fromEntries(goalies), skater });
  const page = await openApp(await createAccount(), `/seasons/${season.id}`);
  const rows = getButton(page, /^Rank \d+, /);
  await getTab(page, 'Leaders').click();
  await getRadio(page, 'Saves').click();
  await expect(rows).toHaveCount(10);

  await page.getByRole('searchbox').fill('민 수');
  await expect(rows).toHaveCount(2);
  await expect(getButton(page, /^Rank 2, 김민수, Saves 79/)).toBeVisible();
  await expect(getButton(page, /^Rank 4, 박민수, Saves 77/)).toBeVisible();

  await page.getByRole('searchbox').fill('ㅁㅈㅎ');
  await expect(rows).toHaveText([/문지호/]);

  await page.getByRole('searchbox').fill('TTDAL');
  await expect(rows).toHaveText([/Matt Dalton/]);
});

test('the standings explain their rules', async ({ openApp }) => {
  const season = await insertRankedSeason();
  const page = await openApp(await createAccount(), `/seasons/${season.id}`);

  await getButton(page, 'How teams are ranked').click();

  await expect(page.getByRole('dialog')).toContainText(/Regulation win2.*1Wins2Goal difference3Goals for/);
});

test('the standings are shared as plain lines of text', async ({ openApp }) => {
  const season = await insertRankedSeason();
  const page = await openApp(await createAccount(), `/seasons/${season.id}`);

  const sharedText = await shareAsText(page);

  expect(sharedText).toContain('1. Owls · 6 PTS (3W 0L)\n2. Bears · 4 PTS (2W 1L)');
});

test('the schedule splits games into Upcoming, Awaiting result and Final', async ({ openApp }) => {
  const { id: seasonId } = await insertSeason([await insertTeam()]);
  const startsAt = Date.now() - DAY_MS;
  const result = { status: 'final', homeScore: 1, awayScore: 0, decidedIn: 'reg' } as const;
  await Promise.all([
    insertGame({ seasonId }),
    insertGame({ seasonId, homeTeam: buildTeam({ name: 'Cancelled' }), status: 'cancelled' }),
    insertGame({ seasonId, homeTeam: buildTeam({ name: 'Early sheet' }), status: 'awaiting_review' }),
    insertGame({ seasonId, homeTeam: buildTeam({ name: 'No sheet' }), startsAt }),
    insertGame({ seasonId, homeTeam: buildTeam({ name: 'Published' }), startsAt, ...result }),
  ]);
  const page = await openApp(await createAccount(), `/seasons/${seasonId}`);
  const games = getButton(page, /Blizzard/);

  await getTab(page, 'Schedule').click();

  await expect(games).toHaveCount(2);
  await getRadio(page, 'Awaiting result').click();
  await expect(games).toHaveText([/Early sheet/, /No sheet/]);
  await getRadio(page, 'Final').click();
  await expect(games).toHaveText([/Published/]);
});

test('"My teams" filters the schedule', async ({ openApp }) => {
  const player = await createAccount();
  const ownTeam = await insertTeam({ name: 'Own' });
  await insertMembership(ownTeam, player);
  const { id: seasonId } = await insertSeason([ownTeam]);
  await Promise.all([insertGame({ seasonId, homeTeam: ownTeam }), insertGame({ seasonId })]);
  const page = await openApp(player, `/seasons/${seasonId}`);
  const games = getButton(page, /Blizzard/);
  await getTab(page, 'Schedule').click();
  await expect(games).toHaveCount(2);

  await getRadio(page, 'My teams').click();

  await expect(games).toHaveText([/Own/]);
});
