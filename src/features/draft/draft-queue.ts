import { focusManager, onlineManager } from '@tanstack/react-query';

import type { DraftStore } from './draft-store';
import { type SendDependencies, sendDraft, type SendResult } from './send-draft';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

type QueueDependencies = SendDependencies & { onResult(result: SendResult): void };

function listQueuedDraftIds(store: DraftStore): string[] {
  return Object.keys(store.getState().recordsById).filter((id) => store.getDraft(id)?.status === 'queued');
}

function subscribeToEnqueues(store: DraftStore, onEnqueue: () => void): () => void {
  let queuedDraftIds = listQueuedDraftIds(store);
  return store.subscribe(() => {
    const previousDraftIds = queuedDraftIds;
    queuedDraftIds = listQueuedDraftIds(store);
    if (queuedDraftIds.some((draftId) => !previousDraftIds.includes(draftId))) onEnqueue();
  });
}

/**
 * Sends queued drafts one at a time: when one is queued, on reconnect, on return to the foreground, and with
 * exponential backoff after a failure. Returns the function that stops the queue.
 */
export function startDraftQueue(dependencies: QueueDependencies): () => void {
  const { store, onResult } = dependencies;
  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();

  function isOwnerSignedIn(): boolean {
    return !isStopped && dependencies.isOwnerSignedIn();
  }

  async function sendQueuedDrafts(): Promise<void> {
    clearTimeout(retryTimer);
    if (isStopped || !onlineManager.isOnline()) return;
    let needsRetry = false;
    for (const draftId of listQueuedDraftIds(store)) {
      const draft = store.getDraft(draftId);
      if (!draft) continue;
      const result = await sendDraft(draft, { ...dependencies, isOwnerSignedIn });
      // After a cold start, Firebase Auth may still be restoring the owner's sign-in.
      needsRetry ||= result.status === 'failed' || !isOwnerSignedIn();
      onResult(result);
    }
    if (needsRetry && !isStopped) retryTimer = setTimeout(scheduleRun, retryDelayMs);
    retryDelayMs = needsRetry ? Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS) : FIRST_RETRY_DELAY_MS;
  }

  function scheduleRun(): void {
    lastRun = lastRun.then(sendQueuedDrafts);
  }

  const subscriptions = [
    subscribeToEnqueues(store, scheduleRun),
    onlineManager.subscribe((isOnline) => isOnline && scheduleRun()),
    focusManager.subscribe((isFocused) => isFocused && scheduleRun()),
  ];
  scheduleRun();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
