import type { Ingredient, Language, Unit } from '@lovage/content';
import { parseTypedNumber } from '../locale/typed-number';
import type { UnitSystem } from '../settings/settings';
import { packOf, type Grocery } from './grocery';
import { mostByUnit } from './grocery-form';

/** What was typed on one line, such as "2 lb ground beef" or "eggs 6". */
export interface TypedLine {
  name: string;
  qty?: number;
  unit?: Unit;
}

const numberInText = /[-−]?[.,]?\p{N}(?:[.,/ ]?\p{N})*/u;

/** Without a unit, a larger number of something that is weighed can't mean pieces. */
const mostPieces = 24;

export function readTypedLine(
  text: string,
  language: Language,
  unitWords: [string, Unit][],
): TypedLine {
  const match = numberInText.exec(text);
  const qty = match && parseTypedNumber(match[0], language);
  if (!match || qty === null) return { name: text };

  const before = text.slice(0, match.index);
  const after = text.slice(match.index + match[0].length).trim();
  const [word = '', unit] =
    unitWords.find(([candidate]) =>
      `${after} `.toLowerCase().startsWith(`${candidate.toLowerCase()} `),
    ) ?? [];

  return {
    name: `${before} ${after.slice(word.length)}`.trim(),
    qty,
    ...(unit && { unit }),
  };
}

/** The typed amount of an ingredient, or its usual pack. Null for an amount that only the form can explain. */
export function groceryOfLine(
  { qty, unit }: TypedLine,
  ingredient: Ingredient,
  system: UnitSystem,
  language: Language,
): Grocery | null {
  const pack = packOf(ingredient, system, language);
  if (qty === undefined) return pack;

  const meant = unit ?? (qty <= mostPieces ? 'piece' : pack.unit);
  return qty > 0 && qty <= mostByUnit[meant]
    ? { ...pack, qty, unit: meant }
    : null;
}
