import type { Page } from '@playwright/test';

import { getButton, getField, getText } from '@dev/browser/app-page';
import { openOperatorConsole } from '@dev/browser/navigation';
import { createAccount } from '@dev/emulator/accounts';

import { expect, test } from './app-test';
import { buildUniqueName } from './shared-data';

async function openOperators(page: Page): Promise<void> {
  await openOperatorConsole(page);
  await getButton(page, /^Operators/).click();
}

test('a granted role opens the console without signing out', async ({ openApp }) => {
  const player = await createAccount();
  const playerPage = await openApp(player);
  const operatorPage = await openApp(await createAccount({ isOperator: true }));
  await openOperators(operatorPage);

  await getButton(operatorPage, 'Add operator').click();
  await getField(operatorPage, 'Email').fill(player.email);
  await getButton(operatorPage, 'Grant role').click();

  await openOperators(playerPage);
  await expect(getButton(playerPage, /^Revoke role/).first()).toBeVisible();
});

test('a revoked role closes the open console', async ({ openApp }) => {
  const displayName = buildUniqueName('Operator');
  // The list is in id order and holds other tests' operators too. This id sorts before theirs.
  const userId = `0-${Date.now()}`;
  const revokedPage = await openApp(await createAccount({ userId, displayName, isOperator: true }));
  await openOperators(revokedPage);
  const operatorPage = await openApp(await createAccount({ isOperator: true }));
  await openOperators(operatorPage);

  await getButton(operatorPage, `Revoke role: ${displayName}`).click();
  await getButton(operatorPage, 'Revoke role').click();

  await expect(getText(revokedPage, 'No access')).toBeVisible();
});
