import type { WordLists } from './phrase-table';

export type Role =
  | keyof WordLists
  | 'digits'
  | 'number'
  | 'fraction'
  | 'unit'
  | 'container'
  | 'unknown';

export interface Word {
  role: Role;
  /** A number's value, or a unit's or container's milliliters; otherwise 0. */
  value: number;
}

export const unknownWord: Word = { role: 'unknown', value: 0 };

export const numberRoles: Role[] = [
  'digits',
  'number',
  'fraction',
  'article',
  'and',
  'point',
];

export const amountRoles: Role[] = [...numberRoles, 'unit', 'container'];
