import { type ComponentProps, type ReactElement, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A row's container. A layout event can arrive after its row was removed or recycled, and FlashList throws when
 * the handler's index is past the end of the list (Shopify/flash-list#2291). Only the current handler is called.
 */
export function ListCell({ onLayout, ...viewProps }: ComponentProps<typeof View>): ReactElement {
  const currentOnLayout = useRef(onLayout);

  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
