import { buildMembershipId } from '@domain/team/membership';
import type { Team } from '@domain/team/types';
import { collections } from '@functions/lib/collections';
import { expect } from '@playwright/test';
import { insertAlert } from '@tests/support/alert-fixtures';
import { insertMembership, insertTeam } from '@tests/support/fixtures';

import { isolatedScenario } from './isolated-scenario';
import { LONG_NAMES } from './long-names';
import { getButton, getField, getTab, getText } from '../../browser/app-page';
import { type Account, createAccount } from '../../emulator/accounts';
import { chooseMenuItem } from '../steps';

async function insertTeamWithRequest(): Promise<{ team: Team; headCoach: Account; requester: Account }> {
  const team = await insertTeam(LONG_NAMES.koreanTeam);
  const headCoach = await createAccount({ displayName: LONG_NAMES.koreanPlayer, jersey: 88, position: 'D' });
  const requester = await createAccount({ displayName: LONG_NAMES.englishPlayer, jersey: 88, position: 'G' });
  await insertMembership(team, headCoach, { role: 'head_coach' });
  await insertMembership(team, requester, {
    status: 'pending',
    message: '골리 경력 3년이에요. 주말 경기는 모두 나갈 수 있어요.',
  });
  return { team, headCoach, requester };
}

/** Waits until the triggers have added the teams and users with these ids to the search index. */
async function waitForSearchEntries(ids: string[]): Promise<void> {
  await expect(async () => {
    const shards = await collections.searchIndex.get();
    const indexJson = JSON.stringify(shards.docs.map((shard) => shard.data()));
    for (const id of ids) expect(indexJson).toContain(id);
  }).toPass();
}

isolatedScenario('a new team with long names', async ({ device: { page, text, ...device } }) => {
  const { team, headCoach } = await insertTeamWithRequest();
  const { userId } = headCoach;
  // The team page would cache the roster and the requests, so an alert opens the admin screen.
  await insertAlert(
    { type: 'join_request', details: { teamName: team.name } },
    { userId, targetId: team.id },
  );
  const unreadAlert = getButton(page, new RegExp(` · ${text.alert.unread}$`));
  await device.openApp(headCoach);
  await unreadAlert.waitFor();
  await device.captureLoadStates('team-admin', () => unreadAlert.click());
  await device.captureScreen('team-admin-long-names');
  await getText(page, text.team.admin.approve).click();
  await getField(page, text.team.jersey.label).waitFor();
  await device.captureSheet('team-admin-jersey-clash');
  await getText(page, text.team.admin.reject).click();
  await device.captureScreen('team-admin-reject');
  await chooseMenuItem(page, text.team.admin.reject);
  await getText(page, text.team.admin.noRequests).waitFor();
  await getText(page, text.team.admin.rejected).waitFor();
  await getText(page, text.team.admin.rejected).waitFor({ state: 'hidden' });
  await device.captureScreen('team-admin-no-requests');

  await device.openLink(`/teams/${team.id}`);
  await device.captureScreen('team-roster-long-names');
  await getTab(page, text.team.tabs.games).click();
  await device.captureScreen('team-games-empty');
  await device.goBack();
  await collections.memberships.doc(buildMembershipId(team.id, userId)).update({ role: 'player' });
  await getText(page, text.common.errorTitles.noPermission).waitFor();
  await device.captureScreen('team-admin-no-permission');
});

isolatedScenario('a pending join request and an archived team', async ({ device }) => {
  const { page, text } = device;
  const { team, requester } = await insertTeamWithRequest();
  const otherTeam = await insertTeam(LONG_NAMES.englishTeam);
  const archivedTeam = await insertTeam({
    name: '과천 폴라베어스',
    shortName: 'PLB',
    archivedAt: Date.now(),
  });
  await waitForSearchEntries([team.id, otherTeam.id, requester.userId]);

  await device.openApp(requester);
  await getButton(page, text.common.search).click();
  await page.getByRole('searchbox').fill('nder');
  await device.captureScreen('search-long-names');
  await device.goBack();

  await getTab(page, text.common.tabs.teams).click();
  await device.captureScreen('teams-pending-long-names');
  await getText(page, text.team.join.pending).click();
  await device.captureScreen('team-pending');
  await getButton(page, text.team.join.withdraw).click();
  await device.captureSheet('team-withdraw');

  await device.openLink(`/teams/${archivedTeam.id}`);
  await getText(page, text.team.archived.title).waitFor();
  await device.captureScreen('team-archived');
});
