import { createStore } from 'zustand';

import type { Call, CallSignal } from '@/infrastructure/api/api.generated';

import { ConferenceTransport, type ConferenceTransportOptions } from './conference/conference.transport';
import type { LocalTracks, MediaTransport, RemoteMedia } from './media.types';
import { MeshTransport } from './mesh/mesh.transport';

/** How long a connected conference waits for the peers of the mesh. */
export const HANDOVER_TIMEOUT_MS = 5000;

/**
 * Uses the transport that the call names. When a mesh call becomes a conference, the mesh keeps carrying it
 * until its peers are connected to the conference too, so nobody hears a gap.
 */
export class SwitchingTransport implements MediaTransport {
  readonly remoteMedia = createStore<ReadonlyMap<string, RemoteMedia>>(() => new Map());

  private mesh: MeshTransport | null = null;
  private conference: ConferenceTransport | null = null;
  private localTracks: LocalTracks;
  private handoverTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: ConferenceTransportOptions) {
    this.localTracks = options.localTracks;
    if (options.call.transport === 'conference') {
      this.openConference(options.call);
      return;
    }
    this.mesh = new MeshTransport({
      ...options,
      sendSignal: (signal) => options.realtime.emit('call:signal', signal),
    });
    this.mesh.remoteMedia.subscribe(() => this.publishRemoteMedia());
  }

  /** True while only the conference can carry the call and it is not connected. `remoteMedia` notifies of a change. */
  get isAwaitingConference(): boolean {
    return this.mesh === null && this.conference?.isConnected === false;
  }

  setLocalTracks(localTracks: LocalTracks): void {
    this.localTracks = localTracks;
    this.mesh?.setLocalTracks(localTracks);
    this.conference?.setLocalTracks(localTracks);
  }

  updateCall(call: Call): void {
    this.mesh?.updateCall(call);
    this.conference?.updateCall(call);
    if (call.transport === 'conference' && this.conference === null) this.openConference(call);
  }

  handleSignal(signal: CallSignal): void {
    this.mesh?.handleSignal(signal);
  }

  async readAudioLevels(): Promise<ReadonlyMap<string, number>> {
    return (this.mesh ?? this.conference)?.readAudioLevels() ?? new Map();
  }

  close(): void {
    this.conference?.close();
    this.closeMesh();
  }

  private openConference(call: Call): void {
    const conference = new ConferenceTransport({ ...this.options, call, localTracks: this.localTracks });
    this.conference = conference;
    conference.remoteMedia.subscribe((conferenceMedia) => {
      if (conference.isConnected) this.continueHandover(conferenceMedia);
      this.publishRemoteMedia();
    });
  }

  private continueHandover(conferenceMedia: ReadonlyMap<string, RemoteMedia>): void {
    if (this.mesh === null) return;
    const isPeerMissing = [...this.mesh.remoteMedia.getState()].some(
      ([id, { isConnected }]) => isConnected && !conferenceMedia.get(id)?.isConnected,
    );
    if (isPeerMissing) this.handoverTimer ??= setTimeout(() => this.closeMesh(), HANDOVER_TIMEOUT_MS);
    else this.closeMesh();
  }

  private closeMesh(): void {
    const { mesh } = this;
    clearTimeout(this.handoverTimer);
    // Cleared first, so that the notification from `close` publishes the conference's media.
    this.mesh = null;
    mesh?.close();
  }

  private publishRemoteMedia(): void {
    this.remoteMedia.setState((this.mesh ?? this.conference)?.remoteMedia.getState() ?? new Map(), true);
  }
}
