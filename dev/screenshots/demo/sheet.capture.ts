import {
  addSheetPhotos,
  enterGoals,
  fillEvent,
  getJersey,
  openSheetEditor,
  submitSheet,
} from '@tests/e2e/steps/sheet-steps';
import { readGame } from '@tests/support/result-fixtures';

import { getButton, getField, getRadio, getTab, getText } from '../../browser/app-page';
import { closeSheet, waitForSheetClose } from '../../browser/bottom-sheet';
import { DEMO_IDS, DEMO_LOGINS } from '../../demo/demo-league';
import { drawSampleSheetPhoto } from '../sample-sheet-photo';
import { scenario } from '../scenario';
import { findButton } from '../steps';

const GAME_ID = DEMO_IDS.games.awaitingSheet;
const OWN_TEAM_NAME = '아이스 아울스';

async function drawOwnSheetPhoto(): Promise<Buffer> {
  const game = await readGame(GAME_ID);
  return drawSampleSheetPhoto(game, game.homeTeam.name === OWN_TEAM_NAME ? game.homeTeam : game.awayTeam);
}

scenario('sheet entry', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.headCoach, `/games/${GAME_ID}`);
  await openSheetEditor(page, text);
  await device.captureScreen('sheet-editor-empty');
  await addSheetPhotos(page, 2, text, await drawOwnSheetPhoto());

  await getButton(page, text.sheet.goal.add).click();
  await fillEvent(page, { teamName: OWN_TEAM_NAME, jerseys: [17, 22, 9], digits: '412' });
  await device.captureTextSizes('sheet-goal');
  await getButton(page, text.sheet.goal.saveAndNext).click();
  await findButton(page, text.sheet.clock.title).click();
  await device.captureSheet('sheet-clock-mode');
  await fillEvent(page, { teamName: '목동 블리자드', period: '2P', jerseys: [91, 8], digits: '355' });
  await getButton(page, text.common.done).click();

  await getButton(page, text.sheet.penalty.add).click();
  await fillEvent(page, { teamName: OWN_TEAM_NAME, period: '2P', jerseys: [4], digits: '240' });
  await findButton(page, text.sheet.infraction.choose).click();
  await device.captureScreen('sheet-infraction');
  await getRadio(page, text.game.infractions.tripping).click();
  await waitForSheetClose(page);
  await device.captureTextSizes('sheet-penalty');
  await device.captureOffline('sheet-penalty');
  await getButton(page, text.common.done).click();

  await getButton(page, text.sheet.goalies.add.replace('{{teamName}}', OWN_TEAM_NAME)).click();
  await page.getByRole('dialog').waitFor();
  await device.captureScreen('sheet-goalie-line-empty');
  await getField(page, text.sheet.goalies.shotsAgainst).fill('24');
  await device.captureScreen('sheet-goalie-line');
  await closeSheet(page, text.common.save);
  await getRadio(page, text.sheet.ending.so).click();
  await getRadio(page, OWN_TEAM_NAME).click();
  await device.captureScreen('sheet-editor-ending');

  await getTab(page, text.sheet.tabs.lineup).click();
  await getRadio(page, OWN_TEAM_NAME).click();
  await getJersey(page, 9).click();
  await device.captureTextSizes('sheet-lineup');
  await getButton(page, text.sheet.lineup.edit.replace('{{name}}', '정하람')).click();
  await device.captureSheet('sheet-lineup-player');
  await getTab(page, text.sheet.tabs.record).click();
  await device.captureScreen('sheet-editor-row-error');
  await getButton(page, text.sheet.checkAndSubmit).click();
  await device.captureSheet('sheet-summary-blocked');

  await getTab(page, text.sheet.tabs.lineup).click();
  await getRadio(page, OWN_TEAM_NAME).click();
  await getJersey(page, 9).click();
  await getTab(page, text.sheet.tabs.record).click();
  await device.captureTextSizes('sheet-editor');
  await getButton(page, text.common.photos.remove.replace('{{number}}', '1')).click();
  await device.captureSheet('sheet-photo-removal');
  await getButton(page, text.sheet.checkAndSubmit).click();
  await device.captureTextSizes('sheet-summary');
});

scenario('a draft that is queued offline', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.headCoach);
  await findButton(page, text.draft.tasks.returned).click();
  await getText(page, text.sheet.returnNote).waitFor();
  await device.captureScreen('sheet-editor-returned');
  await device.goBack();

  await device.openLink(`/games/${GAME_ID}`);
  await openSheetEditor(page, text);
  await getButton(page, text.sheet.goal.add).click();
  await device.captureScreen('sheet-goal-no-photo');
  await getButton(page, text.common.done).click();
  await addSheetPhotos(page, 2, text, await drawOwnSheetPhoto());
  await getButton(page, text.sheet.checkAndSubmit).click();
  await device.captureSheet('sheet-summary-photos-only');
  await enterGoals(page, [{ teamName: OWN_TEAM_NAME, jerseys: [17, 22], digits: '412' }], text);
  await device.goBack();
  await device.captureScreen('draft-editing');
  await getButton(page, text.draft.discard.open).click();
  await device.captureSheet('draft-discard');

  // The connection stays off until the browser closes, so the server never receives the sheet.
  await getButton(page, text.draft.edit).click();
  await page.context().setOffline(true);
  await submitSheet(page, text);
  await getText(page, text.sheet.summary.queued).waitFor({ state: 'hidden' });
  await device.captureScreen('draft-queued');
});
