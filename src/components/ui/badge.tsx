import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ContentColor, Text } from './text';

export const TONES = {
  neutral: { className: 'bg-fill', color: 'primary' },
  accent: { className: 'bg-accentTint', color: 'accent' },
  info: { className: 'bg-infoTint', color: 'info' },
  success: { className: 'bg-successTint', color: 'success' },
  danger: { className: 'bg-dangerTint', color: 'danger' },
} satisfies Record<string, { className: string; color: ContentColor }>;
export type Tone = keyof typeof TONES;

type Props = { label: string; tone?: Tone; className?: string };

export function Badge({ label, tone = 'neutral', className = '' }: Props): ReactElement {
  return (
    <View className={`rounded-full px-2.5 py-1 ${TONES[tone].className} ${className}`}>
      <Text variant="captionStrong" color={TONES[tone].color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
