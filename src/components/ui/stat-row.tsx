import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export type Stat = { label: string; value: string | number; isHighlighted?: boolean };

export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View className="flex-row">
      {stats.map(({ label, value, isHighlighted }) => (
        <View key={label} accessible aria-label={`${label} ${value}`} className="flex-1 items-center">
          <Text
            variant="numeralLarge"
            numberOfLines={1}
            adjustsFontSizeToFit
            color={isHighlighted ? 'accent' : 'primary'}
          >
            {value}
          </Text>
          <Text variant="caption" color="tertiary" numberOfLines={1}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
