import { doc, type DocumentReference, serverTimestamp, type Transaction } from 'firebase/firestore';

import type { SheetDocuments } from '@domain/sheet/sheet-documents';

/** The rules accept a sheet's events only in the commit that creates the sheet. */
export function addSheetWrites(
  transaction: Transaction,
  gameReference: DocumentReference,
  sheetId: string,
  { sheetFields, events }: SheetDocuments,
): void {
  transaction.set(doc(gameReference, 'sheets', sheetId), { ...sheetFields, submittedAt: serverTimestamp() });
  for (const event of events) transaction.set(doc(gameReference, 'events', event.id), event.fields);
}
