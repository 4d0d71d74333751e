import { describe, expect, it, vi } from 'vitest';
import { CallsRepository } from '../../src/calls/calls.repository.js';
import { PhoneCallsService } from '../../src/calls/phone-calls.service.js';
import { MEETING_WAIT_TIMEOUT_MS } from '../../src/telephony/incoming-calls.service.js';
import { createConnectedCall, createParty } from '../calls/call-party.js';
import { expectCall, useTelephonyServer } from './telephony-fixture.js';

const { server, exchange } = await useTelephonyServer();

async function ringMember(overrides: object = {}) {
  const anna = await createParty(server);
  exchange.dialNumber(anna.api.user.extension, overrides);
  return { anna, call: await anna.socket.waitForEvent('call:ring') };
}

async function createMeeting() {
  const host = await createParty(server);
  return { host, code: await host.createMeeting(server) };
}

async function dialIntoMeeting() {
  const { host, code } = await createMeeting();
  exchange.dialNumber(code);
  const call = await host.joinMeeting(code);
  (await exchange.waitForRequest('accept')).sendEvent({ event: 'accepted' });
  const phone = (await host.getCall(call)).participants[1];
  return { host, code, call, phone, phonePath: `participants/${String(phone?.id)}` };
}

async function expectDeclined(code: number) {
  expect((await exchange.waitForRequest('decline')).body).toMatchObject({ code });
}

describe('a phone that dials an extension', () => {
  it('rings the member with its number, and is accepted only when they answer', async () => {
    const { anna, call } = await ringMember();
    expect(call.participants[0]).toMatchObject({ userId: null, phoneNumber: '3001' });
    expect(exchange.getRequests('accept')).toEqual([]);

    await anna.postAction(call, 'answer');

    expect((await exchange.waitForRequest('accept')).body).toMatchObject({ srtp: 'sdes_mandatory' });
  });

  it('leaves a missed call when it hangs up first', async () => {
    const { anna } = await ringMember({ username: 'sip:anonymous@anonymous.invalid' });

    exchange.sendEvent({ event: 'hangup', code: 487 });

    expect(await anna.socket.waitForEvent('call:ring-ended')).toMatchObject({ outcome: 'missed' });
    expect((await anna.getHistory()).items).toMatchObject([
      { direction: 'incoming', outcome: 'missed', phoneNumbers: [null] },
    ]);
  });

  it('gets busy when the member declines', async () => {
    const { anna, call } = await ringMember();

    await anna.postAction(call, 'decline');

    await expectDeclined(486);
  });

  it('gets busy while the member is in another call', async () => {
    const { anna } = await createConnectedCall(server);

    exchange.dialNumber(anna.api.user.extension);

    await expectDeclined(486);
  });

  it('is refused when nobody has the extension', async () => {
    exchange.dialNumber('4999');

    await expectDeclined(404);
  });

  it('is refused without SRTP', async () => {
    exchange.dialNumber((await server.createMember()).user.extension, { srtp: undefined });

    await expectDeclined(488);
  });
});

describe('a phone that dials a meeting code', () => {
  it('joins once a member is in the meeting', async () => {
    const { phone } = await dialIntoMeeting();

    expect(phone).toMatchObject({ state: 'joined', phoneNumber: '3001' });
  });

  it('stops ringing when no member joins', async () => {
    exchange.dialNumber((await createMeeting()).code);
    // The state shows that the server has received the call, which was sent before this event.
    exchange.sendEvent({ event: 'registration_failed', code: 503 });
    const admin = await server.createAdmin();
    await expect.poll(async () => (await admin.get('/admin/telephony')).body.state).toBe('unreachable');

    server.clock.advance(MEETING_WAIT_TIMEOUT_MS);

    await expectDeclined(480);
  });

  it("follows the host's mute and unmute", async () => {
    const { host, call, phonePath } = await dialIntoMeeting();
    const getMuteChanges = () => exchange.getRequests('configure').flatMap(({ body }) => body?.muted ?? []);

    await host.postAction(call, `${phonePath}/mute`);
    await expect.poll(getMuteChanges).toEqual([false, true]);
    await host.postAction(call, `${phonePath}/unmute`);

    await expect.poll(getMuteChanges).toEqual([false, true, false]);
  });

  it('is the only kind of participant that the host can unmute', async () => {
    const { host, call, code } = await dialIntoMeeting();
    const { body } = await (await server.createMember()).post('/meetings/join', { code });

    await host.api
      .post(`/calls/${call.id}/participants/${String(body.participants[2].id)}/unmute`)
      .expect(403);
  });

  it('cannot return after the host has removed it', async () => {
    const { host, call, code, phonePath } = await dialIntoMeeting();
    await host.postAction(call, `${phonePath}/remove`);
    await exchange.waitForRequest('hangup');

    exchange.dialNumber(code);

    await expectDeclined(403);
  });

  it('is accepted only once the host admits it, when it withholds its number after a removal', async () => {
    const { host, call, code, phonePath } = await dialIntoMeeting();
    await host.postAction(call, `${phonePath}/remove`);
    await exchange.waitForRequest('hangup');
    exchange.dialNumber(code, { username: 'sip:anonymous@anonymous.invalid' });
    await expectCall(host, call, { participants: [{}, { state: 'removed' }, { state: 'ringing' }] });
    const waitingPhone = (await host.getCall(call)).participants[2];
    expect(exchange.getRequests('accept')).toHaveLength(1);

    await host.postAction(call, `participants/${String(waitingPhone?.id)}/admit`);

    await exchange.waitForRequest('accept', 2);
  });

  it('keeps waiting when the call ends just before it joins', async () => {
    const { host, code } = await createMeeting();
    const call = await host.joinMeeting(code);
    const calls = server.app.get(CallsRepository);
    const runningCall = await calls.findCall(server.database, call.id);
    await host.postAction(call, 'leave');
    vi.spyOn(calls, 'findMeetingCall').mockResolvedValueOnce(runningCall);

    const phone = await server.app.get(PhoneCallsService).joinMeetingCall('3001', String(call.meetingId));

    expect(phone).toBeNull();
  });

  it('is refused after 10 unknown codes, even with a valid one', async () => {
    const caller = { username: 'sip:3666@pbx.example' };
    for (let index = 0; index < 10; index += 1) {
      exchange.dialNumber(`00000000${index}`, caller);
      await expectDeclined(404);
      exchange.reset();
    }

    exchange.dialNumber((await createMeeting()).code, caller);

    await expectDeclined(403);
  });
});
