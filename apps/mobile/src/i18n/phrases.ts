import type { Phase } from '@lovage/content';
import type { TFunction } from 'i18next';

/** "1 · Reset" */
export function phaseName(t: TFunction, phase: Phase): string {
  return t('phases.numbered', { phase, name: t(`phases.${phase}.name`) });
}

/** "45 min", "2 h" or "1 h 30 min" */
export function durationText(t: TFunction, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;

  if (hours === 0) return t('common.minutes', { minutes });
  if (minutes === 0) return t('common.hours', { hours });
  return t('common.hoursAndMinutes', { hours, minutes });
}

export function listText(t: TFunction, items: string[]): string {
  return items.join(t('common.listSeparator'));
}
