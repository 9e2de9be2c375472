import type { Photo, Photos } from '@/services/photos';

export class FakePhotos implements Photos {
  kept = new Set<string>();
  toPick: Photo | 'canceled' | 'denied' = {
    uri: 'file:///cache/label.jpg',
    jpeg: new Uint8Array(),
  };
  private count = 0;

  async pick() {
    return this.toPick;
  }

  keep() {
    const name = `label-${++this.count}.jpg`;
    this.kept.add(name);
    return name;
  }

  uriOf(name: string) {
    return `file:///labels/${name}`;
  }

  remove(name: string) {
    this.kept.delete(name);
  }

  clear() {
    this.kept.clear();
  }
}
