import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { waterTotalOn } from '@/db/log-entries';
import { fillSlot } from '@/db/plan';
import { addSupplement } from '@/db/supplements';
import { frittata, planned } from '../support/kitchen';
import { launch, returnAfter, wait } from '../support/launch';
import { aSupplement } from '../support/tracking';
import { answer, control, tap } from '../support/user';

const today = '2027-01-07';
const lastNight = new Date('2027-01-06T23:50').getTime();

async function finishOnboarding() {
  for (const step of [
    'Continue',
    'I understand and accept',
    'Continue',
    'Get started',
  ])
    await tap(step);
}

async function deleteAll(phone) {
  await tap(/^Delete all data/);
  await answer(phone, 'Delete everything');
}

describe('a command from Siri', () => {
  it('runs once while the app is open', async () => {
    const phone = await launch();
    await act(async () => phone.assistant.ask('logWater', { ml: 400 }));
    await returnAfter(phone, 5);

    expect(control('Water: 400 of 2,000 ml')).toBeVisible();
  });

  it('runs once from a cold start, and offers Undo', async () => {
    await launch('/', { given: ({ assistant }) => assistant.ask('logWater') });

    expect(control('Water: 250 of 2,000 ml')).toBeVisible();
    expect(control('Undo')).toBeVisible();
  });

  it('opens its screen from a cold start', async () => {
    await launch('/', {
      given: ({ assistant }) => assistant.ask('startWorkout'),
    });

    expect(control('Pause')).toBeVisible();
  });

  it('lands on the day it was said', async () => {
    const { db } = await launch('/', {
      given: ({ assistant }) => assistant.ask('logWater', { at: lastNight }),
    });

    expect(waterTotalOn(db, '2027-01-06')).toBe(250);
    expect(waterTotalOn(db, today)).toBe(0);
  });

  it('starts no workout hours after it was said', async () => {
    await launch('/', {
      given: ({ assistant }) =>
        assistant.ask('startWorkout', { at: lastNight }),
    });

    expect(screen).toHavePathname('/');
  });

  it('never runs if it came before the notice was accepted', async () => {
    const { db } = await launch('/', {
      settings: null,
      given: ({ assistant }) => assistant.ask('logWater'),
    });
    await wait(10);
    await finishOnboarding();

    expect(waterTotalOn(db, today)).toBe(0);
  });

  it('is removed from the queue with all other data', async () => {
    const phone = await launch('/settings');
    phone.assistant.queue.push({ kind: 'logWater', at: Date.now() });
    await deleteAll(phone);

    expect(phone.assistant.queue).toEqual([]);
  });
});

describe('the widgets', () => {
  function given({ db }) {
    addSupplement(db, aSupplement());
    fillSlot(db, planned(frittata, { date: '2027-01-08' }));
  }

  it.each([
    ['Add 250 ml of water', 'water', '250'],
    ['Vitamin D', 'supplements', '1 of 1'],
  ])('follow a tap on "%s"', async (name, widget, figure) => {
    const { widgets } = await launch('/', { given });
    await wait(1);
    await tap(name);
    await wait(1);

    expect(widgets.faces[widget].figure).toBe(figure);
  });

  it('move to the next day without the app', async () => {
    const { widgets } = await launch('/', { given });
    await tap('Add 250 ml of water');
    await tap('Vitamin D');
    await wait(1);
    jest.setSystemTime(new Date('2027-01-08T00:00'));

    expect(widgets.faces).toMatchObject({
      water: { lines: ['Nothing logged yet. Tap to log a glass.'] },
      supplements: { figure: '0 of 1' },
      plan: { lines: ['Lunch: Chicken and spinach frittata'] },
    });
  });

  it.each([
    ['water', '/log/water'],
    ['supplements', '/supplements'],
    ['plan', '/planner'],
  ])('open the screen of %s', async (widget, path) => {
    const { widgets } = await launch();
    await wait(1);
    await act(async () =>
      router.navigate(widgets.faces[widget].url.replace('lovage://', '')),
    );

    expect(screen).toHavePathname(path);
  });

  it('get nothing before the notice is accepted', async () => {
    const { widgets } = await launch('/', { settings: null, given });
    await wait(1);

    expect(widgets.snapshot).toBeNull();
  });

  it('are cleared with all other data', async () => {
    const phone = await launch('/settings', { given });
    await wait(1);
    await deleteAll(phone);
    await wait(1);

    expect(phone.widgets.snapshot).toBeNull();
  });
});
