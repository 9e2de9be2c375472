import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { Photos } from './photos';
import { resizePhoto } from './resize-photo';

const folder = new Directory(Paths.document, 'labels');

/** Where the two libraries put their files. */
const caches = ['ImagePicker', 'ImageManipulator'].map(
  (name) => new Directory(Paths.cache, name),
);

export const nativePhotos: Photos = {
  async pick(source) {
    // The gallery is the system's own picker, which needs no permission.
    if (
      source === 'camera' &&
      !(await ImagePicker.requestCameraPermissionsAsync()).granted
    )
      return 'denied';

    const launch =
      source === 'camera'
        ? ImagePicker.launchCameraAsync
        : ImagePicker.launchImageLibraryAsync;
    const { assets } = await launch({ mediaTypes: 'images' });
    if (!assets?.[0]) return 'canceled';

    const uri = await resizePhoto(assets[0].uri);
    // The picker's full-size copy, which still has the location tags.
    new File(assets[0].uri).delete();
    return { uri, jpeg: await new File(uri).bytes() };
  },
  keep({ uri }) {
    const file = new File(uri);
    folder.create({ idempotent: true });
    file.copySync(folder);
    return file.name;
  },
  uriOf: (name) => new File(folder, name).uri,
  remove(name) {
    const file = new File(folder, name);
    if (file.exists) file.delete();
  },
  clear() {
    for (const directory of [folder, ...caches]) {
      if (directory.exists) directory.delete();
    }
  },
};
