import { buildUser } from '@test/account.builders';
import { createFakeDependencies } from '@test/fake-dependencies';
import { renderMessagingHook } from '@test/messaging/render-messaging-hook';
import { startStubServer } from '@test/stub-server';
import { act, waitFor } from '@testing-library/react-native';

import { PresenceService } from './presence.service';
import { usePresence } from './use-presence.hook';

const useTwoPresences = () => [usePresence('user-2'), usePresence('user-3')];

async function setUpOnlineUsers() {
  const server = await startStubServer();
  const dependencies = createFakeDependencies();
  server.realtime.handle('presence:subscribe', ({ userIds }) => ({
    ok: true,
    items: userIds.map((userId) => ({ userId, presence: 'online' })),
  }));
  const { result } = await renderMessagingHook(server, useTwoPresences, { dependencies });
  await waitFor(() => expect(result.current).toEqual(['online', 'online']));
  return { server, dependencies, result };
}

it('subscribes to all mounted users with one event', async () => {
  const { server } = await setUpOnlineUsers();

  expect(server.realtime.getPayloads('presence:subscribe')).toEqual([{ userIds: ['user-2', 'user-3'] }]);
});

it('follows a change', async () => {
  const { server, result } = await setUpOnlineUsers();

  server.realtime.publish('presence:changed', { items: [{ userId: 'user-3', presence: 'away' }] });

  await waitFor(() => expect(result.current).toEqual(['online', 'away']));
});

it('is undefined while disconnected and subscribes again after the reconnect', async () => {
  const { server, result } = await setUpOnlineUsers();

  server.setReachable(false);
  await waitFor(() => expect(result.current).toEqual([undefined, undefined]));

  server.setReachable(true);
  await waitFor(() => expect(result.current).toEqual(['online', 'online']));
});

it.each(['idle', 'background'] as const)('reports away when the app is %s', async (activityState) => {
  const { server, dependencies } = await setUpOnlineUsers();

  await act(async () => dependencies.appActivity.state.setState(activityState));

  await waitFor(() =>
    expect(server.realtime.getPayloads('presence:set')).toEqual([
      { presence: 'online' },
      { presence: 'away' },
    ]),
  );
});

it('does not follow anyone for an auditor-only account', async () => {
  const watchPresence = jest.spyOn(PresenceService.prototype, 'watchPresence');
  const user = buildUser({ roles: ['auditor'] });

  const { result } = await renderMessagingHook(await startStubServer(), useTwoPresences, { user });

  await waitFor(() => expect(result.current).toEqual([undefined, undefined]));
  expect(watchPresence).not.toHaveBeenCalled();
});
