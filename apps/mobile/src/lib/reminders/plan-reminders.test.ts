import { expect, it } from 'vitest';
import { inEachTimeZone } from '../../../test/support/time-zones';
import { everyDay } from '../routines/weekdays';
import { planReminders } from './plan-reminders';

const words = {
  supplement: 'Your supplement',
  habit: 'Your habit',
  several: 'Several',
  refill: 'Open the app',
  list: (names) => names.join(', '),
};

const iron = {
  kind: 'supplement',
  id: 1,
  name: 'Iron',
  time: '08:05',
  days: everyDay,
};
const zinc = { ...iron, id: 2, name: 'Zinc' };
const walk = { ...iron, kind: 'habit', id: 3, name: 'Walk' };
const allButTuesday = [0, 1, 3, 4, 5, 6];

function plan(reminders, now = '2027-01-07T09:00') {
  return planReminders(reminders, new Date(now), words);
}

/** Fifteen supplements and ten habits, each at its own minute from 10:10. */
function crowd(days) {
  return Array.from({ length: 25 }, (_, index) => ({
    kind: index < 15 ? 'supplement' : 'habit',
    id: index,
    name: `Item ${index}`,
    time: `10:${10 + index}`,
    days,
  }));
}

it('gives an everyday item one daily notification, which opens it', () => {
  expect(plan([iron])).toMatchObject([
    {
      title: 'Iron',
      body: 'Your supplement',
      href: '/supplements/1',
      trigger: { kind: 'daily', hour: 8, minute: 5 },
    },
  ]);
});

it('gives other items a weekly notification for each of their days', () => {
  expect(plan([{ ...walk, days: [0, 3] }])).toMatchObject([
    { href: '/habits/3', trigger: { kind: 'weekly', weekday: 0 } },
    { href: '/habits/3', trigger: { kind: 'weekly', weekday: 3 } },
  ]);
});

it('groups supplements that share a time, and opens their log', () => {
  expect(plan([iron, zinc])).toMatchObject([
    { body: 'Iron, Zinc', href: '/supplements' },
  ]);
});

it('opens Today for a group of supplements and habits', () => {
  expect(plan([iron, walk])).toMatchObject([{ body: 'Iron, Walk', href: '/' }]);
});

it('names in a group only what is due on that weekday', () => {
  expect(
    plan([
      { ...iron, days: [1, 2] },
      { ...zinc, days: [2] },
    ]),
  ).toMatchObject([
    { title: 'Iron', trigger: { weekday: 1 } },
    { body: 'Iron, Zinc', trigger: { weekday: 2 } },
  ]);
});

it('repeats fifteen daily supplements and ten daily habits with 25 notifications', () => {
  expect(plan(crowd(everyDay)).map(({ trigger }) => trigger.kind)).toEqual(
    Array(25).fill('daily'),
  );
});

it('still repeats at exactly 60 notifications', () => {
  const planned = plan(crowd(allButTuesday).slice(0, 10));

  expect(planned.map(({ trigger }) => trigger.kind)).toEqual(
    Array(60).fill('weekly'),
  );
});

inEachTimeZone(() => {
  it.each([
    [['2027-01-04', '2027-01-06', '2027-01-07']],
    [['2027-03-13', '2027-03-14', '2027-03-15']],
    [['2027-04-03', '2027-04-04', '2027-04-05']],
  ])(
    'skips none of the next 60 reminders on %j when 150 would repeat',
    (days) => {
      const reminders = crowd(allButTuesday);
      const due = days.flatMap((day) =>
        reminders.map(({ name, time }) => [name, new Date(`${day}T${time}`)]),
      );
      const planned = plan(reminders, `${days[0]}T09:00`);

      expect(
        planned.map(({ title, trigger }) => [title, new Date(trigger.at)]),
      ).toEqual(due.slice(0, 60));
    },
  );
});

it('dates no reminder in the past', () => {
  const [first] = plan(crowd(allButTuesday), '2027-01-07T10:20');

  expect(new Date(first.trigger.at)).toEqual(new Date('2027-01-07T10:21'));
});

it('asks the user to open the app in the last dated reminder only', () => {
  const planned = plan(crowd(allButTuesday));

  expect(planned.filter(({ body }) => body.includes('Open the app'))).toEqual([
    planned[59],
  ]);
});
