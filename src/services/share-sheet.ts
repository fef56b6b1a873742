import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export type SharedFile = { fileName: string; mimeType: string; content: string };

export type ShareSheet = {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
};

export const systemShareSheet: ShareSheet = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  shareFile: async ({ fileName, mimeType, content }) => {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
