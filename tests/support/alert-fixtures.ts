import type { Alert, AlertContent } from '@domain/alert/types';
import type { Inquiry } from '@domain/inquiry/types';
import { collections } from '@functions/lib/collections';

import { type AlertOverrides, buildAlert, buildInquiry } from './alert-builders';
import { waitUntil } from './wait-until';

export async function insertAlert(content: AlertContent, overrides: AlertOverrides): Promise<Alert> {
  const alert = buildAlert(content, overrides);
  await collections.alerts.doc(alert.id).create(alert);
  return alert;
}

export async function readAlerts(userId: string): Promise<Alert[]> {
  const snapshot = await collections.alerts.where('userId', '==', userId).get();
  return snapshot.docs.map((document) => document.data());
}

/** Waits until the trigger has processed every queued request about `targetId`. */
export async function waitForAlertDelivery(targetId: string): Promise<void> {
  await waitUntil(async () => {
    const requests = await collections.alertRequests.where('targetId', '==', targetId).get();
    if (!requests.empty)
      throw new Error(`Target ${targetId} has ${requests.size} unprocessed alert requests.`);
  });
}

export async function readDeliveredAlerts(targetId: string): Promise<Alert[]> {
  await waitForAlertDelivery(targetId);
  const snapshot = await collections.alerts.where('targetId', '==', targetId).get();
  return snapshot.docs.map((document) => document.data());
}

export async function readDeviceTokens(userId: string): Promise<string[]> {
  const snapshot = await collections.deviceTokens.where('userId', '==', userId).get();
  return snapshot.docs.map((document) => document.data().token);
}

export async function insertInquiry(overrides: Partial<Inquiry>): Promise<Inquiry> {
  const inquiry = buildInquiry(overrides);
  await collections.inquiries.doc(inquiry.id).create(inquiry);
  return inquiry;
}
