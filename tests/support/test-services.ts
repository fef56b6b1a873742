import { TextInput } from 'react-native';

import { NativeDateTimePicker } from '@/components/ui/native-date-time-picker';
import type { FileStore } from '@/services/file-store';
import type { Services } from '@/services/services';
import { createFakeMediaStore } from '@dev/fakes/fake-media-store';
import { createFakePushGateway } from '@dev/fakes/fake-push-gateway';

/** A FileStore whose files are the URIs that they were saved from. */
export function createMemoryFileStore(): FileStore & { sourceUrisByFileName: Map<string, string> } {
  const sourceUrisByFileName = new Map<string, string>();
  return {
    sourceUrisByFileName,
    save: async (sourceUri, fileName) => void sourceUrisByFileName.set(fileName, sourceUri),
    getUri: (fileName) => `file:///documents/${fileName}`,
    remove: async (fileName) => void sourceUrisByFileName.delete(fileName),
    readBytes: async (uri) => new TextEncoder().encode(uri),
  };
}

export function createTestServices(overrides: Partial<Services> = {}): Services {
  const fileStore = createMemoryFileStore();
  return {
    fileStore,
    mediaStore: createFakeMediaStore(fileStore),
    pushGateway: createFakePushGateway(),
    shareSheet: { shareText: jest.fn(async () => undefined), shareFile: jest.fn(async () => undefined) },
    openSystemSettings: jest.fn(),
    DateTimePicker: NativeDateTimePicker,
    SheetTextInput: TextInput,
    ...overrides,
  };
}
