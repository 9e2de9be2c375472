import type { Database } from '@/db/database';
import type { Audio } from './audio';
import type { DateTimePicker } from './date-time-picker';
import type { Device } from './device';
import type { Dialogs } from './dialogs';
import type { Documents } from './documents';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { Secrets } from './secrets';

/** Everything that the app needs from the phone and the network. An entry point hands it in. */
export interface Services {
  openDatabase(): Promise<Database>;
  audio: Audio;
  device: Device;
  dialogs: Dialogs;
  documents: Documents;
  notifications: Notifications;
  photos: Photos;
  secrets: Secrets;
  DateTimePicker: DateTimePicker;
}
