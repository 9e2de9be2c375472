import type { Language } from '@lovage/content';
import * as z from 'zod/mini';
import type { FieldRules } from '../forms/field-rules';
import { toTypedNumber } from '../locale/typed-number';
import { hasOrderedRange, labValueRange, type LabValues } from './lab-result';

export type TypedLab = Record<keyof LabValues, string>;

export function labFormSchema(
  rules: FieldRules,
  lowAboveHigh: string,
): z.ZodMiniType<LabValues, TypedLab> {
  return z
    .object({
      test: rules.text(80),
      value: rules.number(labValueRange),
      unit: z.pipe(
        rules.optionalText(30),
        z.transform((unit) => unit ?? ''),
      ),
      refLow: rules.optionalNumber(labValueRange),
      refHigh: rules.optionalNumber(labValueRange),
      date: z.string(),
    })
    .check(
      z.refine(hasOrderedRange, { path: ['refHigh'], error: lowAboveHigh }),
    );
}

export function toTypedLab(
  { test, value, unit, refLow, refHigh, date }: LabValues,
  language: Language,
): TypedLab {
  return {
    test,
    value: toTypedNumber(value, language),
    unit,
    refLow: refLow === null ? '' : toTypedNumber(refLow, language),
    refHigh: refHigh === null ? '' : toTypedNumber(refHigh, language),
    date,
  };
}
