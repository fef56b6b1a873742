import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from './card';

/** One placeholder shape. `className` gives its size and corners. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`bg-fill ${className}`} />;
}

type SkeletonProps = { children: ReactNode; className?: string };

/** Announces its placeholder shapes as one loading indicator. By default it has a screen's gutters. */
export function Skeleton({ children, className = 'gap-3 px-gutter pt-4' }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className={className}>
      {children}
    </View>
  );
}

/** The shape of a RowGroup of ListRows. */
export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 px-4 py-3">
          <SkeletonBlock className="h-9 w-9 rounded-full" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className={`h-3.5 rounded-full ${index % 2 === 0 ? 'w-1/2' : 'w-2/3'}`} />
            <SkeletonBlock className="h-2.5 w-1/3 rounded-full" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

/** Loading rows inside content that already has its gutters. */
export function SectionSkeleton({ rowCount }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton className="">
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  );
}
