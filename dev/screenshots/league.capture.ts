import { DEFAULT_SEASON_RULES } from '@domain/season/rules';
import { TIE_BREAKERS } from '@domain/season/types';
import { collections } from '@functions/lib/collections';
import { insertSeason } from '@tests/support/fixtures';
import { insertRankedSeason, insertUnplayedSeason } from '@tests/support/playoff-fixtures';

import { scenario } from './scenario';
import { getButton, getRadio, getTab, getText } from '../browser/app-page';
import { DEMO_LOGINS } from '../demo/demo-league';
import { createAccount } from '../emulator/accounts';

const LONG_TEAM_NAMES = [
  '고양 어울림누리 블랙이글즈 시니어 아이스하키 클럽',
  'Incheon International Sharks',
  'Owls',
];
const LONG_PLAYER_NAMES = ['Alexander Christopher Whitaker', '황보남궁하늘별님구름햇님보다사랑스러우리'];

scenario('leagues and the demo seasons', async ({ device }) => {
  const { page, text, openApp, captureScreen, captureSheet, captureScrollEnd, captureOffline } = device;
  await openApp(DEMO_LOGINS.player);
  await getTab(page, text.common.tabs.leagues).click();
  const ownDivision = getButton(page, new RegExp(`${text.league.myTeam}$`)).first();
  await ownDivision.getByText('아이스 아울스').waitFor();
  await captureScreen('leagues');
  await captureOffline('leagues');

  await ownDivision.click();
  await captureScreen('season-standings');
  await captureOffline('season-standings');
  await getButton(page, text.league.rules.title).click();
  await captureSheet('season-rules');
  await captureScrollEnd('season-recent-results');

  await getTab(page, text.league.tabs.schedule).click();
  for (const [section, label] of Object.entries(text.league.schedule.sections)) {
    await getRadio(page, label).click();
    await captureScreen(`season-schedule-${section}`);
  }

  await getTab(page, text.league.tabs.leaders).click();
  await captureScreen('season-leaders');
  await getRadio(page, text.league.leaders.rankings.savePercentage).click();
  await captureScreen('season-leaders-goalies');
  await page.getByRole('searchbox').fill('ㅈ');
  await captureScreen('season-leaders-search');
  await page.getByRole('searchbox').fill('Gretzky');
  await getText(page, text.league.leaders.noMatchTitle).waitFor();
  await captureScreen('season-leaders-no-match');

  await getTab(page, text.league.tabs.standings).click();
  await getButton(page, /^서울 클럽리그, /).click();
  await captureScreen('season-picker');
  await page.getByRole('radio', { name: text.game.playoffs }).last().click();
  await getButton(page, text.playoff.openRegularSeason).waitFor();
  await captureScreen('playoff-bracket-champion');
  await getButton(page, text.playoff.openRegularSeason).click();
  await captureScreen('season-standings-champion');
});

scenario('seasons with long names and without data', async ({ device }) => {
  const { page, text, openApp, captureScreen, captureLoadStates } = device;
  const leagueName = '수도권 직장인 및 동호인 아이스하키 연합회장배 윈터 챔피언십 리그';
  const { id, leagueId, teamIds } = await insertRankedSeason(LONG_TEAM_NAMES, {
    leagueName,
    divisionName: 'Over-forty recreational division',
    rules: { ...DEFAULT_SEASON_RULES, playoffTeamCount: 2, tieBreakers: [...TIE_BREAKERS] },
  });
  const players = LONG_PLAYER_NAMES.map((displayName, index) => [
    `player-${index}`,
    {
      displayName,
      photoKey: null,
      gamesPlayed: 40,
      goals: 64,
      assists: 58,
      gameCountByUniform: { [`${teamIds[index]}_88`]: 40 },
    },
  ]);
  await collections.leaderboards.doc(id).update('players', Object.fromEntries(players));
  await insertSeason([], { leagueId, leagueName, divisionName: 'Rookie' });
  await insertUnplayedSeason(undefined, { leagueId, leagueName, divisionName: 'Open' });

  await openApp(await createAccount({ isOperator: true }), `/seasons/${id}`);
  await getButton(page, text.league.rules.title).waitFor();
  await captureScreen('season-standings-long-names');
  await getTab(page, text.league.tabs.leaders).click();
  await captureScreen('season-leaders-long-names');

  await getButton(page, new RegExp(`^${leagueName}, `)).click();
  await getRadio(page, 'Rookie').click();
  for (const tab of ['leaders', 'schedule', 'standings'] as const) {
    await getTab(page, text.league.tabs[tab]).click();
    await captureScreen(`season-${tab}-empty`);
  }
  await getButton(page, new RegExp(`^${leagueName}, `)).click();
  await captureLoadStates('season', () => getRadio(page, 'Open').click());
});

scenario('a missing season and unreachable leagues', async ({ device }) => {
  const { page, text, openApp, captureScreen, captureLoadStates } = device;
  await openApp(await createAccount(), '/seasons/missing');
  await getText(page, text.common.errorTitles.notFound).waitFor();
  await captureScreen('season-not-found');
  await getButton(page, text.common.goBack).click();
  await captureLoadStates('leagues', () => getTab(page, text.common.tabs.leagues).click());
});
