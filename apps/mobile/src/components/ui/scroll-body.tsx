import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room for the footer that rides on the keyboard, and for the field's error. */
const spaceUnderFocusedField = 120;

export function ScrollBody({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={spaceUnderFocusedField}
      keyboardShouldPersistTaps="handled"
    >
      <View className="gap-4 px-5 pb-6">{children}</View>
    </KeyboardAwareScrollView>
  );
}
