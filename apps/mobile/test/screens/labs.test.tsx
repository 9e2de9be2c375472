import { screen } from 'expo-router/testing-library';
import { listLabResults, saveLabResult } from '@/db/lab-results';
import { launch } from '../support/launch';
import { answer, control, pick, tap, type } from '../support/user';

const glucose = {
  test: 'Glucose',
  value: 102,
  unit: 'mg/dL',
  refLow: 70,
  refHigh: 99,
  date: '2026-12-01',
};
const withGlucose = { given: ({ db }) => saveLabResult(db, glucose) };

it('acceptance 10: reports 90, 95 and 102 as rising, with the notice', async () => {
  await launch('/labs');
  for (const value of ['90', '95', '102']) {
    await tap('Add result');
    await type('Test name', 'Glucose');
    await type('Value', value);
    await tap('Save');
  }
  await tap('Analyze');

  expect(screen.getByText('Rising')).toBeVisible();
  expect(control(/not medical advice/)).toBeVisible();
});

it('prompts to add the first result', async () => {
  await launch('/labs');

  expect(screen.getByText('No lab results yet')).toBeVisible();
});

it('opens the full notice from the list', async () => {
  await launch('/labs', withGlucose);
  await tap(/not medical advice/);

  expect(screen).toHavePathname('/notice');
});

it.each([
  ['with results', withGlucose],
  ['without results', {}],
])(
  'ends the report %s with the not-medical-advice line',
  async (_, options) => {
    await launch('/labs/report', options);

    expect(screen.root).toHaveTextContent(/not medical advice\. Read more$/);
  },
);

it('reports a value above its range', async () => {
  await launch('/labs/report', withGlucose);

  expect(
    control(
      'Glucose, 102 mg/dL, Dec 1, 2026, Range 70 to 99, Above the range you entered',
    ),
  ).toBeVisible();
});

it('notes that one result is too few for a trend', async () => {
  await launch('/labs/report', withGlucose);

  expect(screen.getByText('Stable')).toBeVisible();
  expect(
    screen.getByText('It takes three results to show a trend.'),
  ).toBeVisible();
});

it('offers an earlier test again with its unit and range', async () => {
  const { db } = await launch('/labs', withGlucose);
  await tap('Add result');
  await tap('Glucose · mg/dL');
  await type('Value', '88');
  await pick(/^Date/, '2027-01-05T12:00');
  await tap('Save');

  expect(listLabResults(db)[0]).toEqual({
    ...glucose,
    id: 2,
    value: 88,
    date: '2027-01-05',
  });
});

it('shows a small negative value as it was typed', async () => {
  await launch('/labs');
  await tap('Add result');
  await type('Test name', 'Base excess');
  await type('Value', ' -0,0004');
  await tap('Save');

  expect(screen.getByText('-0.0004')).toBeVisible();
});

it('opens a keyboard that has a minus key', async () => {
  await launch('/labs/new');

  expect(screen.getByLabelText('Value').props.keyboardType).toMatch(
    /^(numbers-and-punctuation|numeric)$/,
  );
});

it.each([
  ['Value', '12abc', 'Enter a number only, without letters or a unit.'],
  [
    'Low end of the range (optional)',
    '100',
    'The high end can’t be below the low end.',
  ],
])('refuses a %s of "%s"', async (field, text, message) => {
  const { db } = await launch('/labs/1', withGlucose);
  await type(field, text);
  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(listLabResults(db)).toMatchObject([glucose]);
});

it('edits a result', async () => {
  const { db } = await launch('/labs', withGlucose);
  await tap(/^Glucose/);
  await type('Value', '92');
  await tap('Save');

  expect(listLabResults(db)).toEqual([{ ...glucose, id: 1, value: 92 }]);
});

it('deletes a result after asking', async () => {
  const phone = await launch('/labs', withGlucose);
  await tap(/^Glucose/);
  await tap('Delete');
  await answer(phone, 'Delete');

  expect(screen.getByText('No lab results yet')).toBeVisible();
});

it('says so when a link names no result', async () => {
  await launch('/labs/abc', withGlucose);

  expect(screen.getByText('This is no longer here')).toBeVisible();
});
