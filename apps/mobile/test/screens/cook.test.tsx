import { act, screen } from 'expo-router/testing-library';
import { listPantry, stockPantry } from '@/db/pantry';
import { fillSlot, findSlot } from '@/db/plan';
import { frittata, grocery, planned } from '../support/kitchen';
import { launch, returnAfter, wait } from '../support/launch';
import { tap } from '../support/user';

const atStep = (step) => `/cook/${frittata.id}?step=${step}`;

async function startSixMinuteTimer(options = {}) {
  const phone = await launch(atStep(2), options);
  await tap('Start timer');
  return phone;
}

it('carries the servings and boost into each step', async () => {
  await launch(`/recipe/${frittata.id}`);
  await tap('Fewer servings', 4);
  await tap('More protein');
  await tap('Cook');
  await tap('Next');

  expect(screen.getByLabelText(/^140 g chicken breast/)).toBeVisible();
});

it('keeps the screen awake until it is closed', async () => {
  const { device } = await launch(atStep(1));
  const whileCooking = device.isKeptAwake;
  await tap('Close');

  expect([whileCooking, device.isKeptAwake]).toEqual([true, false]);
});

describe('a timer', () => {
  it('keeps running on the next step', async () => {
    await startSixMinuteTimer();
    await tap('Next');
    await wait(18);

    expect(screen.getByText('Step 2 · 5:42 left')).toBeVisible();
  });

  it('shows on Today after cook mode is closed', async () => {
    await startSixMinuteTimer();
    await tap('Close');

    expect(screen.getByText('Step 2 · 6:00 left')).toBeVisible();
  });

  it('is right after the screen was off', async () => {
    await returnAfter(await startSixMinuteTimer(), 300);

    expect(screen.getByText('1:00')).toBeVisible();
  });

  it('does not count a pause', async () => {
    const phone = await startSixMinuteTimer();
    await tap('Pause timer');
    await returnAfter(phone, 600);
    await tap('Start timer');
    await wait(10);

    expect(screen.getByText('5:50')).toBeVisible();
  });

  it('has the phone ring at its end, in case it is locked', async () => {
    const { notifications } = await startSixMinuteTimer();

    expect(notifications.pending).toMatchObject([
      { trigger: { kind: 'once', at: new Date('2027-01-07T09:06').getTime() } },
    ]);
  });

  it.each(['Pause timer', 'Reset timer'])(
    'does not have the phone ring after "%s"',
    async (button) => {
      const { notifications } = await startSixMinuteTimer();
      await tap(button);

      expect(notifications.pending).toEqual([]);
    },
  );

  it('stops when the recipe is finished', async () => {
    const { notifications } = await startSixMinuteTimer();
    await tap('Next', 3);
    await tap('Finish');

    expect(notifications.pending).toEqual([]);
  });

  it('opens its step from its notification', async () => {
    const { notifications } = await startSixMinuteTimer();
    await tap('Close');
    await act(async () => notifications.open(notifications.pending[0].href));

    expect(screen.getByText('Step 2 of 5')).toBeVisible();
  });

  it('rings once in the app, naming its step', async () => {
    const { audio, dialogs } = await startSixMinuteTimer();
    await wait(400);

    expect([audio.chimes, dialogs.open.message]).toEqual([
      1,
      'Chicken and spinach frittata, step 2',
    ]);
  });

  it('says that it needs the app open when notifications are denied', async () => {
    await startSixMinuteTimer({
      given: ({ notifications }) => (notifications.answerToPrompt = 'denied'),
    });

    expect(screen.getByText(/rings only while Lovage is open/)).toBeVisible();
  });
});

describe('finishing', () => {
  const lunch = planned(frittata);

  function cookWithTenEggs(slot, step) {
    return launch(`${atStep(step)}&date=${slot.date}&meal=${slot.meal}`, {
      given({ db }) {
        stockPantry(db, grocery('egg', 10));
        fillSlot(db, slot);
      },
    });
  }

  async function finishWithTenEggs(slot = lunch) {
    const { db } = await cookWithTenEggs(slot, 5);
    await tap('Finish');
    return db;
  }

  it('takes the amounts out of the pantry', async () => {
    const db = await finishWithTenEggs();
    await tap('Take from pantry');

    expect(listPantry(db)).toMatchObject([{ qty: 2 }]);
  });

  it('marks the planned meal as covered', async () => {
    const db = await finishWithTenEggs();
    await tap('Take from pantry');

    expect(findSlot(db, lunch).takenFromPantry).toBe(true);
  });

  it('still marks tomorrow’s meal after a return through its timer', async () => {
    const tomorrow = planned(frittata, { date: '2027-01-08' });
    const { db } = await cookWithTenEggs(tomorrow, 4);
    for (const label of [
      'Start timer',
      'Close',
      /^Step 4/,
      'Next',
      'Finish',
      'Take from pantry',
    ])
      await tap(label);

    expect(findSlot(db, tomorrow).takenFromPantry).toBe(true);
  });

  it('can be undone', async () => {
    const db = await finishWithTenEggs();
    await tap('Take from pantry');
    await tap('Undo');

    expect([
      listPantry(db)[0].qty,
      findSlot(db, lunch).takenFromPantry,
    ]).toEqual([10, false]);
  });

  it('can leave the pantry as it is', async () => {
    const db = await finishWithTenEggs();
    await tap('Leave pantry as it is');

    expect(listPantry(db)).toMatchObject([{ qty: 10 }]);
  });

  it('does not offer to take a planned meal twice', async () => {
    await finishWithTenEggs({ ...lunch, takenFromPantry: true });

    expect(screen).toHavePathname('/');
  });
});
