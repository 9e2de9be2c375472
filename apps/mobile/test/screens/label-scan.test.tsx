import { screen } from 'expo-router/testing-library';
import { listSupplements } from '@/db/supplements';
import { launch, wait } from '../support/launch';
import { answer, control, tap, type } from '../support/user';

const offline = 'Label scan needs a connection — add nutrients by hand.';
const zinc = { name: 'Zinc', amount: 15, unit: 'mg', kind: 'mineral' };
const riceFlour = {
  name: 'Rice flour',
  amount: null,
  unit: null,
  kind: 'ingredient',
};

async function openEditor(scanner) {
  const phone = await launch('/supplements/new', {
    given: ({ labelScanner }) => Object.assign(labelScanner, scanner),
  });
  await type('Name', 'Minerals');
  return phone;
}

async function scan(phone) {
  await tap('Scan label');
  await answer(phone, 'Take a photo');
  return phone;
}

describe('offline', () => {
  it('acceptance 8: shows the message and opens manual entry', async () => {
    await openEditor({ isOffline: true });
    await tap('Scan label');

    expect(screen.getByText(offline)).toBeVisible();
    expect(screen.getByLabelText('Nutrient 1')).toHaveDisplayValue('');
  });

  it('saves without the row that was left blank', async () => {
    const { db } = await openEditor({ isOffline: true });
    await tap('Scan label');
    await tap('Save');

    expect(listSupplements(db)).toMatchObject([
      { name: 'Minerals', nutrients: [] },
    ]);
  });
});

describe('online', () => {
  it('acceptance 9: shows rows with amounts for review, and stores nothing yet', async () => {
    const { db, photos } = await scan(await openEditor({ answer: [zinc] }));

    expect(screen.getByLabelText('Nutrient 1, Amount')).toHaveDisplayValue(
      '15',
    );
    expect([listSupplements(db), photos.kept.size]).toEqual([[], 0]);
  });

  it('acceptance 9: stores the rows and the photo on Save', async () => {
    const { db } = await scan(await openEditor({ answer: [zinc, riceFlour] }));
    await tap('Save');

    expect(listSupplements(db)).toMatchObject([
      { nutrients: [zinc, riceFlour], photoUri: 'label-1.jpg' },
    ]);
  });

  it('carries the not-medical-advice line', async () => {
    await scan(await openEditor({ answer: [zinc] }));

    expect(control(/not medical advice/)).toBeVisible();
  });

  it('keeps a correction when the label is scanned again', async () => {
    const phone = await scan(await openEditor({ answer: [zinc] }));
    await type('Nutrient 1, Amount', '1,5');
    await scan(phone);
    await tap('Save');

    expect(listSupplements(phone.db)[0].nutrients).toEqual([
      { ...zinc, amount: 1.5 },
    ]);
  });

  it('fills in the amount of a row that had only its name', async () => {
    const phone = await openEditor({ answer: [zinc] });
    await tap('Add a nutrient');
    await type('Nutrient 1', 'zinc');
    await scan(phone);

    expect(screen.getByLabelText('Nutrient 1, Amount')).toHaveDisplayValue(
      '15',
    );
  });

  it('stores no photo once it is removed', async () => {
    const { photos } = await scan(await openEditor({ answer: [zinc] }));
    await tap('Remove photo');
    await tap('Save');

    expect(photos.kept.size).toBe(0);
  });

  it('says when no nutrients were found', async () => {
    await scan(await openEditor({ answer: [] }));

    expect(screen.getByText('No nutrients found')).toBeVisible();
  });

  it('shows progress', async () => {
    await scan(await openEditor({ answer: [zinc], delaySec: 5 }));

    expect(screen.getByText('Reading the label…')).toBeVisible();
  });

  it('adds nothing after Cancel', async () => {
    await scan(await openEditor({ answer: [zinc], delaySec: 5 }));
    await tap('Cancel');
    await wait(5);

    expect(screen.queryByLabelText('Nutrient 1')).toBeNull();
  });

  it('keeps what was typed when the server refuses', async () => {
    const phone = await openEditor({ answer: new Error('429') });
    await tap('Add a nutrient');
    await type('Nutrient 1', 'Iron');
    await scan(phone);

    expect(screen.getByText(offline)).toBeVisible();
    expect(screen.getByLabelText('Nutrient 1')).toHaveDisplayValue('Iron');
  });

  it('links to the phone’s settings when the camera is denied', async () => {
    const phone = await openEditor({});
    phone.photos.toPick = 'denied';
    await scan(phone);
    await tap(/Open phone settings/);

    expect(phone.device.hasOpenedSettings).toBe(true);
  });
});
