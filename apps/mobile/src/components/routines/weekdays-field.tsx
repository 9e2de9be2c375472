import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useFormats } from '@/i18n/use-language';
import { toggleWeekday } from '@/lib/routines/weekdays';
import { weekdaysFromMonday } from '@/lib/time/days';
import { Field, type BoundFieldProps } from '../forms/field';
import { Chip } from '../ui/chip';

export function WeekdaysField<Typed extends FieldValues, Clean>({
  control,
  name,
  label,
}: BoundFieldProps<Typed, Clean>): ReactNode {
  const formats = useFormats();
  const { field, fieldState } = useController({ control, name });
  const days: number[] = field.value;

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View
        role="group"
        aria-label={label}
        className="flex-row flex-wrap gap-2"
      >
        {weekdaysFromMonday.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formats.weekday(weekday, 'shortWeekday')}
            spokenLabel={formats.weekday(weekday, 'weekday')}
            isOn={days.includes(weekday)}
            onPress={() => field.onChange(toggleWeekday(days, weekday))}
          />
        ))}
      </View>
    </Field>
  );
}
