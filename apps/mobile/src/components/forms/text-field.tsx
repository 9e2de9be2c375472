import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Input, type InputProps } from '../ui/input';
import { Field, type BoundFieldProps } from './field';

export function TextField<Typed extends FieldValues, Clean>({
  control,
  name,
  ...input
}: BoundFieldProps<Typed, Clean> & InputProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <Field label={input.label} error={fieldState.error?.message}>
      <Input
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
    </Field>
  );
}
