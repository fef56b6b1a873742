import type { AlertContent } from '@domain/alert/types';
import { DAY_MS, getSeoulDate, MINUTE_MS, parseSeoulTime } from '@domain/time/seoul-time';
import { collections } from '@functions/lib/collections';
import { expect } from '@playwright/test';
import { insertAlert, readDeviceTokens } from '@tests/support/alert-fixtures';

import { isolatedScenario } from './isolated-scenario';
import { LONG_NAMES } from './long-names';
import { getButton, getText } from '../../browser/app-page';
import { createAccount } from '../../emulator/accounts';
import { FAKE_PUSH_PERMISSION_KEY } from '../../fakes/fake-push-permission';
import { findRow } from '../steps';

const teamName = '아이스 아울스';
const GAME = {
  homeTeamName: teamName,
  awayTeamName: '목동 블리자드',
  startsAtMs: parseSeoulTime(getSeoulDate(Date.now() + 7 * DAY_MS), '22:30'),
};
const NEW_GAME: AlertContent = { type: 'new_game', details: { ...GAME, gameCount: 1 } };
const CONTENTS: AlertContent[] = [
  NEW_GAME,
  { type: 'game_result', details: { ...GAME, homeScore: 3, awayScore: 2, isCorrection: false } },
  { type: 'join_request', details: { teamName } },
  {
    type: 'sheet_returned',
    details: { ...GAME, note: '2피리어드 득점자의 등번호가 사진과 달라요. '.repeat(4) },
  },
  { type: 'new_comment', details: { postTitle: '이번 주 대관 시간이 바뀌었어요' } },
  { type: 'game_changed', details: { ...GAME, rink: LONG_NAMES.rink, isCancelled: false } },
  { type: 'inquiry_reply', details: null },
  { type: 'sheet_submitted', details: GAME },
  { type: 'role_change', details: { teamName, role: 'captain' } },
  { type: 'join_decision', details: { teamName: LONG_NAMES.koreanTeam.name, isApproved: true } },
];
const UNREAD_COUNT = 4;

isolatedScenario('alerts of every type', async ({ device: { page, text, ...device } }) => {
  const account = await createAccount();
  const { userId } = account;
  for (const [index, content] of CONTENTS.entries()) {
    const createdAt = Date.now() - 3 ** index * MINUTE_MS;
    await insertAlert(content, { userId, createdAt, actorName: '이준서', read: index >= UNREAD_COUNT });
  }
  await device.openApp(account);
  await getText(page, text.alert.unreadTitle).waitFor();
  await device.captureScreen('alerts-on-home');
  await findRow(page, `${text.alert.title} · `).click();

  await getButton(page, text.alert.permission.allow).click();
  await expect.poll(() => readDeviceTokens(userId)).toHaveLength(1);
  await getText(page, text.alert.permission.granted).waitFor({ state: 'hidden' });
  await device.captureScreen('alerts-every-type');
  await getButton(page, text.alert.markAllRead).click();
  await getText(page, text.alert.allRead).waitFor();
  await device.captureScreen('alerts-all-read');
  await device.captureScrollEnd('alerts-every-type');

  await getButton(page, text.alert.settings.title).click();
  await page.getByRole('switch', { name: text.alert.settings.types.game_result.title }).click();
  await collections.alertRequests.add({
    ...NEW_GAME,
    targetId: 'game',
    audience: { kind: 'users', userIds: [userId] },
  });
  await expect(getButton(page, text.alert.view)).toBeInViewport();
  await device.captureScreen('alert-foreground-push');
});

isolatedScenario('no alerts, with permission denied', async ({ device: { page, text, ...device } }) => {
  await page.addInitScript((key) => localStorage.setItem(key, 'denied'), FAKE_PUSH_PERMISSION_KEY);
  await device.openApp(await createAccount());
  await getButton(page, text.alert.title).click();
  await getText(page, text.alert.empty.title).waitFor();
  await device.captureScreen('alerts-empty-permission-denied');
});
