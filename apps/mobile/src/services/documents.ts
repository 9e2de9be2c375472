export interface PickedDocument {
  bytes: number;
  text(): Promise<string>;
}

/** Files that leave or enter the app. */
export interface Documents {
  /** Offers a JSON file through the share sheet. */
  share(fileName: string, json: string): Promise<void>;
  /** Null when the user cancels. */
  pick(): Promise<PickedDocument | null>;
  /** Removes the copies that sharing and picking left behind. */
  clear(): void;
}
