import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { labelScanResponseSchema, type Nutrient } from '@lovage/shared';
import { pino } from 'pino';
import {
  startLabelReader,
  type LabelReader,
} from '../src/modules/label-scan/label-reader';
import { runCommand } from '../src/run-command';
import { readSettings } from '../src/settings';
import { scoreLabel, type LabelScore } from './label-score';

const jpegEnding = /\.jpe?g$/i;

async function scorePhoto(
  reader: LabelReader,
  path: string,
): Promise<LabelScore> {
  const expected = labelScanResponseSchema.parse(
    JSON.parse(await readFile(path.replace(jpegEnding, '.json'), 'utf8')),
  );
  const outcome = await reader.read(await readFile(path));
  return scoreLabel(
    expected.nutrients,
    typeof outcome === 'string' ? [] : outcome,
  );
}

function describeRow({ name, amount, unit }: Nutrient): string {
  return `${name} ${amount} ${unit}`;
}

function share(part: Nutrient[], rest: Nutrient[]): string {
  const total = part.length + rest.length;
  return `${part.length} of ${total} (${((100 * part.length) / (total || 1)).toFixed(1)}%)`;
}

await runCommand(async () => {
  const [folder] = process.argv.slice(2);
  if (!folder) throw new Error('Usage: npm run eval:labels -- FOLDER');
  const photos = (await readdir(folder)).filter((file) =>
    jpegEnding.test(file),
  );
  if (photos.length === 0) throw new Error(`${folder} holds no JPEG.`);

  const reader = await startLabelReader(readSettings(process.env), pino());
  const total: LabelScore = { right: [], missed: [], wrong: [] };
  for (const photo of photos) {
    const { right, missed, wrong } = await scorePhoto(
      reader,
      join(folder, photo),
    );
    console.log(`${photo}: ${share(right, missed)}`);
    for (const row of missed) console.log(`  missed ${describeRow(row)}`);
    for (const row of wrong) console.log(`  wrong  ${describeRow(row)}`);
    total.right.push(...right);
    total.missed.push(...missed);
    total.wrong.push(...wrong);
  }
  await reader.close();

  console.log(
    `\nRows right in name, amount and unit: ${share(total.right, total.missed)}`,
  );
  console.log(
    `Returned amounts that are wrong: ${share(total.wrong, total.right)}`,
  );
});
