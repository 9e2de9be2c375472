import { expect, it } from 'vitest';
import { facesOn, timelineOf } from '@/lib/widgets/snapshot';
import { frittata, planned } from '../../test/support/kitchen';
import { createI18n } from './create-i18n';
import { widgetSnapshot } from './widget-snapshot';

const today = '2027-01-07';

function snapshotOf(records = {}, changes = {}) {
  const settings = {
    lang: 'en',
    units: 'metric',
    waterGoal_ml: 2000,
    ...changes,
  };
  return widgetSnapshot(createI18n(settings.lang).t, settings, {
    today,
    waterTodayMl: 0,
    checklists: [],
    slots: [],
    ...records,
  });
}

it('shows the water against its goal', () => {
  expect(facesOn(snapshotOf({ waterTodayMl: 1250 }), today).water).toEqual({
    title: 'Thu · Water',
    figure: '1,250',
    lines: ['of 2,000 ml water'],
    progress: { share: 0.625, color: 'water' },
    url: 'lovage:///log/water',
  });
});

it('fills the bar no further than the goal', () => {
  expect(
    facesOn(snapshotOf({ waterTodayMl: 3000 }), today).water.progress.share,
  ).toBe(1);
});

it('adds fluid ounces with imperial units', () => {
  const snapshot = snapshotOf({ waterTodayMl: 500 }, { units: 'imperial' });

  expect(facesOn(snapshot, today).water.lines).toContain('17 of 68 fl oz');
});

it('writes numbers in the app’s language', () => {
  const snapshot = snapshotOf({ waterTodayMl: 1250 }, { lang: 'de' });

  expect(facesOn(snapshot, today).water.figure).toBe('1.250');
});

it('names the supplements still to take', () => {
  const items = [
    { name: 'Vitamin D', isDone: true },
    { name: 'Zinc', isDone: false },
  ];
  const snapshot = snapshotOf({ checklists: [{ date: today, items }] });

  expect(facesOn(snapshot, today).supplements).toMatchObject({
    figure: '1 of 2',
    lines: ['Zinc'],
  });
});

it('shows a meal on the day it is planned for', () => {
  const snapshot = snapshotOf({
    slots: [planned(frittata, { date: '2027-01-13' })],
  });

  expect(facesOn(snapshot, '2027-01-13').plan.lines).toEqual([
    'Lunch: Chicken and spinach frittata',
  ]);
});

it.each([
  ['water', 'Nothing logged yet. Tap to log a glass.'],
  ['supplements', 'None due today'],
  ['plan', 'Nothing planned. Tap to plan a meal.'],
])('has an empty state for %s', (widget, line) => {
  expect(facesOn(snapshotOf(), today)[widget].lines).toEqual([line]);
});

it.each(['2027-01-06', '2027-01-14'])(
  'asks to open the app on %s, which it doesn’t cover',
  (day) => {
    expect(facesOn(snapshotOf(), day).plan.lines).toEqual([
      'Open Lovage to see today.',
    ]);
  },
);

it('has a timeline that changes at each local midnight', () => {
  const dates = timelineOf(snapshotOf(), today).map(({ date }) => date);

  expect(dates).toEqual(
    [7, 8, 9, 10, 11, 12, 13, 14].map((day) => new Date(2027, 0, day)),
  );
});

it('ends its timeline by asking to open the app', () => {
  expect(timelineOf(snapshotOf(), today).at(-1).faces.water.lines).toEqual([
    'Open Lovage to see today.',
  ]);
});

it('holds no null or undefined, which iOS can’t store', () => {
  const json = JSON.stringify(
    snapshotOf({ waterTodayMl: 250 }),
    (_, value) => value ?? null,
  );

  expect(json).not.toContain('null');
});
