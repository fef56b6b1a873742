import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { openSettings } from 'expo-linking';

import { NativeDateTimePicker } from '@/components/ui/native-date-time-picker';
import { getCurrentIdToken } from '@/lib/firebase';
import { expoPushGateway } from '@/services/expo-push-gateway';
import { deviceFileStore, type FileStore } from '@/services/file-store';
import { createHttpMediaStore } from '@/services/http-media-store';
import type { Services } from '@/services/services';
import { systemShareSheet } from '@/services/share-sheet';

/** Builds the production adapters. `mediaUrl` is the address of the `media` function. */
export function createServices(mediaUrl: string, fileStore: FileStore = deviceFileStore): Services {
  return {
    mediaStore: createHttpMediaStore({
      baseUrl: mediaUrl,
      getIdToken: getCurrentIdToken,
      readBytes: fileStore.readBytes,
    }),
    pushGateway: expoPushGateway,
    fileStore,
    shareSheet: systemShareSheet,
    openSystemSettings: openSettings,
    DateTimePicker: NativeDateTimePicker,
    SheetTextInput: BottomSheetTextInput,
  };
}
