import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBar, Stripes } from '@/components/ui';
import { getDraftId, UnsavedDraftBanner } from '@/features/draft';

import { EditorGate } from '../components/editor-gate';
import { EntryPanel } from '../components/entry-panel';
import { EntryPhotos } from '../components/entry-photos';
import type { EditorParams } from '../editor-context';
import type { EntryTarget } from '../use-event-entry';

export type SheetEventParams = EditorParams & EntryTarget;

export function SheetEventScreen({ route }: StaticScreenProps<SheetEventParams>): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { type, rowId, ...editorParams } = route.params;

  // A second tap during the closing animation must not close the editor underneath.
  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <EditorGate {...editorParams}>
      <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
        <Stripes />
        <OfflineBar />
        <View className="grow gap-2 px-3 py-2">
          <UnsavedDraftBanner draftId={getDraftId(editorParams)} />
          <EntryPhotos />
        </View>
        <EntryPanel target={{ type, rowId }} onClose={closeScreen} />
      </View>
    </EditorGate>
  );
}
