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
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    locale: 'en-GB',
    permissions: ['notifications'],
    // Requests that a service worker handles bypass `page.route`. Its own tests allow it.
    serviceWorkers: 'block',
    trace: 'retain-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', use: PHONE },
    { name: 'interop', testMatch: '*.interop.ts', ...MEDIA_SERVER_PROJECT },
    { name: 'bench', testMatch: '*.bench.ts', ...MEDIA_SERVER_PROJECT },
    ...screenshotProjects,
  ],
});
