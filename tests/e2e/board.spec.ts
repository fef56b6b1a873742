import { chooseLibraryPhotos, drawPlainPhoto, getButton, getField, getText } from '@dev/browser/app-page';
import { createAccount } from '@dev/emulator/accounts';
import { insertPost, readPost, readPostsByAuthor } from '@tests/support/board-fixtures';
import { insertMembership, insertTeam } from '@tests/support/fixtures';
import { insertPhoto } from '@tests/support/media-fixtures';

import { expect, test } from './app-test';
import { buildUniqueName } from './shared-data';
import { choosePostAction, getLikeButton, getPostRow, openBoard, startPost } from './steps/board-steps';

test('a team notice with a photo reaches a teammate’s Home', async ({ openApp }) => {
  const [team, captain, teammate] = await Promise.all([insertTeam(), createAccount(), createAccount()]);
  await insertMembership(team, captain, { role: 'captain' });
  await insertMembership(team, teammate);
  const captainPage = await openApp(captain);
  await openBoard(captainPage, 'My team');

  await startPost(captainPage, 'New ice time', 'We start at 22:30.');
  await getButton(captainPage, 'Add photo').click();
  await chooseLibraryPhotos(captainPage, [await drawPlainPhoto()]);
  await captainPage.getByRole('switch', { name: 'Pin as a notice' }).click();
  await getButton(captainPage, 'Post').click();

  const teammatePage = await openApp(teammate);
  await getPostRow(teammatePage, 'New ice time').click();
  await getButton(teammatePage, 'Open photo 1').click();
  await expect(getButton(teammatePage, 'Close')).toBeVisible();
  expect(await readPostsByAuthor(captain)).toMatchObject([{ thumbnailKey: expect.any(String) }]);
});

test('a title past the limit is refused and kept', async ({ openApp }) => {
  const longTitle = '가'.repeat(101);
  const page = await openApp(await createAccount());
  await openBoard(page, 'Global');
  await startPost(page, longTitle, 'Body');

  await getButton(page, 'Post').click();

  await expect(getText(page, 'Use at most 100 characters.')).toBeVisible();
  await expect(getField(page, 'Title')).toHaveValue(longTitle);
});

test('a post keeps five of six chosen photos and names the limit', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await openBoard(page, 'Global');
  await startPost(page, 'Game photos', 'From Saturday.');

  await getButton(page, 'Add photo').click();
  await chooseLibraryPhotos(page, Array(6).fill(await drawPlainPhoto(80, 60)));

  await expect(getText(page, 'You can attach up to 5 photos.')).toBeVisible();
  await getButton(page, 'Post').click();
  await getLikeButton(page).waitFor();
  await expect(getButton(page, /^Open photo \d$/)).toHaveCount(5);
});

test('markup in a post shows as typed', async ({ openApp }) => {
  const markup = '<b>bold</b> **stars** <img src=x> {{name}} &amp;';
  const page = await openApp(await createAccount());
  await openBoard(page, 'Global');
  await startPost(page, 'Markup', markup);

  await getButton(page, 'Post').click();

  await getLikeButton(page).waitFor();
  await expect(getText(page, markup)).toBeVisible();
});

test('an edited title reaches the board', async ({ openApp }) => {
  const author = await createAccount();
  const post = await insertPost(author, { title: buildUniqueName('Original') });
  const editedTitle = buildUniqueName('Edited');
  const page = await openApp(author);
  await openBoard(page, 'Global');
  await getPostRow(page, post.title).click();

  await choosePostAction(page, 'Edit');
  await getField(page, 'Title').fill(editedTitle);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: editedTitle })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getPostRow(page, editedTitle)).toBeVisible();
});

test('removing a post’s first photo replaces its thumbnail', async ({ openApp }) => {
  const author = await createAccount();
  const photoKeys = [await insertPhoto(author.userId), await insertPhoto(author.userId)];
  const post = await insertPost(author, { photoKeys, thumbnailKey: await insertPhoto(author.userId) });
  const page = await openApp(author, `/posts/${post.id}`);

  await choosePostAction(page, 'Edit');
  await getButton(page, 'Remove photo 1').click();
  await getButton(page, 'Save').click();

  await getLikeButton(page).waitFor();
  const editedPost = await readPost(post.id);
  expect(editedPost).toMatchObject({ photoKeys: photoKeys.slice(1), thumbnailKey: expect.any(String) });
  expect(editedPost?.thumbnailKey).not.toBe(post.thumbnailKey);
});

test('a deleted post closes for a reader who has it open', async ({ openApp }) => {
  const author = await createAccount();
  const post = await insertPost(author, { title: buildUniqueName('Deleted') });
  const readerPage = await openApp(await createAccount(), `/posts/${post.id}`);
  await getLikeButton(readerPage).waitFor();
  const authorPage = await openApp(author);
  await openBoard(authorPage, 'Global');
  await getPostRow(authorPage, post.title).click();

  await choosePostAction(authorPage, 'Delete');
  await getButton(authorPage.getByRole('dialog', { name: 'Delete this post?' }), 'Delete').click();

  await expect(getText(readerPage, 'This post is not available')).toBeVisible();
  await getButton(authorPage, 'Write').waitFor();
  await expect(getPostRow(authorPage, post.title)).toBeHidden();
});

test('five quick taps on Like count as one like', async ({ openApp }) => {
  const post = await insertPost(await createAccount());
  const page = await openApp(await createAccount(), `/posts/${post.id}`);

  for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) await getLikeButton(page).click();

  await expect.poll(() => readPost(post.id)).toMatchObject({ likeCount: 1 });
  await expect(getLikeButton(page)).toHaveAccessibleName('Like, 1');
});
