import { buildCall, buildParticipant, CALL_ID } from '@test/calling/call.builders';
import { createFakeCallMedia } from '@test/calling/fake-call-media';

import type { CallSignal } from '@/infrastructure/api/api.generated';

import { MeshTransport } from './mesh.transport';
import { FIRST_ATTEMPT_TIMEOUT_MS } from './peer.link';

const OWN_GENERATION = 5;

beforeEach(() => jest.useFakeTimers());

function buildCallWithPeers(peerGenerations: number[], revision: number) {
  const generations = [OWN_GENERATION, ...peerGenerations];
  return buildCall(
    generations.map((generation) => buildParticipant(String(generation), { generation })),
    { revision },
  );
}

async function createTransport(peerGenerations: number[]) {
  const callMedia = createFakeCallMedia();
  const signals: CallSignal[] = [];
  const transport = new MeshTransport({
    callMedia,
    call: buildCallWithPeers(peerGenerations, OWN_GENERATION),
    generation: OWN_GENERATION,
    iceServers: [],
    localTracks: { audioTrack: null, videoTrack: null, isScreen: false },
    sendSignal: async (signal) => signals.push(signal),
  });
  await jest.advanceTimersByTimeAsync(0);

  async function receiveOffer(senderGeneration: number, recipientGeneration = OWN_GENERATION) {
    transport.handleSignal({
      callId: CALL_ID,
      senderGeneration,
      recipientGeneration,
      attemptNumber: 1,
      message: { type: 'offer', sdp: 'offer-sdp' },
    });
    await jest.advanceTimersByTimeAsync(0);
  }

  const getSentSignals = () =>
    signals.map(({ message, recipientGeneration }) => `${message.type} to ${recipientGeneration}`);
  return { transport, callMedia, receiveOffer, getSentSignals };
}

it('offers only to the peers that connected earlier', async () => {
  const { getSentSignals } = await createTransport([2, 3, 7]);

  expect(getSentSignals()).toEqual(['offer to 2', 'offer to 3']);
});

it('offers again when a link does not connect', async () => {
  const { callMedia, getSentSignals } = await createTransport([2]);

  await jest.advanceTimersByTimeAsync(FIRST_ATTEMPT_TIMEOUT_MS);

  expect(getSentSignals()).toEqual(['offer to 2', 'offer to 2']);
  expect(callMedia.getOpenConnections()).toHaveLength(1);
});

it('ignores a late answer to an offer that it has replaced', async () => {
  const { transport, callMedia } = await createTransport([2]);
  await jest.advanceTimersByTimeAsync(FIRST_ATTEMPT_TIMEOUT_MS);

  transport.handleSignal({
    callId: CALL_ID,
    senderGeneration: 2,
    recipientGeneration: OWN_GENERATION,
    attemptNumber: 1,
    message: { type: 'answer', sdp: 'answer-sdp' },
  });
  await jest.advanceTimersByTimeAsync(0);

  expect(callMedia.getOpenConnections()[0]?.connectionState).toBe('new');
});

it('keeps the link of an offer that arrived before the call listed its sender', async () => {
  const { transport, receiveOffer } = await createTransport([]);
  await receiveOffer(7);

  transport.updateCall(buildCallWithPeers([], 6));
  transport.updateCall(buildCallWithPeers([7], 7));

  expect(transport.remoteMedia.getState().get('participant-7')).toMatchObject({ isConnected: true });
});

it('ignores an offer for an earlier generation of this device', async () => {
  const { receiveOffer, getSentSignals } = await createTransport([]);

  await receiveOffer(4, 3);

  expect(getSentSignals()).toEqual([]);
});

it('closes the link of a peer who left and gives the others its bandwidth', async () => {
  const { transport, callMedia } = await createTransport([2, 3]);

  transport.updateCall(buildCallWithPeers([2], 6));
  await jest.advanceTimersByTimeAsync(0);

  const videoSenders = callMedia
    .getOpenConnections()
    .map((connection) => connection.getTransceivers()[1]?.sender);
  expect(videoSenders).toMatchObject([
    { parameters: { encodings: [{ maxBitrate: 1_800_000, scaleResolutionDownBy: 1 }] } },
  ]);
});
