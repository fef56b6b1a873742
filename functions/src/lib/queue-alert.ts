import type { AlertRequest } from '@domain/alert/types';
import type { Transaction } from 'firebase-admin/firestore';

import { collections } from './collections';

/**
 * Commits an alert request with the action that causes it; a trigger then creates the alerts and sends push.
 * A trigger that queues an alert passes a deterministic `requestId`, because it can run more than once.
 */
export function queueAlert(
  transaction: Transaction,
  request: AlertRequest,
  requestId: string = collections.alertRequests.doc().id,
): void {
  transaction.set(collections.alertRequests.doc(requestId), request);
}
