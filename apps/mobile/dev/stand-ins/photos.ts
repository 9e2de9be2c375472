import type { Photos } from '@/services/photos';

const kept = new Map<string, string>();

export const photos: Photos = {
  remove: (name) => kept.delete(name),
  clear: () => kept.clear(),
};
