import { expect, it } from 'vitest';
import { spellingsOf, toGtin } from './gtin';

const upcPairs = [
  ['00000004252614', '00042100005264'],
  ['00000001234531', '00012300000451'],
  ['00000001234543', '00012340000053'],
  ['00000001234565', '00012345000065'],
];

it.each(['036000291452', '0036000291452', '00036000291452'])(
  'pads %s to one GTIN',
  (code) => {
    expect(toGtin(code)).toBe('00036000291452');
  },
);

it.each(['', '1234567', '123456789012345', '3.6E+10'])(
  'finds no GTIN in "%s"',
  (code) => {
    expect(toGtin(code)).toBeUndefined();
  },
);

it.each(upcPairs)('also looks for the UPC-E %s as its UPC-A', (upcE, upcA) => {
  expect(spellingsOf(upcE)).toEqual([upcE, upcA]);
});

it.each(upcPairs)('also looks for a UPC-A as its UPC-E %s', (upcE, upcA) => {
  expect(spellingsOf(upcA)).toEqual([upcA, upcE]);
});

it.each(['00000096385074', '04006381333931'])(
  'has one spelling for the EAN %s',
  (gtin) => {
    expect(spellingsOf(gtin)).toEqual([gtin]);
  },
);
