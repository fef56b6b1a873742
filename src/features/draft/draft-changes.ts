import { randomUUID } from 'expo-crypto';

import type { Draft } from './draft-format';

export type DraftEdit = Partial<Pick<Draft, 'content' | 'photos' | 'correctionReason' | 'baseSheetId'>>;

/** Takes a new `sheetId`: an earlier attempt may have stored the old one, and a revision is immutable. */
export function applyDraftEdit(draft: Draft, edit: DraftEdit): Draft {
  return { ...draft, ...edit, sheetId: randomUUID(), status: 'editing', failure: null };
}

export function enqueueDraft(draft: Draft): Draft {
  return { ...draft, status: 'queued', failure: null };
}

export function dequeueDraft(draft: Draft): Draft {
  return { ...draft, status: 'editing', failure: null };
}
