import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { type FormPhoto, getFormPhotoUri } from '@/lib/form-photo';
import { useDisclosure } from '@/lib/use-disclosure';
import { useServices } from '@/services/services';
import { LIMITS } from '@domain/limits';

import { PhotoSourceSheet } from './photo-source-sheet';

export const ROUND_PHOTO_SIZE = 96;

type Props = {
  label: string;
  photo: FormPhoto | null;
  onChange(photo: FormPhoto | null): void;
  /** Shown without a photo: an Avatar or TeamLogo of ROUND_PHOTO_SIZE. */
  placeholder: ReactNode;
};

/** The profile photo or team logo of a form. */
export function RoundPhotoPicker({ label, photo, onChange, placeholder }: Props): ReactElement {
  const { mediaStore } = useServices();
  const sourceSheet = useDisclosure();

  function clearPhoto(): void {
    sourceSheet.close();
    onChange(null);
  }

  return (
    <View className="items-center">
      <Touchable label={label} onPress={sourceSheet.open}>
        {photo ? (
          <Image
            source={getFormPhotoUri(photo, mediaStore)}
            style={{ width: ROUND_PHOTO_SIZE, height: ROUND_PHOTO_SIZE, borderRadius: ROUND_PHOTO_SIZE / 2 }}
          />
        ) : (
          placeholder
        )}
        <View className="absolute -right-1 bottom-0 h-9 w-9 items-center justify-center rounded-full border-[3px] border-background bg-accent">
          <Icon name="camera" size={16} color="inverse" />
        </View>
      </Touchable>
      {sourceSheet.isOpen && (
        <PhotoSourceSheet
          maxEdgePx={LIMITS.photo.thumbnailEdgePx}
          onPick={([uri]) => uri && onChange({ uri })}
          onClear={photo ? clearPhoto : undefined}
          onClose={sourceSheet.close}
        />
      )}
    </View>
  );
}
