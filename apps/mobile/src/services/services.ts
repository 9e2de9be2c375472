import type { Database } from '@/db/database';
import type { Assistant } from './assistant';
import type { Audio } from './audio';
import type { BarcodeCamera } from './barcode-camera';
import type { DateTimePicker } from './date-time-picker';
import type { Device } from './device';
import type { Dialogs } from './dialogs';
import type { Documents } from './documents';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { BarcodeLookup, LabelScanner } from './scanning';
import type { Secrets } from './secrets';
import type { SpeechToText } from './speech-to-text';
import type { Widgets } from './widgets';

/** Everything that the app needs from the phone and the network. An entry point hands it in. */
export interface Services {
  openDatabase(): Promise<Database>;
  assistant: Assistant;
  audio: Audio;
  barcodeCamera: BarcodeCamera;
  barcodeLookup: BarcodeLookup;
  device: Device;
  dialogs: Dialogs;
  documents: Documents;
  labelScanner: LabelScanner;
  notifications: Notifications;
  photos: Photos;
  secrets: Secrets;
  speechToText: SpeechToText;
  widgets: Widgets;
  DateTimePicker: DateTimePicker;
}
