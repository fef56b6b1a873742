import { Image } from 'expo-image';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { PhotoViewer } from '@/components/photo';
import { Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/lib/join-details';
import { useDisclosure } from '@/lib/use-disclosure';

/** The part of a photo's height that usually holds only the desk and the sheet's title. */
const TOP_MARGIN_RATIO = 0.12;

type Size = { width: number; height: number };

/** Covers `frameSize`, and pans to the parts of the photo that lie outside it. */
function ZoomablePhoto({ uri, frameSize }: { uri: string | undefined; frameSize: Size }): ReactElement {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [aspectRatio, setAspectRatio] = useState(1);
  const width = Math.max(frameSize.width, frameSize.height * aspectRatio);
  const height = width / aspectRatio;

  function panToFirstRows(): void {
    const translateY = Math.max(0, (height - frameSize.height) / 2 - height * TOP_MARGIN_RATIO);
    // ResumableZoom clamps to the size that it measures in this same layout pass.
    requestAnimationFrame(() =>
      zoomRef.current?.setTransformState({ translateX: 0, translateY, scale: 1 }, false),
    );
  }

  return (
    <ResumableZoom ref={zoomRef} style={StyleSheet.absoluteFill}>
      <View style={{ width, height }} onLayout={panToFirstRows}>
        <Image
          source={uri}
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </View>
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
      className={`min-h-[76px] overflow-hidden rounded-control bg-fillSubtle ${height === undefined ? 'grow' : ''}`}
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
        label={joinDetails(uris.length > 1 && position, t('sheet.photos.enlarge'))}
        className="right-0"
        onPress={viewer.open}
      />
      {viewer.isOpen && <PhotoViewer uris={uris} initialIndex={index} onClose={viewer.close} />}
    </View>
  );
}
