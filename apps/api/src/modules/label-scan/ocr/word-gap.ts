import { sum } from '../../../statistics';
import type { Picture } from './picture';

/** The blankest place in the middle half of a line, which is a space between two words. */
export function findWordGap(line: Picture): number {
  const contrasts = Array.from({ length: line.width }, (_, x) =>
    contrastAt(line, x),
  );
  const halfSpace = Math.ceil(line.height / 12);

  let best = { x: 0, ink: Infinity };
  for (let x = Math.ceil(line.width / 4); x < (line.width * 3) / 4; x++) {
    const ink = sum(contrasts.slice(x - halfSpace, x + halfSpace));
    if (ink < best.ink) best = { x, ink };
  }
  return best.x;
}

/** The difference between the lightest and the darkest pixel of a column, judged by their green. */
function contrastAt({ pixels, width, height }: Picture, x: number): number {
  let [lightest, darkest] = [0, 255];
  for (let y = 0; y < height; y++) {
    const green = pixels[(y * width + x) * 3 + 1] ?? 0;
    lightest = Math.max(lightest, green);
    darkest = Math.min(darkest, green);
  }
  return lightest - darkest;
}
