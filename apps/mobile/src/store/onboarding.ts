import { create } from 'zustand';
import type { OnboardingAnswers } from '@/lib/settings/settings';

/** The answers so far. Nothing is stored until the last step. */
export const useOnboardingStore = create<Partial<OnboardingAnswers>>(
  () => ({}),
);
