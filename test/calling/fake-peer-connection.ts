import { EventEmitter } from 'node:events';

import type {
  PeerConnection,
  PeerConnectionEvents,
  SessionDescription,
  Track,
} from '@/infrastructure/media/webrtc.types';

export class FakeTrack extends EventEmitter implements Track {
  enabled = true;
  readonly stop = jest.fn();

  constructor(readonly kind: string) {
    super();
  }

  addEventListener(type: 'ended', listener: () => void) {
    this.on(type, listener);
  }
}

class FakeSender {
  track: Track | null = null;
  parameters = { encodings: [{}] };

  async replaceTrack(track: Track | null) {
    this.track = track;
  }

  getParameters() {
    return { encodings: [{}] };
  }

  async setParameters(parameters: { encodings: object[] }) {
    this.parameters = parameters;
  }
}

/** Connects as soon as it has a remote description. */
export class FakePeerConnection extends EventEmitter implements PeerConnection {
  connectionState = 'new';
  remoteAudioLevel = 0;
  readonly addIceCandidate = jest.fn(async () => undefined);
  readonly setLocalDescription = jest.fn(async () => undefined);
  private readonly transceivers: { direction: string; sender: FakeSender }[] = [];

  addEventListener<Type extends keyof PeerConnectionEvents>(
    type: Type,
    listener: (event: PeerConnectionEvents[Type]) => void,
  ) {
    this.on(type, listener);
  }

  addTransceiver(_kind: string, { direction }: { direction: string }) {
    const transceiver = { direction, sender: new FakeSender() };
    this.transceivers.push(transceiver);
    return transceiver;
  }

  getTransceivers() {
    return this.transceivers;
  }

  getSentTracks() {
    return this.transceivers.map(({ direction, sender }) =>
      direction.startsWith('send') ? sender.track : null,
    );
  }

  async createOffer() {
    return { sdp: 'offer-sdp' };
  }

  async createAnswer() {
    return { sdp: 'answer-sdp' };
  }

  async setRemoteDescription({ type }: SessionDescription) {
    for (const kind of ['audio', 'video']) {
      if (type === 'offer') this.addTransceiver(kind, { direction: 'recvonly' });
      this.emit('track', { track: new FakeTrack(kind), transceiver: { mid: kind } });
    }
    this.setConnectionState('connected');
  }

  async getStats() {
    return [{ type: 'inbound-rtp', audioLevel: this.remoteAudioLevel }];
  }

  setConnectionState(connectionState: string) {
    this.connectionState = connectionState;
    this.emit('connectionstatechange');
  }

  close() {
    this.connectionState = 'closed';
  }
}
