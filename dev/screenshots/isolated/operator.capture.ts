import { collections } from '@functions/lib/collections';
import { insertInquiry } from '@tests/support/alert-fixtures';
import { insertPost, insertReport } from '@tests/support/board-fixtures';
import { insertSeason, insertTeam } from '@tests/support/fixtures';
import { Timestamp } from 'firebase-admin/firestore';

import { isolatedScenario } from './isolated-scenario';
import { LONG_NAMES } from './long-names';
import { getButton, getTab, getText } from '../../browser/app-page';
import { closeSheet } from '../../browser/bottom-sheet';
import { openOperatorConsole } from '../../browser/navigation';
import { createAccount } from '../../emulator/accounts';
import { findRow } from '../steps';

isolatedScenario('a season of one team with long names', async ({ device: { page, text, ...device } }) => {
  const { operator, common } = text;
  const account = await createAccount({ isOperator: true });
  const team = await insertTeam(LONG_NAMES.koreanTeam);
  const reason = '등록되지 않은 선수가 세 경기에 출전하여 상벌위원회 결정에 따라 감점';
  const season = await insertSeason([team], {
    ...LONG_NAMES.season,
    pointAdjustments: [{ id: 'ruling', teamId: team.id, points: -12, reason }],
  });
  await device.openApp(account, `/seasons/${season.id}`);
  await getButton(page, text.league.manageSeason).click();
  await device.captureScreen('operator-season-games-empty');
  await getButton(page, operator.games.actions.add).click();
  await device.captureScreen('schedule-teams-required');
  await device.goBack();

  await getTab(page, operator.admin.tabs.adjustments).click();
  await device.captureScreen('operator-adjustments-long-names');
  await getButton(page, operator.remove.replace('{{name}}', `${team.name} -12`)).click();
  await device.captureScreen('operator-adjustment-confirm');
  await closeSheet(page, common.delete);
  await getText(page, operator.adjustments.emptyTitle).waitFor();
  await device.captureScreen('operator-adjustments-empty');

  await getTab(page, operator.admin.tabs.season).click();
  await findRow(page, operator.admin.startPlayoffs).click();
  await device.captureScreen('start-playoffs-too-few-teams');

  // One layout gives every operator route this state.
  await collections.users.doc(account.userId).update({ isOperator: false });
  await getText(page, common.errorTitles.noPermission).waitFor();
  await device.captureScreen('operator-no-permission');
});

isolatedScenario('operators and queues with long names', async ({ device: { page, text, ...device } }) => {
  const { englishPlayer, koreanPlayer, postTitle } = LONG_NAMES;
  const reporter = await createAccount({
    displayName: englishPlayer,
    email: 'alexander.montgomery.whitfield@example.com',
    isOperator: true,
  });
  const author = await createAccount({ displayName: koreanPlayer, email: 'haneul@example.com' });
  const post = await insertPost(author, { title: postTitle, body: postTitle });
  await insertReport({ reporterId: reporter.userId, postId: post.id, detail: postTitle });
  await insertInquiry({ userId: author.userId, body: `${postTitle} `.repeat(3) });
  await collections.users.doc(author.userId).update({ suspendedAt: Timestamp.now() });

  await device.openApp(
    await createAccount({ displayName: '이서연', email: 'seoyeon@example.com', isOperator: true }),
  );
  await openOperatorConsole(page, text);
  await findRow(page, text.operator.queues.inquiries).click();
  await device.captureScreen('inquiry-inbox-long-names');
  await device.goBack();
  await findRow(page, text.operator.queues.reports).click();
  await device.captureScreen('report-queue-long-names');
  await getTab(page, text.moderation.suspension.tab).click();
  await device.captureScreen('suspended-users');
  await device.goBack();

  await findRow(page, `${text.operator.console.operators},`).click();
  await getText(page, englishPlayer).waitFor();
  await device.captureScreen('operators-long-names');
  await getButton(page, text.settings.operators.revokeLabel.replace('{{name}}', englishPlayer)).click();
  await device.captureSheet('operators-revoke-sheet');
});
