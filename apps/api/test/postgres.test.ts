import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { pino } from 'pino';
import request from 'supertest';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApp } from '../src/app';
import { openDatabase } from '../src/db/database';
import { products, rateLimits } from '../src/db/schema';
import { importProducts } from '../src/modules/barcode/import-products';
import { readSettings } from '../src/settings';
import { openStorage } from '../src/storage';
import { drawLabel } from './draw-label';
import { addressOf, spawnReleaseServer } from './release-server';
import {
  createScratchDatabase,
  type ScratchDatabase,
} from './scratch-database';
import { writeScratchFile } from './scratch-file';

const logger = pino({ enabled: false });
const authorization = { Authorization: `Bearer ${randomUUID()}` };

it('refuses to start without DATABASE_URL, in a sentence', async () => {
  const server = spawnReleaseServer({ DATABASE_URL: '' });
  const [message, [exitCode]] = await Promise.all([
    text(server.stderr),
    once(server, 'exit'),
  ]);

  expect(message).toMatch(
    /^DATABASE_URL must be set to the address of PostgreSQL.*\n$/,
  );
  expect(exitCode).toBe(1);
});

// In CI a missing DATABASE_URL fails these tests instead.
describe.skipIf(!process.env.DATABASE_URL && !process.env.CI)(
  'with PostgreSQL at DATABASE_URL',
  () => {
    let scratch: ScratchDatabase;
    beforeEach(async () => {
      scratch = await createScratchDatabase();
      return scratch.drop;
    });

    async function connect() {
      const database = await openDatabase(scratch.url, logger);
      onTestFinished(() => database.$client.end());
      return database;
    }

    async function startCopy(environment = {}) {
      const storage = await openStorage(
        scratch.url,
        readSettings(environment),
        logger,
      );
      onTestFinished(() => storage.close());
      const app = createApp({
        storage,
        labelReader: { read: vi.fn(), close: vi.fn() },
        logger,
        trustedProxies: 0,
      });
      return (path: string) => request(app).get(path).set(authorization);
    }

    async function importRows(...rows: string[]) {
      const path = await writeScratchFile(
        'products.csv',
        ['code\tproduct_name\tquantity', ...rows].join('\n'),
      );
      return importProducts(await connect(), path);
    }

    it('migrates when several copies start at once', async () => {
      const copies = await Promise.all([startCopy(), startCopy(), startCopy()]);
      const answers = await Promise.all(copies.map((get) => get('/health')));

      expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
    });

    it('fails the health check when the database is gone', async () => {
      const get = await startCopy();
      await get('/health');
      await scratch.drop();

      expect((await get('/health')).status).toBe(503);
    });

    it('shares rate limits between copies', async () => {
      const first = await startCopy({ LOOKUPS_PER_TOKEN: '1' });
      const second = await startCopy({ LOOKUPS_PER_TOKEN: '1' });
      await first('/barcode/12345670');

      expect((await second('/barcode/12345670')).status).toBe(429);
    });

    it.each(['04252614', '042100005264', '0042100005264'])(
      'finds an imported product as %s',
      async (code) => {
        await importRows('0042100005264\tYogurt\t2 x 125 g');
        const get = await startCopy();

        expect((await get(`/barcode/${code}`)).body).toEqual({
          name: 'Yogurt',
          quantity: 250,
          unit: 'g',
        });
      },
    );

    it('counts imported and skipped rows across batches', async () => {
      const rows = Array.from(
        { length: 4500 },
        (_, index) => `${20_000_000 + index}\tOats\t`,
      );

      expect(await importRows(...rows, '12345670\t\t')).toEqual({
        imported: 4500,
        skipped: 1,
      });
      expect(await (await connect()).$count(products)).toBe(4500);
    });

    it('keeps the last row for a barcode that is imported again', async () => {
      await importRows('12345670\tOats\t500 g');
      await importRows(
        '12345670\tOat flakes\t750 g',
        '0000012345670\tRolled oats\t1 kg',
      );

      expect(await (await connect()).select().from(products)).toEqual([
        {
          gtin: '00000012345670',
          name: 'Rolled oats',
          quantity: 1000,
          unit: 'g',
        },
      ]);
    });

    it('finishes an open scan before it stops on SIGTERM', async () => {
      const database = await connect();
      const server = spawnReleaseServer({ DATABASE_URL: scratch.url });
      onTestFinished(() => void server.kill('SIGKILL'));
      const body = await drawLabel([['Zinc', '15 mg']]);
      const scan = fetch(`${await addressOf(server)}/label-scan`, {
        method: 'POST',
        headers: authorization,
        body: new Uint8Array(body),
      });
      // A scan that has been counted is open.
      await vi.waitUntil(() => database.$count(rateLimits), 20_000);
      server.kill('SIGTERM');

      expect(await Promise.all([scan, once(server, 'exit')])).toMatchObject([
        { status: 200 },
        [0, null],
      ]);
    });
  },
);
