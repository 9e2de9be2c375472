import type { Secrets } from '@/services/secrets';

export class FakeSecrets implements Secrets {
  values = new Map<string, string>();

  get(name: string) {
    return this.values.get(name) ?? null;
  }

  set(name: string, value: string) {
    this.values.set(name, value);
  }

  async clear() {
    this.values.clear();
  }
}
