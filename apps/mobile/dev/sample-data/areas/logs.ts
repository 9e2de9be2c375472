import type { Database } from '@/db/database';
import { saveEntry } from '@/db/log-entries';
import { blankEntry, type EntryType, type NewEntry } from '@/lib/logs/entry';
import { momentOf, shiftDay, type ClockTime, type Day } from '@/lib/time/days';

const drinks = [
  { time: '07:10', value: 500 },
  { time: '08:05', value: 250 },
  { time: '08:50', value: 500 },
  { time: '12:40', value: 250 },
  { time: '15:15', value: 330 },
  { time: '18:30', value: 250 },
  { time: '20:45', value: 250 },
];

const wins = [
  'Cooked lunch for the whole week',
  'Had herbal tea instead of dessert',
  'Found something I could order at the Thai place',
  'Walked to work',
  'In bed before eleven',
  'The kids asked for the frittata again',
  'Brought my own snacks to the movies',
];

/** From 0 to 1. It looks random but is the same on every run, so screenshots don't change. */
function scatter(daysAgo: number, seed: number): number {
  return Math.abs(Math.sin(daysAgo * 7.3 + seed) * 1000) % 1;
}

function entriesOf(day: Day, daysAgo: number): NewEntry[] {
  const upTo = (most: number, seed: number): number =>
    Math.round(scatter(daysAgo, seed) * most);
  const entry = (
    type: EntryType,
    time: ClockTime,
    values: Partial<NewEntry>,
  ): NewEntry => ({
    ...blankEntry(type, momentOf(day, time)),
    ...values,
  });

  const entries = drinks
    .slice(0, daysAgo === 0 ? 3 : 4 + upTo(3, 7))
    .map(({ time, value }) => entry('water', time, { value }));

  if (daysAgo % 11 !== 4)
    entries.push(
      entry('sleep', '07:00', {
        value: 6 + upTo(5, 2) / 2,
        quality: 2 + upTo(3, 2),
      }),
    );
  if (daysAgo % 8 !== 3)
    entries.push(entry('glucose', '07:20', { value: 86 + upTo(18, 3) }));
  if (daysAgo === 0) return entries;

  if (daysAgo % 9 !== 5)
    entries.push(
      entry('symptom', '19:30', { text: 'Bloating', value: 2 + upTo(4, 4) }),
    );
  if (daysAgo % 3 === 2)
    entries.push(
      entry('symptom', '15:00', { text: 'Tiredness', value: 2 + upTo(5, 5) }),
    );
  if (daysAgo % 13 === 3)
    entries.push(
      entry('symptom', '11:15', { text: 'Headache', value: 3 + upTo(3, 6) }),
    );
  if (daysAgo % 4 !== 3)
    entries.push(
      entry('win', '21:10', { text: wins[daysAgo % wins.length] ?? null }),
    );
  return entries;
}

export function fillLogs(db: Database, today: Day): void {
  for (let daysAgo = 89; daysAgo >= 0; daysAgo--) {
    for (const entry of entriesOf(shiftDay(today, -daysAgo), daysAgo))
      saveEntry(db, entry);
  }
}
