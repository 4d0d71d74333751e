import type { Page } from '@playwright/test';
import { FakeKeyValueStorage, FakeSecretStore } from '@test/fake-storage';

import { SessionRepository } from '@/domains/session/session.repository';

import type { TestMember } from './test-organisation';

/** A static file, from which a test observes or intercepts the app's first requests. */
export const BLANK_PATH = 'metadata.json';

/** Returns the `localStorage` entries that the app leaves after a sign-in, written by its own repository. */
async function createSessionEntries(serverUrl: string, { user, accessToken, deviceId, api }: TestMember) {
  const keyValueStorage = new FakeKeyValueStorage();
  const secretStore = new FakeSecretStore();
  const fileStore = { deleteFiles: () => Promise.resolve() };
  await new SessionRepository({ keyValueStorage, secretStore, fileStore }).saveSession(
    { serverUrl, accessToken, deviceId, userId: user.id },
    { user, organisation: await api.get('/org') },
  );
  return [...keyValueStorage.values, ...secretStore.values];
}

/** Opens `path` with a stored session of `member`. Playwright's `storageState` would open a second page. */
export async function openSignedInPage(
  page: Page,
  { serverUrl, member, path }: { serverUrl: string; member: TestMember; path: string },
) {
  const initScript = await page.addInitScript(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    await createSessionEntries(serverUrl, member),
  );
  await page.goto(path);
  await initScript.dispose();
}
