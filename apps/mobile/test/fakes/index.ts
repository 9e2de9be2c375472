import type { Database } from '@/db/database';
import type { Services } from '@/services/services';
import { FakeAudio } from './fake-audio';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { FakeDevice } from './fake-device';
import { FakeDialogs } from './fake-dialogs';
import { FakeDocuments } from './fake-documents';
import { FakeNotifications } from './fake-notifications';
import { FakePhotos } from './fake-photos';
import { FakeSecrets } from './fake-secrets';

export function createFakes(db: Database) {
  return {
    openDatabase: async () => db,
    audio: new FakeAudio(),
    device: new FakeDevice(),
    dialogs: new FakeDialogs(),
    documents: new FakeDocuments(),
    notifications: new FakeNotifications(),
    photos: new FakePhotos(),
    secrets: new FakeSecrets(),
    DateTimePicker: FakeDateTimePicker,
  } satisfies Services;
}
