import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** The machine's own Chromium, so that Playwright downloads no browser. */
export const chromiumOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
};
