import type { IceServer, SignalMessage } from '@/infrastructure/api/api.generated';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import { SerialQueue } from '@/infrastructure/storage/serial.queue';

import type { CallMedia, LocalTracks, RemoteMedia } from '../media.types';
import type { PeerConnection, SessionDescription, Stream, Track } from '../webrtc.types';
import type { VideoEncoding } from './video-encoding.rules';

export const FIRST_ATTEMPT_TIMEOUT_MS = 10_000;
/** Longer, so that a slow network or device does not retry indefinitely. */
const RETRY_TIMEOUT_MS = 20_000;

export interface PeerLinkOptions {
  callMedia: CallMedia;
  iceServers: IceServer[];
  /** Starts at 1 and rises each time a link to the same peer is replaced. */
  attemptNumber: number;
  getOutgoingMedia: () => LocalTracks & { videoEncoding: VideoEncoding };
  sendMessage: (message: SignalMessage) => Promise<unknown>;
  onChange: () => void;
  /** Called when the link is unconnected and has made no progress for its timeout. */
  onTimeout: () => void;
}

/**
 * One peer connection of a mesh. It always negotiates one audio and one video transceiver, so turning the
 * camera on or sharing the screen only replaces a track and needs no renegotiation.
 */
export class PeerLink {
  readonly attemptNumber: number;

  private readonly connection: PeerConnection;
  private readonly negotiation = new SerialQueue();
  private readonly senderUpdates = new SerialQueue();
  private readonly cleanups: (() => void)[] = [];
  private descriptionDelivery: Promise<unknown> = Promise.resolve();
  private videoStream: Stream | null = null;
  private timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  private hasLocalDescription = false;
  private isClosed = false;

  constructor(private readonly options: PeerLinkOptions) {
    this.attemptNumber = options.attemptNumber;
    this.connection = options.callMedia.createPeerConnection(options.iceServers);
    this.connection.addEventListener('icecandidate', ({ candidate }) => {
      if (!candidate?.candidate) return;
      const sdpMLineIndex = candidate.sdpMLineIndex ?? 0;
      const message = { type: 'candidate', candidate: candidate.candidate, sdpMLineIndex } as const;
      // The server relays concurrent messages in any order, and the peer needs the description first.
      void this.descriptionDelivery.then(() => this.runOperation(() => options.sendMessage(message)));
    });
    this.connection.addEventListener('track', ({ track }) => track && this.receiveTrack(track));
    this.connection.addEventListener('connectionstatechange', () => {
      if (this.connection.connectionState !== 'failed') this.restartTimeout();
      options.onChange();
    });
    this.restartTimeout();
  }

  getRemoteMedia(): RemoteMedia {
    return { isConnected: this.connection.connectionState === 'connected', videoStream: this.videoStream };
  }

  sendOffer(): void {
    this.enqueueOperation(this.negotiation, async () => {
      this.connection.addTransceiver('audio', { direction: 'sendrecv' });
      this.connection.addTransceiver('video', { direction: 'sendrecv' });
      await this.sendDescription('offer', await this.connection.createOffer());
    });
  }

  handleMessage(message: SignalMessage): void {
    this.restartTimeout();
    this.enqueueOperation(this.negotiation, async () => {
      if (message.type === 'candidate') {
        const { candidate, sdpMLineIndex } = message;
        await this.connection.addIceCandidate({ candidate, sdpMLineIndex });
        return;
      }
      await this.connection.setRemoteDescription(message);
      if (message.type === 'offer') {
        for (const transceiver of this.connection.getTransceivers()) transceiver.direction = 'sendrecv';
        await this.sendDescription('answer', await this.connection.createAnswer());
      }
    });
  }

  updateOutgoingMedia(): void {
    if (this.hasLocalDescription) this.enqueueOperation(this.senderUpdates, () => this.applyOutgoingMedia());
  }

  async readAudioLevels(): Promise<{ localLevel: number; remoteLevel: number }> {
    const levels = { localLevel: 0, remoteLevel: 0 };
    const report = await this.connection.getStats();
    report.forEach(({ type, audioLevel }) => {
      if (audioLevel === undefined) return;
      if (type === 'media-source') levels.localLevel = audioLevel;
      if (type === 'inbound-rtp') levels.remoteLevel = audioLevel;
    });
    return levels;
  }

  close(): void {
    this.isClosed = true;
    this.restartTimeout();
    this.cleanups.forEach((cleanUp) => cleanUp());
    this.connection.close();
  }

  private async sendDescription(
    type: SessionDescription['type'],
    { sdp = '' }: { sdp?: string },
  ): Promise<void> {
    this.descriptionDelivery = this.runOperation(() => this.options.sendMessage({ type, sdp }));
    await this.connection.setLocalDescription({ type, sdp });
    this.hasLocalDescription = true;
    this.updateOutgoingMedia();
  }

  private async applyOutgoingMedia(): Promise<void> {
    const [audio, video] = this.connection.getTransceivers();
    if (audio === undefined || video === undefined) return;
    const { audioTrack, videoTrack, videoEncoding } = this.options.getOutgoingMedia();
    await Promise.all([audio.sender.replaceTrack(audioTrack), video.sender.replaceTrack(videoTrack)]);
    const parameters = video.sender.getParameters();
    parameters.encodings.forEach((encoding) => Object.assign(encoding, videoEncoding));
    await video.sender.setParameters(parameters);
  }

  private receiveTrack(track: Track): void {
    const { callMedia, onChange } = this.options;
    const { stream, release } = callMedia.wrapRemoteTrack(track);
    if (track.kind === 'video') this.videoStream = stream;
    else if (callMedia.audio.playStream) this.cleanups.push(callMedia.audio.playStream(stream));
    this.cleanups.push(release);
    onChange();
  }

  private restartTimeout(): void {
    clearTimeout(this.timeoutTimer);
    if (this.isClosed || this.getRemoteMedia().isConnected) return;
    const timeoutMs = this.attemptNumber === 1 ? FIRST_ATTEMPT_TIMEOUT_MS : RETRY_TIMEOUT_MS;
    this.timeoutTimer = setTimeout(this.options.onTimeout, timeoutMs);
  }

  private enqueueOperation(queue: SerialQueue, operation: () => Promise<unknown>): void {
    void queue.enqueue(() => this.runOperation(operation));
  }

  /** A failure is only logged, because a link that does not connect times out and is replaced. */
  private async runOperation(operation: () => Promise<unknown>): Promise<void> {
    try {
      if (!this.isClosed) await operation();
    } catch (error) {
      if (!this.isClosed) logBackgroundError(error);
    }
  }
}
