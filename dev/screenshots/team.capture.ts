import { buildMembershipId } from '@domain/team/membership';
import type { Team } from '@domain/team/types';
import { collections } from '@functions/lib/collections';
import type { Page } from '@playwright/test';
import { insertAlert } from '@tests/support/alert-fixtures';
import { insertMembership, insertTeam } from '@tests/support/fixtures';

import { scenario } from './scenario';
import { getButton, getField, getRadio, getTab, getText } from '../browser/app-page';
import { DEMO_IDS, DEMO_LOGINS } from '../demo/demo-league';
import { type Account, createAccount } from '../emulator/accounts';

const LONG_PLAYER_NAME = 'Alexandria Montgomery-Kowalski';

/** Presses a menu item and waits until the sheet that it opens has replaced the menu. */
async function chooseMenuItem(page: Page, label: string): Promise<void> {
  const menuItem = getButton(page.getByRole('dialog'), label);
  await menuItem.click();
  await menuItem.waitFor({ state: 'detached' });
}

async function insertLongNamedTeam(): Promise<{ team: Team; headCoach: Account; requester: Account }> {
  const team = await insertTeam({
    name: '평창 알펜시아 화이트 타이거스 시니어 아이스하키 클럽',
    shortName: '화이트타이',
  });
  const headCoach = await createAccount({
    displayName: 'Maximilian Featherstonehaugh',
    jersey: 88,
    position: 'D',
  });
  const requester = await createAccount({ displayName: LONG_PLAYER_NAME, jersey: 88, position: 'G' });
  await insertMembership(team, headCoach, { role: 'head_coach' });
  await insertMembership(team, requester, {
    status: 'pending',
    message: '골리 경력 3년이에요. 주말 경기는 모두 나갈 수 있어요.',
  });
  return { team, headCoach, requester };
}

scenario('team page and search as a player', async ({ device }) => {
  const { page, text, captureScreen } = device;
  await device.openApp(DEMO_LOGINS.player);
  await getButton(page, text.common.search).click();
  await captureScreen('search-prompt');
  await page.getByRole('searchbox').fill('ㅇㅅ');
  await getText(page, text.search.players).waitFor();
  await captureScreen('search-results');
  await page.getByRole('searchbox').fill('없는 이름');
  await getText(page, text.search.noResults.title).waitFor();
  await captureScreen('search-no-results');
  await getButton(page, text.common.back).click();

  await getTab(page, text.common.tabs.teams).click();
  await captureScreen('teams');
  await page.getByRole('searchbox').fill('없는 팀');
  await captureScreen('teams-no-results');
  await page.getByRole('searchbox').fill('아이스 아울스');
  await getButton(page, /^아이스 아울스/)
    .first()
    .click();
  await captureScreen('team-roster');
  await device.captureOffline('team-roster');
  await device.captureScrollEnd('team-roster');
  await getTab(page, text.team.tabs.games).click();
  await captureScreen('team-games-upcoming');
  await getRadio(page, text.team.games.timeRanges.past).click();
  await captureScreen('team-games-past');
  await getTab(page, text.team.tabs.board).click();
  await captureScreen('team-board');
  await getButton(page, text.common.more).click();
  await captureScreen('team-menu');
  await chooseMenuItem(page, text.team.leave.action);
  await captureScreen('team-leave');
});

scenario('team admin as the head coach', async ({ device }) => {
  const { page, text, captureScreen, captureSheet } = device;
  await device.openApp(DEMO_LOGINS.headCoach, `/teams/${DEMO_IDS.teams.iceOwls}`);
  await getButton(page, text.team.invitation.title).click();
  await captureSheet('team-invitation');
  await captureScreen('team-roster-staff');
  await getButton(page, text.common.more).click();
  await chooseMenuItem(page, text.team.leave.action);
  await captureScreen('team-leave-head-coach');
  await chooseMenuItem(page, text.team.leave.chooseSuccessor);
  await captureScreen('team-admin');

  const { edit, changeRole, handOver, remove } = text.team.member;
  for (const [name, label] of Object.entries({ edit, role: changeRole, handover: handOver, remove })) {
    await getButton(page, /^김도윤/).click();
    await captureScreen('team-admin-member-menu');
    await chooseMenuItem(page, label);
    await captureSheet(`team-admin-member-${name}`);
  }
  await getButton(page, text.team.form.edit).click();
  await captureScreen('team-edit');
});

scenario('joining and creating a team as a newcomer', async ({ device }) => {
  const { page, text, captureScreen, captureSheet } = device;
  await device.openApp(DEMO_LOGINS.newcomer, `/invite/${DEMO_IDS.teams.blizzard}`);
  await getButton(page, text.team.join.send).waitFor();
  await captureSheet('team-join-request');
  await captureScreen('team-roster-non-member');
  await getTab(page, text.team.tabs.board).click();
  await captureScreen('team-board-no-permission');
  await getButton(page, text.common.back).click();

  await getTab(page, text.common.tabs.teams).click();
  await captureScreen('teams-without-own-team');
  await getButton(page, text.team.list.create).click();
  await getButton(page, text.team.form.create).click();
  await page.getByRole('alert').first().waitFor();
  await captureScreen('team-create-invalid');
  await getField(page, text.team.form.name).fill('성남 블랙이글즈');
  await getField(page, text.team.form.shortName).fill('블랙이글즈');
  await captureScreen('team-create');
});

scenario('a new team with long names', async ({ device }) => {
  const { page, text, captureScreen, captureSheet } = device;
  const { team, headCoach } = await insertLongNamedTeam();
  await device.openApp(headCoach, `/teams/${team.id}`);
  await getTab(page, text.team.tabs.games).click();
  await captureScreen('team-games-empty');
  await getTab(page, text.team.tabs.roster).click();
  await captureScreen('team-roster-long-names');
  await getButton(page, text.team.admin.title).click();
  await captureScreen('team-admin-long-names');
  await getText(page, text.team.admin.approve).click();
  await getField(page, text.team.jersey.label).waitFor();
  await captureSheet('team-admin-jersey-clash');
  await getText(page, text.team.admin.reject).click();
  await captureScreen('team-admin-reject');
  await chooseMenuItem(page, text.team.admin.reject);
  await getText(page, text.team.admin.noRequests).waitFor();
  await captureScreen('team-admin-no-requests');
  await collections.memberships.doc(buildMembershipId(team.id, headCoach.userId)).update({ role: 'player' });
  await getText(page, text.common.errorTitles.noPermission).waitFor();
  await captureScreen('team-admin-no-permission');
});

scenario('a pending join request', async ({ device }) => {
  const { page, text, captureScreen, captureSheet } = device;
  const { requester } = await insertLongNamedTeam();
  await device.openApp(requester);
  await getTab(page, text.common.tabs.teams).click();
  await captureScreen('teams-pending');
  await getText(page, text.team.join.pending).click();
  await captureScreen('team-pending');
  await getButton(page, text.team.join.withdraw).click();
  await captureSheet('team-withdraw');
  await getButton(page, text.common.back).click();
  await page.getByRole('searchbox').fill('블리자드');
  await device.captureLoadStates('team', () =>
    getButton(page, /블리자드/)
      .first()
      .click(),
  );
});

scenario('an archived team and the team list without a server', async ({ device }) => {
  const { page, text } = device;
  const team = await insertTeam({ name: '과천 폴라베어스', shortName: 'PLB', archivedAt: Date.now() });
  await device.openApp(DEMO_LOGINS.newcomer, `/teams/${team.id}`);
  await getText(page, text.team.archived.title).waitFor();
  await device.captureScreen('team-archived');
  await getButton(page, text.common.back).click();
  await device.captureLoadStates('teams', () => getTab(page, text.common.tabs.teams).click());
});

scenario('search while the server is stalled', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.newcomer);
  await device.captureLoadStates('search', () => getButton(page, text.common.search).click());
});

scenario('team admin while the server is stalled', async ({ device: { page, text, ...device } }) => {
  const { team, headCoach } = await insertLongNamedTeam();
  // The team page would cache the roster and the requests, so an alert opens the screen.
  await insertAlert(
    { type: 'join_request', details: { teamName: team.name } },
    { userId: headCoach.userId, targetId: team.id },
  );
  const alertRow = getButton(page, new RegExp(` · ${text.alert.unread}$`));
  await device.openApp(headCoach);
  await alertRow.waitFor();
  await device.captureLoadStates('team-admin', () => alertRow.click());
});
