import { Directory, File, Paths } from 'expo-file-system';
import type { Photos } from './photos';

const folder = new Directory(Paths.document, 'labels');

export const nativePhotos: Photos = {
  remove(name) {
    const file = new File(folder, name);
    if (file.exists) file.delete();
  },
  clear() {
    if (folder.exists) folder.delete();
  },
};
