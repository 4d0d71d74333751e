import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { CallEvents } from '../../src/calls/call-events.js';
import { CallTimeoutService } from '../../src/calls/call-timeout.service.js';
import { CallsService, MAX_RUNG_GROUP_SIZE } from '../../src/calls/calls.service.js';
import { useTestServer } from '../support/test-server.js';
import { CallParty, createConnectedCall, createParty, createRingingCall } from './call-party.js';

const server = useTestServer();

async function createGroup(owner: CallParty, members: { id: string }[]) {
  const request = { type: 'group', title: 'Atlas', memberIds: members.map(({ id }) => id) };
  return (await owner.api.post('/conversations', request)).body.id as string;
}

describe('ringing', () => {
  it('reaches every device of the callee', async () => {
    const [anna, ben] = await Promise.all([createParty(server), createParty(server)]);
    const laptop = await CallParty.connect(await server.addDevice(ben.api));

    const { id } = await anna.startCall({ userId: ben.id });

    expect(await ben.socket.waitForEvent('call:ring')).toMatchObject({ id, state: 'ringing' });
    expect(await laptop.socket.waitForEvent('call:ring')).toMatchObject({ id });
  });

  it('continues the call when one device answers and the other then declines', async () => {
    const { ben, call } = await createRingingCall(server);
    const laptop = await CallParty.connect(await server.addDevice(ben.api));

    await ben.postAction(call, 'answer');
    const { state } = await laptop.postAction(call, 'decline');

    expect(state).toBe('connected');
    expect(await laptop.socket.waitForEvent('call:ring-ended')).toMatchObject({ outcome: 'answered' });
    expect((await ben.api.get('/calls/missed')).body).toEqual({ unseenCount: 0 });
  });

  it('admits one of two devices that answer at once', async () => {
    const { ben, call } = await createRingingCall(server);
    const devices = [ben.api, await server.addDevice(ben.api)];

    const responses = await Promise.all(devices.map((device) => device.post(`/calls/${call.id}/answer`)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('connects two people who call each other at once', async () => {
    const [anna, ben] = await Promise.all([createParty(server), createParty(server)]);

    const [first, second] = await Promise.all([
      anna.startCall({ userId: ben.id }),
      ben.startCall({ userId: anna.id }),
    ]);

    expect(second.id).toBe(first.id);
    expect((await anna.getCall(first)).state).toBe('connected');
  });

  it('ends as busy when the callee is in another call', async () => {
    const { ben } = await createConnectedCall(server);
    const cleo = await createParty(server);

    const call = await cleo.startCall({ userId: ben.id });

    expect(call).toMatchObject({ state: 'missed', endReason: 'busy' });
    expect((await ben.getHistory()).items).toMatchObject([{ outcome: 'missed', peerId: cleo.id }]);
  });

  it('tells listeners of the ring and of its outcome', async () => {
    const listener = vi.fn();
    server.app.get(CallEvents).onRingChanged(listener);
    const { anna, ben, call } = await createRingingCall(server);

    await anna.postAction(call, 'leave');

    const parties = { userId: ben.id, callerId: anna.id };
    expect(listener.mock.calls).toMatchObject([
      [{ type: 'ring', ...parties }],
      [{ type: 'missed', ...parties }],
    ]);
  });
});

describe('the target of a call', () => {
  it('can be an extension typed with separators', async () => {
    const anna = await createParty(server);
    const ben = await server.createMember({ extension: '0071' });

    const { participants } = await anna.startCall({ extension: ' 00-71 ' });

    expect(participants[1]).toMatchObject({ userId: ben.id, state: 'ringing' });
  });

  it.each([
    { extension: '4041', fields: { extension: '4040' }, code: 'extension_not_found' },
    {
      extension: '4042',
      fields: { extension: '4042', roles: ['auditor' as const] },
      code: 'extension_not_found',
    },
    { extension: '4043', fields: { extension: '4043', active: false }, code: 'extension_unavailable' },
  ])('gives $code for extension $extension and the account $fields', async ({ extension, fields, code }) => {
    const anna = await server.createMember();
    await server.createMember(fields);

    expect((await anna.post('/calls', { kind: 'extension', extension })).body.code).toBe(code);
  });

  it('cannot be a deactivated peer', async () => {
    const { anna, ben, call } = await createRingingCall(server);
    await anna.postAction(call, 'leave');
    await server.updateUser(ben.id, { active: false });

    const { body } = await anna.api.post('/calls', { kind: 'voice', conversationId: call.conversationId });

    expect(body.code).toBe('member_unavailable');
  });

  it('cannot be the conversation of others', async () => {
    const { call } = await createRingingCall(server);
    const stranger = await server.createAdmin();

    await stranger.post('/calls', { kind: 'voice', conversationId: call.conversationId }).expect(404);
    await stranger.get(`/calls/${call.id}`).expect(404);
    await stranger.post(`/calls/${call.id}/answer`).expect(404);
  });

  it.each([{}, { userId: randomUUID(), extension: '2100' }])('cannot be %j', async (target) => {
    const anna = await server.createMember();

    expect((await anna.post('/calls', { kind: 'voice', ...target })).body.code).toBe('validation_failed');
  });
});

describe('a group call', () => {
  it('can be joined by a member who declined it', async () => {
    const [anna, ben, cleo] = await Promise.all([
      createParty(server),
      createParty(server),
      createParty(server),
    ]);
    const conversationId = await createGroup(anna, [ben, cleo]);
    const call = await anna.startCall({ conversationId });
    await ben.postAction(call, 'decline');
    expect(await ben.getRunningCalls()).toMatchObject([{ id: call.id }]);

    expect(await ben.startCall({ conversationId })).toMatchObject({ id: call.id, state: 'connected' });
  });

  it('removes a member who leaves the group, but not an invited guest', async () => {
    const [anna, ben, guest] = await Promise.all([
      createParty(server),
      createParty(server),
      createParty(server),
    ]);
    const conversationId = await createGroup(anna, [ben]);
    const call = await anna.startCall({ conversationId });
    await ben.postAction(call, 'answer');
    await anna.socket.emitOk('call:invite', { callId: call.id, userId: guest.id });

    await anna.api.delete(`/conversations/${conversationId}/members/${ben.id}`);
    await server.app.get(CallTimeoutService).expireOverdueCalls();

    const { participants } = await anna.getCall(call);
    expect(participants.map(({ state }) => state)).toEqual(['joined', 'removed', 'ringing']);
  });

  it('is announced to a large group without ringing', async () => {
    const [anna, ben] = await Promise.all([createParty(server), createParty(server)]);
    const others = await Promise.all(
      Array.from({ length: MAX_RUNG_GROUP_SIZE - 1 }, () => server.createMember()),
    );

    await anna.startCall({ conversationId: await createGroup(anna, [ben, ...others]) });

    expect(await ben.socket.waitForEvent('call:updated')).toMatchObject({
      state: 'connected',
      participants: [{ userId: anna.id }],
    });
  });
});

describe('adding a participant', () => {
  it('refuses someone who is in another call', async () => {
    const { anna, call } = await createConnectedCall(server);
    const otherCall = await createRingingCall(server);

    const result = await anna.socket.emit('call:invite', { callId: call.id, userId: otherCall.anna.id });

    expect(result).toMatchObject({ error: { code: 'member_busy' } });
  });

  it('closes a direct call to the member who then leaves it', async () => {
    const { anna, ben, call } = await createConnectedCall(server);
    const cleo = await createParty(server);
    await anna.socket.emitOk('call:invite', { callId: call.id, userId: cleo.id });
    await cleo.postAction(await cleo.socket.waitForEvent('call:ring'), 'answer');

    await ben.postAction(call, 'leave');

    expect(await ben.getRunningCalls()).toEqual([]);
    expect(await ben.startCall({ userId: anna.id })).toMatchObject({ endReason: 'busy' });
  });
});

describe('a meeting', () => {
  async function startMeeting() {
    const [host, guest] = await Promise.all([createParty(server), createParty(server)]);
    const meeting = { id: randomUUID(), title: 'Signing', hostId: host.id };
    const joinMeeting = ({ api: { user, deviceId } }: CallParty) =>
      server.app.get(CallsService).joinMeetingCall({ ...user, userId: user.id, deviceId }, meeting);
    const [, call] = await Promise.all([joinMeeting(host), joinMeeting(guest)]);
    const guestPath = `participants/${call.participants.find(({ userId }) => userId === guest.id)?.id}`;
    return { host, guest, call, guestPath };
  }

  it('notifies a guest whom the host mutes', async () => {
    const { host, guest, call, guestPath } = await startMeeting();

    const { revision } = await host.postAction(call, `${guestPath}/mute`);

    const { participants } = await guest.socket.waitForEvent(
      'call:updated',
      (update) => update.revision === revision,
    );
    expect(participants.find(({ userId }) => userId === guest.id)?.hostMuteRevision).toBe(revision);
  });

  it('refuses the heartbeat of a guest whom the host has removed', async () => {
    const { host, guest, call, guestPath } = await startMeeting();
    await guest.connectMedia(call);

    await host.postAction(call, `${guestPath}/remove`);

    expect(await guest.socket.emit('call:heartbeat', { callId: call.id })).toMatchObject({
      error: { code: 'not_found' },
    });
  });

  it('ends for everyone at the request of the host', async () => {
    const { host, guest, call } = await startMeeting();

    await host.postAction(call, 'end');

    expect(await guest.socket.waitForEvent('call:ended')).toMatchObject({ endReason: 'ended_by_host' });
  });
});

it('takes a user out of their call when they start another', async () => {
  const { anna, ben } = await createConnectedCall(server);

  await anna.startCall({ userId: (await server.createMember()).id });

  expect(await ben.socket.waitForEvent('call:ended')).toMatchObject({ endReason: 'completed' });
});

it('ends a ringing call as busy when its callee starts another', async () => {
  const { anna, ben } = await createRingingCall(server);

  await ben.startCall({ userId: (await server.createMember()).id });

  expect(await anna.socket.waitForEvent('call:ended')).toMatchObject({ endReason: 'busy' });
});
