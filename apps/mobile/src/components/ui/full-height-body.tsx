import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** A body whose children can `grow` to fill the screen. It scrolls if they need more, and holds no text fields. */
export function FullHeightBody({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow gap-4 px-5">
      {children}
    </ScrollView>
  );
}
