import type { Nutrient, Product } from '@lovage/shared';

// Every call rejects when the phone is offline, the server is slow or refuses, or the signal aborts.

export interface LabelScanner {
  /** Fails at once while offline, before the user has gone to the trouble of a photo. */
  connect(signal: AbortSignal): Promise<void>;
  scan(jpeg: Uint8Array<ArrayBuffer>, signal: AbortSignal): Promise<Nutrient[]>;
}

export interface BarcodeLookup {
  /** Null for a code that the server doesn't know. */
  find(code: string, signal: AbortSignal): Promise<Product | null>;
}
