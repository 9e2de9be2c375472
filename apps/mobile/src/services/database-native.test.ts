import { beforeEach, expect, it, vi } from 'vitest';
import {
  deleteAllRecords,
  eraseDeletedRecords,
  readAllRecords,
  replaceAllRecords,
} from '@/db/all-records';
import { readSettings } from '@/db/settings';
import { openStorage } from '@/db/storage';
import { everyRecord } from '../../test/support/every-record';
import { withPhoneDriver } from '../../test/support/phone-driver';
import { openSqlite } from '../../test/support/test-database';

const openDatabaseSync = vi.hoisted(() => vi.fn());
vi.mock('expo-sqlite', () => ({ openDatabaseSync }));

let sqlite;
let openNativeDatabase;

beforeEach(async () => {
  vi.resetModules();
  ({ openNativeDatabase } = await import('./database-native'));
  ({ sqlite } = await openSqlite());
  openDatabaseSync.mockReset().mockReturnValue(withPhoneDriver(sqlite).$client);
});

it('opens the file once, however often the app is mounted', async () => {
  await openNativeDatabase();
  await openNativeDatabase();

  expect(openDatabaseSync).toHaveBeenCalledOnce();
});

it('tries again after a failure to open', async () => {
  openDatabaseSync.mockImplementationOnce(() => {
    throw new Error('The disk is full.');
  });

  await expect(openNativeDatabase()).rejects.toThrow('The disk is full.');
  await expect(openNativeDatabase()).resolves.toBeDefined();
});

it('prepares a repeated query once', async () => {
  const { db } = await openStorage(await openNativeDatabase());
  const prepare = vi.spyOn(sqlite, 'prepare');
  readSettings(db);
  readSettings(db);

  expect(prepare).toHaveBeenCalledOnce();
});

it('restores a second time with the statements of the first', async () => {
  const { db, write } = await openStorage(await openNativeDatabase());
  const restore = () => write((db) => replaceAllRecords(db, everyRecord()));
  restore();
  write(deleteAllRecords);
  eraseDeletedRecords(db);
  restore();

  expect(readAllRecords(db)).toEqual(everyRecord());
});
