import type { IceServer, SignalMessage } from '@/infrastructure/api/api.generated';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import { SerialQueue } from '@/infrastructure/storage/serial.queue';

import type { CallMedia, LocalTracks, RemoteMedia } from '../media.types';
import type { PeerConnection, SessionDescription, Stream, Track } from '../webrtc.types';
import type { VideoEncoding } from './video-encoding.rules';

export const FIRST_ATTEMPT_TIMEOUT_MS = 10_000;
/** Longer, so that a slow network or device does not start over for ever. */
const RETRY_TIMEOUT_MS = 20_000;

export interface PeerLinkOptions {
  callMedia: CallMedia;
  iceServers: IceServer[];
  /** Starts at 1 and rises each time a link to the same peer is replaced. */
  attemptNumber: number;
  getOutgoingMedia: () => LocalTracks & { videoEncoding: VideoEncoding };
  sendMessage: (message: SignalMessage) => Promise<unknown>;
  onChange: () => void;
  /** Called when the link has stayed unconnected for its timeout. */
  onTimeout: () => void;
}

/**
 * One peer connection of a mesh. It always negotiates one audio and one video transceiver, so turning the
 * camera on or sharing the screen only replaces a track and needs no renegotiation.
 */
export class PeerLink {
  readonly attemptNumber: number;

  private readonly connection: PeerConnection;
  private readonly operations = new SerialQueue();
  /** The server relays concurrent messages in any order, so each waits for the previous acknowledgement. */
  private readonly outgoingMessages = new SerialQueue();
  private readonly cleanups: (() => void)[] = [];
  private videoStream: Stream | null = null;
  private timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(private readonly options: PeerLinkOptions) {
    this.attemptNumber = options.attemptNumber;
    this.connection = options.callMedia.createPeerConnection(options.iceServers);
    this.connection.addEventListener('icecandidate', ({ candidate }) => {
      if (!candidate?.candidate) return;
      const sdpMLineIndex = candidate.sdpMLineIndex ?? 0;
      this.sendMessage({ type: 'candidate', candidate: candidate.candidate, sdpMLineIndex });
    });
    this.connection.addEventListener('track', ({ track }) => track && this.receiveTrack(track));
    this.connection.addEventListener('connectionstatechange', () => {
      this.updateTimeout();
      options.onChange();
    });
    this.updateTimeout();
  }

  getRemoteMedia(): RemoteMedia {
    return { isConnected: this.connection.connectionState === 'connected', videoStream: this.videoStream };
  }

  sendOffer(): void {
    this.enqueue(this.operations, async () => {
      this.connection.addTransceiver('audio', { direction: 'sendrecv' });
      this.connection.addTransceiver('video', { direction: 'sendrecv' });
      await this.sendDescription('offer', await this.connection.createOffer());
    });
  }

  handleMessage(message: SignalMessage): void {
    this.enqueue(this.operations, async () => {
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
    this.enqueue(this.operations, () => this.applyOutgoingMedia());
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
    this.updateTimeout();
    this.cleanups.forEach((cleanUp) => cleanUp());
    this.connection.close();
  }

  private async sendDescription(
    type: SessionDescription['type'],
    { sdp = '' }: { sdp?: string },
  ): Promise<void> {
    // Sent first, because setting it starts the candidates, which the peer can add only after it.
    this.sendMessage({ type, sdp });
    await this.connection.setLocalDescription({ type, sdp });
    await this.applyOutgoingMedia();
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

  private updateTimeout(): void {
    if (this.isClosed || this.getRemoteMedia().isConnected) {
      clearTimeout(this.timeoutTimer);
      this.timeoutTimer = undefined;
    } else {
      const timeoutMs = this.attemptNumber === 1 ? FIRST_ATTEMPT_TIMEOUT_MS : RETRY_TIMEOUT_MS;
      this.timeoutTimer ??= setTimeout(this.options.onTimeout, timeoutMs);
    }
  }

  private sendMessage(message: SignalMessage): void {
    this.enqueue(this.outgoingMessages, () => this.options.sendMessage(message));
  }

  /** A failed negotiation is only logged, because the link then times out and is replaced. */
  private enqueue(queue: SerialQueue, operation: () => Promise<unknown>): void {
    queue
      .enqueue(async () => {
        if (!this.isClosed) await operation();
      })
      .catch((error: unknown) => {
        if (!this.isClosed) logBackgroundError(error);
      });
  }
}
