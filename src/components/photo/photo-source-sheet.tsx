import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet, Button, ListRow, RowGroup } from '@/components/ui';
import { AppError } from '@/lib/errors';
import {
  type PhotoSource,
  pickPhotos,
  requestPhotoPermission,
  resizePhoto,
  takeInterruptedPick,
} from '@/lib/photos';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/services/services';
import { LIMITS } from '@domain/limits';

export function showPhotoLimitToast(limit: number): void {
  showErrorToast(
    new AppError(`More than ${limit} photos were chosen.`, {
      reason: 'photo_limit_exceeded',
      values: { limit },
    }),
  );
}

type Props = {
  /** How many photos the sheet, post or profile may hold, and how many it holds now. */
  maxCount?: number;
  currentCount?: number;
  maxEdgePx?: number;
  /** Receives the URIs of the resized photos, which are in the cache directory. */
  onPick(uris: string[]): unknown;
  /** Adds a row that removes the current photo. */
  onClear?(): void;
  onClose(): void;
};

/** Offers the camera and the library, and explains a refused permission. */
export function PhotoSourceSheet({
  maxCount = 1,
  currentCount = 0,
  maxEdgePx = LIMITS.photo.edgePx,
  onPick,
  onClear,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const remainingCount = maxCount - currentCount;

  const [interruptedUris, setInterruptedUris] = useState<string[]>([]);
  useEffect(() => {
    takeInterruptedPick().then(setInterruptedUris, showErrorToast);
  }, []);

  async function pickWithPermission(source: PhotoSource): Promise<string[]> {
    const isGranted = await requestPhotoPermission(source);
    setDeniedSource(isGranted ? null : source);
    return isGranted ? pickPhotos(source, remainingCount) : [];
  }

  const photoPick = useMutation({
    mutationFn: async (source: PhotoSource | 'interrupted') => {
      const pickedUris = source === 'interrupted' ? interruptedUris : await pickWithPermission(source);
      if (pickedUris.length === 0) return;
      if (pickedUris.length > remainingCount) showPhotoLimitToast(maxCount);

      // One at a time: a decoded 12-megapixel photo takes 48 MB.
      const resizedUris: string[] = [];
      for (const uri of pickedUris.slice(0, remainingCount))
        resizedUris.push(await resizePhoto(uri, maxEdgePx));
      await onPick(resizedUris);
      onClose();
    },
  });

  return (
    <BottomSheet title={t(onClear ? 'common.photos.change' : 'common.photos.add')} onClose={onClose}>
      {deniedSource && (
        <Banner icon="lock-closed" message={t(`common.photos.denied.${deniedSource}`)}>
          <Button size="compact" label={t('common.openSettings')} onPress={openSystemSettings} />
        </Banner>
      )}
      {photoPick.isPending ? (
        <Button variant="secondary" isLoading label={t('common.photos.preparing')} onPress={onClose} />
      ) : (
        <RowGroup>
          {interruptedUris.length > 0 && (
            <ListRow
              icon="refresh"
              title={t('common.photos.recover')}
              onPress={() => photoPick.mutate('interrupted')}
            />
          )}
          <ListRow
            icon="camera-outline"
            title={t('common.photos.camera')}
            onPress={() => photoPick.mutate('camera')}
          />
          <ListRow
            icon="images-outline"
            title={t('common.photos.library')}
            onPress={() => photoPick.mutate('library')}
          />
          {onClear && (
            <ListRow
              isDestructive
              icon="trash-outline"
              title={t('common.photos.clear')}
              hasChevron={false}
              onPress={onClear}
            />
          )}
        </RowGroup>
      )}
    </BottomSheet>
  );
}
