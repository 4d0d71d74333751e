import { clamp } from 'es-toolkit';
import { createStore } from 'zustand';

import type { OutgoingFile } from '@/domains/messaging/attachments/attachment.rules';
import type { Recording } from '@/infrastructure/audio/audio.types';
import type { AppDependencies } from '@/infrastructure/dependencies/dependencies.types';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Observable } from '@/infrastructure/observable.types';
import type { DeviceCache } from '@/infrastructure/storage/device.cache';

import { convertDecibelsToLevel, createWaveform } from '../rules/waveform.rules';

export const MAX_DURATION_MS = 10 * 60 * 1000;
const MIN_DURATION_MS = 500;
const SAMPLE_INTERVAL_MS = 100;

type RecorderNotice = 'hint' | 'denied' | 'limit' | 'interruption' | 'recordingFailed' | 'sendingFailed';

/** A finished recording that has not been sent. */
export interface VoiceDraft {
  uri: string;
  durationMs: number;
  waveform: number[];
}

interface RecorderState {
  /** `processing` covers finishing the file, converting it and handing it to the outbox. */
  phase: 'idle' | 'starting' | 'recording' | 'processing' | 'review';
  /** The recording continues without the button being held. */
  isLocked: boolean;
  durationMs: number;
  levels: number[];
  draft: VoiceDraft | null;
  notice: RecorderNotice | null;
}

export type SendVoiceNote = (file: OutgoingFile) => Promise<unknown>;

export interface RecorderDependencies extends Pick<AppDependencies, 'audioRecorder' | 'permissions'> {
  cache: DeviceCache;
}

const IDLE_STATE: RecorderState = {
  phase: 'idle',
  isLocked: false,
  durationMs: 0,
  levels: [],
  draft: null,
  notice: null,
};

/** Records one conversation's voice note. Only `discardRecording` and a successful send delete audio. */
export class VoiceRecorder {
  private readonly store = createStore<RecorderState>(() => IDLE_STATE);
  private readonly draftKey: string;
  private recording: Recording | null = null;
  private sampleTimer?: ReturnType<typeof setInterval>;
  private isStartCancelled = false;

  readonly state: Observable<RecorderState> = this.store;

  constructor(
    conversationId: string,
    private readonly dependencies: RecorderDependencies,
  ) {
    this.draftKey = `voice-draft:${conversationId}`;
  }

  /** Offers the recording that was unsent when the app last ended, if its file still exists. */
  async restoreDraft(): Promise<void> {
    const { cache, audioRecorder } = this.dependencies;
    const draft = await cache.get<VoiceDraft>(this.draftKey);
    if (draft !== null && this.phase === 'idle' && audioRecorder.hasRecording(draft.uri)) {
      this.store.setState({ phase: 'review', draft });
    }
  }

  async startRecording({ isLocked }: Pick<RecorderState, 'isLocked'>): Promise<void> {
    if (this.phase !== 'idle') return;
    const { permissions, audioRecorder } = this.dependencies;
    this.isStartCancelled = false;
    this.store.setState({ ...IDLE_STATE, phase: 'starting', isLocked });
    try {
      if (!(await permissions.requestPermission('microphone'))) return this.resetState('denied');
      // The user lifts the finger to answer the permission prompt.
      if (this.isStartCancelled) return this.resetState('hint');
      this.recording = await audioRecorder.startRecording();
    } catch (error) {
      logBackgroundError(error);
      return this.resetState('recordingFailed');
    }
    this.store.setState({ phase: 'recording' });
    this.sampleTimer = setInterval(() => this.sampleProgress(), SAMPLE_INTERVAL_MS);
    if (this.isStartCancelled) await this.stopRecording();
  }

  lockRecording(): void {
    if (this.phase !== 'idle') this.store.setState({ isLocked: true });
  }

  /** Releases the microphone and keeps the recording for review. */
  async stopRecording(notice: RecorderNotice | null = null): Promise<void> {
    const draft = await this.finishRecording();
    if (draft !== null) this.store.setState({ phase: 'review', notice });
  }

  /** Sends the running recording or the one under review. After a failure it is under review. */
  async sendRecording(sendVoiceNote: SendVoiceNote): Promise<void> {
    const draft = this.phase === 'review' ? this.store.getState().draft : await this.finishRecording();
    if (draft === null) return;
    this.store.setState({ phase: 'processing', notice: null });
    try {
      const file = await this.dependencies.audioRecorder.exportRecording(draft.uri);
      await sendVoiceNote({
        ...draft,
        ...file,
        kind: 'voice',
        fileName: 'voice-message.m4a',
        mime: 'audio/mp4',
      });
    } catch (error) {
      logBackgroundError(error);
      return this.store.setState({ phase: 'review', notice: 'sendingFailed' });
    }
    this.deleteDraft(draft.uri);
  }

  async discardRecording(notice: RecorderNotice | null = null): Promise<void> {
    const draft = this.phase === 'review' ? this.store.getState().draft : await this.finishRecording();
    if (draft !== null) this.deleteDraft(draft.uri, notice);
  }

  dismissNotice(): void {
    this.store.setState({ notice: null });
  }

  private get phase(): RecorderState['phase'] {
    return this.store.getState().phase;
  }

  private sampleProgress(): void {
    if (this.recording === null) return;
    const { durationMs, levelDb, isInterrupted } = this.recording.getProgress();
    this.store.setState(({ levels }) => ({ levels: [...levels, convertDecibelsToLevel(levelDb)] }));
    this.advanceDuration(durationMs);
    if (isInterrupted) void this.stopRecording('interruption');
    else if (durationMs >= MAX_DURATION_MS) void this.stopRecording('limit');
  }

  /** A recorder that the system has stopped reports 0, so the duration never decreases. */
  private advanceDuration(reportedMs: number): void {
    this.store.setState(({ durationMs }) => ({
      durationMs: clamp(Math.round(reportedMs), durationMs, MAX_DURATION_MS),
    }));
  }

  /** Ends the running recording and stores it. Resolves with null if there is none or it is too short. */
  private async finishRecording(): Promise<VoiceDraft | null> {
    const { recording } = this;
    if (this.phase === 'starting') this.isStartCancelled = true;
    if (recording === null) return null;
    this.recording = null;
    clearInterval(this.sampleTimer);
    this.advanceDuration(recording.getProgress().durationMs);
    this.store.setState({ phase: 'processing' });
    try {
      return this.saveDraft(await recording.stop());
    } catch (error) {
      logBackgroundError(error);
      this.resetState('recordingFailed');
      return null;
    }
  }

  private saveDraft(uri: string): VoiceDraft | null {
    const { durationMs, levels } = this.store.getState();
    if (durationMs < MIN_DURATION_MS) {
      this.deleteDraft(uri, 'hint');
      return null;
    }
    const draft = { uri, durationMs, waveform: createWaveform(levels) };
    this.dependencies.cache.set(this.draftKey, draft).catch(logBackgroundError);
    this.store.setState({ draft });
    return draft;
  }

  private deleteDraft(uri: string, notice: RecorderNotice | null = null): void {
    this.resetState(notice);
    this.dependencies.cache.remove(this.draftKey).catch(logBackgroundError);
    this.dependencies.audioRecorder.deleteRecording(uri);
  }

  private resetState(notice: RecorderNotice | null): void {
    this.store.setState({ ...IDLE_STATE, notice });
  }
}
