import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { ActivityIndicator } from 'react-native';

import type { PagedQueryState } from '@/lib/query-state';
import { COLORS, SPACING } from '@/theme/tokens';

import { ListCell } from './list-cell';
import { useBottomInset } from './use-bottom-inset';
import { useRefreshControl } from './use-refresh-control';

type Props<Item> = FlashListProps<Item> & {
  /** Connects pull to refresh and, for a paged query, loading the next page. */
  query?: Partial<Pick<PagedQueryState<unknown>, 'refetch' | 'loadMore' | 'isLoadingMore'>>;
  ref?: Ref<FlashListRef<Item>>;
  hasFloatingButton?: boolean;
};

/** A screen's virtualised body, with gutters. */
export function List<Item>({
  query,
  hasFloatingButton = false,
  ListFooterComponent,
  ...listProps
}: Props<Item>): ReactElement {
  const paddingBottom = useBottomInset() + SPACING.section + (hasFloatingButton ? SPACING.control + 8 : 0);
  const refreshControl = useRefreshControl(query?.refetch);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      refreshControl={refreshControl}
      onEndReached={query?.loadMore}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default FlashList anchors to the visible row, which hides a row that arrives at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingTop: 12, paddingBottom }}
      ListFooterComponent={
        query?.isLoadingMore ? (
          <ActivityIndicator className="py-4" color={COLORS.accent} />
        ) : (
          ListFooterComponent
        )
      }
      {...listProps}
    />
  );
}
