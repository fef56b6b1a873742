import { getButton, getField, getRadio, getTab, getText } from '@dev/browser/app-page';
import { openOperatorConsole, openSettings } from '@dev/browser/navigation';
import { createAccount } from '@dev/emulator/accounts';

import { expect, test } from './app-test';
import { buildUniqueName } from './shared-data';

test('an operator’s reply to an inquiry reaches its author', async ({ openApp }) => {
  const message = buildUniqueName('My <b>second</b> goal is missing in game');
  const authorPage = await openApp(await createAccount());
  await openSettings(authorPage);
  await getButton(authorPage, /^Inquiries/).click();
  await getButton(authorPage, 'New inquiry').click();
  await getRadio(authorPage, 'Bug').click();
  await getField(authorPage, 'Message').fill(message);
  await getButton(authorPage, 'Send inquiry').click();
  await expect(getButton(authorPage, new RegExp(`^${message} · Open`))).toBeVisible();

  const operatorPage = await openApp(await createAccount({ isOperator: true }));
  await getTab(operatorPage, 'Profile').click();
  await openOperatorConsole(operatorPage);
  await getButton(operatorPage, /^Inquiries/).click();
  await getButton(operatorPage, new RegExp(`^${message}`)).click();
  await getField(operatorPage, 'Reply').fill('We corrected the game.');
  await getButton(operatorPage, 'Send reply').click();
  await expect(getText(operatorPage, 'Answered')).toBeVisible();

  await authorPage.goto('/');
  await getButton(authorPage, /^Inquiry answered/).click();
  await expect(getText(authorPage, 'We corrected the game.')).toBeVisible();
});
