export interface Audio {
  /** A short bell, heard over any music that is playing. */
  chime(): void;
}
