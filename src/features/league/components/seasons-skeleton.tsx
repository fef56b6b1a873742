import type { ReactElement } from 'react';

import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/ui';

export function SeasonsSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="h-5 w-32 rounded-full" />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}
