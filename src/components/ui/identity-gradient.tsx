import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { getIdentityColor } from '@/theme/identity-color';

type Props = {
  /** The team or user id whose colour starts at the left. */
  leftId: string;
  /** The opponent, whose colour ends at the right. */
  rightId?: string;
};

/** Fills its parent with a wash of team colour. */
export function IdentityGradient({ leftId, rightId }: Props): ReactElement {
  const gradientId = useId();
  const leftColor = getIdentityColor(leftId);
  const rightColor = getIdentityColor(rightId ?? leftId);
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {/* The native renderer resolves a percentage shape only once, so the view box follows resizes. */}
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.3" x2="1" y2="0.7">
            <Stop offset={0} stopColor={leftColor} stopOpacity={0.36} />
            <Stop offset={rightId ? 0.48 : 0.7} stopColor={leftColor} stopOpacity={0} />
            <Stop offset={rightId ? 0.52 : 0.71} stopColor={rightColor} stopOpacity={0} />
            <Stop offset={1} stopColor={rightColor} stopOpacity={rightId ? 0.28 : 0} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
