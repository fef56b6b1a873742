import { Image } from 'expo-image';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { Badge, IconButton } from '@/components/ui';
import { COLORS } from '@/theme/tokens';

function FittedPhoto({ uri }: { uri: string }): ReactElement {
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(width / height);
  return (
    <Image
      source={uri}
      contentFit="contain"
      allowDownscaling={false}
      style={fitContainer(aspectRatio, { width, height })}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
    />
  );
}

type Props = { uris: string[]; initialIndex?: number; onClose(): void };

/** Full-screen photos with pinch zoom, open for as long as it is mounted. */
export function PhotoViewer({ uris, initialIndex = 0, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.background }}>
        <Gallery
          ref={galleryRef}
          data={uris}
          initialIndex={initialIndex}
          onIndexChange={setIndex}
          renderItem={(uri) => <FittedPhoto uri={uri} />}
        />
        <View className="absolute right-gutter rounded-full bg-scrim" style={{ top: insets.top + 8 }}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {uris.length > 1 && (
          <View
            className="absolute flex-row items-center self-center rounded-full bg-scrim"
            style={{ bottom: insets.bottom + 16 }}
          >
            <IconButton
              variant="plain"
              icon="chevron-back"
              label={t('common.photos.previous')}
              isDisabled={index === 0}
              onPress={() => galleryRef.current?.setIndex(index - 1)}
            />
            <Badge label={t('common.photos.position', { number: index + 1, total: uris.length })} />
            <IconButton
              variant="plain"
              icon="chevron-forward"
              label={t('common.photos.next')}
              isDisabled={index === uris.length - 1}
              onPress={() => galleryRef.current?.setIndex(index + 1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}
