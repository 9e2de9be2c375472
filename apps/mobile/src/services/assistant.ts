import type { QueuedCommand } from '@/lib/commands/queued-command';

/** The commands that Siri and the Shortcuts app leave for Lovage. */
export interface Assistant {
  /** Reports each command once, also those from before the app started. */
  onCommand(listener: (command: QueuedCommand) => void): () => void;
  clear(): void;
}
