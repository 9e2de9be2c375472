export interface Point {
  x: number;
  y: number;
}

/** Where a line of print lies on an upright picture. On a bottle it is curved. */
export interface Strip {
  left: number;
  right: number;
  height: number;
  /** Points along the middle of the print, from left to right. */
  path: Point[];
}

export interface Glyph {
  character: string;
  x: number;
  /** From 0 to 1. */
  confidence: number;
}

/** What text reading hands to the parser. */
export interface TextLine extends Strip {
  glyphs: Glyph[];
}

export function textOf(glyphs: Glyph[]): string {
  return glyphs.map(({ character }) => character).join('');
}

export function moveRight(glyphs: Glyph[], distance: number): Glyph[] {
  return glyphs.map((glyph) => ({ ...glyph, x: glyph.x + distance }));
}

/** The middle of the strip at `x`. Past its path's ends the strip runs straight on. */
export function middleAt({ path }: Strip, x: number): number {
  const index = Math.max(
    0,
    path.slice(0, -1).findLastIndex((point) => point.x <= x),
  );
  const [from, to] = path.slice(index, index + 2);
  if (!from || !to) return from?.y ?? 0;
  return from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x);
}
