import { setImmediate as flushPromises } from 'node:timers/promises';

import { type AudioStatus, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { audioPlayer } from './audio.player';

const mockPlayer = {
  id: 'player',
  addListener: jest.fn((_event: string, _listener: (status: Partial<AudioStatus>) => void) => ({
    remove: jest.fn(),
  })),
  pause: jest.fn(),
  play: jest.fn(),
  release: jest.fn(),
  remove: jest.fn(),
  seekTo: jest.fn(async () => {}),
  setPlaybackRate: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const onProgress = jest.fn();
const onEnd = jest.fn();

function startPlayback(positionMs = 0) {
  return audioPlayer.startPlayback({ uri: 'file:///note.m4a', positionMs, rate: 1, onProgress, onEnd });
}

function emitStatus(status: Partial<AudioStatus>) {
  const [, listener] = mockPlayer.addListener.mock.lastCall!;
  listener({ playing: false, isBuffering: false, didJustFinish: false, currentTime: 0, ...status });
}

beforeEach(() => jest.clearAllMocks());

it('plays from the exact position', async () => {
  startPlayback(2500);
  await flushPromises();

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(2.5, 0, 0);
  expect(mockPlayer.play).toHaveBeenCalled();
});

it('reports the progress in milliseconds', () => {
  startPlayback();

  emitStatus({ playing: true, currentTime: 1.5 });

  expect(onProgress).toHaveBeenCalledWith(1500);
});

it.each([
  ['finished', { didJustFinish: true }],
  ['failed', { error: 'Source error' }],
  ['interrupted', { playing: false }],
])('ends as %s on the status %j', (expectedReason, status) => {
  startPlayback();
  emitStatus({ playing: true });

  emitStatus(status);

  expect(onEnd.mock.calls).toEqual([[expectedReason]]);
});

it('does not end while it loads or buffers', () => {
  startPlayback();

  emitStatus({ playing: false });
  emitStatus({ playing: true });
  emitStatus({ playing: false, isBuffering: true });

  expect(onEnd).not.toHaveBeenCalled();
});

it('fails when the audio session is unavailable', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session activation failed'));

  startPlayback();
  await flushPromises();

  expect(onEnd).toHaveBeenCalledWith('failed');
});

it('neither plays nor changes the audio mode after it was stopped', async () => {
  startPlayback(2500).stop();
  jest.mocked(setAudioModeAsync).mockClear();

  await flushPromises();

  expect(setAudioModeAsync).not.toHaveBeenCalled();
  expect(mockPlayer.play).not.toHaveBeenCalled();
});

it('releases the player and the screen when it stops', () => {
  startPlayback().stop();

  expect(mockPlayer.release).toHaveBeenCalled();
  expect(deactivateKeepAwake).toHaveBeenCalledWith('player');
});

it('deactivates the audio session on iOS only', async () => {
  await audioPlayer.releaseAudioSession?.();

  expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual(Platform.OS === 'ios' ? [[false]] : []);
});
