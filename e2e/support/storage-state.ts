import { FakeKeyValueStorage, FakeSecretStore } from '@test/fake-storage';

import { SessionRepository } from '@/domains/session/session.repository';

import type { TestMember } from './test-organisation';

/** Returns the browser storage that the app leaves after a sign-in, written by the app's own repository. */
export async function createSignedInStorageState(
  serverUrl: string,
  { user, accessToken, deviceId, api }: TestMember,
) {
  const keyValueStorage = new FakeKeyValueStorage();
  const secretStore = new FakeSecretStore();
  const fileStore = { deleteFiles: () => Promise.resolve() };
  await new SessionRepository({ keyValueStorage, secretStore, fileStore }).saveSession(
    { serverUrl, accessToken, deviceId, userId: user.id },
    { user, organisation: await api.get('/org') },
  );
  const localStorage = [...keyValueStorage.values, ...secretStore.values].map(([name, value]) => ({
    name,
    value,
  }));
  return { cookies: [], origins: [{ origin: serverUrl, localStorage }] };
}
