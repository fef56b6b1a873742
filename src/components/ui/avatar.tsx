import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services';
import { getIdentityColor } from '@/theme/identity-color';
import { applyOpacity } from '@/theme/tokens';
import type { UserSummary } from '@domain/account/types';

import { Icon } from './icon';
import { Text } from './text';

const KOREAN_NAME_PATTERN = /^[가-힣]{2,4}$/;

/** The given name of a Korean name, and up to two initials of any other. */
function getMonogram(displayName: string): string {
  if (KOREAN_NAME_PATTERN.test(displayName)) return displayName.slice(-2);
  const initials = displayName.split(/\s+/).map(([initial]) => initial);
  return initials.slice(0, 2).join('').toUpperCase();
}

type Props = {
  user: UserSummary;
  /** Decides the colour: the player's team id where a team is shown, otherwise the user id. */
  colorId: string;
  size?: number;
};

export function Avatar({ user: { displayName, photoKey }, colorId, size = 40 }: Props): ReactElement {
  const { mediaStore } = useServices();
  const color = getIdentityColor(colorId);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full border"
      style={{ width: size, height: size, borderColor: color, backgroundColor: applyOpacity(color, 0.35) }}
    >
      {displayName === null ? (
        <Icon name="person" size={size * 0.45} color="secondary" />
      ) : (
        <Text
          variant="label"
          allowFontScaling={false}
          style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
        >
          {getMonogram(displayName)}
        </Text>
      )}
      {photoKey !== null && (
        <Image source={mediaStore.urlFor(photoKey)} recyclingKey={photoKey} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
