import { documentId, limit, query, where } from 'firebase/firestore';

import { fetchDocument, fetchDocuments, getCollection } from '@/lib/firestore';
import type { Profile } from '@domain/account/types';
import { LIMITS } from '@domain/limits';
import { assembleSheetContent } from '@domain/sheet/sheet-documents';
import type { GameEvent, GameSheet, SheetContent } from '@domain/sheet/types';

// Firestore's limit on the values of an `in` filter.
const MAX_IN_VALUE_COUNT = 30;

export type SheetRevision = Pick<GameSheet, 'id' | 'photoKeys' | 'submittedBy'> & { content: SheetContent };

export function fetchSheetEvents(gameId: string, sheetId: string): Promise<GameEvent[]> {
  const eventLimit = LIMITS.sheet.goalCount + LIMITS.sheet.penaltyCount;
  return fetchDocuments(
    query(getCollection(`games/${gameId}/events`), where('sheetId', '==', sheetId), limit(eventLimit)),
  );
}

export async function fetchSheetRevision(gameId: string, sheetId: string): Promise<SheetRevision | null> {
  const [sheet, events] = await Promise.all([
    fetchDocument<GameSheet>(`games/${gameId}/sheets/${sheetId}`),
    fetchSheetEvents(gameId, sheetId),
  ]);
  return (
    sheet && {
      id: sheetId,
      photoKeys: sheet.photoKeys,
      submittedBy: sheet.submittedBy,
      content: assembleSheetContent(sheet, events),
    }
  );
}

/** Leaves out deleted accounts. */
export async function fetchProfiles(userIds: string[]): Promise<Profile[]> {
  const requests: Promise<Profile[]>[] = [];
  for (let offset = 0; offset < userIds.length; offset += MAX_IN_VALUE_COUNT) {
    const batchIds = userIds.slice(offset, offset + MAX_IN_VALUE_COUNT);
    requests.push(fetchDocuments(query(getCollection('profiles'), where(documentId(), 'in', batchIds))));
  }
  return (await Promise.all(requests)).flat();
}
