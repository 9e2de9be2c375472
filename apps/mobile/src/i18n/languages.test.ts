import { getIngredient } from '@lovage/content';
import { describe, expect, it } from 'vitest';
import { nameAmount } from '@/lib/amounts/amount-text';
import { linkedKey } from '@/lib/pantry/link-ingredient';
import { suggestIngredients } from '@/lib/pantry/suggest-ingredients';
import { search } from '@/lib/search/search';
import { styleOf } from '../../test/support/kitchen';
import { createI18n } from './create-i18n';
import { recipeIndexFor } from './recipe-index-for';

describe.each([
  ['en', 'salmon', 'Eggs', '½ egg, 1 egg, 1½ eggs, 2 eggs, 5 eggs'],
  ['es', 'salmón', 'huevos', '½ huevo, 1 huevo, 1½ huevos, 2 huevos, 5 huevos'],
  ['pt', 'salmao', 'ovo', '½ ovo, 1 ovo, 1½ ovo, 2 ovos, 5 ovos'],
  ['de', 'LACHS', 'Eier', '½ Ei, 1 Ei, 1½ Eier, 2 Eier, 5 Eier'],
  ['fr', 'saumon', 'oeufs', '½ œuf, 1 œuf, 1½ œuf, 2 œufs, 5 œufs'],
  ['it', 'salmone', 'uova', '½ uovo, 1 uovo, 1½ uova, 2 uova, 5 uova'],
  ['ja', 'さーもん', 'たまご', '卵 ½個, 卵 1個, 卵 1½個, 卵 2個, 卵 5個'],
  ['pl', 'losos', 'jajka', '½ jajka, 1 jajko, 1½ jajka, 2 jajka, 5 jajek'],
  ['nl', 'zalm', 'eieren', '½ ei, 1 ei, 1½ eieren, 2 eieren, 5 eieren'],
  ['sv', 'lax', 'Ägg', '½ ägg, 1 ägg, 1½ ägg, 2 ägg, 5 ägg'],
  [
    'tr',
    'somon',
    'YUMURTA',
    '½ yumurta, 1 yumurta, 1½ yumurta, 2 yumurta, 5 yumurta',
  ],
  ['th', 'แซลมอน', 'ไข่ไก่', 'ไข่ ½ ฟอง, ไข่ 1 ฟอง, ไข่ 1½ ฟอง, ไข่ 2 ฟอง, ไข่ 5 ฟอง'],
  [
    'vi',
    'ca hoi',
    'trứng',
    '½ quả trứng, 1 quả trứng, 1½ quả trứng, 2 quả trứng, 5 quả trứng',
  ],
])('in %s', (language, salmon, eggs, counted) => {
  it(`finds a recipe by "${salmon}"`, () => {
    expect(
      search(recipeIndexFor(language), salmon).map(({ id }) => id),
    ).toContain('lemon-dill-salmon');
  });

  it(`links a pantry item typed as "${eggs}"`, () => {
    expect(linkedKey(eggs, language)).toBe('egg');
  });

  it('counts ½, 1, 1½, 2 and 5', () => {
    const phrases = [0.5, 1, 1.5, 2, 5].map(
      (qty) =>
        nameAmount(
          [{ qty, unit: 'piece' }],
          getIngredient('egg'),
          styleOf(language),
        ).phrase,
    );

    expect(phrases.join(', ')).toBe(counted);
  });
});

it.each([
  ['pl', '½ łyżki'],
  ['vi', '½ thìa canh'],
  ['ja', '大さじ½'],
])('words half a tablespoon in %s as %s', (language, amount) => {
  expect(
    nameAmount([{ qty: 0.5, unit: 'tbsp' }], 'oil', styleOf(language)).amount,
  ).toBe(amount);
});

it('suggests the apple before the vinegar made from it', () => {
  expect(suggestIngredients('maçã', 'pt')[0].canonicalKey).toBe('green-apple');
});

it('suggests an ingredient by its name in a third language', () => {
  expect(suggestIngredients('Eier', 'en')).toMatchObject([
    { canonicalKey: 'egg' },
  ]);
});

it('does not link by a third language, where salsa is parsley', () => {
  expect(linkedKey('salsa', 'en')).toBeNull();
});

it('falls back to English for a missing string alone', () => {
  const i18n = createI18n('de');
  i18n.removeResourceBundle('de', 'translation');
  i18n.addResourceBundle('de', 'translation', {
    common: { save: 'Speichern' },
  });

  expect([i18n.t('common.save'), i18n.t('common.cancel')]).toEqual([
    'Speichern',
    'Cancel',
  ]);
});
