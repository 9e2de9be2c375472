import type { TextLine } from '../src/modules/label-scan/text-line';

const letterWidth = 12;
const lineHeight = 30;

/**
 * The lines that text reading would give for a label typed as plain text. Two spaces or more set
 * off a column. `sag` moves the print down by some pixels at each `x`, as a bottle does.
 */
export function typeset(
  label: string,
  sag: (x: number) => number = () => 0,
): TextLine[] {
  return label.split('\n').flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => {
      const left = index * letterWidth;
      const right = left + text.length * letterWidth;
      return {
        left,
        right,
        height: lineHeight,
        path: [left, (left + right) / 2, right].map((x) => ({
          x,
          y: rowIndex * lineHeight + sag(x),
        })),
        glyphs: [...text].map((character, place) => ({
          character,
          x: left + (place + 0.5) * letterWidth,
          confidence: 1,
        })),
      };
    }),
  );
}
