import type { QueuedCommand } from '@/lib/commands/queued-command';
import type { Assistant } from '@/services/assistant';
import { Listeners } from './listeners';

export class FakeAssistant implements Assistant {
  queue: QueuedCommand[] = [];
  private readonly changes = new Listeners();

  onCommand(listener: (command: QueuedCommand) => void) {
    const drain = () => this.queue.splice(0).forEach(listener);
    drain();
    return this.changes.add(drain);
  }

  clear() {
    this.queue = [];
  }

  ask(kind: string, details: Partial<QueuedCommand> = {}) {
    this.queue.push({ kind, at: Date.now(), ...details });
    this.changes.emit();
  }
}
