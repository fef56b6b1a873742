import { type DocumentSnapshot, onDocumentWritten } from 'firebase-functions/firestore';

import { syncPlayerEntry, syncTeamEntry } from './sync-search-index';
import { TRIGGER_OPTIONS } from '../lib/function-options';

/** The jersey that the index holds for a membership, or undefined for one that the index omits. */
function getIndexedJersey(membership: DocumentSnapshot | undefined): number | null | undefined {
  return membership?.get('status') === 'approved' ? membership.get('jersey') : undefined;
}

export const indexProfile = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'profiles/{userId}' },
  ({ params }) => syncPlayerEntry(params.userId),
);

export const indexMembership = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'memberships/{membershipId}' },
  async ({ data }) => {
    if (getIndexedJersey(data?.before) === getIndexedJersey(data?.after)) return;
    await syncPlayerEntry(data?.after.get('userId') ?? data?.before.get('userId'));
  },
);

export const indexTeam = onDocumentWritten({ ...TRIGGER_OPTIONS, document: 'teams/{teamId}' }, ({ params }) =>
  syncTeamEntry(params.teamId),
);
