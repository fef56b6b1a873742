import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '@/theme/tokens';

import type { Tone } from './badge';
import { Icon, type IconName } from './icon';
import { CONTENT_COLORS, Text } from './text';
import { Touchable } from './touchable';

type Props = {
  icon: IconName;
  title?: string;
  message?: string;
  tone?: Tone;
  /** Makes the whole banner a link. */
  onPress?(): void;
  /** Buttons or progress, below the text. */
  children?: ReactNode;
};

/** A task, status or error that stays in the page. */
export function Banner({ icon, title, message, tone = 'accent', onPress, children }: Props): ReactElement {
  const color = tone === 'neutral' ? 'tertiary' : tone;
  const hexColor = CONTENT_COLORS[color];
  const content = (
    <View
      aria-live="polite"
      className="gap-3 rounded-[20px] border px-4 py-3"
      style={{ borderColor: applyOpacity(hexColor, 0.35), backgroundColor: applyOpacity(hexColor, 0.1) }}
    >
      <View className="flex-row items-center gap-3">
        <Icon name={icon} size={22} color={color} />
        <View className="flex-1 gap-0.5">
          {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
          {message !== undefined && (
            <Text variant="detail" color={title ? 'secondary' : 'primary'}>
              {message}
            </Text>
          )}
        </View>
        {onPress && <Icon name="chevron-forward" size={16} color="tertiary" />}
      </View>
      {children}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable label={[title, message].filter(Boolean).join(', ')} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}
