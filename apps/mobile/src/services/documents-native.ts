import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Documents } from './documents';

const folder = new Directory(Paths.cache, 'exports');

export const nativeDocuments: Documents = {
  async share(fileName, json) {
    const file = new File(folder, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await shareAsync(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  },
  async pick() {
    const { result: file } = await File.pickFileAsync({});
    return file && { bytes: file.size, text: () => file.text() };
  },
  clear() {
    if (folder.exists) folder.delete();
  },
};
