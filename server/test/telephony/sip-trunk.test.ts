import { expect, it, onTestFinished, vi } from 'vitest';
import { loadDevConfig } from '../../dev/dev-config.js';
import { ManualClock } from '../../dev/manual-clock.js';
import { JanusClient } from '../../src/janus/janus-client.js';
import { SipTrunk } from '../../src/telephony/sip/sip-trunk.js';
import { startStubJanus } from '../conferences/stub-janus.js';
import { StubExchange } from './stub-exchange.js';
import { SIP_SETTINGS } from './telephony-fixture.js';

const janus = await startStubJanus();
const exchange = new StubExchange(janus);

/** The dialog reserves the registered handle, on which `exchange` sends its events. */
async function reserveDialog() {
  exchange.reset();
  const client = new JanusClient({ ...loadDevConfig(), janus: janus.settings });
  onTestFinished(() => client.onApplicationShutdown());
  const listener = { onIncomingCall: vi.fn(), onChanged: vi.fn(), onAnswerSdp: vi.fn(), onEnded: vi.fn() };
  const trunk = await SipTrunk.open(client, SIP_SETTINGS, new ManualClock(), listener);
  await trunk.maintainRegistration();
  await exchange.acceptRegistration();
  await expect.poll(() => trunk.state).toBe('registered');
  await trunk.maintainRegistration();
  const dialog = trunk.createOutgoingDialog();
  dialog?.setListener(listener);
  listener.onChanged.mockClear();
  return { dialog, listener };
}

it('withholds the SDP of early media until the phone answers', async () => {
  const { dialog, listener } = await reserveDialog();
  await dialog?.sendInvite('3001', '2140', 'offer-sdp');
  exchange.sendEvent({ event: 'progress' }, { type: 'answer', sdp: 'early-sdp' });
  await expect.poll(() => listener.onChanged).toHaveBeenCalled();
  expect(listener.onAnswerSdp).not.toHaveBeenCalled();

  exchange.sendEvent({ event: 'accepted' });

  await expect.poll(() => listener.onAnswerSdp).toHaveBeenCalledExactlyOnceWith('early-sdp');
});

it('moves an outgoing call whose reserved handle Janus gives to an incoming one', async () => {
  const { dialog, listener } = await reserveDialog();
  exchange.dialNumber('2140');
  await expect.poll(() => listener.onIncomingCall).toHaveBeenCalled();

  await dialog?.sendInvite('3001', '2140', 'offer-sdp');

  expect(exchange.getRequests('call')).toHaveLength(1);
  expect(exchange.getRequests('call')[0]?.handle_id).not.toBe(exchange.getRequests('register')[0]?.handle_id);
});
