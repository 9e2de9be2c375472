import { createServerClient } from '@/services/server-client';
import type { Services } from '@/services/services';
import { FakeAssistant } from '../../test/fakes/fake-assistant';
import { FakeWidgets } from '../../test/fakes/fake-widgets';
import { audio } from './audio';
import { barcodeCamera } from './barcode-camera';
import { openDatabase } from './database';
import { DateTimePicker } from './date-time-picker';
import { device } from './device';
import { dialogs } from './dialogs';
import { documents } from './documents';
import { notifications } from './notifications';
import { photos } from './photos';
import { secrets } from './secrets';
import { speechToText } from './speech-to-text';

/** The real client, on the server that `npm run dev` starts. */
const server = createServerClient({
  url: 'http://localhost:3000',
  secrets,
  randomUUID: () => crypto.randomUUID(),
});

export const standIns: Services = {
  openDatabase,
  assistant: new FakeAssistant(),
  audio,
  barcodeCamera,
  barcodeLookup: server,
  device,
  dialogs,
  documents,
  labelScanner: server,
  notifications,
  photos,
  secrets,
  speechToText,
  widgets: new FakeWidgets(),
  DateTimePicker,
};
