import sharp from 'sharp';

import { en } from '@/i18n/en';
import { drawPlainPhoto, getButton, getField, getRadio, getTab, getText } from '@dev/browser/app-page';
import { createAccount } from '@dev/emulator/accounts';
import { signInClient } from '@dev/emulator/client';
import { collections } from '@functions/lib/collections';
import { readMediaBytes } from '@functions/lib/media-bytes';
import { insertMatchup } from '@tests/support/fixtures';
import { postCallable, postSheetDocument } from '@tests/support/rest-requests';

import { expect, test } from './app-test';
import { addSheetPhotos, enterGoals, openSheetEditor, submitSheet } from './steps/sheet-steps';

test('acceptance 4: a player sees no entry controls and direct writes return 403', async ({ openApp }) => {
  const { game, home } = await insertMatchup({ startsAt: Date.now() + 3_600_000 });
  const player = await signInClient(home.center);

  const page = await openApp(home.center, `/games/${game.id}`);

  await expect(getRadio(page, 'Going')).toBeVisible();
  await expect(getButton(page, /Upload sheet|Review|Manage game/)).toHaveCount(0);
  expect(await postSheetDocument(player, game.id)).toBe(403);
  expect(await postCallable(player, 'submitGameSheet', { gameId: game.id, sheetId: player.userId })).toBe(
    403,
  );
  expect(await postSheetDocument(await signInClient(home.headCoach), game.id)).toBe(200);
});

test('acceptance 6: publishing updates another user’s open standings and the scorer’s stats', async ({
  openApp,
}) => {
  const { season, game, home, away } = await insertMatchup();
  const staffPage = await openApp(home.headCoach, `/games/${game.id}`);
  await openSheetEditor(staffPage);
  await addSheetPhotos(staffPage, 2);
  await enterGoals(staffPage, [
    { jerseys: [17, 22, 4], digits: '412' },
    { jerseys: [17], digits: '900' },
    { teamName: 'Blizzard', jerseys: [22], digits: '1130' },
  ]);
  await submitSheet(staffPage);
  const spectatorPage = await openApp(away.center, `/seasons/${season.id}`);
  await expect(getButton(spectatorPage, /^Rank 1, Ice Owls, GP 0/)).toBeVisible();
  const operatorPage = await openApp(await createAccount({ isOperator: true }), `/games/${game.id}`);
  await getButton(operatorPage, 'Review').click();
  await expect(operatorPage.locator('img[src*="/media/"]')).toHaveJSProperty('naturalWidth', 800);

  await getButton(operatorPage, 'Publish').click();
  await getButton(operatorPage, 'Publish result').click();

  await expect(getText(staffPage, 'Final')).toBeVisible();
  await expect(
    getButton(spectatorPage, /^Rank 1, Ice Owls, GP 1, W 1, L 0, OTL 0, T 0, PTS 2, GF 2, GA 1/),
  ).toBeVisible();
  await getTab(spectatorPage, 'Leaders').click();
  await expect(
    getButton(spectatorPage, /^Rank 1, OWL Center, #17, Points 2, Ice Owls · 2 G 0 A/),
  ).toBeVisible();
});

test('acceptance 7: a returned sheet alerts staff, who can edit and resubmit it', async ({ openApp }) => {
  const note = 'The second goal is missing.';
  const { game, home } = await insertMatchup();
  const staffPage = await openApp(home.headCoach, `/games/${game.id}`);
  await openSheetEditor(staffPage);
  await addSheetPhotos(staffPage, 1);
  await enterGoals(staffPage, [{ jerseys: [17], digits: '412' }]);
  await submitSheet(staffPage);
  await getButton(staffPage, 'Back').click();
  const operatorPage = await openApp(await createAccount({ isOperator: true }), `/games/${game.id}`);

  await getButton(operatorPage, 'Review').click();
  await getButton(operatorPage, 'Return').click();
  await getField(operatorPage, 'What needs fixing').fill(note);
  await getButton(operatorPage, 'Return sheet').click();

  await getButton(staffPage, new RegExp(`Sheet returned.*${note}`)).click();
  await openSheetEditor(staffPage);
  await enterGoals(staffPage, [{ jerseys: [22], digits: '900' }]);
  await submitSheet(staffPage);
  await getTab(operatorPage, 'Sheet').click();
  await expect(getButton(operatorPage, /^09:00, Ice Owls, 2:0, 22 OWL Winger/)).toBeVisible();
  await expect(getText(operatorPage, /^Sheet (submitted|returned)$/)).toHaveText([
    'Sheet submitted',
    'Sheet returned',
    'Sheet submitted',
  ]);
});

test('a rotated 12-megapixel photo with GPS data is stored upright, at 2000 px and without EXIF', async ({
  openApp,
}) => {
  const { game, home } = await insertMatchup();
  const photo = await sharp(await drawPlainPhoto(4032, 3024))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 31/1 50/1' } })
    .toBuffer();
  const page = await openApp(home.headCoach, `/games/${game.id}`);

  await openSheetEditor(page);
  await addSheetPhotos(page, 1, en, photo);
  await enterGoals(page, [{ jerseys: [17], digits: '412' }]);
  await submitSheet(page);

  await expect(getText(page, 'Awaiting review')).toBeVisible();
  const [sheet] = (await collections.sheets(game.id).get()).docs;
  const { width, height, exif } = await sharp(
    (await readMediaBytes(sheet!.data().photoKeys[0]!))!,
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 1500, height: 2000, exif: undefined });
});
