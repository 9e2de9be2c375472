import type { Nutrient } from '@lovage/shared';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';
import type { Settings } from '../../settings';

/** A label's rows, or the reason why the photo was not read. */
export type ScanOutcome =
  Nutrient[] | 'busy' | 'damaged-photo' | 'too-much-text';

export interface LabelReader {
  read(jpeg: Uint8Array): Promise<ScanOutcome>;
  close(): Promise<void>;
}

export interface WorkerSettings {
  threads: number;
}

/** Reads labels on worker threads, since a scan takes seconds. The pool replaces a worker that dies. */
export async function startLabelReader(
  { SCAN_WORKERS, SCAN_THREADS, SCAN_QUEUE }: Settings,
  logger: Logger,
  worker = new URL('worker-entry.js', import.meta.url),
): Promise<LabelReader> {
  const pool = new Piscina<Uint8Array, ScanOutcome>({
    filename: worker.href,
    minThreads: SCAN_WORKERS,
    maxThreads: SCAN_WORKERS,
    workerData: { threads: SCAN_THREADS } satisfies WorkerSettings,
  });
  pool.on('error', (error) =>
    logger.error({ err: error }, 'A scan worker failed'),
  );

  // An empty photo each waits for the workers' models. Closing while they load aborts the process.
  await Promise.all(pool.threads.map(() => pool.run(new Uint8Array())));

  let openScans = 0;

  return {
    async read(jpeg) {
      if (openScans >= SCAN_WORKERS + SCAN_QUEUE) return 'busy';

      openScans += 1;
      try {
        return await pool.run(jpeg);
      } finally {
        openScans -= 1;
      }
    },
    close: () => pool.close(),
  };
}
