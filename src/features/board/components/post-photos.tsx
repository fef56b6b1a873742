import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoViewer } from '@/components/photo';
import { Icon, Touchable } from '@/components/ui';
import { useServices } from '@/services/services';

/** A grid of two columns, in which the first of an odd number of photos spans both. */
export function PostPhotos({ photoKeys }: { photoKeys: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const uris = photoKeys.map((key) => mediaStore.urlFor(key));
  if (uris.length === 0) return null;

  return (
    <View className="overflow-hidden rounded-card">
      <View className="-m-0.5 flex-row flex-wrap">
        {uris.map((uri, index) => (
          <Touchable
            key={`${index}:${uri}`}
            label={t('common.photos.open', { number: index + 1 })}
            onPress={() => setOpenIndex(index)}
            className={`p-0.5 ${index === 0 && uris.length % 2 === 1 ? 'h-64 w-full' : 'h-36 w-1/2'}`}
          >
            <View className="flex-1 items-center justify-center bg-surfaceRaised">
              <Icon name="image-outline" size={28} color="tertiary" />
              <Image source={uri} style={StyleSheet.absoluteFill} />
            </View>
          </Touchable>
        ))}
      </View>
      {openIndex !== null && (
        <PhotoViewer uris={uris} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
