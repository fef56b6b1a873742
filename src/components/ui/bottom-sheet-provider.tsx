import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { View, type ViewProps } from 'react-native';

/** `openSheetIds` lists the topmost sheet last. */
type SheetStack = { openSheetIds: string[]; setOpenSheetIds?: Dispatch<SetStateAction<string[]>> };

const SheetStackContext = createContext<SheetStack>({ openSheetIds: [] });

/** Lists the calling sheet as open, and returns whether a later sheet is open above it. */
export function useIsSheetCovered(): boolean {
  const sheetId = useId();
  const { openSheetIds, setOpenSheetIds } = use(SheetStackContext);
  useEffect(() => {
    setOpenSheetIds?.((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds?.((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setOpenSheetIds]);
  return openSheetIds.slice(0, -1).includes(sheetId);
}

/** Android has no `accessibilityViewIsModal`, so each view under a sheet hides itself from TalkBack. */
export function getTalkBackProps(isCovered: boolean): ViewProps {
  // A flattened view would move its native children to another parent each time that the value changes.
  return { collapsable: false, importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto' };
}

/** Renders the bottom sheets of `children` above them. */
export function BottomSheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  return (
    <SheetStackContext value={{ openSheetIds, setOpenSheetIds }}>
      <BottomSheetModalProvider>
        <View className="flex-1" {...getTalkBackProps(openSheetIds.length > 0)}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}
