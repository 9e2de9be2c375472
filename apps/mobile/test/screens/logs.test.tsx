import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Circle } from 'react-native-svg';
import { findEntry, logWater } from '@/db/log-entries';
import { addSupplement } from '@/db/supplements';
import { daysFrom, momentOf } from '@/lib/time/days';
import { launch } from '../support/launch';
import { aSupplement, storeEntry, storeHabit } from '../support/tracking';
import { control, pick, tap, type } from '../support/user';

const inMmol = { glucoseUnit: 'mmol/L' };

function readings({ db }) {
  storeEntry(db, 'glucose', '2027-01-07T07:00', { value: 100 });
  storeEntry(db, 'glucose', '2027-01-04T07:00', { value: 90 });
  storeEntry(db, 'glucose', '2026-12-20T07:00', { value: 140 });
  storeEntry(db, 'glucose', '2026-11-01T07:00', { value: 70 });
}

function symptoms({ db }) {
  storeEntry(db, 'symptom', '2027-01-06T07:00', { text: 'Bloating', value: 6 });
  storeEntry(db, 'symptom', '2027-01-05T07:00', { text: 'Headache', value: 2 });
}

function oneOfEach(phone) {
  readings(phone);
  symptoms(phone);
  storeEntry(phone.db, 'sleep', '2027-01-07T07:00', { value: 7, quality: 3 });
  storeEntry(phone.db, 'water', '2027-01-07T07:00', { value: 500 });
  storeEntry(phone.db, 'win', '2027-01-07T07:00', { text: 'Up early' });
  addSupplement(phone.db, aSupplement());
  storeHabit(phone.db);
}

const chart = () => screen.getByRole('img');

describe.each([
  ['Symptoms', 'No symptoms logged', 'Log a symptom'],
  ['Glucose', 'No readings yet', 'Log a reading'],
  ['Sleep', 'No sleep logged', 'Log sleep'],
  ['Water', 'No water logged', 'Log water'],
  ['Wins', 'No wins noted yet', 'Add a win'],
  ['Supplements', 'No supplements yet', 'Add a supplement'],
  ['Habits', 'No habits yet', 'Add a habit'],
])('%s, opened from Track', (log, emptyTitle, prompt) => {
  it('starts with an add prompt', async () => {
    await launch('/track');
    await tap(log);

    expect(screen.getByText(emptyTitle)).toBeVisible();
    expect(control(prompt)).toBeVisible();
  });

  it('has a chart with the not-medical-advice line', async () => {
    await launch('/track', { given: oneOfEach });
    await tap(log);

    expect(chart()).toBeVisible();
    expect(control(/not medical advice/)).toBeVisible();
  });
});

it.each(['Labs', 'Journal', 'Workouts', 'Meditations'])(
  'leads from Track to %s',
  async (area) => {
    await launch('/track');
    await tap(area);

    expect(screen).toHavePathname(`/${area.toLowerCase()}`);
  },
);

it.each([
  ['7 days', 'Average 95 mg/dL, lowest day 90 mg/dL, highest day 100 mg/dL.'],
  ['30 days', 'Average 110 mg/dL, lowest day 90 mg/dL, highest day 140 mg/dL.'],
  ['90 days', 'Average 100 mg/dL, lowest day 70 mg/dL, highest day 140 mg/dL.'],
])('speaks a summary of %s', async (period, summary) => {
  await launch('/log/glucose', { given: readings });
  await tap(period);

  expect(chart()).toHaveAccessibleName(
    `Chart: Daily average in mg/dL. ${summary}`,
  );
});

it('draws a point only for days with a reading', async () => {
  await launch('/log/glucose', { given: readings });
  fireEvent(chart(), 'layout', { nativeEvent: { layout: { width: 350 } } });

  expect(chart().findAllByType(Circle)).toHaveLength(2);
});

it('charts glucose in the chosen unit', async () => {
  await launch('/log/glucose', { given: readings, settings: inMmol });

  expect(screen.getByLabelText('Average: 5.3 mmol/L')).toBeVisible();
});

it('reads 5.5 mmol/L back as 5.5', async () => {
  await launch('/log/glucose', { settings: inMmol });
  await tap('Log a reading');
  await type('Reading (mmol/L)', '5,5');
  await tap('Save');

  expect(control(/^5\.5 mmol\/L, 9:00/)).toBeVisible();
});

it('saves a low reading as usual, with one calm line', async () => {
  const { db } = await launch('/log/glucose/new');
  await type('Reading (mg/dL)', '62');
  await tap('Save');

  expect(findEntry(db, 1).value).toBe(62);
  expect(
    screen.getByText(/If you feel unwell, get medical help now/),
  ).toBeVisible();
});

it('back-dates a reading without changing its value', async () => {
  const { db } = await launch('/log/glucose', {
    given: readings,
    settings: inMmol,
  });
  await tap(/^5\.6 mmol/);
  await pick(/^Date/, '2027-01-05T12:00');
  await tap('Save');

  expect(
    within(screen.getByLabelText('Tuesday, January 5')).getByText('5.6 mmol/L'),
  ).toBeVisible();
  expect(findEntry(db, 1).value).toBe(100);
});

it('deletes an entry', async () => {
  await launch('/log/glucose', { given: readings });
  await tap(/^100 mg/);
  await tap('Delete');

  expect(screen.queryByText('100 mg/dL')).toBeNull();
});

it('brings a deleted entry back whole with Undo', async () => {
  const { db } = await launch('/log/glucose/1', { given: readings });
  const entry = findEntry(db, 1);
  await tap('Delete');
  await tap('Undo');

  expect(findEntry(db, 1)).toEqual(entry);
});

it('names the range for too much water, and stores nothing', async () => {
  const { db } = await launch('/log/water/new');
  await type('Amount (ml)', '5000');
  await tap('Save');

  expect(screen.getByText('Enter a number from 50 to 2,000.')).toBeVisible();
  expect(findEntry(db, 1)).toBeUndefined();
});

it('adds fluid ounces to water totals with imperial units', async () => {
  await launch('/log/water', {
    given: oneOfEach,
    settings: { units: 'imperial' },
  });

  expect(screen.getByLabelText('Average: 500 ml (17 fl oz)')).toBeVisible();
});

it('logs sleep with its quality', async () => {
  await launch('/log/sleep');
  await tap('Log sleep');
  await type('Hours slept', '7.5');
  await tap('4');
  await tap('Save');

  expect(control(/^7 h 30 min, Quality 4 of 5/)).toBeVisible();
});

it('offers an earlier symptom again', async () => {
  await launch('/log/symptom', { given: symptoms });
  await tap('Log a symptom');
  await tap('Headache');
  await tap('0');
  await tap('Save');

  expect(control(/^Headache, Severity 0 of 10/)).toBeVisible();
});

it('charts one symptom at a time', async () => {
  await launch('/log/symptom', { given: symptoms });
  await tap('Symptom, Bloating');
  fireEvent.press(screen.getByRole('radio', { name: 'Headache' }));

  expect(screen.getByLabelText('Highest day: 2')).toBeVisible();
});

it('shows earlier entries a page at a time', async () => {
  await launch('/log/water', {
    given: ({ db }) =>
      daysFrom('2026-11-01', 41).forEach((day) =>
        logWater(db, 250, momentOf(day)),
      ),
  });
  expect(screen.queryByText('Nov 1, 2026')).toBeNull();

  await tap('Show earlier');
  expect(screen.getByText('Nov 1, 2026')).toBeVisible();
});

it.each([
  '/log/steps',
  '/log/steps/new',
  '/log/glucose/99',
  '/log/glucose/abc',
  '/log/water/1',
  '/habits/9',
  '/supplements/9',
])('says that %s names nothing', async (path) => {
  await launch(path, { given: readings });

  expect(screen.getByText('This is no longer here')).toBeVisible();
});
