import { buildApiError, buildOrganisation } from '@test/account.builders';
import { startStubServer } from '@test/stub-server';

import { ApiClient } from './api.client';
import { NetworkError } from './api.errors';

async function createClient() {
  const server = await startStubServer();
  const onSessionEnded = jest.fn();
  return {
    server,
    onSessionEnded,
    api: new ApiClient({ serverUrl: server.url, accessToken: 'secret', onSessionEnded }),
  };
}

it('resolves with the response body', async () => {
  const { api } = await createClient();

  await expect(api.get('/org')).resolves.toEqual(buildOrganisation());
});

it('sends the access token as a bearer header', async () => {
  const { api, server } = await createClient();

  await api.get('/org');

  expect(server.getRequests('get', '/org')[0]?.headers.authorization).toBe('Bearer secret');
});

it('keeps reserved characters inside their path parameter', async () => {
  const { api, server } = await createClient();
  server.handle('delete', '/auth/devices/{id}', () => undefined);

  await api.delete('/auth/devices/{id}', { path: { id: '#️⃣/../?$&' } });

  expect(server.getRequests('delete', '/auth/devices/{id}')[0]?.path).toEqual({ id: '#️⃣/../?$&' });
});

it('omits undefined query parameters', async () => {
  const { api, server } = await createClient();

  await api.get('/users', { query: { query: 'M&A + tax', cursor: undefined } });

  expect(server.getRequests('get', '/users')[0]?.query).toEqual({ query: 'M&A + tax' });
});

it('rejects with the details of an error body', async () => {
  const { api, server } = await createClient();
  server.reject('get', '/org', buildApiError('rate_limited', { retryAfterSeconds: 30 }));

  await expect(api.get('/org')).rejects.toMatchObject({
    name: 'ApiError',
    code: 'rate_limited',
    retryAfterSeconds: 30,
  });
});

it('rejects with NetworkError when the connection fails', async () => {
  const { api, server } = await createClient();
  server.setReachable(false);

  await expect(api.get('/org')).rejects.toBeInstanceOf(NetworkError);
});

it('reports a refused access token', async () => {
  const { api, server, onSessionEnded } = await createClient();
  server.reject('get', '/auth/me', buildApiError('token_expired'));

  await expect(api.get('/auth/me')).rejects.toThrow();

  expect(onSessionEnded).toHaveBeenCalledWith('token_expired');
});

it('does not end the session for a forbidden request', async () => {
  const { api, server, onSessionEnded } = await createClient();
  server.reject('get', '/users', buildApiError('read_only'));

  await expect(api.get('/users')).rejects.toThrow();

  expect(onSessionEnded).not.toHaveBeenCalled();
});
