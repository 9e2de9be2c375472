import { useMemo } from 'react';
import { readSettings, saveOnboardingAnswers } from '@/db/settings';
import { chooseLanguage } from '@/lib/locale/choose-language';
import type { OnboardingAnswers, Settings } from '@/lib/settings/settings';
import { useOnboardingStore } from '@/store/onboarding';
import { useLiveQuery } from './use-live-query';
import { useServices } from './use-services';
import { useWrite } from './use-write';

/**
 * The settings, once the notice is accepted. That takes both records: the
 * keychain outlives an uninstall, and a database can come from another phone.
 */
export function useAcceptedSettings(): Settings | null {
  const { secrets } = useServices();
  const stored = useLiveQuery(['settings'], readSettings);

  return useMemo(
    () => (stored && secrets.get('noticeAccepted') ? stored : null),
    [stored, secrets],
  );
}

interface Onboarding extends Omit<OnboardingAnswers, 'disclaimerAcceptedAt'> {
  disclaimerAcceptedAt: string | undefined;
  answer(answers: Partial<OnboardingAnswers>): void;
}

/** The answers so far, with what is stored or what the phone suggests for the rest. */
export function useOnboarding(): Onboarding {
  const { device } = useServices();
  const stored = useLiveQuery(['settings'], readSettings);
  const given = useOnboardingStore();
  const known = { ...stored, ...given };

  return {
    lang: known.lang ?? chooseLanguage(device.languageTags()),
    phase: known.phase ?? 1,
    units: known.units ?? (device.usesImperialUnits() ? 'imperial' : 'metric'),
    disclaimerAcceptedAt: given.disclaimerAcceptedAt,
    answer: useOnboardingStore.setState,
  };
}

export function useFinishOnboarding(): (answers: OnboardingAnswers) => void {
  const { secrets } = useServices();
  const write = useWrite();

  return (answers) =>
    write(
      (db) => {
        saveOnboardingAnswers(db, answers);
        secrets.set('noticeAccepted', 'yes');
      },
      () => useOnboardingStore.setState({}, true),
    );
}
