import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ZodType } from 'zod';
import { faultsIn, type Fault } from './fault';

/** The value is there only when the file is sound enough to work with. */
export interface Reading<T> {
  value?: T;
  faults: Fault[];
}

export function readData<T>(
  dataDir: string,
  file: string,
  schema: ZodType<T>,
): Reading<T> {
  const path = join(dataDir, file);
  if (!existsSync(path)) return { faults: [{ file, message: 'missing file' }] };

  let json: unknown;
  try {
    json = JSON.parse(readFileSync(path, 'utf8'));
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    return { faults: [{ file, message: `invalid JSON: ${error.message}` }] };
  }

  const result = schema.safeParse(json);
  if (result.success) return { value: result.data, faults: [] };
  const messages = result.error.issues.map(
    (issue) => `invalid ${issue.path.join('.') || 'shape'}: ${issue.message}`,
  );
  return { faults: faultsIn(file, messages) };
}

/** The names of a folder's JSON files, in order. */
export function listJsonFiles(dataDir: string, folder: string): string[] {
  const path = join(dataDir, folder);
  if (!existsSync(path)) return [];
  return readdirSync(path)
    .filter((name) => name.endsWith('.json'))
    .sort();
}
