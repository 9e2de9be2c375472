import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast } from './toast';

export const tabBarHeight = 58;

interface ScreenFrameProps extends PropsWithChildren {
  header: ReactNode;
  /** The main action. It stays within reach of a thumb, and above the keyboard. */
  footer?: ReactNode;
  isAboveTabBar?: boolean;
}

export function ScreenFrame({
  header,
  footer,
  isAboveTabBar = false,
  children,
}: ScreenFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const spaceBelow = insets.bottom + (isAboveTabBar ? tabBarHeight : 0);

  return (
    <View
      className="flex-1 bg-canvas"
      style={{
        paddingTop: insets.top,
        paddingBottom: isAboveTabBar ? 0 : insets.bottom,
      }}
    >
      {header}
      <View className="flex-1">{children}</View>
      <KeyboardStickyView offset={{ opened: spaceBelow }}>
        <Toast />
        {footer ? (
          <View className="gap-2 border-t border-divider bg-canvas px-5 py-3">
            {footer}
          </View>
        ) : null}
      </KeyboardStickyView>
    </View>
  );
}
