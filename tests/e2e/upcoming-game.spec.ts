import { Timestamp } from 'firebase-admin/firestore';

import { getRadio, getText } from '@dev/browser/app-page';
import { DAY_MS, parseSeoulTime } from '@domain/time/seoul-time';
import { collections } from '@functions/lib/collections';
import { insertMatchup } from '@tests/support/fixtures';

import { expect, test } from './app-test';
import { shareAsText } from './steps/device-steps';

const STARTS_AT = parseSeoulTime('2099-03-07', '22:30');

test('attendance: a goalie’s answer on Home clears the staff’s warning', async ({ openApp }) => {
  const { game, home } = await insertMatchup({ startsAt: STARTS_AT });
  const staffPage = await openApp(home.headCoach, `/games/${game.id}`);
  const warning = getText(staffPage, 'No goalie has said they are going.');
  await expect(warning).toBeVisible();
  const goaliePage = await openApp(home.goalie);

  await getRadio(goaliePage, 'Going').click();

  await expect(getText(goaliePage, /1 going · 1 goalie$/)).toBeVisible();
  await expect(getText(staffPage, 'No answer 4')).toBeVisible();
  await expect(warning).toBeHidden();
});

test('attendance: a moved game asks again', async ({ openApp }) => {
  const { game, home } = await insertMatchup({ startsAt: STARTS_AT });
  const page = await openApp(home.center);
  await getRadio(page, 'Going').click();
  await expect(getText(page, /1 going/)).toBeVisible();

  await collections.games.doc(game.id).update({ startsAt: Timestamp.fromMillis(STARTS_AT + DAY_MS) });

  await expect(getText(page, 'The game has moved. Please answer again.')).toBeVisible();
  await expect(getText(page, /0 going/)).toBeVisible();
});

test('a result is shared as plain lines of text', async ({ openApp }) => {
  const { game, home } = await insertMatchup({
    startsAt: parseSeoulTime('2027-01-02', '22:30'),
    status: 'final',
    homeScore: 3,
    awayScore: 2,
    decidedIn: 'ot',
  });
  const page = await openApp(home.center, `/games/${game.id}`);
  const sharedText = await shareAsText(page);

  expect(sharedText).toBe(
    '[Seoul Club League] Winter\nIce Owls 3 : 2 Blizzard (Final/OT)\nSat, Jan 2, 22:30 · Mokdong Ice Rink',
  );
});
