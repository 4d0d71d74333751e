import { buildUser } from '@test/account.builders';
import { renderMessagingHook } from '@test/messaging/render-messaging-hook';
import { startStubServer } from '@test/stub-server';
import { act, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { NetworkError } from '@/infrastructure/api/api.errors';

import { useDirectorySearch } from './use-directory-search.hook';

const ada = buildUser({ displayName: 'Ada Berg' });
const jose = buildUser({ displayName: 'José Ruiz' });
const zoe = buildUser({ displayName: 'Zoe Lang' });

function useSearchField() {
  const [query, setQuery] = useState('');
  return { ...useDirectorySearch(query), setQuery };
}

async function setUpFirstPage() {
  const server = await startStubServer();
  server.handle('get', '/users', ({ query: { query, cursor } }) =>
    query || cursor ? { items: [zoe], nextCursor: null } : { items: [ada, jose], nextCursor: 'page-2' },
  );
  const { result } = await renderMessagingHook(server, useSearchField);
  await waitFor(() => expect(result.current.users).toEqual([ada, jose]));
  return { server, result };
}

it('appends the next page', async () => {
  const { result } = await setUpFirstPage();

  act(() => result.current.loadMore());

  await waitFor(() => expect(result.current.users).toEqual([ada, jose, zoe]));
});

it('keeps the previous results while typing and requests only the final, trimmed query', async () => {
  const { server, result } = await setUpFirstPage();

  act(() => result.current.setQuery('z'));
  act(() => result.current.setQuery(' zoe '));
  expect(result.current).toMatchObject({ users: [ada, jose], isLoading: false });

  await waitFor(() => expect(result.current.users).toEqual([zoe]));
  expect(server.getRequests('get', '/users').map(({ query }) => query.query)).toEqual(['', 'zoe']);
});

it('drops a listed user who is deactivated', async () => {
  const { server, result } = await setUpFirstPage();
  await waitFor(() => expect(server.realtime.getConnectionCount()).toBe(1));

  server.realtime.publish('user:changed', { ...ada, active: false });

  await waitFor(() => expect(result.current.users).toEqual([jose]));
});

it('searches the known users offline', async () => {
  const { server, result } = await setUpFirstPage();
  server.setReachable(false);

  act(() => result.current.setQuery('JOSE'));

  await waitFor(() => expect(result.current).toMatchObject({ users: [jose], error: null }));
});

it('reports the network error offline when no known user matches', async () => {
  const { server, result } = await setUpFirstPage();
  server.setReachable(false);

  act(() => result.current.setQuery('zoe'));

  await waitFor(() => expect(result.current).toMatchObject({ users: [], error: expect.any(NetworkError) }));
});
