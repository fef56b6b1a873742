import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import type { ContentColor } from './text';
import { Touchable } from './touchable';

const VARIANT_CLASSES = { filled: 'bg-fill', plain: '' };

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ContentColor;
  isDisabled?: boolean;
  /** Shown on the top right corner, usually a CountBadge. */
  badge?: ReactNode;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color,
  isDisabled = false,
  badge,
}: Props): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      className={`h-touch w-touch items-center justify-center rounded-full ${VARIANT_CLASSES[variant]} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={21} color={color} />
      <View className="absolute -right-1 -top-1">{badge}</View>
    </Touchable>
  );
}
