import { AxeBuilder } from '@axe-core/playwright';
import { chromium, type Page } from '@playwright/test';
import { parseArgs } from 'node:util';
import { createI18n } from '@/i18n/create-i18n';
import { chooseLanguage } from '@/lib/locale/choose-language';
import { chromiumOptions } from '../chromium';
import { commandsShots } from './areas/commands';
import { kitchenShots } from './areas/kitchen';
import { notebookShots } from './areas/notebook';
import { settingsShots } from './areas/settings';
import { startShots } from './areas/start';
import { trackingShots } from './areas/tracking';
import { wellnessShots } from './areas/wellness';
import type { Shot } from './shot';

const { values: options } = parseArgs({
  options: {
    language: { type: 'string', default: 'en' },
    theme: { type: 'string', default: 'light' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    only: { type: 'string', default: '' },
    empty: { type: 'boolean', default: false },
    imperial: { type: 'boolean', default: false },
    out: { type: 'string', default: 'screenshots' },
    preview: { type: 'string', default: 'http://localhost:8082' },
  },
});

const t = createI18n(chooseLanguage([options.language])).t;

const shots = [
  commandsShots,
  kitchenShots,
  notebookShots,
  settingsShots,
  startShots,
  trackingShots,
  wellnessShots,
]
  .flat()
  .filter((shot) => new RegExp(options.only).test(shot.name));

function addressOf(shot: Shot): string {
  const url = new URL(shot.path, options.preview);
  if (!url.searchParams.has('fresh'))
    url.searchParams.set('sample', options.empty ? 'empty' : 'full');
  if (options.imperial) url.searchParams.set('imperial', 'yes');
  return url.href;
}

async function seriousAccessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // A phone scrolls by touch, and has no keyboard focus to give a scroll view.
    .disableRules('scrollable-region-focusable')
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ help, nodes }) =>
      nodes.map((node) => `${help}: ${node.html.slice(-160)}`),
    );
}

async function capture(page: Page, shot: Shot): Promise<string[]> {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));

  await page.goto(addressOf(shot), { timeout: 300_000 });
  await page.getByRole('button').first().waitFor();
  await shot.prepare?.(page, t);
  // Rails and sheets animate for 300 ms.
  await page.waitForTimeout(500);
  await page.screenshot({ path: `${options.out}/${shot.name}.png` });

  return [...errors, ...(await seriousAccessibilityFaults(page))];
}

const browser = await chromium.launch(chromiumOptions);
for (const shot of shots) {
  const context = await browser.newContext({
    locale: options.language,
    colorScheme: options.theme === 'dark' ? 'dark' : 'light',
    viewport: { width: Number(options.width), height: Number(options.height) },
    deviceScaleFactor: 2,
  });
  const faults = await capture(await context.newPage(), shot).catch(
    (error: Error) => [error.message],
  );
  await context.close();

  console.log([shot.name, ...faults].join('\n  '));
  if (faults.length > 0) process.exitCode = 1;
}
await browser.close();
