import { createStore, type StoreApi } from 'zustand';

import { hasErrorCode } from '@/infrastructure/api/api.errors';
import type {
  Call,
  CallMediaState,
  ClientEvents,
  ConferenceLinkName,
} from '@/infrastructure/api/api.generated';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { VideoLayers } from '@/infrastructure/media/conference/conference.types';
import type { RemoteMedia } from '@/infrastructure/media/media.types';
import { SwitchingTransport } from '@/infrastructure/media/switching.transport';
import type { Observable, Unsubscribe } from '@/infrastructure/observable.types';
import { SerialQueue } from '@/infrastructure/storage/serial.queue';

import { findEndReason, findLoudestId, findParticipant, getJoinedParticipants } from './call.rules';
import type { CallingDependencies, LocalEndReason } from './calling.types';
import type { LocalMedia, LocalMediaState } from './local-media';
import { VideoFallback } from './video-fallback';

export const HEARTBEAT_INTERVAL_MS = 5000;
const AUDIO_LEVEL_INTERVAL_MS = 500;

export interface CallConnectionState {
  call: Call;
  /** True while the server knows this device's socket and connection generation. */
  isSignallingConnected: boolean;
  /** True while the call needs the conference server and this device has no media connection to it. */
  isAwaitingConference: boolean;
  remoteMedia: ReadonlyMap<string, RemoteMedia>;
  /** The participant who spoke last. */
  activeSpeakerId: string | null;
}

/** Keeps this device connected to one call: its lease on the server, and a media transport to the others. */
export class CallConnection {
  private readonly store: StoreApi<CallConnectionState>;
  readonly state: Observable<CallConnectionState>;
  readonly videoLayers = createStore<VideoLayers>(() => ({}));

  private readonly callId: string;
  private readonly mediaReports = new SerialQueue();
  private readonly videoFallback: VideoFallback;
  private subscriptions: Unsubscribe[] = [];
  private timers: ReturnType<typeof setInterval>[] = [];
  private transport: SwitchingTransport | null = null;
  /** Null from the loss of the signalling until the server grants the next generation. */
  private generation: number | null = null;
  private isConnecting = false;
  private isClosed = false;

  constructor(
    private readonly dependencies: CallingDependencies,
    call: Call,
    private readonly localMedia: LocalMedia,
    private readonly onEnded: (reason: LocalEndReason) => void,
  ) {
    this.callId = call.id;
    this.videoFallback = new VideoFallback(localMedia);
    this.store = createStore<CallConnectionState>(() => ({
      call,
      isSignallingConnected: false,
      isAwaitingConference: false,
      remoteMedia: new Map(),
      activeSpeakerId: null,
    }));
    this.state = this.store;
  }

  open(): void {
    const { realtime } = this.dependencies;
    this.subscriptions = [
      realtime.subscribe('call:updated', (call) => this.applyCall(call)),
      realtime.subscribe('call:ended', (call) => this.applyCall(call)),
      realtime.subscribe('call:signal', (signal) => {
        if (signal.callId === this.callId) this.transport?.handleSignal(signal);
      }),
      realtime.status.subscribe(() => {
        // The device may be on another network now.
        this.videoFallback.resetFailureCount('subscriber');
        this.setGeneration(null);
        this.renewConnection();
      }),
      this.localMedia.state.subscribe((state, previous) => this.handleMediaChange(state, previous)),
    ];
    this.timers = [
      setInterval(() => this.renewConnection(), HEARTBEAT_INTERVAL_MS),
      setInterval(() => void this.updateActiveSpeaker().catch(logBackgroundError), AUDIO_LEVEL_INTERVAL_MS),
    ];
    this.applyCall(this.store.getState().call);
    this.renewConnection();
  }

  close(): void {
    this.isClosed = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.timers.forEach((timer) => clearInterval(timer));
    this.transport?.close();
  }

  /** Renews the lease, or connects when there is no current generation. */
  private renewConnection(): void {
    const { realtime } = this.dependencies;
    if (this.isClosed || this.isConnecting || realtime.status.getState() !== 'connected') return;
    this.handleRequestFailure(this.generation === null ? this.connect() : this.sendHeartbeat());
  }

  /** Fetches the call after a lost event, which could otherwise leave media flowing to someone who has left. */
  private async sendHeartbeat(): Promise<void> {
    const { revision } = await this.dependencies.realtime.emit('call:heartbeat', { callId: this.callId });
    if (revision > this.store.getState().call.revision) this.applyCall(await this.fetchCall());
  }

  private fetchCall(): Promise<Call> {
    return this.dependencies.api.get('/calls/{id}', { path: { id: this.callId } });
  }

  private async connect(): Promise<void> {
    const { realtime, callMedia } = this.dependencies;
    const report = this.createMediaReport();
    this.isConnecting = true;
    const { call, generation, iceServers, isVideoRefused } = await realtime
      .emit('call:connect', report)
      .finally(() => {
        this.isConnecting = false;
      });
    this.applyCall(call);
    if (this.isClosed) return;

    this.transport?.close();
    if (isVideoRefused) this.localMedia.refuseVideo();
    const transport = new SwitchingTransport({
      callMedia,
      realtime,
      call: this.store.getState().call,
      generation,
      iceServers,
      localTracks: this.localMedia.getTracks(),
      videoLayers: this.videoLayers,
      canReceiveVideo: this.videoFallback.canReceiveVideo,
      onLinkConnected: (linkName) => this.videoFallback.resetFailureCount(linkName),
      onFailed: (error, linkName) => this.handleTransportFailure(error, linkName),
    });
    this.transport = transport;
    transport.remoteMedia.subscribe(() => this.applyTransportState(transport));
    this.applyTransportState(transport);
    this.setGeneration(generation);
    this.reportMediaChange(report.media);
  }

  private applyTransportState({ remoteMedia, isAwaitingConference }: SwitchingTransport): void {
    this.store.setState({ remoteMedia: remoteMedia.getState(), isAwaitingConference });
  }

  /** The next heartbeat connects again, which spreads out the devices of a conference that failed together. */
  private handleTransportFailure(error: unknown, linkName?: ConferenceLinkName): void {
    this.setGeneration(null);
    if (linkName !== undefined) this.videoFallback.recordFailure(linkName);
    logBackgroundError(error);
  }

  /** After any failure the server's view of this device is unknown, so the next heartbeat connects again. */
  private handleRequestFailure(request: Promise<unknown>): void {
    request.catch((error: unknown) => {
      if (this.isClosed) return;
      this.setGeneration(null);
      if (hasErrorCode(error, 'not_found')) this.fetchEndReason().catch(logBackgroundError);
      else logBackgroundError(error);
    });
  }

  /** The server no longer has this device in the call, and the event that said why was lost. */
  private async fetchEndReason(): Promise<void> {
    this.onEnded(findEndReason(await this.fetchCall(), this.dependencies.userId) ?? 'moved');
  }

  private applyCall(call: Call): void {
    const appliedRevision = this.store.getState().call.revision;
    if (this.isClosed || call.id !== this.callId || call.revision < appliedRevision) return;
    const endReason = findEndReason(call, this.dependencies.userId);
    if (endReason !== null || this.hasMoved(call)) {
      this.onEnded(endReason ?? 'moved');
      return;
    }
    this.store.setState({ call });
    this.transport?.updateCall(call);
    const hostMuteRevision = findParticipant(call, this.dependencies.userId)?.hostMuteRevision ?? 0;
    if (hostMuteRevision > appliedRevision) this.localMedia.setMicrophoneOn(false, 'mutedByHost');
  }

  private hasMoved(call: Call): boolean {
    return (
      this.generation !== null &&
      findParticipant(call, this.dependencies.userId)?.generation !== this.generation
    );
  }

  private setGeneration(generation: number | null): void {
    this.generation = generation;
    this.store.setState({ isSignallingConnected: generation !== null });
  }

  private createMediaReport(): ClientEvents['call:media']['payload'] {
    const { isMicrophoneOn, videoSource } = this.localMedia.state.getState();
    const appliedRevision = this.store.getState().call.revision;
    return { callId: this.callId, media: { isMicrophoneOn, videoSource }, appliedRevision };
  }

  private handleMediaChange(state: LocalMediaState, previous: LocalMediaState): void {
    if (state.videoStream !== previous.videoStream || state.microphoneStream !== previous.microphoneStream) {
      this.transport?.setLocalTracks(this.localMedia.getTracks());
    }
    this.reportMediaChange(previous);
  }

  /** Reports go one at a time, because the server applies concurrent ones in any order. */
  private reportMediaChange(previous: CallMediaState): void {
    const report = this.createMediaReport();
    const { media } = report;
    const isChanged =
      media.isMicrophoneOn !== previous.isMicrophoneOn || media.videoSource !== previous.videoSource;
    if (!isChanged || this.generation === null) return;
    this.handleRequestFailure(
      this.mediaReports.enqueue(async () => {
        const result = await this.dependencies.realtime.emit('call:media', report);
        if (result.isVideoRefused) this.localMedia.refuseVideo();
      }),
    );
  }

  private async updateActiveSpeaker(): Promise<void> {
    if (this.transport === null || getJoinedParticipants(this.store.getState().call).length <= 2) return;
    const activeSpeakerId = findLoudestId(await this.transport.readAudioLevels());
    if (activeSpeakerId !== null && activeSpeakerId !== this.store.getState().activeSpeakerId) {
      this.store.setState({ activeSpeakerId });
    }
  }
}
