import { addDays } from '@domain/schedule/calendar';
import { getSeoulDate } from '@domain/time/seoul-time';
import { insertGame, insertSeason, insertTeam } from '@tests/support/fixtures';

import { scenario } from './scenario';
import { getButton, getField, getRadio, getText } from '../browser/app-page';
import { pressSheetButton, waitForSheetClose } from '../browser/bottom-sheet';
import { DEMO_IDS, DEMO_LOGINS } from '../demo/demo-league';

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

scenario('schedule: generate and paste', async ({ device }) => {
  const { page, text, openApp, captureScreen } = device;
  const { schedule, operator, common } = text;
  await openApp(DEMO_LOGINS.operator, `/seasons/${DEMO_IDS.seasons.current}`);
  await getButton(page, text.league.manageSeason).click();

  await getButton(page, operator.games.actions.generate).click();
  await getButton(page, schedule.preview.title).click();
  await captureScreen('schedule-generate-empty');
  for (const rink of ['제니스 아이스링크', '광운대 아이스링크']) {
    await getButton(page, schedule.iceTimes.add).click();
    await captureScreen('schedule-ice-time-sheet');
    await getField(page, schedule.columns.rink).fill(rink);
    await getButton(page, common.save).click();
    await waitForSheetClose(page);
  }
  await captureScreen('schedule-generate');
  await getButton(page, schedule.preview.title).click();
  await captureScreen('schedule-preview');
  await getButton(page, common.back).click();
  await getButton(page, common.back).click();
  await getButton(page, common.discard.confirm).click();

  await getButton(page, operator.games.actions.paste).click();
  await captureScreen('schedule-paste');
  await getField(page, schedule.paste.label).fill(FLAGGED_TEXT.replace(', 장소', ''));
  await getButton(page, schedule.preview.title).click();
  await captureScreen('schedule-paste-invalid');
  await getField(page, schedule.paste.label).fill(FLAGGED_TEXT);
  await getButton(page, schedule.preview.title).click();
  await captureScreen('schedule-preview-flagged');
  await getButton(page, /아울즈/).click();
  await captureScreen('schedule-row-editor');
});

scenario('schedule: add and edit a game', async ({ device }) => {
  const { page, text, openApp, captureScreen, captureOffline } = device;
  await openApp(DEMO_LOGINS.operator, `/seasons/${DEMO_IDS.seasons.current}`);
  await getButton(page, text.league.manageSeason).click();
  await getButton(page, text.operator.games.actions.add).click();
  await getRadio(page, /아이스/)
    .first()
    .click();
  await captureScreen('schedule-new-game');
  await getButton(page, new RegExp(`^${text.schedule.columns.date}, `)).click();
  await device.captureSheet('date-picker-sheet');
  await getButton(page, text.common.back).click();
  await captureScreen('discard-changes-sheet');
  await getButton(page, text.common.discard.confirm).click();

  await getButton(page, /\d\d:\d\d/)
    .first()
    .click();
  await captureScreen('schedule-edit-game');
  await captureOffline('schedule-edit-game');
  await getButton(page, text.schedule.cancel.action).click();
  await captureScreen('schedule-cancel-confirm');
});

scenario('schedule: long names and load states', async ({ device }) => {
  const { page, text, openApp, captureScreen, captureSheet, captureLoadStates } = device;
  const { schedule, common } = text;
  const rink = '인천 선학국제빙상경기장 지하 1층 보조 링크 (북문 주차장 이용)';
  const homeTeam = await insertTeam({
    name: '남양주 선데이 모닝 폴라 베어스 하키 클럽',
    shortName: '폴라베어스',
  });
  const awayTeam = await insertTeam({ name: 'Itaewon International Geckos', shortName: 'GECKO' });
  const season = await insertSeason([homeTeam, awayTeam]);
  await insertGame({ seasonId: season.id, homeTeam, awayTeam, rink });
  await openApp(DEMO_LOGINS.operator, `/seasons/${season.id}`);
  await getButton(page, text.league.manageSeason).click();

  await getButton(page, /\d\d:\d\d/).click();
  await getRadio(page, rink).waitFor();
  await captureScreen('schedule-edit-game-long');
  await getButton(page, schedule.cancel.action).click();
  await pressSheetButton(page, schedule.cancel.action);
  await getText(page, schedule.cancelled.title).waitFor();
  await waitForSheetClose(page);
  await captureScreen('schedule-game-cancelled');
  await getButton(page, common.back).click();

  await getButton(page, text.operator.games.actions.paste).click();
  await getField(page, schedule.paste.label).fill(
    `${GAME_DATE}\t05:00\t폴라베어스\tGECKO\t${rink}\n`.repeat(2),
  );
  await getButton(page, schedule.preview.title).click();
  await captureScreen('schedule-preview-long');
  await getButton(page, schedule.preview.save_other.replace('{{count}}', '2')).click();
  await captureSheet('schedule-preview-confirm');
  await getButton(page, common.back).click();
  await captureLoadStates('schedule-preview', () => getButton(page, schedule.preview.title).click());
});
