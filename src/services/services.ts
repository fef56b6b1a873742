import { type ComponentType, createContext, use } from 'react';
import type { TextInputProps } from 'react-native';

import type { FileStore } from './file-store';
import type { MediaStore } from './media-store';
import type { PushGateway } from './push-gateway';
import type { ShareSheet } from './share-sheet';

export type DateTimePickerProps = {
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, in Asia/Seoul. */
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
};

/** What the app needs from the device and the network. The entry point builds it and passes it to App. */
export type Services = {
  mediaStore: MediaStore;
  pushGateway: PushGateway;
  fileStore: FileStore;
  shareSheet: ShareSheet;
  openSystemSettings(): Promise<void>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** The text input that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
