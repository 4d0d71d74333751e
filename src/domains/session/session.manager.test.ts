import { buildApiError, buildOrganisation, buildUser } from '@test/account.builders';
import { createFakeDependencies } from '@test/fake-dependencies';
import { startStubServer } from '@test/stub-server';
import { createSessionManager, createTestSession, stubAccount } from '@test/test-session';
import { waitUntil } from '@test/wait-until';
import { waitFor } from '@testing-library/react-native';

import type { ErrorCode } from '@/infrastructure/api/api.generated';

import type { SessionManager } from './session.manager';

async function beginSession() {
  const server = await startStubServer();
  const dependencies = createFakeDependencies();
  const user = buildUser();
  const { credentials, profile } = stubAccount(server, user);
  const manager = createSessionManager(dependencies);
  const session = await manager.beginSession(credentials, profile);
  await waitUntil(() => server.getRequests('get', '/auth/me').length > 0);

  async function rejectToken(code: ErrorCode) {
    server.reject('get', '/users', buildApiError(code));
    await expect(session.api.get('/users')).rejects.toThrow();
    await waitUntil(() => manager.state.getState().status === 'signedOut');
  }

  async function startNewManager() {
    const nextManager = createSessionManager(dependencies);
    await nextManager.start();
    return nextManager;
  }

  return { server, dependencies, user, manager, session, rejectToken, startNewManager };
}

function expectState(manager: SessionManager, expected: object) {
  return waitFor(() => expect(manager.state.getState()).toMatchObject(expected));
}

describe('restoring', () => {
  it('restores the session while the server is unreachable', async () => {
    const { server, user, startNewManager } = await beginSession();
    server.setReachable(false);

    await expectState(await startNewManager(), { status: 'signedIn', session: { user } });
  });

  it('is signed out after a reinstallation that kept only the keychain', async () => {
    const { dependencies, startNewManager } = await beginSession();
    dependencies.keyValueStorage.values.clear();

    await expectState(await startNewManager(), { status: 'signedOut' });
  });

  it('fetches a profile change that was made while the app was closed', async () => {
    const { server, user, startNewManager } = await beginSession();
    stubAccount(server, { ...user, title: 'Chair' });

    await expectState(await startNewManager(), { session: { user: { title: 'Chair' } } });
  });
});

describe('signing out', () => {
  it('deletes the token, the cache and its key, also while offline', async () => {
    const { server, session, dependencies } = await beginSession();
    await session.cache.set('outbox:1', 'unsent');
    server.setReachable(false);

    await session.signOut();

    expect([...dependencies.keyValueStorage.values, ...dependencies.secretStore.values]).toEqual([]);
  });

  it('revokes the token on the server', async () => {
    const { server, session } = await beginSession();

    await session.signOut();

    await waitFor(() => expect(server.getRequests('post', '/auth/logout')).toHaveLength(1));
  });

  it('closes the socket', async () => {
    const { server, session } = await beginSession();

    await session.signOut();

    await waitFor(() => expect(server.realtime.getConnectionCount()).toBe(0));
  });

  it('signs out another browser tab', async () => {
    const { session, startNewManager } = await beginSession();
    const otherTab = await startNewManager();

    await session.signOut();

    await expectState(otherTab, { status: 'signedOut', endReason: null });
  });
});

describe('ended by the server', () => {
  it('signs out with the reason of a session:ended event', async () => {
    const { server, manager } = await beginSession();

    server.realtime.publish('session:ended', { code: 'account_deactivated' });

    await expectState(manager, { status: 'signedOut', endReason: 'account_deactivated' });
  });

  it.each(['token_invalid', 'account_deactivated'] as const)(
    'deletes the outbox after a 401 with %s',
    async (code) => {
      const { session, dependencies, rejectToken } = await beginSession();
      await session.cache.set('outbox:1', 'unsent');

      await rejectToken(code);

      expect(dependencies.keyValueStorage.values.size).toBe(0);
    },
  );

  it('keeps only the outbox after token_expired, also across a restart', async () => {
    const { server, session, user, dependencies, rejectToken, startNewManager } = await beginSession();
    await session.cache.set('outbox:1', 'unsent');
    await session.cache.set('draft:1', 'draft');
    await rejectToken('token_expired');
    await startNewManager();

    const { cache } = await createTestSession(server, { user, dependencies });

    expect([await cache.get('outbox:1'), await cache.get('draft:1')]).toEqual(['unsent', null]);
  });

  it('deletes the kept outbox when another user signs in', async () => {
    const { server, session, dependencies, rejectToken } = await beginSession();
    await session.cache.set('outbox:1', 'unsent');
    await rejectToken('token_expired');

    await createTestSession(server, { user: buildUser(), dependencies });

    expect(await dependencies.keyValueStorage.getAllKeys()).not.toContainEqual(
      expect.stringContaining('outbox:'),
    );
  });

  it('deletes the kept outbox when the same user id signs in to another server', async () => {
    const { session, user, dependencies, rejectToken } = await beginSession();
    await session.cache.set('outbox:1', 'unsent');
    await rejectToken('token_expired');

    const { cache } = await createTestSession(await startStubServer(), { user, dependencies });

    expect(await cache.get('outbox:1')).toBeNull();
  });

  it('adopts the session that another tab began before the 401 arrived', async () => {
    const { server, manager, session, dependencies } = await beginSession();
    const { user } = await createTestSession(server, { dependencies });
    server.reject('get', '/users', buildApiError('token_invalid'));

    await expect(session.api.get('/users')).rejects.toThrow();

    await expectState(manager, { status: 'signedIn', session: { user } });
  });

  it('ignores a late 401 of an earlier session', async () => {
    const { server, manager, session: earlierSession } = await beginSession();
    await earlierSession.signOut();
    const { credentials, profile } = stubAccount(server, buildUser());
    await manager.beginSession(credentials, profile);
    server.reject('get', '/users', buildApiError('token_invalid'));

    await expect(earlierSession.api.get('/users')).rejects.toThrow();
    await manager.stop();

    expect(manager.state.getState().status).toBe('signedIn');
  });
});

it('keeps a profile change that arrives while an older profile is in flight', async () => {
  const server = await startStubServer();
  const { credentials, profile } = stubAccount(server, buildUser({ title: 'Partner' }));
  const manager = createSessionManager(createFakeDependencies());
  server.handle('get', '/org', () => buildOrganisation({ name: 'Halden Group' }));
  server.handle('get', '/auth/me', async () => {
    const stateChange = new Promise((resolve) => manager.state.subscribe(resolve));
    server.realtime.publish('user:changed', { ...profile.user, title: 'Chair' });
    await stateChange;
    return profile.user;
  });

  await manager.beginSession(credentials, profile);
  await expectState(manager, { session: { organisation: { name: 'Halden Group' } } });

  expect(manager.state.getState()).toMatchObject({ session: { user: { title: 'Chair' } } });
});

it('deletes the files when the member role is removed', async () => {
  const { server, dependencies, user } = await beginSession();

  server.realtime.publish('user:changed', { ...user, roles: ['auditor'] });

  await waitFor(() =>
    expect(dependencies.fileStore.deleteFiles).toHaveBeenCalledWith({ keepsPendingFiles: false }),
  );
});

it('deletes the chats when the member role is removed', async () => {
  const { server, session, user } = await beginSession();
  await session.cache.set('timeline:1', 'text');

  server.realtime.publish('user:changed', { ...user, roles: ['auditor'] });

  await waitFor(async () => expect(await session.cache.getKeys('')).toEqual(['session:profile']));
});
