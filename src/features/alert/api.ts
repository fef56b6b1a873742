import { limit, orderBy, type Query, query, setDoc, updateDoc, where } from 'firebase/firestore';

import { callFunction } from '@/lib/call-function';
import {
  commitWrites,
  fetchCount,
  fetchDocuments,
  getCollection,
  getDocumentReference,
  watchDocument,
  watchDocuments,
} from '@/lib/firestore';
import { requestOnline } from '@/lib/network';
import { type LiveSource, mapLiveSource } from '@/lib/use-live-query';
import { registerDeviceTokenCallable } from '@domain/alert/callables';
import type { Alert, AlertPrefs, AlertType, PushDevice } from '@domain/alert/types';

// The bell shows "99+" from this count on.
const UNREAD_PAGE_SIZE = 100;

function buildAlertQuery(userId: string, alertLimit: number): Query {
  return query(
    getCollection('alerts'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    limit(alertLimit),
  );
}

function buildUnreadQuery(userId: string, alertLimit: number): Query {
  return query(buildAlertQuery(userId, alertLimit), where('read', '==', false));
}

export function watchAlerts(userId: string, alertLimit: number): LiveSource<Alert[]> {
  return watchDocuments(buildAlertQuery(userId, alertLimit));
}

export function watchUnreadAlerts(userId: string, alertLimit: number): LiveSource<Alert[]> {
  return watchDocuments(buildUnreadQuery(userId, alertLimit));
}

export function fetchUnreadCount(userId: string): Promise<number> {
  return fetchCount(buildUnreadQuery(userId, UNREAD_PAGE_SIZE));
}

/** Offline, the write waits for the connection, so opening a cached alert shows no error. */
export function markAlertRead(alertId: string): Promise<void> {
  return updateDoc(getDocumentReference(`alerts/${alertId}`), { read: true });
}

export async function markAllAlertsRead(userId: string): Promise<void> {
  const alerts = await fetchDocuments<Alert>(buildUnreadQuery(userId, UNREAD_PAGE_SIZE));
  if (alerts.length === 0) return;
  await commitWrites((transaction) => {
    for (const { id } of alerts) transaction.update(getDocumentReference(`alerts/${id}`), { read: true });
  });
  if (alerts.length === UNREAD_PAGE_SIZE) await markAllAlertsRead(userId);
}

export function watchAlertPrefs(userId: string): LiveSource<AlertPrefs> {
  return mapLiveSource(watchDocument<AlertPrefs>(`alertPrefs/${userId}`), (prefs) => prefs ?? { id: userId });
}

export type AlertPrefChange = { type: AlertType; isEnabled: boolean };

/** Not a transaction, so that the listener shows the change at once and reverts it after a refusal. */
export function saveAlertPref(userId: string, { type, isEnabled }: AlertPrefChange): Promise<void> {
  return requestOnline(() =>
    setDoc(getDocumentReference(`alertPrefs/${userId}`), { [type]: isEnabled }, { merge: true }),
  );
}

/** Returns the id of the token's document. */
export async function saveDeviceToken(
  device: PushDevice,
  previousTokenId: string | undefined,
): Promise<string> {
  return (await callFunction(registerDeviceTokenCallable, { ...device, previousTokenId })).tokenId;
}

export function deleteDeviceToken(tokenId: string): Promise<void> {
  return commitWrites((transaction) => transaction.delete(getDocumentReference(`deviceTokens/${tokenId}`)));
}
