/** Adult reference intakes in milligrams: the US Daily Value, the one before 2016, and the EU's NRV. */
const references: [RegExp, number[]][] = [
  [/vitamin[ae]? a\b/i, [0.9, 0.8]],
  [/vitamin[ae]? c\b/i, [90, 60, 80]],
  [/vitamin[ae]? d/i, [0.02, 0.01, 0.005]],
  [/vitamin[ae]? e\b/i, [15, 12]],
  [/vitamin[ae]? k/i, [0.12, 0.08, 0.075]],
  [/^th?iamin|\bb-?1\b/i, [1.2, 1.5, 1.1]],
  [/^riboflavin|\bb-?2\b/i, [1.3, 1.7, 1.4]],
  [/^niacin|\bb-?3\b/i, [16, 20]],
  [/^pantothen|\bb-?5\b/i, [5, 10, 6]],
  [/\bb-?6\b/i, [1.7, 2, 1.4]],
  [/\bb-?12\b/i, [0.0024, 0.006, 0.0025]],
  [/^biotin/i, [0.03, 0.3, 0.05]],
  [/^fol(?:ate|ic|s)/i, [0.4, 0.2]],
  [/^calci(?:um|o)$/i, [1300, 1000, 800]],
  [/^(?:iron|eisen|fer|hierro|ferro)$/i, [18, 14]],
  [/^magnesi(?:um|o)$/i, [420, 400, 375]],
  [/^zin[ck]o?$/i, [11, 15, 10]],
  [/^(?:iodine|jod|iode|yodo)$/i, [0.15]],
  [/^selen(?:ium|io)?$/i, [0.055, 0.07]],
  [/^(?:copper|kupfer|cuivre|cobre)$/i, [0.9, 2, 1]],
  [/^mangan(?:es[eo])?$/i, [2.3, 2]],
  [/^chrom(?:ium|e)?$/i, [0.035, 0.12, 0.04]],
  [/^molybden\w*$/i, [0.045, 0.075, 0.05]],
  [/^potassium$/i, [4700, 3500, 2000]],
  [/^sodium$/i, [2300, 2400]],
];

/** More milligrams than any supplement holds. Such an amount is "mcg" that lost its "c". */
const ceilings: [RegExp, number][] = [
  [/^(?:vitamin[ae]? d\d?|selen(?:ium|io)?|chrom(?:ium|e)?|molybden\w*)$/i, 2],
  [
    /^(?:vitamin[ae]? (?:a|k\d?|b-?12)|biotin[ae]?|folate|folic acid|iodine|jod|iode|yodo)$/i,
    30,
  ],
];

const milligramsPer: Record<string, number> = { g: 1000, mg: 1, mcg: 0.001 };

/** A child's reference can be a quarter of an adult's, while a lost digit or point is tenfold. */
const toleratedFactor = 6;

/** Whether an amount is beyond belief, or at odds with its printed percentage as "15" for "1.5" is. */
export function isMisread(
  name: string,
  amount: number,
  unit: string,
  percentage: number | null,
): boolean {
  const scale = milligramsPer[unit.replace(/ .*/, '')];
  if (!scale) return false;

  const milligrams = amount * scale;
  if (
    ceilings.some(
      ([pattern, ceiling]) => pattern.test(name) && milligrams > ceiling,
    )
  )
    return true;

  const intakes = references.find(([pattern]) => pattern.test(name))?.[1];
  // A small percentage is rounded too coarsely to check anything.
  if (!intakes || percentage === null || percentage < 3) return false;

  return intakes.every((intake) => {
    const ratio = milligrams / ((intake * percentage) / 100);
    return ratio > toleratedFactor || ratio < 1 / toleratedFactor;
  });
}
