import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useServices } from '@/services/services';
import { getIdentityColor } from '@/theme/identity-color';
import { COLORS } from '@/theme/tokens';
import type { TeamSummary } from '@domain/team/types';

import { Text } from './text';

const SHIELD_PATH = 'M24 2 43 8.5V24c0 10.5-7.5 18-19 22C12.5 42 5 34.5 5 24V8.5Z';
const SHIELD_TOP_PATH = 'M24 2 43 8.5V19H5V8.5Z';
const ASCII_PATTERN = /^[ -~]+$/;

// More syllables than the shield has room for would be too small to read.
const MIN_SIZE_PER_SYLLABLE = 16;
const MIN_SYLLABLE_COUNT = 2;

type Props = { team: Pick<TeamSummary, 'id' | 'shortName' | 'logoKey'>; size?: number };

export function TeamLogo({ team: { id, shortName, logoKey }, size = 32 }: Props): ReactElement {
  const { mediaStore } = useServices();
  if (logoKey !== null) {
    return (
      <Image
        source={mediaStore.urlFor(logoKey)}
        recyclingKey={logoKey}
        style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: COLORS.fill }}
      />
    );
  }

  // The condensed font has no Hangul, and its letters are half as wide as a syllable.
  const isCondensed = ASCII_PATTERN.test(shortName);
  const syllableCount = Math.max(MIN_SYLLABLE_COUNT, Math.floor(size / MIN_SIZE_PER_SYLLABLE));
  const text = isCondensed ? shortName : [...shortName].slice(0, syllableCount).join('');
  const widthInEms = text.length * (isCondensed ? 0.54 : 0.95);
  const fontSize = Math.min(size * 0.34, (size * 0.66) / widthInEms);
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg viewBox="0 0 48 48" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path d={SHIELD_PATH} fill={getIdentityColor(id)} />
        <Path d={SHIELD_TOP_PATH} fill={COLORS.textPrimary} opacity={0.14} />
        <Path d={SHIELD_PATH} fill="none" stroke={COLORS.textPrimary} strokeOpacity={0.4} strokeWidth={1.4} />
      </Svg>
      <Text
        variant={isCondensed ? 'numeral' : 'label'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {text}
      </Text>
    </View>
  );
}
