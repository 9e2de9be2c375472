import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

export const rowClasses =
  'min-h-[52px] flex-row items-center gap-3 border-b border-divider py-3';

interface RowTextProps {
  title: string;
  detail?: string | undefined;
}

export function RowText({ title, detail }: RowTextProps): ReactNode {
  return (
    <View className="flex-1">
      <Text>{title}</Text>
      {detail ? (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

interface RowProps extends RowTextProps {
  /** Short text at the far end. */
  value?: string | undefined;
  leading?: ReactNode;
  onPress(): void;
}

/** A line of a list that opens something. */
export function Row({
  title,
  detail,
  value,
  leading,
  onPress,
}: RowProps): ReactNode {
  // Large text leaves no room for two columns.
  const isStacked = useWindowDimensions().fontScale > 1.4;

  return (
    <Pressable
      role="button"
      aria-label={[title, detail, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className={`${rowClasses} active:opacity-60`}
    >
      {leading}
      <RowText
        title={title}
        detail={isStacked ? [detail, value].filter(Boolean).join('\n') : detail}
      />
      {value && !isStacked ? (
        <Text variant="small" tone="muted" className="max-w-[45%] text-right">
          {value}
        </Text>
      ) : null}
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Pressable>
  );
}
