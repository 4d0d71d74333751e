import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Dimensions } from './files.types';
import { mediaProcessor } from './media.processor';

const JPEG_OPTIONS = { maxEdgePx: 2560, quality: 0.8 };

let mockSourceSize: Dimensions;

/** As in the library, a resize to one dimension keeps the aspect ratio. */
function mockManipulateImage() {
  let scale = 1;
  return {
    resize({ width, height }: Partial<Dimensions>) {
      scale = width ? width / mockSourceSize.width : height! / mockSourceSize.height;
    },
    renderAsync: async () => ({
      width: mockSourceSize.width * scale,
      height: mockSourceSize.height * scale,
      async saveAsync({ format }: { format: string }) {
        const file = new File(Paths.cache, `manipulated.${format}`);
        file.write('pixels');
        return { uri: file.uri, width: this.width, height: this.height };
      },
      release: jest.fn(),
    }),
    release: jest.fn(),
  };
}

const mockComposite = { saveToFileAsync: jest.fn() };
const mockPlayer = {
  duration: 12.3456,
  addListener: jest.fn(),
  replaceAsync: async () => {},
  generateThumbnailsAsync: async () => [{}],
  release: jest.fn(),
};

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockManipulateImage() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: () => mockPlayer }));
jest.mock('react-native-nitro-image', () => ({
  Images: {
    loadFromFileAsync: async () => ({}),
    createBlankImageAsync: async () => ({ renderIntoAsync: async () => mockComposite }),
  },
}));

function inspectVideo(status: object) {
  const inspection = mediaProcessor.inspectVideo('file:///clip.mp4', JPEG_OPTIONS);
  mockPlayer.addListener.mock.lastCall[1](status);
  return inspection;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSourceSize = { width: 800, height: 600 };
});

it.each([
  [4000, 3000, 2560, 1920],
  [3000, 4000, 1920, 2560],
  [800, 600, 800, 600],
])('converts a photo of %d×%d to a JPEG of %d×%d', async (sourceWidth, sourceHeight, width, height) => {
  mockSourceSize = { width: sourceWidth, height: sourceHeight };

  const image = await mediaProcessor.convertToJpeg('file:///photo.heic', JPEG_OPTIONS);

  expect(image).toEqual({ uri: expect.stringMatching(/\.jpeg$/), width, height });
});

it('draws a PNG on a background on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const { uri } = await mediaProcessor.convertToJpeg('file:///logo.PNG', JPEG_OPTIONS);

  expect(mockComposite.saveToFileAsync).toHaveBeenCalledWith(uri.replace('file://', ''), 'jpg', 80);
});

it("returns a video's poster and its duration in whole milliseconds", async () => {
  expect(await inspectVideo({ status: 'readyToPlay' })).toMatchObject({
    poster: { width: 800, height: 600 },
    durationMs: 12_346,
  });
});

it('releases the player of a video that cannot be decoded', async () => {
  await expect(inspectVideo({ status: 'error', error: { message: 'Source error' } })).rejects.toThrow(
    'Source error',
  );

  expect(mockPlayer.release).toHaveBeenCalled();
});
