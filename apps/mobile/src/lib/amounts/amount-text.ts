import {
  localize,
  type Ingredient,
  type Language,
  type Quantity,
  type Unit,
} from '@lovage/content';
import { formatsFor } from '../locale/formats';
import type { UnitSystem } from '../settings/settings';
import { countedName, grammaticalCount } from './grammar';
import type { Amount, Trace } from './round-amount';

/** How one user reads amounts. */
export interface AmountStyle {
  language: Language;
  system: UnitSystem;
  withUnit(amount: string, unit: Exclude<Unit, 'piece'>, count: number): string;
  withCounter(amount: string, counter: string): string;
  withName(
    amount: string,
    name: string,
    kind: 'measure' | 'count' | 'trace',
  ): string;
  trace(trace: Trace): string;
}

export interface NamedAmount {
  amount: string;
  /** In the form that suits the amount. */
  name: string;
  /** The two as running text: "200 g de pollo", "5 jajek". */
  phrase: string;
}

const fractions: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

/** "1¼" for quarters, and the language's own decimals for anything else. */
export function fractionText(value: number, language: Language): string {
  const fraction = fractions[value % 1];
  if (!fraction) return formatsFor(language).number(value);

  return value < 1 ? fraction : `${Math.floor(value)}${fraction}`;
}

export function amountText(
  amount: Amount,
  ingredient: Ingredient | undefined,
  style: AmountStyle,
): string {
  if (typeof amount === 'string') return style.trace(amount);

  const counter =
    ingredient && localize(ingredient.text, style.language).counter;
  return amount.map((part) => quantityText(part, counter, style)).join(' ');
}

/** An amount of an ingredient, or of something that is known only by its typed name. */
export function nameAmount(
  rounded: Amount,
  of: Ingredient | string,
  style: AmountStyle,
): NamedAmount {
  const isTrace = typeof rounded === 'string';
  const [first] = isTrace ? [] : rounded;
  const count = first?.unit === 'piece' ? first.qty : null;
  const isTyped = typeof of === 'string';
  const amount = amountText(rounded, isTyped ? undefined : of, style);
  const name = isTyped ? of : countedName(of, count, style.language);
  const kind = count === null ? 'measure' : 'count';

  return {
    amount,
    name,
    phrase: style.withName(amount, name, isTrace ? 'trace' : kind),
  };
}

function quantityText(
  { qty, unit }: Quantity,
  counter: string | undefined,
  style: AmountStyle,
): string {
  const { language } = style;
  const isDecimal = unit === 'kg' || unit === 'l';
  const number = isDecimal
    ? formatsFor(language).number(qty)
    : fractionText(qty, language);

  if (unit !== 'piece')
    return style.withUnit(number, unit, grammaticalCount(qty, language));
  return counter ? style.withCounter(number, counter) : number;
}
