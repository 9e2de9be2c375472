import * as z from 'zod/mini';
import { dayOf } from '../time/days';
import { isConsistent } from './consistency';
import { recordsSchema, type Records } from './records';

export const largestExportMegabytes = 50;

export interface Backup {
  exportedAt: string;
  tables: Records;
}

export type FileFault = 'cutOff' | 'foreign' | 'newer' | 'damaged';

const format = 'lovage-export';
const version = 1;

const headerSchema = z.object({
  format: z.literal(format),
  version: z.optional(z.unknown()),
});

const backupSchema = z.object({
  version: z.int().check(z.positive()),
  exportedAt: z.iso.datetime(),
  tables: recordsSchema,
});

export function exportFileName(now: Date): string {
  return `lovage-${dayOf(now)}.json`;
}

export function writeExportFile(
  tables: Record<string, object[]>,
  notice: string,
  now: Date,
): string {
  return JSON.stringify({
    format,
    version,
    exportedAt: now.toISOString(),
    notice,
    tables,
  });
}

export function readExportFile(text: string): Backup | FileFault {
  // This also drops the byte-order mark that some editors add.
  const json = text.trim();
  let file: unknown;
  try {
    file = JSON.parse(json);
  } catch {
    return startsLikeAnExport(json) ? 'cutOff' : 'foreign';
  }

  const header = headerSchema.safeParse(file).data;
  if (!header) return 'foreign';
  if (typeof header.version === 'number' && header.version > version)
    return 'newer';

  const backup = backupSchema.safeParse(file).data;
  return backup && isConsistent(backup.tables) ? backup : 'damaged';
}

/** An export names its format first, though it may be cut off even before that. */
function startsLikeAnExport(json: string): boolean {
  return (
    json.slice(0, 100).includes(format) ||
    JSON.stringify({ format }).startsWith(json)
  );
}
