import type { Documents } from '@/services/documents';
import { pickFile } from './pick-file';

export const documents: Documents = {
  async share(download, json) {
    const href = URL.createObjectURL(new Blob([json]));
    Object.assign(document.createElement('a'), { href, download }).click();
  },
  async pick() {
    const file = await pickFile('.json');
    return file && { bytes: file.size, text: () => file.text() };
  },
  clear() {},
};
