import { useEffect, useEffectEvent } from 'react';
import {
  isStillWanted,
  type QueuedCommand,
} from '@/lib/commands/queued-command';
import { readCommand } from '@/lib/commands/read-command';
import { useServices } from '../use-services';
import { useSettings } from '../use-settings';
import { useRunCommand } from './use-run-command';

export function useAssistantCommands(): void {
  const { assistant } = useServices();
  const { disclaimerAcceptedAt } = useSettings();
  const runCommand = useRunCommand();

  const run = useEffectEvent((command: QueuedCommand) => {
    const intent = readCommand(command);
    if (intent && isStillWanted(command, disclaimerAcceptedAt, Date.now()))
      runCommand(intent, new Date(command.at));
  });

  useEffect(() => assistant.onCommand((command) => run(command)), [assistant]);
}
