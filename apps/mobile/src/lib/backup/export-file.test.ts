import { describe, expect, it } from 'vitest';
import { everyRecord } from '../../../test/support/every-record';
import { exportFileName, readExportFile, writeExportFile } from './export-file';

const exportedAt = '2027-01-07T09:00:00.000Z';

function fileOf(tables = everyRecord()) {
  return writeExportFile(tables, 'Not medical advice.', new Date(exportedAt));
}

it('names the file by the local day', () => {
  expect(exportFileName(new Date('2027-01-07T23:30'))).toBe(
    'lovage-2027-01-07.json',
  );
});

it.each([
  ['as it was written', fileOf()],
  ['with a byte-order mark', `\uFEFF${fileOf()}`],
  [
    'indented, with Windows line ends',
    JSON.stringify(JSON.parse(fileOf()), null, 2).replace(/\n/g, '\r\n'),
  ],
])('reads an export %s', (_, file) => {
  expect(readExportFile(file)).toMatchObject({
    exportedAt,
    tables: everyRecord(),
  });
});

it('calls an export cut off wherever it ends early', () => {
  const file = fileOf();
  const faults = Array.from({ length: file.length }, (_, end) =>
    readExportFile(file.slice(0, end)),
  );

  expect(new Set(faults)).toEqual(new Set(['cutOff']));
});

it.each([
  'date,water\n2027-01-07,250',
  '%PDF-1.7',
  'null',
  '[]',
  '{}',
  '{"format":"other","version":9}',
  '{"entries":[1,',
])('calls %j foreign', (file) => {
  expect(readExportFile(file)).toBe('foreign');
});

it('calls a higher version newer, whatever else it holds', () => {
  expect(readExportFile('{"format":"lovage-export","version":2}')).toBe(
    'newer',
  );
});

describe('an export is damaged', () => {
  it('without its version', () => {
    expect(readExportFile(fileOf().replace('"version":1,', ''))).toBe(
      'damaged',
    );
  });

  it.each([
    ['a missing table', { labResults: undefined }],
    ['an unknown table', { moods: [] }],
    ['no settings', { settings: [] }],
  ])('with %s', (_, changes) => {
    expect(readExportFile(fileOf({ ...everyRecord(), ...changes }))).toBe(
      'damaged',
    );
  });

  it.each(Object.keys(everyRecord()))('with a row of %s twice', (table) => {
    const records = everyRecord();
    records[table].push(records[table][0]);

    expect(readExportFile(fileOf(records))).toBe('damaged');
  });

  it.each(['planSlots', 'supplementDoses'])(
    'with two rows of %s in one place',
    (table) => {
      const records = everyRecord();
      records[table].push({ ...records[table][0], id: 99 });

      expect(readExportFile(fileOf(records))).toBe('damaged');
    },
  );

  it.each([
    ['settings', { lang: 'ko' }],
    ['settings', { phase: 5 }],
    ['settings', { waterGoal_ml: 0 }],
    ['settings', { disclaimerAcceptedAt: 'yesterday' }],
    ['cookTimers', { endsAt: 9e15 }],
    ['planSlots', { servings: 0 }],
    ['planSlots', { servings: 1.3 }],
    ['planSlots', { proteinBoost_g: 15 }],
    ['pantryItems', { qty: -1 }],
    ['pantryItems', { qty: '3' }],
    ['pantryItems', { unit: 'bushel' }],
    ['shoppingItems', { checked: 1 }],
    ['logEntries', { date: '2027-02-29' }],
    ['logEntries', { time: '24:00' }],
    ['logEntries', { type: 'symptom', value: 11 }],
    ['logEntries', { type: 'symptom', text: null }],
    ['logEntries', { type: 'water', value: null }],
    ['supplements', { days: [7] }],
    ['supplements', { days: [1, 1] }],
    ['supplements', { nutrients: [{ name: 'Zinc' }] }],
    ['supplementDoses', { supplementId: 404 }],
    ['habits', { createdAt: '0001-01-01T00:00:00.000Z' }],
    ['pastHabitSchedules', { habitId: 404 }],
    ['habitChecks', { habitId: 404 }],
    ['labResults', { refLow: 5, refHigh: 4 }],
    ['labResults', { id: Number.MAX_SAFE_INTEGER }],
    ['journalEntries', { body: undefined }],
    ['journalEntries', { mood: 'unknown column' }],
  ])('with %s holding %j', (table, changes) => {
    const records = everyRecord();
    Object.assign(records[table][0], changes);

    expect(readExportFile(fileOf(records))).toBe('damaged');
  });
});
