import { getButton, getRadio, getTab, getText } from '@dev/browser/app-page';
import { HOUR_MS } from '@domain/time/seoul-time';
import { collections } from '@functions/lib/collections';
import { insertMatchup } from '@tests/support/fixtures';

import { expect, test } from './app-test';
import { addSheetPhotos, enterGoals, openSheetEditor, submitSheet } from './steps/sheet-steps';

test('acceptance 5: a sheet with 2 photos and 3 goals moves the game to "Awaiting result"', async ({
  openApp,
}) => {
  const { season, game, home } = await insertMatchup({ startsAt: Date.now() + HOUR_MS });
  const page = await openApp(home.headCoach, `/seasons/${season.id}`);
  await getTab(page, 'Schedule').click();
  await getButton(page, /^Ice Owls .* Blizzard, Upcoming/).click();

  await openSheetEditor(page);
  await addSheetPhotos(page, 2);
  await enterGoals(page, [
    { jerseys: [17, 22, 4], digits: '412' },
    { jerseys: [22], digits: '900' },
    { teamName: 'Blizzard', period: '2P', jerseys: [17], digits: '355' },
  ]);
  await submitSheet(page);

  await expect(getText(page, 'Awaiting review')).toBeVisible();
  await getButton(page, 'Back').click();
  await getRadio(page, 'Awaiting result').click();
  await expect(getButton(page, /^Ice Owls .* Blizzard, Awaiting review/)).toBeVisible();
  expect((await collections.games.doc(game.id).get()).data()?.status).toBe('awaiting_review');
  expect(
    (await collections.sheets(game.id).get()).docs.map((sheet) => sheet.data().photoKeys.length),
  ).toEqual([2]);
  expect((await collections.events(game.id).get()).size).toBe(3);
});
