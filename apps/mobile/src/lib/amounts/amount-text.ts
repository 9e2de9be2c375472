import {
  localize,
  type Ingredient,
  type Language,
  type Quantity,
} from '@lovage/content';
import { appStrings } from '@lovage/content/app-strings';
import { cached } from '../cached';
import { formatsFor } from '../locale/formats';
import type { UnitSystem } from '../settings/settings';
import { countedName, pluralForm } from './grammar';
import type { Amount } from './round-amount';

/** How one user reads amounts. */
export interface AmountStyle {
  language: Language;
  system: UnitSystem;
}

export interface NamedAmount {
  amount: string;
  /** In the form that suits the amount. */
  name: string;
  /** The two as running text: "200 g de pollo", "5 jajek". */
  phrase: string;
}

const fractions: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

/** A stepper tap words some seventy strings, which would take i18next more than half a frame. */
const wordsFor = cached((language: Language) => {
  const english = appStrings.en.amounts;
  const own = appStrings[language].amounts;
  const of: Record<string, string> = { ...english.of, ...own.of };
  return {
    ...english,
    ...own,
    of,
    withName: { ...english.withName, ...own.withName },
  };
});

/** "1¼" for quarters, and the language's own decimals for anything else. */
export function fractionText(value: number, language: Language): string {
  const fraction = fractions[value % 1];
  if (!fraction) return formatsFor(language).number(value);

  return value < 1 ? fraction : `${Math.floor(value)}${fraction}`;
}

export function amountText(
  amount: Amount,
  ingredient: Ingredient | undefined,
  { language }: AmountStyle,
): string {
  if (typeof amount === 'string') return wordsFor(language)[amount];

  const counter = ingredient && localize(ingredient.text, language).counter;
  return amount.map((part) => quantityText(part, counter, language)).join(' ');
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
  const kind = count === null ? 'measure' : 'count';
  const template = wordsFor(style.language).withName[isTrace ? 'trace' : kind];

  const isTyped = typeof of === 'string';
  const amount = amountText(rounded, isTyped ? undefined : of, style);
  const name = isTyped ? of : countedName(of, count, style.language);
  return { amount, name, phrase: fill(template, { amount, name }) };
}

function quantityText(
  { qty, unit }: Quantity,
  counter: string | undefined,
  language: Language,
): string {
  const { of, counted } = wordsFor(language);
  const isDecimal = unit === 'kg' || unit === 'l';
  const amount = isDecimal
    ? formatsFor(language).number(qty)
    : fractionText(qty, language);
  if (unit === 'piece')
    return counter ? fill(counted, { amount, counter }) : amount;

  const template =
    of[unit] ??
    of[`${unit}_${pluralForm(qty, language)}`] ??
    `{{amount}} ${unit}`;
  return fill(template, { amount });
}

function fill(template: string, values: Record<string, string>): string {
  return template.replace(
    /\{\{(\w+)\}\}/g,
    (placeholder, name: string) => values[name] ?? placeholder,
  );
}
