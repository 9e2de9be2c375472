import type { PropsWithChildren, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { LiveText } from '../ui/live-text';
import { Text } from '../ui/text';

/** The props of a control that is bound to one value of a form. */
export interface BoundFieldProps<Typed extends FieldValues, Clean> {
  control: Control<Typed, unknown, Clean>;
  name: FieldPath<Typed>;
  label: string;
}

interface FieldProps extends PropsWithChildren {
  label: string;
  error?: string | undefined;
}

/** A control with its label above and its error below. */
export function Field({ label, error, children }: FieldProps): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <LiveText role="alert" variant="small" tone="error">
          {error}
        </LiveText>
      ) : null}
    </View>
  );
}
