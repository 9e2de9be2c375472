import type { Database } from '@/db/database';
import type { Services } from '@/services/services';
import { FakeAssistant } from './fake-assistant';
import { FakeAudio } from './fake-audio';
import { FakeBarcodeCamera } from './fake-barcode-camera';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { FakeDevice } from './fake-device';
import { FakeDialogs } from './fake-dialogs';
import { FakeDocuments } from './fake-documents';
import { FakeNotifications } from './fake-notifications';
import { FakePhotos } from './fake-photos';
import { FakeBarcodeLookup, FakeLabelScanner } from './fake-scanning';
import { FakeSecrets } from './fake-secrets';
import { FakeSpeechToText } from './fake-speech-to-text';
import { FakeWidgets } from './fake-widgets';

export function createFakes(db: Database) {
  return {
    openDatabase: async () => db,
    assistant: new FakeAssistant(),
    audio: new FakeAudio(),
    barcodeCamera: new FakeBarcodeCamera(),
    barcodeLookup: new FakeBarcodeLookup(),
    device: new FakeDevice(),
    dialogs: new FakeDialogs(),
    documents: new FakeDocuments(),
    labelScanner: new FakeLabelScanner(),
    notifications: new FakeNotifications(),
    photos: new FakePhotos(),
    secrets: new FakeSecrets(),
    speechToText: new FakeSpeechToText(),
    widgets: new FakeWidgets(),
    DateTimePicker: FakeDateTimePicker,
  } satisfies Services;
}
