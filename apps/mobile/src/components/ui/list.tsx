import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

const padding = { paddingHorizontal: 20, paddingBottom: 24 };

// By default FlashList holds the visible rows still, which hides a new row at the top.
const followData = { disabled: true };

/** A list of any length, drawn a screenful at a time. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      contentContainerStyle={padding}
      maintainVisibleContentPosition={followData}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
