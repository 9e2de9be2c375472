import { expect, it } from 'vitest';
import { distinctNames, severitiesOf, suggestNames } from './symptoms';

it.each([
  ['en', ['Bloating', 'Headache', 'bloating'], ['Bloating', 'Headache']],
  ['tr', ['İshal', 'ishal'], ['İshal']],
])(
  'lists a name once whatever its case, in %s',
  (language, names, distinct) => {
    expect(distinctNames(names, language)).toEqual(distinct);
  },
);

it.each([
  ['', ['Bloating', 'Headache']],
  [' ACHE', ['Headache']],
  ['Headache', []],
])('suggests for "%s" the earlier names %j', (typed, names) => {
  expect(suggestNames(['Bloating', 'Headache'], typed, 'en')).toEqual(names);
});

it('charts the highest severity of one name, in any case', () => {
  const days = [
    { date: '2027-01-07', name: 'bloating', value: 6 },
    { date: '2027-01-07', name: 'Bloating', value: 2 },
    { date: '2027-01-07', name: 'Headache', value: 9 },
  ];

  expect(severitiesOf(days, 'Bloating', 'en')).toEqual([
    { date: '2027-01-07', value: 6 },
  ]);
});
