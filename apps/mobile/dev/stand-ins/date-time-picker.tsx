import type { ReactNode } from 'react';
import { clockTimeOf, dayOf, momentOf } from '@/lib/time/days';
import type { DateTimePickerProps } from '@/services/date-time-picker';

export function DateTimePicker({
  mode,
  value,
  latest,
  onPick,
}: DateTimePickerProps): ReactNode {
  const isDate = mode === 'date';

  return (
    <input
      type={mode}
      aria-label={mode}
      defaultValue={isDate ? dayOf(value) : clockTimeOf(value)}
      max={latest && dayOf(latest)}
      required
      style={{ padding: 12 }}
      onChange={({ target }) => {
        if (!target.validity.valid) return;
        onPick(
          isDate
            ? momentOf(target.value)
            : momentOf(dayOf(value), target.value),
        );
      }}
    />
  );
}
