import { SessionManager } from '@/domains/session/session.manager';
import type { User } from '@/infrastructure/api/api.generated';
import type { AppDependencies } from '@/infrastructure/dependencies/dependencies.types';

import { buildOrganisation, buildUser } from './account.builders';
import { createFakeDependencies } from './fake-dependencies';
import type { StubServer } from './stub-server';
import { addTeardown } from './teardown';

export interface SessionOptions {
  user?: User;
  dependencies?: AppDependencies;
}

/** Makes `server` know `user`, and returns what a sign-in of that user would produce. */
export function stubAccount(server: StubServer, user: User) {
  server.handle('get', '/auth/me', () => user);
  server.handle('patch', '/auth/me', ({ body }) => ({ ...user, ...body }));
  return {
    credentials: {
      serverUrl: server.url,
      accessToken: `token-${user.id}`,
      deviceId: `device-${user.id}`,
      userId: user.id,
    },
    profile: { user, organisation: buildOrganisation() },
  };
}

/** Creates a manager that stops after the current test. */
export function createSessionManager(dependencies: AppDependencies) {
  const manager = new SessionManager(dependencies);
  addTeardown(() => manager.stop());
  return manager;
}

/** Begins a real session against `server`, without React. Its socket is still connecting. */
export function createTestSession(
  server: StubServer,
  { user = buildUser(), dependencies = createFakeDependencies() }: SessionOptions = {},
) {
  const { credentials, profile } = stubAccount(server, user);
  return createSessionManager(dependencies).beginSession(credentials, profile);
}
