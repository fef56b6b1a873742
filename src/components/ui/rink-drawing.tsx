import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { COLORS } from '@/theme/tokens';

import { Icon, type IconName } from './icon';

const FACEOFF_CIRCLES = [
  { cx: 56, cy: 35 },
  { cx: 56, cy: 95 },
  { cx: 214, cy: 35 },
  { cx: 214, cy: 95 },
];

type Props = { width?: number; /** Shown at centre ice in place of the puck. */ icon?: IconName };

export function RinkDrawing({ width = 268, icon }: Props): ReactElement {
  const height = (width * 130) / 270;
  return (
    <View aria-hidden className="items-center justify-center" style={{ width, height }}>
      <Svg viewBox="0 0 270 130" width={width} height={height} style={StyleSheet.absoluteFill}>
        <Rect
          x={2}
          y={2}
          width={266}
          height={126}
          rx={44}
          fill={COLORS.info}
          fillOpacity={0.08}
          stroke={COLORS.info}
          strokeOpacity={0.45}
          strokeWidth={2}
        />
        <Path
          d="M22 10V120M248 10V120M135 2V128"
          stroke={COLORS.danger}
          strokeOpacity={0.6}
          strokeWidth={2}
        />
        <Path d="M96 2V128M174 2V128" stroke={COLORS.info} strokeWidth={3} />
        {FACEOFF_CIRCLES.map((center) => (
          <Circle
            key={`${center.cx},${center.cy}`}
            {...center}
            r={18}
            fill="none"
            stroke={COLORS.danger}
            strokeOpacity={0.55}
            strokeWidth={2}
          />
        ))}
        <Circle
          cx={135}
          cy={65}
          r={icon ? 29 : 22}
          fill={COLORS.surfaceCard}
          stroke={COLORS.info}
          strokeWidth={2}
        />
        {!icon && <Circle cx={135} cy={65} r={9} fill={COLORS.accent} />}
      </Svg>
      {icon && <Icon name={icon} size={width * 0.11} color="accent" />}
    </View>
  );
}
