import { expect, it } from 'vitest';
import { distinctNames, severitiesOf, suggestNames } from './symptoms';

it.each([
  [
    ['Bloating', 'Headache', 'bloating'],
    ['Bloating', 'Headache'],
  ],
  [['İshal', 'ishal'], ['İshal']],
])('lists a name once whatever its case: %j', (names, distinct) => {
  expect(distinctNames(names)).toEqual(distinct);
});

it.each([
  ['', ['Bloating', 'Headache']],
  [' ACHE', ['Headache']],
  ['Headache', []],
])('suggests for "%s" the earlier names %j', (typed, names) => {
  expect(suggestNames(['Bloating', 'Headache'], typed)).toEqual(names);
});

it('charts the highest severity of one name, in any case', () => {
  const days = [
    { date: '2027-01-07', name: 'bloating', value: 6 },
    { date: '2027-01-07', name: 'Bloating', value: 2 },
    { date: '2027-01-07', name: 'Headache', value: 9 },
  ];

  expect(severitiesOf(days, 'Bloating')).toEqual([
    { date: '2027-01-07', value: 6 },
  ]);
});
