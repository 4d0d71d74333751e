import { afterEach, beforeAll, expect, vi } from 'vitest';
import type { Call } from '../../src/calls/calls.schemas.js';
import type { SipSettings } from '../../src/config/sip-settings.js';
import { AdminTelephonyService } from '../../src/telephony/admin-telephony.service.js';
import type { TelephonySettings } from '../../src/telephony/telephony.schemas.js';
import type { CallParty } from '../calls/call-party.js';
import { startStubJanus } from '../conferences/stub-janus.js';
import { useTestServer, type TestServer } from '../support/test-server.js';
import { StubExchange, WAIT_OPTIONS } from './stub-exchange.js';

/** Only the stub receives this URL. */
export const SIP_SETTINGS: SipSettings = {
  url: 'sips:pbx.example',
  isSecure: true,
  domain: 'pbx.example',
  username: 'sotto',
  password: 'sip-test-password',
  codec: 'pcma',
  maxCallCount: 3,
};

export function expectTelephony(server: TestServer, expected: Partial<TelephonySettings>) {
  const telephony = server.app.get(AdminTelephonyService);
  return vi.waitFor(async () => expect(await telephony.getSettings()).toMatchObject(expected), WAIT_OPTIONS);
}

export function expectCall(party: CallParty, call: Call, expected: object) {
  return expect.poll(() => party.getCall(call)).toMatchObject(expected);
}

/** Runs a registered server that sends 3XXX and +44! to the exchange. */
export async function useTelephonyServer() {
  const janus = await startStubJanus();
  const exchange = new StubExchange(janus);
  const server = useTestServer({ janus: janus.settings, sip: SIP_SETTINGS });

  beforeAll(async () => {
    const admin = await server.createAdmin();
    await admin.put('/admin/telephony', { numberPatterns: ['3XXX', '+44!'] }).expect(200);
    await exchange.acceptRegistration();
    await expectTelephony(server, { state: 'registered' });
    exchange.reset();
  });
  afterEach(async () => {
    exchange.reset();
    await expectTelephony(server, { activeCallCount: 0 });
  });
  return { server, exchange, janus };
}
