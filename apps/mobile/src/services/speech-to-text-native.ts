import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type {
  SpeechFailure,
  SpeechListener,
  SpeechToText,
} from './speech-to-text';

const android13 = 33;

export const nativeSpeechToText: SpeechToText = {
  listen(locale, listener) {
    const hearing = new Hearing(listener);
    hearing.start(locale).catch(() => hearing.fail('interrupted'));
    return () => hearing.stop();
  },
  async downloadModel(locale) {
    await recognizer.androidTriggerOfflineModelDownload({ locale });
  },
};

class Hearing {
  /** Null once it has been answered or stopped. */
  private listener: SpeechListener | null;
  private subscriptions: { remove(): void }[] = [];

  constructor(listener: SpeechListener) {
    this.listener = listener;
  }

  async start(locale: string): Promise<void> {
    if (!canStayOnDevice()) return this.fail('unavailable');

    const { granted } = await recognizer.requestMicrophonePermissionsAsync();
    if (!granted) return this.fail('denied');
    if (!this.listener) return;

    this.subscribe();
    if (Platform.OS === 'ios') resumeOtherAudioAtEnd();
    recognizer.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      // The library's own mode, `measurement`, outlasts listening and makes playback quiet.
      iosCategory: {
        category: 'playAndRecord',
        categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
        mode: 'default',
      },
    });
  }

  stop(): void {
    const isRecording = this.subscriptions.length > 0;
    this.release();
    if (isRecording) recognizer.abort();
  }

  fail(failure: SpeechFailure): void {
    this.release()?.onFailure(failure);
  }

  private finish(text: string): void {
    this.release()?.onHeard(text);
  }

  private subscribe(): void {
    this.subscriptions = [
      recognizer.addListener('result', ({ isFinal, results }) => {
        const text = results[0]?.transcript.trim() ?? '';
        if (isFinal) this.finish(text);
        else this.listener?.onPartial(text);
      }),
      recognizer.addListener('error', ({ error }) => {
        if (error === 'no-speech' || error === 'speech-timeout')
          this.finish('');
        else this.fail(toFailure(error));
      }),
      recognizer.addListener('end', () => this.finish('')),
    ];
  }

  private release(): SpeechListener | null {
    const { listener } = this;
    for (const subscription of this.subscriptions) subscription.remove();
    this.subscriptions = [];
    this.listener = null;
    return listener;
  }
}

/** The library leaves the audio session active, which keeps the user's music paused. */
function resumeOtherAudioAtEnd(): void {
  const subscription = recognizer.addListener('end', () => {
    subscription.remove();
    try {
      recognizer.setAudioSessionActiveIOS(false, {
        notifyOthersOnDeactivation: true,
      });
    } catch {
      // iOS refuses while a chime has the session.
    }
  });
}

/** Before Android 13, "on device" is only a preference. On iOS, the library's patch makes it binding. */
function canStayOnDevice(): boolean {
  return (
    Platform.OS !== 'android' ||
    (Platform.Version >= android13 && recognizer.supportsOnDeviceRecognition())
  );
}

function toFailure(error: ExpoSpeechRecognitionErrorCode): SpeechFailure {
  const isAndroid = Platform.OS === 'android';

  switch (error) {
    case 'not-allowed':
      return 'denied';
    case 'service-not-allowed':
      return isAndroid ? 'denied' : 'unavailable';
    case 'language-not-supported':
      return isAndroid ? 'needsModel' : 'unavailable';
    default:
      return 'interrupted';
  }
}
