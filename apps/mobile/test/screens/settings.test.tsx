import { sql } from 'drizzle-orm';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { readAllRecords, replaceAllRecords } from '@/db/all-records';
import { readSettings } from '@/db/settings';
import { writeExportFile } from '@/lib/backup/export-file';
import { showToast } from '@/store/toast';
import { everyRecord } from '../support/every-record';
import { launch, wait } from '../support/launch';
import { answer, control, tap, type } from '../support/user';

const exportFile = writeExportFile(
  everyRecord(),
  '',
  new Date('2027-01-03T12:00'),
);

const usedPhone = {
  given({ db, notifications, photos, secrets }) {
    db.transaction((transaction) =>
      replaceAllRecords(transaction, everyRecord()),
    );
    notifications.status = 'granted';
    photos.kept.add('label.jpg');
    secrets.set('installToken', 'token');
  },
};

async function turnReminders(isOn) {
  fireEvent(screen.getByLabelText('Reminders'), 'valueChange', isOn);
  await wait(0);
}

async function pickFile(phone, text) {
  phone.documents.toPick = text;
  await tap(/^Restore from a file/);
}

async function deleteAll(phone) {
  await tap(/^Delete all data/);
  await answer(phone, 'Delete everything');
}

describe('preferences', () => {
  it('change the water goal', async () => {
    await launch('/settings');
    await tap(/^Water goal/);
    await type('Water a day, in ml', '2,500');
    await tap('Save');

    expect(control('Water goal, 2,500 ml')).toBeVisible();
  });

  it('lead to the alarm permission on a phone that has one', async () => {
    const openAlarmSettings = jest.fn();
    await launch('/settings', {
      given: ({ device }) => Object.assign(device, { openAlarmSettings }),
    });
    await tap(/^Ring on time/);

    expect(openAlarmSettings).toHaveBeenCalledTimes(1);
  });

  it('refuse a water goal typed in liters', async () => {
    await launch('/settings/water-goal');
    await type('Water a day, in ml', '2.5');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a number from 500 to 6,000.',
    );
  });

  it('change the glucose unit', async () => {
    const { db } = await launch('/settings');
    await tap(/^Glucose unit/);
    await tap('mmol/L');

    expect(readSettings(db).glucoseUnit).toBe('mmol/L');
  });

  it('cancel the reminders when they are turned off', async () => {
    const { notifications } = await launch('/settings', usedPhone);
    expect(notifications.pending).not.toEqual([]);
    await turnReminders(false);

    expect(notifications.pending).toEqual([]);
  });

  it('explain when the phone refuses the reminders that were turned on', async () => {
    const { notifications } = await launch('/settings', {
      settings: { remindersOn: false },
    });
    notifications.answerToPrompt = 'denied';
    await turnReminders(true);

    expect(control(/Open phone settings/)).toBeVisible();
  });
});

it.each([/Open Database License/, /USDA/, /written by AI models/])(
  'shows %s in the credits',
  async (credit) => {
    await launch('/settings');
    await tap('Credits');

    expect(screen.getByText(credit)).toBeVisible();
  },
);

describe('export', () => {
  it('shares one versioned file with every record and the not-medical-advice line', async () => {
    const { documents } = await launch('/settings', usedPhone);
    await tap(/^Export data/);

    expect(documents.shared).toMatchObject([
      { fileName: 'lovage-2027-01-07.json' },
    ]);
    expect(JSON.parse(documents.shared[0].json)).toMatchObject({
      version: 1,
      notice: 'For information only, not medical advice.',
      tables: everyRecord(),
    });
  });

  it('says so when the file can’t be written', async () => {
    const { dialogs, documents } = await launch('/settings');
    jest.spyOn(documents, 'share').mockRejectedValue(new Error('No space'));
    await tap(/^Export data/);

    expect(dialogs.open.title).toBe('Nothing was exported');
  });
});

describe('restore', () => {
  it('gives back every table after export, delete all and onboarding', async () => {
    const phone = await launch('/settings', usedPhone);
    await tap(/^Export data/);
    const [{ json }] = phone.documents.shared;
    await deleteAll(phone);
    for (const step of [
      'Continue',
      'I understand and accept',
      'Continue',
      'Get started',
      'Settings',
    ])
      await tap(step);
    await pickFile(phone, json);
    await answer(phone, 'Replace');

    expect(readAllRecords(phone.db)).toEqual(everyRecord());
    expect(screen.getByText('Your data was restored.')).toBeVisible();
  });

  it('names the date of the export in its question', async () => {
    const phone = await launch('/settings');
    await pickFile(phone, exportFile);

    expect(phone.dialogs.open.message).toContain('the export from Jan 3, 2027');
  });

  it('changes nothing when the question is declined', async () => {
    const phone = await launch('/settings');
    const before = readAllRecords(phone.db);
    await pickFile(phone, exportFile);
    await answer(phone, 'Cancel');

    expect(readAllRecords(phone.db)).toEqual(before);
  });

  it('says nothing when no file is picked', async () => {
    const phone = await launch('/settings');
    await pickFile(phone, null);

    expect(phone.dialogs.open).toBeNull();
  });

  it('sets up the restored reminders on a new phone', async () => {
    const phone = await launch('/settings');
    await pickFile(phone, exportFile);
    await answer(phone, 'Replace');

    expect(phone.notifications.pending).toHaveLength(4);
  });

  it('leaves no photo of the replaced supplements', async () => {
    const phone = await launch('/settings', usedPhone);
    await pickFile(phone, exportFile);
    await answer(phone, 'Replace');

    expect(phone.photos.kept.size).toBe(0);
  });

  it('keeps the photos when the records can’t be replaced', async () => {
    const phone = await launch('/settings', usedPhone);
    phone.db.run(sql`PRAGMA query_only = ON`);
    await pickFile(phone, exportFile);
    await answer(phone, 'Replace');

    expect(phone.photos.kept.size).toBe(1);
  });

  it.each([
    ['is cut off', () => exportFile.slice(0, 900)],
    ['isn’t a Lovage export', () => '{"entries":[]}'],
    [
      'comes from a newer version',
      () => exportFile.replace('"version":1', '"version":2'),
    ],
    ['holds damaged records', () => exportFile.replace('21:30', '25:30')],
    ['is larger than 50 MB', () => exportFile.padEnd(50_000_001)],
  ])('changes nothing and says that the file %s', async (cause, file) => {
    const phone = await launch('/settings');
    const before = readAllRecords(phone.db);
    await pickFile(phone, file());

    expect(phone.dialogs.open.message).toContain(cause);
    await answer(phone, 'OK');
    expect(readAllRecords(phone.db)).toEqual(before);
  });

  it('says so when the file can’t be read', async () => {
    const phone = await launch('/settings');
    jest.spyOn(phone.documents, 'pick').mockRejectedValue(new Error('Offline'));
    await tap(/^Restore from a file/);

    expect(phone.dialogs.open.message).toContain('couldn’t be read');
  });
});

describe('delete all', () => {
  it('deletes nothing when the question is declined', async () => {
    const phone = await launch('/settings', usedPhone);
    await tap(/^Delete all data/);
    await answer(phone, 'Cancel');

    expect(readAllRecords(phone.db)).toEqual(everyRecord());
  });

  it('returns to onboarding', async () => {
    await deleteAll(await launch('/settings', usedPhone));

    expect(screen).toHavePathname('/welcome');
  });

  it('leaves nothing on the phone', async () => {
    const phone = await launch('/settings', usedPhone);
    await tap(/^Export data/);
    await deleteAll(phone);

    expect(Object.values(readAllRecords(phone.db)).flat()).toEqual([]);
    expect(phone.photos.kept.size).toBe(0);
    expect(phone.documents.shared).toEqual([]);
    expect(phone.notifications.pending).toEqual([]);
    expect(phone.secrets.values.size).toBe(0);
  });

  it('leaves no Undo that could bring a record back', async () => {
    const phone = await launch('/settings');
    act(() => showToast('Deleted', jest.fn()));
    await deleteAll(phone);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('offers to try again what it couldn’t remove', async () => {
    const phone = await launch('/settings', usedPhone);
    jest
      .spyOn(phone.secrets, 'clear')
      .mockRejectedValueOnce(new Error('Locked'));
    await deleteAll(phone);
    await answer(phone, 'Try again');

    expect(phone.secrets.values.size).toBe(0);
  });
});
