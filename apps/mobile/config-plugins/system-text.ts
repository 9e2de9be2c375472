import { appStrings } from '@lovage/content/app-strings';
import type { Intent } from '../src/lib/voice/intent';
import type { VoiceLanguage } from '../src/lib/voice/voice-languages';
import phrases from './assistant-phrases.json';

type SystemText = typeof appStrings.en.system;
export type CommandKind = Intent['kind'];

export const commandKinds: CommandKind[] = [
  'logWater',
  'markSupplementsTaken',
  'startWorkout',
  'daySummary',
];

const translations: Partial<Record<VoiceLanguage, { system?: SystemText }>> =
  appStrings;

/** Permission prompts and widget names, which the phone shows in its own language. */
export function systemText(language: VoiceLanguage): SystemText {
  return translations[language]?.system ?? appStrings.en.system;
}

export function commandTitle(
  kind: CommandKind,
  language: VoiceLanguage,
): string {
  return phrases[language].titles[kind];
}

/** Siri takes only phrases that name the app. */
export function siriPhrase(kind: CommandKind, language: VoiceLanguage): string {
  return phrases[language].phrase
    .replace('{title}', commandTitle(kind, language))
    .replace('{app}', '${applicationName}');
}
