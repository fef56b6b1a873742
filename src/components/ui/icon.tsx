import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { CONTENT_COLORS, type ContentColor } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ContentColor };

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 20, color = 'primary' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={CONTENT_COLORS[color]} />;
}
