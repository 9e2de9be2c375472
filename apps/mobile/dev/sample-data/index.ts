import type { Database } from '@/db/database';
import { migrateDatabase } from '@/db/migrate';
import { saveOnboardingAnswers } from '@/db/settings';
import { chooseLanguage } from '@/lib/locale/choose-language';
import { dayOf, type Day } from '@/lib/time/days';
import { device } from '../stand-ins/device';
import { secrets } from '../stand-ins/secrets';

interface SampleArea {
  fill(db: Database, today: Day): void;
}

const areas = require.context('./areas', false, /\.ts$/);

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
    for (const name of areas.keys())
      areas<SampleArea>(name).fill(transaction, dayOf(now));
  });
}
