export interface Device {
  /** The phone's languages, most preferred first: `['pt-BR', 'en-US']`. */
  languageTags(): string[];
  usesImperialUnits(): boolean;
  /** Opens Lovage's page in the phone's settings. */
  openSettings(): void;
  /** Only where the user has to allow alarms to ring on time: Android 14 and later. */
  openAlarmSettings?: () => void;
  vibrate(feel: 'tick' | 'alert'): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(tag: string): () => void;
  /** Calls back whenever the user returns to the app, until the returned function is called. */
  onForeground(listener: () => void): () => void;
}
