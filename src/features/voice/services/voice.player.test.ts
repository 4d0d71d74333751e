import { FakeAudioPlayer } from '@test/fake-audio';

import { NetworkError } from '@/infrastructure/api/api.errors';

import { VoicePlayer } from './voice.player';

let audioPlayer: FakeAudioPlayer;
let player: VoicePlayer;

beforeEach(() => {
  audioPlayer = new FakeAudioPlayer();
  player = new VoicePlayer(audioPlayer);
});

function buildNote(id: string) {
  let linkCount = 0;
  return { id, getUri: async () => `${id}/link-${(linkCount += 1)}` };
}

function getPlayback() {
  return audioPlayer.activePlaybacks[0]!;
}

async function failPlayback() {
  getPlayback().onEnd('failed');
  await new Promise(setImmediate);
}

it('plays one note at a time', async () => {
  await player.playNote(buildNote('first'));

  await player.playNote(buildNote('second'));

  expect(audioPlayer.activePlaybacks).toMatchObject([{ uri: 'second/link-1' }]);
});

it('resumes a note at its position after another note has played', async () => {
  await player.playNote(buildNote('first'));
  getPlayback().onProgress(9000);
  await player.playNote(buildNote('second'));

  await player.playNote(buildNote('first'));

  expect(getPlayback().positionMs).toBe(9000);
});

it('returns to the start when a note finishes', async () => {
  await player.playNote(buildNote('note'));
  getPlayback().onProgress(24_000);

  getPlayback().onEnd('finished');

  expect(player.state.getState()).toMatchObject({ status: 'paused', positionsMs: { note: 0 } });
  expect(audioPlayer.activePlaybacks).toEqual([]);
});

it('seeks only the note whose waveform was touched', async () => {
  await player.playNote(buildNote('first'));

  player.seekNote('first', 4000);
  player.seekNote('second', 7000);

  expect(getPlayback().positionMs).toBe(4000);
});

it('keeps the speed for the next note', async () => {
  player.cycleRate();

  await player.playNote(buildNote('note'));

  expect(getPlayback().rate).toBe(1.5);
});

it('starts no playback when paused before the link arrives', async () => {
  const playing = player.playNote(buildNote('note'));

  player.pausePlayback();
  await playing;

  expect(audioPlayer.activePlaybacks).toEqual([]);
});

it('continues with a new link when the first one fails', async () => {
  await player.playNote(buildNote('note'));
  getPlayback().onProgress(9000);

  await failPlayback();

  expect(audioPlayer.activePlaybacks).toMatchObject([{ uri: 'note/link-2', positionMs: 9000 }]);
});

it('fails when the new link fails too', async () => {
  await player.playNote(buildNote('note'));

  await failPlayback();
  await failPlayback();

  expect(player.state.getState().status).toBe('failed');
});

it('fails when no link can be fetched', async () => {
  await player.playNote({ id: 'note', getUri: () => Promise.reject(new NetworkError('offline')) });

  expect(player.state.getState().status).toBe('failed');
});

it('keeps playing when another message is paused', async () => {
  await player.playNote({ ...buildNote('first'), messageId: 'message-1' });

  player.pauseMessage('message-2');

  expect(audioPlayer.activePlaybacks).toHaveLength(1);
});
