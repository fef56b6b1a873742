import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useDisclosure } from '@/lib/use-disclosure';
import { COLORS, RADII } from '@/theme/tokens';

import { PhotoSourceSheet, showPhotoLimitToast } from './photo-source-sheet';
import { PhotoViewer } from './photo-viewer';

const TILE_STYLE = { width: 92, height: 92, borderRadius: RADII.control, backgroundColor: COLORS.fillSubtle };

type Props = {
  uris: string[];
  maxCount: number;
  onAdd(uris: string[]): unknown;
  onRemove(index: number): void;
};

/** The photos of a form: add, open and remove. */
export function PhotoStrip({ uris, maxCount, onAdd, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const sourceSheet = useDisclosure();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2"
      >
        <Touchable
          label={t('common.photos.add')}
          onPress={uris.length < maxCount ? sourceSheet.open : () => showPhotoLimitToast(maxCount)}
          style={TILE_STYLE}
          className="items-center justify-center gap-1 border border-dashed border-textTertiary"
        >
          <Icon name="camera" size={24} color="accent" />
          <Text variant="numeral" color="secondary">
            {uris.length}/{maxCount}
          </Text>
        </Touchable>
        {uris.map((uri, index) => (
          <View key={`${index}:${uri}`}>
            <Touchable
              label={t('common.photos.open', { number: index + 1 })}
              onPress={() => setOpenIndex(index)}
            >
              <Image source={uri} style={TILE_STYLE} />
            </Touchable>
            <Touchable
              label={t('common.photos.remove', { number: index + 1 })}
              onPress={() => onRemove(index)}
              className="absolute right-0 top-0 h-touch w-touch items-end p-1"
            >
              <View className="rounded-full bg-scrim p-1">
                <Icon name="close" size={16} />
              </View>
            </Touchable>
          </View>
        ))}
      </ScrollView>
      {sourceSheet.isOpen && (
        <PhotoSourceSheet
          maxCount={maxCount}
          currentCount={uris.length}
          onPick={onAdd}
          onClose={sourceSheet.close}
        />
      )}
      {openIndex !== null && (
        <PhotoViewer uris={uris} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
