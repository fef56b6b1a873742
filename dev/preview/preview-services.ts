import type { Services } from '@/services/services';
import type { SharedFile } from '@/services/share-sheet';
import { TextInput } from 'react-native';

import { PreviewDateTimePicker } from './preview-date-time-picker';
import './preview.css';

async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Stand-ins for the phone's controls that a browser lacks. */
export const PREVIEW_SERVICES: Partial<Services> = {
  shareSheet: { shareText: async (text) => window.alert(text), shareFile: downloadFile },
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
  DateTimePicker: PreviewDateTimePicker,
  SheetTextInput: TextInput,
};
