/** The part of WebRTC that calls use. A browser's classes and react-native-webrtc's both satisfy it. */

export interface Track {
  readonly kind: string;
  enabled: boolean;
  stop(): void;
  addEventListener(type: 'ended', listener: () => void): void;
}

/** In this app a stream holds exactly one track. */
export interface Stream {
  getTracks(): Track[];
}

interface SendParameters {
  encodings: { active?: boolean; maxBitrate?: number | null; scaleResolutionDownBy?: number | null }[];
  degradationPreference?: string | null;
}

interface TransceiverOptions {
  direction: 'sendrecv' | 'sendonly';
  sendEncodings?: { rid: string; active: boolean; maxBitrate: number; scaleResolutionDownBy: number }[];
}

export interface Transceiver {
  direction: string;
  readonly sender: {
    replaceTrack(track: Track | null): Promise<void>;
    getParameters(): SendParameters;
    setParameters(parameters: SendParameters): Promise<void>;
  };
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

interface IceCandidate {
  candidate: string;
  sdpMLineIndex?: number | null;
}

export interface PeerConnectionEvents {
  connectionstatechange: unknown;
  icecandidate: { candidate: IceCandidate | null };
  track: { track: Track | null; transceiver: { mid: string | null } };
}

interface StatsReport {
  forEach(callback: (stats: { type: string; audioLevel?: number }) => void): void;
}

export interface PeerConnection {
  readonly connectionState: string;
  addTransceiver(kind: 'audio' | 'video', options: TransceiverOptions): Transceiver;
  getTransceivers(): Transceiver[];
  createOffer(): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  getStats(): Promise<StatsReport>;
  addEventListener<Type extends keyof PeerConnectionEvents>(
    type: Type,
    listener: (event: PeerConnectionEvents[Type]) => void,
  ): void;
  close(): void;
}
