import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, Skeleton, SkeletonBlock, SkeletonRows } from '@/components/ui';
import type { QueryState } from '@/lib/query-state';

const EDITOR_SKELETON = (
  <Skeleton>
    <SkeletonBlock className="h-4 w-1/4 rounded-full" />
    <SkeletonBlock className="mb-3 h-[92px] w-[92px] rounded-control" />
    <SkeletonBlock className="h-4 w-1/4 rounded-full" />
    <SkeletonRows rowCount={3} />
    <SkeletonBlock className="mt-3 h-4 w-1/4 rounded-full" />
    <SkeletonRows rowCount={2} />
  </Skeleton>
);

/** The frame of every state in which there is nothing to edit. */
export function EditorFallback({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('sheet.titles.submit')}>{children}</Screen>;
}

type Props<Data> = { query: QueryState<Data | null>; children(data: Data): ReactNode };

/** A QueryView for children that draw their own screen frame. */
export function EditorQueryView<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data) return children(query.data);
  return (
    <EditorFallback>
      <QueryView query={query} skeleton={EDITOR_SKELETON}>
        {children}
      </QueryView>
    </EditorFallback>
  );
}
