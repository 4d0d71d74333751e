import { hasHoverPointer } from '@/infrastructure/feedback/pointer.web';

import { callAudio } from './call-audio';
import { CAMERA_CONSTRAINTS } from './media.constants';
import type { CallMedia } from './media.types';
import { VideoView } from './video-view';

const SCREEN_CONSTRAINTS = { width: { max: 1920 }, height: { max: 1080 }, frameRate: 15 };

async function openScreen(): Promise<MediaStream | null> {
  try {
    return await navigator.mediaDevices.getDisplayMedia({ video: SCREEN_CONSTRAINTS });
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

/** Mobile browsers have two cameras and cannot capture the screen; desktop browsers are the reverse. */
const isDesktop = hasHoverPointer();

export const callMedia: CallMedia = {
  openMicrophone: () => navigator.mediaDevices.getUserMedia({ audio: true }),
  openCamera: (facingMode) =>
    navigator.mediaDevices.getUserMedia({ video: { ...CAMERA_CONSTRAINTS, facingMode } }),
  canFlipCamera: !isDesktop,
  openScreen: isDesktop ? openScreen : undefined,
  closeCapture: (stream) => stream.getTracks().forEach((track) => track.stop()),
  createPeerConnection: (iceServers) => new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' }),
  wrapRemoteTrack(track: MediaStreamTrack) {
    const stream = new MediaStream([track]);
    return { stream, release: () => stream.removeTrack(track) };
  },
  VideoView,
  audio: callAudio,
};
