import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import { useServices } from '@/services/services';
import type { Post } from '@domain/board/types';

type Props = { post: Post; size: number };

export function PostThumbnail({ post: { thumbnailKey, saleStatus }, size }: Props): ReactElement {
  const { mediaStore } = useServices();
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-control bg-surfaceRaised"
      style={{ width: size, height: size, opacity: saleStatus === 'sold' ? 0.45 : 1 }}
    >
      <Icon name="image-outline" size={28} color="tertiary" />
      {thumbnailKey !== null && (
        <Image
          source={mediaStore.urlFor(thumbnailKey)}
          recyclingKey={thumbnailKey}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
