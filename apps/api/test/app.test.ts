import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import sharp from 'sharp';
import request from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { createSampleStorage } from '../dev/sample-storage';
import { createApp } from '../src/app';
import type { LabelReader } from '../src/modules/label-scan/label-reader';
import { readSettings } from '../src/settings';

const token = '3f2c1a9e-7b44-4c1d-9a55-0e6f8d2b7c10';
const zinc = { name: 'Zinc', amount: 15, unit: 'mg', kind: 'mineral' } as const;
const photo = await blank(1600, 1200).jpeg().toBuffer();

function blank(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

function setUp(environment = {}) {
  const settings = readSettings(environment);
  const log: unknown[] = [];
  const read = vi.fn<LabelReader['read']>().mockResolvedValue([zinc]);
  const app = createApp({
    storage: createSampleStorage(settings),
    labelReader: { read, close: vi.fn() },
    logger: pino(
      { base: null, timestamp: false },
      { write: (line) => log.push(JSON.parse(line)) },
    ),
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  const scan = (body: Buffer) =>
    request(app)
      .post('/label-scan')
      .auth(token, { type: 'bearer' })
      .type('image/jpeg')
      .send(body);
  const lookUp = (code = '2000000000015') =>
    request(app).get(`/barcode/${code}`).auth(token, { type: 'bearer' });
  return { scan, lookUp, read, log };
}

describe('POST /label-scan', () => {
  it('answers with the nutrients that were read', async () => {
    expect(await setUp().scan(photo)).toMatchObject({
      status: 200,
      body: { nutrients: [zinc] },
    });
  });

  it.each([
    ['an empty body', () => Buffer.alloc(0), 415, 'not-jpeg'],
    ['a PNG', () => blank(10, 10).png().toBuffer(), 415, 'not-jpeg'],
    [
      'a photo over 5 MB',
      () => Buffer.concat([photo], 5 * 1024 * 1024 + 1),
      413,
      'too-many-bytes',
    ],
    [
      'a photo over 1600 px',
      () => blank(10, 1601).jpeg().toBuffer(),
      413,
      'too-many-pixels',
    ],
    [
      'a JPEG with half a header',
      () => photo.subarray(0, 20),
      422,
      'damaged-photo',
    ],
  ])('refuses %s without reading it', async (_, makeBody, status, error) => {
    const { scan, read } = setUp();

    expect(await scan(await makeBody())).toMatchObject({
      status,
      body: { error },
    });
    expect(read).not.toHaveBeenCalled();
  });

  it('answers 503 when the queue is full', async () => {
    const { scan, read } = setUp();
    read.mockResolvedValue('busy');

    expect(await scan(photo)).toMatchObject({
      status: 503,
      body: { error: 'busy' },
    });
  });

  it('keeps the details of a failure from the caller', async () => {
    const { scan, read } = setUp();
    read.mockRejectedValue(new Error('worker exited'));

    expect(await scan(photo)).toMatchObject({
      status: 500,
      body: { message: 'Something went wrong on the server.' },
    });
  });

  it('needs a token', async () => {
    expect((await setUp().scan(photo).unset('Authorization')).status).toBe(401);
  });
});

describe('GET /barcode/:code', () => {
  it('answers with the product', async () => {
    expect((await setUp().lookUp('2000000000015')).body).toEqual({
      name: 'Almond flour',
      quantity: 500,
      unit: 'g',
    });
  });

  it.each([
    ['4006381333931', 404, 'not-found'],
    ['almonds', 400, 'bad-barcode'],
    ['%E0%A4%A', 400, 'bad-request'],
  ])('answers %s with %d', async (code, status, error) => {
    expect(await setUp().lookUp(code)).toMatchObject({
      status,
      body: { error },
    });
  });

  it.each(['', 'Bearer letmein', `Basic ${token}`])(
    'answers 401 to the authorization "%s"',
    async (header) => {
      expect((await setUp().lookUp().set('Authorization', header)).status).toBe(
        401,
      );
    },
  );
});

describe('rate limits', () => {
  it('tell a token that is over its limit when to try again', async () => {
    const { scan } = setUp({ SCANS_PER_TOKEN: '1' });
    await scan(photo);

    expect(await scan(photo)).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  it('count scans and lookups apart', async () => {
    const { scan, lookUp } = setUp({
      SCANS_PER_TOKEN: '1',
      LOOKUPS_PER_TOKEN: '1',
    });
    await scan(photo);

    expect((await lookUp()).status).toBe(200);
  });

  it('hold for an address that changes its token', async () => {
    const { lookUp } = setUp({ LOOKUPS_PER_ADDRESS: '1' });
    await lookUp();

    expect((await lookUp().auth(randomUUID(), { type: 'bearer' })).status).toBe(
      429,
    );
  });

  it.each([
    [
      'ignore a forwarded address when no proxy is trusted',
      '0',
      '192.0.2.1',
      '192.0.2.2',
      429,
    ],
    [
      'count addresses apart behind a trusted proxy',
      '1',
      '192.0.2.1',
      '192.0.2.2',
      200,
    ],
    [
      'count an IPv6 network as one address',
      '1',
      '2001:db8::1',
      '2001:db8::2',
      429,
    ],
  ])('%s', async (_, proxies, first, second, status) => {
    const { lookUp } = setUp({
      LOOKUPS_PER_ADDRESS: '1',
      TRUSTED_PROXIES: proxies,
    });
    await lookUp().set('X-Forwarded-For', first);

    expect((await lookUp().set('X-Forwarded-For', second)).status).toBe(status);
  });
});

it('logs no token, address, barcode or label text', async () => {
  const { scan, lookUp, log } = setUp();
  await scan(photo);
  await lookUp();

  expect(log).toEqual([
    {
      level: 30,
      method: 'POST',
      route: '/label-scan',
      status: 200,
      milliseconds: expect.any(Number),
    },
    {
      level: 30,
      method: 'GET',
      route: '/barcode/:code',
      status: 200,
      milliseconds: expect.any(Number),
    },
  ]);
});
