import type {
  SpeechFailure,
  SpeechListener,
  SpeechToText,
} from '@/services/speech-to-text';

export class FakeSpeechToText implements SpeechToText {
  /** Null while the microphone is off. */
  session: { locale: string; listener: SpeechListener } | null = null;
  downloads: string[] = [];
  canDownload = true;

  listen(locale: string, listener: SpeechListener) {
    this.session = { locale, listener };
    return () => void this.end();
  }

  async downloadModel(locale: string) {
    if (!this.canDownload) throw new Error('The download failed.');
    this.downloads.push(locale);
  }

  hear(text: string) {
    this.end()?.onHeard(text);
  }

  fail(failure: SpeechFailure) {
    this.end()?.onFailure(failure);
  }

  private end() {
    const listener = this.session?.listener;
    this.session = null;
    return listener;
  }
}
