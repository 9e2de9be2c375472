import type { Language, Phase } from '@lovage/content';
import type { VoiceLanguage } from '../voice/voice-languages';

export const unitSystems = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof unitSystems)[number];

export const glucoseUnits = ['mg/dL', 'mmol/L'] as const;
export type GlucoseUnit = (typeof glucoseUnits)[number];

export interface Settings {
  lang: Language;
  phase: Phase;
  units: UnitSystem;
  waterGoal_ml: number;
  glucoseUnit: GlucoseUnit;
  remindersOn: boolean;
  /** Null follows the app's language. */
  voiceLang: VoiceLanguage | null;
  disclaimerAcceptedAt: string;
}

export type OnboardingAnswers = Pick<
  Settings,
  'lang' | 'phase' | 'units' | 'disclaimerAcceptedAt'
>;
