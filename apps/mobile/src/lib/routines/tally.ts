import type { Ticked } from './checklist';

export interface Tally {
  done: number;
  total: number;
  /** The names of those not done. */
  left: string[];
}

export function tally(checklist: Ticked<{ name: string }>[]): Tally {
  const left = checklist
    .filter(({ isDone }) => !isDone)
    .map(({ name }) => name);
  return {
    done: checklist.length - left.length,
    total: checklist.length,
    left,
  };
}
