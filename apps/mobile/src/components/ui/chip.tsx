import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio';
  isOn?: boolean;
  icon?: LucideIcon;
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isOn = false,
  icon,
  spokenLabel = label,
}: ChipProps): ReactNode {
  const tone = isOn ? 'canvas' : 'ink';

  return (
    <Pressable
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'button' ? undefined : isOn}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 rounded-full px-4 active:opacity-70 ${isOn ? 'bg-ink' : 'bg-fill'}`}
    >
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
      {icon && <Icon icon={icon} size={16} color={tone} />}
    </Pressable>
  );
}
