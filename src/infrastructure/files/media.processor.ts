import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import type { JpegOptions, LocalImage, MediaProcessor } from './files.types';

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

/** Decoding applies the orientation tag, and encoding the pixels again drops every other tag, such as GPS. */
async function convertToJpeg(source: ImageSource, { maxEdgePx, quality }: JpegOptions): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(source);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > maxEdgePx) {
    context.resize(image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx });
    image.release();
    image = await context.renderAsync();
  }
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  image.release();
  context.release();
  return { uri, width, height };
}

function loadVideo(player: VideoPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`video cannot be decoded: ${error?.message}`));
    });
    player.replaceAsync(uri).catch(reject);
  });
}

export const mediaProcessor: MediaProcessor = {
  convertToJpeg,

  async inspectVideo(uri, posterOptions) {
    const player = createVideoPlayer(null);
    try {
      await loadVideo(player, uri);
      const [frame] = await player.generateThumbnailsAsync([0]);
      if (!frame) throw new Error('video has no frame at 0 s');
      return {
        poster: await convertToJpeg(frame, posterOptions),
        durationMs: Math.round(player.duration * 1000),
      };
    } finally {
      player.release();
    }
  },
};
