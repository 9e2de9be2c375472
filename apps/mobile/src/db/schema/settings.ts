import { languages, type Phase } from '@lovage/content';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { glucoseUnits, unitSystems } from '@/lib/settings/settings';
import { voiceLanguages } from '@/lib/voice/voice-languages';
import { flag } from './columns';

/** Holds one row, from the end of onboarding. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  lang: text({ enum: languages }).notNull(),
  phase: integer().$type<Phase>().notNull(),
  units: text({ enum: unitSystems }).notNull(),
  waterGoal_ml: integer().notNull().default(2000),
  glucoseUnit: text({ enum: glucoseUnits }).notNull().default('mg/dL'),
  remindersOn: flag().default(true),
  voiceLang: text({ enum: voiceLanguages }),
  disclaimerAcceptedAt: text().notNull(),
});
