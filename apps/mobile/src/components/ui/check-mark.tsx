import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View
      className={`size-7 items-center justify-center rounded-full border-[1.5px] ${isChecked ? 'border-ink bg-ink' : 'border-muted'}`}
    >
      {isChecked && <Icon icon={Check} size={16} color="canvas" />}
    </View>
  );
}
