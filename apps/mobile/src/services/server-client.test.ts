import { randomUUID } from 'node:crypto';
import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  it,
  vi,
} from 'vitest';
import { drawLabel, startTestServer } from '../../../api/test';
import { FakeSecrets } from '../../test/fakes/fake-secrets';
import { createServerClient } from './server-client';

const never = new AbortController().signal;
const clientOf = (url) =>
  createServerClient({ url, secrets: new FakeSecrets(), randomUUID });

describe('against the real server', () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  it('connects', async () => {
    await expect(
      clientOf(`${server.url}/`).connect(never),
    ).resolves.toBeUndefined();
  });

  it('reads a label', async () => {
    const jpeg = await drawLabel([
      ['Supplement Facts'],
      ['Vitamin C', '500 mg', '556%'],
      ['Zinc', '15 mg', '136%'],
    ]);

    expect(
      await clientOf(server.url).scan(new Uint8Array(jpeg), never),
    ).toEqual([
      { name: 'Vitamin C', amount: 500, unit: 'mg', kind: 'vitamin' },
      { name: 'Zinc', amount: 15, unit: 'mg', kind: 'mineral' },
    ]);
  });

  it('finds a product', async () => {
    expect(await clientOf(server.url).find('2000000000022', never)).toEqual({
      name: 'Coconut milk',
      quantity: 400,
      unit: 'ml',
    });
  });

  it.each(['2999999999991', '../health'])(
    'finds nothing for "%s"',
    async (code) => {
      expect(await clientOf(server.url).find(code, never)).toBeNull();
    },
  );
});

describe('against a failing server', () => {
  const url = 'http://127.0.0.1';
  const hang = (_, { signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));

  afterEach(() => {
    vi.unstubAllGlobals();
    vi.useRealTimers();
  });

  it.each([429, 500, 503])('fails on status %d', async (status) => {
    vi.stubGlobal('fetch', async () => new Response('{}', { status }));

    await expect(clientOf(url).scan(new Uint8Array(), never)).rejects.toThrow(
      String(status),
    );
  });

  it('gives up after 20 seconds', async () => {
    vi.useFakeTimers({ now: 0 });
    vi.stubGlobal('fetch', hang);
    const failedAt = clientOf(url)
      .scan(new Uint8Array(), never)
      .catch(() => Date.now());
    await vi.advanceTimersByTimeAsync(60_000);

    expect(await failedAt).toBe(20_000);
  });

  it('stops when canceled', async () => {
    vi.stubGlobal('fetch', hang);
    const controller = new AbortController();
    const scan = clientOf(url).scan(new Uint8Array(), controller.signal);
    controller.abort();

    await expect(scan).rejects.toMatchObject({ type: 'abort' });
  });

  it('sends the same install token every time', async () => {
    const fetch = vi.fn(async () => new Response('{}', { status: 404 }));
    vi.stubGlobal('fetch', fetch);
    const client = clientOf(url);
    await client.find('1', never);
    await client.find('2', never);

    const [first, second] = fetch.mock.calls.map(
      ([, { headers }]) => headers.Authorization,
    );
    expect(second).toBe(first);
  });
});
