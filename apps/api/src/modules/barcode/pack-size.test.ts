import { expect, it } from 'vitest';
import { parsePackSize } from './pack-size';

it.each([
  ['500g', 500, 'g'],
  ['0,164 kg', 164, 'g'],
  ['1.250 kg', 1250, 'g'],
  ['1.250 g', 1250, 'g'],
  ['1 000 ml', 1000, 'ml'],
  ['150 g e', 150, 'g'],
  ['33cl', 330, 'ml'],
  ['2 x 125 g', 250, 'g'],
  ['125gx4', 500, 'g'],
  ['4 pots de 125 g', 500, 'g'],
  ['10 kg (5 * 2 kg)', 10000, 'g'],
  ['3.5 OZ (100g)', 100, 'g'],
  ['6 x 12 fl oz (355 ml)', 2129.29, 'ml'],
  ['16 fl. oz (1 pt) 473 mL', 473, 'ml'],
  ['12 fl oz', 354.88, 'ml'],
  ['1 lb 4 oz', 566.99, 'g'],
  ['1/2 gal', 1892.71, 'ml'],
  ['200 mints, 98g', 98, 'g'],
  ['56 Pieces', 56, 'piece'],
])('reads "%s" as %d %s', (text, quantity, unit) => {
  expect(parsePackSize(text)).toEqual({ quantity, unit });
});

it.each(['', '60', '0 g', 'family size', '1.2.3 kg'])(
  'gives no size for "%s"',
  (text) => {
    expect(parsePackSize(text)).toEqual({ quantity: null, unit: null });
  },
);
