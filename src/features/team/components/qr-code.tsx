import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { toQR } from 'toqr';

import { COLORS } from '@/theme/tokens';

// The light margin that the QR standard requires, in modules.
const QUIET_ZONE_WIDTH = 4;

type Props = { content: string; size: number };

export function QrCode({ content, size }: Props): ReactElement {
  const modules = toQR(content);
  const columnCount = Math.sqrt(modules.length);
  const edgeLength = columnCount + 2 * QUIET_ZONE_WIDTH;
  const squares = Array.from(modules, (isDark, index) => {
    const x = QUIET_ZONE_WIDTH + (index % columnCount);
    const y = QUIET_ZONE_WIDTH + Math.floor(index / columnCount);
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  });
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${edgeLength} ${edgeLength}`}>
      <Rect width={edgeLength} height={edgeLength} rx={QUIET_ZONE_WIDTH} fill={COLORS.textPrimary} />
      <Path d={squares.join('')} fill={COLORS.background} />
    </Svg>
  );
}
