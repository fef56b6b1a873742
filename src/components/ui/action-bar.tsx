import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from './use-bottom-inset';

type Props = { children: ReactNode; onLayout?(event: LayoutChangeEvent): void };

/** Holds a screen's main action at the bottom, above the home bar and the keyboard. */
export function ActionBar({ children, onLayout }: Props): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        onLayout={onLayout}
        className="gap-2 border-t border-border bg-surfaceHeader px-gutter pt-3"
        style={{ paddingBottom: bottomInset + 12 }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
