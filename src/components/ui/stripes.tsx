import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '@/theme/tokens';

const STRIPE_INTERVAL = 20 * Math.SQRT2;
// Covers a parent whose width and height add up to 2,800 points.
const STRIPE_COUNT = 100;

// Not a rotated Pattern, because react-native-svg ignores patternTransform on iOS.
const STRIPES_PATH = Array.from({ length: STRIPE_COUNT }, (_, index) => {
  const offset = (index * STRIPE_INTERVAL).toFixed(1);
  return `M${offset} 0L0 ${offset}`;
}).join('');

/** Fills its parent with the diagonal stripes of the header and the tab bar. */
export function Stripes(): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Path
          d={STRIPES_PATH}
          fill="none"
          stroke={COLORS.info}
          strokeOpacity={0.05}
          strokeWidth={2}
          strokeLinecap="square"
        />
      </Svg>
    </View>
  );
}
