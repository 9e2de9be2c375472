import { expect, it, vi } from 'vitest';
import { everyRecord } from '../../test/support/every-record';
import { withPhoneDriver } from '../../test/support/phone-driver';
import { openSqlite } from '../../test/support/test-database';
import { habitChecks, habits } from './schema';
import { openStorage } from './storage';

async function open(file?: Uint8Array) {
  const { sqlite } = await openSqlite(file);
  return { sqlite, ...(await openStorage(withPhoneDriver(sqlite))) };
}

function addCheckedHabit(db) {
  db.insert(habits).values(everyRecord().habits).run();
  db.insert(habitChecks).values({ habitId: 3, date: '2027-01-07' }).run();
}

function failMidway(db) {
  addCheckedHabit(db);
  db.insert(habitChecks).values({ habitId: 404, date: '2027-01-07' }).run();
}

it('returns what the change returns', async () => {
  const { write } = await open();

  expect(write(() => 7)).toBe(7);
});

it('tells a listener once about a write of several rows', async () => {
  const { write, subscribe } = await open();
  const listener = vi.fn();
  subscribe(listener);
  write(addCheckedHabit);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('stops telling a listener that has unsubscribed', async () => {
  const { write, subscribe } = await open();
  const listener = vi.fn();
  const unsubscribe = subscribe(listener);
  unsubscribe();
  write(addCheckedHabit);

  expect(listener).not.toHaveBeenCalled();
});

it('moves the version of only the tables that changed', async () => {
  const { write, versionOf } = await open();
  write(addCheckedHabit);

  expect([versionOf(['habits']), versionOf(['labResults'])]).toEqual([1, 0]);
});

it('moves the version of a table that changed through a cascade', async () => {
  const { write, versionOf } = await open();
  write(addCheckedHabit);
  write((db) => db.delete(habits).run());

  expect(versionOf(['habitChecks'])).toBe(2);
});

it('leaves none of the rows of a write that fails in the middle', async () => {
  const { db, write } = await open();

  expect(() => write(failMidway)).toThrow('FOREIGN KEY');
  expect(db.select().from(habits).all()).toEqual([]);
  expect(db.select().from(habitChecks).all()).toEqual([]);
});

it('tells nobody about a write that failed', async () => {
  const { write, subscribe } = await open();
  const listener = vi.fn();
  subscribe(listener);

  expect(() => write(failMidway)).toThrow();
  expect(listener).not.toHaveBeenCalled();
});

it('takes the next write after one that failed', async () => {
  const { db, write } = await open();
  expect(() => write(failMidway)).toThrow();
  write(addCheckedHabit);

  expect(db.select().from(habitChecks).all()).toEqual([
    { habitId: 3, date: '2027-01-07' },
  ]);
});

it('finds its records when the file is opened again', async () => {
  const first = await open();
  first.write(addCheckedHabit);
  const { db } = await open(first.sqlite.export());

  expect(db.select().from(habits).all()).toEqual(everyRecord().habits);
});
