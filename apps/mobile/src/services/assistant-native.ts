import { Platform, Settings as UserDefaults } from 'react-native';
import type { QueuedCommand } from '@/lib/commands/queued-command';
import type { Assistant } from './assistant';

/** config-plugins/AppIntents.swift appends to this list. */
const queueKey = 'assistantCommands';

/** Android's assistant opens links, so it queues nothing. */
const withoutQueue: Assistant = { onCommand: () => () => {}, clear() {} };

export function createNativeAssistant(): Assistant {
  if (Platform.OS !== 'ios') return withoutQueue;

  // The list is emptied asynchronously, so a command can still be in it when the next one comes.
  const reportedTimes = new Set<number>();

  return {
    clear,
    onCommand(listener) {
      function drain(): void {
        const queue: QueuedCommand[] = UserDefaults.get(queueKey) ?? [];
        if (queue.length > 0) clear();

        for (const command of queue) {
          if (reportedTimes.has(command.at)) continue;
          reportedTimes.add(command.at);
          listener(command);
        }
      }

      const watch = UserDefaults.watchKeys(queueKey, drain);
      drain();
      return () => UserDefaults.clearWatch(watch);
    },
  };
}

function clear(): void {
  UserDefaults.set({ [queueKey]: [] });
}
