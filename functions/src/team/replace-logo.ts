import type { MediaOwner } from '@domain/media/types';
import type { Transaction } from 'firebase-admin/firestore';

import { deleteMedia, readOwnedMedia, transferMedia } from '../lib/media-ownership';
import { RequestError } from '../lib/request-error';

type LogoChange = { teamId: string; uploaderId: string; oldKey: string | null; newKey: string | null };

/** Transfers the upload `newKey` to the team and deletes `oldKey`. Call it after the transaction's other reads. */
export async function replaceLogo(
  transaction: Transaction,
  { teamId, uploaderId, oldKey, newKey }: LogoChange,
): Promise<void> {
  if (newKey === oldKey) return;
  const team: MediaOwner = { ownerType: 'team', ownerId: teamId };
  const uploader: MediaOwner = { ownerType: 'user', ownerId: uploaderId };
  const oldMedia = await readOwnedMedia(transaction, oldKey ? [oldKey] : [], team);
  const newMedia = await readOwnedMedia(transaction, newKey ? [newKey] : [], uploader);
  if (newKey && newMedia.length === 0) {
    throw new RequestError('failed-precondition', `User ${uploaderId} does not own media ${newKey}.`, {
      reason: 'logo_unavailable',
    });
  }
  deleteMedia(transaction, oldMedia);
  transferMedia(transaction, newMedia, team);
}
