import { nativeAudio } from './audio-native';
import { openNativeDatabase } from './database-native';
import { NativeDateTimePicker } from './date-time-picker-native';
import { nativeDevice } from './device-native';
import { nativeDialogs } from './dialogs-native';
import { nativeDocuments } from './documents-native';
import { createNativeNotifications } from './notifications-native';
import { nativePhotos } from './photos-native';
import { nativeSecrets } from './secrets-native';
import type { Services } from './services';

export function createNativeServices(): Services {
  return {
    openDatabase: openNativeDatabase,
    audio: nativeAudio,
    device: nativeDevice,
    dialogs: nativeDialogs,
    documents: nativeDocuments,
    notifications: createNativeNotifications(),
    photos: nativePhotos,
    secrets: nativeSecrets,
    DateTimePicker: NativeDateTimePicker,
  };
}
