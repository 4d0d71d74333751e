import type { AudioPlayer } from '@/infrastructure/audio/audio.types';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';

import { VoicePlayer } from './voice.player';
import { type RecorderDependencies, VoiceRecorder } from './voice.recorder';

/** A session's player and recorders, which outlive the screens that show them. */
export class VoiceClient {
  private readonly recorders = new Map<string, VoiceRecorder>();
  private hasCall = false;
  private wasUsingAudio = false;

  readonly player: VoicePlayer;

  constructor(private readonly dependencies: RecorderDependencies & { audioPlayer: AudioPlayer }) {
    this.player = new VoicePlayer(dependencies.audioPlayer);
    this.player.state.subscribe(() => this.releaseIdleAudioSession());
  }

  getRecorder(conversationId: string): VoiceRecorder {
    let recorder = this.recorders.get(conversationId);
    if (recorder === undefined) {
      recorder = new VoiceRecorder(conversationId, this.dependencies);
      recorder.state.subscribe(() => this.releaseIdleAudioSession());
      recorder.restoreDraft().catch(logBackgroundError);
      this.recorders.set(conversationId, recorder);
    }
    return recorder;
  }

  /** Releases the microphone. A running recording is kept for review. */
  async interruptRecording(): Promise<void> {
    await Promise.all([...this.recorders.values()].map((recorder) => recorder.stopRecording('interruption')));
  }

  /** Releases the microphone and the speaker. */
  interruptAudio(): void {
    this.player.pausePlayback();
    void this.interruptRecording();
  }

  /** A call takes over the microphone, the speaker and the audio session. */
  setHasCall(hasCall: boolean): void {
    this.hasCall = hasCall;
    if (hasCall) this.interruptAudio();
  }

  private isUsingAudio(): boolean {
    const { status } = this.player.state.getState();
    const phases = [...this.recorders.values()].map((recorder) => recorder.state.getState().phase);
    return (
      status === 'loading' ||
      status === 'playing' ||
      phases.some((phase) => phase !== 'idle' && phase !== 'review')
    );
  }

  private releaseIdleAudioSession(): void {
    const isUsingAudio = this.isUsingAudio();
    if (this.wasUsingAudio && !isUsingAudio && !this.hasCall)
      this.dependencies.audioPlayer.releaseAudioSession?.().catch(logBackgroundError);
    this.wasUsingAudio = isUsingAudio;
  }
}
