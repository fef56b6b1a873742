import type { AlertRequest } from '@domain/alert/types';
import { FUNCTIONS_REGION } from '@domain/callable';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { processAlertRequest } from './process-alert-request';
import type { PushSender } from './push-sender';

export function createAlertRequestTrigger(pushSender: PushSender): ReturnType<typeof onDocumentCreated> {
  return onDocumentCreated(
    { document: 'alertRequests/{requestId}', region: FUNCTIONS_REGION, retry: true },
    async ({ data: snapshot }) => {
      if (!snapshot) return;
      const request = snapshot.data() as AlertRequest;
      await processAlertRequest(
        { ...request, id: snapshot.id, createdAt: snapshot.createTime.toMillis() },
        pushSender,
      );
    },
  );
}
