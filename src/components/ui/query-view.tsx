import type { ReactNode } from 'react';

import { getErrorDetails } from '@/lib/errors';
import { useIsOnline } from '@/lib/network';
import type { QueryState } from '@/lib/query-state';

import { ErrorState } from './error-state';
import { Skeleton, SkeletonRows } from './skeleton';

const LIST_SKELETON = (
  <Skeleton>
    <SkeletonRows />
  </Skeleton>
);

type Props<Data> = {
  query: QueryState<Data | null>;
  skeleton?: ReactNode;
  /** For one section of a screen. */
  isCompact?: boolean;
  children(data: Data): ReactNode;
};

/** Renders a query's data, or its loading, offline, error or not-found state. Data is never replaced by an error. */
export function QueryView<Data>({
  query,
  skeleton = LIST_SKELETON,
  isCompact,
  children,
}: Props<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (query.data === null) return <ErrorState isCompact={isCompact} details={{ reason: 'not_found' }} />;
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) return <ErrorState isCompact={isCompact} details={{ reason: 'offline' }} />;
  if (query.error)
    return (
      <ErrorState isCompact={isCompact} details={getErrorDetails(query.error)} onRetry={query.refetch} />
    );
  return skeleton;
}
