import { collections } from '@functions/lib/collections';

import { insertGameFixture, LONG_GAME_NAMES } from './game-fixtures';
import { isolatedScenario } from './isolated-scenario';
import { getText } from '../../browser/app-page';
import { findRow } from '../steps';

isolatedScenario(
  'home with long names, then without a game',
  async ({ device: { page, text, ...device } }) => {
    const { game, headCoach } = await insertGameFixture(LONG_GAME_NAMES, 12);
    await device.openApp(headCoach);
    await findRow(page, text.home.nextGame).waitFor();
    await device.captureTextSizes('home-long-names');
    await findRow(page, text.home.nextGame).click();
    await device.captureTextSizes('game-long-names');
    await device.goBack();

    await collections.games.doc(game.id).delete();
    await getText(page, text.home.noGame.title).waitFor();
    await device.captureScreen('home-no-game');
  },
);
