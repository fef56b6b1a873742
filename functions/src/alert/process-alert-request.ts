import { error as logError } from 'firebase-functions/logger';

import { createAlerts, type QueuedAlertRequest } from './create-alerts';
import { pushAlerts } from './push-alerts';
import type { PushSender } from './push-sender';
import { collections } from '../lib/collections';

/** Idempotent: only the run that creates the alerts pushes them, so each push is sent at most once. */
export async function processAlertRequest(
  request: QueuedAlertRequest,
  pushSender: PushSender,
): Promise<void> {
  const createdAlerts = await createAlerts(request);
  try {
    await pushAlerts(createdAlerts, pushSender);
  } catch (error) {
    logError(`Push failed for alert request ${request.id}.`, error);
  }
  await collections.alertRequests.doc(request.id).delete();
}
