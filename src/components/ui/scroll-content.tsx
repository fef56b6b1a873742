import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { useBottomInset } from './use-bottom-inset';
import { useRefreshControl } from './use-refresh-control';

type Props = { children: ReactNode; onRefresh?(): unknown };

/** A screen's scrolling body of bounded length, with gutters and section spacing. */
export function ScrollContent({ children, onRefresh }: Props): ReactElement {
  const paddingBottom = useBottomInset() + SPACING.section;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        gap: SPACING.section,
        paddingHorizontal: SPACING.gutter,
        paddingTop: 16,
        paddingBottom,
      }}
    >
      {children}
    </ScrollView>
  );
}
