import { commitWrites, getDocumentReference, watchDocument } from '@/lib/firestore';
import { storeFormPhoto } from '@/lib/form-photo';
import type { LiveSource } from '@/lib/use-live-query';
import type { MediaStore } from '@/services/media-store';
import type { Measurements, Profile } from '@domain/account/types';
import { buildSearchName } from '@domain/search/name-search';

import { getCurrentUser } from './auth-request';
import type { ProfileValues } from '../profile-form';

const BLANK_MEASUREMENTS: Measurements = { id: 'measurements', heightCm: null, weightKg: null };

function buildMeasurementsPath(userId: string): string {
  return `profiles/${userId}/private/measurements`;
}

export function watchProfile(userId: string): LiveSource<Profile | null> {
  return watchDocument(`profiles/${userId}`);
}

export function watchMeasurements(userId: string): LiveSource<Measurements> {
  const startListener = watchDocument<Measurements>(buildMeasurementsPath(userId));
  return (onData, onError) =>
    startListener((measurements) => onData(measurements ?? BLANK_MEASUREMENTS), onError);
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
