import { buildMembershipId } from '@domain/team/membership';
import { collections } from '@functions/lib/collections';
import type { Locator, Page } from '@playwright/test';
import {
  addSheetPhotos,
  enterGoals,
  fillEvent,
  getJersey,
  openSheetEditor,
  submitSheet,
} from '@tests/e2e/steps/sheet-steps';

import { scenario } from './scenario';
import { BLIZZARD, ICE_OWLS, insertSheetGame, LARGEST_TEAM } from './sheet-fixtures';
import { getButton, getField, getRadio, getTab, getText } from '../browser/app-page';
import { closeSheet, waitForSheetClose } from '../browser/bottom-sheet';
import { DEMO_IDS, DEMO_LOGINS } from '../demo/demo-league';
import { getEmulatorFunctionUrl } from '../emulator/settings';

function findButton(page: Page, partialName: string): Locator {
  return page.getByRole('button', { name: partialName });
}

scenario(
  'sheet entry',
  async ({ device: { page, text, openApp, captureScreen, captureSheet, captureOffline } }) => {
    const { game, coach, photo } = await insertSheetGame(ICE_OWLS, BLIZZARD);
    await openApp(coach);
    await findButton(page, text.draft.tasks.unreported).click();
    await captureScreen('sheet-editor-empty');
    await addSheetPhotos(page, 2, text, photo);

    await getButton(page, text.sheet.goal.add).click();
    await fillEvent(page, { jerseys: [17, 22, 9], digits: '412' });
    await captureScreen('sheet-goal');
    await getButton(page, text.sheet.goal.saveAndNext).click();
    await findButton(page, text.sheet.clock.title).click();
    await captureSheet('sheet-clock-mode');
    await fillEvent(page, { teamName: BLIZZARD.name, period: '2P', jerseys: [91, 8], digits: '355' });
    await getButton(page, text.common.done).click();

    await getButton(page, text.sheet.penalty.add).click();
    await fillEvent(page, { period: '2P', jerseys: [4], digits: '240' });
    await findButton(page, text.sheet.infraction.choose).click();
    await captureScreen('sheet-infraction');
    await getRadio(page, text.game.infractions.tripping).click();
    await waitForSheetClose(page);
    await captureOffline('sheet-penalty');
    await getButton(page, text.common.done).click();

    await getButton(page, text.sheet.goalies.add.replace('{{teamName}}', ICE_OWLS.name)).click();
    await getField(page, text.sheet.goalies.shotsAgainst).fill('24');
    await captureScreen('sheet-goalie-line');
    await closeSheet(page, text.common.save);
    await getRadio(page, text.sheet.ending.so).click();
    await getRadio(page, ICE_OWLS.name).click();
    await captureScreen('sheet-editor-ending');

    await getTab(page, text.sheet.tabs.lineup).click();
    await getJersey(page, 9).click();
    await captureScreen('sheet-lineup');
    await getButton(page, text.sheet.lineup.edit.replace('{{name}}', '정하람')).click();
    await captureSheet('sheet-lineup-player');
    await getTab(page, text.sheet.tabs.record).click();
    await captureScreen('sheet-editor-row-error');
    await getButton(page, text.sheet.checkAndSubmit).click();
    await captureSheet('sheet-summary-blocked');

    await getTab(page, text.sheet.tabs.lineup).click();
    await getJersey(page, 9).click();
    await getTab(page, text.sheet.tabs.record).click();
    await captureScreen('sheet-editor');
    await getButton(page, text.sheet.checkAndSubmit).click();
    await captureSheet('sheet-summary');

    await collections.games.doc(game.id).update({ sheetId: 'newer-sheet' });
    await getText(page, text.sheet.stale.title).waitFor();
    await captureScreen('sheet-editor-stale');
    await getButton(page, text.common.photos.remove.replace('{{number}}', '1')).click();
    await captureScreen('sheet-photo-removal');
  },
);

scenario(
  'sheet entry with 30 players and long names',
  async ({ device: { page, text, openApp, captureScreen, captureOffline } }) => {
    const { coach, photo } = await insertSheetGame(LARGEST_TEAM, {
      ...LARGEST_TEAM,
      name: 'Seoul Metropolitan Polar Bears',
    });
    await openApp(coach);
    await findButton(page, text.draft.tasks.unreported).click();
    await addSheetPhotos(page, 1, text, photo);
    await enterGoals(page, [{ jerseys: [2, 5, 8], digits: '412' }], text);

    await getButton(page, text.sheet.goal.add).click();
    await fillEvent(page, { jerseys: [2, 3], digits: '1501' });
    await getButton(page, text.sheet.goal.saveAndNext).click();
    await captureScreen('sheet-goal-long-names');
    await getButton(page, text.common.done).click();
    await captureScreen('sheet-goal-unfinished');
    await closeSheet(page, text.sheet.entry.finishLater);
    await captureScreen('sheet-editor-long-names');
    await getButton(page, text.sheet.penalty.add).click();
    await captureOffline('sheet-penalty-long-names');
  },
);

scenario('draft states', async ({ device: { page, text, openApp, captureScreen, captureSheet } }) => {
  const { game, coach, photo } = await insertSheetGame(ICE_OWLS, BLIZZARD);
  await openApp(coach, `/games/${game.id}`);
  await openSheetEditor(page, text);
  await addSheetPhotos(page, 2, text, photo);
  await getButton(page, text.sheet.checkAndSubmit).click();
  await captureSheet('sheet-summary-photos-only');
  await enterGoals(page, [{ jerseys: [17, 22], digits: '412' }], text);
  await getButton(page, text.common.back).click();
  await captureScreen('draft-editing');
  await getButton(page, text.draft.discard.open).click();
  await captureScreen('draft-discard');
  await closeSheet(page, text.common.cancel);

  await getButton(page, text.draft.edit).click();
  await page.context().setOffline(true);
  await submitSheet(page, text);
  await getText(page, text.sheet.summary.queued).waitFor({ state: 'hidden' });
  await captureScreen('draft-queued');

  const mediaUrl = getEmulatorFunctionUrl('media');
  await page.route(mediaUrl, () => undefined);
  await page.route(mediaUrl, (route) => route.continue(), { times: 1 });
  await page.context().setOffline(false);
  await page.getByRole('progressbar').and(page.locator('[aria-valuenow="33"]')).waitFor();
  await captureScreen('draft-uploading');

  await collections.games.doc(game.id).update({ status: 'cancelled' });
  await page.unrouteAll();
  await page.goto('/');
  await getText(page, text.draft.statuses.refused).waitFor();
  await getText(page, text.errors.game_cancelled).waitFor({ state: 'hidden' });
  await captureScreen('draft-refused');
  await findButton(page, text.draft.statuses.refused).click();
  await captureScreen('draft-read-only');

  await page.evaluate((key) => localStorage.setItem(key, '{'), `draft:${coach.userId}:${game.id}_staff`);
  await page.goto('/');
  await getText(page, text.draft.unreadable.title).waitFor();
  await captureScreen('draft-unreadable');
});

scenario('sheet editor without access', async ({ device: { page, text, openApp, captureScreen } }) => {
  const { game, coach } = await insertSheetGame(ICE_OWLS, BLIZZARD);
  await openApp(coach);
  await findButton(page, text.draft.tasks.unreported).click();
  await getButton(page, text.sheet.goal.add).click();
  await captureScreen('sheet-goal-no-photo');
  await getButton(page, text.common.done).click();

  await collections.games.doc(game.id).update({ status: 'cancelled' });
  await getText(page, text.sheet.closed).waitFor();
  await captureScreen('sheet-editor-closed');
  await collections.memberships
    .doc(buildMembershipId(game.homeTeamId, coach.userId))
    .update({ role: 'player' });
  await getText(page, text.common.errorTitles.noPermission).waitFor();
  await captureScreen('sheet-editor-no-permission');
});

scenario('returned sheet', async ({ device: { page, text, openApp, captureScreen } }) => {
  await openApp(DEMO_LOGINS.headCoach);
  await findButton(page, text.draft.tasks.returned).click();
  await getText(page, text.sheet.returnNote).waitFor();
  await captureScreen('sheet-editor-returned');
});

scenario(
  'operator correction',
  async ({ device: { page, text, openApp, captureScreen, captureLoadStates } }) => {
    async function openCorrection(): Promise<void> {
      await getButton(page, text.review.actions.manage).click();
      await closeSheet(page, text.review.actions.correct);
    }

    await openApp(DEMO_LOGINS.operator, `/games/${DEMO_IDS.games.finalOvertime}`);
    await openCorrection();
    await captureScreen('sheet-correction');
    await getButton(page, text.sheet.checkAndPublish).click();
    await captureScreen('sheet-correction-summary');

    const { game } = await insertSheetGame(ICE_OWLS, BLIZZARD);
    await openApp(null, `/games/${game.id}`);
    await getButton(page, text.review.actions.manage).click();
    await captureLoadStates('sheet-editor', () => closeSheet(page, text.review.actions.enterResult));
  },
);
