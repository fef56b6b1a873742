import { getButton } from '@dev/browser/app-page';
import { createAccount } from '@dev/emulator/accounts';
import { syncPlayerEntry } from '@functions/search/sync-search-index';
import { insertMembership, insertTeam } from '@tests/support/fixtures';

import { expect, test } from './app-test';
import { buildUniqueName } from './shared-data';

test('initial consonants find two players of one name, told apart by team', async ({ openApp }) => {
  const displayName = buildUniqueName('표태혁');
  const member = await createAccount({ displayName, jersey: 8 });
  const nonMember = await createAccount({ displayName });
  await insertMembership(await insertTeam({ name: '춘천 펠리컨스' }), member);
  // The screen fetches players once, possibly before the triggers have indexed these accounts.
  for (const { userId } of [member, nonMember]) await syncPlayerEntry(userId);
  const page = await openApp(nonMember);
  await getButton(page, 'Search').click();

  await page.getByRole('searchbox').fill('ㅍㅌㅎ');

  await expect(getButton(page, `${displayName}, 춘천 펠리컨스 #8`)).toBeVisible();
  await expect(getButton(page, `${displayName}, No team`)).toBeVisible();
});

test('a team found by part of its name opens its page', async ({ openApp }) => {
  const team = await insertTeam({ name: buildUniqueName('원주 알바트로스') });
  const page = await openApp(await createAccount());
  await getButton(page, 'Search').click();

  await page.getByRole('searchbox').fill('바트');
  await getButton(page, new RegExp(`^${team.name}`)).click();

  await expect(page.getByRole('heading', { name: team.name })).toBeVisible();
});
