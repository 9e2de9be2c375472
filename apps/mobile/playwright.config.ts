import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium';

/** Not the port of `npm run dev`, so that both can run at once. */
const port = 8092;

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.journey.ts',
  reporter: 'list',
  workers: 1,
  // The first journey also waits for the preview to be bundled.
  timeout: 300_000,
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: chromiumOptions,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
  },
  webServer: {
    command: `npx expo start --localhost --port ${port}`,
    cwd: 'dev',
    env: { CI: 'true', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: `http://localhost:${port}/status`,
    timeout: 120_000,
  },
});
