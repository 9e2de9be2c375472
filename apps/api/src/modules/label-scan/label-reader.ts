import type { Logger } from 'pino';
import type { Settings } from '../../settings';
import { scanPhoto, type ScanOutcome } from './scan-photo';
import { startWorkerPool } from './worker-pool';

export interface LabelReader {
  read(jpeg: Uint8Array): Promise<ScanOutcome>;
  close(): Promise<void>;
}

/** Reads one label at a time on worker threads, since a scan takes seconds. */
export async function startLabelReader(
  { SCAN_THREADS, SCAN_QUEUE }: Settings,
  logger: Logger,
  worker = new URL('worker-entry.js', import.meta.url),
): Promise<LabelReader> {
  const options = { worker, threads: SCAN_THREADS, logger };
  const [forPhotos, forLines] = await Promise.all([
    startWorkerPool(1, options),
    startWorkerPool(SCAN_THREADS, options),
  ]);
  const openScans = new Set<Promise<ScanOutcome>>();

  return {
    async read(jpeg) {
      if (openScans.size > SCAN_QUEUE) return 'busy';

      const scan = Promise.allSettled(openScans).then(() =>
        scanPhoto({ forPhotos, forLines }, jpeg),
      );
      openScans.add(scan);
      return scan.finally(() => openScans.delete(scan));
    },
    async close() {
      await Promise.allSettled(openScans);
      await Promise.all([forPhotos.close(), forLines.close()]);
    },
  };
}
