import { LIMITS } from '@domain/limits';
import { buildMembershipId } from '@domain/team/membership';
import { collections } from '@functions/lib/collections';
import {
  addSheetPhotos,
  enterGoals,
  fillEvent,
  openSheetEditor,
  submitSheet,
} from '@tests/e2e/steps/sheet-steps';

import { insertForwards, insertGameFixture, LONG_GAME_NAMES, USUAL_GAME_NAMES } from './game-fixtures';
import { isolatedScenario } from './isolated-scenario';
import { LONG_NAMES } from './long-names';
import { getButton, getTab, getText } from '../../browser/app-page';
import { closeSheet } from '../../browser/bottom-sheet';
import { getEmulatorFunctionUrl } from '../../emulator/settings';
import { drawSampleSheetPhoto } from '../sample-sheet-photo';
import { findButton } from '../steps';

/** With the head coach, they fill a lineup. */
const LONG_FORWARD_NAMES = Array.from({ length: LIMITS.sheet.playerCountPerTeam - 1 }, (_, index) =>
  index % 2 === 0 ? LONG_NAMES.englishPlayer : LONG_NAMES.koreanPlayer,
);

isolatedScenario('sheet entry with a full lineup and long names', async ({ device }) => {
  const { page, text } = device;
  const { game, homeTeam, headCoach } = await insertGameFixture(LONG_GAME_NAMES);
  await insertForwards(homeTeam, LONG_FORWARD_NAMES);
  await device.openApp(headCoach, `/games/${game.id}`);
  await openSheetEditor(page, text);
  await addSheetPhotos(page, 1, text, await drawSampleSheetPhoto(game, homeTeam));
  await enterGoals(page, [{ jerseys: [1, 2, 3], digits: '412' }], text);

  await getButton(page, text.sheet.goal.add).click();
  await fillEvent(page, { jerseys: [2, 3], digits: '1501' });
  await getButton(page, text.sheet.goal.saveAndNext).click();
  await device.captureScreen('sheet-goal-long-names');
  await getButton(page, text.common.done).click();
  await device.captureScreen('sheet-goal-unfinished');
  await closeSheet(page, text.sheet.entry.finishLater);
  await device.captureScreen('sheet-editor-long-names');
  await getTab(page, text.sheet.tabs.lineup).click();
  await device.captureScreen('sheet-lineup-long-names');
  await getTab(page, text.sheet.tabs.record).click();
  await getButton(page, text.sheet.penalty.add).click();
  await device.captureOffline('sheet-penalty-long-names');
});

isolatedScenario('a draft that the server refuses', async ({ device: { page, text, ...device } }) => {
  const { game, homeTeam, headCoach } = await insertGameFixture(USUAL_GAME_NAMES);
  await insertForwards(homeTeam, ['김도윤', '이준서']);
  await device.openApp(headCoach, `/games/${game.id}`);
  await openSheetEditor(page, text);
  await addSheetPhotos(page, 2, text, await drawSampleSheetPhoto(game, homeTeam));
  await enterGoals(page, [{ jerseys: [1, 2], digits: '412' }], text);

  // The first photo uploads and the second stalls.
  const mediaUrl = getEmulatorFunctionUrl('media');
  await page.route(mediaUrl, () => undefined);
  await page.route(mediaUrl, (route) => route.continue(), { times: 1 });
  await submitSheet(page, text);
  await page.getByRole('progressbar').and(page.locator('[aria-valuenow="33"]')).waitFor();
  await device.captureScreen('draft-uploading');

  await collections.games.doc(game.id).update({ status: 'cancelled' });
  await page.unrouteAll();
  await device.openApp(null);
  await getText(page, text.draft.statuses.refused).waitFor();
  await getText(page, text.errors.game_cancelled).waitFor({ state: 'hidden' });
  await device.captureScreen('draft-refused');
  await findButton(page, text.draft.statuses.refused).click();
  await device.captureScreen('draft-read-only');

  await page.evaluate((key) => localStorage.setItem(key, '{'), `draft:${headCoach.userId}:${game.id}_staff`);
  await device.openApp(null);
  await getText(page, text.draft.unreadable.title).waitFor();
  await device.captureScreen('draft-unreadable');
});

isolatedScenario('a game that changes during sheet entry', async ({ device: { page, text, ...device } }) => {
  const { game, homeTeam, headCoach } = await insertGameFixture(USUAL_GAME_NAMES);
  const gameReference = collections.games.doc(game.id);
  await device.openApp(headCoach, `/games/${game.id}`);
  await openSheetEditor(page, text);
  await getButton(page, text.sheet.goal.add).waitFor();
  await gameReference.update({ status: 'awaiting_review' });
  await getText(page, text.sheet.underReview).waitFor();
  await device.captureScreen('sheet-editor-under-review');
  await gameReference.update({ status: 'cancelled' });
  await getText(page, text.sheet.closed).waitFor();
  await device.captureScreen('sheet-editor-closed');

  const membershipReference = collections.memberships.doc(buildMembershipId(homeTeam.id, headCoach.userId));
  await membershipReference.update({ role: 'player' });
  await getText(page, text.common.errorTitles.noPermission).waitFor();
  await device.captureScreen('sheet-editor-no-permission');

  await membershipReference.update({ role: 'head_coach' });
  await gameReference.update({ status: 'scheduled' });
  await addSheetPhotos(page, 1, text, await drawSampleSheetPhoto(game, homeTeam));
  await gameReference.update({ sheetId: 'newer-sheet' });
  await getText(page, text.sheet.stale.title).waitFor();
  await device.captureScreen('sheet-editor-stale');
});
