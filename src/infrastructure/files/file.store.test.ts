import { Directory, DownloadTask, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { NetworkError } from '@/infrastructure/api/api.errors';

import { createCacheDirectory } from './cache-directory';
import { fileStore } from './file.store';
import type { Download } from './files.types';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

function saveDownload(
  fileName: string,
  action: Download['action'] = 'share',
  { signal } = new AbortController(),
) {
  const download = { url: 'https://sotto.example/files/1', fileName, mime: 'application/pdf', action };
  return fileStore.saveDownload(download, { signal });
}

function listFileNames(directory: Directory = Paths.cache): string[] {
  return directory.list().flatMap((entry) => (entry instanceof File ? entry.name : listFileNames(entry)));
}

function createPickedFile(fileName: string) {
  const file = new File(createCacheDirectory('ImagePicker'), fileName);
  file.create();
  return file.uri;
}

beforeEach(() => {
  jest.spyOn(DownloadTask.prototype, 'downloadAsync').mockResolvedValue(null);
  jest.spyOn(File, 'createDownloadTask').mockImplementation((url, file) => {
    file.create();
    return new DownloadTask(url, file);
  });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.deleteFiles({ keepsPendingFiles: false });
});

it.each([
  ['an ordinary name', '契約 v2.PDF', '契約 v2.PDF'],
  ['characters that Android rejects', '[EXTERNAL] A|B^2.eml', '(EXTERNAL) A_B_2.eml'],
  ['a name of more than 255 bytes', `${'契'.repeat(100)}.pdf`, `${'契'.repeat(78)}.pdf`],
])('shares a download with %s', async (_description, fileName, expectedName) => {
  await saveDownload(fileName);

  expect(Paths.basename(jest.mocked(shareAsync).mock.lastCall![0])).toBe(expectedName);
});

it('keeps only the latest download', async () => {
  await saveDownload('First.pdf');

  await saveDownload('Second.pdf');

  expect(listFileNames()).toEqual(['Second.pdf']);
});

it('deletes the partial file of a broken download', async () => {
  jest.mocked(DownloadTask.prototype.downloadAsync).mockRejectedValue(new Error('connection was reset'));

  await expect(saveDownload('Term sheet.pdf')).rejects.toThrow(NetworkError);

  expect(listFileNames()).toEqual([]);
});

it('ends a cancelled download whose native task never settles', async () => {
  jest.mocked(DownloadTask.prototype.downloadAsync).mockReturnValue(new Promise(() => {}));
  const controller = new AbortController();
  const download = saveDownload('Term sheet.pdf', 'share', controller);

  controller.abort();

  await expect(download).rejects.toThrow(NetworkError);
});

it("numbers a saved file on Android when the directory has the file's name", async () => {
  const directory = Paths.document.createDirectory('saved');
  const copyFile = File.prototype.copy;
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  jest.spyOn(File.prototype, 'copy').mockImplementation(async function (this: File) {
    if (listFileNames(directory).includes(this.name))
      throw Object.assign(new Error('Destination already exists'), {
        code: 'ERR_DESTINATION_ALREADY_EXISTS',
      });
    await copyFile.call(this, directory);
  });
  directory.createFile('note.m4a', null);
  await saveDownload('note.m4a', 'save');

  await saveDownload('note.m4a', 'save');

  expect(listFileNames(directory)).toEqual(['note.m4a', 'note (1).m4a', 'note (2).m4a']);
});

it('deletes picked and downloaded files as temporary, but not pending ones', async () => {
  createPickedFile('original.mov');
  await fileStore.pendingFiles.addFile('pending.mp4', createPickedFile('exported.mp4'));
  await saveDownload('Term sheet.pdf');

  fileStore.deleteTemporaryFiles?.();

  expect(listFileNames()).toEqual(['pending.mp4']);
});

describe('an upload', () => {
  function uploadFile(onProgress = jest.fn()) {
    const { signal } = new AbortController();
    return fileStore.uploadFile(createPickedFile('photo.jpg'), 'https://sotto.example/files/1', {
      signal,
      onProgress,
    });
  }

  it('reports its progress', async () => {
    const onProgress = jest.fn();
    jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
      options?.onProgress?.({ bytesSent: 512, totalBytes: 2048 });
      return { status: 204, body: '', headers: {} };
    });

    await uploadFile(onProgress);

    expect(onProgress).toHaveBeenCalledWith({ transferredBytes: 512, totalBytes: 2048 });
  });

  it("fails on a proxy's error page, for which the library resolves", async () => {
    jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 502, body: 'Bad Gateway', headers: {} });

    await expect(uploadFile()).rejects.toThrow(NetworkError);
  });
});
