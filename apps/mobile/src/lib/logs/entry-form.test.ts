import { expect, it } from 'vitest';
import { inEachTimeZone } from '../../../test/support/time-zones';
import { createFieldRules } from '../forms/field-rules';
import { applyValues, entrySchema, toTypedEntry } from './entry-form';

const rules = createFieldRules('en', {
  required: 'required',
  notANumber: 'not a number',
  outOfRange: ({ min, max }) => `${min} to ${max}`,
  tooLong: (most) => `at most ${most}`,
});

const filled = {
  date: '2027-01-07',
  time: '09:00',
  value: '',
  text: 'Bloating',
  quality: '3',
};

function read(type, typed, glucoseUnit = 'mg/dL') {
  return entrySchema(rules, type, glucoseUnit).safeParse({
    ...filled,
    ...typed,
  });
}

it.each([
  ['water', '50', 50],
  ['water', '2,000', 2000],
  ['glucose', '20', 20],
  ['glucose', '600', 600],
  ['sleep', '0', 0],
  ['sleep', '7,5', 7.5],
  ['sleep', '7:30', 7.5],
  ['sleep', '16', 16],
  ['symptom', '0', 0],
])('accepts for %s "%s"', (type, value, clean) => {
  expect(read(type, { value }).data.value).toBe(clean);
});

it.each([
  ['water', { value: '49' }, '50 to 2000'],
  ['water', { value: '2001' }, '50 to 2000'],
  ['glucose', { value: '5.5' }, '20 to 600'],
  ['glucose', { value: '601' }, '20 to 600'],
  ['sleep', { value: '16.5' }, '0 to 16'],
  ['sleep', { value: '7', quality: '' }, 'required'],
  ['symptom', { value: '' }, 'required'],
  ['symptom', { value: '3', text: ' ' }, 'required'],
  ['win', { text: 'a'.repeat(281) }, 'at most 280'],
])('refuses for %s %o', (type, typed, message) => {
  expect(read(type, typed).error.issues).toMatchObject([{ message }]);
});

it.each([
  ['1', false],
  ['1.1', true],
  ['33.3', true],
  ['33.4', false],
])('accepts %s mmol/L: %s', (value, isAccepted) => {
  expect(read('glucose', { value }, 'mmol/L').success).toBe(isAccepted);
});

const takenInTokyo = {
  type: 'glucose',
  at: '2027-01-06T15:30:12.000Z',
  date: '2027-01-07',
  time: '00:30',
  value: 100,
  unit: 'mg/dL',
  text: null,
  quality: null,
};

function edit(entry, changes, glucoseUnit) {
  const typed = {
    ...toTypedEntry(entry, { lang: 'en', glucoseUnit }),
    ...changes,
  };
  return applyValues(
    entry,
    read(entry.type, typed, glucoseUnit).data,
    glucoseUnit,
  );
}

inEachTimeZone(() => {
  it.each([
    [100, 'mmol/L'],
    [100.8, 'mg/dL'],
  ])(
    'leaves a reading of %d untouched when it is saved again in %s',
    (value, unit) => {
      const entry = { ...takenInTokyo, value };

      expect(edit(entry, {}, unit)).toEqual(entry);
    },
  );

  it('moves a back-dated reading without changing its value', () => {
    expect(edit(takenInTokyo, { date: '2027-01-05' }, 'mmol/L')).toMatchObject({
      at: new Date('2027-01-05T00:30').toISOString(),
      date: '2027-01-05',
      value: 100,
    });
  });
});

it('converts a reading that was changed', () => {
  expect(edit(takenInTokyo, { value: '6' }, 'mmol/L').value).toBe(108);
});
