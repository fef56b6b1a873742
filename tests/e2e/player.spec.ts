import { getButton, getTab, getText } from '@dev/browser/app-page';
import { createAccount } from '@dev/emulator/accounts';
import { collections } from '@functions/lib/collections';
import { buildPlayerSeason } from '@tests/support/career-builders';
import { insertPlayerSeason } from '@tests/support/career-fixtures';

import { expect, test } from './app-test';

const CAREER_ROW = 'Career · Games 2 · Goals 3 · Assists 1 · Points 4 · PIM 0';

test('another user sees a profile’s statistics, and only the owner its height and weight', async ({
  openApp,
}) => {
  const owner = await createAccount({ displayName: 'Doyun Kim' });
  await collections
    .profilePrivate(owner.userId)
    .doc('measurements')
    .set({ id: 'measurements', heightCm: 178, weightKg: 74 });
  await insertPlayerSeason(buildPlayerSeason(owner.userId, [{ goals: 1 }, { goals: 2, assists: 1 }]));

  const ownerPage = await openApp(owner);
  await getTab(ownerPage, 'Profile').click();
  await expect(ownerPage.getByLabel(CAREER_ROW)).toBeVisible();
  await expect(getText(ownerPage, '178 cm · 74 kg')).toBeVisible();

  const visitorPage = await openApp(await createAccount(), `/players/${owner.userId}`);
  await expect(visitorPage.getByLabel(CAREER_ROW)).toBeVisible();
  await expect(getButton(visitorPage, /^Blizzard · Win 5 : 2/)).toHaveCount(2);
  await expect(visitorPage.getByText(/178 cm|74 kg|Edit profile/)).toHaveCount(0);
});
