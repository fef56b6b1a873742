import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { RinkDrawing, Text, Wordmark } from '@/components/ui';
import { COLORS } from '@/theme/tokens';

// An isometric view. A 3D rotation would cut through the sibling layers on iOS.
const RINK_TRANSFORM = [{ scaleY: 0.62 }, { rotate: '-24deg' }];

const COMPACT_WINDOW_HEIGHT = 740;
const SIZES = {
  compact: { rinkWidth: 210, wordmarkFontSize: 44, className: 'gap-2 py-3' },
  regular: { rinkWidth: 330, wordmarkFontSize: 60, className: 'gap-6 py-6' },
};

function RadialBackground(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="45%" r="45%">
            <Stop offset={0} stopColor={COLORS.info} stopOpacity={0.26} />
            <Stop offset={0.55} stopColor={COLORS.info} stopOpacity={0.09} />
            <Stop offset={1} stopColor={COLORS.info} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect x="-25%" width="150%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Takes the height that the login form leaves. */
export function LoginHero(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { rinkWidth, wordmarkFontSize, className } =
    SIZES[height < COMPACT_WINDOW_HEIGHT ? 'compact' : 'regular'];
  return (
    <View className={`grow items-center justify-center overflow-hidden px-gutter ${className}`}>
      <RadialBackground />
      <View style={{ transform: RINK_TRANSFORM }}>
        <RinkDrawing width={rinkWidth} />
      </View>
      <View className="items-center">
        <Wordmark fontSize={wordmarkFontSize} />
        <Text color="secondary" className="text-center">
          {t('account.login.tagline')}
        </Text>
      </View>
    </View>
  );
}
