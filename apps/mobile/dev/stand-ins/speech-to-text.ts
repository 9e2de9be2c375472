import type { SpeechToText } from '@/services/speech-to-text';

/** Long enough for the sheet to open before the prompt blocks the page. */
const promptDelayMs = 400;

/** A browser's recognizer sends audio to its maker, so a prompt takes the place of speaking. */
export const speechToText: SpeechToText = {
  listen(locale, { onHeard }) {
    const timeout = setTimeout(() => {
      const text = window.prompt(`What does the microphone hear? (${locale})`);
      if (text !== null) onHeard(text);
    }, promptDelayMs);
    return () => clearTimeout(timeout);
  },
  async downloadModel() {},
};
