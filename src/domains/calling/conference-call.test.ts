import { buildParticipant, buildRingingParticipant, CALL_ID } from '@test/calling/call.builders';
import { type CallingDevice, createConnectedDevice } from '@test/calling/calling-device';
import { advanceTime, flushPromises, PEER_ID, USER_ID } from '@test/messaging/test-device';

import { LINK_TIMEOUT_MS } from '@/infrastructure/media/conference/conference.link';
import { HANDOVER_TIMEOUT_MS } from '@/infrastructure/media/switching.transport';

import { RECONNECT_TIMEOUT_MS } from './active-call';
import { HEARTBEAT_INTERVAL_MS } from './call.connection';
import { findParticipant } from './call.rules';

const peer = buildParticipant(PEER_ID, {
  generation: 2,
  media: { isMicrophoneOn: true, videoSource: 'camera' },
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

function createConferenceDevice(maxVideoCount = 16) {
  const participants = [peer, buildRingingParticipant(USER_ID, PEER_ID), buildParticipant('third')];
  return createConnectedDevice({ transport: 'conference', title: 'Atlas', participants, maxVideoCount });
}

function getReference({ backend }: CallingDevice) {
  return { callId: CALL_ID, generation: findParticipant(backend.call, USER_ID)!.generation! };
}

function publishPeerAudio(device: CallingDevice, speakingGenerations: number[] = []) {
  const payload = { ...getReference(device), connectedGenerations: [2], speakingGenerations };
  device.network.host.realtime.publish('conference:audio-changed', payload);
}

describe('video', () => {
  it('requests each video in the layer of its tile', async () => {
    const { getActiveCall, network } = await createConferenceDevice();

    getActiveCall().videoLayers.setState({ [peer.id]: 'medium' });
    await flushPromises();

    expect(network.getCalls('conference:select-videos').map(({ input }) => input)).toMatchObject([
      { videos: [{ generation: 2, layer: 'paused' }] },
      { videos: [{ generation: 2, layer: 'medium' }] },
    ]);
  });

  it('releases the camera and publishes nothing when every tile is taken', async () => {
    const { getActiveCall, media, network } = await createConferenceDevice(1);

    await getActiveCall().localMedia.setCameraOn(true);
    await flushPromises();

    expect(media.getCaptures()).toEqual(['microphone']);
    expect(network.getCalls('conference:publish')).toEqual([]);
  });

  it('shares a refused screen once a tile is free', async () => {
    const { getActiveCall, backend } = await createConferenceDevice(1);
    await getActiveCall().localMedia.startScreenSharing();
    await flushPromises();
    backend.updateParticipant(PEER_ID, { media: { isMicrophoneOn: true, videoSource: 'none' } });

    await getActiveCall().localMedia.retryRefusedVideo();
    await flushPromises();

    expect(findParticipant(backend.call, USER_ID)?.media.videoSource).toBe('screen');
  });
});

it('takes the active speaker from the mixer', async () => {
  const device = await createConferenceDevice();

  publishPeerAudio(device, [2]);
  await advanceTime(500);

  expect(device.getCallState().activeSpeakerId).toBe(peer.id);
});

describe('moving from the mesh', () => {
  async function moveToConference() {
    const device = await createConnectedDevice();
    const [meshConnection] = device.media.getOpenConnections();
    const statuses = new Set<string>();
    device.getActiveCall().state.subscribe(({ status }) => statuses.add(status));
    device.backend.call = { ...device.backend.call, transport: 'conference' };
    device.backend.updateParticipant(PEER_ID, {});
    await flushPromises();
    return { device, meshConnection: meshConnection!, statuses };
  }

  it('stays connected through the mesh until the peer is in the conference', async () => {
    const { device, meshConnection, statuses } = await moveToConference();
    expect(meshConnection.connectionState).toBe('connected');

    publishPeerAudio(device);

    expect(meshConnection.connectionState).toBe('closed');
    expect([...statuses]).toEqual(['connected']);
  });

  it('stops waiting for a peer who does not arrive', async () => {
    const { meshConnection } = await moveToConference();

    await advanceTime(HANDOVER_TIMEOUT_MS);

    expect(meshConnection.connectionState).toBe('closed');
  });
});

describe('a failing video connection', () => {
  async function interruptLink(device: CallingDevice, linkName: 'publisher' | 'subscriber') {
    device.network.host.realtime.publish('conference:interrupted', { ...getReference(device), linkName });
    await advanceTime(HEARTBEAT_INTERVAL_MS);
  }

  it('turns the camera off after the second failure to send', async () => {
    const device = await createConferenceDevice();
    device.network.host.realtime.handle('conference:publish', () => Promise.reject(new Error('refused')));

    await interruptLink(device, 'publisher');
    await advanceTime(HEARTBEAT_INTERVAL_MS);

    expect(device.getCallState().status).toBe('connected');
    expect(device.media.getCaptures()).toEqual(['microphone']);
    expect(device.getActiveCall().localMedia.state.getState().notice).toBe('videoNotSent');
  });

  it('keeps the camera on when the connection recovered between two failures', async () => {
    const device = await createConferenceDevice();

    await interruptLink(device, 'publisher');
    await interruptLink(device, 'publisher');

    expect(device.media.getCaptures()).toContain('camera:user');
  });

  it('selects no video after the second failure to receive', async () => {
    const device = await createConferenceDevice();

    await interruptLink(device, 'subscriber');
    await interruptLink(device, 'subscriber');

    expect(device.getCallState().status).toBe('connected');
    expect(device.network.getCalls('conference:select-videos')).toHaveLength(2);
    expect(device.getActiveCall().localMedia.state.getState().notice).toBe('videoNotReceived');
  });
});

describe('reconnecting', () => {
  it('builds new connections after the server interrupts them', async () => {
    const device = await createConferenceDevice();

    device.network.host.realtime.publish('conference:interrupted', getReference(device));
    expect(device.getCallState().status).toBe('reconnecting');
    expect(device.media.getOpenConnections()).toEqual([]);

    await advanceTime(HEARTBEAT_INTERVAL_MS);
    expect(device.getCallState().status).toBe('connected');
  });

  it('replaces an audio connection that stays disconnected', async () => {
    const { media, getCallState } = await createConferenceDevice();

    media.getOpenConnections()[0]!.setConnectionState('disconnected');
    expect(getCallState().status).toBe('reconnecting');

    await advanceTime(LINK_TIMEOUT_MS + HEARTBEAT_INTERVAL_MS);
    expect(getCallState().status).toBe('connected');
  });

  it('ends after 30 seconds when only the signalling recovers', async () => {
    const device = await createConferenceDevice();
    device.network.host.realtime.handle('conference:join', () => Promise.reject(new Error('unavailable')));

    device.network.host.realtime.publish('conference:interrupted', getReference(device));
    await advanceTime(RECONNECT_TIMEOUT_MS);

    expect(device.getCallState().endReason).toBe('connection_lost');
    expect(device.media.getOpenConnections()).toEqual([]);
  });
});
