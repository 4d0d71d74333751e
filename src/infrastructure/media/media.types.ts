import type { ComponentType } from 'react';

import type { Call, IceServer } from '@/infrastructure/api/api.generated';
import type { Observable } from '@/infrastructure/observable.types';

import type { PeerConnection, Stream, Track } from './webrtc.types';

export type CameraFacing = 'user' | 'environment';
export type StopPlayback = () => void;

export interface VideoViewProps {
  stream: Stream;
  fit: 'cover' | 'contain';
  isMirrored?: boolean;
  /** True for a video that is drawn above another. */
  isFloating?: boolean;
}

export interface AudioSessionOptions {
  hasVideo: boolean;
  /** The text of the notification that Android shows for the length of the call. */
  notification: { title: string; description: string };
}

export interface AudioOutput {
  id: string;
  label: string;
  isSelected: boolean;
}

/** A phone switches between its speaker and its default route. A browser chooses among its outputs. */
export type AudioRouting =
  | { type: 'speaker'; setSpeakerOn: (isOn: boolean) => void }
  | {
      type: 'outputs';
      listOutputs: () => Promise<AudioOutput[]>;
      selectOutput: (id: string) => Promise<void>;
    };

export interface AudioSession {
  routing: AudioRouting;
  stop: () => void;
}

export interface CallAudio {
  /** Rings and vibrates for an incoming call. */
  startRingtone: () => StopPlayback;
  startRingback: () => StopPlayback;
  /** Puts the device into its call mode until the session stops. */
  startSession: (options: AudioSessionOptions) => AudioSession;
  /** Absent on phones, where WebRTC plays received audio itself. */
  playStream?: (stream: Stream) => StopPlayback;
}

/** The platform's capture devices, WebRTC implementation and audio. */
export interface CallMedia {
  openMicrophone: () => Promise<Stream>;
  openCamera: (facing: CameraFacing) => Promise<Stream>;
  canFlipCamera: boolean;
  /** Resolves to null when the user cancels. Only desktop browsers have it. */
  openScreen?: () => Promise<Stream | null>;
  /** Ends the capture of a stream from one of the `open…` functions. */
  closeCapture: (stream: Stream) => void;
  createPeerConnection: (iceServers: IceServer[]) => PeerConnection;
  /** Wraps a received track for playback. `release` frees the wrapper; the connection owns the track. */
  wrapRemoteTrack(track: Track): { stream: Stream; release: () => void };
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
  audio: CallAudio;
}

export interface LocalTracks {
  audioTrack: Track | null;
  videoTrack: Track | null;
  isScreen: boolean;
}

export interface RemoteMedia {
  isConnected: boolean;
  videoStream: Stream | null;
}

/** Carries a call's media for one connection generation. Reconnecting closes it and creates another. */
export interface MediaTransport {
  /** Keyed by participant id. */
  readonly remoteMedia: Observable<ReadonlyMap<string, RemoteMedia>>;
  setLocalTracks(tracks: LocalTracks): void;
  /** Receives from the participants who have connected, and stops receiving from those who have left. */
  updateCall(call: Call): void;
  /** Returns each audible participant's level from 0 to 1 by id, including this device's. */
  readAudioLevels(): Promise<ReadonlyMap<string, number>>;
  close(): void;
}
