import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '@/components/ui';

type Props = { cardCount?: number };

export function InquirySkeleton({ cardCount = 4 }: Props): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className="gap-3 p-4">
          <View className="flex-row gap-1.5">
            <SkeletonBlock className="h-6 w-16 rounded-full" />
            <SkeletonBlock className="h-6 w-14 rounded-full" />
          </View>
          <SkeletonBlock className="h-3.5 rounded-full" />
          <SkeletonBlock className="h-3.5 w-2/3 rounded-full" />
        </Card>
      ))}
    </Skeleton>
  );
}
