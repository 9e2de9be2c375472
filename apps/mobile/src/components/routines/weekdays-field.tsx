import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormats } from '@/i18n/use-language';
import { toggleWeekday } from '@/lib/routines/weekdays';
import { weekdaysFromMonday } from '@/lib/time/days';
import { Field, type BoundFieldProps } from '../forms/field';
import { Text } from '../ui/text';

export function WeekdaysField<Typed extends FieldValues, Clean>({
  control,
  name,
}: Omit<BoundFieldProps<Typed, Clean>, 'label'>): ReactNode {
  const { t } = useTranslation();
  const label = t('logs.schedule.days');
  const { field, fieldState } = useController({ control, name });
  const days: number[] = field.value;

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View
        role="group"
        aria-label={label}
        className="flex-row flex-wrap justify-between gap-0.5"
      >
        {weekdaysFromMonday.map((weekday) => (
          <WeekdayToggle
            key={weekday}
            weekday={weekday}
            isOn={days.includes(weekday)}
            onPress={() => field.onChange(toggleWeekday(days, weekday))}
          />
        ))}
      </View>
    </Field>
  );
}

interface WeekdayToggleProps {
  weekday: number;
  isOn: boolean;
  onPress(): void;
}

/** Narrower than a Chip, so that a week fits on one line. */
function WeekdayToggle({
  weekday,
  isOn,
  onPress,
}: WeekdayToggleProps): ReactNode {
  const formats = useFormats();

  return (
    <Pressable
      role="checkbox"
      aria-label={formats.weekday(weekday, 'weekday')}
      aria-checked={isOn}
      onPress={onPress}
      className={`min-h-11 min-w-11 items-center justify-center rounded-full px-1 active:opacity-70 ${isOn ? 'bg-ink' : 'bg-fill'}`}
    >
      <Text variant="badge" tone={isOn ? 'canvas' : 'ink'}>
        {formats.weekday(weekday, 'shortWeekday')}
      </Text>
    </Pressable>
  );
}
