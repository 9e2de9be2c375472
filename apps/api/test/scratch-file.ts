import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes a file that lasts for the current test, and gives its path. */
export async function writeScratchFile(
  name: string,
  content: string | Buffer,
): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'lovage-'));
  onTestFinished(() => rm(folder, { recursive: true }));

  const path = join(folder, name);
  await writeFile(path, content);
  return path;
}
