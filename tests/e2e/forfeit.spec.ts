import { getButton, getField, getRadio, getText } from '@dev/browser/app-page';
import { createAccount } from '@dev/emulator/accounts';
import { createClient } from '@dev/emulator/client';
import { recordForfeitCallable } from '@domain/sheet/callables';
import { insertGame, insertMatchup } from '@tests/support/fixtures';

import { expect, test } from './app-test';

test('a forfeit reaches the standings with its reason', async ({ openApp }) => {
  const { game } = await insertMatchup();
  const page = await openApp(await createAccount({ isOperator: true }), `/games/${game.id}`);

  await getButton(page, 'Manage game').click();
  await getButton(page, 'Record a forfeit').click();
  await getRadio(page, 'Blizzard').click();
  await getField(page, 'Reason').fill('Too few players.');
  await getButton(page, 'Record forfeit').click();

  await expect(getText(page, 'Forfeited by Blizzard')).toBeVisible();
  await getButton(page, /^Seoul Club League, Winter/).click();
  await expect(getButton(page, /^Rank 2, Blizzard, GP 1, W 0, L 1/)).toBeVisible();
  await expect(getText(page, /Too few players\./)).toBeVisible();
});

test('a forfeit counts in the preview of the rematch', async ({ openApp }) => {
  const { season, game, home, away } = await insertMatchup();
  const rematch = await insertGame({ seasonId: season.id, homeTeam: home.team, awayTeam: away.team });
  const operator = await createClient({ isOperator: true });
  await operator.call(recordForfeitCallable, {
    gameId: game.id,
    forfeitedTeamIds: [away.team.id],
    reason: 'Too few players.',
  });

  const page = await openApp(operator, `/games/${rematch.id}`);

  await expect(page.getByRole('img', { name: 'Recent form: Loss' })).toBeVisible();
  await expect(getButton(page, /^Ice Owls 1 : 0 Blizzard, Forfeit/)).toBeVisible();
});
