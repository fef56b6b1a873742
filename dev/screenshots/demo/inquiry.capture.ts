import { LIMITS } from '@domain/limits';

import { getButton, getField, getTab } from '../../browser/app-page';
import { openOperatorConsole, openSettings } from '../../browser/navigation';
import { DEMO_LOGINS } from '../../demo/demo-league';
import { scenario } from '../scenario';
import { findButton, findRow } from '../steps';

scenario('inquiries as a player', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.player);
  await openSettings(page, text);
  await device.captureLoadStates('inquiries', () => getButton(page, text.settings.inquiries).click());
  await device.captureTextSizes('inquiries');
  await device.captureOffline('inquiries');
  for (const [status, label] of Object.entries(text.inquiry.statuses)) {
    await findButton(page, ` · ${label} · `).click();
    await device.captureScreen(`inquiry-${status}`);
    await device.goBack();
  }

  await getButton(page, text.inquiry.form.title).click();
  await device.captureTextSizes('inquiry-form');
  await getField(page, text.inquiry.form.body).fill('빙판 '.repeat(LIMITS.inquiry.bodyLength / 2));
  await getButton(page, text.inquiry.form.submit).click();
  await device.captureScreen('inquiry-form-too-long');
});

scenario('the inquiry inbox', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.operator);
  await getTab(page, text.common.tabs.profile).click();
  await device.captureScreen('profile-operator');
  await openOperatorConsole(page, text);
  await device.captureLoadStates('inquiry-inbox', () =>
    findRow(page, text.operator.queues.inquiries).click(),
  );
  for (const [status, label] of Object.entries(text.inquiry.statuses)) {
    await getTab(page, label).click();
    await device.captureScreen(`inquiry-inbox-${status}`);
    await findButton(page, ` · ${label} · `).click();
    await device.captureScreen(`inquiry-${status}-operator`);
    await device.goBack();
  }
  await device.captureOffline('inquiry-inbox');
});
