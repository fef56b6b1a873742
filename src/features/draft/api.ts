import { callFunction } from '@/lib/call-function';
import { commitWrites, getDocumentReference } from '@/lib/firestore';
import { publishOperatorSheetCallable, submitGameSheetCallable } from '@domain/sheet/callables';
import { sheetContentSchema } from '@domain/sheet/schemas';
import type { SheetDocuments } from '@domain/sheet/sheet-documents';

import type { Draft } from './draft-format';
import type { RevisionIds } from './send-draft';
import { addSheetWrites } from './sheet-writes';

export function writeSheet({ gameId, sheetId }: RevisionIds, documents: SheetDocuments): Promise<void> {
  const gameReference = getDocumentReference(`games/${gameId}`);
  return commitWrites((transaction) => addSheetWrites(transaction, gameReference, sheetId, documents));
}

export function submitSheet(ids: RevisionIds): Promise<null> {
  return callFunction(submitGameSheetCallable, ids);
}

export function publishOperatorSheet(draft: Draft, photoKeys: string[]): Promise<null> {
  const { gameId, sheetId, baseSheetId } = draft;
  return callFunction(publishOperatorSheetCallable, {
    gameId,
    sheetId,
    baseSheetId,
    photoKeys,
    content: sheetContentSchema.parse(draft.content),
    reason: draft.correctionReason.trim() || null,
  });
}
