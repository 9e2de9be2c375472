import * as z from 'zod/mini';
import type { FieldRules, Range } from '../forms/field-rules';
import { toTypedNumber } from '../locale/typed-number';
import type { GlucoseUnit, Settings } from '../settings/settings';
import { momentOf } from '../time/days';
import type { EntryType, NewEntry } from './entry';
import { glucoseScales, toShownGlucose, toStoredGlucose } from './glucose';
import { waterRange } from './water';

export const severityRange: Range = { min: 0, max: 10 };
export const qualityRange: Range = { min: 1, max: 5 };
export const sleepRange: Range = { min: 0, max: 16 };
const longestSymptomName = 40;
const longestWin = 280;

/** What the editor holds. Glucose is in the unit that the user sees. */
export type EntryValues = Pick<
  NewEntry,
  'date' | 'time' | 'value' | 'text' | 'quality'
>;
export type TypedEntry = Record<keyof EntryValues, string>;

type Fields = {
  [Name in 'value' | 'text' | 'quality']?: z.ZodMiniType<
    EntryValues[Name],
    string
  >;
};

const unused = z.pipe(
  z.string(),
  z.transform(() => null),
);

export function entrySchema(
  rules: FieldRules,
  type: EntryType,
  glucoseUnit: GlucoseUnit,
): z.ZodMiniType<EntryValues, TypedEntry> {
  const fields: Record<EntryType, Fields> = {
    symptom: {
      text: rules.text(longestSymptomName),
      value: rules.number(severityRange),
    },
    glucose: { value: rules.number(glucoseScales[glucoseUnit].range) },
    sleep: {
      value: z.pipe(
        z.transform(withMinutesAsFraction),
        rules.number(sleepRange),
      ),
      quality: rules.number(qualityRange),
    },
    water: { value: rules.number(waterRange) },
    win: { text: rules.text(longestWin) },
  };

  return z.object({
    date: z.string(),
    time: z.string(),
    value: unused,
    text: unused,
    quality: unused,
    ...fields[type],
  });
}

export function winSchema(
  rules: FieldRules,
): z.ZodMiniType<{ text: string }, { text: string }> {
  return z.object({ text: rules.text(longestWin) });
}

/** Each step of a rating, as the text that its field holds. */
export function ratingSteps({ min, max }: Range): string[] {
  return Array.from({ length: max - min + 1 }, (_, step) => String(min + step));
}

export function shownValueOf(
  { type, value }: Pick<NewEntry, 'type' | 'value'>,
  glucoseUnit: GlucoseUnit,
): number | null {
  return type === 'glucose' && value !== null
    ? toShownGlucose(value, glucoseUnit)
    : value;
}

export function toTypedEntry(
  entry: NewEntry,
  { lang, glucoseUnit }: Pick<Settings, 'lang' | 'glucoseUnit'>,
): TypedEntry {
  const value = shownValueOf(entry, glucoseUnit);

  return {
    date: entry.date,
    time: entry.time,
    value: value === null ? '' : toTypedNumber(value, lang),
    text: entry.text ?? '',
    quality: String(entry.quality ?? ''),
  };
}

/** What wasn't touched stays exact, despite a rounded unit or another time zone. */
export function applyValues<Entry extends NewEntry>(
  entry: Entry,
  values: EntryValues,
  glucoseUnit: GlucoseUnit,
): Entry {
  const isSameMoment = values.date === entry.date && values.time === entry.time;

  return {
    ...entry,
    ...values,
    at: isSameMoment
      ? entry.at
      : momentOf(values.date, values.time).toISOString(),
    value: valueToStore(entry, values.value, glucoseUnit),
  };
}

function valueToStore(
  entry: NewEntry,
  shown: number | null,
  glucoseUnit: GlucoseUnit,
): number | null {
  if (shown === shownValueOf(entry, glucoseUnit)) return entry.value;
  return entry.type === 'glucose' && shown !== null
    ? toStoredGlucose(shown, glucoseUnit)
    : shown;
}

/** "7:30" hours is "7 30/60". */
function withMinutesAsFraction(hours: string): string {
  return hours.replace(/[:：h]([0-5]\d)\s*$/, ' $1/60');
}
