import {
  chooseLibraryPhotos,
  drawPlainPhoto,
  getButton,
  getField,
  getRadio,
  getTab,
  getText,
} from '@dev/browser/app-page';
import { pressSheetButton } from '@dev/browser/bottom-sheet';
import { openOperatorConsole, openSettings } from '@dev/browser/navigation';
import { type Account, createAccount } from '@dev/emulator/accounts';
import type { Post } from '@domain/board/types';
import { collections } from '@functions/lib/collections';
import { insertComment, insertPost, readPost } from '@tests/support/board-fixtures';
import { insertMembership, insertTeam } from '@tests/support/fixtures';

import { expect, test } from './app-test';
import {
  choosePostAction,
  getLikeButton,
  getPostRow,
  openBoard,
  sendComment,
  startPost,
} from './steps/board-steps';

const OFFLINE_TOAST = 'You are offline. This needs a connection.';

async function readPostsByAuthor({ userId }: Account): Promise<Post[]> {
  return (await collections.posts.where('authorId', '==', userId).get()).docs.map((post) => post.data());
}

test('a team notice with a photo reaches a teammate, who comments and likes it', async ({ openApp }) => {
  const [team, captain, teammate] = await Promise.all([
    insertTeam(),
    createAccount(),
    createAccount({ displayName: 'Jiwoo Han' }),
  ]);
  await insertMembership(team, captain, { role: 'captain' });
  await insertMembership(team, teammate);
  const captainPage = await openApp(captain);
  await openBoard(captainPage, 'My team');

  await startPost(captainPage, 'New ice time', 'We start at 22:30.');
  await getButton(captainPage, 'Add photo').click();
  await chooseLibraryPhotos(captainPage, [await drawPlainPhoto()]);
  await captainPage.getByRole('switch', { name: 'Pin as a notice' }).click();
  await getButton(captainPage, 'Post').click();

  const page = await openApp(teammate);
  await getPostRow(page, 'New ice time').click();
  await getButton(page, 'Open photo 1').click();
  await getButton(page, 'Close').click();
  for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) await getLikeButton(page).click();
  await expect(getLikeButton(page)).toHaveAccessibleName('Like, 1');
  await sendComment(page, 'See you their');
  await getButton(page, 'Options for the comment by Jiwoo Han').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Body').fill('See you there');
  await getButton(page, 'Save').click();

  await expect(getText(captainPage, 'See you there')).toBeVisible();
  await expect(getLikeButton(captainPage)).toHaveAccessibleName('Like, 1');
  await expect
    .poll(() => readPostsByAuthor(captain))
    .toMatchObject([{ likeCount: 1, commentCount: 1, thumbnailKey: expect.any(String) }]);

  await choosePostAction(captainPage, 'Delete');
  await getButton(captainPage.getByRole('dialog', { name: 'Delete this post?' }), 'Delete').click();
  await expect(getText(captainPage, 'No team posts yet')).toBeVisible();
  await expect(getText(page, 'This post is not available')).toBeVisible();
});

test('a long title and a sixth photo are refused with nothing lost, and markup shows as typed', async ({
  openApp,
}) => {
  const markup = '<b>bold</b> **stars** <img src=x> {{name}} &amp;';
  const longTitle = '가'.repeat(101);
  const account = await createAccount();
  const page = await openApp(account);
  await openBoard(page, 'Global');
  await startPost(page, longTitle, markup);

  await getButton(page, 'Add photo').click();
  await chooseLibraryPhotos(page, Array(6).fill(await drawPlainPhoto(80, 60)));
  await expect(getText(page, 'You can attach up to 5 photos.')).toBeVisible();
  await getButton(page, 'Post').click();

  await expect(getText(page, 'Use at most 100 characters.')).toBeVisible();
  await expect(getField(page, 'Title')).toHaveValue(longTitle);
  await getField(page, 'Title').fill('Markup');
  await getButton(page, 'Post').click();
  await expect(getLikeButton(page)).toBeVisible();
  await expect(getText(page, markup)).toBeVisible();
  await expect(getButton(page, /^Open photo \d$/)).toHaveCount(5);

  const [originalPost] = await readPostsByAuthor(account);
  await choosePostAction(page, 'Edit');
  await getField(page, 'Title').fill('Edited markup');
  await getButton(page, 'Remove photo 1').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Edited markup' })).toBeVisible();
  const [editedPost] = await readPostsByAuthor(account);
  expect(editedPost?.photoKeys).toEqual(originalPost?.photoKeys.slice(1));
  expect(editedPost?.thumbnailKey).not.toBe(originalPost?.thumbnailKey);
  await getButton(page, 'Back').click();
  await expect(getPostRow(page, 'Edited markup')).toBeVisible();
});

test('offline, a like, a comment and a post fail with a toast and never appear later', async ({
  openApp,
}) => {
  const account = await createAccount();
  const post = await insertPost(await createAccount());
  const page = await openApp(account, `/posts/${post.id}`);
  await expect(getText(page, /^No comments yet/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(getText(page, /^Offline/)).toBeVisible();

  await getLikeButton(page).click();
  await expect(getText(page, OFFLINE_TOAST)).toBeVisible();
  await expect(getLikeButton(page)).not.toBeChecked();
  await expect(getText(page, OFFLINE_TOAST)).toBeHidden();

  await getField(page, 'Write a comment').fill('Offline comment');
  await getButton(page, 'Send').click();
  await expect(getText(page, OFFLINE_TOAST)).toBeVisible();
  await expect(getText(page, OFFLINE_TOAST)).toBeHidden();
  await expect(getField(page, 'Write a comment')).toHaveValue('Offline comment');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await openBoard(page, 'Global');
  await startPost(page, 'Offline post', 'Typed in the rink.');
  await getButton(page, 'Post').click();
  await expect(getText(page, OFFLINE_TOAST)).toBeVisible();
  await expect(getField(page, 'Body')).toHaveValue('Typed in the rink.');

  await page.context().setOffline(false);
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  // A queued write would reach the server before this later one.
  await startPost(page, 'Online post', 'Typed at home.');
  await getButton(page, 'Post').click();
  await expect(getLikeButton(page)).toBeVisible();
  expect(await readPostsByAuthor(account)).toMatchObject([{ title: 'Online post' }]);
  expect((await collections.likes(post.id).get()).empty).toBe(true);
  expect((await collections.comments(post.id).get()).empty).toBe(true);
});

test('a comment whose response was lost is stored once after a retry, below the earlier pages', async ({
  openApp,
}) => {
  const account = await createAccount();
  const post = await insertPost(account);
  for (let index = 1; index <= 20; index += 1)
    await insertComment(post, account, { body: `Comment ${index}` });
  const page = await openApp(account, `/posts/${post.id}`);
  await page.route(/documents:commit/, (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await getField(page, 'Write a comment').fill('Sent once');
  await getButton(page, 'Send').click();
  await expect(getText(page, /^The server cannot be reached/)).toBeVisible();
  await getButton(page, 'Send').click();

  await expect(getField(page, 'Write a comment')).toHaveValue('');
  await expect(getText(page, 'Sent once')).toBeInViewport();
  expect((await collections.comments(post.id).where('body', '==', 'Sent once').get()).size).toBe(1);
  await getButton(page, 'Show earlier comments').click();
  await expect(getText(page, 'Comment 1')).toBeVisible();
});

test('a reader reports and blocks an author, whom an operator suspends and restores', async ({ openApp }) => {
  const spammer = await createAccount({ displayName: 'Spam Seller' });
  const post = await insertPost(spammer, { title: 'Half-price sticks' });
  const page = await openApp(await createAccount());
  await openBoard(page, 'Global');
  await getPostRow(page, post.title).click();

  await choosePostAction(page, 'Report');
  await getRadio(page, 'Fraud').click();
  await getButton(page, 'Send report').click();
  await choosePostAction(page, 'Block this user');
  await getButton(page, 'Block').click();
  await expect(getText(page, 'You blocked this user')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Write')).toBeVisible();
  await expect(getPostRow(page, post.title)).toBeHidden();

  await openSettings(page);
  await getButton(page, 'Blocked users').click();
  await getButton(page, 'Unblock, Spam Seller').click();
  await expect(getText(page, 'You have not blocked anyone')).toBeVisible();

  const operatorPage = await openApp(await createAccount({ isOperator: true }));
  await openOperatorConsole(operatorPage);
  await getButton(operatorPage, /^Reports/).click();
  await getButton(operatorPage, 'Suspend').click();
  await pressSheetButton(operatorPage, 'Suspend');
  await getButton(operatorPage, 'Remove').click();
  await getButton(operatorPage, 'Delete').click();
  await expect(getText(operatorPage, 'No reports to review')).toBeVisible();
  expect(await readPost(post.id)).toMatchObject({ deleted: true });

  const spammerPage = await openApp(spammer);
  await openBoard(spammerPage, 'Global');
  await getButton(spammerPage, 'Write').click();
  await expect(getText(spammerPage, 'An operator has suspended your account from posting.')).toBeVisible();
  await getTab(operatorPage, 'Suspended users').click();
  await getButton(operatorPage, 'Restore, Spam Seller').click();
  await expect(getButton(spammerPage, 'Post')).toBeVisible();
});
