import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from './icon';
import { CONTENT_COLORS, type ContentColor, Text, type TextVariant } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'inverse' },
  secondary: { className: 'bg-fill', color: 'primary' },
  danger: { className: 'bg-dangerTint', color: 'danger' },
  ghost: { className: '', color: 'secondary' },
} satisfies Record<string, { className: string; color: ContentColor }>;

const DISABLED_VARIANT = { className: 'bg-fill', color: 'tertiary' } as const;

const SIZES = {
  regular: { className: 'min-h-control px-5', textVariant: 'section' },
  compact: { className: 'min-h-touch px-4', textVariant: 'label' },
} satisfies Record<string, { className: string; textVariant: TextVariant }>;

type Props = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a screen reader, when `label` alone does not name the button's target. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: Props): ReactElement {
  const { className: backgroundClass, color } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  const appearance = `${backgroundClass} ${SIZES[size].className}`;
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 ${appearance} ${className}`}
    >
      {isLoading && <ActivityIndicator size="small" color={CONTENT_COLORS[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text variant={SIZES[size].textVariant} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
