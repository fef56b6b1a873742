import type { ReactElement } from 'react';

import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/ui';

type Props = { className?: string };

export function CareerSkeleton({ className = '' }: Props): ReactElement {
  return (
    <Skeleton className={`gap-3 ${className}`}>
      <SkeletonBlock className="mt-3 h-5 w-32 rounded-full" />
      <SkeletonBlock className="h-44 rounded-card" />
      <SkeletonBlock className="mt-3 h-5 w-24 rounded-full" />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}
