import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import type { ServiceStatusList } from '../../src/service-status/service-status.schemas.js';
import { useTestServer } from '../support/test-server.js';
import { startStubJanus } from './stub-janus.js';

const janus = await startStubJanus();
const pushRelay = createServer((_request, response) => response.end()).listen(0, '127.0.0.1');
await once(pushRelay, 'listening');
const relayAddress = `127.0.0.1:${(pushRelay.address() as AddressInfo).port}`;

/** Its echo carries the request's transaction id, as a TURN reply does. */
const turnSocket = createSocket('udp4', (request, { port, address }) =>
  turnSocket.send(request, port, address),
);
await once(turnSocket.bind(0, '127.0.0.1'), 'listening');
const turnUrls = [`turn:127.0.0.1:${turnSocket.address().port}`, `turn:${relayAddress}?transport=tcp`];

const server = useTestServer({
  smtpUrl: 'smtps://sotto:mail-password@mail.bank.example:465',
  pushRelayUrl: `http://${relayAddress}`,
  webPushHosts: ['*.push.example'],
  janus: { ...janus.settings, apiSecret: 'wrong-secret' },
  turn: { urls: turnUrls, secret: 'turn-test-secret' },
});

afterAll(() => {
  pushRelay.close();
  turnSocket.close();
});

async function getEndpoints(service: string) {
  const admin = await server.createAdmin();
  const { items } = (await admin.get('/admin/services').expect(200)).body as ServiceStatusList;
  return items.find((item) => item.service === service)?.endpoints;
}

it('is for admins only', async () => {
  await (await server.createMember()).get('/admin/services').expect(403);
});

it('shows an address without its credentials', async () => {
  expect(await getEndpoints('mail')).toEqual([{ address: 'mail.bank.example:465', state: 'reachable' }]);
});

it('reports a healthy push relay as reachable', async () => {
  expect(await getEndpoints('phone_push')).toEqual([{ address: relayAddress, state: 'reachable' }]);
});

it('does not check a wildcard host', async () => {
  expect(await getEndpoints('web_push')).toEqual([{ address: '*.push.example', state: 'unchecked' }]);
});

it('reports a wrong Janus secret as rejected', async () => {
  expect(await getEndpoints('conferencing')).toMatchObject([{ state: 'rejected' }]);
});

it('refuses a Janus that accepts any secret', async () => {
  janus.isSecretEnforced = false;
  onTestFinished(() => {
    janus.isSecretEnforced = true;
  });

  expect(await getEndpoints('conferencing')).toMatchObject([{ state: 'rejected' }]);
});

it('reports a TURN address at which another protocol answers as unreachable', async () => {
  expect(await getEndpoints('turn')).toMatchObject([{ state: 'reachable' }, { state: 'unreachable' }]);
});
