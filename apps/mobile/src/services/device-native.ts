import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, sendIntent } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import type { Device } from './device';

const android14 = 34;

export const nativeDevice: Device = {
  languageTags: () => getLocales().map((locale) => locale.languageTag),
  usesImperialUnits: () => getLocales()[0].measurementSystem === 'us',
  openSettings: () => void openSettings(),
  ...(Platform.OS === 'android' &&
    Platform.Version >= android14 && {
      openAlarmSettings: () =>
        void sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
    }),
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
