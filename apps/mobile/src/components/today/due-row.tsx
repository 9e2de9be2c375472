import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { SetTick, Tick } from '@/lib/routines/checklist';
import { CheckRow } from '../ui/check-row';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface DueRowProps extends Tick {
  name: string;
  detail?: string;
  /** Stands at the far end, which opens `href`. */
  note: string;
  href: string;
  isDone: boolean;
  setTick: SetTick;
}

export const DueRow = memo(function DueRow({
  name,
  detail,
  note,
  href,
  isDone,
  setTick,
  ...tick
}: DueRowProps): ReactNode {
  return (
    <CheckRow
      title={name}
      detail={detail}
      isChecked={isDone}
      onChange={(isChecked) => setTick(tick, isChecked)}
      trailing={
        <Pressable
          role="link"
          aria-label={`${name}, ${note}`}
          onPress={() => router.navigate(href)}
          className="min-h-11 max-w-[45%] flex-row items-center gap-3 pl-2 active:opacity-60"
        >
          <Text variant="small" tone="muted" className="shrink text-right">
            {note}
          </Text>
          <Icon icon={ChevronRight} size={18} color="muted" />
        </Pressable>
      }
    />
  );
});
