import type { Nutrient } from '@lovage/shared';
import type { WorkerPool } from './worker-pool';

/** A label's rows, or the reason why the photo was not read. */
export type ScanOutcome =
  Nutrient[] | 'busy' | 'damaged-photo' | 'too-much-text';

interface Workers {
  /** One worker, since finding print takes most of a scan's memory. */
  forPhotos: WorkerPool;
  /** A worker for each thread, since a line is too little work to share between threads. */
  forLines: WorkerPool;
}

export async function scanPhoto(
  workers: Workers,
  jpeg: Uint8Array,
): Promise<ScanOutcome> {
  const outcome = await readLabel(workers, jpeg, 0);
  if (typeof outcome === 'string' || hasAmounts(outcome)) return outcome;

  // Small bottles often print the panel at a right angle to their other text.
  const across = await readLabel(workers, jpeg, 90);
  return typeof across !== 'string' && hasAmounts(across) ? across : outcome;
}

async function readLabel(
  { forPhotos, forLines }: Workers,
  jpeg: Uint8Array,
  direction: 0 | 90,
): Promise<ScanOutcome> {
  const cutouts = await forPhotos.run('cutOutLines', { jpeg, direction });
  if (typeof cutouts === 'string') return cutouts;

  const lines = await Promise.all(
    cutouts.map((cutout) => forLines.run('readLine', cutout)),
  );
  return forPhotos.run('parseLabel', lines);
}

function hasAmounts(nutrients: Nutrient[]): boolean {
  return nutrients.some(({ amount }) => amount !== null);
}
