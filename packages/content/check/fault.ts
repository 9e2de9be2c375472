export interface Fault {
  /** The path within the data folder. */
  file: string;
  message: string;
}

export function faultsIn(file: string, messages: string[]): Fault[] {
  return messages.map((message) => ({ file, message }));
}
