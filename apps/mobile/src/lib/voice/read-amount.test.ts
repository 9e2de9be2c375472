import { describe, expect, it } from 'vitest';
import { phraseTables } from './phrase-tables';
import { readAmount } from './read-amount';
import { readWords } from './read-words';
import type { VoiceLanguage } from './voice-languages';

function amountIn(text: string, language: VoiceLanguage) {
  return readAmount(readWords(text, phraseTables[language]));
}

describe('readAmount', () => {
  it.each([
    ['three hundred and thirty ml', 330, 'en'],
    ['seven fifty ml', 750, 'en'],
    ['fifteen hundred ml', 1500, 'en'],
    ['zero point seven five liters', 750, 'en'],
    ['zweihundertfünfzig Milliliter', 250, 'de'],
    ['einundzwanzig cl', 210, 'de'],
    ['duecentocinquanta ml', 250, 'it'],
    ['quatre-vingt centilitres', 800, 'fr'],
    ['veinticinco cl', 250, 'es'],
    ['drieëndertig cl', 330, 'nl'],
    ['kétszázötven ml', 250, 'hu'],
    ['două sute cincizeci de ml', 250, 'ro'],
    ['hai trăm năm mươi ml', 250, 'vi'],
    ['五百ミリ', 500, 'ja'],
    ['สองร้อยห้าสิบมิลลิลิตร', 250, 'th'],
  ] as const)(
    'reads the number words of "%s" as %i ml',
    (text, ml, language) => {
      expect(amountIn(text, language)).toBe(ml);
    },
  );

  it.each([
    ['one and a half liters', 1500, 'en'],
    ['a glass and a half', 375, 'en'],
    ['three quarters of a liter', 750, 'en'],
    ['anderthalb Liter', 1500, 'de'],
    ['zweieinhalb Gläser', 625, 'de'],
    ['półtora litra', 1500, 'pl'],
    ['un litru jumate', 1500, 'ro'],
    ['o sticlă de jumătate de litru', 500, 'ro'],
    ['bir buçuk litre', 1500, 'tr'],
    ['một lít rưỡi', 1500, 'vi'],
    ['ครึ่งแก้ว', 125, 'th'],
    ['แก้วครึ่ง', 375, 'th'],
    ['1杯半', 375, 'ja'],
    ['コップ半分', 125, 'ja'],
  ] as const)('reads the fraction in "%s" as %i ml', (text, ml, language) => {
    expect(amountIn(text, language)).toBe(ml);
  });

  it.each([
    ['500ml', 500],
    ['0,5l', 500],
    ['0.250 l', 250],
    ['1,500 ml', 1500],
    ['1.500 ml', 1500],
    ['1 500 ml', 1500],
    ['1½ l', 1500],
    ['3 dl', 300],
    ['２５０ｍｌ', 250],
    ['๒๕๐ ml', 250],
  ])('reads the digits of "%s" as %i ml', (text, ml) => {
    expect(amountIn(text, 'en')).toBe(ml);
  });

  it.each([
    ['two large glasses', 500],
    ['two glasses of 300 ml', 600],
    ['two glasses of water, 300 ml each', 600],
    ['a 750 ml bottle', 750],
    ['2 500 ml bottles', 1000],
    ['half a 750 ml bottle', 375],
    ['a glass and then 500 ml', 750],
    ['1 liter 200 ml', 1200],
  ])('combines the parts of "%s" into %i ml', (text, ml) => {
    expect(amountIn(text, 'en')).toBe(ml);
  });

  it.each([
    ['water at 3', 'en'],
    ['o 8 szklankę wody', 'pl'],
    ['500 water', 'en'],
    ['2-3 glasses', 'en'],
    ['one liter half', 'en'],
    ['200 ml 300 ml', 'en'],
    ['two glasses, about 500 ml', 'en'],
    ['a glass of a 2 liter bottle', 'en'],
  ] as const)('refuses the unclear number in "%s"', (text, language) => {
    expect(amountIn(text, language)).toBeNull();
  });
});
