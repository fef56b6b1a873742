import { buildGoalieGameLine, buildPlayerSeason } from '@tests/support/career-builders';
import { insertPlayerSeason } from '@tests/support/career-fixtures';
import { insertMembership, insertTeam } from '@tests/support/fixtures';

import { isolatedScenario } from './isolated-scenario';
import { LONG_NAMES } from './long-names';
import { getButton, getRadio, getTab, getText } from '../../browser/app-page';
import { openSettings } from '../../browser/navigation';
import { createAccount } from '../../emulator/accounts';
import { scrollToHeading } from '../steps';

const GAME_LINES = Array.from({ length: 30 }, (_, index) =>
  index < 12 ? buildGoalieGameLine(30 - ((index * 3) % 7), 30) : { goals: index % 4, assists: index % 3 },
);

isolatedScenario('a profile and settings with long names', async ({ device: { page, text, ...device } }) => {
  const account = await createAccount({
    displayName: LONG_NAMES.englishPlayer,
    email: 'alexander.montgomery.whitfield@example.com',
    jersey: 88,
    position: 'D',
    hand: 'R',
  });
  const team = await insertTeam(LONG_NAMES.koreanTeam);
  await insertMembership(team, account, { role: 'head_coach' });
  await device.openApp(account);
  await getTab(page, text.common.tabs.profile).click();
  await getButton(page, text.player.empty.seeGames).waitFor();
  await device.captureScreen('profile-empty-member');

  await insertMembership(await insertTeam(LONG_NAMES.englishTeam), account);
  await insertPlayerSeason(buildPlayerSeason(account.userId, GAME_LINES, LONG_NAMES.season));
  await getText(page, text.player.table.title).waitFor();
  await device.captureTextSizes('profile-long-names');
  await getRadio(page, text.player.variants.goalie).click();
  await device.captureScreen('profile-long-names-in-goal');
  await scrollToHeading(page, text.player.table.title);
  await device.captureScreen('profile-long-names-teams');

  await openSettings(page, text);
  await device.captureScreen('settings-long-names');
  await getButton(page, text.settings.deletion.title).click();
  await page.getByText(text.settings.deletion.archivedTeam.replace('{{teamName}}', team.name)).waitFor();
  await device.captureScreen('delete-account-last-member');
});
