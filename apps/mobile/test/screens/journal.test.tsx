import { sql } from 'drizzle-orm';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { listJournalEntries, saveJournalEntry } from '@/db/journal-entries';
import { daysFrom } from '@/lib/time/days';
import { launch, returnAfter, wait } from '../support/launch';
import { answer, control, pick, tap, type } from '../support/user';

const secondOfJanuary = { now: '2027-01-02T23:58' };
const gratitude = 'Who made your day a little easier, and how?';
const reflection = 'Which part of today felt easiest, and why?';
const dreamField = 'What did you dream?';

const dream = {
  kind: 'dream',
  date: '2027-01-05',
  gratitude: null,
  reflection: null,
  body: 'A slow train.',
};
const withDream = { given: ({ db }) => saveJournalEntry(db, dream) };

async function startDream(options) {
  const phone = await launch('/journal', options);
  await tap('Add a dream');
  await type(dreamField, 'Flying 🌙');
  return phone;
}

it('saves the answers to the day’s two prompts', async () => {
  const { db } = await launch('/journal', secondOfJanuary);
  await tap('Today’s entry');
  await type(gratitude, 'Sam.');
  await type(reflection, 'Lunch.');
  await tap('Save');

  expect(listJournalEntries(db, 9)).toEqual([
    {
      id: 1,
      kind: 'daily',
      date: '2027-01-02',
      gratitude: 'Sam.',
      reflection: 'Lunch.',
      body: '',
    },
  ]);
});

it('asks the questions of the date that is picked', async () => {
  await launch('/journal/new');
  await pick(/^Date/, '2027-01-02T12:00');

  expect(screen.getByLabelText(gratitude)).toBeVisible();
});

it('continues today’s entry rather than starting a second', async () => {
  await launch('/journal', secondOfJanuary);
  await tap('Today’s entry');
  await type(gratitude, 'Sam.');
  await tap('Save');
  await tap('Today’s entry');

  expect(screen.getByLabelText(gratitude)).toHaveDisplayValue('Sam.');
});

it('keeps the question and the answer when midnight passes', async () => {
  const phone = await launch('/journal/new', secondOfJanuary);
  await type(gratitude, 'Sam.');
  await returnAfter(phone, 600);

  expect(screen.getByLabelText(gratitude)).toHaveDisplayValue('Sam.');
});

it('lists a dream after it is saved', async () => {
  await startDream();
  await tap('Save');

  expect(control('Jan 7, 2027, Dream, Flying 🌙')).toBeVisible();
});

it('refuses an entry with nothing written', async () => {
  await launch('/journal/new');
  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Write something to save.',
  );
});

it('edits an entry', async () => {
  const { db } = await launch('/journal', withDream);
  await tap(/A slow train/);
  await type(dreamField, 'A fast train.');
  await tap('Save');

  expect(listJournalEntries(db, 9)).toEqual([
    { ...dream, id: 1, body: 'A fast train.' },
  ]);
});

it('deletes an entry after asking', async () => {
  const phone = await launch('/journal', withDream);
  await tap(/A slow train/);
  await tap('Delete');
  await answer(phone, 'Delete');

  expect(screen.getByText('Nothing written yet')).toBeVisible();
});

it('keeps the writing when leaving is called off', async () => {
  const phone = await startDream();
  await tap('Back');
  await answer(phone, 'Cancel');

  expect(screen.getByLabelText(dreamField)).toHaveDisplayValue('Flying 🌙');
});

it('overwrites nothing when a link to another entry arrives while writing', async () => {
  const { db } = await startDream(withDream);
  await act(async () => router.setParams({ id: '1' }));
  await tap('Save');

  expect(listJournalEntries(db, 9)).toMatchObject([
    { body: 'Flying 🌙' },
    dream,
  ]);
});

it('keeps what was typed and says so when the save fails', async () => {
  const { db } = await startDream();
  db.run(sql`PRAGMA query_only = ON`);
  await tap('Save');

  expect(screen.getByText(/^Couldn’t save that/)).toBeVisible();
  expect(screen.getByLabelText(dreamField)).toHaveDisplayValue('Flying 🌙');
});

it('reaches entries past the first page', async () => {
  await launch('/journal', {
    given({ db }) {
      for (const date of daysFrom('2026-01-01', 51))
        saveJournalEntry(db, { ...dream, date });
    },
  });
  await wait(1);

  expect(screen.getByText('Jan 1, 2026 · Dream')).toBeOnTheScreen();
});
