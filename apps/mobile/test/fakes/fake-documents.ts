import type { Documents, PickedDocument } from '@/services/documents';

export class FakeDocuments implements Documents {
  shared: { fileName: string; json: string }[] = [];
  toPick: PickedDocument | null = null;

  async share(fileName: string, json: string) {
    this.shared.push({ fileName, json });
  }

  async pick() {
    return this.toPick;
  }

  clear() {
    this.shared = [];
  }
}
