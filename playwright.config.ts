import { existsSync } from 'node:fs';

import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/support/chromium';
import type { WorkerOptions } from './e2e/support/fixtures';
import { DESKTOP, PHONE } from './e2e/support/viewports';

if (existsSync('.env')) process.loadEnvFile('.env');

const screenshotProjects = Object.entries({ phone: PHONE, wide: DESKTOP }).map(([deviceName, device]) => ({
  name: `screenshots/${deviceName}`,
  testMatch: '*.screenshots.ts',
  timeout: 600_000,
  use: {
    ...device,
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' as const },
    hasSampleData: true,
    trace: 'off' as const,
  },
}));

/** Without a GPU, drawing takes CPU time for every pixel. */
const LOW_DENSITY_PHONE = { ...PHONE, deviceScaleFactor: 1 };

/** These run in a network namespace, where one worker owns the ports of Janus and coturn. */
const MEDIA_SERVER_PROJECT = {
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 45_000 },
  use: { ...PHONE, trace: 'off' as const },
};

export default defineConfig<object, WorkerOptions>({
  testDir: 'e2e',
  forbidOnly: true,
  // Media tests depend on timing. The report lists a test that passed only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  // One more than the two cores of a small machine, because recordings and a 45 s ring wait in real time.
  workers: 3,
  timeout: 90_000,
  // The first assertion of a test also waits for the app's start, perhaps beside a call of four.
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    locale: 'en-GB',
    permissions: ['notifications'],
    // Requests that a service worker handles bypass `page.route`. Its own tests allow it.
    serviceWorkers: 'block',
    trace: 'on-first-retry',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    {
      name: 'e2e',
      testMatch: '*.spec.ts',
      // The server would otherwise compress the web build again for every browser context.
      use: { ...LOW_DENSITY_PHONE, extraHTTPHeaders: { 'Accept-Encoding': 'identity' } },
    },
    { name: 'interop', testMatch: '*.interop.ts', ...MEDIA_SERVER_PROJECT },
    { name: 'bench', testMatch: 'conferences/*.bench.ts', ...MEDIA_SERVER_PROJECT },
    {
      name: 'bench-app',
      testMatch: 'performance/*.bench.ts',
      workers: 1,
      timeout: 240_000,
      use: LOW_DENSITY_PHONE,
    },
    ...screenshotProjects,
  ],
});
