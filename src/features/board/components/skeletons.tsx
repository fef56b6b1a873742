import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '@/components/ui';

const ROW_INDEXES = [0, 1, 2, 3];

function TextLines(): ReactElement {
  return (
    <View className="grow gap-2.5 py-1">
      <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
      <SkeletonBlock className="h-2.5 w-11/12 rounded-full" />
      <SkeletonBlock className="h-2.5 w-1/3 rounded-full" />
    </View>
  );
}

function AuthoredLines(): ReactElement {
  return (
    <View className="flex-row gap-3">
      <SkeletonBlock className="h-10 w-10 rounded-full" />
      <TextLines />
    </View>
  );
}

export function PostListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {ROW_INDEXES.map((index) => (
        <Card key={index} className="px-4 py-5">
          <TextLines />
        </Card>
      ))}
    </Skeleton>
  );
}

export function MarketSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-8 px-gutter pt-3">
      {ROW_INDEXES.map((index) => (
        <View key={index} className="flex-row gap-3.5">
          <SkeletonBlock className="h-[104px] w-[104px] rounded-control" />
          <TextLines />
        </View>
      ))}
    </Skeleton>
  );
}

export function PostSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-5 px-gutter pt-4">
      <AuthoredLines />
      <SkeletonBlock className="h-56 rounded-card" />
      <TextLines />
    </Skeleton>
  );
}

export function CommentsSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-4 py-3">
      <AuthoredLines />
      <AuthoredLines />
    </Skeleton>
  );
}
