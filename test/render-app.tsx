import { renderAsync, screen } from '@testing-library/react-native';

import { AppRoot } from '@/app-root';
import { SessionRepository } from '@/domains/session/session.repository';
import type { AppDependencies } from '@/infrastructure/dependencies/dependencies.types';

import { buildUser } from './account.builders';
import { createFakeDependencies } from './fake-dependencies';
import type { StubServer } from './stub-server';
import { type SessionOptions, stubAccount } from './test-session';

/** Launches the whole app with whatever `dependencies` has stored, and waits for its first screen. */
export async function renderApp(dependencies: AppDependencies = createFakeDependencies()) {
  await renderAsync(<AppRoot dependencies={dependencies} />);
  await screen.findAllByRole('heading');
}

export async function restartApp(dependencies: AppDependencies) {
  await screen.unmountAsync();
  await renderApp(dependencies);
}

/** Launches the app on the sign-in screen of `server`. */
export async function renderSignedOutApp(
  server: StubServer,
  { dependencies = createFakeDependencies() }: Pick<SessionOptions, 'dependencies'> = {},
) {
  await renderApp({ ...dependencies, defaultServerUrl: server.url });
  await screen.findByRole('heading', { name: 'Sign in' });
}

/** Launches the app with a stored session of `user`. */
export async function renderSignedInApp(
  server: StubServer,
  { user = buildUser(), dependencies = createFakeDependencies() }: SessionOptions = {},
) {
  const { credentials, profile } = stubAccount(server, user);
  const cache = await new SessionRepository(dependencies).saveSession(credentials, profile);
  await renderApp(dependencies);
  return { user, dependencies, cache };
}
