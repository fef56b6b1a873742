import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });

/** Hides the navigator from VoiceOver. `accessibilityViewIsModal` applies only to a view's siblings. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

// Screen readers announce the library's own background and handle as sliders with English labels.

export function SheetBackground(): ReactElement {
  return <View className="pointer-events-none absolute inset-0 rounded-t-hero bg-surfaceHeader" />;
}

export function SheetHandle(): ReactElement {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-textTertiary opacity-40" />;
}
