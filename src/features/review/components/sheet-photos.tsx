import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { PinnedPhotos } from '@/features/sheet';
import { useServices } from '@/services/services';

const WINDOW_HEIGHT_RATIO = 0.27;

export function SheetPhotos({ photoKeys }: { photoKeys: string[] }): ReactElement | null {
  const { mediaStore } = useServices();
  const { height } = useWindowDimensions();
  if (photoKeys.length === 0) return null;
  return (
    <PinnedPhotos uris={photoKeys.map(mediaStore.urlFor)} height={Math.round(height * WINDOW_HEIGHT_RATIO)} />
  );
}
