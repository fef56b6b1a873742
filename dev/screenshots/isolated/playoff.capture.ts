import { DEFAULT_SEASON_RULES } from '@domain/season/rules';
import { collections } from '@functions/lib/collections';
import {
  getBracketGameId,
  insertRankedSeason,
  publishScore,
  readSeason,
} from '@tests/support/playoff-fixtures';

import { isolatedScenario } from './isolated-scenario';
import { LONG_NAMES } from './long-names';
import { getButton, getField, getText } from '../../browser/app-page';
import { closeSheet } from '../../browser/bottom-sheet';
import { closeClients, createClient } from '../../emulator/client';
import { findRow } from '../steps';

const TEAM_NAMES = [
  '레이븐스',
  '바이킹스',
  LONG_NAMES.koreanTeam.name,
  LONG_NAMES.englishTeam.name,
  '피닉스',
  '코요테스',
];

isolatedScenario.afterEach(closeClients);

isolatedScenario(
  'an operator starts playoffs of six teams',
  async ({ device: { page, text, ...device } }) => {
    const operator = await createClient({ isOperator: true });
    const season = await insertRankedSeason(TEAM_NAMES, {
      leagueName: '경기 주말리그',
      name: '겨울 시즌',
      rules: { ...DEFAULT_SEASON_RULES, playoffTeamCount: 6, tieBreakers: [] },
    });
    // The adjustment makes the third and fourth teams share a rank.
    const adjustment = {
      id: 'adjustment',
      teamId: season.teamIds[2],
      points: -2,
      reason: '미등록 선수 출전',
    };
    await collections.seasons.doc(season.id).update('pointAdjustments', [adjustment]);

    await device.openApp(operator, `/seasons/${season.id}`);
    await findRow(page, text.playoff.start.title).click();
    await device.captureScreen('start-playoffs-long-names');
    await getButton(page, text.playoff.start.title).click();
    await getText(page, text.common.validation.required).last().scrollIntoViewIfNeeded();
    await device.captureScreen('start-playoffs-invalid');

    for (const field of await getField(page, text.schedule.columns.rink).all())
      await field.fill('목동 아이스링크');
    await getButton(page, text.playoff.start.title).click();
    await getButton(page, text.playoff.start.confirm).waitFor();
    await device.captureScreen('start-playoffs-confirm');
    await closeSheet(page, text.playoff.start.confirm);
    await getButton(page, text.playoff.openBracket).waitFor();
    await device.captureScreen('start-playoffs-started');

    await getButton(page, text.playoff.openBracket).click();
    const { playoffSeasonId } = await readSeason(season.id);
    await publishScore(operator, getBracketGameId(await readSeason(playoffSeasonId ?? ''), 0), 2, 3);
    await getText(page, text.game.results.reg).waitFor();
    await device.captureScreen('playoff-bracket');
    await getText(page, text.playoff.rounds.final).scrollIntoViewIfNeeded();
    await device.captureOffline('playoff-bracket');
  },
);
