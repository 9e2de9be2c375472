import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { readAllRecords, replaceAllRecords } from '@/db/all-records';
import { openStorage } from '@/db/storage';
import { readExportFile } from '@/lib/backup/export-file';
import { createTestDatabase, openSqlite } from '../support/test-database';

/** Each folder holds a database that a release wrote, and its export. Neither is ever edited. */
const releases = readdirSync(__dirname).filter((name) => /^\d/.test(name));

describe.each(releases)('what release %s stored', (release) => {
  const exported = readFileSync(
    join(__dirname, release, 'export.json'),
    'utf8',
  );
  const { tables } = JSON.parse(exported);

  it('opens whole from its database', async () => {
    const { db } = await openSqlite(
      readFileSync(join(__dirname, release, 'lovage.db')),
    );
    await openStorage(db);

    expect(readAllRecords(db)).toMatchObject(tables);
  });

  it('restores whole from its export', async () => {
    const db = await createTestDatabase();
    db.transaction(() =>
      replaceAllRecords(db, readExportFile(exported).tables),
    );

    expect(readAllRecords(db)).toMatchObject(tables);
  });
});
