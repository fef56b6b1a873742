import type { ReactElement } from 'react';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useBottomInset } from './use-bottom-inset';

type Props = { label: string; icon?: IconName; onPress(): void };

/** The main action of a list. The list under it sets `hasFloatingButton`. */
export function FloatingButton({ label, icon = 'add', onPress }: Props): ReactElement {
  const bottom = useBottomInset() + 16;
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={{ bottom }}
      className="absolute right-gutter min-h-control flex-row items-center gap-1.5 rounded-full bg-accent pl-4 pr-5"
    >
      <Icon name={icon} color="inverse" />
      <Text variant="section" color="inverse">
        {label}
      </Text>
    </Touchable>
  );
}
