import { adminApp } from '@functions/lib/firestore';
import { getAuth } from 'firebase-admin/auth';

import { chooseLibraryPhotos, getButton, getField, getRadio, getTab } from '../../browser/app-page';
import { closeSheet, waitForSheetClose } from '../../browser/bottom-sheet';
import { DEMO_IDS, DEMO_LOGINS } from '../../demo/demo-league';
import { drawGearPhoto } from '../../demo-board/draw-gear-photo';
import { TEST_PASSWORD } from '../../emulator/accounts';
import { scenario } from '../scenario';
import { chooseMenuItem, findRow } from '../steps';

const MANAGER_ID = `${DEMO_IDS.teams.iceOwls}-player-44`;

scenario('teams as a player', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.player);
  await device.captureLoadStates('teams', () => getTab(page, text.common.tabs.teams).click());
  await device.captureTextSizes('teams');
  await device.captureOffline('teams');
  await page.getByRole('searchbox').fill('없는 팀');
  await device.captureScreen('teams-no-results');
  await page.getByRole('searchbox').fill('아이스 아울스');

  await findRow(page, '아이스 아울스').click();
  await device.captureTextSizes('team-roster');
  await device.captureOffline('team-roster');
  await device.captureScrollEnd('team-roster');
  await getTab(page, text.team.tabs.games).click();
  await device.captureScreen('team-games-upcoming');
  await device.captureLoadStates('team-games', () => getRadio(page, text.team.games.timeRanges.past).click());
  await device.captureScreen('team-games-past');
  await getTab(page, text.team.tabs.board).click();
  await device.captureScreen('team-board');
  await getButton(page, text.common.more).click();
  await device.captureScreen('team-menu');
  await chooseMenuItem(page, text.team.leave.action);
  await device.captureScreen('team-leave');
});

scenario('team admin as the head coach', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.headCoach, `/teams/${DEMO_IDS.teams.iceOwls}`);
  await getButton(page, text.team.invitation.title).click();
  await device.captureSheet('team-invitation');
  await device.captureTextSizes('team-roster-staff');
  await getButton(page, text.common.more).click();
  await device.captureScreen('team-menu-staff');
  await chooseMenuItem(page, text.team.leave.action);
  await device.captureScreen('team-leave-head-coach');
  await chooseMenuItem(page, text.team.leave.chooseSuccessor);
  await device.captureTextSizes('team-admin');
  await device.captureOffline('team-admin');

  await findRow(page, '김도윤').click();
  await device.captureSheet('team-admin-member-menu');
  const { edit, changeRole, handOver, remove } = text.team.member;
  for (const [name, label] of Object.entries({ edit, role: changeRole, handover: handOver, remove })) {
    await findRow(page, '김도윤').click();
    await chooseMenuItem(page, label);
    await device.captureSheet(`team-admin-member-${name}`);
  }
  await getButton(page, text.team.form.edit).click();
  await device.captureScreen('team-edit');
});

scenario('team admin as a manager', async ({ device: { page, text, ...device } }) => {
  const { email = '' } = await getAuth(adminApp).getUser(MANAGER_ID);
  await device.openApp({ email, password: TEST_PASSWORD }, `/teams/${DEMO_IDS.teams.iceOwls}`);
  await getButton(page, text.team.admin.title).click();
  await device.captureScreen('team-admin-manager');
  await findRow(page, '정하람').click();
  await device.captureSheet('team-admin-member-menu-manager');
});

scenario('joining and creating a team', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.newcomer);
  await device.captureLoadStates('team', () => device.openLink(`/invite/${DEMO_IDS.teams.blizzard}`));
  await getButton(page, text.team.join.send).waitFor();
  await device.captureTextSizes('team-join-request');
  await closeSheet(page, text.common.close);
  await device.captureScreen('team-roster-non-member');
  await getTab(page, text.team.tabs.board).click();
  await device.captureScreen('team-board-no-permission');
  await device.goBack();

  await getTab(page, text.common.tabs.teams).click();
  await device.captureScreen('teams-without-own-team');
  await getButton(page, text.team.list.create).click();
  await getButton(page, text.team.form.create).click();
  await page.getByRole('alert').first().waitFor();
  await device.captureScreen('team-create-invalid');
  await getField(page, text.team.form.name).fill('성남 블랙이글즈');
  await getField(page, text.team.form.shortName).fill('블랙이글즈');
  await device.captureTextSizes('team-create');

  await getButton(page, text.team.form.logo).click();
  const logo = await drawGearPhoto({ gear: 'helmet', trim: '#F5B83D', backdrop: 'rink' });
  await chooseLibraryPhotos(page, [logo], text);
  await waitForSheetClose(page);
  await getButton(page, text.team.form.logo).click();
  await device.captureSheet('photo-change-sheet');
  await device.openLink('/teams/missing');
  await device.captureScreen('team-not-found');
});
