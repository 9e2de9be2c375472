import { labelScanResponseSchema, productSchema } from '@lovage/shared';
import type { BarcodeLookup, LabelScanner } from './scanning';
import type { Secrets } from './secrets';

const timeoutMs = 20_000;

/** The server's ways of saying that it can make nothing of this code or photo. */
const nothingFound = [400, 404, 413, 415, 422];

interface ServerClientParts {
  /** Without an address, every call fails as it does offline. */
  url: string | undefined;
  secrets: Secrets;
  randomUUID(): string;
}

/** The only code in the app that uses the network. */
export function createServerClient({
  url,
  secrets,
  randomUUID,
}: ServerClientParts): LabelScanner & BarcodeLookup {
  function installToken(): string {
    const token = secrets.get('installToken') ?? randomUUID();
    secrets.set('installToken', token);
    return token;
  }

  async function request(
    path: string,
    signal: AbortSignal,
    init: RequestInit = {},
  ): Promise<unknown> {
    if (!url) throw new Error('EXPO_PUBLIC_API_URL is not set.');
    if (signal.aborted) throw new Error('The request was canceled.');

    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timeout = setTimeout(abort, timeoutMs);
    signal.addEventListener('abort', abort);

    try {
      const headers = {
        ...init.headers,
        Authorization: `Bearer ${installToken()}`,
      };
      // eslint-disable-next-line no-restricted-globals -- the app's one request
      const response = await fetch(url.replace(/\/$/, '') + path, {
        ...init,
        headers,
        signal: controller.signal,
      });
      if (nothingFound.includes(response.status)) return null;
      if (!response.ok)
        throw new Error(`The server answered ${response.status}.`);
      return await response.json();
    } finally {
      clearTimeout(timeout);
      signal.removeEventListener('abort', abort);
    }
  }

  return {
    async connect(signal) {
      await request('/health', signal);
    },
    async scan(jpeg, signal) {
      const body = await request('/label-scan', signal, {
        method: 'POST',
        headers: { 'Content-Type': 'image/jpeg' },
        body: jpeg,
      });
      return body === null ? [] : labelScanResponseSchema.parse(body).nutrients;
    },
    async find(code, signal) {
      const body = await request(
        `/barcode/${encodeURIComponent(code)}`,
        signal,
      );
      return body === null ? null : productSchema.parse(body);
    },
  };
}
