import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createTestDatabase } from '../../test/support/test-database';
import { storeEntry } from '../../test/support/tracking';
import {
  chartedEntries,
  chartedSymptoms,
  earlierSymptomNames,
  entryHistory,
  findEntry,
  logWater,
  waterTotalOn,
} from './log-entries';

let db;

beforeEach(async () => {
  db = await createTestDatabase();
});
afterEach(() => void vi.unstubAllEnvs());

it.each([
  ['23:30', 'America/Los_Angeles', 'Asia/Tokyo', '2027-01-08T07:30Z'],
  ['00:30', 'Asia/Tokyo', 'America/Los_Angeles', '2027-01-06T15:30Z'],
])(
  'keeps water at %s in %s on its local day after a flight to %s',
  (time, from, to, moment) => {
    vi.stubEnv('TZ', from);
    const id = logWater(db, 250, new Date(moment));
    vi.stubEnv('TZ', to);

    expect(findEntry(db, id)).toMatchObject({ date: '2027-01-07', time });
    expect(waterTotalOn(db, '2027-01-07')).toBe(250);
  },
);

it('totals only the water of the day asked for', () => {
  logWater(db, 250, new Date('2027-01-07T08:00'));
  logWater(db, 500, new Date('2027-01-07T09:00'));
  logWater(db, 330, new Date('2027-01-06T09:00'));
  storeEntry(db, 'glucose', '2027-01-07T09:00', { value: 90 });

  expect(waterTotalOn(db, '2027-01-07')).toBe(750);
  expect(waterTotalOn(db, '2027-01-08')).toBe(0);
});

it.each([
  ['glucose', [90, 101], 95.5],
  ['sleep', [7, 0.5], 7.5],
  ['water', [250, 500], 750],
  ['win', [null, null], 2],
])('charts a day’s %s entries %j as %d', (type, values, charted) => {
  for (const value of values)
    storeEntry(db, type, '2027-01-07T08:00', { value });

  expect(chartedEntries(db, type, '2027-01-07')).toEqual([
    { date: '2027-01-07', value: charted },
  ]);
});

it('charts each symptom’s highest severity, the latest symptom first', () => {
  storeEntry(db, 'symptom', '2027-01-07T08:00', { text: 'Bloating', value: 6 });
  storeEntry(db, 'symptom', '2027-01-07T09:00', { text: 'Bloating', value: 2 });
  storeEntry(db, 'symptom', '2027-01-07T10:00', { text: 'Headache', value: 0 });

  expect(chartedSymptoms(db, '2027-01-07')).toMatchObject([
    { name: 'Headache', value: 0 },
    { name: 'Bloating', value: 6 },
  ]);
});

it('offers each earlier symptom once, the latest first', () => {
  storeEntry(db, 'symptom', '2025-01-07T08:00', { text: 'Headache', value: 1 });
  storeEntry(db, 'symptom', '2026-01-07T08:00', { text: 'Bloating', value: 1 });
  storeEntry(db, 'symptom', '2027-01-07T08:00', { text: 'Headache', value: 1 });

  expect(earlierSymptomNames(db)).toEqual(['Headache', 'Bloating']);
});

it('pages the history by date, not by the order of entry', () => {
  for (const day of ['06', '07', '05'])
    logWater(db, 250, new Date(`2027-01-${day}T08:00`));

  expect(entryHistory(db, 'water', 2)).toMatchObject({
    days: [{ date: '2027-01-07' }, { date: '2027-01-06' }],
    hasMore: true,
  });
  expect(entryHistory(db, 'water', 3).hasMore).toBe(false);
});
