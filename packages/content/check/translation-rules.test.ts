import { describe, expect, it } from 'vitest';
import type { Language } from '../src/languages';
import { flatten } from './string-tree';
import { checkTranslation } from './translation-rules';

function compare(
  english: object,
  translated: object,
  language: Language = 'de',
) {
  return checkTranslation(flatten(english), flatten(translated), language);
}

describe('the set of strings', () => {
  it('names a missing string by its path', () => {
    expect(compare({ form: { save: 'Save' } }, {})).toEqual([
      'form.save: missing string',
    ]);
  });

  it('counts a blank string as missing', () => {
    expect(compare({ save: 'Save' }, { save: ' ' })).toEqual([
      'save: missing string',
    ]);
  });

  it('refuses a string that English lacks', () => {
    expect(compare({}, { save: 'Speichern' })).toEqual([
      'save: surplus string',
    ]);
  });

  it('refuses a different number of steps', () => {
    const english = { soup: { steps: ['Chop.', 'Simmer.'] } };
    const german = { soup: { steps: ['Hacken und köcheln.'] } };

    expect(compare(english, german)).toEqual(['soup.steps.1: missing step']);
  });
});

describe('English left in place', () => {
  it.each([
    'Serve hot.',
    'Guacamole with radishes',
    'Rosemary chicken tray bake',
  ])('refuses "%s"', (text) => {
    expect(compare({ text }, { text })).toEqual([
      'text: English left in place',
    ]);
  });

  it.each(['Tahini', 'Arroz con pollo', '{{amount}} fl oz'])(
    'lets "%s" be the same',
    (text) => {
      expect(compare({ text }, { text })).toEqual([]);
    },
  );
});

describe('numbers', () => {
  it('refuses a changed number', () => {
    expect(
      compare({ step: 'Bake for 12 minutes.' }, { step: '21 Minuten backen.' }),
    ).toEqual(['step: the number 12 is changed or missing']);
  });

  it('refuses a number that is there once in place of twice', () => {
    const english = { step: 'Fry for 2 minutes, then rest for 2 minutes.' };
    const german = { step: '2 Minuten braten, dann ruhen lassen.' };

    expect(compare(english, german)).toEqual([
      'step: the number 2 is changed or missing',
    ]);
  });

  it.each([
    ['1.1 to 33.3', '1,1 bis 33,3'],
    ['Up to 2,000 ml', 'Bis 2.000 ml'],
    ['Up to 2,000 ml', 'Bis 2000 ml'],
  ])('accepts "%s" as "%s"', (english, german) => {
    expect(compare({ range: english }, { range: german })).toEqual([]);
  });
});

describe('placeholders', () => {
  const days = { days_one: '{{count}} day', days_other: '{{count}} days' };

  it('refuses a translated placeholder', () => {
    expect(
      compare({ low: 'Low on {{food}}' }, { low: 'Wenig {{Essen}}' }),
    ).toEqual([
      'low: missing placeholder {{food}}',
      'low: surplus placeholder {{Essen}}',
    ]);
  });

  it('lets the singular spell out its count', () => {
    expect(
      compare(days, { days_one: 'ein Tag', days_other: '{{count}} Tage' }),
    ).toEqual([]);
  });

  it('wants the count in every other form', () => {
    expect(compare(days, { days_one: 'ein Tag', days_other: 'Tage' })).toEqual([
      'days_other: missing placeholder {{count}}',
    ]);
  });
});

describe('plural forms', () => {
  const eggs = { eggs_one: 'egg', eggs_other: 'eggs' };

  it('wants four forms in Polish', () => {
    expect(
      compare(eggs, { eggs_one: 'jajko', eggs_other: 'jajka' }, 'pl').sort(),
    ).toEqual([
      'eggs_few: missing plural form',
      'eggs_many: missing plural form',
    ]);
  });

  it('wants no French form for millions', () => {
    expect(
      compare(eggs, { eggs_one: 'œuf', eggs_other: 'œufs' }, 'fr'),
    ).toEqual([]);
  });

  it('refuses a form that the language never uses', () => {
    expect(compare(eggs, { eggs_one: '卵', eggs_other: '卵' }, 'ja')).toEqual([
      'eggs_one: surplus plural form',
    ]);
  });

  it('holds English to its own forms', () => {
    const english = { eggs_other: 'eggs' };

    expect(compare(english, english, 'en')).toEqual([
      'eggs_one: missing plural form',
    ]);
  });
});
