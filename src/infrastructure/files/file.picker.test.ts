import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import { filePicker } from './file.picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  VideoExportPreset: { H264_1920x1080: 7 },
}));
jest.mock('./file.exporter', () => ({}));

const pickedFile = new File(Paths.cache, 'exported.mp4');

async function pickMedia(asset: Partial<ImagePickerAsset>) {
  const assets = [{ uri: pickedFile.uri, width: 1920, height: 1080, ...asset }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return filePicker.pickMedia();
}

beforeAll(() => pickedFile.write('12345'));

it('resolves with no file when a picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect([await filePicker.pickDocuments(), await filePicker.pickMedia()]).toEqual([[], []]);
});

it('reports the size of the exported copy of a video', async () => {
  expect(await pickMedia({ fileSize: 900_000_000 })).toMatchObject([{ sizeBytes: 5 }]);
});

it('names a video without a name after its copy', async () => {
  expect(await pickMedia({ fileName: null })).toMatchObject([{ fileName: 'exported.mp4' }]);
});

it('completes a document whose provider states neither type nor size', async () => {
  const { uri } = pickedFile;
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Ledger', lastModified: 0 }] });

  expect(await filePicker.pickDocuments()).toEqual([
    { uri, fileName: 'Ledger', mime: 'application/octet-stream', sizeBytes: 5 },
  ]);
});
