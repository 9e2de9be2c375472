import type { Intent } from './intent';

/**
 * Entries separated by white space. `could-you` is a phrase, `glass(|es)` is
 * two entries, and `vitamin*` takes any short ending. The longest match wins,
 * and an entry in two lists counts as both.
 */
type Entries = string;

export interface WordLists {
  /** Denials, plans, and harmless words that mean something else together. */
  refusal: Entries;
  /** Asks for information: "how", "did I", "show". */
  question: Entries;
  /** Makes a question only at the start of a sentence: "habe ich". */
  opener?: Entries;
  /** May stand before the start of a sentence: "hey", "well". */
  greeting: Entries;
  /** Keeps a sentence a command despite its question mark: "could you". */
  request: Entries;
  /** Makes an order of a verb that has no tense: the "đi" of "uống nước đi". */
  urging?: Entries;
  /** Puts a verb that has no tense in the past: "đã", "แล้ว". */
  pastMarker?: Entries;
  water: Entries;
  /** Fits water but not supplements: "cold", "some", "another". */
  waterDetail: Entries;
  /** Names all of them, never one product. */
  supplements: Entries;
  workout: Entries;
  summary: Entries;
  /** Asks for the summary in a question: "doing", "left", "goal". */
  progress: Entries;
  today: Entries;
  /** Logs water, but marks no supplement: "add", "count". */
  add: Entries;
  record: Entries;
  /** What the speaker did with water or supplements: "drank", "had". */
  drank: Entries;
  /** What the speaker did with supplements only. */
  took: Entries;
  /** Drank, of a bottle; ran out, of water or supplements. */
  finished?: Entries;
  /** Past forms that are about someone else unless `speaker` is said too. */
  anyPerson?: Entries;
  speaker?: Entries;
  start: Entries;
  /** Turns a wish to work out into a command. */
  now: Entries;
  /** Tells the time by the next noun, which needn't be listed: "after". */
  preposition: Entries;
  /** The same, where the noun comes first: "után". */
  postposition?: Entries;
  /** When or where something was drunk or taken: "tonight", "at work". */
  circumstance: Entries;
  with: Entries;
  /** Small words that fit even without a verb: "the", "my", "of". */
  link: Entries;
  /** Everyday words that change no command. */
  filler: Entries;
  /** "A", which is also the number one. */
  article?: Entries;
  and: Entries;
  /** Says that a size is per glass and not the total. */
  each: Entries;
  /** The spoken decimal separator. */
  point: Entries;
}

export interface PhraseTable {
  examples: Record<Intent['kind'], string>;
  writtenWithoutSpaces?: true;
  words: WordLists;
  numbers: Record<number, Entries>;
  /** By size in milliliters. */
  units: Record<number, Entries>;
  /** By size in milliliters. */
  containers: Record<number, Entries>;
}
