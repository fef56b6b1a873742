import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup, SkeletonBlock } from '@/components/ui';

/** The shape of a RowGroup of GameRows. */
export function SkeletonGameRows({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="items-center gap-3 px-6 py-4">
          <View className="w-full flex-row items-center gap-2">
            <SkeletonBlock className="h-3 flex-1 rounded-full" />
            <SkeletonBlock className="h-7 w-7 rounded-full" />
            <SkeletonBlock className="mx-2 h-5 w-11 rounded-md" />
            <SkeletonBlock className="h-7 w-7 rounded-full" />
            <SkeletonBlock className="h-3 flex-1 rounded-full" />
          </View>
          <SkeletonBlock className="h-2.5 w-1/3 rounded-full" />
        </View>
      ))}
    </RowGroup>
  );
}
