import type { Dimensions, JpegOptions, LocalImage, MediaProcessor } from './files.types';

/** Safari decodes no frame of a paused video until it seeks. */
const FIRST_FRAME_SECONDS = 0.001;

function loadFirstFrame(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), { src: uri, preload: 'metadata' });
    video.onloadedmetadata = () => (video.currentTime = FIRST_FRAME_SECONDS);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`video cannot be decoded: ${video.error?.message}`));
  });
}

/** In browsers, expo-image-manipulator encodes a full-size PNG for every step and never releases it. */
async function encodeJpeg(
  source: CanvasImageSource,
  sourceSize: Dimensions,
  { maxEdgePx, quality }: JpegOptions,
): Promise<LocalImage> {
  const scale = Math.min(1, maxEdgePx / Math.max(sourceSize.width, sourceSize.height));
  const width = Math.max(1, Math.round(sourceSize.width * scale));
  const height = Math.max(1, Math.round(sourceSize.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (context === null) throw new Error(`canvas of ${width}×${height} px has no 2d context`);
  // Transparent pixels would otherwise become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: URL.createObjectURL(blob), width, height };
}

export const mediaProcessor: MediaProcessor = {
  async convertToJpeg(uri, options) {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    return encodeJpeg(image, image, options);
  },

  async inspectVideo(uri, posterOptions) {
    const video = await loadFirstFrame(uri);
    const size = { width: video.videoWidth, height: video.videoHeight };
    // A browser's own recordings state no duration.
    const durationMs = Number.isFinite(video.duration) ? Math.round(video.duration * 1000) : null;
    return { poster: await encodeJpeg(video, size, posterOptions), durationMs };
  },
};
