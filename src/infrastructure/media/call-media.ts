import { mediaDevices, MediaStream, type MediaStreamTrack, RTCPeerConnection } from 'react-native-webrtc';

import { callAudio } from './call-audio';
import { CAMERA_CONSTRAINTS } from './media.constants';
import type { CallMedia } from './media.types';
import { VideoView } from './video-view';

export const callMedia: CallMedia = {
  openMicrophone: () => mediaDevices.getUserMedia({ audio: true }),
  openCamera: (facingMode) => mediaDevices.getUserMedia({ video: { ...CAMERA_CONSTRAINTS, facingMode } }),
  canFlipCamera: true,
  closeCapture(stream) {
    stream.getTracks().forEach((track) => track.stop());
    // `stop` only disables a track. `release` frees the camera or microphone.
    if (stream instanceof MediaStream) stream.release();
  },
  createPeerConnection: (iceServers) => new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' }),
  wrapRemoteTrack(track: MediaStreamTrack) {
    const stream = new MediaStream([track]);
    return { stream, release: () => stream.release(false) };
  },
  VideoView,
  audio: callAudio,
};
