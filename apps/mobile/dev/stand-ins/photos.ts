import type { Photos } from '@/services/photos';
import { resizePhoto } from '@/services/resize-photo';
import { pickFile } from './pick-file';

/** Kept until the page is reloaded. */
const kept = new Map<string, string>();

export const photos: Photos = {
  async pick() {
    const file = await pickFile('image/*');
    if (!file) return 'canceled';

    const uri = await resizePhoto(URL.createObjectURL(file));
    return { uri, jpeg: await (await fetch(uri)).bytes() };
  },
  keep({ uri }) {
    const name = `${crypto.randomUUID()}.jpg`;
    kept.set(name, uri);
    return name;
  },
  uriOf: (name) => kept.get(name) ?? '',
  remove: (name) => kept.delete(name),
  clear: () => kept.clear(),
};
