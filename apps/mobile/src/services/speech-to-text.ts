export type SpeechFailure =
  'denied' | 'unavailable' | 'needsModel' | 'interrupted';

/** Listening ends with one call of `onHeard` or `onFailure`, unless it is stopped first. */
export interface SpeechListener {
  /** The words so far, which may still change. */
  onPartial(text: string): void;
  /** Empty after silence. */
  onHeard(text: string): void;
  onFailure(failure: SpeechFailure): void;
}

/** Recognizes speech on the phone itself, or fails. */
export interface SpeechToText {
  /** Listens for one sentence, or until the returned function is called. */
  listen(locale: string, listener: SpeechListener): () => void;
  /** Asks the phone for the language that `needsModel` found missing. */
  downloadModel(locale: string): Promise<void>;
}
