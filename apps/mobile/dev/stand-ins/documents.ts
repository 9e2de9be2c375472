import type { Documents } from '@/services/documents';
import { pickFile } from './pick-file';

export const documents: Documents = {
  async share(download, json) {
    const href = URL.createObjectURL(new Blob([json]));
    Object.assign(document.createElement('a'), { href, download }).click();
  },
  async pick(maxBytes) {
    const file = await pickFile('.json');
    if (!file) return 'canceled';
    return file.size > maxBytes ? 'tooLarge' : { text: await file.text() };
  },
  clear() {},
};
