import type { AlertRequest } from '@domain/alert/types';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { processAlertRequest } from './process-alert-request';
import type { PushSender } from './push-sender';
import { TRIGGER_OPTIONS } from '../lib/function-options';

export function createAlertRequestTrigger(pushSender: PushSender): ReturnType<typeof onDocumentCreated> {
  return onDocumentCreated(
    { ...TRIGGER_OPTIONS, document: 'alertRequests/{requestId}' },
    async ({ data: snapshot }) => {
      if (!snapshot?.exists) return;
      const request = snapshot.data() as AlertRequest;
      await processAlertRequest(
        { ...request, id: snapshot.id, createdAt: snapshot.createTime.toMillis() },
        pushSender,
      );
    },
  );
}
