import { describe, expect, it, vi } from 'vitest';
import { RING_TIMEOUT_MS } from '../../src/calls/call-state-machine.js';
import { RegistrationLockRepository } from '../../src/telephony/registration-lock.repository.js';
import { RETRY_DELAYS_MS } from '../../src/telephony/sip/sip-trunk.js';
import { TelephonyRepository } from '../../src/telephony/telephony.repository.js';
import { getPhoneCallLimit } from '../../src/throttle/throttle-limits.js';
import { createConnectedCall, createParty } from '../calls/call-party.js';
import { expectCall, expectTelephony, useTelephonyServer } from './telephony-fixture.js';

const { server, exchange, janus } = await useTelephonyServer();

async function dialPhone(extension = '3001', node = server) {
  const anna = await createParty(node);
  const call = await anna.startCall({ extension });
  const dtmfPath = `/calls/${call.id}/participants/${String(call.participants[1]?.id)}/dtmf`;
  return { anna, call, dtmfPath, invite: await exchange.waitForRequest('call') };
}

async function connectPhone(node = server) {
  const result = await dialPhone('3001', node);
  result.invite.sendEvent({ event: 'accepted' });
  await expectCall(result.anna, result.call, { state: 'connected' });
  return result;
}

async function getDialErrorCode(extension: string) {
  return (await (await server.createMember()).post('/calls', { kind: 'extension', extension })).body.code;
}

describe('the number patterns', () => {
  it("send a pasted number to the exchange, with SRTP and the caller's extension", async () => {
    const { anna, invite } = await dialPhone('+44 (0)20 7946-0958');

    expect(invite.body).toMatchObject({
      uri: 'sip:+442079460958@pbx.example',
      srtp: 'sdes_mandatory',
      headers: { 'P-Asserted-Identity': `<sip:${anna.api.user.extension}@pbx.example>` },
    });
  });

  it.each([
    ['+19005550100', 'extension_not_found'],
    ['3001@other.example', 'validation_failed'],
  ])('refuse %s with %s', async (extension, expectedCode) => {
    expect(await getDialErrorCode(extension)).toBe(expectedCode);
  });

  it("never take a member's extension", async () => {
    await server.createMember({ extension: '3500', active: false });

    expect(await getDialErrorCode('3500')).toBe('extension_unavailable');
  });

  it('are stored without spaces or duplicates, and audited', async () => {
    const admin = await server.createAdmin();

    await admin.put('/admin/telephony', { numberPatterns: [' 3xxx', '3XXX', '+44 !', '*97'] }).expect(200);

    expect((await admin.get('/audit-log')).body.items[0].event).toEqual({
      type: 'number_patterns_changed',
      oldPatterns: ['3XXX', '+44!'],
      newPatterns: ['3XXX', '+44!', '*97'],
    });
  });

  it.each(['', '.*', '3!X', '4+4'])('cannot be "%s"', async (pattern) => {
    const { body } = await (
      await server.createAdmin()
    ).put('/admin/telephony', { numberPatterns: [pattern] });

    expect(body.code).toBe('validation_failed');
  });
});

describe('a call to a phone', () => {
  it.each([
    [486, 'busy'],
    [603, 'declined'],
    [480, 'no_answer'],
    [404, 'number_unavailable'],
    [408, 'exchange_unreachable'],
  ])('ends after SIP status %i as %s', async (code, endReason) => {
    const { anna, call, invite } = await dialPhone();

    invite.sendEvent({ event: 'hangup', code });

    await expectCall(anna, call, { endReason });
  });

  it('is cancelled at the exchange and in the mixer after the ring timeout', async () => {
    const { anna, call } = await dialPhone();

    server.clock.advance(RING_TIMEOUT_MS);

    await expectCall(anna, call, { endReason: 'no_answer' });
    await exchange.waitForRequest('hangup');
    await expect.poll(() => janus.sessionIds).not.toContain(janus.findSessionId(call.roomId));
  });

  it('is hung up when Janus closes its connection to the mixer', async () => {
    const { anna, call } = await connectPhone();

    janus.publishEvent({ janus: 'hangup', session_id: janus.findSessionId(call.roomId) });

    await exchange.waitForRequest('hangup');
    await expectCall(anna, call, { endReason: 'connection_lost' });
  });

  it('is not started again by a repeated request', async () => {
    const { anna, call } = await dialPhone();

    expect((await anna.startCall({ extension: '3001' })).id).toBe(call.id);
  });

  it('is refused after too many attempts', async () => {
    const { anna } = await dialPhone();
    for (let index = 1; index < getPhoneCallLimit(anna.id).maxAttemptCount; index += 1) {
      await anna.startCall({ extension: '3001' });
    }

    const { body } = await anna.api.post('/calls', { kind: 'extension', extension: '3002' });

    expect(body.code).toBe('rate_limited');
  });

  it('appears in the history with its number', async () => {
    const { anna, call } = await connectPhone();

    await anna.postAction(call, 'leave');

    expect((await anna.getHistory()).items).toMatchObject([
      { direction: 'outgoing', outcome: 'answered', peerId: null, phoneNumbers: ['3001'] },
    ]);
  });

  it.each([404, 503])('appears in the history as unreachable after SIP status %i', async (code) => {
    const { anna, invite } = await dialPhone();

    invite.sendEvent({ event: 'hangup', code });

    await expect.poll(() => anna.getHistory()).toMatchObject({ items: [{ outcome: 'unreachable' }] });
  });

  it('takes DTMF only from its participants', async () => {
    const { anna, dtmfPath } = await connectPhone();

    await (await server.createMember()).post(dtmfPath, { digit: '1' }).expect(404);
    await anna.api.post(dtmfPath, { digit: '#' }).expect(204);

    expect((await exchange.waitForRequest('dtmf_info')).body).toMatchObject({ digit: '#' });
  });
});

describe('an added phone', () => {
  it('stays when the member who added it leaves', async () => {
    const { anna, ben, call } = await createConnectedCall(server);
    await anna.api.post(`/calls/${call.id}/phones`, { number: '3001' }).expect(204);
    const invite = await exchange.waitForRequest('call');

    await anna.postAction(call, 'leave');
    invite.sendEvent({ event: 'accepted' });

    const participants = [{ state: 'left' }, { state: 'joined' }, { state: 'joined', phoneNumber: '3001' }];
    await expectCall(ben, call, { state: 'connected', transport: 'conference', participants });
  });

  it("is named in the chat's record of the call", async () => {
    const { anna, ben, call } = await createConnectedCall(server);
    await anna.api.post(`/calls/${call.id}/phones`, { number: '3001' }).expect(204);
    (await exchange.waitForRequest('call')).sendEvent({ event: 'accepted' });
    await expectCall(anna, call, { participants: [{}, {}, { state: 'joined' }] });

    await anna.postAction(call, 'leave');
    await ben.postAction(call, 'leave');

    const message = await ben.socket.waitForEvent(
      'message:new',
      (item) => item.systemEvent?.type === 'call_ended',
    );
    expect(message.systemEvent).toMatchObject({ phoneNumbers: ['3001'] });
  });

  it('is hung up when only phones remain', async () => {
    const { anna, call } = await connectPhone();
    await anna.api.post(`/calls/${call.id}/phones`, { number: '3002' }).expect(204);
    (await exchange.waitForRequest('call', 2)).sendEvent({ event: 'accepted' });

    await anna.postAction(call, 'leave');

    await expect.poll(() => exchange.getRequests('hangup')).toHaveLength(2);
  });

  it('is unreachable while every line is in use', async () => {
    const { anna, call } = await connectPhone();
    await anna.api.post(`/calls/${call.id}/phones`, { number: '3002' }).expect(204);
    const ben = await createParty(server);
    const benCall = await ben.startCall({ extension: '3003' });
    await exchange.waitForRequest('call', 3);

    await ben.api.post(`/calls/${benCall.id}/phones`, { number: '3004' }).expect(204);

    await expectCall(ben, benCall, { participants: [{}, { state: 'ringing' }, { state: 'unreachable' }] });
  });

  it("is refused beyond the member's share of the lines, also in concurrent requests", async () => {
    const { anna, call } = await connectPhone();

    const responses = await Promise.all(
      ['3002', '3003'].map((number) => anna.api.post(`/calls/${call.id}/phones`, { number })),
    );

    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['phone_limit_reached']);
    await exchange.waitForRequest('call', 2);
  });

  it('is hung up by another member, and the call continues', async () => {
    const { anna, ben, call } = await createConnectedCall(server);
    await anna.api.post(`/calls/${call.id}/phones`, { number: '3001' }).expect(204);
    await exchange.waitForRequest('call');
    const phone = (await ben.getCall(call)).participants[2];

    await ben.api.post(`/calls/${call.id}/participants/${String(phone?.id)}/hang-up`).expect(204);

    await exchange.waitForRequest('hangup');
    await expectCall(anna, call, { state: 'connected', participants: [{}, {}, { state: 'left' }] });
  });

  it('cannot come from someone outside the call', async () => {
    const { call } = await createConnectedCall(server);

    const { body } = await (await server.createMember()).post(`/calls/${call.id}/phones`, { number: '3001' });

    expect(body.code).toBe('not_found');
  });
});

describe('the registration', () => {
  it.each([
    [503, 'unreachable'],
    [904, 'rejected'],
  ] as const)('is repeated after status %i, and calls are refused while it is %s', async (code, state) => {
    exchange.sendEvent({ event: 'registration_failed', code });
    await expectTelephony(server, { state });
    expect(await getDialErrorCode('3001')).toBe('exchange_unreachable');

    server.clock.advance(RETRY_DELAYS_MS[state]);
    await exchange.acceptRegistration();

    await expectTelephony(server, { state: 'registered' });
  });

  it('is given up when the lock is lost during a slow query', async () => {
    const sessionId = janus.requests.findLast(({ body }) => body?.request === 'register')?.session_id;
    let finishQuery: ((phones: []) => void) | undefined;
    vi.spyOn(server.app.get(TelephonyRepository), 'findActivePhones').mockImplementationOnce(
      () => new Promise((resolve) => (finishQuery = resolve)),
    );
    await expect.poll(() => finishQuery).toBeDefined();

    const renewal = vi
      .spyOn(server.app.get(RegistrationLockRepository), 'tryAcquireLock')
      .mockResolvedValue(false);

    await expect.poll(() => janus.sessionIds).not.toContain(sessionId);
    renewal.mockRestore();
    finishQuery?.([]);
    await exchange.acceptRegistration();
    await expectTelephony(server, { state: 'registered' });
  });

  it("carries another node's call", async () => {
    await connectPhone(await server.startNode());

    expect(exchange.getRequests('register')).toEqual([]);
  });

  it("moves to another node, which disconnects the first one's phones without dialling again", async () => {
    const node = await server.startNode();
    const { anna, call } = await connectPhone(node);

    await server.stop();
    await exchange.acceptRegistration();
    await server.start();

    await expectCall(anna, call, { endReason: 'connection_lost' });
    expect(exchange.getRequests('kick')).toMatchObject([
      { body: { room: call.roomId, id: String(call.participants[1]?.generation) } },
    ]);
    expect(exchange.getRequests('call')).toHaveLength(1);
  });
});
