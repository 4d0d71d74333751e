import { CALL_ID } from '@test/calling/call.builders';
import {
  type CallingDevice,
  createCallerDevice,
  createConnectedDevice,
  createRingingDevice,
} from '@test/calling/calling-device';
import { advanceTime, flushPromises, PEER_ID, USER_ID } from '@test/messaging/test-device';

import { NetworkError } from '@/infrastructure/api/api.errors';

import { HEARTBEAT_INTERVAL_MS } from './call.connection';

const VIDEO_REQUEST = { kind: 'video', userId: PEER_ID } as const;

beforeEach(() => jest.useFakeTimers());

function expectMediaReleased({ media }: CallingDevice) {
  expect(media.getCaptures()).toEqual([]);
  expect(media.getPlaybacks()).toEqual([]);
  expect(media.getOpenConnections()).toEqual([]);
}

describe('entering a call', () => {
  it('plays the ringback tone until the callee answers', async () => {
    const { calls, backend, media } = await createCallerDevice();
    await calls.startCall(VIDEO_REQUEST);
    await flushPromises();
    expect(media.getPlaybacks()).toContain('ringback');

    backend.answer(PEER_ID);

    expect(media.getPlaybacks()).not.toContain('ringback');
  });

  it('places one call for a double tap', async () => {
    const { calls, network } = await createCallerDevice();

    await Promise.all([calls.startCall(VIDEO_REQUEST), calls.startCall(VIDEO_REQUEST)]);

    expect(network.getCalls('post /calls')).toHaveLength(1);
  });

  it('rings nobody when the microphone is denied', async () => {
    const { calls, network, permissions } = await createCallerDevice();
    permissions.setAllowed('microphone', false);

    await calls.startCall(VIDEO_REQUEST);

    expect(calls.state.getState().refusal).toBe('microphoneDenied');
    expect(network.getCalls('post /calls')).toEqual([]);
  });

  it('rings nobody when the microphone is missing or busy', async () => {
    const { calls, media, network } = await createCallerDevice();
    media.openMicrophone.mockRejectedValue(new Error('device is busy'));

    await calls.startCall(VIDEO_REQUEST);

    expect(calls.state.getState()).toMatchObject({ phase: 'idle', refusal: 'microphoneUnavailable' });
    expect(network.getCalls('post /calls')).toEqual([]);
  });

  it('joins a video call with audio when the camera is denied', async () => {
    const { calls, media, permissions, getCallState } = await createRingingDevice({ kind: 'video' });
    permissions.setAllowed('camera', false);

    await calls.answerCall(CALL_ID, { isCameraOn: true });
    await flushPromises();

    expect(getCallState().status).toBe('connected');
    expect(media.getOpenConnections()[0]?.getSentTracks()).toEqual([media.getTrack('microphone'), null]);
  });

  it('connects nothing when the user declines directly after answering', async () => {
    const device = await createRingingDevice();
    device.network.host.handle('post', '/calls/{id}/decline', () => device.backend.call);

    await Promise.all([
      device.calls.answerCall(CALL_ID, { isCameraOn: true }),
      device.calls.declineCall(CALL_ID),
    ]);

    expect(device.network.getCalls('call:connect')).toEqual([]);
    expectMediaReleased(device);
  });

  it('continues when the user declines another call directly after answering', async () => {
    const device = await createRingingDevice();
    device.network.host.handle('post', '/calls/{id}/decline', () => device.backend.call);

    await Promise.all([
      device.calls.answerCall(CALL_ID, { isCameraOn: true }),
      device.calls.declineCall('another-call'),
    ]);
    await flushPromises();

    expect(device.getCallState().status).toBe('connected');
  });

  it('keeps the current call when the user starts another', async () => {
    const { calls, getCallState } = await createConnectedDevice();

    await calls.startCall({ kind: 'voice', userId: 'user-3' });

    expect(calls.state.getState().refusal).toBe('alreadyInCall');
    expect(getCallState().status).toBe('connected');
  });
});

describe('a dropped connection', () => {
  it('recovers within 30 s on a new peer connection', async () => {
    const { network, media, getCallState } = await createConnectedDevice();
    const [firstConnection] = media.getOpenConnections();
    network.setOnline(false);
    await advanceTime(29_999);
    expect(getCallState().status).toBe('reconnecting');

    network.setOnline(true);
    await advanceTime(60_000);

    expect(getCallState().status).toBe('connected');
    expect(firstConnection?.connectionState).toBe('closed');
  });

  it('ends the call after 30 s', async () => {
    const device = await createConnectedDevice();

    device.network.setOnline(false);
    await advanceTime(30_000);

    expect(device.getCallState()).toMatchObject({ status: 'ended', endReason: 'connection_lost' });
    expectMediaReleased(device);
  });

  it('reports a mute that happened while offline', async () => {
    const { network, backend, getActiveCall } = await createConnectedDevice();
    network.setOnline(false);
    getActiveCall().localMedia.setMicrophoneOn(false);

    network.setOnline(true);
    await flushPromises();

    expect(backend.call.participants[1]?.media.isMicrophoneOn).toBe(false);
  });

  it('reports a hang-up that happened while offline', async () => {
    const { network, backend, getActiveCall } = await createConnectedDevice();
    network.setOnline(false);
    getActiveCall().hangUp();

    network.setOnline(true);
    await flushPromises();

    expect(backend.call.state).toBe('ended');
  });

  it('closes the link to a removed participant after a lost event', async () => {
    const { network, backend, media } = await createConnectedDevice({ title: 'Atlas' });
    network.dropEventsOf(() => backend.updateParticipant(PEER_ID, { state: 'removed', generation: null }));

    await advanceTime(5000);

    expect(media.getOpenConnections()).toEqual([]);
  });

  it('learns why the call ended while offline', async () => {
    const { network, backend, getCallState } = await createConnectedDevice();
    network.setOnline(false);
    backend.endCall('ended_by_host');

    network.setOnline(true);
    await flushPromises();

    expect(getCallState().endReason).toBe('ended_by_host');
  });

  it('of another member does not end a group call', async () => {
    const { network, media, getCallState } = await createConnectedDevice({ title: 'Atlas' });
    network.host.realtime.handle('call:signal', () => ({ ok: true }));

    media.getOpenConnections()[0]?.setConnectionState('failed');
    await advanceTime(60_000);

    expect(getCallState().status).toBe('connected');
  });
});

describe('the camera and microphone', () => {
  it.each<[string, (device: CallingDevice) => unknown]>([
    ['hanging up', ({ getActiveCall }) => getActiveCall().hangUp()],
    ['the peer hangs up', ({ backend }) => backend.endCall('completed')],
    ['removal by the host', ({ backend }) => backend.updateParticipant(USER_ID, { state: 'removed' })],
    ['a move to another device', ({ backend }) => backend.updateParticipant(USER_ID, { generation: null })],
    ['sign-out', ({ endSession }) => endSession()],
  ])('are released after %s', async (_cause, endCall) => {
    const device = await createConnectedDevice();
    expect(device.media.getCaptures()).toEqual(['microphone', 'camera:user']);

    endCall(device);

    expectMediaReleased(device);
  });

  it('are released when the server cannot be reached', async () => {
    const device = await createCallerDevice();
    device.network.setOnline(false);

    await expect(device.calls.startCall(VIDEO_REQUEST)).rejects.toThrow(NetworkError);

    expectMediaReleased(device);
  });

  it('are released when the call ends while the camera is opening', async () => {
    const device = await createConnectedDevice();
    const flipping = device.getActiveCall().localMedia.flipCamera();

    device.getActiveCall().hangUp();
    await flipping;

    expectMediaReleased(device);
  });
});

it('does not report the camera as off while flipping it', async () => {
  const { network, getActiveCall } = await createConnectedDevice();

  await getActiveCall().localMedia.flipCamera();
  await flushPromises();

  expect(network.getCalls('call:media')).toEqual([]);
});

describe("the host's mute", () => {
  it('disables the microphone', async () => {
    const { backend, media } = await createConnectedDevice();

    backend.muteParticipant(USER_ID);

    expect(media.getTrack('microphone').enabled).toBe(false);
  });

  it('applies at the next heartbeat when its event is lost', async () => {
    const { backend, media, network } = await createConnectedDevice();
    network.isDroppingEvents = true;
    backend.muteParticipant(USER_ID);
    expect(media.getTrack('microphone').enabled).toBe(true);

    await advanceTime(HEARTBEAT_INTERVAL_MS);

    expect(media.getTrack('microphone').enabled).toBe(false);
  });

  it('ends when the participant unmutes', async () => {
    const { backend, media, network, getActiveCall } = await createConnectedDevice();
    const { revision } = backend.muteParticipant(USER_ID);

    getActiveCall().localMedia.setMicrophoneOn(true);
    await flushPromises();

    expect(media.getTrack('microphone').enabled).toBe(true);
    expect(network.getCalls('call:media').at(-1)?.input).toMatchObject({
      media: { isMicrophoneOn: true },
      appliedRevision: revision,
    });
  });
});

it('sends the camera again when the browser stops the screen sharing', async () => {
  const { media, getActiveCall } = await createConnectedDevice();
  await getActiveCall().localMedia.startScreenSharing();
  expect(media.getCaptures()).toEqual(['microphone', 'screen']);

  media.getTrack('screen').emit('ended');
  await flushPromises();

  expect(media.getOpenConnections()[0]?.getSentTracks()[1]).toBe(media.getTrack('camera:user'));
});

it('stays muted on the next microphone when a headset is unplugged', async () => {
  const { media, getActiveCall } = await createConnectedDevice();
  getActiveCall().localMedia.setMicrophoneOn(false);

  media.getTrack('microphone').emit('ended');
  await flushPromises();

  expect(media.openMicrophone).toHaveBeenCalledTimes(2);
  expect(media.getOpenConnections()[0]?.getSentTracks()[0]).toBe(media.getTrack('microphone'));
  expect(media.getTrack('microphone').enabled).toBe(false);
});
