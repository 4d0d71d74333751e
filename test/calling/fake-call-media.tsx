import { View } from 'react-native';

import type { AudioSession, CallMedia, CameraFacing } from '@/infrastructure/media/media.types';
import type { Stream, Track } from '@/infrastructure/media/webrtc.types';

import { FakePeerConnection, FakeTrack } from './fake-peer-connection';

type Capture = 'microphone' | `camera:${CameraFacing}` | 'screen';
type Playback = 'ringtone' | 'ringback' | 'session';

/** A phone's media, which records what is capturing and playing. */
export function createFakeCallMedia() {
  const captures = new Map<Stream, { name: Capture; track: FakeTrack }>();
  const playbacks = new Set<Playback>();
  const connections: FakePeerConnection[] = [];
  const setSpeakerOn = jest.fn();

  function openCapture(name: Capture): Stream {
    const track = new FakeTrack(name === 'microphone' ? 'audio' : 'video');
    const stream = { getTracks: () => [track] };
    captures.set(stream, { name, track });
    return stream;
  }

  function startPlayback(playback: Playback) {
    playbacks.add(playback);
    return () => void playbacks.delete(playback);
  }

  const callMedia = {
    openMicrophone: jest.fn(async () => openCapture('microphone')),
    openCamera: jest.fn(async (facing: CameraFacing) => openCapture(`camera:${facing}`)),
    canFlipCamera: true,
    closeCapture: (stream: Stream) => void captures.delete(stream),
    createPeerConnection() {
      const connection = new FakePeerConnection();
      connections.push(connection);
      return connection;
    },
    wrapRemoteTrack: (track: Track) => ({ stream: { getTracks: () => [track] }, release: () => undefined }),
    VideoView: () => <View testID="video-view" />,
    audio: {
      startRingtone: () => startPlayback('ringtone'),
      startRingback: () => startPlayback('ringback'),
      startSession: (): AudioSession => ({
        routing: { type: 'speaker', setSpeakerOn },
        stop: startPlayback('session'),
      }),
    },
  } satisfies CallMedia;

  return {
    ...callMedia,
    setSpeakerOn,
    openCapture,
    getCaptures: () => [...captures.values()].map(({ name }) => name),
    getTrack: (capture: Capture) => [...captures.values()].find(({ name }) => name === capture)!.track,
    getPlaybacks: () => [...playbacks],
    getOpenConnections: () => connections.filter(({ connectionState }) => connectionState !== 'closed'),
  };
}
