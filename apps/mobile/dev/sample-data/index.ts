import type { Database } from '@/db/database';
import { migrateDatabase } from '@/db/migrate';
import { saveOnboardingAnswers } from '@/db/settings';
import { chooseLanguage } from '@/lib/locale/choose-language';
import { dayOf } from '@/lib/time/days';
import { device } from '../stand-ins/device';
import { secrets } from '../stand-ins/secrets';
import { fillKitchen } from './areas/kitchen';
import { fillLogs } from './areas/logs';
import { fillNotebook } from './areas/notebook';
import { fillRoutines } from './areas/routines';
import { fillWorkouts } from './areas/workouts';

const areas = [fillKitchen, fillLogs, fillNotebook, fillRoutines, fillWorkouts];

/** `?sample` skips onboarding and fills every screen, `?sample=empty` only skips it, and `&imperial` sets the units. */
export async function fillWithSample(
  db: Database,
  query: URLSearchParams,
): Promise<void> {
  await migrateDatabase(db);

  const now = new Date();
  secrets.set('noticeAccepted', 'yes');
  saveOnboardingAnswers(db, {
    lang: chooseLanguage(device.languageTags()),
    phase: 1,
    units: query.has('imperial') ? 'imperial' : 'metric',
    disclaimerAcceptedAt: now.toISOString(),
  });

  if (query.get('sample') === 'empty') return;
  db.transaction((transaction) => {
    for (const fill of areas) fill(transaction, dayOf(now));
  });
}
