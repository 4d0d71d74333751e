import { AudioModule } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { TEMPORARY_DIRECTORY_NAME } from '@/infrastructure/files/cache-directory';

import { SILENCE_DB } from './audio.constants';
import { audioRecorder } from './audio.recorder';

let mockAllowsRecording = false;
const mockRecorder = {
  id: 'recorder',
  uri: '',
  prepareToRecordAsync: jest.fn(async () => {
    mockRecorder.uri = 'file:///cache/Audio/recording.m4a';
  }),
  record() {
    if (!mockAllowsRecording) throw new Error('The audio mode does not allow recording');
  },
  getStatus: jest.fn(),
  stop: jest.fn(async () => {}),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: '.m4a',
      android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
      ios: { outputFormat: 'aac ' },
    },
  },
  setAudioModeAsync: async (mode: { allowsRecording: boolean }) => {
    mockAllowsRecording = mode.allowsRecording;
  },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('./screen-lock', () => ({ preventScreenLock: () => jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  mockAllowsRecording = false;
  mockRecorder.uri = '';
});

it("records mono with this platform's AAC options", async () => {
  await audioRecorder.startRecording();

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({
      extension: '.m4a',
      numberOfChannels: 1,
      outputFormat: Platform.OS === 'ios' ? 'aac ' : 'mpeg4',
    }),
  );
});

it('releases the recorder when the microphone is unavailable', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Failed to prepare recorder'));

  await expect(audioRecorder.startRecording()).rejects.toThrow('Failed to prepare recorder');

  expect(mockRecorder.release).toHaveBeenCalled();
});

it('reports a recorder that the system paused as interrupted and silent', async () => {
  const recording = await audioRecorder.startRecording();

  mockRecorder.getStatus.mockReturnValue({ isRecording: false, durationMillis: 3000 });

  expect(recording.getProgress()).toEqual({ durationMs: 3000, levelDb: SILENCE_DB, isInterrupted: true });
});

it('returns the original file after iOS has reset its media services', async () => {
  const recording = await audioRecorder.startRecording();

  mockRecorder.uri = 'file:///cache/Audio/empty.m4a';

  expect(await recording.stop()).toBe('file:///cache/Audio/recording.m4a');
});

it('exports a copy that outlives the recording', async () => {
  const recordedFile = new File(Paths.cache, 'recording.m4a');
  recordedFile.write('audio');

  const { uri, sizeBytes } = await audioRecorder.exportRecording(recordedFile.uri);
  audioRecorder.deleteRecording(recordedFile.uri);

  expect(audioRecorder.hasRecording(recordedFile.uri)).toBe(false);
  expect({ text: await new File(uri).text(), sizeBytes }).toEqual({ text: 'audio', sizeBytes: 5 });
});

it('exports to the temporary directory, so that the copy of a failed send is deleted', async () => {
  const recordedFile = new File(Paths.cache, 'recording.m4a');
  recordedFile.write('audio');

  const { uri } = await audioRecorder.exportRecording(recordedFile.uri);

  expect(new File(uri).parentDirectory.name).toBe(TEMPORARY_DIRECTORY_NAME);
});
