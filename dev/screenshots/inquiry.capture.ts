import { LIMITS } from '@domain/limits';
import { DAY_MS, HOUR_MS } from '@domain/time/seoul-time';
import type { Page } from '@playwright/test';
import { insertAlert, insertInquiry } from '@tests/support/alert-fixtures';

import { scenario } from './scenario';
import { getButton, getField, getTab, getText, type Translations } from '../browser/app-page';
import { openOperatorConsole, openSettings } from '../browser/navigation';
import { DEMO_LOGINS } from '../demo/demo-league';
import { createAccount } from '../emulator/accounts';

async function openInquiries(page: Page, text: Translations): Promise<void> {
  await openSettings(page, text);
  await getButton(page, text.settings.inquiries).click();
}

async function openFirstInquiry(page: Page, statusLabel: string): Promise<void> {
  await getButton(page, new RegExp(` · ${statusLabel} · `))
    .first()
    .click();
}

scenario('own inquiries', async ({ device: { page, text, ...device } }) => {
  const account = await createAccount({ displayName: '이준서' });
  const { userId } = account;
  await device.openApp(account);
  await openInquiries(page, text);
  await device.captureScreen('inquiries-empty');

  await getButton(page, text.inquiry.form.title).click();
  await device.captureScreen('inquiry-form');
  await getField(page, text.inquiry.form.body).fill('빙판 '.repeat(LIMITS.inquiry.bodyLength / 2));
  await getButton(page, text.inquiry.form.submit).click();
  await device.captureScreen('inquiry-form-too-long');
  await getField(page, text.inquiry.form.body).fill(
    '기록이 바로 올라와서 좋아요. 지난 시즌 기록도 함께 볼 수 있을까요?',
  );
  await getButton(page, text.inquiry.form.submit).click();
  await getText(page, text.inquiry.form.sent).waitFor();

  await insertInquiry({
    userId,
    body: '지난 토요일 블리자드전 두 번째 골의 어시스트가 빠져 있어요. 확인 부탁드려요.',
    reply: '기록지 사진을 확인하고 어시스트를 추가했어요. 알려주셔서 고맙습니다.',
    createdAt: Date.now() - 2 * DAY_MS,
    answeredAt: Date.now() - 30 * HOUR_MS,
  });
  await getText(page, text.inquiry.form.sent).waitFor({ state: 'hidden' });
  await device.captureScreen('inquiries');
  for (const status of ['open', 'answered'] as const) {
    await openFirstInquiry(page, text.inquiry.statuses[status]);
    await device.captureScreen(`inquiry-${status}`);
    await getButton(page, text.common.back).click();
  }
  await device.captureOffline('inquiries');
});

scenario('unavailable inquiries', async ({ device: { page, text, ...device } }) => {
  const account = await createAccount();
  await insertAlert({ type: 'inquiry_reply', details: null }, { userId: account.userId });
  await device.openApp(account);
  await getButton(page, new RegExp(` · ${text.alert.unread}$`)).click();
  await device.captureScreen('inquiry-not-found');
  await getButton(page, text.common.goBack).click();
  await device.captureLoadStates('inquiries', () => openInquiries(page, text));
});

scenario('the demo operator’s inbox', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.operator);
  await getTab(page, text.common.tabs.profile).click();
  await device.captureScreen('profile-operator');
  await openOperatorConsole(page, text);
  await getButton(page, new RegExp(`^${text.operator.queues.inquiries}`)).click();
  await device.captureScreen('inquiry-inbox-open');
  await openFirstInquiry(page, text.inquiry.statuses.open);
  await device.captureScreen('inquiry-reply-form');
  await getButton(page, text.common.back).click();
  await getTab(page, text.inquiry.statuses.answered).click();
  await device.captureScreen('inquiry-inbox-answered');
});
