import { parseDecimal, parsePrintedNumber } from '../../../printed-number';

/** A number with a unit, where it stands in a row's text. */
export interface PrintedAmount {
  start: number;
  end: number;
  digits: string;
  unit: string;
}

export type DecimalMark = '.' | ',';

const colonyUnits = '(?:CFU|UFC|KBE|KVE|JTK)s?';

/** Each unit with its spellings, in the languages of labels and as text reading gets them wrong. */
const unitSpellings = Object.entries({
  'Billion CFU': String.raw`(?:b[il1]{2,5}o?ns?|mill?iard(?:en|s|i)?|miljard(?:er)?|mrd\.?|mil millones(?: de)?) ?(?:${colonyUnits})?`,
  'Million CFU': String.raw`(?:m[il1]{2,5}o?n(?:s|en|es|i)?|mio\.?) ?(?:${colonyUnits})?`,
  CFU: colonyUnits,
  mcg: 'mi[ck]rogram(?:me?|o)?s?|m[coe][gq9]|[μµup] ?[gq]',
  mg: 'mill?igram(?:me?|o)?s?|(?:m|rn)[gq9]',
  IU: String.raw`[il]\.?[ue]\.?|u\.?[il]\.?|(?<= )1u|j\.m\.?`,
  ml: 'm[li]',
  g: 'gram(?:me?|o)?s?|gr?',
  kcal: 'kca[li]|kj',
  '%': '%',
});

/** Units that measure no nutrient. */
const otherUnits = new Set(['%', 'kcal']);

const digits = String.raw`[1-9]\d{0,2}(?: \d00)+(?!\d)|\d[\do]*(?:[.,][\do]+)*|(?<![\p{L}\d])[oli](?:[.,]?\d+)*|(?<=\s)\.\d+`;
/** Digits that finish a name, as in "B12", "Q10" or "Omega-3", start no amount. */
const insideName = String.raw`\d|\d[.,]|\p{L}-|(?:^|[\s(]|vitamin[ae]?|co)[bdkq]`;
const unitChoice = unitSpellings
  .map(([, spelling]) => `(${spelling})`)
  .join('|');
const equivalence = String.raw`RAE|DFE|NE|RE|[aα]-? ?TE`;
const amountPattern = new RegExp(
  String.raw`(?<!${insideName})(${digits})\s?(?:${unitChoice})(?: ?(?<equivalence>${equivalence}))?(?:(?<=%)|(?!\p{L}))`,
  'giu',
);

/** Finds amounts, percentages and energy values. */
export function findAmounts(text: string): PrintedAmount[] {
  return [...text.matchAll(amountPattern)].filter(isNoWord).map((match) => {
    const [whole, digits = '', ...units] = match;
    const unit = unitSpellings[units.findIndex(Boolean)]?.[0] ?? '';
    const suffix = match.groups?.equivalence
      ?.toUpperCase()
      .replace(/.*TE/, 'α-TE');
    return {
      start: match.index,
      end: match.index + whole.length,
      digits,
      unit: suffix ? `${unit} ${suffix}` : unit,
    };
  });
}

/** "Og" and "lmg" are misread amounts, but "lie" and "oui" are words. */
function isNoWord([text]: RegExpExecArray): boolean {
  return /\d|[g%]$/.test(text);
}

export function measuresNutrient({ unit }: PrintedAmount): boolean {
  return !otherUnits.has(unit);
}

/** Judged by the numbers that can be read in only one way. */
export function decimalMarkOf(amounts: PrintedAmount[]): DecimalMark {
  const count = (pattern: RegExp): number =>
    amounts.filter(({ digits }) => pattern.test(digits)).length;
  return count(/,\d\d?$/) > count(/\.\d\d?$/) ? ',' : '.';
}

/** The amount's value, or null where it could be wrong. */
export function valueOf(
  { digits, unit }: PrintedAmount,
  decimalMark: DecimalMark,
): number | null {
  const text = digits.replace(/o/gi, '0').replace(/[li]/gi, '1');
  const lostItsMark = /^0\d/.test(text);
  // Nobody pads decimals with a zero, so "5.000" is five thousand, but "1.275" could be either.
  const isAmbiguous =
    unit !== 'g' &&
    /^[1-9]\d{0,2}[.,]\d\d[1-9]$/.test(text) &&
    text.includes(decimalMark);
  const value = unit === 'g' ? parseDecimal(text) : parsePrintedNumber(text);
  return lostItsMark || isAmbiguous || !Number.isFinite(value) ? null : value;
}
