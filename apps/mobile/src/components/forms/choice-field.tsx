import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceChips } from '../ui/choice-chips';
import type { Option } from '../ui/option';
import { Field, type BoundFieldProps } from './field';

export function ChoiceField<Typed extends FieldValues, Clean>({
  control,
  name,
  label,
  options,
}: BoundFieldProps<Typed, Clean> & { options: Option<unknown>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChoiceChips
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
