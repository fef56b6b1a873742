import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { PhotoViewer } from '@/components/photo';
import { Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/lib/join-details';
import { useDisclosure } from '@/lib/use-disclosure';

type Size = { width: number; height: number };

/** Covers `frameSize`, and pans to the parts of the photo that lie outside it. */
function ZoomablePhoto({ uri, frameSize }: { uri: string | undefined; frameSize: Size }): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(1);
  const width = Math.max(frameSize.width, frameSize.height * aspectRatio);
  return (
    <ResumableZoom style={StyleSheet.absoluteFill}>
      <Image
        source={uri}
        allowDownscaling={false}
        style={{ width, height: width / aspectRatio }}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
    </ResumableZoom>
  );
}

type PillProps = { label: string; className: string; onPress(): void };

function PillButton({ label, className, onPress }: PillProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className={`absolute bottom-0 min-h-touch justify-end p-2 ${className}`}
    >
      <View className="rounded-full bg-scrim px-2.5 py-1">
        <Text variant="microStrong">{label}</Text>
      </View>
    </Touchable>
  );
}

type Props = {
  uris: string[];
  /** Without it, the panel fills the free height of its parent. */
  height?: number;
};

/** A sheet's photos, one at a time, with pan and pinch zoom in place and a way to full screen. */
export function PinnedPhotos({ uris, height }: Props): ReactElement {
  const { t } = useTranslation();
  const viewer = useDisclosure();
  const [frameSize, setFrameSize] = useState<Size>({ width: 0, height: 0 });
  const [stepCount, setStepCount] = useState(0);
  const index = stepCount % uris.length;
  const position = t('common.photos.position', { number: index + 1, total: uris.length });

  return (
    <View
      className={`min-h-20 overflow-hidden rounded-control bg-fillSubtle ${height === undefined ? 'grow' : ''}`}
      style={{ height }}
      onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}
    >
      <ZoomablePhoto key={uris[index]} uri={uris[index]} frameSize={frameSize} />
      {uris.length > 1 && (
        <PillButton
          label={t('common.photos.next')}
          className="left-0"
          onPress={() => setStepCount(index + 1)}
        />
      )}
      <PillButton
        label={joinDetails(position, t('sheet.photos.enlarge'))}
        className="right-0"
        onPress={viewer.open}
      />
      {viewer.isOpen && <PhotoViewer uris={uris} initialIndex={index} onClose={viewer.close} />}
    </View>
  );
}
