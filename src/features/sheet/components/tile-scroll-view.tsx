import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui';

/** Less overflow than this hides only the padding of the last row. */
const MIN_OVERFLOW_HEIGHT = 12;

/** Wraps tiles into rows. The edge can fall exactly between two rows, so an arrow shows that more follow. */
export function TileScrollView({ children }: { children: ReactNode }): ReactElement {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtTop, setIsAtTop] = useState(true);

  return (
    <>
      <ScrollView
        indicatorStyle="white"
        alwaysBounceVertical={false}
        scrollEventThrottle={100}
        contentContainerClassName="flex-row flex-wrap"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
      >
        {children}
      </ScrollView>
      {isAtTop && contentHeight - viewportHeight >= MIN_OVERFLOW_HEIGHT && (
        <View className="pointer-events-none absolute -bottom-1.5 self-center rounded-full bg-textSecondary px-2.5">
          <Icon name="chevron-down" size={13} color="inverse" />
        </View>
      )}
    </>
  );
}
