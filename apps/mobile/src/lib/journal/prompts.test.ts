import { expect, it } from 'vitest';
import { daysFrom } from '../time/days';
import { promptsOn } from './prompts';

it('always asks the same questions on a given date', () => {
  expect(promptsOn('2027-01-02', 'en')).toEqual({
    gratitude: 'Who made your day a little easier, and how?',
    reflection: 'Which part of today felt easiest, and why?',
  });
});

it.each(['gratitude', 'reflection'])(
  'asks another %s question on each day of a long month',
  (kind) => {
    const prompts = daysFrom('2027-01-01', 31).map(
      (day) => promptsOn(day, 'en')[kind],
    );

    expect(new Set(prompts).size).toBe(31);
  },
);
