import type { Localized } from '../languages';

export type IntervalKind = 'warmUp' | 'work' | 'rest' | 'coolDown';

export interface WorkoutInterval {
  kind: IntervalKind;
  label: Localized<string>;
  howTo: Localized<string>;
  seconds: number;
}

export interface WorkoutSession {
  id: string;
  week: number;
  /** The session's place in its week, from 1 to 3. It is not a weekday. */
  day: number;
  title: Localized<string>;
  intervals: WorkoutInterval[];
}

export interface Caption {
  /** When the voice starts this line. It stands until the next one starts. */
  atSec: number;
  text: Localized<string>;
}

export interface Meditation {
  id: string;
  title: Localized<string>;
  summary: Localized<string>;
  /** A file name under `@lovage/content/audio/`. */
  audioAsset: string;
  durationSec: number;
  captions: Caption[];
}
