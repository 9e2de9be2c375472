import type { BarcodeLookup, LabelScanner } from '@/services/scanning';

/** Gives a canned result or error after a delay, unless it is canceled first. */
class FakeCall {
  answer: unknown = new Error('Offline');
  delaySec = 0;

  protected respond(signal: AbortSignal) {
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Canceled')));
      setTimeout(
        () =>
          this.answer instanceof Error
            ? reject(this.answer)
            : resolve(this.answer),
        this.delaySec * 1000,
      );
    });
  }
}

export class FakeLabelScanner extends FakeCall implements LabelScanner {
  isOffline = false;

  async connect() {
    if (this.isOffline) throw new Error('Offline');
  }

  scan(_jpeg: Uint8Array, signal: AbortSignal) {
    return this.respond(signal);
  }
}

export class FakeBarcodeLookup extends FakeCall implements BarcodeLookup {
  codes: string[] = [];

  find(code: string, signal: AbortSignal) {
    this.codes.push(code);
    return this.respond(signal);
  }
}
