import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';

import { createTemporaryPath } from './cache-directory';
import type { JpegOptions, LocalImage, MediaProcessor } from './files.types';

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

const ALPHA_EXTENSION_PATTERN = /\.(avif|png|webp)$/i;
const WHITE = { r: 1, g: 1, b: 1 };

async function saveJpeg(image: ImageRef, quality: number): Promise<string> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  return uri;
}

/** Android's JPEG encoder makes transparent pixels black, and expo-image-manipulator cannot fill them. */
async function saveJpegOnWhite(image: ImageRef, quality: number): Promise<string> {
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.PNG });
  const foreground = await Images.loadFromFileAsync(uri);
  new File(uri).delete();
  // Without an alpha channel, the bitmap would have only 16 bits per pixel.
  const background = await Images.createBlankImageAsync(width, height, true, WHITE);
  const composite = await background.renderIntoAsync(foreground, 0, 0, width, height);
  const path = createTemporaryPath('jpg');
  await composite.saveToFileAsync(path, 'jpg', quality * 100);
  return `file://${path}`;
}

/** Decoding applies the orientation tag, and encoding the pixels again drops every other tag, such as GPS. */
async function convertToJpeg(source: ImageSource, { maxEdgePx, quality }: JpegOptions): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(source);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > maxEdgePx) {
    context.resize(image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx });
    image.release();
    image = await context.renderAsync();
  }
  const { width, height } = image;
  const needsBackground =
    Platform.OS === 'android' && typeof source === 'string' && ALPHA_EXTENSION_PATTERN.test(source);
  const uri = await (needsBackground ? saveJpegOnWhite(image, quality) : saveJpeg(image, quality));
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
