import { logBackgroundError } from '@/infrastructure/logging/error.logger';

import { SILENCE_DB } from './audio.constants';
import type { AudioRecorder, Recording, RecordingFile } from './audio.types';

/** About 85 ms, so that consecutive level readings cover almost all of the audio. */
const LEVEL_WINDOW_SAMPLE_COUNT = 4096;

const blobsByUri = new Map<string, Blob>();
let isMicrophoneOpen = false;

// Recordings exist only in this page's memory.
window.addEventListener('beforeunload', (event) => {
  if (isMicrophoneOpen || blobsByUri.size > 0) event.preventDefault();
});

function measureLevelDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return Math.max(SILENCE_DB, 10 * Math.log10(meanSquare));
}

/** Uses MediaRecorder directly: expo-audio's web recorder loses the audio when the microphone is unplugged. */
function recordStream(stream: MediaStream): Recording {
  const recorder = new MediaRecorder(stream);
  const recordedBlob = new Promise<Blob>((resolve) => {
    recorder.addEventListener('dataavailable', ({ data }) => resolve(data));
  });
  recorder.start();
  const startTimeMs = performance.now();
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: LEVEL_WINDOW_SAMPLE_COUNT });
  context.createMediaStreamSource(stream).connect(analyser);

  return {
    getProgress: () => ({
      durationMs: performance.now() - startTimeMs,
      levelDb: measureLevelDb(analyser),
      isInterrupted: recorder.state !== 'recording',
    }),
    stop: async () => {
      recorder.stop();
      closeMicrophone(stream);
      context.close().catch(logBackgroundError);
      const blob = await recordedBlob;
      const uri = URL.createObjectURL(blob);
      blobsByUri.set(uri, blob);
      return uri;
    },
  };
}

function closeMicrophone(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
  isMicrophoneOpen = false;
}

async function loadEncoder(): Promise<(recording: Blob) => Promise<Blob>> {
  return (await import('./aac.encoder.web')).encodeAac;
}

async function startRecording(): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  isMicrophoneOpen = true;
  // The encoder downloads while the user speaks.
  loadEncoder().catch(logBackgroundError);
  try {
    return recordStream(stream);
  } catch (error) {
    closeMicrophone(stream);
    throw error;
  }
}

async function exportRecording(uri: string): Promise<RecordingFile> {
  const recordedBlob = blobsByUri.get(uri);
  if (recordedBlob === undefined) throw new Error(`No recording has the uri ${uri}`);
  const encodeAac = await loadEncoder();
  const encodedBlob = await encodeAac(recordedBlob);
  return { uri: URL.createObjectURL(encodedBlob), sizeBytes: encodedBlob.size };
}

function hasRecording(uri: string): boolean {
  return blobsByUri.has(uri);
}

function deleteRecording(uri: string): void {
  blobsByUri.delete(uri);
  URL.revokeObjectURL(uri);
}

export const audioRecorder: AudioRecorder = {
  startRecording,
  exportRecording,
  hasRecording,
  deleteRecording,
};
