import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

type Props = PressableProps & {
  /** What a screen reader announces. */
  label: string;
};

/** The base of every control: a role, a label and a pressed state. */
export function Touchable({
  label,
  role = 'button',
  className = '',
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`active:opacity-60 ${className}`}
      {...pressableProps}
    />
  );
}
