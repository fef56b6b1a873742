import type { Page } from '@playwright/test';

import { getButton, getField, getRadio, getTab, getText } from '@dev/browser/app-page';
import { PREVIEW_URL } from '@dev/browser/playwright-settings';
import { publishOperatorSheetCallable } from '@domain/sheet/callables';
import { assembleSheetContent } from '@domain/sheet/sheet-documents';
import { collections } from '@functions/lib/collections';
import { insertAttendance, insertMatchup } from '@tests/support/fixtures';
import {
  buildContent,
  buildOperatorSheetInput,
  insertParticipants,
  insertStartedGame,
  readGame,
} from '@tests/support/result-fixtures';

import { expect, test } from './app-test';
import { readDeviceStorage } from './steps/device-steps';
import {
  addSheetPhotos,
  enterGoalieLine,
  enterGoals,
  enterPenalty,
  getJersey,
  openSheetEditor,
  publishSheet,
  submitSheet,
} from './steps/sheet-steps';

const THREE_GOALS = [
  { jerseys: [17, 22, 4], digits: '412' },
  { teamName: 'Blizzard', period: '2P', jerseys: [22], digits: '355' },
  { teamName: 'Ice Owls', period: '3P', jerseys: [22, 17], digits: '1347' },
];

/** A phone has the bundle installed, so the test runner serves it while the browser itself has no network. */
async function restartOffline(page: Page): Promise<void> {
  // Chromium treats a fulfilled document as a public site, which needs this permission to reach the emulators.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${PREVIEW_URL}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
  await page.goto('/');
}

async function reconnectAndWaitForSend(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await expect(getText(page, 'Sheet submitted for review.')).toBeVisible();
}

/** Every stored revision of the game, each with all of the game's events. */
async function readSheets(gameId: string) {
  const events = (await collections.events(gameId).get()).docs.map((event) => event.data());
  const sheets = (await collections.sheets(gameId).get()).docs.map((sheet) => sheet.data());
  return sheets.map((sheet) => ({
    ...assembleSheetContent(sheet, events),
    photoCount: sheet.photoKeys.length,
  }));
}

for (const isRestarted of [false, true]) {
  const variant = isRestarted ? ', after a restart while queued' : '';

  test(`acceptance 12: a draft submitted offline is queued and uploads when back online${variant}`, async ({
    openApp,
  }) => {
    const { game, home } = await insertMatchup();
    const page = await openApp(home.headCoach, `/games/${game.id}`);
    await openSheetEditor(page);
    await getButton(page, 'Add goal').waitFor();
    await page.context().setOffline(true);

    await addSheetPhotos(page, 2);
    await enterGoals(page, THREE_GOALS);
    await submitSheet(page);
    await expect(getButton(page, 'View draft')).toBeVisible();
    if (isRestarted) await restartOffline(page);

    await expect(getText(page, 'Sheet queued')).toBeVisible();
    expect(await readSheets(game.id)).toEqual([]);

    await reconnectAndWaitForSend(page);

    await expect(getText(page, 'Sheet queued')).toHaveCount(0);
    expect((await readGame(game.id)).status).toBe('awaiting_review');
    expect(await readSheets(game.id)).toMatchObject([
      { photoCount: 2, goals: [{ timeSec: 252 }, { timeSec: 235 }, { timeSec: 827 }] },
    ]);
  });
}

test('a whole sheet is entered after an offline cold start, without having opened the game', async ({
  openApp,
}) => {
  const { game, home, away } = await insertMatchup();
  await insertAttendance(game, home.team, home.defender, 'not_going');
  const page = await openApp(home.headCoach);
  for (const cachedText of ['OWL Goalie', 'BLZ Goalie', 'periodLengthSec', 'not_going']) {
    await expect.poll(() => readDeviceStorage(page)).toContain(cachedText);
  }

  await restartOffline(page);
  await getButton(page, /^Submit the game sheet/).click();
  await addSheetPhotos(page, 1);
  await getTab(page, 'Lineup').click();
  await expect(getJersey(page, 4)).not.toBeChecked();
  await getButton(page, 'Change jersey or position of OWL Winger').click();
  await getField(page, 'Jersey number').fill('88');
  await getButton(page, 'Save').click();
  await getTab(page, 'Game record').click();
  await enterGoals(page, [
    { jerseys: [88, 17], digits: '412' },
    { teamName: 'Blizzard', jerseys: [17], digits: '900' },
  ]);
  await enterPenalty(page, { teamName: 'Blizzard', jersey: 4, digits: '1500', infraction: 'Hooking' });
  await enterGoalieLine(page, 'Ice Owls', 25);
  await getRadio(page, 'Shootout').click();
  await getRadio(page, 'Ice Owls').click();
  await submitSheet(page);
  await reconnectAndWaitForSend(page);

  expect(await readSheets(game.id)).toMatchObject([
    {
      photoCount: 1,
      lineup: expect.arrayContaining([expect.objectContaining({ playerId: home.winger.userId, jersey: 88 })]),
      goals: [
        { scorerId: home.winger.userId, assist1Id: home.center.userId },
        { scorerId: away.center.userId },
      ],
      penalties: [{ playerId: away.defender.userId, timeSec: 900, infraction: 'hooking', minutes: 2 }],
      goalieLines: [{ playerId: home.goalie.userId, shotsAgainst: 25, goalsAgainst: 1 }],
      decidedIn: 'so',
      shootoutWinnerTeamId: home.team.id,
    },
  ]);
});

test('an operator corrects a final game with a reason', async ({ openApp }) => {
  const participants = await insertParticipants();
  const game = await insertStartedGame(participants);
  await participants.operator.call(
    publishOperatorSheetCallable,
    buildOperatorSheetInput(game, buildContent(participants, 2, 1)),
  );
  const page = await openApp(participants.operator, `/games/${game.id}`);

  await getButton(page, 'Manage game').click();
  await getButton(page, 'Correct result').click();
  await getButton(page, 'Remove Goal 1').click();
  await enterGoals(page, [{ teamName: 'Blizzard', period: '3P', jerseys: [22], digits: '1000' }]);
  await publishSheet(page, 'The first goal was Blizzard’s.');

  await getTab(page, 'Sheet').click();
  await expect(getText(page, 'Result corrected')).toBeVisible();
  await expect(getText(page, 'The first goal was Blizzard’s.')).toBeVisible();
  const standings = (await collections.standings.doc(game.seasonId).get()).data();
  expect(standings?.results[game.id]).toMatchObject({ homeScore: 1, awayScore: 2 });
});
