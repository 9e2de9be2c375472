import type { Page } from '@playwright/test';
import type { Shot } from '../shot';

const session = '/workouts/week-1-day-1';

async function press(page: Page, name: string, times = 1): Promise<void> {
  for (let count = 0; count < times; count++)
    await page.getByRole('button', { name, exact: true }).click();
}

function sessionAfter(name: string, seconds: number): Shot {
  return {
    name,
    path: session,
    async prepare(page, t) {
      await press(page, t('workouts.start'));
      await page.clock.setSystemTime(Date.now() + seconds * 1000);
      await page.waitForTimeout(1000);
    },
  };
}

export const wellnessShots: Shot[] = [
  { name: 'workouts', path: '/workouts' },
  { name: 'workout-overview', path: session },
  {
    name: 'workout-history',
    path: session,
    async prepare(page, t) {
      await page.getByText(t('workouts.kinds.coolDown')).hover();
      await page.mouse.wheel(0, 2000);
    },
  },
  sessionAfter('workout-exercise', 130),
  sessionAfter('workout-rest', 155),
  {
    name: 'workout-paused',
    path: session,
    async prepare(page, t) {
      await press(page, t('workouts.start'));
      await press(page, t('workouts.pause'));
    },
  },
  sessionAfter('workout-finished', 700),
  { name: 'meditations', path: '/meditations' },
  { name: 'meditation-ready', path: '/meditations/craving' },
  {
    name: 'meditation-playing',
    path: '/meditations/breath',
    async prepare(page, t) {
      await press(page, t('meditations.play'));
      await press(page, t('meditations.forward'), 5);
    },
  },
];
