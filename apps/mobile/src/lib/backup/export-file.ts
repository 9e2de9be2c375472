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
  version: z.literal(version),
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
    return faultOfBrokenJson(json);
  }

  const header = headerSchema.safeParse(file).data;
  if (!header) return 'foreign';
  if (typeof header.version === 'number' && header.version > version)
    return 'newer';

  const backup = backupSchema.safeParse(file).data;
  return backup && isConsistent(backup.tables) ? backup : 'damaged';
}

/** An export names its format first, and ends by closing its last table. */
function faultOfBrokenJson(json: string): FileFault {
  const isOurs =
    json.slice(0, 100).includes(format) ||
    JSON.stringify({ format }).startsWith(json);

  if (!isOurs) return 'foreign';
  return /]\s*}\s*}$/.test(json.slice(-100)) ? 'damaged' : 'cutOff';
}
