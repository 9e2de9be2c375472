import type { Database } from '@/db/database';
import { journalEntries, labResults } from '@/db/schema';
import { shiftDay, type Day } from '@/lib/time/days';

const glucose = {
  test: 'Fasting glucose',
  unit: 'mg/dL',
  refLow: 70,
  refHigh: 99,
};
const crp = { test: 'CRP', unit: 'mg/L', refHigh: 5 };
const vitaminD = { test: 'Vitamin D', unit: 'ng/mL', refLow: 30 };

export function fillNotebook(db: Database, today: Day): void {
  const daysAgo = (days: number): Day => shiftDay(today, -days);

  db.insert(labResults)
    .values([
      { ...crp, value: 4.2, date: daysAgo(180) },
      { ...glucose, value: 90, date: daysAgo(180) },
      { ...crp, value: 2.9, date: daysAgo(92) },
      { ...glucose, value: 95, date: daysAgo(92) },
      { ...vitaminD, value: 27, date: daysAgo(6) },
      { ...crp, value: 1.8, date: daysAgo(6) },
      { ...glucose, value: 102, date: daysAgo(6) },
    ])
    .run();

  db.insert(journalEntries)
    .values([
      {
        kind: 'daily',
        date: daysAgo(4),
        gratitude: 'Sam brought soup over without being asked.',
        body: '',
      },
      {
        kind: 'dream',
        date: daysAgo(2),
        body: 'I was on a slow train through a forest, and every station was my old kitchen.',
      },
      {
        kind: 'daily',
        date: daysAgo(1),
        gratitude: 'A long walk before it got dark.',
        reflection: 'Cooking double on Sunday made the week much easier.',
        body: '',
      },
    ])
    .run();
}
