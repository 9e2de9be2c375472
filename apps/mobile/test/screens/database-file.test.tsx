import { screen } from 'expo-router/testing-library';
import { replaceAllRecords } from '@/db/all-records';
import { openStorage } from '@/db/storage';
import { readExportFile, writeExportFile } from '@/lib/backup/export-file';
import { everyRecord } from '../support/every-record';
import { launch } from '../support/launch';
import { withPhoneDriver } from '../support/phone-driver';
import { openSqlite } from '../support/test-database';
import { answer, tap } from '../support/user';

const failure = 'Lovage can’t open your records';

async function filledFile(change = '') {
  const { sqlite, db } = await openSqlite();
  const { write } = await openStorage(db);
  write((transaction) => replaceAllRecords(transaction, everyRecord()));
  sqlite.run(change);
  return Buffer.from(sqlite.export());
}

/** Given a Buffer, sql.js writes to it in place, as to a file. */
async function launchOn(file: Buffer) {
  const { sqlite } = await openSqlite(file);
  return launch('/', {
    given: (services) =>
      (services.openDatabase = async () => withPhoneDriver(sqlite)),
  });
}

it.each([
  ['is no database', async () => Buffer.alloc(8192, 'not SQLite')],
  ['is cut off', async () => (await filledFile()).subarray(0, 10_000)],
  [
    'fails in the middle of a migration',
    () => filledFile('DELETE FROM __drizzle_migrations; DROP TABLE cookTimers'),
  ],
])('says so and changes no byte of a file that %s', async (_, makeFile) => {
  const file = await makeFile();
  const before = Buffer.from(file);
  await launchOn(file);

  expect(screen.getByText(failure)).toBeVisible();
  expect(file.equals(before)).toBe(true);
});

it('opens the records on another try', async () => {
  await launch('/', {
    given: (phone) =>
      jest
        .spyOn(phone, 'openDatabase')
        .mockRejectedValueOnce(new Error('Locked')),
  });
  await tap('Try again');

  expect(screen).toHaveSegments(['(main)', '(tabs)']);
});

it('leaves no writing in the file after deleting all data', async () => {
  const file = await filledFile();
  const phone = await launchOn(file);
  expect(file.includes('Zoë')).toBe(true);
  await tap('Settings');
  await tap(/^Delete all data/);
  await answer(phone, 'Delete everything');

  expect(file.includes('Zoë')).toBe(false);
});

/** The strangest records that a restore accepts. */
function strangeRecords() {
  const records = everyRecord();
  const strangeness = {
    favorites: { recipeId: 'constructor' },
    cookTimers: { recipeId: 'retired-recipe', step: 99, pausedAt: null },
    planSlots: { recipeId: 'constructor', takenFromPantry: false },
    pantryItems: { canonicalKey: '__proto__', qty: 1e12 },
    shoppingItems: { canonicalKey: 'retired-food', qty: 0 },
    logEntries: { date: '0000-01-01', unit: 'bushel' },
    supplementDoses: { date: '0000-01-01' },
    habits: { createdAt: '2199-12-31T00:00:00Z' },
    pastHabitSchedules: { lastDate: '2199-12-31' },
    habitChecks: { date: '1900-01-01' },
    labResults: { date: '9999-12-31', value: 5e-324, unit: '' },
    journalEntries: { date: '0000-01-31' },
    workoutLogs: { sessionId: 'constructor', date: '9999-12-31' },
  };
  for (const [table, changes] of Object.entries(strangeness))
    Object.assign(records[table][0], changes);

  return readExportFile(writeExportFile(records, '', new Date())).tables;
}

it.each([
  '/',
  '/recipes',
  '/recipe/chicken-spinach-frittata',
  '/planner',
  '/pantry',
  '/pantry/2',
  '/shopping',
  '/shopping/1',
  '/track',
  '/log/symptom',
  '/log/symptom/1',
  '/supplements',
  '/supplements/7',
  '/habits',
  '/habits/3',
  '/labs/report',
  '/labs/1',
  '/journal',
  '/journal/1',
  '/workouts',
])(
  'shows %s with the strangest records that a restore accepts',
  async (url) => {
    await launch(url, {
      given: ({ db }) =>
        db.transaction((transaction) =>
          replaceAllRecords(transaction, strangeRecords()),
        ),
    });

    expect(
      screen.queryByText(
        /^(Something went wrong|This is no longer here)$|NaN|undefined/,
      ),
    ).toBeNull();
  },
);
