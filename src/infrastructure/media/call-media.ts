import { PermissionsAndroid, Platform } from 'react-native';
import { mediaDevices, MediaStream, type MediaStreamTrack, RTCPeerConnection } from 'react-native-webrtc';

import { callAudio } from './call-audio';
import { CAMERA_CONSTRAINTS } from './media.constants';
import type { CallMedia } from './media.types';
import { VideoView } from './video-view';

const ANDROID_12_API_LEVEL = 31;

export const callMedia: CallMedia = {
  async openMicrophone() {
    // Without it a Bluetooth headset is not used. The call works either way.
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
      await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
    }
    return mediaDevices.getUserMedia({ audio: true });
  },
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
