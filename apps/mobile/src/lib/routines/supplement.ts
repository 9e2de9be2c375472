import type { Nutrient } from '@lovage/shared';
import { dayNumberOf, weekdayOfDayNumber } from '../time/day-number';
import type { ClockTime, Day } from '../time/days';

export interface Supplement {
  id: number;
  name: string;
  /** Free text such as "2 capsules", or empty. */
  dose: string;
  days: number[];
  time: ClockTime;
  nutrients: Nutrient[];
  photoUri: string | null;
}

export type SupplementValues = Omit<Supplement, 'id'>;

export function isSupplementDue({ days }: Supplement, day: Day): boolean {
  return days.includes(weekdayOfDayNumber(dayNumberOf(day)));
}
