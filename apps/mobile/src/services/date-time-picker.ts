import type { Language } from '@lovage/content';
import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  latest?: Date | undefined;
  language: Language;
  onPick(value: Date): void;
  onClose(): void;
}

/** Shown for as long as it is rendered. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
