import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './icon';

type Variant = 'plain' | 'quiet' | 'primary';

const surfaceClasses: Record<Variant, string> = {
  plain: 'size-11',
  quiet: 'size-11 bg-fill',
  primary: 'size-14 bg-ink',
};

interface IconButtonProps {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  variant?: Variant;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isFilled = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full active:opacity-60 ${surfaceClasses[variant]} ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon
        icon={icon}
        size={variant === 'quiet' ? 20 : 24}
        color={variant === 'primary' ? 'canvas' : 'ink'}
        isFilled={isFilled}
      />
    </Pressable>
  );
}
