import type { ReactElement } from 'react';

import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/ui';

export function SummarySkeleton(): ReactElement {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="h-24 rounded-card" />
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}
