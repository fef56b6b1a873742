import { addDays } from '@domain/schedule/calendar';
import { getSeoulDate } from '@domain/time/seoul-time';
import { insertGame } from '@tests/support/fixtures';

import { insertGameFixture, LONG_GAME_NAMES } from './game-fixtures';
import { isolatedScenario } from './isolated-scenario';
import { LONG_NAMES } from './long-names';
import { getButton, getField, getRadio, getText } from '../../browser/app-page';
import { closeSheet } from '../../browser/bottom-sheet';
import { createAccount } from '../../emulator/accounts';
import { findButton } from '../steps';

const { koreanTeam, englishTeam, rink } = LONG_NAMES;
const PASTED_ROW = [
  addDays(getSeoulDate(Date.now()), 10),
  '05:00',
  koreanTeam.name,
  englishTeam.name,
  rink,
].join('\t');
const PASTED_ROW_COUNT = 2;
const BOOKED_RINK = '목동 아이스링크';

isolatedScenario('scheduling with long names', async ({ device: { page, text, ...device } }) => {
  const { columns, editGame, paste, preview } = text.schedule;
  const gameRow = findButton(page, englishTeam.name);
  const { game, season, homeTeam, awayTeam } = await insertGameFixture(LONG_GAME_NAMES, 3);
  await device.openApp(await createAccount({ isOperator: true }), `/seasons/${season.id}`);
  await getButton(page, text.league.manageSeason).click();
  await device.captureScreen('operator-season-games-long-names');
  await gameRow.click();
  await getRadio(page, rink).waitFor();
  await device.captureScreen('schedule-edit-game-long-names');
  await insertGame({ seasonId: season.id, homeTeam, awayTeam, startsAt: game.startsAt, rink: BOOKED_RINK });
  await getField(page, columns.rink).fill(BOOKED_RINK);
  await getButton(page, editGame.submit).click();
  await device.captureSheet('schedule-conflict-sheet');
  await device.goBack();
  await closeSheet(page, text.common.discard.confirm);

  await getButton(page, text.operator.games.actions.paste).click();
  await getField(page, paste.label).fill(`${PASTED_ROW}\n`.repeat(PASTED_ROW_COUNT));
  await getButton(page, preview.title).click();
  await device.captureScreen('schedule-preview-long-names');
  await getButton(page, preview.save_other.replace('{{count}}', String(PASTED_ROW_COUNT))).click();
  await device.captureSheet('schedule-preview-confirm');

  for (let index = 0; index < PASTED_ROW_COUNT; index++) {
    await gameRow.click();
    await closeSheet(page, preview.removeRow);
  }
  await getText(page, preview.emptyTitle).waitFor();
  await device.captureScreen('schedule-preview-empty');
});
