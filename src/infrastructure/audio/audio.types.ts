interface RecordingProgress {
  durationMs: number;
  /** The input level in dBFS: 0 is the maximum. */
  levelDb: number;
  /** The system has taken the microphone, or it was unplugged. */
  isInterrupted: boolean;
}

export interface Recording {
  getProgress(): RecordingProgress;
  /** Releases the microphone and resolves with the URI of what was recorded, also after an interruption. */
  stop(): Promise<string>;
}

export interface RecordingFile {
  uri: string;
  sizeBytes: number;
}

export interface AudioRecorder {
  startRecording(): Promise<Recording>;
  /** Creates a copy as mono AAC in M4A, which belongs to the caller. */
  exportRecording(uri: string): Promise<RecordingFile>;
  hasRecording(uri: string): boolean;
  deleteRecording(uri: string): void;
}

export interface PlaybackOptions {
  uri: string;
  positionMs: number;
  rate: number;
  onProgress: (positionMs: number) => void;
  /** Not called for `Playback.stop`. */
  onEnd: (reason: 'finished' | 'interrupted' | 'failed') => void;
}

export interface Playback {
  seekTo(positionMs: number): void;
  setRate(rate: number): void;
  /** Releases the player. Call it after `onEnd` too. */
  stop(): void;
}

export interface AudioPlayer {
  startPlayback(options: PlaybackOptions): Playback;
  /** Lets the apps that a playback or recording interrupted resume. Absent in a browser, which does that itself. */
  releaseAudioSession?(): Promise<void>;
}
