import { describe, expect, it } from 'vitest';
import { typeset } from '../../../../test/typeset';
import { parseLabel } from './parse-label';

function read(label: string, sag?: (x: number) => number) {
  return parseLabel(typeset(label, sag)).map(({ name, amount, unit }) =>
    amount === null ? name : `${name} = ${amount} ${unit}`,
  );
}

describe('a row', () => {
  it.each([
    ['Zinc (as zinc citrate)   15 mg   136%', 'Zinc = 15 mg'],
    ['Biotin   5,000 mcg', 'Biotin = 5000 mcg'],
    ['Vitamin D3   1.000 I.E.', 'Vitamin D3 = 1000 IU'],
    ['Spiruline   1 200 mg', 'Spiruline = 1200 mg'],
    ['Vitamin B12   2,5 μg   100 %', 'Vitamin B12 = 2.5 mcg'],
    ['Sodium   0.005g', 'Sodium = 0.005 g'],
    ['Folate   680 mcg DFE   170%', 'Folate = 680 mcg DFE'],
    ['Vitamin D3 25 mcg (1000 IU) 125%', 'Vitamin D3 = 25 mcg'],
    ['L. gasseri Lg-36   1.5 Billion', 'L. gasseri Lg-36 = 1.5 Billion CFU'],
    ['Kulturen   5 Mrd. KBE', 'Kulturen = 5 Billion CFU'],
    ['Omega 3 300 mg', 'Omega 3 = 300 mg'],
    ['Vitamin B12 500 mcg', 'Vitamin B12 = 500 mcg'],
    ['Alpha GPC 50%   600mg', 'Alpha GPC 50% = 600 mg'],
    ['Turmeric (475 mg curcuminoids)   500 mg', 'Turmeric = 500 mg'],
    ['Ascorbic acid (vitamin C)   50mg', 'Ascorbic acid (vitamin C) = 50 mg'],
    ['Zinc (10 mg)', 'Zinc = 10 mg'],
    ['Hierro (mg)   14   100', 'Hierro = 14 mg'],
    ['Includes 2 g Added Sugars   4%', 'Added Sugars = 2 g'],
    ['equiv. to magnesium 265 mg', 'magnesium = 265 mg'],
    ['Zinc oxide equiv. zinc   8 mg', 'zinc = 8 mg'],
    ['Std. to silymarin 80 mg', 'silymarin = 80 mg'],
    ['Contains 40 mg of sodium per tablet.', 'sodium = 40 mg'],
    ['Protease   20,000 HUT', 'Protease = 20000 HUT'],
    ['Lutein extracted from marigold   6 mg', 'Lutein = 6 mg'],
    ['Daily Greens Blend   2 g', 'Daily Greens Blend = 2 g'],
  ])('reads "%s"', (row, expected) => {
    expect(read(row)).toEqual([expected]);
  });

  it.each([
    ['lodine 150 mog', 'Iodine = 150 mcg'],
    ['Total Fat Og', 'Total Fat = 0 g'],
    ['VitaminBi2   6 mcg', 'Vitamin B12 = 6 mcg'],
    ['Biotin   5.000mcg', 'Biotin = 5000 mcg'],
    ['Potasslum 25mg', 'Potassium = 25 mg'],
    ['VtK   33 mcg', 'Vit K = 33 mcg'],
    ['Vitamin Be   4 mg', 'Vitamin B6 = 4 mg'],
    ['B. lactis HNo19   2 Billion CFU', 'B. lactis HN019 = 2 Billion CFU'],
    ['Equiv.to Vitamin D 1000IU', 'Vitamin D = 1000 IU'],
    ['Rutin...   .50 mg', 'Rutin = 50 mg'],
  ])('mends the misreading "%s"', (row, expected) => {
    expect(read(row)).toEqual([expected]);
  });

  it.each([
    ['its percentage shows a lost point', 'Thiamin   15 mg   125%', 'Thiamin'],
    ['no supplement holds so much', 'Selenium   200 mg', 'Selenium'],
    ['it starts with a zero and has no point', 'Copper   05 mg', 'Copper'],
    [
      'it could be decimals or thousands',
      'Riboflavin   1.275 mg',
      'Riboflavin',
    ],
    ['a dot before it could be a point', 'Copper   .5 mg', 'Copper'],
    ['it has run into the name', 'Vitamin B126 mcg', 'Vitamin B126'],
    ['it is a power of ten', 'Lactobacillus   5 x 109 CFU', 'Lactobacillus'],
    ['a space has split its decimals', 'Manganese   1. 8 mg', 'Manganese'],
    ['it is a range', 'Caffeine 80-100 mg', 'Caffeine 80-100'],
    ['only a percentage is printed', 'Calcium   2%', 'Calcium'],
  ])('gives no amount when %s', (_, row, name) => {
    expect(read(row)).toEqual([name]);
  });

  it.each([
    ['a digit', '8'],
    ['the name', 'Zi'],
  ])('gives no amount when %s was hard to read', (_, blurred) => {
    const lines = typeset('Zinc 18 mg').map((line) => ({
      ...line,
      glyphs: line.glyphs.map((glyph) =>
        blurred.includes(glyph.character)
          ? { ...glyph, confidence: 0.4 }
          : glyph,
      ),
    }));

    expect(parseLabel(lines)).toEqual([
      { name: 'Zinc', amount: null, unit: null, kind: 'mineral' },
    ]);
  });

  it.each([
    'Serving Size 1 Scoop (19.7 g)',
    'Serving Size   One Teaspoon (5 ml)',
    'Portion: 5 g',
    '120 Kapseln = 84 g',
    'Net Wt 300 g',
    'Contenido: 20 viales de 10 ml',
    'Energy   51 kJ',
    'Net 250 g',
    'Mix with 250 ml water',
    'Packed with 500 mg of vitamin C',
    'derived from dry root min. 2.5 g',
    'Article 2 du décret',
    'Other ingredients: None.',
    'Take with 200 ml of water.',
    'A daily dose of 150 micrograms of selenium should not be exceeded.',
  ])('finds no nutrient in "%s"', (row) => {
    expect(read(row)).toEqual([]);
  });
});

describe('a panel', () => {
  it('is read one column after the other', () => {
    const label = `
      Vitamin C   90 mg   100%    Zinc     11 mg    100%
      Niacin      16 mg   100%    Copper   0.9 mg   100%`;

    expect(read(label)).toEqual([
      'Vitamin C = 90 mg',
      'Niacin = 16 mg',
      'Zinc = 11 mg',
      'Copper = 0.9 mg',
    ]);
  });

  it('gives the amount per serving and not per 100 g', () => {
    const label = `
                 Pour 100 g   Pour 1 dose
      Glucides         45 g         4,5 g
      Fer            140 mg         14 mg`;

    expect(read(label)).toEqual(['Glucides = 4.5 g', 'Fer = 14 mg']);
  });

  it('knows the column per 100 g by its heading alone', () => {
    const label = `
      Nährwerte   100 g    5 g
      Zink        100 mg   5 mg`;

    expect(read(label)).toEqual(['Zink = 5 mg']);
  });

  it('finds an amount that a long name pushed to the next line', () => {
    const label = `
      Vitamin B12 (as cyanocobalamin)
                           2.4 mcg   100%`;

    expect(read(label)).toEqual(['Vitamin B12 = 2.4 mcg']);
  });

  it('never takes a bare percentage for an amount that could not be read', () => {
    const label = `
                    Dosis   %VRN
      Hierro (mg)   14      100
      Calcio (mg)           15`;

    expect(read(label)).toEqual(['Hierro = 14 mg', 'Calcio']);
  });

  it('joins a name that wraps', () => {
    const label = `
      Milk Thistle (Silybum marianum)
       Seed Extract 70%                 80 mg
      Vitamin E (as d-alpha
       tocopheryl succinate)            20 mg`;

    expect(read(label)).toEqual([
      'Milk Thistle Seed Extract 70% = 80 mg',
      'Vitamin E = 20 mg',
    ]);
  });

  it('keeps the first language of a bilingual label', () => {
    const label = `
      Niacin / Niacina 30 mg
      Sodium / Sodio 20 mg`;

    expect(read(label)).toEqual(['Niacin = 30 mg', 'Sodium = 20 mg']);
  });

  it('is bilingual however many members its blend lists', () => {
    const label = `
      Niacin / Niacina 30 mg
      Blend / Mezcla 90 mg
       apple, beet, carrot, ginger, kale`;

    expect(read(label)).toContain('Niacin = 30 mg');
  });

  it.each([
    ['tilts', (x: number) => x * 0.1],
    ['curves around a bottle', (x: number) => -((x - 200) ** 2) / 2500],
  ])('pairs names and amounts on a label that %s', (_, sag) => {
    const label = `
      Taurine                          500 mg
      Rutin                             25 mg
      Lutein                             6 mg`;

    expect(read(label, sag)).toEqual([
      'Taurine = 500 mg',
      'Rutin = 25 mg',
      'Lutein = 6 mg',
    ]);
  });

  it('lines amounts up with names where the label bends between them', () => {
    const label = `
      Taurine                          500 mg
      Rutin                             25 mg
      Lutein                             6 mg`;
    const sag = (x: number) => Math.min(x, 780 - x) * 0.15;

    expect(read(label, sag)).toEqual([
      'Taurine = 500 mg',
      'Rutin = 25 mg',
      'Lutein = 6 mg',
    ]);
  });
});

describe('names without an amount', () => {
  it('come from a blend with one member to a line', () => {
    const label = `
      Herbal Blend     1500 mg
       Valerian root
       Lemon balm leaf
      Daily Value not established.`;

    expect(read(label)).toEqual([
      'Herbal Blend = 1500 mg',
      'Valerian root',
      'Lemon balm leaf',
    ]);
  });

  it('come from a blend printed as a paragraph', () => {
    const label = `
      Enzyme Blend                   75 mg
       amylase (3,500 DU), protease,
       lipase and lactase`;

    expect(read(label)).toEqual([
      'Enzyme Blend = 75 mg',
      'amylase',
      'protease',
      'lipase',
      'lactase',
    ]);
  });

  it('come from a blend whose amount is in brackets', () => {
    const label = `
      Probiotic Blend (5 Billion CFU)
       Lactobacillus casei`;

    expect(read(label)).toEqual([
      'Probiotic Blend = 5 Billion CFU',
      'Lactobacillus casei',
    ]);
  });

  it('come from a list whose heading has a note', () => {
    expect(read('Ingredients (by weight): water, pectin & salt')).toEqual([
      'water',
      'pectin',
      'salt',
    ]);
  });

  it('come from a centered paragraph', () => {
    const label = `
      Other ingredients: pectin, citric
                acid, beeswax.`;

    expect(read(label)).toEqual(['pectin', 'citric acid', 'beeswax']);
  });

  it('come from the other ingredients, up to the next paragraph', () => {
    const label = `
      Other Ingredients: Capsule (gelatin, water), Magnesium
      Stearate. Contains <2% of: Silica.
      Acme Labs, Springfield`;

    expect(read(label)).toEqual(['Capsule', 'Magnesium Stearate', 'Silica']);
  });
});
