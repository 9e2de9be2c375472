import { expect, it } from 'vitest';
import { excerptOf } from './journal-entry';

it('puts the answered parts of an entry on one line', () => {
  const entry = {
    gratitude: 'Soup.',
    reflection: null,
    body: 'Slept\n\nwell.',
  };

  expect(excerptOf(entry)).toBe('Soup. Slept well.');
});

it('cuts a long entry between characters, never inside an emoji', () => {
  const entry = {
    gratitude: null,
    reflection: null,
    body: `a${'🌙'.repeat(200)}`,
  };

  expect(excerptOf(entry)).toBe(`a${'🌙'.repeat(159)}…`);
});
