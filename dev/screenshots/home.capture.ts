import { DAY_MS } from '@domain/time/seoul-time';
import { insertGame, insertRosteredTeam, insertSeason, insertTeam } from '@tests/support/fixtures';

import { scenario } from './scenario';
import { getButton, getText } from '../browser/app-page';
import { DEMO_LOGINS } from '../demo/demo-league';

for (const role of ['player', 'goalie', 'headCoach', 'operator', 'newcomer'] as const) {
  scenario(`home as ${role}`, async ({ device }) => {
    await device.openApp(DEMO_LOGINS[role]);
    await getText(device.page, device.text.home.recentResults).waitFor();
    await device.captureScreen(`home-${role}`);
    if (role === 'player') await device.captureOffline('home');
    if (role === 'headCoach') await device.captureScrollEnd('home-headCoach');
  });
}

scenario('home without a game, then with long names', async ({ device }) => {
  const { page, text } = device;
  const { team, headCoach } = await insertRosteredTeam({
    name: 'Gyeonggi Northern Thunderbirds',
    shortName: 'GNTBD',
  });
  await device.openApp(headCoach);
  await getText(page, text.home.noGame.title).waitFor();
  await device.captureScreen('home-no-game');

  const awayTeam = await insertTeam({
    name: '의정부 블랙이글즈 올드보이즈 아이스하키 클럽',
    shortName: '블랙이글즈',
  });
  const season = await insertSeason([team, awayTeam], {
    leagueName: '수도권 동호인 아이스하키 주말 심야 챔피언십 리그',
    divisionName: 'Division 7',
    active: false,
  });
  await insertGame({
    seasonId: season.id,
    homeTeam: team,
    awayTeam,
    startsAt: Date.now() + 12 * DAY_MS,
    rink: '인천 선학국제빙상경기장 지하 보조 링크',
  });
  const nextGame = getButton(page, new RegExp(`^${text.home.nextGame}.*Division 7`));
  await nextGame.waitFor();
  await device.captureScreen('home-long-names');
  await nextGame.click();
  await device.captureScreen('game-long-names');
});
