import { addDays } from '@domain/schedule/calendar';
import { getSeoulDate } from '@domain/time/seoul-time';

import { getButton, getField, getRadio } from '../../browser/app-page';
import { closeSheet } from '../../browser/bottom-sheet';
import { DEMO_IDS, DEMO_LOGINS } from '../../demo/demo-league';
import { scenario } from '../scenario';
import { findButton, findRow } from '../steps';

const GAME_DATE = addDays(getSeoulDate(Date.now()), 10);
const FLAGGED_TEXT = [
  '2라운드 일정',
  '날짜, 시간, 홈, 원정, 장소',
  `${GAME_DATE}, 06:00, 아이스 아울즈, 안양 타이거스, 고려대 아이스링크`,
  '03/04/2027, 22:30, 수원 베어스, 인천 샤크스, 수원 아이스하우스',
  `${GAME_DATE}, 08:00, 목동 블리자드, 고양 울브스, 목동 아이스링크`,
  `${GAME_DATE}, 08:00, 목동 블리자드, 고양 울브스, 목동 아이스링크`,
  `${GAME_DATE}, 08:30, 수원 베어스, 인천 샤크스, 목동 아이스링크`,
].join('\n');

scenario.beforeEach(async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.operator, `/seasons/${DEMO_IDS.seasons.current}`);
  await getButton(page, text.league.manageSeason).click();
});

scenario('generating a schedule', async ({ device: { page, text, ...device } }) => {
  const { schedule } = text;
  await getButton(page, text.operator.games.actions.generate).click();
  await getButton(page, schedule.preview.title).click();
  await device.captureScreen('schedule-generate-empty');
  await getButton(page, schedule.iceTimes.add).click();
  await device.captureSheet('schedule-ice-time-sheet');
  for (const rink of ['제니스 아이스링크', '광운대 아이스링크']) {
    await getButton(page, schedule.iceTimes.add).click();
    await getField(page, schedule.columns.rink).fill(rink);
    await closeSheet(page, text.common.save);
  }
  await device.captureTextSizes('schedule-generate');
  await device.captureLoadStates('schedule-preview', () => getButton(page, schedule.preview.title).click());
  await device.captureTextSizes('schedule-preview');
});

scenario('pasting a schedule', async ({ device: { page, text, ...device } }) => {
  const { paste, preview } = text.schedule;
  await getButton(page, text.operator.games.actions.paste).click();
  await device.captureTextSizes('schedule-paste');
  await getField(page, paste.label).fill(FLAGGED_TEXT.replace(', 장소', ''));
  await getButton(page, preview.title).click();
  await device.captureScreen('schedule-paste-invalid');
  await getField(page, paste.label).fill(FLAGGED_TEXT);
  await getButton(page, preview.title).click();
  await device.captureScreen('schedule-preview-flagged');
  await findButton(page, '아울즈').click();
  await device.captureScreen('schedule-row-editor');
});

scenario('adding and editing a game', async ({ device: { page, text, ...device } }) => {
  const firstGame = getButton(page, /\d\d:\d\d/).first();
  await getButton(page, text.operator.games.actions.add).click();
  await getRadio(page, /아이스/)
    .first()
    .click();
  await device.captureTextSizes('schedule-new-game');
  await findRow(page, `${text.schedule.columns.date}, `).click();
  await device.captureSheet('date-picker-sheet');
  await device.goBack();
  await device.captureTextSizes('discard-changes-sheet');
  await closeSheet(page, text.common.discard.confirm);

  await firstGame.click();
  await device.captureScreen('schedule-edit-game');
  await device.captureOffline('schedule-edit-game');
  await getButton(page, text.schedule.cancel.action).click();
  await device.captureSheet('schedule-cancel-confirm');
  await device.goBack();
  await getRadio(page, text.operator.games.filters.cancelled).click();
  await device.captureScreen('operator-season-games-cancelled');
  await findButton(page, '수원 베어스').click();
  await device.captureScreen('schedule-game-cancelled');
});
