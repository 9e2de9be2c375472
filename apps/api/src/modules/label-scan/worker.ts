import { workerData } from 'piscina';
import { loadDetector } from './ocr/detect';
import { findLines, type Cutout } from './ocr/find-lines';
import { decodeJpeg } from './ocr/picture';
import { recognize } from './ocr/recognize';
import { moveRight, type TextLine } from './text-line';

export { parseLabel } from './parser/parse-label';

const { threads }: { threads: number } = workerData;
const detector = await loadDetector(threads);

export async function cutOutLines({
  jpeg,
  direction,
}: {
  jpeg: Uint8Array;
  direction: 0 | 90;
}): Promise<Cutout[] | 'damaged-photo' | 'too-much-text'> {
  const photo = await decodeJpeg(jpeg).catch(() => undefined);
  return photo ? findLines(detector, photo, direction) : 'damaged-photo';
}

export async function readLine({ strip, picture }: Cutout): Promise<TextLine> {
  return { ...strip, glyphs: moveRight(await recognize(picture), strip.left) };
}
