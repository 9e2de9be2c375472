import type { Nutrient } from '@lovage/shared';
import { workerData } from 'piscina';
import type { ScanOutcome, WorkerSettings } from './label-reader';
import { loadModels } from './ocr/models';
import { decodeJpeg, type Picture } from './ocr/picture';
import { readText } from './ocr/read-text';
import { parseLabel } from './parser/parse-label';

const { threads }: WorkerSettings = workerData;
const models = await loadModels(threads);

export async function scanPhoto(jpeg: Uint8Array): Promise<ScanOutcome> {
  const photo = await decodeJpeg(jpeg).catch(() => undefined);
  if (!photo) return 'damaged-photo';

  const outcome = await readLabel(photo, 0);
  if (typeof outcome === 'string' || hasAmounts(outcome)) return outcome;

  // Small bottles often print the panel at a right angle to their other text.
  const across = await readLabel(photo, 90);
  return typeof across !== 'string' && hasAmounts(across) ? across : outcome;
}

async function readLabel(
  photo: Picture,
  direction: 0 | 90,
): Promise<ScanOutcome> {
  const lines = await readText(models, photo, direction);
  return lines === 'too-much-text' ? lines : parseLabel(lines);
}

function hasAmounts(nutrients: Nutrient[]): boolean {
  return nutrients.some(({ amount }) => amount !== null);
}
