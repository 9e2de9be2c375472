import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CheckMark } from './check-mark';
import type { ChoiceProps } from './option';
import { rowClasses, RowText } from './row';

export function ChoiceList<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Pressable
          key={option.label}
          role="radio"
          aria-label={option.label}
          accessibilityHint={option.description}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className={`${rowClasses} active:opacity-60`}
        >
          <RowText title={option.label} detail={option.description} />
          <CheckMark isChecked={option.value === value} />
        </Pressable>
      ))}
    </View>
  );
}
