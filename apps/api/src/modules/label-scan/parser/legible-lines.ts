import { mean } from '../../../statistics';
import type { Glyph, TextLine } from '../text-line';

const minLineConfidence = 0.65;

const plainForms: Record<string, string> = {
  '（': '(',
  '[': '(',
  '{': '(',
  '【': '(',
  '）': ')',
  ']': ')',
  '}': ')',
  '】': ')',
  '，': ',',
  '：': ':',
  '；': ';',
  '％': '%',
};

/** Drops smudges that were read as text, and evens out punctuation and spaces. */
export function legibleLines(lines: TextLine[]): TextLine[] {
  return lines
    .filter(({ glyphs }) => confidenceOf(glyphs) >= minLineConfidence)
    .map((line) => ({ ...line, glyphs: tidy(line.glyphs) }));
}

export function confidenceOf(glyphs: Glyph[]): number {
  return mean(glyphs.filter(isInk).map(({ confidence }) => confidence));
}

function tidy(glyphs: Glyph[]): Glyph[] {
  return glyphs
    .slice(0, glyphs.findLastIndex(isInk) + 1)
    .filter((glyph, index) => isInk(glyph) || isInk(glyphs[index - 1]))
    .map((glyph) => ({
      ...glyph,
      character: plainForms[glyph.character] ?? glyph.character,
    }));
}

function isInk(glyph: Glyph | undefined): boolean {
  return glyph !== undefined && glyph.character !== ' ';
}
