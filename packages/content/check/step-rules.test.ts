import { describe, expect, it } from 'vitest';
import { checkStep } from './step-rules';

describe('amounts in step text', () => {
  it.each([
    ['Add 200 g of chicken.', '200 g'],
    ['Shape into 8 patties.', '8 patties'],
    ['Shape into eight patties.', 'eight'],
    ['Squeeze in ½ lemon.', '½ lemon'],
    ['Heat half the oil.', 'half the'],
    ['Add a tablespoon of oil.', 'tablespoon of'],
  ])('refuses "%s"', (text, amount) => {
    expect(checkStep({ text })).toEqual([
      `amount or count in the text: "${amount}"`,
    ]);
  });

  it.each([
    'Bake at 200 °C / 400 °F for 20 minutes.',
    'Cut into 2 cm / ¾ in cubes.',
    'Cut the lemon in half.',
    'Shred the chicken with two forks.',
  ])('accepts "%s"', (text) => {
    expect(checkStep({ text })).toEqual([]);
  });
});

describe('temperatures', () => {
  it('refuses a temperature in one scale', () => {
    expect(checkStep({ text: 'Heat the oven to 200 °C.' })).toEqual([
      '"200 °C" is not in both scales, as in "190 °C / 375 °F"',
    ]);
  });

  it.each(['200 °C / 350 °F', '74 °C / 160 °F'])(
    'refuses %s, whose scales disagree',
    (pair) => {
      expect(checkStep({ text: `Heat to ${pair}.` })).toEqual([
        `the scales disagree in "${pair}"`,
      ]);
    },
  );
});

describe('timers', () => {
  it.each([
    ['Fry for 30 seconds.', 0.5],
    ['Simmer for 8–10 minutes.', 8],
    ['Simmer for 1 hour 15 minutes.', 75],
    ['Simmer for 1½ hours.', 90],
  ])('reads "%s" as %d minutes', (text, timerMinutes) => {
    expect(checkStep({ text, timerMinutes })).toEqual([]);
  });

  it('refuses a timer whose time is not in the text', () => {
    expect(
      checkStep({ text: 'Bake for 15 minutes.', timerMinutes: 5 }),
    ).toEqual(["the timer's 5 minutes are not in the text"]);
  });
});

it('refuses a health claim in a step', () => {
  expect(checkStep({ text: 'Add garlic, which kills yeast.' })).toEqual([
    'health claim "kills"',
  ]);
});
