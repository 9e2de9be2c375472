import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { readSettings } from '../../settings';
import { startLabelReader } from './label-reader';

const photo = Buffer.from('photo');

async function startReader() {
  const worker = new URL('../../../test/crashing-worker.js', import.meta.url);
  const reader = await startLabelReader(
    readSettings({ SCAN_QUEUE: '1' }),
    pino({ enabled: false }),
    worker,
  );
  onTestFinished(() => reader.close());
  return reader;
}

it('turns a scan away when the worker and the queue are full', async () => {
  const reader = await startReader();

  expect(
    await Promise.all([
      reader.read(photo),
      reader.read(photo),
      reader.read(photo),
    ]),
  ).toEqual([[], [], 'busy']);
});

it('replaces a worker that crashes', async () => {
  const reader = await startReader();
  await expect(reader.read(Buffer.from('crash'))).rejects.toThrow('exited');

  expect(await reader.read(photo)).toEqual([]);
});
