import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '@/hooks/use-services';
import type { Range } from '@/lib/forms/field-rules';
import { IconButton } from './icon-button';
import { LiveText } from './live-text';
import { Text } from './text';

interface StepperProps {
  label: string;
  decreaseLabel: string;
  increaseLabel: string;
  value: number;
  valueText: string;
  range: Range & { step: number };
  onChange(value: number): void;
  isDisabled?: boolean;
}

export function Stepper({
  label,
  decreaseLabel,
  increaseLabel,
  value,
  valueText,
  range,
  onChange,
  isDisabled = false,
}: StepperProps): ReactNode {
  const { device } = useServices();

  function move(by: number): void {
    device.vibrate('tick');
    onChange(value + by);
  }

  return (
    <View className="grow justify-end gap-1">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <View className="flex-row items-center rounded-full border border-divider p-0.5">
        <IconButton
          variant="quiet"
          icon={Minus}
          label={decreaseLabel}
          isDisabled={isDisabled || value <= range.min}
          onPress={() => move(-range.step)}
        />
        <LiveText
          role="status"
          aria-label={`${label}: ${valueText}`}
          variant="strong"
          tone={isDisabled ? 'muted' : 'ink'}
          className="min-w-14 grow text-center"
        >
          {valueText}
        </LiveText>
        <IconButton
          variant="quiet"
          icon={Plus}
          label={increaseLabel}
          isDisabled={isDisabled || value >= range.max}
          onPress={() => move(range.step)}
        />
      </View>
    </View>
  );
}
