import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup, Skeleton, SkeletonBlock } from '@/components/ui';

const ROW_COUNT = 6;

export function StandingsSkeleton(): ReactElement {
  return (
    <Skeleton className="px-3 pt-4">
      <RowGroup>
        <View className="h-9" />
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} className="h-12 flex-row items-center gap-2 pl-7 pr-3">
            <SkeletonBlock className="h-6 w-6 rounded-full" />
            <SkeletonBlock className="h-3 w-1/5 rounded-full" />
            <SkeletonBlock className="ml-auto h-3 w-1/2 rounded-full" />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
