import { collections } from '@functions/lib/collections';
import { insertSeason, insertTeam } from '@tests/support/fixtures';

import { scenario } from './scenario';
import { getButton, getField, getRadio, getTab, getText } from '../browser/app-page';
import { waitForSheetClose } from '../browser/bottom-sheet';
import { DEMO_IDS, DEMO_LOGINS } from '../demo/demo-league';
import { createAccount } from '../emulator/accounts';

scenario('operator console and season form', async ({ device }) => {
  const { page, text, openApp, captureScreen, captureSheet, captureOffline } = device;
  const { operator, common } = text;
  await openApp(DEMO_LOGINS.operator);
  await getButton(page, new RegExp(`^${operator.console.title}.*\\d`)).click();
  await captureScreen('operator-console');
  await captureOffline('operator-console');

  await getButton(page, operator.league.create).click();
  await captureSheet('operator-league-sheet');

  await getButton(page, new RegExp(`, ${operator.season.create}$`))
    .first()
    .click();
  await captureScreen('operator-season-form');
  await getButton(page, operator.teams.choose).click();
  for (const index of [0, 1, 3]) await page.getByRole('checkbox').nth(index).click();
  await captureScreen('operator-team-picker');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen('operator-team-picker-empty');
  await getButton(page, common.done).click();
  await getField(page, operator.rules.periodMinutes).fill('90');
  await getButton(page, operator.season.submit).click();
  await getText(page, operator.season.invalid).waitFor();
  await getField(page, operator.rules.forfeitScore).scrollIntoViewIfNeeded();
  await captureScreen('operator-season-form-invalid');
  await getText(page, operator.rules.playoffLineHint).scrollIntoViewIfNeeded();
  await captureScreen('operator-season-form-tie-breakers');
});

scenario('operator season management', async ({ device }) => {
  const { page, text, openApp, captureScreen, captureSheet } = device;
  const { operator, common } = text;
  await openApp(DEMO_LOGINS.operator, `/seasons/${DEMO_IDS.seasons.current}`);
  await getButton(page, text.league.manageSeason).click();
  await captureScreen('operator-season-games');
  await getTab(page, operator.admin.tabs.season).click();
  await captureScreen('operator-season-settings');
  await getButton(page, new RegExp(`^${operator.rebuild.action}`)).click();
  await captureSheet('operator-rebuild-confirm');
  await getButton(page, new RegExp(`^${operator.season.edit}`)).click();
  await captureScreen('operator-season-edit');
  await getButton(page, operator.teams.choose).scrollIntoViewIfNeeded();
  await captureScreen('operator-season-edit-teams');
  await getButton(page, common.back).click();
  await getTab(page, operator.admin.tabs.adjustments).click();
  await captureScreen('operator-adjustments');
  await getButton(page, operator.adjustments.add).click();
  await captureScreen('operator-adjustment-sheet');
});

scenario('operator playoff management', async ({ device: { page, text, openApp, captureScreen } }) => {
  const { admin } = text.operator;
  await openApp(DEMO_LOGINS.operator, `/seasons/${DEMO_IDS.seasons.past}`);
  await getButton(page, text.league.manageSeason).click();
  await getTab(page, admin.tabs.season).click();
  await getButton(page, new RegExp(`^${admin.managePlayoffs}`)).click();
  await getRadio(page, text.operator.games.filters.played).click();
  await captureScreen('operator-playoff-games');
});

scenario('operator season with one team and long names', async ({ device }) => {
  const { page, text, openApp, captureScreen } = device;
  const { operator, common } = text;
  const account = await createAccount({ isOperator: true });
  const team = await insertTeam({
    name: '의정부 미드나잇 아이스 브레이커스 하키 클럽',
    shortName: '브레이커스',
  });
  const season = await insertSeason([team], {
    leagueName: '수도권 직장인 아마추어 아이스하키 동호인 연합 챔피언십 리그',
    name: '2027 봄 정규 시즌 회장배 대회',
    divisionName: '마스터스 40세 이상 디비전',
    pointAdjustments: [
      {
        id: 'ruling',
        teamId: team.id,
        points: -12,
        reason: '등록되지 않은 선수가 세 경기에 출전하여 상벌위원회 결정에 따라 감점',
      },
    ],
  });
  await openApp(account, `/seasons/${season.id}`);
  await getButton(page, text.league.manageSeason).click();
  await captureScreen('operator-season-games-empty');
  await getButton(page, operator.games.actions.add).click();
  await captureScreen('schedule-teams-required');
  await getButton(page, common.back).click();

  await getTab(page, operator.admin.tabs.adjustments).click();
  await captureScreen('operator-adjustments-long');
  await getButton(page, operator.remove.replace('{{name}}', `${team.name} -12`)).click();
  await captureScreen('operator-adjustment-confirm');
  await getButton(page, common.delete).click();
  await getText(page, operator.adjustments.emptyTitle).waitFor();
  await waitForSheetClose(page);
  await captureScreen('operator-adjustments-empty');

  await collections.users.doc(account.userId).update({ isOperator: false });
  await getText(page, common.errorTitles.noPermission).waitFor();
  await captureScreen('operator-no-permission');
});

scenario('operator console load states', async ({ device: { page, text, openApp, captureLoadStates } }) => {
  const consoleCard = getButton(page, new RegExp(`^${text.operator.console.title}`));
  await openApp(DEMO_LOGINS.operator);
  await consoleCard.waitFor();
  await captureLoadStates('operator-console', () => consoleCard.click());
});
