import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { readSettings } from '../../settings';
import { startLabelReader } from './label-reader';

const photo = Uint8Array.of(1);

function startReader() {
  const worker = new URL('../../../test/crashing-worker.js', import.meta.url);
  const reader = startLabelReader(
    readSettings({ SCAN_WORKERS: '1', SCAN_QUEUE: '1' }),
    pino({ enabled: false }),
    worker,
  );
  onTestFinished(() => reader.close());
  return reader;
}

it('turns a scan away when the worker and the queue are full', async () => {
  const reader = startReader();

  expect(
    await Promise.all([
      reader.read(photo),
      reader.read(photo),
      reader.read(photo),
    ]),
  ).toEqual([[], [], 'busy']);
});

it('replaces a worker that crashes', async () => {
  const reader = startReader();
  await expect(reader.read(new Uint8Array())).rejects.toThrow('exited');

  expect(await reader.read(photo)).toEqual([]);
});
