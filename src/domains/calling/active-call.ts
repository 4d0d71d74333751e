import { createStore, type StoreApi } from 'zustand';

import type { Call } from '@/infrastructure/api/api.generated';
import type { VideoLayers } from '@/infrastructure/media/conference/conference.types';
import type { AudioRouting, AudioSession, StopPlayback } from '@/infrastructure/media/media.types';
import type { Observable } from '@/infrastructure/observable.types';

import { CallConnection, type CallConnectionState } from './call.connection';
import { getNextStatus } from './call.rules';
import type { CallingDependencies, CallStatus, LocalEndReason } from './calling.types';
import type { LocalMedia } from './local-media';

export const RECONNECT_TIMEOUT_MS = 30_000;

export interface ActiveCallState extends CallConnectionState {
  status: CallStatus;
  endReason: LocalEndReason | null;
  /** When this device first connected, by its own clock. */
  connectedAtMs: number | null;
  isSpeakerOn: boolean;
}

/** The call that this device is in, from joining it until its media is released. */
export class ActiveCall {
  private readonly store: StoreApi<ActiveCallState>;
  readonly state: Observable<ActiveCallState>;
  readonly callId: string;
  readonly audioRouting: AudioRouting;
  /** The tiles set this, and a conference sends each video accordingly. */
  readonly videoLayers: StoreApi<VideoLayers>;

  private readonly connection: CallConnection;
  private readonly audioSession: AudioSession;
  private stopRingback: StopPlayback | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly dependencies: CallingDependencies,
    call: Call,
    readonly localMedia: LocalMedia,
    private readonly requestLeave: () => void,
  ) {
    const hasVideo = call.meetingId !== null || localMedia.state.getState().videoSource !== 'none';
    const notification = dependencies.getNotificationText();
    this.callId = call.id;
    this.audioSession = dependencies.callMedia.audio.startSession({ hasVideo, notification });
    this.audioRouting = this.audioSession.routing;
    this.connection = new CallConnection(dependencies, call, localMedia, (reason) => this.end(reason));
    this.videoLayers = this.connection.videoLayers;
    this.store = createStore<ActiveCallState>(() => ({
      ...this.connection.state.getState(),
      status: 'connecting',
      endReason: null,
      connectedAtMs: null,
      isSpeakerOn: hasVideo,
    }));
    this.state = this.store;
  }

  start(): void {
    this.enterStatus('connecting');
    this.connection.state.subscribe((connectionState) => this.applyConnectionState(connectionState));
    this.connection.open();
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    if (this.audioRouting.type === 'speaker') this.audioRouting.setSpeakerOn(isSpeakerOn);
    this.store.setState({ isSpeakerOn });
  }

  /** Ends at once on this device, without waiting for the server. */
  hangUp(): void {
    if (this.store.getState().status !== 'ended') this.leave('completed');
  }

  /** Releases the media without telling the server. */
  end(endReason: LocalEndReason): void {
    if (this.store.getState().status === 'ended') return;
    this.enterStatus('ended', endReason);
    this.connection.close();
    this.localMedia.release();
    this.audioSession.stop();
  }

  private leave(reason: LocalEndReason): void {
    this.end(reason);
    this.requestLeave();
  }

  private applyConnectionState(connectionState: CallConnectionState): void {
    const { status } = this.store.getState();
    if (status === 'ended') return;
    const { call, remoteMedia } = connectionState;
    const hasConnectedPeer = [...remoteMedia.values()].some((media) => media.isConnected);
    const nextStatus = getNextStatus(status, call, { ...connectionState, hasConnectedPeer });
    this.store.setState(connectionState);
    if (nextStatus !== status) this.enterStatus(nextStatus);
  }

  private enterStatus(status: CallStatus, endReason: LocalEndReason | null = null): void {
    this.stopRingback?.();
    this.stopRingback = status === 'ringing' ? this.dependencies.callMedia.audio.startRingback() : undefined;

    clearTimeout(this.reconnectTimer);
    if (status === 'connecting' || status === 'reconnecting') {
      this.reconnectTimer = setTimeout(() => this.leave('connection_lost'), RECONNECT_TIMEOUT_MS);
    }

    const connectedAtMs = this.store.getState().connectedAtMs ?? (status === 'connected' ? Date.now() : null);
    this.store.setState({ status, endReason, connectedAtMs });
  }
}
