import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Documents } from './documents';

const folder = new Directory(Paths.cache, 'exports');

function clear(): void {
  if (folder.exists) folder.delete();
}

export const nativeDocuments: Documents = {
  async share(fileName, json) {
    // On Android the receiving app may read the file after the sheet closes, so it stays until the next export.
    clear();
    const file = new File(folder, fileName);
    file.create({ intermediates: true });
    file.write(json);
    await shareAsync(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  },
  async pick(maxBytes) {
    // Any type, since mail and cloud apps often mislabel JSON.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return 'canceled';

    const file = new File(asset.uri);
    try {
      return file.size > maxBytes ? 'tooLarge' : { text: await file.text() };
    } finally {
      // iOS always hands over a copy. Android hands over the user's own file.
      if (Platform.OS === 'ios') file.delete();
    }
  },
  clear,
};
