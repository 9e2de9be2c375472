import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { Device } from './device';

export const nativeDevice: Device = {
  languageTags: () => getLocales().map((locale) => locale.languageTag),
  usesImperialUnits: () => getLocales()[0].measurementSystem === 'us',
  openSettings: () => void openSettings(),
  vibrate(feel) {
    if (feel === 'tick') void Haptics.selectionAsync();
    else
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  },
  keepAwake(tag) {
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
