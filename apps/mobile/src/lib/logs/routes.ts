import { entryTypes } from './entry';

export const logNames = [...entryTypes, 'supplement', 'habit'] as const;
export type LogName = (typeof logNames)[number];

export const logRoutes: Record<LogName, string> = {
  symptom: '/log/symptom',
  glucose: '/log/glucose',
  sleep: '/log/sleep',
  water: '/log/water',
  win: '/log/win',
  supplement: '/supplements',
  habit: '/habits',
};

export function editorRoute(log: LogName, id: number | 'new'): string {
  return `${logRoutes[log]}/${id}`;
}
