import { act, screen } from 'expo-router/testing-library';
import { addSupplement } from '@/db/supplements';
import { launch, returnAfter } from '../support/launch';
import { aSupplement, storeHabit } from '../support/tracking';
import { answer, control, pick, tap, type } from '../support/user';

const banner = /Notifications are off/;

function withPermission(status) {
  return ({ db, notifications }) => {
    notifications.status = status;
    addSupplement(db, aSupplement());
    storeHabit(db);
  };
}

/** Each on six days at its own time, which would take 150 weekly notifications. */
function fifteenSupplementsAndTenHabits({ db, notifications }) {
  notifications.status = 'granted';
  const days = [1, 2, 3, 4, 5, 6];
  for (let minute = 10; minute < 25; minute++)
    addSupplement(
      db,
      aSupplement({ name: `Supplement ${minute}`, days, time: `10:${minute}` }),
    );
  for (let minute = 10; minute < 20; minute++)
    storeHabit(db, {
      name: `Habit ${minute}`,
      days,
      reminderTime: `18:${minute}`,
    });
}

const titlesOf = ({ notifications }) =>
  notifications.pending.map(({ title }) => title);

function countOn(day, { notifications }) {
  return notifications.pending.filter(
    ({ trigger }) => new Date(trigger.at).getDate() === day,
  ).length;
}

async function createHabit() {
  await tap('Add a habit');
  await type('Name', 'Stretch');
  await tap('Save');
}

it.each(['/', '/habits'])(
  'acceptance 12: saves a habit from %s and shows the banner when notifications are denied',
  async (path) => {
    await launch(path, {
      given: ({ notifications }) => (notifications.answerToPrompt = 'denied'),
    });
    await createHabit();

    expect(control(/^Stretch, /)).toBeVisible();
    expect(control(banner)).toBeVisible();
  },
);

it('asks for permission when the first habit is saved, and schedules it', async () => {
  const phone = await launch();
  await createHabit();

  expect(phone.notifications.pending).toMatchObject([
    { title: 'Stretch', trigger: { kind: 'daily', hour: 9, minute: 0 } },
  ]);
});

it('asks for permission when a supplement is saved', async () => {
  const phone = await launch('/supplements/new');
  await type('Name', 'Zinc');
  await tap('Save');

  expect(titlesOf(phone)).toEqual(['Zinc']);
});

it('opens the phone’s settings from the banner', async () => {
  const { device } = await launch('/supplements', {
    given: withPermission('denied'),
  });
  await tap(banner);

  expect(device.hasOpenedSettings).toBe(true);
});

it('catches up when permission is given in the phone’s settings', async () => {
  const phone = await launch('/', { given: withPermission('denied') });
  phone.notifications.status = 'granted';
  await returnAfter(phone, 10);

  expect(titlesOf(phone)).toEqual(['Vitamin D', 'Walk']);
  expect(screen.queryByText(banner)).toBeNull();
});

it('schedules nothing while reminders are switched off', async () => {
  const phone = await launch('/', {
    given: withPermission('granted'),
    settings: { remindersOn: false },
  });

  expect(titlesOf(phone)).toEqual([]);
});

it('moves a reminder whose time is changed', async () => {
  const { notifications } = await launch('/habits/1', {
    given: withPermission('granted'),
  });
  await pick(/^Reminder time/, '2027-01-07T19:45');
  await tap('Save');

  expect(notifications.pending).toMatchObject([
    { title: 'Vitamin D' },
    { title: 'Walk', trigger: { hour: 19, minute: 45 } },
  ]);
});

it.each([
  ['/supplements/1', 'Delete', ['Walk']],
  ['/habits/1', 'Archive', ['Vitamin D']],
])('cancels the reminder of %s after "%s"', async (path, choice, left) => {
  const phone = await launch(path, { given: withPermission('granted') });
  await tap('Delete');
  await answer(phone, choice);

  expect(titlesOf(phone)).toEqual(left);
});

it.each([
  ['Vitamin D', 'Taken today'],
  ['Walk', 'Done today'],
])('opens %s from its reminder, ready to be ticked', async (name, tick) => {
  const { notifications } = await launch('/', {
    given: withPermission('granted'),
  });
  const { href } = notifications.pending.find(({ title }) => title === name);
  await act(async () => notifications.open(href));
  await tap(tick);
  await tap('Back');

  expect(control(name)).toBeChecked();
});

it('loses no reminder of fifteen supplements and ten habits, and leaves room for cook timers', async () => {
  const phone = await launch('/track', {
    given: fifteenSupplementsAndTenHabits,
  });

  expect([7, 8, 9].map((day) => countOn(day, phone))).toEqual([25, 25, 10]);
  expect(phone.notifications.pending).toHaveLength(60);
});

it('refills dated reminders on returning to the app', async () => {
  const phone = await launch('/track', {
    given: fifteenSupplementsAndTenHabits,
  });
  await returnAfter(phone, 2 * 24 * 60 * 60);

  expect([9, 10, 11, 12].map((day) => countOn(day, phone))).toEqual([
    25, 0, 25, 10,
  ]);
});
