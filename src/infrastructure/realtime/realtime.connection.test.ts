import { buildApiError } from '@test/account.builders';
import { createFakeDependencies } from '@test/fake-dependencies';
import { startStubServer } from '@test/stub-server';
import { addTeardown } from '@test/teardown';
import { waitUntil } from '@test/wait-until';

import { NetworkError } from '@/infrastructure/api/api.errors';

import {
  RealtimeConnection,
  type RealtimeConnectionOptions,
  type RealtimeStatus,
} from './realtime.connection';
import { RevalidationScheduler } from './revalidation.scheduler';

async function openConnection(options: Partial<RealtimeConnectionOptions> = {}) {
  const server = await startStubServer();
  const { connectivity, appActivity } = createFakeDependencies();
  const onSessionEnded = jest.fn();
  const connection = new RealtimeConnection({
    serverUrl: server.url,
    accessToken: 'secret',
    connectivity,
    appActivity,
    onSessionEnded,
    ...options,
  });
  const waitForStatus = (status: RealtimeStatus) => waitUntil(() => connection.status.getState() === status);
  addTeardown(() => connection.close());
  connection.open();
  await waitForStatus('connected');
  return { server, connection, connectivity, appActivity, onSessionEnded, waitForStatus };
}

function waitForStatusChange(connection: RealtimeConnection) {
  return new Promise((resolve) => connection.status.subscribe(resolve));
}

/** Stops every reconnection timer, so that only an immediate attempt can connect. */
function freezeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

describe('events', () => {
  it('resolves with the acknowledgement', async () => {
    const { connection } = await openConnection();

    await expect(connection.emit('presence:subscribe', { userIds: [] })).resolves.toEqual({
      ok: true,
      items: [],
    });
  });

  it('rejects with the code of a failed acknowledgement', async () => {
    const { connection, server } = await openConnection();
    server.realtime.handle('presence:set', () => Promise.reject(buildApiError('read_only')));

    await expect(connection.emit('presence:set', { presence: 'away' })).rejects.toMatchObject({
      code: 'read_only',
    });
  });

  it('rejects with NetworkError when the acknowledgement times out', async () => {
    const { connection, server } = await openConnection({ acknowledgementTimeoutMs: 1 });
    server.realtime.delayAcknowledgements();

    await expect(connection.emit('presence:set', { presence: 'away' })).rejects.toBeInstanceOf(NetworkError);
  });

  it('does not replay an event that was emitted while disconnected', async () => {
    const { connection, server, waitForStatus } = await openConnection();
    server.setReachable(false);
    await waitForStatus('connecting');

    await expect(connection.emit('presence:set', { presence: 'away' })).rejects.toBeInstanceOf(NetworkError);
    server.setReachable(true);
    await waitForStatus('connected');
    await connection.emit('presence:set', { presence: 'online' });

    expect(server.realtime.getPayloads('presence:set')).toEqual([{ presence: 'online' }]);
  });

  it('delivers a server event only to current subscribers', async () => {
    const { connection, server } = await openConnection();
    const formerListener = jest.fn();
    const unsubscribe = connection.subscribe('presence:changed', formerListener);
    const delivery = new Promise((resolve) => connection.subscribe('presence:changed', resolve));
    unsubscribe();

    server.realtime.publish('presence:changed', { items: [] });

    await expect(delivery).resolves.toEqual({ items: [] });
    expect(formerListener).not.toHaveBeenCalled();
  });
});

describe('reconnection', () => {
  it('reconnects when nothing arrives before the acknowledgement timeout', async () => {
    const { connection, server } = await openConnection({ acknowledgementTimeoutMs: 1 });
    server.realtime.delayAcknowledgements();

    await expect(connection.emit('presence:set', { presence: 'away' })).rejects.toThrow();

    expect(connection.status.getState()).toBe('connecting');
  });

  it('reconnects when the network type changes', async () => {
    const { server, connectivity, waitForStatus } = await openConnection();

    connectivity.networkType.setState('cellular');
    await waitForStatus('connected');

    expect(server.realtime.handshakeTokens).toHaveLength(2);
  });

  it('reconnects with its token after a server-side disconnect', async () => {
    const { server } = await openConnection();

    server.realtime.disconnectClients();
    await waitUntil(() => server.realtime.getConnectionCount() === 1);

    expect(server.realtime.handshakeTokens).toEqual(['secret', 'secret']);
  });

  it('retries a handshake that was refused as unavailable', async () => {
    const { connection, server } = await openConnection();
    server.setReachable(false);
    await waitUntil(() => server.realtime.handshakeTokens.length > 1);

    server.setReachable(true);

    await expect(waitForStatusChange(connection)).resolves.toBe('connected');
  });

  it('reports a handshake that refuses the token', async () => {
    const { server, onSessionEnded } = await openConnection();
    server.realtime.refuseConnections('account_deactivated');

    server.realtime.dropConnections();
    await waitUntil(() => onSessionEnded.mock.calls.length > 0);

    expect(onSessionEnded).toHaveBeenCalledWith('account_deactivated');
  });

  it('is offline as soon as the device loses its network', async () => {
    const { connection, connectivity } = await openConnection();

    connectivity.isOnline.setState(false);

    expect(connection.status.getState()).toBe('offline');
  });

  it('reconnects without a delay on returning to the foreground', async () => {
    const { connection, server, appActivity } = await openConnection();
    appActivity.state.setState('background');
    freezeTimers();
    server.realtime.disconnectClients();
    await waitForStatusChange(connection);

    appActivity.state.setState('active');

    await expect(waitForStatusChange(connection)).resolves.toBe('connected');
  });

  it('reconnects without a delay when the network returns', async () => {
    const { connection, server, connectivity, waitForStatus } = await openConnection();
    connectivity.isOnline.setState(false);
    await waitForStatus('connected');
    freezeTimers();
    server.realtime.disconnectClients();
    await waitForStatusChange(connection);

    connectivity.isOnline.setState(true);

    await expect(waitForStatusChange(connection)).resolves.toBe('connected');
  });
});

describe('revalidation', () => {
  async function openObservedConnection() {
    const fixture = await openConnection();
    const listener = jest.fn();
    fixture.connection.revalidation.subscribe(listener);
    return { ...fixture, listener };
  }

  it('is immediate after the device changes its network', async () => {
    const { connectivity, waitForStatus, listener } = await openObservedConnection();

    connectivity.networkType.setState('cellular');
    await waitForStatus('connected');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is immediate when the socket closes just after a return to the foreground', async () => {
    const { server, connection, appActivity, waitForStatus, listener } = await openObservedConnection();
    appActivity.state.setState('background');
    appActivity.state.setState('active');

    server.realtime.dropConnections();
    await waitForStatusChange(connection);
    await waitForStatus('connected');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is scheduled with jitter after the server drops the connection', async () => {
    const { server, connection, waitForStatus, listener } = await openObservedConnection();
    const scheduleWithJitter = jest.spyOn(RevalidationScheduler.prototype, 'scheduleWithJitter');

    server.realtime.dropConnections();
    await waitForStatusChange(connection);
    await waitForStatus('connected');

    expect(scheduleWithJitter).toHaveBeenCalledTimes(1);
    expect(listener).not.toHaveBeenCalled();
  });
});
