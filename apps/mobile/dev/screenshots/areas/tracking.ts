import type { Page } from '@playwright/test';
import type { Shot } from '../shot';

function chartOf(name: string, path: string, count: number): Shot {
  return {
    name,
    path,
    async prepare(page, t) {
      const period = page.getByRole('radio', {
        name: t('logs.chart.days', { count }),
      });
      // An empty log has no chart.
      if (await period.isVisible()) await period.click();
    },
  };
}

async function scrollDown(page: Page): Promise<void> {
  await page.mouse.move(10, 300);
  await page.mouse.wheel(0, 560);
}

export const trackingShots: Shot[] = [
  { name: 'today', path: '/' },
  { name: 'today-imperial', path: '/?imperial' },
  { name: 'track', path: '/track' },
  { name: 'log-symptoms', path: '/log/symptom' },
  { name: 'log-symptom-new', path: '/log/symptom/new' },
  chartOf('log-glucose', '/log/glucose', 30),
  {
    name: 'log-glucose-help-line',
    path: '/log/glucose',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('logs.glucose.add') }).click();
      await page.getByRole('textbox').fill('64');
      await page
        .getByRole('button', { name: t('common.save'), exact: true })
        .click();
    },
  },
  chartOf('log-sleep', '/log/sleep', 90),
  {
    name: 'log-sleep-errors',
    path: '/log/sleep/new',
    prepare: (page, t) =>
      page.getByRole('button', { name: t('common.save'), exact: true }).click(),
  },
  { name: 'log-water', path: '/log/water' },
  chartOf('log-water-imperial', '/log/water?imperial', 90),
  chartOf('log-wins', '/log/win', 30),
  { name: 'supplements', path: '/supplements' },
  { name: 'supplement-editor', path: '/supplements/1' },
  { name: 'supplement-nutrients', path: '/supplements/1', prepare: scrollDown },
  chartOf('habits', '/habits', 30),
  { name: 'habits-history', path: '/habits', prepare: scrollDown },
  { name: 'habit-editor', path: '/habits/1' },
  { name: 'habit-archived', path: '/habits/4' },
];
