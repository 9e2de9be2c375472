import type { VoiceLanguage } from '@/lib/voice/voice-languages';
import { useSettings } from '../use-settings';

export function useVoiceLanguage(): VoiceLanguage {
  const { voiceLang, lang } = useSettings();
  return voiceLang ?? lang;
}
