import { getButton, getRadio, getTab, getText } from '../../browser/app-page';
import { DEMO_IDS, DEMO_LOGINS } from '../../demo/demo-league';
import { scenario } from '../scenario';
import { findRow } from '../steps';

scenario('the current season', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.player, `/seasons/${DEMO_IDS.seasons.current}`);
  await getButton(page, text.league.rules.title).waitFor();
  await device.captureTextSizes('season-standings');
  await device.captureOffline('season-standings');
  await getButton(page, text.league.rules.title).click();
  await device.captureSheet('season-rules');
  await device.captureScrollEnd('season-standings');

  await device.captureLoadStates('season-schedule', () => getTab(page, text.league.tabs.schedule).click());
  for (const [section, label] of Object.entries(text.league.schedule.sections)) {
    await getRadio(page, label).click();
    await device.captureTextSizes(`season-schedule-${section}`);
  }

  await getTab(page, text.league.tabs.leaders).click();
  await device.captureTextSizes('season-leaders');
  await getRadio(page, text.league.leaders.rankings.savePercentage).click();
  await device.captureScreen('season-leaders-goalies');
  await page.getByRole('searchbox').fill('ㅈ');
  await device.captureScreen('season-leaders-search');
  await page.getByRole('searchbox').fill('Gretzky');
  await getText(page, text.league.leaders.noMatchTitle).waitFor();
  await device.captureScreen('season-leaders-no-match');
});

scenario('leagues and the past season', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.player, '/seasons/missing');
  await getText(page, text.common.errorTitles.notFound).waitFor();
  await device.captureScreen('season-not-found');
  await device.goBack();

  await device.captureLoadStates('season', () =>
    device.openLink(`/seasons/${DEMO_IDS.seasons.otherDivision}`),
  );
  await device.captureLoadStates('season-leaders', () => getTab(page, text.league.tabs.leaders).click());
  await getTab(page, text.league.tabs.standings).click();
  await findRow(page, '서울 클럽리그, ').click();
  await device.captureScreen('season-picker');
  await page.getByRole('radio', { name: text.game.playoffs }).last().click();
  await getButton(page, text.playoff.openRegularSeason).waitFor();
  await device.captureTextSizes('playoff-bracket-champion');
  await getButton(page, text.playoff.openRegularSeason).click();
  await device.captureScreen('season-standings-champion');
  await device.goBack();

  await device.captureLoadStates('leagues', () => getTab(page, text.common.tabs.leagues).click());
  await getButton(page, new RegExp(`${text.league.myTeam}$`))
    .first()
    .getByText('아이스 아울스')
    .waitFor();
  await device.captureTextSizes('leagues');
  await device.captureOffline('leagues');
});
