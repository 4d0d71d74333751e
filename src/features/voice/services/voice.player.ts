import { createStore } from 'zustand';

import type { AudioPlayer, Playback } from '@/infrastructure/audio/audio.types';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Observable } from '@/infrastructure/observable.types';

const NEXT_RATES = { 1: 1.5, 1.5: 2, 2: 1 } as const;

export interface VoiceNote {
  id: string;
  /** Undefined until the note has been sent. */
  messageId?: string;
  /** Resolves with a local file or a new signed link. */
  getUri: () => Promise<string>;
}

interface PlayerState {
  /** The note that `status` describes. Every other note is paused. */
  noteId: string | null;
  status: 'paused' | 'loading' | 'playing' | 'failed';
  positionsMs: Record<string, number>;
  rate: keyof typeof NEXT_RATES;
}

export type PlayerStatus = PlayerState['status'];

/** Plays one voice note at a time, and remembers where each was paused. */
export class VoicePlayer {
  private readonly store = createStore<PlayerState>(() => ({
    noteId: null,
    status: 'paused',
    positionsMs: {},
    rate: 1,
  }));
  private playback: Playback | null = null;
  private messageId: VoiceNote['messageId'];
  /** Increases with every stop, so that a link which arrives afterwards starts nothing. */
  private generation = 0;

  readonly state: Observable<PlayerState> = this.store;

  constructor(private readonly audioPlayer: AudioPlayer) {}

  playNote(note: VoiceNote): Promise<void> {
    this.messageId = note.messageId;
    return this.startPlayback(note, { canRetry: true });
  }

  pausePlayback(): void {
    this.stopPlayback('paused');
  }

  pauseMessage(messageId: string): void {
    if (messageId === this.messageId) this.pausePlayback();
  }

  seekNote(noteId: string, positionMs: number): void {
    this.setPosition(noteId, positionMs);
    if (noteId === this.store.getState().noteId) this.playback?.seekTo(positionMs);
  }

  cycleRate(): void {
    const rate = NEXT_RATES[this.store.getState().rate];
    this.store.setState({ rate });
    this.playback?.setRate(rate);
  }

  private async startPlayback(note: VoiceNote, { canRetry }: { canRetry: boolean }): Promise<void> {
    this.stopPlayback('loading');
    this.store.setState({ noteId: note.id });
    const { generation } = this;
    try {
      const uri = await note.getUri();
      if (generation !== this.generation) return;
      const { positionsMs, rate } = this.store.getState();
      this.playback = this.audioPlayer.startPlayback({
        uri,
        positionMs: positionsMs[note.id] ?? 0,
        rate,
        onProgress: (positionMs) => {
          this.store.setState({ status: 'playing' });
          this.setPosition(note.id, positionMs);
        },
        onEnd: (reason) => {
          if (reason === 'finished') this.setPosition(note.id, 0);
          // A player does not report the HTTP status, so any failure may be an expired link.
          if (reason === 'failed' && canRetry) void this.startPlayback(note, { canRetry: false });
          else this.stopPlayback(reason === 'failed' ? 'failed' : 'paused');
        },
      });
    } catch (error) {
      logBackgroundError(error);
      if (generation === this.generation) this.stopPlayback('failed');
    }
  }

  private stopPlayback(status: PlayerStatus): void {
    this.generation += 1;
    this.playback?.stop();
    this.playback = null;
    this.store.setState({ status });
  }

  private setPosition(noteId: string, positionMs: number): void {
    this.store.setState(({ positionsMs }) => ({ positionsMs: { ...positionsMs, [noteId]: positionMs } }));
  }
}
