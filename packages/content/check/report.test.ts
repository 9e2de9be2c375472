import { expect, it } from 'vitest';
import { faultsIn } from './fault';
import { formatReport } from './report';

it("caps each file's list and counts the rest", () => {
  const faults = [
    ...faultsIn('a.json', ['first', 'second', 'third']),
    ...faultsIn('b.json', ['fourth']),
  ];

  expect(formatReport(faults, 1).split('\n')).toEqual([
    'a.json',
    '  first',
    '  and 2 more',
    'b.json',
    '  fourth',
    '',
    'Faults: 4',
  ]);
});
