import { LIMITS } from '@domain/limits';
import { collections } from '@functions/lib/collections';
import { expect } from '@playwright/test';
import { LISTING_FIELDS } from '@tests/support/board-builders';
import { insertComment, insertPost, readPost } from '@tests/support/board-fixtures';
import { insertMembership, insertTeam } from '@tests/support/fixtures';
import { Timestamp } from 'firebase-admin/firestore';

import { isolatedScenario } from './isolated-scenario';
import { LONG_NAMES } from './long-names';
import { getButton, getRadio, getTab, getText } from '../../browser/app-page';
import { openSettings } from '../../browser/navigation';
import { createAccount } from '../../emulator/accounts';
import { findButton } from '../steps';

const { postTitle } = LONG_NAMES;
const LONG_POST = { title: postTitle, body: `${postTitle}입니다.` };

isolatedScenario('boards with long names, as a suspended member of two teams', async ({ device }) => {
  const { page, text } = device;
  const account = await createAccount({ displayName: LONG_NAMES.koreanPlayer });
  const team = await insertTeam(LONG_NAMES.koreanTeam);
  const emptyTeam = await insertTeam({ name: '새벽 하키' });
  await insertMembership(team, account, { role: 'manager' });
  await insertMembership(emptyTeam, account);
  const teamPost = { ...LONG_POST, board: 'team', teamId: team.id } as const;
  const notice = await insertPost(account, { ...teamPost, isNotice: true });
  await insertComment(notice, account, { body: postTitle });
  await expect.poll(() => readPost(notice.id)).toMatchObject({ commentCount: 1 });
  await insertPost(account, teamPost);
  await insertPost(account, {
    ...LONG_POST,
    ...LISTING_FIELDS,
    saleStatus: 'reserved',
    priceKrw: LIMITS.post.priceKrw,
  });
  await collections.users.doc(account.userId).update({ suspendedAt: Timestamp.now() });

  await device.openApp(account);
  await getTab(page, text.common.tabs.boards).click();
  await getTab(page, text.board.tabs.market).click();
  await device.captureScreen('board-market-long-names');
  await findButton(page, postTitle).click();
  await device.captureScreen('listing-long-names');
  await device.goBack();

  await getTab(page, text.board.tabs.team).click();
  await getRadio(page, emptyTeam.name).click();
  await device.captureScreen('board-team-empty');
  await getButton(page, text.board.write).click();
  await device.captureScreen('post-form-suspended');
  await device.goBack();
  await getRadio(page, team.name).click();
  await device.captureScreen('board-team-long-names');
  await findButton(page, postTitle).click();
  await device.captureScreen('post-long-names-suspended');
});

isolatedScenario('blocked users', async ({ device: { page, text, ...device } }) => {
  const account = await createAccount();
  const author = await createAccount({ displayName: '장태산' });
  const otherUser = await createAccount({ displayName: LONG_NAMES.englishPlayer });
  const post = await insertPost(author);
  await collections.users.doc(account.userId).update({ blockedUserIds: [author.userId, otherUser.userId] });
  await device.openApp(account, `/posts/${post.id}`);
  await getText(page, text.board.block.hiddenTitle).waitFor();
  await device.captureScreen('post-blocked-author');

  await device.goBack();
  await openSettings(page, text);
  await getButton(page, text.settings.blockedUsers).click();
  await getText(page, LONG_NAMES.englishPlayer).waitFor();
  await device.captureScreen('blocked-users');
});
