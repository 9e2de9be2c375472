import * as z from 'zod/mini';
import type { FieldRules } from '../forms/field-rules';
import type { Day } from '../time/days';

export const journalKinds = ['daily', 'dream'] as const;
export type JournalKind = (typeof journalKinds)[number];

export interface JournalEntry {
  id: number;
  kind: JournalKind;
  date: Day;
  /** The answers to the date's prompts. A dream has none. */
  gratitude: string | null;
  reflection: string | null;
  body: string;
}

export type JournalValues = Omit<JournalEntry, 'id'>;

type TypedEntry = JournalValues & { gratitude: string; reflection: string };

const longestText = 50_000;

export function journalFormSchema(
  rules: FieldRules,
  nothingWritten: string,
): z.ZodMiniType<JournalValues, TypedEntry> {
  const writing = rules.optionalText(longestText);

  return z
    .object({
      kind: z.enum(journalKinds),
      date: z.string(),
      gratitude: writing,
      reflection: writing,
      body: z.pipe(
        writing,
        z.transform((body) => body ?? ''),
      ),
    })
    .check(
      z.refine((entry) => excerptOf(entry) !== '', {
        path: ['body'],
        error: nothingWritten,
      }),
    );
}

/** The first 160 characters of what was written, on one line. */
export function excerptOf({
  gratitude,
  reflection,
  body,
}: JournalValues): string {
  const text = [gratitude, reflection, body].filter(Boolean).join(' ');
  // Unlike `slice`, this never cuts an emoji in half.
  const [start = ''] = /^[^]{0,160}/u.exec(text) ?? [];

  return start.replace(/\s+/g, ' ') + (start === text ? '' : '…');
}
