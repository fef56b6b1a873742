import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCappedCount } from '@/lib/format-capped-count';

import { Text } from './text';

type Props = { count: number; /** A larger count shows as "9+". */ maxCount?: number };

export function CountBadge({ count, maxCount }: Props): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5">
      <Text variant="microStrong" color="inverse">
        {formatCappedCount(count, maxCount)}
      </Text>
    </View>
  );
}
