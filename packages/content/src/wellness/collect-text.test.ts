import { expect, it } from 'vitest';
import { localize } from '../languages';
import { collectText } from './collect-text';

const locales = {
  en: { exercises: { rest: { name: 'Rest', howTo: 'Breathe easily.' } } },
  de: { exercises: { rest: { name: 'Pause' } } },
  es: {},
};

it('gathers a string from the languages that have it', () => {
  const name = collectText(locales, ({ exercises }) => exercises?.rest?.name);

  expect(name).toEqual({ en: 'Rest', de: 'Pause' });
});

it('falls back to English for the one string that a translation lacks', () => {
  const howTo = collectText(locales, ({ exercises }) => exercises?.rest?.howTo);

  expect(localize(howTo, 'de')).toBe('Breathe easily.');
});

it('refuses a string that English lacks', () => {
  expect(() =>
    collectText(locales, ({ exercises }) => exercises?.squat?.name),
  ).toThrow('no English text');
});
