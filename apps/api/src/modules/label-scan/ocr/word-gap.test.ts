import { expect, it } from 'vitest';
import { findWordGap } from './word-gap';

/** A line 12 pixels high, with a dot of ink in the top row for each "#". */
function drawLine(columns: string) {
  const pixels = new Uint8Array(columns.length * 12 * 3);
  for (const { index } of columns.matchAll(/#/g))
    pixels.fill(255, index * 3, index * 3 + 3);
  return { pixels, width: columns.length, height: 12 };
}

it('cuts between words and not between letters', () => {
  expect(findWordGap(drawLine('## ## ## ##  ## ## ##'))).toBe(12);
});

it('passes over a wider space near the end of the line', () => {
  expect(findWordGap(drawLine('#    ## ## ##  ## ## ## ##'))).toBe(14);
});
