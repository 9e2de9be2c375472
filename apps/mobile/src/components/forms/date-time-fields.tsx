import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Pressable } from 'react-native';
import { useToday } from '@/hooks/use-clock';
import { useServices } from '@/hooks/use-services';
import { useFormats, useLanguage } from '@/i18n/use-language';
import { clockTimeOf, dayOf, momentOf } from '@/lib/time/days';
import type { DateTimePickerProps } from '@/services/date-time-picker';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Field, type BoundFieldProps } from './field';

/** Picks today or an earlier day. */
export function DayField<Typed extends FieldValues, Clean>({
  control,
  name,
  label,
}: BoundFieldProps<Typed, Clean>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  return (
    <PickerField
      mode="date"
      label={label}
      error={fieldState.error?.message}
      text={useFormats().day(field.value, 'withYear')}
      value={momentOf(field.value)}
      latest={momentOf(useToday(), '23:59')}
      onPick={(moment) => field.onChange(dayOf(moment))}
    />
  );
}

/** On a day when the clocks change, a picker would skip the missing hour. */
const dayWithEveryHour = '2027-01-15';

export function TimeField<Typed extends FieldValues, Clean>({
  control,
  name,
  label,
}: BoundFieldProps<Typed, Clean>): ReactNode {
  const { field } = useController({ control, name });

  return (
    <PickerField
      mode="time"
      label={label}
      text={useFormats().time(field.value)}
      value={momentOf(dayWithEveryHour, field.value)}
      onPick={(moment) => field.onChange(clockTimeOf(moment))}
    />
  );
}

interface PickerFieldProps extends Omit<
  DateTimePickerProps,
  'language' | 'onClose'
> {
  label: string;
  text: string;
  error?: string | undefined;
}

function PickerField({
  label,
  text,
  error,
  ...picker
}: PickerFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field label={label} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}, ${text}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
        className="min-h-12 flex-row items-center gap-3 rounded-control bg-fill px-4 active:opacity-70"
      >
        <Text className="flex-1">{text}</Text>
        <Icon icon={picker.mode === 'date' ? Calendar : Clock} color="muted" />
      </Pressable>
      {isOpen && (
        <DateTimePicker
          {...picker}
          language={language}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
