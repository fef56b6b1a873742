import type { Page } from '@playwright/test';
import { insertMembership, insertTeam } from '@tests/support/fixtures';

import { scenario } from './scenario';
import { getButton, getField, getText } from '../browser/app-page';
import { openOperatorConsole, openSettings } from '../browser/navigation';
import { DEMO_LOGINS } from '../demo/demo-league';
import { createAccount } from '../emulator/accounts';

const LONG_NAME = 'Alexander Montgomery-Fitzroy';

async function openSheet(page: Page, buttonName: string | RegExp): Promise<void> {
  await getButton(page, buttonName).first().click();
  await page.getByRole('dialog').waitFor();
}

scenario('settings of a head coach', async ({ device }) => {
  const { page, text, captureScreen, captureSheet } = device;
  await device.openApp(DEMO_LOGINS.headCoach);
  await openSettings(page, text);
  await captureScreen('settings');

  await openSheet(page, new RegExp(`^${text.settings.language.title}`));
  await captureSheet('settings-language-sheet');

  const rowLabelsByScreen = {
    'edit-profile': text.account.profile.edit,
    terms: text.legal.terms.title,
    privacy: text.legal.privacy.title,
    'change-password': text.account.changePassword.title,
  };
  for (const [name, rowLabel] of Object.entries(rowLabelsByScreen)) {
    await getButton(page, rowLabel).click();
    await captureScreen(name);
    await getButton(page, text.common.back).click();
  }

  await getButton(page, text.settings.deletion.title).click();
  await getText(page, text.settings.deletion.handover.title).waitFor();
  await captureScreen('delete-account-handover');
  await getButton(page, text.common.back).click();

  await openSheet(page, text.account.signOut.action);
  await captureSheet('settings-sign-out-sheet');
  await device.captureScrollEnd('settings');
  await device.captureOffline('settings');
});

scenario('settings with long names, and account deletion', async ({ device }) => {
  const { page, text, captureScreen, captureSheet } = device;
  const account = await createAccount({ displayName: LONG_NAME, position: 'D', hand: 'R', jersey: 88 });
  const team = await insertTeam({
    name: '경기 북부 의정부 블랙이글즈 아이스하키 클럽',
    shortName: '블랙이글즈',
  });
  await insertMembership(team, account, { role: 'head_coach' });
  await device.openApp(account);
  await openSettings(page, text);
  await captureScreen('settings-long-name');

  await getButton(page, text.settings.deletion.title).click();
  await page.getByText(text.settings.deletion.archivedTeam.replace('{{teamName}}', team.name)).waitFor();
  await captureScreen('delete-account');
  await getField(page, text.account.currentPassword).fill(account.password);
  await openSheet(page, text.settings.deletion.title);
  await captureSheet('delete-account-confirm-sheet');
  await getButton(page, text.common.back).click();

  await getButton(page, text.account.profile.edit).click();
  await getField(page, text.account.profile.jersey).fill('100');
  await getField(page, text.account.profile.heightCm).fill('18');
  await getButton(page, text.common.save).click();
  await page.getByRole('alert').first().waitFor();
  await captureScreen('edit-profile-invalid');
});

scenario('operators', async ({ device }) => {
  const { page, text, captureScreen, captureSheet } = device;
  await createAccount({ displayName: LONG_NAME, isOperator: true });
  await device.openApp(DEMO_LOGINS.operator);
  await openOperatorConsole(page, text);
  await getButton(page, new RegExp(`^${text.operator.console.operators},`)).click();
  await getText(page, LONG_NAME).first().waitFor();
  await captureScreen('operators');

  await openSheet(page, text.settings.operators.revokeLabel.replace('{{name}}', LONG_NAME));
  await captureSheet('operators-revoke-sheet');

  await openSheet(page, text.settings.operators.add);
  await captureScreen('operators-grant-sheet');
  await getField(page, text.account.email).fill('unregistered@example.com');
  await getButton(page, text.settings.operators.grant).click();
  await getText(page, text.errors.account_not_found).waitFor();
  await captureScreen('operators-grant-sheet-refused');
});

scenario('operators while loading', async ({ device }) => {
  const { page, text } = device;
  await device.openApp(DEMO_LOGINS.operator);
  await openOperatorConsole(page, text);
  const operatorsRow = getButton(page, new RegExp(`^${text.operator.console.operators},`));
  await operatorsRow.waitFor();
  await device.captureLoadStates('operators', () => operatorsRow.click());
});
