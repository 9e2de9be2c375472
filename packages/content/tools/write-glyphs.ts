// Writes data/glyphs.json with only the glyphs that data/pictures.json names.
import { writeFileSync } from 'node:fs';
import { icons as fluent } from '@iconify-json/fluent-emoji-high-contrast';
import { icons as lucide } from '@iconify-json/lucide';
import pictures from '../data/pictures.json';

const iconSets: Record<string, typeof lucide> = { fluent, lucide };

function drawGlyph(name: string): string {
  const [setName = '', iconName = ''] = name.split(':');
  const set = iconSets[setName];
  const icon = set?.icons[iconName];
  if (!set || !icon) throw new Error(`There is no glyph named "${name}"`);

  // Fluent's lines are 2 wide on a grid of 32, which is 1.5 on Lucide's 24.
  const body = icon.body.replaceAll('stroke-width="2"', 'stroke-width="1.5"');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${set.width} ${set.height}">${body}</svg>`;
}

const names = Object.values(pictures)
  .map((picture) => picture.glyph)
  .sort();
const glyphs = Object.fromEntries(names.map((name) => [name, drawGlyph(name)]));
writeFileSync(
  new URL('../data/glyphs.json', import.meta.url),
  `${JSON.stringify(glyphs, null, 2)}\n`,
);
