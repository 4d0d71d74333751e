import { createStore } from 'zustand';

import type { Call, CallSignal, IceServer } from '@/infrastructure/api/api.generated';

import type { CallMedia, LocalTracks, MediaTransport, RemoteMedia } from '../media.types';
import { PeerLink } from './peer.link';
import { getVideoEncoding } from './video-encoding.rules';

export interface MeshTransportOptions {
  callMedia: CallMedia;
  call: Call;
  /** This device's connection generation. */
  generation: number;
  iceServers: IceServer[];
  localTracks: LocalTracks;
  sendSignal: (signal: CallSignal) => Promise<unknown>;
}

/**
 * Connects this device directly to every other participant. Of each pair, the one with the higher generation
 * makes the offers, so two offers never cross.
 */
export class MeshTransport implements MediaTransport {
  readonly remoteMedia = createStore<ReadonlyMap<string, RemoteMedia>>(() => new Map());

  /** Keyed by the peer's generation. */
  private readonly links = new Map<number, PeerLink>();
  private call: Call;
  private localTracks: LocalTracks;

  constructor(private readonly options: MeshTransportOptions) {
    this.call = options.call;
    this.localTracks = options.localTracks;
    for (const { generation } of options.call.participants) {
      if (generation !== null) this.offerLink(generation, 1);
    }
  }

  setLocalTracks(localTracks: LocalTracks): void {
    this.localTracks = localTracks;
    this.updateOutgoingMedia();
  }

  updateCall(call: Call): void {
    this.call = call;
    for (const [generation, link] of this.links) {
      // An offer can arrive before the revision of the call that lists its sender.
      if (generation <= call.revision && this.findParticipantId(generation) === undefined) {
        link.close();
        this.links.delete(generation);
        this.updateOutgoingMedia();
      }
    }
    this.publishRemoteMedia();
  }

  handleSignal({ senderGeneration, recipientGeneration, attemptNumber, message }: CallSignal): void {
    if (recipientGeneration !== this.options.generation) return;
    if (message.type === 'offer') this.replaceLink(senderGeneration, attemptNumber);
    const link = this.links.get(senderGeneration);
    if (link?.attemptNumber === attemptNumber) link.handleMessage(message);
  }

  async readAudioLevels(): Promise<ReadonlyMap<string, number>> {
    const levelsByGeneration = new Map<number, number>();
    for (const [generation, link] of this.links) {
      const { localLevel, remoteLevel } = await link.readAudioLevels();
      levelsByGeneration.set(generation, remoteLevel).set(this.options.generation, localLevel);
    }
    return this.keyByParticipantId([...levelsByGeneration]);
  }

  close(): void {
    this.links.forEach((link) => link.close());
    this.links.clear();
    this.publishRemoteMedia();
  }

  /** Does nothing unless this device is the pair's offerer. */
  private offerLink(peerGeneration: number, attemptNumber: number): void {
    if (peerGeneration < this.options.generation) this.replaceLink(peerGeneration, attemptNumber).sendOffer();
  }

  private replaceLink(recipientGeneration: number, attemptNumber: number): PeerLink {
    const { callMedia, iceServers, generation: senderGeneration, sendSignal } = this.options;
    this.links.get(recipientGeneration)?.close();
    const link = new PeerLink({
      callMedia,
      iceServers,
      attemptNumber,
      getOutgoingMedia: () => ({
        ...this.localTracks,
        videoEncoding: getVideoEncoding(this.links.size, this.localTracks.isScreen),
      }),
      sendMessage: (message) =>
        sendSignal({ callId: this.call.id, senderGeneration, recipientGeneration, attemptNumber, message }),
      onChange: () => this.publishRemoteMedia(),
      onTimeout: () => this.offerLink(recipientGeneration, attemptNumber + 1),
    });
    this.links.set(recipientGeneration, link);
    this.updateOutgoingMedia();
    this.publishRemoteMedia();
    return link;
  }

  private updateOutgoingMedia(): void {
    this.links.forEach((link) => link.updateOutgoingMedia());
  }

  private publishRemoteMedia(): void {
    const entries = [...this.links].map(([generation, link]) => [generation, link.getRemoteMedia()] as const);
    this.remoteMedia.setState(this.keyByParticipantId(entries), true);
  }

  private keyByParticipantId<Value>(
    entries: (readonly [generation: number, value: Value])[],
  ): Map<string, Value> {
    const values = new Map<string, Value>();
    for (const [generation, value] of entries) {
      const participantId = this.findParticipantId(generation);
      if (participantId !== undefined) values.set(participantId, value);
    }
    return values;
  }

  private findParticipantId(generation: number): string | undefined {
    return this.call.participants.find((participant) => participant.generation === generation)?.id;
  }
}
