import type { AudioPlayer } from '@/infrastructure/audio/audio.types';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';

import { VoicePlayer } from './voice.player';
import { type RecorderDependencies, VoiceRecorder } from './voice.recorder';

/** A session's player and recorders, which outlive the screens that show them. */
export class VoiceClient {
  private readonly recorders = new Map<string, VoiceRecorder>();

  readonly player: VoicePlayer;

  constructor(private readonly dependencies: RecorderDependencies & { audioPlayer: AudioPlayer }) {
    this.player = new VoicePlayer(dependencies.audioPlayer);
  }

  getRecorder(conversationId: string): VoiceRecorder {
    let recorder = this.recorders.get(conversationId);
    if (recorder === undefined) {
      recorder = new VoiceRecorder(conversationId, this.dependencies);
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
}
