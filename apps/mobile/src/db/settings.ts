import type { OnboardingAnswers, Settings } from '@/lib/settings/settings';
import type { Database } from './database';
import { settings } from './schema';

export function readSettings(db: Database): Settings | undefined {
  return db.select().from(settings).get();
}

/** Keeps the other settings of a database that came from a phone backup. */
export function saveOnboardingAnswers(
  db: Database,
  answers: OnboardingAnswers,
): void {
  db.insert(settings)
    .values({ id: 1, ...answers })
    .onConflictDoUpdate({ target: settings.id, set: answers })
    .run();
}

export function updateSettings(db: Database, changes: Partial<Settings>): void {
  db.update(settings).set(changes).run();
}
