import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './icon';
import { Text, type Tone } from './text';

type Variant = 'primary' | 'quiet' | 'water' | 'destructive';
type Size = 'large' | 'small';

const looks: Record<Variant, { surface: string; tone: Tone }> = {
  primary: { surface: 'bg-ink', tone: 'canvas' },
  quiet: { surface: 'bg-fill', tone: 'ink' },
  water: { surface: 'bg-sky', tone: 'ink' },
  destructive: { surface: 'border border-divider', tone: 'error' },
};

const sizeClasses: Record<Size, string> = {
  large: 'min-h-[52px] px-5',
  small: 'min-h-11 px-4',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Variant;
  size?: Size;
  icon?: LucideIcon;
  /** What a screen reader says, where the label alone isn't enough. */
  spokenLabel?: string;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  spokenLabel = label,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactNode {
  const { surface, tone } = looks[variant];

  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70 ${surface} ${sizeClasses[size]} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {icon && <Icon icon={icon} size={18} color={tone} />}
      <Text
        variant={size === 'large' ? 'strong' : 'label'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
