import { getCurrentUser } from '@/lib/firebase';
import { commitWrites, getDocumentReference, watchDocument } from '@/lib/firestore';
import { storeFormPhoto } from '@/lib/form-photo';
import { type LiveSource, mapLiveSource } from '@/lib/use-live-query';
import type { MediaStore } from '@/services/media-store';
import type { Measurements, Profile } from '@domain/account/types';
import { buildSearchName } from '@domain/search/name-search';

import type { ProfileValues } from '../profile-form';

const BLANK_MEASUREMENTS: Measurements = { id: 'measurements', heightCm: null, weightKg: null };

function buildMeasurementsPath(userId: string): string {
  return `profiles/${userId}/private/measurements`;
}

export function watchProfile(userId: string): LiveSource<Profile | null> {
  return watchDocument(`profiles/${userId}`);
}

export function watchMeasurements(userId: string): LiveSource<Measurements> {
  return mapLiveSource(
    watchDocument<Measurements>(buildMeasurementsPath(userId)),
    (measurements) => measurements ?? BLANK_MEASUREMENTS,
  );
}

export async function saveProfile(
  { photo, heightCm, weightKg, ...publicFields }: ProfileValues,
  mediaStore: MediaStore,
): Promise<void> {
  const { uid } = getCurrentUser();
  const profile: Omit<Profile, 'id'> = {
    ...publicFields,
    searchName: buildSearchName(publicFields.displayName),
    photoKey: photo && (await storeFormPhoto(photo, mediaStore)),
  };
  await commitWrites((transaction) =>
    transaction
      .set(getDocumentReference(`profiles/${uid}`), profile)
      .set(getDocumentReference(buildMeasurementsPath(uid)), { heightCm, weightKg }),
  );
}
