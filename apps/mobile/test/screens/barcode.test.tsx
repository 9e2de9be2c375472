import { act, screen } from 'expo-router/testing-library';
import { listPantry } from '@/db/pantry';
import { launch, returnAfter, wait } from '../support/launch';
import { tap } from '../support/user';

const code = '2000000000022';
const can = { name: 'Acme organic coconut milk', quantity: 400, unit: 'ml' };

async function scan(answer) {
  const phone = await launch('/pantry', {
    given: ({ barcodeLookup }) => (barcodeLookup.answer = answer),
  });
  await tap('Scan barcode');
  const { onCode } = screen.getByTestId('viewfinder').props;
  act(() => [code, code, code].forEach(onCode));
  await wait(0);
  return phone;
}

it('looks up once though the camera fires many times', async () => {
  const { barcodeLookup } = await scan(can);

  expect(barcodeLookup.codes).toEqual([code]);
});

it('fills the form and stores nothing yet', async () => {
  const { db } = await scan(can);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue(
    'Acme organic coconut milk',
  );
  expect(listPantry(db)).toEqual([]);
});

it('stores the suggested ingredient with the pack’s size once confirmed', async () => {
  const { db } = await scan(can);
  await tap('Coconut milk');
  await tap('Save');

  expect(listPantry(db)).toMatchObject([
    { canonicalKey: 'coconut-milk', qty: 400, unit: 'ml', barcode: code },
  ]);
});

it.each([
  ['Not found', null],
  ['No connection', new Error('Offline')],
])('says "%s"', async (message, answer) => {
  await scan(answer);

  expect(screen.getByText(message)).toBeVisible();
});

it('offers to add by hand instead', async () => {
  await scan(null);
  await tap('Add by hand');

  expect(screen).toHavePathname('/pantry/new');
});

describe('with the camera denied', () => {
  const denied = {
    given: ({ barcodeCamera }) => (barcodeCamera.isDenied = true),
  };

  it('links to the phone’s settings', async () => {
    const { device } = await launch('/pantry/scan', denied);
    await tap('Open phone settings');

    expect(device.hasOpenedSettings).toBe(true);
  });

  it('starts once it is allowed there', async () => {
    const phone = await launch('/pantry/scan', denied);
    phone.barcodeCamera.isDenied = false;
    await returnAfter(phone, 10);

    expect(screen.getByTestId('viewfinder')).toBeVisible();
  });
});
