import {
  type EditorParams,
  SheetEditorScreen,
  type SheetEventParams,
  SheetEventScreen,
} from '@/features/sheet';

import { Stack } from '../stack';

export type SheetRouteParams = { SheetEditor: EditorParams; SheetEvent: SheetEventParams };

export const sheetRoutes = (
  <>
    <Stack.Screen name="SheetEditor" component={SheetEditorScreen} />
    {/* A swipe back from anywhere on the screen would take over panning the pinned photo. */}
    <Stack.Screen
      name="SheetEvent"
      component={SheetEventScreen}
      options={{ fullScreenGestureEnabled: false }}
    />
  </>
);
