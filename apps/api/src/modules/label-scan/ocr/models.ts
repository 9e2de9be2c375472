import { Piscina } from 'piscina';
import type { Glyph } from '../text-line';
import { detectMarks, loadDetector, type Mark } from './detect';
import type { Picture } from './picture';

/** PaddleOCR's PP-OCRv4: one model finds print, and the other reads a line of it. */
export interface Models {
  detect(picture: Picture): Promise<Mark[]>;
  recognize(line: Picture): Promise<Glyph[]>;
}

const blankLine: Picture = { pixels: new Uint8Array(3), width: 1, height: 1 };

export async function loadModels(threads: number): Promise<Models> {
  // A line is too little work to share between threads, so each thread reads lines of its own.
  const recognizers = new Piscina<Picture, Glyph[]>({
    filename: new URL('recognize-entry.js', import.meta.url).href,
    minThreads: threads,
    maxThreads: threads,
  });
  const [detector] = await Promise.all([
    loadDetector(threads),
    ...recognizers.threads.map(() => recognizers.run(blankLine)),
  ]);

  return {
    detect: (picture) => detectMarks(detector, picture),
    recognize: (line) => recognizers.run(line),
  };
}
