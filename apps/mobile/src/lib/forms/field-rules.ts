import type { Language } from '@lovage/content';
import * as z from 'zod/mini';
import { parseTypedNumber } from '../locale/typed-number';

export interface Range {
  min: number;
  max: number;
}

export interface FieldMessages {
  required: string;
  notANumber: string;
  outOfRange(range: Range): string;
  tooLong(maxLength: number): string;
}

type Rule<Value> = z.ZodMiniType<Value, string>;

/** Turn the text of a field into a clean value. An optional field left empty is null. */
export interface FieldRules {
  text(maxLength: number): Rule<string>;
  optionalText(maxLength: number): Rule<string | null>;
  number(range: Range): Rule<number>;
  optionalNumber(range: Range): Rule<number | null>;
}

type Reading<Value> = { value: Value } | { problem: string };
type Reader<Value> = (text: string) => Reading<Value>;

export function createFieldRules(
  language: Language,
  messages: FieldMessages,
): FieldRules {
  function textReader(maxLength: number): Reader<string> {
    // Spreading counts an emoji as one character, where `length` counts two.
    return (text) =>
      [...text].length > maxLength
        ? { problem: messages.tooLong(maxLength) }
        : { value: text };
  }

  function numberReader(range: Range): Reader<number> {
    return (text) => {
      const value = parseTypedNumber(text, language);
      if (value === null) return { problem: messages.notANumber };
      if (value < range.min || value > range.max)
        return { problem: messages.outOfRange(range) };
      return { value };
    };
  }

  const required = { problem: messages.required };
  const nothing = { value: null };

  return {
    text: (maxLength) => rule(textReader(maxLength), required),
    optionalText: (maxLength) =>
      rule<string | null>(textReader(maxLength), nothing),
    number: (range) => rule(numberReader(range), required),
    optionalNumber: (range) =>
      rule<number | null>(numberReader(range), nothing),
  };
}

function rule<Value>(
  read: Reader<Value>,
  whenEmpty: Reading<Value>,
): Rule<Value> {
  return z.pipe(
    z.string().check(z.trim()),
    z.transform((text: string, context) => {
      const reading = text === '' ? whenEmpty : read(text);
      if ('value' in reading) return reading.value;

      context.issues.push({
        code: 'custom',
        input: text,
        message: reading.problem,
      });
      return z.NEVER;
    }),
  );
}
