import type { Supplement } from '@/lib/routines/supplement';
import { dayOf } from '@/lib/time/days';
import type { Database } from './database';
import { markDose, supplementsDueOn } from './supplements';

/** Marks every dose still due on that moment's day, and returns the supplements it marked. */
export function markDueDoses(db: Database, at: Date): Supplement[] {
  const day = dayOf(at);
  const due = supplementsDueOn(db, day).filter(({ isDone }) => !isDone);
  for (const { id } of due) markDose(db, id, day, at);
  return due;
}
