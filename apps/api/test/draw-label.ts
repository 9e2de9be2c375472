import { createRequire } from 'node:module';
import sharp, { type OverlayOptions } from 'sharp';

const fontfile = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
);
const width = 900;
const margin = 40;
const rowHeight = 48;
const columnLefts = [margin, 560, 760];

/** Draws a label as a JPEG. A row is up to three cells, such as `['Zinc', '15 mg', '136%']`. */
export async function drawLabel(
  rows: string[][],
  { degrees = 0 } = {},
): Promise<Buffer> {
  const cells = rows.flatMap((row, rowIndex) =>
    row.map((text, column): OverlayOptions => ({
      input: {
        text: {
          text: escapeMarkup(text),
          font: 'Inter 28',
          fontfile,
          rgba: true,
        },
      },
      left: columnLefts[column] ?? margin,
      top: margin + rowIndex * rowHeight,
    })),
  );
  const height = 2 * margin + rows.length * rowHeight;
  const level = await sharp({
    create: { width, height, channels: 3, background: 'white' },
  })
    .composite(cells)
    .png()
    .toBuffer();
  return sharp(level)
    .rotate(degrees, { background: 'white' })
    .jpeg()
    .toBuffer();
}

function escapeMarkup(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}
