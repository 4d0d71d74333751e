import { createHmac } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { LEASE_DURATION_MS, RING_TIMEOUT_MS } from '../../src/calls/call-state-machine.js';
import { CallTimeoutService } from '../../src/calls/call-timeout.service.js';
import type { Message } from '../../src/messages/messages.schemas.js';
import { useTestServer } from '../support/test-server.js';
import { AUDIO_ONLY, CallParty, createConnectedCall, createParty, createRingingCall } from './call-party.js';

const TURN = { urls: ['turns:turn.bank.example:5349'], secret: 'turn-test-secret' };
const OFFER = { type: 'offer', sdp: 'v=0' } as const;
const NOT_FOUND = { ok: false, error: { code: 'not_found' } };

const server = useTestServer({ turn: TURN });

async function advanceTime(durationMs: number) {
  server.clock.advance(durationMs);
  await server.app.get(CallTimeoutService).expireOverdueCalls();
}

async function createSignallingCall() {
  const parties = await createConnectedCall(server);
  const { call, annaGeneration, benGeneration } = parties;
  const signal = {
    callId: call.id,
    senderGeneration: benGeneration,
    recipientGeneration: annaGeneration,
    attemptNumber: 1,
    message: OFFER,
  };
  return { ...parties, signal };
}

describe('signalling', () => {
  it('relays a signal to the connection that it names', async () => {
    const { anna, ben, signal } = await createSignallingCall();

    await ben.socket.emitOk('call:signal', signal);

    expect(await anna.socket.waitForEvent('call:signal')).toEqual(signal);
  });

  it('refuses someone who is not in the call', async () => {
    const { call, signal } = await createSignallingCall();
    const { socket } = await createParty(server);

    expect(await socket.emit('call:signal', signal)).toMatchObject(NOT_FOUND);
    expect(await socket.emit('call:connect', { callId: call.id, media: AUDIO_ONLY })).toMatchObject(
      NOT_FOUND,
    );
  });

  it('refuses a callee who has not answered', async () => {
    const { ben, call } = await createRingingCall(server);

    expect(await ben.socket.emit('call:connect', { callId: call.id, media: AUDIO_ONLY })).toMatchObject(
      NOT_FOUND,
    );
  });

  it('drops a signal for an earlier generation', async () => {
    const { anna, ben, call, signal } = await createSignallingCall();
    await anna.connectMedia(call);

    await ben.socket.emitOk('call:signal', signal);

    await anna.socket.flush();
    expect(anna.socket.getEvents('call:signal')).toEqual([]);
  });

  it('tells the others of a muted microphone', async () => {
    const { anna, ben, call, benGeneration } = await createConnectedCall(server);
    const media = { ...AUDIO_ONLY, isMicrophoneOn: false };

    await anna.socket.emitOk('call:media', { callId: call.id, media });

    const update = await ben.socket.waitForEvent('call:updated', ({ revision }) => revision > benGeneration);
    expect(update.participants[0]).toMatchObject({ userId: anna.id, media });
  });

  it('issues a time-limited TURN credential', async () => {
    const { anna, call } = await createRingingCall(server);

    const { iceServers } = await anna.connectMedia(call);

    const username = `${Math.floor(server.clock.now().getTime() / 1000) + 12 * 3600}:${anna.id}`;
    const credential = createHmac('sha1', TURN.secret).update(username).digest('base64');
    expect(iceServers).toEqual([{ urls: TURN.urls, username, credential }]);
  });
});

describe('the ring timeout', () => {
  it('makes an unanswered call missed at 45 s, in both histories', async () => {
    const { anna, ben, call } = await createRingingCall(server);

    await advanceTime(RING_TIMEOUT_MS - 1);
    expect((await ben.getCall(call)).participants[1]).toMatchObject({ state: 'ringing', ringTimeoutMs: 1 });
    await advanceTime(1);

    expect(await anna.socket.waitForEvent('call:ended')).toMatchObject({
      state: 'missed',
      endReason: 'no_answer',
    });
    expect((await anna.getHistory()).items).toMatchObject([
      { direction: 'outgoing', outcome: 'missed', peerId: ben.id },
    ]);
    expect((await ben.getHistory()).items).toMatchObject([
      { direction: 'incoming', outcome: 'missed', peerId: anna.id },
    ]);
  });

  it('survives a server restart', async () => {
    const { ben, call } = await createRingingCall(server);

    await server.stop();
    server.clock.advanceMinutes(10);
    await server.start();

    const device = await server.addDevice(ben.api);
    await expect.poll(async () => (await device.get(`/calls/${call.id}`)).body.state).toBe('missed');
  });
});

describe('a lease', () => {
  it('is renewed by heartbeats', async () => {
    const { anna, ben, call } = await createConnectedCall(server);
    await advanceTime(LEASE_DURATION_MS - 1);

    await Promise.all([anna, ben].map(({ socket }) => socket.emitOk('call:heartbeat', { callId: call.id })));
    await advanceTime(LEASE_DURATION_MS - 1);

    expect((await anna.getCall(call)).state).toBe('connected');
  });

  it('lets a device reconnect after 30 s', async () => {
    const { ben, call, benGeneration } = await createConnectedCall(server);
    ben.socket.close();
    await advanceTime(30_000);

    const { generation } = await (await CallParty.connect(ben.api)).connectMedia(call);

    expect(generation).toBeGreaterThan(benGeneration);
  });

  it('ends the call of a killed client and frees its user', async () => {
    const { anna, ben } = await createConnectedCall(server);

    await advanceTime(LEASE_DURATION_MS);

    expect(await anna.socket.waitForEvent('call:ended')).toMatchObject({ endReason: 'connection_lost' });
    expect((await anna.startCall({ userId: ben.id })).state).toBe('ringing');
  });

  it.each([
    { cause: 'sign-out', revokeAccess: (party: CallParty) => party.api.post('/auth/logout') },
    {
      cause: 'deactivation',
      revokeAccess: (party: CallParty) => server.updateUser(party.id, { active: false }),
    },
  ])('ends on $cause', async ({ revokeAccess }) => {
    const { anna, ben, call } = await createConnectedCall(server);

    await revokeAccess(ben);
    await advanceTime(0);

    expect((await anna.getCall(call)).state).toBe('ended');
  });
});

describe('the record of a call', () => {
  it('has its duration, in the history and in the system messages', async () => {
    const { anna, ben, call } = await createConnectedCall(server);
    await advanceTime(20_000);

    await anna.postAction(call, 'leave');

    expect((await ben.getHistory()).items).toMatchObject([{ outcome: 'answered', durationSeconds: 20 }]);
    const { body } = await ben.api.get(`/conversations/${call.conversationId}/messages`);
    expect(body.items.map((message: Message) => message.systemEvent)).toMatchObject([
      { type: 'call_started', callId: call.id },
      { type: 'call_ended', outcome: 'ended', durationSeconds: 20, userIds: [anna.id, ben.id] },
    ]);
  });

  it('is paged from the newest call', async () => {
    const { anna, ben, call: firstCall } = await createRingingCall(server);
    await anna.postAction(firstCall, 'leave');
    await advanceTime(1000);
    await ben.postAction(await anna.startCall({ userId: ben.id }), 'decline');

    const firstPage = await anna.getHistory({ limit: 1 });
    const secondPage = await anna.getHistory({ limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ outcome: 'declined' }]);
    expect(secondPage).toMatchObject({ items: [{ outcome: 'cancelled' }], nextCursor: null });
  });

  it('counts a missed call until it is seen', async () => {
    const { anna, ben, call } = await createRingingCall(server);
    await anna.postAction(call, 'leave');
    await ben.api.get('/calls/missed').expect({ unseenCount: 1 });

    await ben.api.post('/calls/missed/seen');

    await ben.api.get('/calls/missed').expect({ unseenCount: 0 });
  });
});
