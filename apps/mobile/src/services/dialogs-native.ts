import { Alert, type AlertButton } from 'react-native';
import type { Dialogs } from './dialogs';

export const nativeDialogs: Dialogs = {
  ask: ({ title, message, choices, dismissLabel }) =>
    new Promise((resolve) => {
      const dismiss = (): void => resolve(null);
      const buttons = choices.map(
        ({ answer, label, isDestructive }): AlertButton => ({
          text: label,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(answer),
        }),
      );

      Alert.alert(
        title,
        message,
        [{ text: dismissLabel, style: 'cancel', onPress: dismiss }, ...buttons],
        { cancelable: true, onDismiss: dismiss },
      );
    }),
};
