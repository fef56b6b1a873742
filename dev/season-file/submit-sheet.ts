import { randomUUID } from 'node:crypto';

import { publishGameCallable, submitGameSheetCallable } from '@domain/sheet/callables';
import { buildSheetDocuments } from '@domain/sheet/sheet-documents';
import type { SheetContent } from '@domain/sheet/types';
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';

import type { Client } from '../emulator/client';

export type SheetSubmission = { gameId: string; content: SheetContent; photoKeys: string[] };

/** Creates a revision under the security rules, as the app's queue does, and returns its id. */
export async function storeSheet(
  { firestore, userId }: Client,
  { gameId, content, photoKeys }: SheetSubmission,
): Promise<string> {
  const sheetId = randomUUID();
  const { sheetFields, events } = buildSheetDocuments(content, { sheetId, photoKeys, submittedBy: userId });
  const game = doc(firestore, 'games', gameId);
  const batch = writeBatch(firestore);
  batch.set(doc(game, 'sheets', sheetId), { ...sheetFields, submittedAt: serverTimestamp() });
  for (const { id, fields } of events) batch.set(doc(game, 'events', id), fields);
  await batch.commit();
  return sheetId;
}

/** Stores a revision, submits it for review and returns its id. */
export async function submitSheet(staff: Client, submission: SheetSubmission): Promise<string> {
  const sheetId = await storeSheet(staff, submission);
  await staff.call(submitGameSheetCallable, { gameId: submission.gameId, sheetId });
  return sheetId;
}

/** Returns the id of the published revision. */
export async function submitAndPublishSheet(
  staff: Client,
  operator: Client,
  submission: SheetSubmission,
): Promise<string> {
  const sheetId = await submitSheet(staff, submission);
  await operator.call(publishGameCallable, { gameId: submission.gameId, sheetId });
  return sheetId;
}
