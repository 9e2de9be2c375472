import type { Services } from '@/services/services';
import { audio } from './audio';
import { openDatabase } from './database';
import { DateTimePicker } from './date-time-picker';
import { device } from './device';
import { dialogs } from './dialogs';
import { documents } from './documents';
import { notifications } from './notifications';
import { photos } from './photos';
import { secrets } from './secrets';

export const standIns: Services = {
  openDatabase,
  audio,
  device,
  dialogs,
  documents,
  notifications,
  photos,
  secrets,
  DateTimePicker,
};
