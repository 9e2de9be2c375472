import type { Documents } from '@/services/documents';

export class FakeDocuments implements Documents {
  shared: { fileName: string; json: string }[] = [];
  /** The text of the file that the user picks. Null cancels. */
  toPick: string | null = null;

  async share(fileName: string, json: string) {
    this.shared.push({ fileName, json });
  }

  async pick(maxBytes: number) {
    if (this.toPick === null) return 'canceled';
    return Buffer.byteLength(this.toPick) > maxBytes
      ? 'tooLarge'
      : { text: this.toPick };
  }

  clear() {
    this.shared = [];
  }
}
