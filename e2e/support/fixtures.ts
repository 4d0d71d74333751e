import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';

import { openSignedInPage } from './signed-in-page';
import { TestOrganisation } from './test-organisation';

export interface WorkerOptions {
  /** Starts with the sample firm instead of an organisation that has only its admin. */
  hasSampleData: boolean;
  /** Tests share their worker's organisation. `test.use` with a key of its own gives a file a new one. */
  organisationKey: string;
  /** Environment variables of the server, besides the required ones. */
  serverSettings: Record<string, string>;
}

interface OpenAppOptions extends BrowserContextOptions {
  /** The e-mail address of the account to sign in, on a new device. Without it the app opens signed out. */
  email?: string;
  /** Relative to /app/. */
  path?: string;
  /** The URL of a node other than the organisation's first. */
  nodeUrl?: string;
}

interface TestFixtures {
  /** Opens the app in a new browser profile. An uncaught error or a request to another host fails the test. */
  openApp: (options?: OpenAppOptions) => Promise<Page>;
}

export const test = baseTest.extend<TestFixtures, WorkerOptions & { organisation: TestOrganisation }>({
  hasSampleData: [false, { scope: 'worker', option: true }],
  organisationKey: ['shared', { scope: 'worker', option: true }],
  // Overrides a developer's .env, so that calls use the mesh.
  serverSettings: [
    { JANUS_URL: '', JANUS_API_SECRET: '' },
    { scope: 'worker', option: true },
  ],

  organisation: [
    async ({ hasSampleData, serverSettings }, provideFixture) => {
      const organisation = new TestOrganisation(serverSettings);
      try {
        await organisation.start({ hasSampleData });
        await provideFixture(organisation);
      } finally {
        await organisation.stop();
      }
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  openApp: async ({ browser, organisation }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];

    await provideFixture(async ({ email, path = '', nodeUrl, ...contextOptions } = {}) => {
      const serverUrl = nodeUrl ?? organisation.server.url;
      const member = email ? await organisation.signIn(email, { platform: 'web' }) : undefined;
      const context = await browser.newContext({ baseURL: `${serverUrl}/app/`, ...contextOptions });
      contexts.push(context);
      context.on('weberror', (webError) => problems.push(`Uncaught ${webError.error().stack}`));
      context.on('request', (request) => {
        if (new URL(request.url()).origin !== serverUrl) problems.push(`Request to ${request.url()}`);
      });
      const page = await context.newPage();
      await (member ? openSignedInPage(page, { serverUrl, member, path }) : page.goto(path));
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});

export { expect };
