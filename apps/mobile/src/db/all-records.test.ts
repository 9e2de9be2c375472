import { getTableColumns } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readExportFile, writeExportFile } from '@/lib/backup/export-file';
import { everyRecord } from '../../test/support/every-record';
import { withPhoneDriver } from '../../test/support/phone-driver';
import { openSqlite } from '../../test/support/test-database';
import {
  deleteAllRecords,
  eraseDeletedRecords,
  readAllRecords,
  replaceAllRecords,
} from './all-records';
import { tableNames } from './database';
import { deleteJournalEntry, saveJournalEntry } from './journal-entries';
import * as tables from './schema';
import { readSettings } from './settings';
import { openStorage } from './storage';

async function filledStorage(changes = {}) {
  const { sqlite } = await openSqlite();
  const storage = await openStorage(withPhoneDriver(sqlite));
  const replace = (records) =>
    storage.write((db) => replaceAllRecords(db, records));
  replace({ ...everyRecord(), ...changes });
  return { ...storage, sqlite, replace };
}

describe('export and restore', () => {
  it.each(tableNames)('are tested with every column of %s', (name) => {
    const columns = Object.keys(getTableColumns(tables[name]));

    expect(Object.keys(everyRecord()[name][0]).sort()).toEqual(columns.sort());
  });

  it('give back every table whole after deleting all', async () => {
    const { db, write, replace } = await filledStorage();
    const file = writeExportFile(readAllRecords(db), 'Notice.', new Date());
    write(deleteAllRecords);
    replace(readExportFile(file).tables);

    expect(readAllRecords(db)).toEqual(everyRecord());
  });

  it('keep every digit of a number', async () => {
    const quantities = [
      ...fc.sample(fc.double({ min: 1e-12, max: 1e12, noNaN: true }), {
        numRuns: 5000,
        seed: 1,
      }),
      ...Array.from({ length: 5000 }, (_, index) => index / 1000),
    ];
    const [item] = everyRecord().pantryItems;
    const pantryItems = quantities.map((qty, index) => ({
      ...item,
      id: index + 1,
      qty,
    }));
    const { db } = await filledStorage({ pantryItems });

    expect(readAllRecords(db).pantryItems.map(({ qty }) => qty)).toEqual(
      quantities,
    );
  });

  it('leave none of the earlier records', async () => {
    const { db, replace } = await filledStorage();
    replace({ ...everyRecord(), labResults: [] });

    expect(readAllRecords(db).labResults).toEqual([]);
  });

  it('point no supplement at a photo', async () => {
    const supplements = [
      { ...everyRecord().supplements[0], photoUri: 'label-1.jpg' },
    ];
    const { db } = await filledStorage({ supplements });

    expect(readAllRecords(db).supplements).toMatchObject([{ photoUri: null }]);
  });

  it('keep the earlier records when the restore fails at its very end', async () => {
    const { db, replace } = await filledStorage();
    const orphaned = { ...everyRecord(), habits: [], labResults: [] };

    expect(() => replace(orphaned)).toThrow();
    expect(readAllRecords(db)).toEqual(everyRecord());
  });
});

describe('deleting all', () => {
  it('empties every table', async () => {
    const { db, write } = await filledStorage();
    write(deleteAllRecords);

    expect(Object.values(readAllRecords(db)).flat()).toEqual([]);
  });

  it('forgets how many records there were', async () => {
    const { sqlite, write } = await filledStorage();
    write(deleteAllRecords);

    expect(sqlite.exec('SELECT * FROM sqlite_sequence')).toEqual([]);
  });

  it.each(['Zoë', '2027-01-07', 'deleted long ago'])(
    'leaves no "%s" in the bytes of the file',
    async (text) => {
      const { db, sqlite, write } = await filledStorage();
      const [entry] = everyRecord().journalEntries;
      saveJournalEntry(
        db,
        { ...entry, body: 'deleted long ago'.repeat(2000) },
        9,
      );
      deleteJournalEntry(db, 9);
      readSettings(db);

      write(deleteAllRecords);
      eraseDeletedRecords(db);

      expect(Buffer.from(sqlite.export()).includes(text)).toBe(false);
    },
  );

  it('leaves no deleted row readable even before the file is rewritten', async () => {
    const { sqlite, write } = await filledStorage();
    write(deleteAllRecords);

    expect(Buffer.from(sqlite.export()).includes('Zoë')).toBe(false);
  });

  it('still announces the writes that follow', async () => {
    const { db, write, replace, versionOf } = await filledStorage();
    write(deleteAllRecords);
    eraseDeletedRecords(db);
    const before = versionOf(['labResults']);
    replace(everyRecord());

    expect(versionOf(['labResults'])).toBeGreaterThan(before);
  });
});
