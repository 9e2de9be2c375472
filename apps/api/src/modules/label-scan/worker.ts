import { workerData } from 'piscina';
import type { ScanOutcome, WorkerSettings } from './label-reader';
import { loadModels } from './ocr/models';
import { decodeJpeg } from './ocr/picture';
import { readText } from './ocr/read-text';
import { parseLabel } from './parser/parse-label';

const { threads }: WorkerSettings = workerData;
const models = await loadModels(threads);

export async function scanPhoto(jpeg: Uint8Array): Promise<ScanOutcome> {
  const photo = await decodeJpeg(jpeg).catch(() => undefined);
  if (!photo) return 'damaged-photo';

  const lines = await readText(models, photo);
  return lines === 'too-much-text' ? lines : parseLabel(lines);
}
