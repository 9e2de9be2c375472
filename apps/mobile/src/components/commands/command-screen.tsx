import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { readCommand } from '@/lib/commands/read-command';
import { ConfirmCommandScreen } from './confirm-command-screen';
import { DaySummaryScreen } from './day-summary-screen';
import { TypedCommandScreen } from './typed-command-screen';

/** Any web page can open this link, so a command that changes something waits for a tap. */
export function CommandScreen(): ReactNode {
  const intent = readCommand(useLocalSearchParams());

  if (!intent) return <TypedCommandScreen />;
  if (intent.kind === 'daySummary') return <DaySummaryScreen />;
  return <ConfirmCommandScreen intent={intent} />;
}
