import { parseDecimal, parsePrintedNumber } from '../../../printed-number';

/** A number with a unit, where it stands in a row's text. */
export interface PrintedAmount {
  start: number;
  end: number;
  digits: string;
  unit: string;
  /** Whether the unit is printed elsewhere in the row. */
  isBare: boolean;
}

export type DecimalMark = '.' | ',';

const colonyUnits = '(?:CFU|UFC|KBE|KVE|JTK)s?';
const enzymeUnits =
  'AGU ALU BGU CU DU FIP FU GDU HCU HUT PU SAPU SKB SPU SU XU'.split(' ');

/** Each unit with its spellings, in the languages of labels and as text reading gets them wrong. */
const unitSpellings = Object.entries({
  'Billion CFU': String.raw`(?:b[il1 ]{2,6}o?ns?|mill?iard(?:en|s|i)?|miljard(?:er)?|mrd\.?|mil millones(?: de)?) ?(?:${colonyUnits})?`,
  'Million CFU': String.raw`(?:m[il1 ]{2,6}o?n(?:s|en|es|i)?|mio\.?) ?(?:${colonyUnits})?`,
  CFU: colonyUnits,
  mcg: 'mi[ck]rogram(?:me?|o)?s?|m[coe][gq9]|[μµup] ?[gq]',
  mg: 'mill?igram(?:me?|o)?s?|(?:m|rn)[gq9]',
  IU: String.raw`[il]\.?[ue]\.?|u\.?[il]\.?|(?<= )1u|j\.m\.?`,
  ml: 'm[li]',
  g: 'gram(?:me?|o)?s?|gr?',
  ...Object.fromEntries(enzymeUnits.map((unit) => [unit, unit])),
  kcal: 'kca[li]|kj',
  '%': '%',
});

/** Units that measure no nutrient. */
const otherUnits = new Set(['%', 'kcal']);

const number = [
  // Thousands set off by spaces. Within a phrase, "KSM 66 600 mg" is more likely a name's number.
  String.raw`(?:(?<=^|\t)[1-9]\d{0,2}|[1-9]|[1-9]\d(?= 000))(?: \d{3})+`,
  // Text reading confuses 0 with O, and 1 with l and I.
  String.raw`(?:(?<=\s)\.)?\d[\do]*(?:[.,][\do]+)*`,
  String.raw`(?<!\p{L})[oli](?:[.,]?\d+)*`,
].join('|');

/** Digits that finish a number, a range or a name, as in "1. 5", "80-100", "B12" or "Omega 3", start no amount. */
const insideName = String.raw`\d[.,]?|(?:^|\s)\d+(?:[.,] |-)|\p{L}-|(?:\b|vitamin[ae]?|co)(?:d(?=[23])|k(?=[12])|[bq] ?)|(?:omega|type) ?`;
const anyUnit = unitSpellings.map(([, spelling]) => spelling).join('|');
const equivalence = 'RAE|DFE|NE|RE|[aα]-? ?TE';

/** Where a number has run into a name, as in "B126 mcg", this matches the unit and no digits. */
const numberThenUnit = new RegExp(
  String.raw`(?:(?<!${insideName})(?<digits>${number})|(?<=\d))\s?(?<unit>${anyUnit})(?: ?(?<equivalence>${equivalence}))?(?:(?<=%)|(?!\p{L}))`,
  'giu',
);
/** Some tables print the unit once, after the name, and bare numbers in the columns. */
const unitThenNumbers = new RegExp(
  String.raw`(?<=\D[(\t](?<unit>${anyUnit})\)?[\s\d.,]*\t)(?<digits>${number})(?=\t|$)`,
  'giu',
);
const unitPatterns = unitSpellings.map(([unit, spelling]) => ({
  unit,
  pattern: new RegExp(`^(?:${spelling})$`, 'iu'),
}));

/** Finds amounts, percentages and energy values in a row whose columns are set off by tabs. */
export function findAmounts(text: string): PrintedAmount[] {
  return [...text.matchAll(numberThenUnit), ...text.matchAll(unitThenNumbers)]
    .filter(isNoWord)
    .map(toPrintedAmount)
    .sort((a, b) => a.start - b.start);
}

/** "Og" and "lmg" are misread amounts, but "lie", "oui" and the "du" of "2 du" are words. */
function isNoWord({ 0: text, groups }: RegExpExecArray): boolean {
  const { digits, unit = '' } = groups ?? {};
  if (enzymeUnits.includes(unit.toUpperCase()) && /[a-z]/.test(unit))
    return false;
  return !digits || /\d|^[OolI] ?m?c?g$/.test(text);
}

function toPrintedAmount({
  0: text,
  index,
  groups,
}: RegExpExecArray): PrintedAmount {
  const { digits = '', unit: spelling = '', equivalence } = groups ?? {};
  const unit =
    unitPatterns.find(({ pattern }) => pattern.test(spelling))?.unit ??
    spelling;
  const suffix = equivalence
    ? ` ${equivalence.toUpperCase().replace(/.*TE/, 'α-TE')}`
    : '';
  return {
    start: index,
    end: index + text.length,
    digits,
    unit: unit + suffix,
    isBare: text === digits,
  };
}

export function measuresNutrient({ unit }: PrintedAmount): boolean {
  return !otherUnits.has(unit);
}

export function hasNutrientAmount(text: string): boolean {
  return findAmounts(text).some(measuresNutrient);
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
  if (!text || isDoubtful(text, unit, decimalMark)) return null;

  const withoutLeader = text.replace(/^\./, '');
  const value =
    unit === 'g'
      ? parseDecimal(withoutLeader)
      : parsePrintedNumber(withoutLeader);
  return Number.isFinite(value) ? value : null;
}

/** Nobody pads decimals with a zero, so "5.000" and ".50" are whole numbers and not in doubt. */
function isDoubtful(
  text: string,
  unit: string,
  decimalMark: DecimalMark,
): boolean {
  const lostItsMark = /^0\d/.test(text);
  const fractionOrLeaderDot =
    /^\.\d?[1-9]$/.test(text) && (unit === 'g' || unit === 'mg');
  const decimalsOrThousands =
    /^[1-9]\d{0,2}[.,]\d\d[1-9]$/.test(text) &&
    text.includes(decimalMark) &&
    unit !== 'g';
  // "5 × 10⁹ CFU" is read as "5 x 109 CFU".
  const isPowerOfTen = unit === 'CFU' && /^\d{1,4}$/.test(text);
  return (
    lostItsMark || fractionOrLeaderDot || decimalsOrThousands || isPowerOfTen
  );
}
