import type { Page } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';

import { getButton, getRadio, getTab, getText } from '@dev/browser/app-page';
import { closeSheet } from '@dev/browser/bottom-sheet';
import { openOperatorConsole, openSettings } from '@dev/browser/navigation';
import { createAccount } from '@dev/emulator/accounts';
import { collections } from '@functions/lib/collections';
import { insertPost, insertReport, readPost } from '@tests/support/board-fixtures';

import { expect, test } from './app-test';
import { buildUniqueName, deleteDocuments } from './shared-data';
import { choosePostAction, getPostRow, openBoard } from './steps/board-steps';

const SUSPENSION_NOTICE = 'An operator has suspended your account from posting.';

test.beforeEach(() => deleteDocuments(collections.reports));

async function openReports(page: Page): Promise<void> {
  await openOperatorConsole(page);
  await getButton(page, /^Reports/).click();
}

test('a blocked author’s post leaves the board', async ({ openApp }) => {
  const post = await insertPost(await createAccount(), { title: buildUniqueName('Half-price sticks') });
  const page = await openApp(await createAccount());
  await openBoard(page, 'Global');
  await getPostRow(page, post.title).click();

  await choosePostAction(page, 'Block this user');
  await getButton(page, 'Block').click();

  await expect(getText(page, 'You blocked this user')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Write').waitFor();
  await expect(getPostRow(page, post.title)).toBeHidden();
});

test('a user is unblocked in Settings', async ({ openApp }) => {
  const [reader, author] = await Promise.all([
    createAccount(),
    createAccount({ displayName: 'Spam Seller' }),
  ]);
  await collections.users.doc(reader.userId).update({ blockedUserIds: [author.userId] });
  const page = await openApp(reader);
  await openSettings(page);
  await getButton(page, 'Blocked users').click();

  await getButton(page, 'Unblock, Spam Seller').click();

  await expect(getText(page, 'You have not blocked anyone')).toBeVisible();
});

test('an operator removes a post that a reader reported', async ({ openApp }) => {
  const post = await insertPost(await createAccount());
  const readerPage = await openApp(await createAccount(), `/posts/${post.id}`);
  await choosePostAction(readerPage, 'Report');
  await getRadio(readerPage, 'Fraud').click();
  await closeSheet(readerPage, 'Send report');
  const operatorPage = await openApp(await createAccount({ isOperator: true }));
  await openReports(operatorPage);

  await getButton(operatorPage, 'Remove').click();
  await getButton(operatorPage, 'Delete').click();

  await expect(getText(operatorPage, 'No reports to review')).toBeVisible();
  expect(await readPost(post.id)).toMatchObject({ deleted: true });
});

test('a suspended author cannot post', async ({ openApp }) => {
  const author = await createAccount({ displayName: buildUniqueName('Seller') });
  await insertReport({ postId: (await insertPost(author)).id });
  const authorPage = await openApp(author);
  await openBoard(authorPage, 'Global');
  const operatorPage = await openApp(await createAccount({ isOperator: true }));
  await openReports(operatorPage);

  await getButton(operatorPage, 'Suspend').click();
  await closeSheet(operatorPage, 'Suspend');

  await getButton(authorPage, 'Write').click();
  await expect(getText(authorPage, SUSPENSION_NOTICE)).toBeVisible();
});

test('a restored author can post again', async ({ openApp }) => {
  const author = await createAccount({ displayName: buildUniqueName('Seller') });
  await collections.users.doc(author.userId).update({ suspendedAt: Timestamp.now() });
  const authorPage = await openApp(author);
  await openBoard(authorPage, 'Global');
  await getButton(authorPage, 'Write').click();
  await getText(authorPage, SUSPENSION_NOTICE).waitFor();
  const operatorPage = await openApp(await createAccount({ isOperator: true }));
  await openReports(operatorPage);
  await getTab(operatorPage, 'Suspended users').click();

  await getButton(operatorPage, `Restore, ${author.profile.displayName}`).click();

  await expect(getButton(authorPage, 'Post')).toBeVisible();
});
