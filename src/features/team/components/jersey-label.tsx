import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

const STYLES = {
  regular: { signVariant: 'numeral', numberVariant: 'numeralMedium', color: 'primary' },
  prominent: { signVariant: 'numeralMedium', numberVariant: 'numeralDisplay', color: 'accent' },
} as const;

type Props = { jersey: number; variant?: keyof typeof STYLES };

/** The two texts are siblings, because iOS gives nested text the line height of its first character. */
export function JerseyLabel({ jersey, variant = 'regular' }: Props): ReactElement {
  const { signVariant, numberVariant, color } = STYLES[variant];
  return (
    <View className="flex-row items-baseline">
      <Text variant={signVariant} color="tertiary">
        #
      </Text>
      <Text variant={numberVariant} color={color}>
        {jersey}
      </Text>
    </View>
  );
}
