import { limit, query, where } from 'firebase/firestore';

import { fetchDocument, fetchDocuments, getCollection } from '@/lib/firestore';
import type { Profile } from '@domain/account/types';
import { LIMITS } from '@domain/limits';
import { assembleSheetContent } from '@domain/sheet/sheet-documents';
import type { GameEvent, GameSheet, SheetContent } from '@domain/sheet/types';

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
  const profiles = await Promise.all(userIds.map((userId) => fetchDocument<Profile>(`profiles/${userId}`)));
  return profiles.filter((profile) => profile !== null);
}
