import { describe, expect, it } from 'vitest';
import { ConferenceRoomsService } from '../../src/conferences/conference-rooms.service.js';
import { AUDIO_ONLY, createConnectedCall, createParty } from '../calls/call-party.js';
import { useTestServer } from '../support/test-server.js';
import { startStubJanus } from './stub-janus.js';

const janus = await startStubJanus();
const server = useTestServer({ janus: janus.settings });

async function startMeeting() {
  const host = await createParty(server);
  const code = await host.createMeeting(server);
  return { host, code, call: await host.joinMeeting(code) };
}

/** The guest has a session in Janus. */
async function startMeetingWithGuest() {
  const { host, code } = await startMeeting();
  const guest = await createParty(server);
  const call = await guest.joinMeeting(code);
  const reference = { callId: call.id, generation: (await guest.connectMedia(call)).generation };
  await guest.socket.emitOk('conference:join', { ...reference, sdp: 'offer-sdp' });
  const guestPath = `participants/${String(call.participants[1]?.id)}`;
  return { host, guest, call, reference, guestPath, sessionId: janus.findSessionId(call.roomId) };
}

async function setJanusRunning(isRunning: boolean) {
  janus.setRunning(isRunning);
  await expect.poll(() => server.app.get(ConferenceRoomsService).isAvailable).toBe(isRunning);
}

describe('transport', () => {
  it('starts a meeting as a conference', async () => {
    const { call } = await startMeeting();

    expect(call).toMatchObject({ transport: 'conference', maxParticipantCount: 100, maxVideoCount: 16 });
  });

  it('keeps a two-person call in the mesh until someone is added', async () => {
    const { anna, ben, call } = await createConnectedCall(server);
    expect((await ben.getCall(call)).transport).toBe('mesh');

    await anna.socket.emitOk('call:invite', { callId: call.id, userId: (await server.createMember()).id });

    expect((await ben.getCall(call)).transport).toBe('conference');
  });
});

describe('access', () => {
  it.each(['conference:join', 'conference:publish', 'conference:answer'] as const)(
    "refuses %s for another participant's generation",
    async (event) => {
      const { host, reference } = await startMeetingWithGuest();

      const result = await host.socket.emit(event, { ...reference, sdp: 'sdp' });

      expect(result).toMatchObject({ error: { code: 'not_found' } });
    },
  );

  it('opens no session for a mesh call', async () => {
    const { anna, call, annaGeneration: generation } = await createConnectedCall(server);

    const result = await anna.socket.emit('conference:join', { callId: call.id, generation, sdp: 'sdp' });

    expect(result).toMatchObject({ error: { code: 'not_found' } });
  });

  it('refuses a selection of 17 videos', async () => {
    const { guest, reference } = await startMeetingWithGuest();
    const videos = Array.from({ length: 17 }, (_, generation) => ({ generation, layer: 'low' }));

    const result = await guest.socket.emit('conference:select-videos', { ...reference, videos });

    expect(result).toMatchObject({ error: { code: 'validation_failed' } });
  });
});

describe('state in Janus', () => {
  it("follows the host's mute and the guest's unmute", async () => {
    const { host, guest, call, guestPath, sessionId } = await startMeetingWithGuest();
    const getMuteChanges = () =>
      janus.requests
        .filter((request) => request.session_id === sessionId)
        .flatMap(({ body }) => body?.muted ?? []);

    const { revision: appliedRevision } = await host.postAction(call, `${guestPath}/mute`);
    await guest.socket.emitOk('call:media', { callId: call.id, media: AUDIO_ONLY, appliedRevision });

    await expect.poll(getMuteChanges).toEqual([false, true, false]);
  });

  it.each(['call:connect', 'call:media'] as const)(
    "keeps the host's mute after a %s from a device that has not applied it",
    async (event) => {
      const { host, guest, call, guestPath } = await startMeetingWithGuest();
      const { revision } = await host.postAction(call, `${guestPath}/mute`);

      await guest.socket.emitOk(event, { callId: call.id, media: AUDIO_ONLY, appliedRevision: revision - 1 });

      expect((await host.getCall(call)).participants[1]?.media.isMicrophoneOn).toBe(false);
    },
  );

  it('names the connection that Janus hangs up', async () => {
    const { guest, reference, sessionId } = await startMeetingWithGuest();
    const join = janus.requests.find(
      ({ session_id, body }) => session_id === sessionId && body?.ptype === 'publisher',
    );

    janus.publishEvent({ janus: 'hangup', session_id: sessionId, sender: join?.handle_id });

    expect(await guest.socket.waitForEvent('conference:interrupted')).toEqual({
      ...reference,
      linkName: 'publisher',
    });
  });

  it('interrupts a participant whose session Janus has expired', async () => {
    const { guest, reference, sessionId } = await startMeetingWithGuest();

    janus.publishEvent({ janus: 'timeout', session_id: sessionId });

    expect(await guest.socket.waitForEvent('conference:interrupted')).toEqual(reference);
  });

  it('ends the session of an earlier generation', async () => {
    const { guest, call, sessionId } = await startMeetingWithGuest();
    expect(janus.sessionIds).toContain(sessionId);

    await guest.connectMedia(call);

    await expect.poll(() => janus.sessionIds).not.toContain(sessionId);
  });

  it("destroys the room of an ended call and keeps another application's", async () => {
    const { host, call } = await startMeetingWithGuest();
    janus.roomIds.add('other-room');
    expect(janus.roomIds).toContain(call.roomId);

    await host.postAction(call, 'end');

    await expect.poll(() => janus.roomIds).not.toContain(call.roomId);
    expect(janus.roomIds).toContain('other-room');
  });
});

describe('an outage of Janus', () => {
  it('interrupts the participants, who can connect again once it is over', async () => {
    const { guest, call, reference } = await startMeetingWithGuest();
    const connectGuest = () => guest.socket.emit('call:connect', { callId: call.id, media: AUDIO_ONLY });

    await setJanusRunning(false);
    expect(await guest.socket.waitForEvent('conference:interrupted')).toEqual(reference);
    expect(await connectGuest()).toMatchObject({ error: { code: 'service_unavailable' } });

    await setJanusRunning(true);
    expect(await connectGuest()).toMatchObject({ ok: true });
  });

  it('leaves a new meeting in the mesh until someone joins after it', async () => {
    await setJanusRunning(false);
    const { call, code } = await startMeeting();
    await setJanusRunning(true);

    const laterCall = await (await createParty(server)).joinMeeting(code);

    expect([call.transport, laterCall.transport]).toEqual(['mesh', 'conference']);
  });
});
