import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from '@/services/services';

const WINDOW_HEIGHT_RATIO = 0.27;

export function SheetPhotos({ photoKeys }: { photoKeys: string[] }): ReactElement | null {
  const { mediaStore } = useServices();
  const { height } = useWindowDimensions();
  if (photoKeys.length === 0) return null;
  return (
    <Image source={photoKeys.map(mediaStore.urlFor)[0]} style={{ height: height * WINDOW_HEIGHT_RATIO }} />
  );
}
