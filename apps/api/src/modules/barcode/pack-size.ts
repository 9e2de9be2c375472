import type { Product, ProductUnit } from '@lovage/shared';
import { parseDecimal, parsePrintedNumber } from '../../printed-number';

type PackSize = Pick<Product, 'quantity' | 'unit'>;

interface Measure {
  spelling: RegExp;
  unit: ProductUnit;
  size: number;
}

const metric: Measure[] = [
  { spelling: /^(g|grs?|gms?|gram(me?|mi|o|a)?s?|гр?)$/, unit: 'g', size: 1 },
  { spelling: /^(kgs?|kilo(gram(me?)?)?s?|кг)$/, unit: 'g', size: 1000 },
  { spelling: /^(ml|millilit(er|re)s?|мл)$/, unit: 'ml', size: 1 },
  { spelling: /^cl$/, unit: 'ml', size: 10 },
  { spelling: /^dl$/, unit: 'ml', size: 100 },
  { spelling: /^(l|ltr?|lit(er|re|ro)s?|л)$/, unit: 'ml', size: 1000 },
];

const customary: Measure[] = [
  { spelling: /^(oz|ounces?)$/, unit: 'g', size: 28.3495 },
  { spelling: /^(lbs?|pounds?)$/, unit: 'g', size: 453.592 },
  { spelling: /^floz$/, unit: 'ml', size: 29.5735 },
  { spelling: /^(qt|quarts?)$/, unit: 'ml', size: 946.353 },
  { spelling: /^gal(lons?)?$/, unit: 'ml', size: 3785.41 },
];

const counted: Measure[] = [
  {
    spelling:
      /^(pi[eè]ce|pc|ct|count|unit|unité|unidade|stück|stk|egg|oeuf|œuf|eier|tablet|capsule|gélule|softgel|sachet|bag)s?$/,
    unit: 'piece',
    size: 1,
  },
];

const numberPattern = String.raw`(?:\d+ )?\d+/\d+|\d{1,3}(?: \d{3})+|[.,]?\d[\d.,]*`;
/** A size with its count before or after: "125 g", "2 x 125 g", "4 pots de 125 g", "125 g x 2". */
const sizePattern = new RegExp(
  String.raw`(?<countBefore>(?:\d+ ?(?:\p{L}{3,} )?(?:x|de|of|à) ?)*)` +
    String.raw`(?<number>${numberPattern}) ?(?<word>\p{L}+?)` +
    String.raw`(?: ?x ?(?<countAfter>\d+)|(?!\p{L}))`,
  'gu',
);

const unknownSize: PackSize = { quantity: null, unit: null };
const maxTextLength = 200;

/** Reads free text such as "0,164 kg" or "2 x 125 g" as the size of the whole pack. */
export function parsePackSize(text: string): PackSize {
  if (text.length > maxTextLength) return unknownSize;

  const printed = [...tidy(text).matchAll(sizePattern)];
  // After "6 x 12 fl oz", a further size could be that of one can or of all six.
  const sizes = printed[0]?.groups?.countBefore ? printed.slice(0, 1) : printed;
  // Where a pack prints several sizes, the metric one is exact and a count says least.
  return (
    firstSize(sizes, metric) ??
    firstSize(sizes, customary) ??
    firstSize(sizes, counted) ??
    unknownSize
  );
}

function tidy(text: string): string {
  return text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[×*]/g, 'x')
    .replace(/fl(uid)?[. ]*(oz|ounces?)/g, 'floz')
    .replace(
      /(\d+) ?lbs?\.? (\d+(?:\.\d+)?) ?oz/,
      (_, pounds, ounces) => `${Number(pounds) * 16 + Number(ounces)} oz`,
    );
}

function firstSize(
  sizes: RegExpExecArray[],
  measures: Measure[],
): PackSize | undefined {
  for (const { groups } of sizes) {
    const {
      countBefore = '',
      number = '',
      word = '',
      countAfter = '',
    } = groups ?? {};
    const measure = measures.find(({ spelling }) => spelling.test(word));
    if (!measure) continue;

    const counts = [...`${countBefore} ${countAfter}`.matchAll(/\d+/g)].map(
      ([count]) => Number(count),
    );
    const exact = counts.reduce(
      (total, count) => total * count,
      readNumber(number, measure) * measure.size,
    );
    const quantity = Math.round(exact * 100) / 100;
    if (quantity > 0 && Number.isFinite(quantity))
      return { quantity, unit: measure.unit };
  }
  return undefined;
}

function readNumber(text: string, measure: Measure): number {
  const [fraction, whole = '0', above, below] =
    /^(?:(\d+) )?(\d+)\/(\d+)$/.exec(text) ?? [];
  // "12/355 ml" is a case of cans or two sizes, but no fraction.
  if (fraction)
    return Number(below) <= 8
      ? Number(whole) + Number(above) / Number(below)
      : NaN;
  return measure.size === 1 ? parsePrintedNumber(text) : parseDecimal(text);
}
