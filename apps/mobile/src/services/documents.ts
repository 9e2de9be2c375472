export type PickedDocument = { text: string } | 'tooLarge' | 'canceled';

/** Files that leave or enter the app. */
export interface Documents {
  /** Offers a JSON file through the share sheet. */
  share(fileName: string, json: string): Promise<void>;
  /** Reads a file that the user chooses, and keeps no copy of it. */
  pick(maxBytes: number): Promise<PickedDocument>;
  /** Removes the files that sharing left behind. */
  clear(): void;
}
