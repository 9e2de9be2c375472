import type { Photos } from '@/services/photos';

export class FakePhotos implements Photos {
  kept = new Set<string>();

  remove(name: string) {
    this.kept.delete(name);
  }

  clear() {
    this.kept.clear();
  }
}
