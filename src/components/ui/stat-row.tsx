import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ContentColor, Text } from './text';

export type Stat = { label: string; value: string | number; color?: ContentColor };

export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View className="flex-row">
      {stats.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={`${label} ${value}`} className="flex-1 items-center">
          <Text variant="numeralLarge" numberOfLines={1} adjustsFontSizeToFit color={color}>
            {value}
          </Text>
          <Text variant="caption" color="tertiary" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
