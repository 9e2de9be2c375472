import { expect, it } from 'vitest';
import { programProgress } from './program';

const sessions = ['a', 'b', 'c'].map((id, index) => ({
  id,
  week: 1,
  day: index + 1,
  title: { en: id },
  intervals: [],
}));

it.each([
  ['the first session at the start', [], 'a'],
  ['the session after the latest one', ['b'], 'c'],
  ['no session that is already done', ['a', 'b', 'a'], 'c'],
  ['a missed session after the last one', ['a', 'c'], 'b'],
  ['the first session again when all are done', ['a', 'b', 'c'], 'a'],
])('suggests %s', (_, finished, next) => {
  expect(programProgress(sessions, finished).next.id).toBe(next);
});

it('is complete when every session is done, in any order', () => {
  expect(programProgress(sessions, ['c', 'a', 'b']).isComplete).toBe(true);
});

it('counts a repeated session once', () => {
  expect(programProgress(sessions, ['a', 'a', 'a']).share).toBe(1 / 3);
});

it('begins anew with the first session after a complete program', () => {
  expect(programProgress(sessions, ['a', 'b', 'c', 'a']).doneIds).toEqual(
    new Set(['a']),
  );
});

it('ignores a session that the program no longer has', () => {
  expect(programProgress(sessions, ['a', 'retired']).doneIds).toEqual(
    new Set(['a']),
  );
});
