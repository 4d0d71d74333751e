import type { ConferenceLinkName } from '@/infrastructure/api/api.generated';

import type { PeerConnection } from '../webrtc.types';
import type { ConferenceContext } from './conference.types';

/** Leaves time for a second attempt within the 30 s for which a call reconnects. */
export const LINK_TIMEOUT_MS = 15_000;

/** One peer connection to the conference server. It fails when it stays unconnected for LINK_TIMEOUT_MS. */
export class ConferenceLink {
  readonly connection: PeerConnection;

  private descriptionDelivery: Promise<unknown> = Promise.resolve();
  private timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    private readonly context: ConferenceContext,
    private readonly linkName: ConferenceLinkName,
  ) {
    const { callMedia, iceServers, realtime, reference, onFailed } = context;
    this.connection = callMedia.createPeerConnection(iceServers);
    this.connection.addEventListener('icecandidate', ({ candidate }) => {
      if (!candidate?.candidate) return;
      const sdpMLineIndex = candidate.sdpMLineIndex ?? 0;
      const payload = { ...reference, linkName, candidate: candidate.candidate, sdpMLineIndex };
      this.descriptionDelivery.then(() => realtime.emit('conference:candidate', payload)).catch(onFailed);
    });
    this.connection.addEventListener('connectionstatechange', () => this.handleConnectionState());
    this.handleConnectionState();
  }

  get isConnected(): boolean {
    return this.connection.connectionState === 'connected';
  }

  async sendOffer(event: 'conference:join' | 'conference:publish'): Promise<void> {
    const { sdp = '' } = await this.connection.createOffer();
    const delivery = this.context.realtime.emit(event, { ...this.context.reference, sdp });
    this.descriptionDelivery = delivery;
    const [answer] = await Promise.all([
      delivery,
      this.connection.setLocalDescription({ type: 'offer', sdp }),
    ]);
    // On Android, `setRemoteDescription` on a closed connection crashes the app instead of rejecting.
    if (this.isClosed) return;
    await this.connection.setRemoteDescription({ type: 'answer', sdp: answer.sdp });
  }

  async answerOffer(offerSdp: string): Promise<void> {
    await this.connection.setRemoteDescription({ type: 'offer', sdp: offerSdp });
    const { sdp = '' } = await this.connection.createAnswer();
    await this.connection.setLocalDescription({ type: 'answer', sdp });
    await this.context.realtime.emit('conference:answer', { ...this.context.reference, sdp });
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.timeoutTimer);
    this.connection.close();
  }

  private handleConnectionState(): void {
    clearTimeout(this.timeoutTimer);
    const { connectionState } = this.connection;
    if (connectionState === 'connected') this.context.onLinkConnected(this.linkName);
    if (connectionState === 'connected' || connectionState === 'closed') return;
    const error = new Error(`conference link ${this.linkName} is ${connectionState}`);
    const timeoutMs = connectionState === 'failed' ? 0 : LINK_TIMEOUT_MS;
    this.timeoutTimer = setTimeout(() => this.context.onFailed(error, this.linkName), timeoutMs);
  }
}
