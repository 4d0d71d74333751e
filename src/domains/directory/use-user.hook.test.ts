import { buildUser } from '@test/account.builders';
import { createFakeDependencies } from '@test/fake-dependencies';
import { renderMessagingHook } from '@test/messaging/render-messaging-hook';
import { startStubServer } from '@test/stub-server';
import { act, waitFor } from '@testing-library/react-native';

import { useUser } from './use-user.hook';

const ada = buildUser({ displayName: 'Ada Berg' });
const jonas = buildUser({ displayName: 'Jonas Weber' });
const inactiveAda = { ...ada, active: false };

const useTwoUsers = () => [useUser(ada.id), useUser(jonas.id)];

async function setUpLoadedUsers() {
  const server = await startStubServer();
  const dependencies = createFakeDependencies();
  server.handle('get', '/users', ({ query: { ids = '' } }) => ({
    items: [ada, jonas].filter(({ id }) => ids.includes(id)),
    nextCursor: null,
  }));
  const hook = await renderMessagingHook(server, useTwoUsers, { user: jonas, dependencies });
  await waitFor(() => expect(hook.result.current).toEqual([ada, jonas]));
  await waitFor(() => expect(server.realtime.getConnectionCount()).toBe(1));
  return { server, dependencies, ...hook };
}

it('loads the users of separate hooks in one request', async () => {
  const { server } = await setUpLoadedUsers();

  expect(server.getRequests('get', '/users')[0]?.query).toEqual({ ids: `${ada.id},${jonas.id}` });
});

it("follows an admin's edit", async () => {
  const { server, result } = await setUpLoadedUsers();

  server.realtime.publish('user:changed', inactiveAda);

  await waitFor(() => expect(result.current).toEqual([inactiveAda, jonas]));
});

it('revalidates after a reconnect and keeps the identity of an unchanged user', async () => {
  const { server, dependencies, result } = await setUpLoadedUsers();
  const [, loadedJonas] = result.current;
  server.handle('get', '/users', () => ({ items: [inactiveAda, jonas], nextCursor: null }));

  await act(async () => dependencies.connectivity.networkType.setState('cellular'));

  await waitFor(() => expect(result.current[0]).toEqual(inactiveAda));
  expect(result.current[1]).toBe(loadedJonas);
});

it('restores the users on a cold start offline', async () => {
  const { server, dependencies, unmountAsync } = await setUpLoadedUsers();
  await act(async () => dependencies.appActivity.state.setState('background'));
  await unmountAsync();
  server.setReachable(false);

  const { result } = await renderMessagingHook(server, useTwoUsers, { user: jonas, dependencies });

  await waitFor(() => expect(result.current).toEqual([ada, jonas]));
});
