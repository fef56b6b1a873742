import { getButton, getField, getRadio, getText } from '@dev/browser/app-page';
import { createAccount } from '@dev/emulator/accounts';
import { collections } from '@functions/lib/collections';
import { LISTING_FIELDS } from '@tests/support/board-builders';
import { insertPost } from '@tests/support/board-fixtures';

import { expect, test } from './app-test';
import { deleteDocuments } from './shared-data';
import { getPostRow, openBoard, sendComment, startPost } from './steps/board-steps';

test.beforeEach(() => deleteDocuments(collections.posts.where('board', '==', 'market')));

test('acceptance 10: skates posted at 150000 KRW and marked sold show a Sold badge', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await openBoard(page, 'Market');
  await expect(getText(page, 'Nothing for sale yet')).toBeVisible();

  await startPost(page, 'Skates 265 mm', 'Used for one season.');
  await getRadio(page, 'Skates').click();
  await getField(page, 'Price (KRW)').fill('150000');
  await getButton(page, 'Post').click();
  await getRadio(page, 'Sold').click();
  await getButton(page, 'Back').click();

  const row = getPostRow(page, 'Skates 265 mm');
  await expect(row.getByText('₩150,000')).toBeVisible();
  await expect(row.getByText('Sold', { exact: true })).toBeVisible();

  await page.getByRole('checkbox', { name: 'Available only' }).click();
  await expect(getText(page, 'No matching gear')).toBeVisible();
});

test('a private thread is shown to the buyer and the seller, and not to a third user', async ({
  openApp,
}) => {
  const seller = await createAccount({ displayName: 'Sejin Oh' });
  const postPath = `/posts/${(await insertPost(seller, LISTING_FIELDS)).id}`;
  const buyerPage = await openApp(await createAccount({ displayName: 'Jiwoo Han' }), postPath);

  await getButton(buyerPage, /^Ask the seller privately/).click();
  await sendComment(buyerPage, 'Call 010-0000-0191', 'Write privately');
  const sellerPage = await openApp(seller, postPath);
  await getButton(sellerPage, 'Jiwoo Han, Call 010-0000-0191').click();
  await sendComment(sellerPage, 'I will call tonight', 'Write privately');

  await expect(getText(buyerPage, 'I will call tonight')).toBeVisible();
  const thirdUserPage = await openApp(await createAccount(), postPath);
  await getButton(thirdUserPage, /^Ask the seller privately/).click();
  await expect(getText(thirdUserPage, /^Agree on a time and place/)).toBeVisible();
  await expect(thirdUserPage.getByText(/010-0000-0191|I will call tonight/)).toHaveCount(0);
});
