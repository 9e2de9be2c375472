import { randomUUID } from 'expo-crypto';
import { createNativeAssistant } from './assistant-native';
import { nativeAudio } from './audio-native';
import { nativeBarcodeCamera } from './barcode-camera-native';
import { openNativeDatabase } from './database-native';
import { NativeDateTimePicker } from './date-time-picker-native';
import { nativeDevice } from './device-native';
import { nativeDialogs } from './dialogs-native';
import { nativeDocuments } from './documents-native';
import { createNativeNotifications } from './notifications-native';
import { nativePhotos } from './photos-native';
import { nativeSecrets } from './secrets-native';
import { createServerClient } from './server-client';
import type { Services } from './services';
import { nativeSpeechToText } from './speech-to-text-native';
import { createNativeWidgets } from './widgets-native';

export function createNativeServices(): Services {
  const server = createServerClient({
    url: process.env.EXPO_PUBLIC_API_URL,
    secrets: nativeSecrets,
    randomUUID,
  });

  return {
    openDatabase: openNativeDatabase,
    assistant: createNativeAssistant(),
    audio: nativeAudio,
    barcodeCamera: nativeBarcodeCamera,
    barcodeLookup: server,
    device: nativeDevice,
    dialogs: nativeDialogs,
    documents: nativeDocuments,
    labelScanner: server,
    notifications: createNativeNotifications(),
    photos: nativePhotos,
    secrets: nativeSecrets,
    speechToText: nativeSpeechToText,
    widgets: createNativeWidgets(),
    DateTimePicker: NativeDateTimePicker,
  };
}
