import type { Language } from '@lovage/content';
import {
  nutrientKinds,
  type Nutrient,
  type NutrientKind,
} from '@lovage/shared';
import * as z from 'zod/mini';
import type { FieldRules, Range } from '../forms/field-rules';
import { nameKey } from '../locale/name-key';
import { toTypedNumber } from '../locale/typed-number';
import type { SupplementValues } from './supplement';
import { everyDay, weekdaysRule } from './weekdays';

interface TypedNutrient {
  name: string;
  amount: string;
  unit: string;
  kind: NutrientKind;
}

export interface TypedSupplement extends Omit<SupplementValues, 'nutrients'> {
  nutrients: TypedNutrient[];
}

const longest = { name: 80, dose: 60, nutrientName: 300, unit: 30 };

/** Live cultures are counted in the billions. */
const amountRange: Range = { min: 0, max: 1e13 };

const newSupplement: SupplementValues = {
  name: '',
  dose: '',
  days: everyDay,
  time: '08:00',
  nutrients: [],
  photoUri: null,
};

export const blankNutrient: TypedNutrient = {
  name: '',
  amount: '',
  unit: '',
  kind: 'ingredient',
};

export function supplementSchema(
  rules: FieldRules,
  whenNoDay: string,
): z.ZodMiniType<SupplementValues, TypedSupplement> {
  return z.object({
    name: rules.text(longest.name),
    dose: z.pipe(
      rules.optionalText(longest.dose),
      z.transform((dose) => dose ?? ''),
    ),
    days: weekdaysRule(whenNoDay),
    time: z.string(),
    nutrients: nutrientsRule(rules),
    photoUri: z.nullable(z.string()),
  });
}

/** A row left blank, such as the one that a failed scan opens, is dropped rather than refused. */
function nutrientsRule(
  rules: FieldRules,
): z.ZodMiniType<Nutrient[], TypedNutrient[]> {
  const nutrient = z.object({
    name: rules.text(longest.nutrientName),
    amount: rules.optionalNumber(amountRange),
    unit: rules.optionalText(longest.unit),
    kind: z.enum(nutrientKinds),
  });
  const row = z.pipe(
    z.transform((typed: TypedNutrient) => (isFilledIn(typed) ? typed : null)),
    z.nullable(nutrient),
  );

  return z.pipe(
    z.array(row),
    z.transform((rows) => rows.filter((filled) => filled !== null)),
  );
}

export function toTypedSupplement(
  language: Language,
  {
    name,
    dose,
    days,
    time,
    nutrients,
    photoUri,
  }: SupplementValues = newSupplement,
): TypedSupplement {
  return {
    name,
    dose,
    days,
    time,
    nutrients: nutrients.map((nutrient) => toTypedNutrient(nutrient, language)),
    photoUri,
  };
}

/** Scanned rows join the typed ones, and fill in an amount left empty. Nothing that was typed is lost. */
export function withScanned(
  typed: TypedNutrient[],
  scanned: Nutrient[],
  language: Language,
): TypedNutrient[] {
  const kept = typed.filter(isFilledIn);
  const read = scanned.map((nutrient) => toTypedNutrient(nutrient, language));
  const completed = kept.map((row) =>
    row.amount + row.unit === '' ? (namesake(row, read) ?? row) : row,
  );

  return [...completed, ...read.filter((row) => !namesake(row, kept))];
}

function namesake(
  { name }: TypedNutrient,
  rows: TypedNutrient[],
): TypedNutrient | undefined {
  return rows.find((row) => nameKey(row.name) === nameKey(name));
}

function isFilledIn({ name, amount, unit }: TypedNutrient): boolean {
  return (name + amount + unit).trim() !== '';
}

function toTypedNutrient(
  { name, amount, unit, kind }: Nutrient,
  language: Language,
): TypedNutrient {
  return {
    name,
    amount: amount === null ? '' : toTypedNumber(amount, language),
    unit: unit ?? '',
    kind,
  };
}
