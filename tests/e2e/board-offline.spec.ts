import type { Page } from '@playwright/test';

import { getButton, getField, getText } from '@dev/browser/app-page';
import { createAccount } from '@dev/emulator/accounts';
import { collections } from '@functions/lib/collections';
import { insertPost, readPostsByAuthor } from '@tests/support/board-fixtures';

import { expect, test } from './app-test';
import { getLikeButton, openBoard, sendComment, startPost } from './steps/board-steps';

// Each test writes again once online. A queued write would reach the server before that later one.

const OFFLINE_TOAST = 'You are offline. This needs a connection.';

async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.context().setOffline(isOffline);
  await expect(getText(page, /^Offline/)).toBeVisible({ visible: isOffline });
}

test('an offline like fails with a toast and is never stored', async ({ openApp }) => {
  const post = await insertPost(await createAccount());
  const page = await openApp(await createAccount(), `/posts/${post.id}`);
  await getText(page, /^No comments yet/).waitFor();
  await setOffline(page, true);

  await getLikeButton(page).click();

  await expect(getText(page, OFFLINE_TOAST)).toBeVisible();
  await expect(getLikeButton(page)).not.toBeChecked();
  await setOffline(page, false);
  await sendComment(page, 'Typed at home.');
  expect((await collections.likes(post.id).get()).empty).toBe(true);
});

test('an offline comment fails with a toast, stays in its field and is never stored', async ({ openApp }) => {
  const post = await insertPost(await createAccount());
  const page = await openApp(await createAccount(), `/posts/${post.id}`);
  await getText(page, /^No comments yet/).waitFor();
  await setOffline(page, true);

  await getField(page, 'Write a comment').fill('Typed in the rink.');
  await getButton(page, 'Send').click();

  await expect(getText(page, OFFLINE_TOAST)).toBeVisible();
  await expect(getField(page, 'Write a comment')).toHaveValue('Typed in the rink.');
  await setOffline(page, false);
  await sendComment(page, 'Typed at home.');
  const comments = await collections.comments(post.id).get();
  expect(comments.docs.map((comment) => comment.data().body)).toEqual(['Typed at home.']);
});

test('an offline post fails with a toast, stays in its form and is never stored', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account);
  await openBoard(page, 'Global');
  await startPost(page, 'From the rink', 'Typed in the rink.');
  await setOffline(page, true);

  await getButton(page, 'Post').click();

  await expect(getText(page, OFFLINE_TOAST)).toBeVisible();
  await expect(getField(page, 'Body')).toHaveValue('Typed in the rink.');
  await setOffline(page, false);
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await startPost(page, 'From home', 'Typed at home.');
  await getButton(page, 'Post').click();
  await getLikeButton(page).waitFor();
  expect(await readPostsByAuthor(account)).toMatchObject([{ title: 'From home' }]);
});
