import { DEFAULT_SEASON_RULES } from '@domain/season/rules';
import { collections } from '@functions/lib/collections';
import {
  getBracketGameId,
  insertRankedSeason,
  publishScore,
  readSeason,
} from '@tests/support/playoff-fixtures';

import { scenario } from './scenario';
import { getButton, getField, getText } from '../browser/app-page';
import { waitForSheetClose } from '../browser/bottom-sheet';
import { closeClients, createClient } from '../emulator/client';

const TEAM_NAMES = [
  '레이븐스',
  '바이킹스',
  '고양 어울림누리 블랙이글즈 시니어 클럽',
  'Incheon International Sharks',
  '피닉스',
  '코요테스',
];

scenario.afterAll(closeClients);

scenario('an operator starts playoffs of six teams', async ({ device }) => {
  const { page, text, openApp, captureScreen, captureOffline } = device;
  const operator = await createClient({ isOperator: true });
  const season = await insertRankedSeason(TEAM_NAMES, {
    leagueName: '경기 주말리그',
    name: '겨울 시즌',
    rules: { ...DEFAULT_SEASON_RULES, playoffTeamCount: 6, tieBreakers: [] },
  });
  // The adjustment makes the third and fourth teams share a rank.
  await collections.seasons
    .doc(season.id)
    .update('pointAdjustments', [
      { id: 'adjustment', teamId: season.teamIds[2], points: -2, reason: '미등록 선수 출전' },
    ]);

  await openApp(operator, `/seasons/${season.id}`);
  await getButton(page, new RegExp(`^${text.playoff.start.title}`)).click();
  await captureScreen('start-playoffs');
  await getButton(page, text.playoff.start.title).click();
  await getText(page, text.common.validation.required).last().scrollIntoViewIfNeeded();
  await captureScreen('start-playoffs-invalid');

  for (const field of await getField(page, text.schedule.columns.rink).all())
    await field.fill('목동 아이스링크');
  await getButton(page, text.playoff.start.title).click();
  await getButton(page, text.playoff.start.confirm).waitFor();
  await captureScreen('start-playoffs-confirm');
  await getButton(page, text.playoff.start.confirm).click();
  await getButton(page, text.playoff.openBracket).waitFor();
  await waitForSheetClose(page);
  await captureScreen('start-playoffs-started');

  await getButton(page, text.playoff.openBracket).click();
  const { playoffSeasonId } = await readSeason(season.id);
  await publishScore(operator, getBracketGameId(await readSeason(playoffSeasonId ?? ''), 0), 2, 3);
  await getText(page, text.game.results.reg).waitFor();
  await captureScreen('playoff-bracket');
  await getText(page, text.playoff.rounds.final).scrollIntoViewIfNeeded();
  await captureOffline('playoff-bracket');
});
