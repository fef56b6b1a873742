import { isolatedScenario } from './isolated-scenario';
import { getButton, getTab, getText } from '../../browser/app-page';
import { closeSheet } from '../../browser/bottom-sheet';
import { openOperatorConsole } from '../../browser/navigation';
import { createAccount } from '../../emulator/accounts';
import { findRow } from '../steps';

isolatedScenario('an empty database as a player', async ({ device: { page, text, ...device } }) => {
  await device.openApp(await createAccount({ displayName: '정새봄' }));
  for (const tabName of ['home', 'leagues', 'teams'] as const) {
    await getTab(page, text.common.tabs[tabName]).click();
    await device.captureScreen(`${tabName}-empty`);
  }
  await getTab(page, text.common.tabs.boards).click();
  await device.captureScreen('board-global-empty');
  await getTab(page, text.board.tabs.market).click();
  await device.captureScreen('board-market-empty');
});

isolatedScenario('an empty database as an operator', async ({ device: { page, text, ...device } }) => {
  const { queues, league, teams } = text.operator;
  await device.openApp(await createAccount({ displayName: '이서연', isOperator: true }));
  await getTab(page, text.common.tabs.leagues).click();
  await device.captureScreen('leagues-empty-operator');
  await getTab(page, text.common.tabs.home).click();
  await device.captureScreen('home-empty-operator');
  await openOperatorConsole(page, text);
  await device.captureScreen('operator-console-empty');

  const tileTitlesByScreen = {
    'review-queue': queues.sheets,
    'inquiry-inbox': queues.inquiries,
    'report-queue': queues.reports,
  };
  for (const [name, tileTitle] of Object.entries(tileTitlesByScreen)) {
    await findRow(page, tileTitle).click();
    await device.captureScreen(`${name}-empty`);
    await device.goBack();
  }

  await getButton(page, league.create).first().click();
  await page.getByRole('dialog').getByRole('textbox').fill('서울 클럽리그');
  await closeSheet(page, text.common.save);
  await getText(page, league.created).waitFor({ state: 'hidden' });
  await getButton(page, teams.choose).click();
  await device.captureSheet('operator-team-picker-empty');
  await device.goBack();
  await device.captureScreen('operator-console-no-seasons');
  await device.goBack();
  await getTab(page, text.common.tabs.leagues).click();
  await device.captureScreen('leagues-no-seasons');
});
