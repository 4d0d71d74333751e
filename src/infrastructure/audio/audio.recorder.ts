import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createTemporaryFile } from '@/infrastructure/files/cache-directory';

import { BIT_RATE_BPS, SAMPLE_RATE_HZ, SILENCE_DB } from './audio.constants';
import type { AudioRecorder, Recording, RecordingFile } from './audio.types';
import { preventScreenLock } from './screen-lock';

/** This preset is AAC in M4A on both platforms; LOW_QUALITY is AMR on Android. */
const { extension, ios, android } = RecordingPresets.HIGH_QUALITY;
const RECORDING_OPTIONS = {
  ...(Platform.OS === 'ios' ? ios : android),
  extension,
  sampleRate: SAMPLE_RATE_HZ,
  numberOfChannels: 1,
  bitRate: BIT_RATE_BPS,
  isMeteringEnabled: true,
};

async function startRecording(): Promise<Recording> {
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  try {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    recorder.release();
    throw error;
  }
  // Read now, because the recorder starts a new file when iOS resets its media services.
  const { uri } = recorder;
  const allowScreenLock = preventScreenLock(recorder.id);

  return {
    getProgress: () => {
      const { durationMillis, metering = SILENCE_DB, isRecording } = recorder.getStatus();
      return { durationMs: durationMillis, levelDb: metering, isInterrupted: !isRecording };
    },
    stop: async () => {
      try {
        await recorder.stop();
      } finally {
        recorder.release();
        allowScreenLock();
      }
      if (uri === null) throw new Error('The recorder has no file: uri is null');
      return uri;
    },
  };
}

async function exportRecording(uri: string): Promise<RecordingFile> {
  const exportedFile = createTemporaryFile('m4a');
  await new File(uri).copy(exportedFile);
  return { uri: exportedFile.uri, sizeBytes: exportedFile.size };
}

function hasRecording(uri: string): boolean {
  return new File(uri).exists;
}

function deleteRecording(uri: string): void {
  if (hasRecording(uri)) new File(uri).delete();
}

export const audioRecorder: AudioRecorder = {
  startRecording,
  exportRecording,
  hasRecording,
  deleteRecording,
};
