import type { AudioPlayer, AudioRecorder, PlaybackOptions } from '@/infrastructure/audio/audio.types';

/** A microphone that reports whatever a test puts in `progress`. */
export class FakeAudioRecorder implements AudioRecorder {
  private recordingCount = 0;

  readonly recordingUris = new Set<string>();
  readonly progress = { durationMs: 0, levelDb: -20, isInterrupted: false };
  isMicrophoneOpen = false;

  async startRecording() {
    this.recordingCount += 1;
    this.isMicrophoneOpen = true;
    const uri = `file:///cache/recording-${this.recordingCount}.m4a`;
    return {
      getProgress: () => this.progress,
      stop: async () => {
        this.isMicrophoneOpen = false;
        this.recordingUris.add(uri);
        return uri;
      },
    };
  }

  async exportRecording(uri: string) {
    return { uri: uri.replace('recording', 'export'), sizeBytes: 40_000 };
  }

  hasRecording(uri: string) {
    return this.recordingUris.has(uri);
  }

  deleteRecording(uri: string) {
    this.recordingUris.delete(uri);
  }
}

/** A test reports progress and the end through the callbacks in `activePlaybacks`. */
export class FakeAudioPlayer implements AudioPlayer {
  readonly releaseAudioSession = jest.fn(async () => {});
  activePlaybacks: PlaybackOptions[] = [];

  startPlayback(options: PlaybackOptions) {
    const playback = { ...options };
    this.activePlaybacks.push(playback);
    return {
      seekTo: (positionMs: number) => {
        playback.positionMs = positionMs;
      },
      setRate: (rate: number) => {
        playback.rate = rate;
      },
      stop: () => {
        this.activePlaybacks = this.activePlaybacks.filter((other) => other !== playback);
      },
    };
  }
}
