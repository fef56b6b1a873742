import { getButton, getField, getRadio, getTab, getText } from '../../browser/app-page';
import { closeSheet } from '../../browser/bottom-sheet';
import { openOperatorConsole } from '../../browser/navigation';
import { DEMO_IDS, DEMO_LOGINS } from '../../demo/demo-league';
import { scenario } from '../scenario';
import { findButton, findRow } from '../steps';

scenario('the operator console and a new season', async ({ device: { page, text, ...device } }) => {
  const { operator } = text;
  await device.openApp(DEMO_LOGINS.operator);
  await device.captureLoadStates('operator-console', () => openOperatorConsole(page, text));
  await device.captureTextSizes('operator-console');
  await device.captureOffline('operator-console');
  await getButton(page, operator.league.create).click();
  await device.captureSheet('operator-league-sheet');
  await findButton(page, operator.league.rename).click();
  await device.captureSheet('operator-league-rename-sheet');

  await findButton(page, operator.season.create).click();
  await device.captureTextSizes('operator-season-form');
  await getButton(page, operator.teams.choose).click();
  for (const index of [0, 1, 3]) await page.getByRole('checkbox').nth(index).click();
  await device.captureScreen('operator-team-picker');
  await page.getByRole('searchbox').fill('zzz');
  await device.captureScreen('operator-team-picker-no-match');
  await closeSheet(page, text.common.done);
  await getField(page, operator.rules.periodMinutes).fill('90');
  await getButton(page, operator.season.submit).click();
  await getText(page, operator.season.invalid).waitFor();
  await getField(page, operator.rules.forfeitScore).scrollIntoViewIfNeeded();
  await device.captureScreen('operator-season-form-invalid');
  await getText(page, operator.rules.playoffLineHint).scrollIntoViewIfNeeded();
  await device.captureScreen('operator-season-form-tie-breakers');
});

scenario('season management', async ({ device: { page, text, ...device } }) => {
  const { operator } = text;
  await device.openApp(DEMO_LOGINS.operator);
  await openOperatorConsole(page, text);
  await device.captureLoadStates('operator-season', () => findButton(page, '디비전 2').click());
  await device.captureTextSizes('operator-season-games');
  await device.captureOffline('operator-season-games');

  await getTab(page, operator.admin.tabs.season).click();
  await device.captureTextSizes('operator-season-settings');
  await findRow(page, operator.rebuild.action).click();
  await device.captureSheet('operator-rebuild-confirm');
  await findRow(page, operator.season.edit).click();
  await device.captureScreen('operator-season-edit');
  await getButton(page, operator.teams.choose).scrollIntoViewIfNeeded();
  await device.captureScreen('operator-season-edit-teams');
  await device.goBack();

  await getTab(page, operator.admin.tabs.adjustments).click();
  await device.captureScreen('operator-adjustments');
  await getButton(page, operator.adjustments.add).click();
  await device.captureTextSizes('operator-adjustment-sheet');
  await page.getByRole('dialog').getByLabel(operator.adjustments.team, { exact: true }).click();
  await device.captureScreen('operator-adjustment-team-dropdown');
});

scenario('playoff management', async ({ device: { page, text, ...device } }) => {
  const { admin, games } = text.operator;
  await device.openApp(DEMO_LOGINS.operator, `/seasons/${DEMO_IDS.seasons.current}`);
  await findRow(page, text.playoff.start.title).waitFor();
  await device.captureScreen('season-standings-operator');
  await findRow(page, text.playoff.start.title).click();
  await device.captureTextSizes('start-playoffs');
  await device.captureScrollEnd('start-playoffs');
  await device.captureOffline('start-playoffs');

  await device.openLink(`/seasons/${DEMO_IDS.seasons.pastPlayoffs}`);
  await getButton(page, text.league.manageSeason).click();
  await getRadio(page, games.filters.played).click();
  await device.captureScreen('operator-playoff-games');
  await getTab(page, admin.tabs.season).click();
  await device.captureScreen('operator-playoff-settings');
});

scenario('operators', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.operator);
  await openOperatorConsole(page, text);
  await device.captureLoadStates(
    'operators',
    () => findRow(page, `${text.operator.console.operators},`).click(),
    'isOperator',
  );
  await device.captureScreen('operators');
  await getButton(page, text.settings.operators.add).click();
  await device.captureScreen('operators-grant-sheet');
  await getField(page, text.account.email).fill('unregistered@example.com');
  await getButton(page, text.settings.operators.grant).click();
  await getText(page, text.errors.account_not_found).waitFor();
  await device.captureScreen('operators-grant-sheet-refused');
});
