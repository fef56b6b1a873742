import { getButton, getField, getText } from '@dev/browser/app-page';
import { closeSheet } from '@dev/browser/bottom-sheet';
import { createAccount } from '@dev/emulator/accounts';
import { collections } from '@functions/lib/collections';
import { insertComment, insertPost, readPost } from '@tests/support/board-fixtures';

import { expect, test } from './app-test';
import { sendComment } from './steps/board-steps';

test('a comment reaches the post’s author on another device', async ({ openApp }) => {
  const author = await createAccount();
  const post = await insertPost(author);
  const authorPage = await openApp(author, `/posts/${post.id}`);
  const readerPage = await openApp(await createAccount(), `/posts/${post.id}`);

  await sendComment(readerPage, 'See you there');

  await expect(getText(authorPage, 'See you there')).toBeVisible();
  await expect.poll(() => readPost(post.id)).toMatchObject({ commentCount: 1 });
});

test('the author edits a comment', async ({ openApp }) => {
  const author = await createAccount({ displayName: 'Jiwoo Han' });
  const post = await insertPost(author);
  await insertComment(post, author, { body: 'See you their' });
  const page = await openApp(author, `/posts/${post.id}`);

  await getButton(page, 'Options for the comment by Jiwoo Han').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Body').fill('See you there');
  await closeSheet(page, 'Save');

  await expect(getText(page, 'See you there')).toBeVisible();
});

test('a comment whose response was lost is stored once after a retry', async ({ openApp }) => {
  const account = await createAccount();
  const post = await insertPost(account);
  const page = await openApp(account, `/posts/${post.id}`);
  await page.route(/documents:commit/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getField(page, 'Write a comment').fill('Sent once');
  await getButton(page, 'Send').click();
  await expect(getText(page, /^The server cannot be reached/)).toBeVisible();

  await getButton(page, 'Send').click();

  await expect(getField(page, 'Write a comment')).toHaveValue('');
  expect((await collections.comments(post.id).get()).size).toBe(1);
});

test('a long thread shows its newest page first', async ({ openApp }) => {
  const account = await createAccount();
  const post = await insertPost(account);
  for (let index = 1; index <= 20; index += 1) {
    await insertComment(post, account, { body: `Comment ${index}` });
  }
  const page = await openApp(account, `/posts/${post.id}`);

  await sendComment(page, 'Comment 21');

  await expect(getText(page, 'Comment 21')).toBeInViewport();
  await getButton(page, 'Show earlier comments').click();
  await expect(getText(page, 'Comment 1')).toBeVisible();
});
