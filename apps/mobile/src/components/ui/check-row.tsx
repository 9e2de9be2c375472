import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useServices } from '@/hooks/use-services';
import { CheckMark } from './check-mark';
import { RowText } from './row';

interface CheckRowProps {
  title: string;
  detail?: string | undefined;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  /** A second control at the far end, such as one that opens the item. */
  trailing?: ReactNode;
}

export function CheckRow({
  title,
  detail,
  isChecked,
  onChange,
  trailing,
}: CheckRowProps): ReactNode {
  const { device } = useServices();

  return (
    <View className="flex-row items-center gap-2 border-b border-divider">
      <Pressable
        role="checkbox"
        aria-label={detail ? `${title}, ${detail}` : title}
        aria-checked={isChecked}
        onPress={() => {
          device.vibrate('tick');
          onChange(!isChecked);
        }}
        className="min-h-[52px] flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <CheckMark isChecked={isChecked} />
        <RowText title={title} detail={detail} />
      </Pressable>
      {trailing}
    </View>
  );
}
