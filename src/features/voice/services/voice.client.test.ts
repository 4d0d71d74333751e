import { createFakeDependencies } from '@test/fake-dependencies';
import { FakeKeyValueStorage } from '@test/fake-storage';

import { DeviceCache } from '@/infrastructure/storage/device.cache';

import { VoiceClient } from './voice.client';

function createClient() {
  const dependencies = createFakeDependencies();
  const client = new VoiceClient({ ...dependencies, cache: new DeviceCache(new FakeKeyValueStorage(), '') });
  const playNote = (id: string) => client.player.playNote({ id, getUri: async () => `file:///${id}.m4a` });
  return { client, playNote, releaseAudioSession: dependencies.audioPlayer.releaseAudioSession };
}

it('releases the audio session after playback, but not between two notes', async () => {
  const { client, playNote, releaseAudioSession } = createClient();
  await playNote('first');
  await playNote('second');

  client.player.pausePlayback();

  expect(releaseAudioSession).toHaveBeenCalledTimes(1);
});

it('releases the audio session after a recording', async () => {
  const { client, releaseAudioSession } = createClient();
  await client.getRecorder('chat-1').startRecording({ isLocked: true });

  await client.interruptRecording();

  expect(releaseAudioSession).toHaveBeenCalledTimes(1);
});

it('leaves the audio session to a call that interrupts a note', async () => {
  const { client, playNote, releaseAudioSession } = createClient();
  await playNote('first');

  client.setHasCall(true);

  expect(client.player.state.getState().status).toBe('paused');
  expect(releaseAudioSession).not.toHaveBeenCalled();
});
