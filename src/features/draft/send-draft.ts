import { getErrorDetails, isConnectionError } from '@/lib/errors';
import type { ErrorReason } from '@domain/errors';
import { sheetContentSchema } from '@domain/sheet/schemas';
import { buildSheetDocuments, type SheetDocuments } from '@domain/sheet/sheet-documents';

import { type Draft, getDraftId } from './draft-format';
import { type UploadDependencies, uploadDraftPhotos } from './draft-photos';

export type RevisionIds = { gameId: string; sheetId: string };

export type SendDependencies = UploadDependencies & {
  userId: string;
  writeSheet(ids: RevisionIds, documents: SheetDocuments): Promise<unknown>;
  submitSheet(ids: RevisionIds): Promise<unknown>;
};

export type SendResult = { status: 'sent' | 'cancelled' } | { status: 'failed' | 'refused'; error: unknown };

const TEMPORARY_REASONS: ErrorReason[] = ['sign_in_required', 'rate_limit_exceeded', 'unknown'];

function isRetryableError(error: unknown): boolean {
  return isConnectionError(error) || TEMPORARY_REASONS.includes(getErrorDetails(error).reason);
}

/** False once the owner has signed out, or has dequeued, edited or discarded the draft. */
function isStillQueued(draft: Draft, { store, isOwnerSignedIn }: SendDependencies): boolean {
  const currentDraft = store.getDraft(getDraftId(draft));
  return isOwnerSignedIn() && currentDraft?.status === 'queued' && currentDraft.sheetId === draft.sheetId;
}

/** Returns whether every step ran. */
async function runSendSteps(draft: Draft, dependencies: SendDependencies): Promise<boolean> {
  const { gameId, sheetId } = draft;
  if (!isStillQueued(draft, dependencies)) return false;
  const photoKeys = await uploadDraftPhotos(draft, dependencies);

  if (!isStillQueued(draft, dependencies)) return false;
  const content = sheetContentSchema.parse(draft.content);
  const documents = buildSheetDocuments(content, { sheetId, submittedBy: dependencies.userId, photoKeys });
  await dependencies.writeSheet({ gameId, sheetId }, documents).catch((error: unknown) => {
    // The rules deny a repeated batch as they deny a closed game. Only the callable tells them apart.
    if (getErrorDetails(error).reason !== 'permission_denied') throw error;
  });

  if (!isStillQueued(draft, dependencies)) return false;
  await dependencies.submitSheet({ gameId, sheetId });
  return true;
}

/** Makes one attempt and records its result in the store. Every step is safe to repeat. */
export async function sendDraft(draft: Draft, dependencies: SendDependencies): Promise<SendResult> {
  const { store, isOwnerSignedIn } = dependencies;
  const draftId = getDraftId(draft);
  store.setSendingDraftId(draftId);
  try {
    const isAccepted = await runSendSteps(draft, dependencies);
    if (!isAccepted || !isOwnerSignedIn()) return { status: 'cancelled' };
    await store.removeSentDraft(draft);
    return { status: 'sent' };
  } catch (error) {
    if (!isStillQueued(draft, dependencies)) return { status: 'cancelled' };
    const isRetryable = isRetryableError(error);
    await store.updateDraft(draftId, () => ({
      status: isRetryable ? 'queued' : 'refused',
      failure: getErrorDetails(error),
    }));
    return { status: isRetryable ? 'failed' : 'refused', error };
  } finally {
    store.setSendingDraftId(null);
  }
}
