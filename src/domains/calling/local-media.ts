import { createStore, type StoreApi } from 'zustand';

import type { CallMediaState } from '@/infrastructure/api/api.generated';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { CameraFacing, LocalTracks } from '@/infrastructure/media/media.types';
import type { Stream } from '@/infrastructure/media/webrtc.types';
import type { Observable } from '@/infrastructure/observable.types';
import { SerialQueue } from '@/infrastructure/storage/serial.queue';

import type { CallingDependencies } from './calling.types';

type VideoSource = CallMediaState['videoSource'];

/** Explains why the microphone or the video is off when the user did not turn it off. */
export type MediaNotice =
  | 'cameraDenied'
  | 'cameraUnavailable'
  | 'screenUnavailable'
  | 'mutedByHost'
  | 'videoLimitReached'
  | 'videoNotSent'
  | 'videoNotReceived';

export interface LocalMediaState extends CallMediaState {
  microphoneStream: Stream;
  videoStream: Stream | null;
  cameraFacing: CameraFacing;
  notice: MediaNotice | null;
  /** The video that the user asked for while the conference had no free tile. */
  refusedVideoSource: VideoSource;
}

/** What this device captures during one call: the microphone, and the camera or the screen. */
export class LocalMedia {
  private readonly store: StoreApi<LocalMediaState>;
  readonly state: Observable<LocalMediaState>;

  /** Captures open one at a time, so that fast taps cannot leave one running. */
  private readonly operations = new SerialQueue();
  private sourceBeforeSharing: VideoSource = 'none';
  private isReleased = false;

  constructor(
    private readonly dependencies: Pick<CallingDependencies, 'callMedia' | 'permissions'>,
    microphoneStream: Stream,
  ) {
    this.store = createStore<LocalMediaState>(() => ({
      microphoneStream,
      isMicrophoneOn: true,
      videoSource: 'none',
      videoStream: null,
      cameraFacing: 'user',
      notice: null,
      refusedVideoSource: 'none',
    }));
    this.state = this.store;
    this.watchMicrophone(microphoneStream);
  }

  getTracks(): LocalTracks {
    const { microphoneStream, videoStream, videoSource } = this.store.getState();
    return {
      audioTrack: microphoneStream.getTracks()[0] ?? null,
      videoTrack: videoStream?.getTracks()[0] ?? null,
      isScreen: videoSource === 'screen',
    };
  }

  setMicrophoneOn(isMicrophoneOn: boolean, notice: MediaNotice | null = null): void {
    for (const track of this.store.getState().microphoneStream.getTracks()) track.enabled = isMicrophoneOn;
    this.store.setState({ isMicrophoneOn, notice });
  }

  /** Never rejects: a camera that is denied or fails leaves the call audio-only, with a notice. */
  setCameraOn(isOn: boolean): Promise<void> {
    return this.operations.enqueue(async () => (isOn ? this.openCamera() : this.closeVideo()));
  }

  flipCamera(): Promise<void> {
    return this.operations.enqueue(() =>
      this.openCamera(this.store.getState().cameraFacing === 'user' ? 'environment' : 'user'),
    );
  }

  /** The screen replaces the camera until the sharing stops. */
  startScreenSharing(): Promise<void> {
    return this.operations.enqueue(async () => {
      try {
        const stream = await this.dependencies.callMedia.openScreen?.();
        if (!stream) return;
        this.sourceBeforeSharing = this.store.getState().videoSource;
        this.setVideo('screen', stream, () => void this.stopScreenSharing());
      } catch {
        this.store.setState({ notice: 'screenUnavailable' });
      }
    });
  }

  stopScreenSharing(): Promise<void> {
    return this.setCameraOn(this.sourceBeforeSharing === 'camera');
  }

  closeVideo(notice: MediaNotice | null = null): void {
    this.replaceVideoStream({ videoSource: 'none', videoStream: null, notice });
  }

  /** Ends the video because the conference has no free tile. */
  refuseVideo(): void {
    const { videoSource } = this.store.getState();
    if (videoSource === 'none') return;
    this.closeVideo('videoLimitReached');
    this.store.setState({ refusedVideoSource: videoSource });
  }

  retryRefusedVideo(): Promise<void> {
    const isScreen = this.store.getState().refusedVideoSource === 'screen';
    return isScreen ? this.startScreenSharing() : this.setCameraOn(true);
  }

  discardRefusedVideo(): void {
    this.store.setState({ refusedVideoSource: 'none', notice: null });
  }

  showNotice(notice: MediaNotice): void {
    this.store.setState({ notice });
  }

  dismissNotice(): void {
    this.store.setState({ notice: null });
  }

  release(): void {
    this.isReleased = true;
    this.closeVideo();
    this.dependencies.callMedia.closeCapture(this.store.getState().microphoneStream);
  }

  private async openCamera(cameraFacing: CameraFacing = this.store.getState().cameraFacing): Promise<void> {
    const { callMedia, permissions } = this.dependencies;
    try {
      if (!(await permissions.requestPermission('camera'))) {
        this.closeVideo('cameraDenied');
        return;
      }
      // Most phones cannot run both cameras at once. `videoSource` stays, so the others' layout does not jump.
      this.replaceVideoStream({ videoStream: null });
      const stream = await callMedia.openCamera(cameraFacing);
      this.store.setState({ cameraFacing });
      this.setVideo('camera', stream, () => this.closeVideo('cameraUnavailable'));
    } catch {
      this.closeVideo('cameraUnavailable');
    }
  }

  /** `onEnded` runs when the capture ends outside the app, as when a camera is unplugged. */
  private setVideo(videoSource: VideoSource, videoStream: Stream, onEnded: () => void): void {
    videoStream.getTracks()[0]?.addEventListener('ended', onEnded);
    this.replaceVideoStream({ videoSource, videoStream, notice: null, refusedVideoSource: 'none' });
    if (this.isReleased) this.closeVideo();
  }

  private replaceVideoStream(changes: Partial<LocalMediaState> & Pick<LocalMediaState, 'videoStream'>): void {
    const { videoStream } = this.store.getState();
    this.store.setState(changes);
    if (videoStream !== null) this.dependencies.callMedia.closeCapture(videoStream);
  }

  /** Continues on the default microphone when a headset is unplugged. */
  private watchMicrophone(stream: Stream): void {
    stream.getTracks()[0]?.addEventListener('ended', () => {
      this.reopenMicrophone().catch(logBackgroundError);
    });
  }

  private async reopenMicrophone(): Promise<void> {
    const { callMedia } = this.dependencies;
    const microphoneStream = await callMedia.openMicrophone();
    if (this.isReleased) {
      callMedia.closeCapture(microphoneStream);
      return;
    }
    const { isMicrophoneOn, microphoneStream: endedStream } = this.store.getState();
    for (const track of microphoneStream.getTracks()) track.enabled = isMicrophoneOn;
    this.watchMicrophone(microphoneStream);
    this.store.setState({ microphoneStream });
    callMedia.closeCapture(endedStream);
  }
}
