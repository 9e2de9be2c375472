import { beforeEach, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/support/test-database';
import { aSupplement } from '../../test/support/tracking';
import { supplementDoses } from './schema';
import {
  addSupplement,
  markDose,
  supplementHistory,
  supplementsDueOn,
  unmarkDose,
  updateSupplement,
} from './supplements';
import { chartedTicks } from './ticks';

const thursday = '2027-01-07';
const morning = new Date('2027-01-07T08:00Z');
let db;

beforeEach(async () => {
  db = await createTestDatabase();
});

it('lists what is due on a day by time, with whether it is taken', () => {
  addSupplement(db, aSupplement({ name: 'Magnesium', time: '21:00' }));
  addSupplement(db, aSupplement({ name: 'Zinc', days: [1] }));
  markDose(
    db,
    addSupplement(db, aSupplement({ name: 'Iron' })),
    thursday,
    morning,
  );

  expect(supplementsDueOn(db, thursday)).toMatchObject([
    { name: 'Iron', isDone: true },
    { name: 'Magnesium', isDone: false },
  ]);
});

it('keeps the first dose when a day is marked twice', () => {
  const id = addSupplement(db, aSupplement());
  markDose(db, id, thursday, morning);
  markDose(db, id, thursday, new Date('2027-01-07T12:00Z'));

  expect(db.select().from(supplementDoses).all()).toMatchObject([
    { takenAt: '2027-01-07T08:00:00.000Z' },
  ]);
});

it('unmarks one day and leaves the others', () => {
  const id = addSupplement(db, aSupplement());
  markDose(db, id, '2027-01-06', morning);
  markDose(db, id, thursday, morning);
  unmarkDose(db, id, thursday);

  expect(chartedTicks(db, 'supplementDoses', thursday)).toEqual([
    { date: '2027-01-06', value: 1 },
  ]);
});

it('keeps a dose in the history after its weekday is dropped', () => {
  const id = addSupplement(db, aSupplement());
  markDose(db, id, '2027-01-06', morning);
  updateSupplement(db, id, aSupplement({ days: [0] }));

  expect(supplementHistory(db, thursday, 3)).toMatchObject([
    { date: '2027-01-06', items: [{ isDone: true }] },
  ]);
});
