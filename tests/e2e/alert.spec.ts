import type { Page } from '@playwright/test';

import { getButton, getText } from '@dev/browser/app-page';
import { openSettings } from '@dev/browser/navigation';
import { type Account, createAccount } from '@dev/emulator/accounts';
import { readSentPushes } from '@dev/fakes/fake-push-sender';
import { buildPushMessage } from '@domain/alert/push-message';
import { insertAlert, insertInquiry, readDeviceTokens } from '@tests/support/alert-fixtures';
import { insertMatchup, insertTeam } from '@tests/support/fixtures';

import { expect, test } from './app-test';
import { buildUniqueName } from './shared-data';
import { signOut } from './steps/account-steps';
import { addGame, openSeasonAdmin } from './steps/operator-steps';

async function turnOnNotifications(page: Page, { userId }: Account): Promise<void> {
  await getButton(page, /^Alerts/).click();
  await getButton(page, 'Turn on notifications').click();
  await expect.poll(() => readDeviceTokens(userId)).toHaveLength(1);
}

test('acceptance 9: a disabled type creates the alert and sends no push', async ({ openApp }) => {
  const { season, home } = await insertMatchup();
  const playerPage = await openApp(home.center);
  await turnOnNotifications(playerPage, home.center);
  const teammatePage = await openApp(home.winger);
  await turnOnNotifications(teammatePage, home.winger);

  await getButton(playerPage, 'Alert settings').click();
  await playerPage.getByRole('switch', { name: 'New games' }).click();
  await expect(playerPage.getByRole('switch', { name: 'New games' })).not.toBeChecked();
  await getButton(playerPage, 'Back').click();

  const operatorPage = await openApp(await createAccount({ isOperator: true }), `/seasons/${season.id}`);
  await openSeasonAdmin(operatorPage);
  await addGame(operatorPage, {
    homeTeamName: 'Ice Owls',
    awayTeamName: 'Blizzard',
    rink: buildUniqueName('Rink'),
  });

  // A push that arrives in the foreground is a toast with this button.
  await expect(getButton(teammatePage, 'View')).toBeVisible();
  await expect(getButton(playerPage, /^New game · Ice Owls vs Blizzard/)).toBeVisible();
  expect(await readSentPushes(home.winger.userId)).toMatchObject([{ message: { title: 'New game' } }]);
  expect(await readSentPushes(home.center.userId)).toEqual([]);
});

test('an alert opens its target and becomes read', async ({ openApp }) => {
  const account = await createAccount();
  const team = await insertTeam({ name: 'Polar Bears' });
  await insertAlert(
    { type: 'join_decision', details: { teamName: team.name, isApproved: false } },
    { userId: account.userId, targetId: team.id },
  );
  const page = await openApp(account);
  await getButton(page, 'Alerts · 1 unread').click();

  await getButton(page, /^Join request rejected.*Unread$/).click();

  await expect(page.getByRole('heading', { name: 'Polar Bears' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'You are all caught up')).toBeVisible();
});

test('an alert says that its target was deleted', async ({ openApp }) => {
  const account = await createAccount();
  await insertAlert(
    { type: 'new_comment', details: { postTitle: 'Deleted post' } },
    { userId: account.userId },
  );
  const page = await openApp(account);

  await getButton(page, /^New comment/).click();

  await expect(getText(page, /^It was deleted/)).toBeVisible();
  await expect(getButton(page, 'Go back')).toBeVisible();
});

test('"Mark all read" clears every unread alert', async ({ openApp }) => {
  const account = await createAccount();
  await insertAlert({ type: 'inquiry_reply', details: null }, { userId: account.userId });
  await insertAlert({ type: 'inquiry_reply', details: null }, { userId: account.userId });
  const page = await openApp(account);
  await getButton(page, 'Alerts · 2 unread').click();

  await getButton(page, 'Mark all read').click();

  await expect(getText(page, 'You are all caught up')).toBeVisible();
  await expect(getButton(page, /Unread$/)).toHaveCount(0);
});

test('a push opens its target from a cold start', async ({ openApp }) => {
  const account = await createAccount();
  const { userId } = account;
  const inquiry = await insertInquiry({ userId, reply: 'We corrected the game.' });
  const alert = await insertAlert({ type: 'inquiry_reply', details: null }, { userId, targetId: inquiry.id });
  const page = await openApp(account);

  await page.goto(`/?${new URLSearchParams(buildPushMessage(alert, 'en').payload)}`);

  await expect(getText(page, 'We corrected the game.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Alerts')).toBeVisible();
});

test('sign-out removes the device token', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account);
  await turnOnNotifications(page, account);
  await getButton(page, 'Back').click();
  await openSettings(page);

  await signOut(page);

  expect(await readDeviceTokens(account.userId)).toEqual([]);
});
