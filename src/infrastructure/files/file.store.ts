import { randomUUID } from 'expo-crypto';
import { type Directory, File, Paths } from 'expo-file-system';

import { createCacheDirectory, deleteCacheEntries, TEMPORARY_DIRECTORY_NAME } from './cache-directory';
import { exportFile, isShareSheetOpen } from './file.exporter';
import { BINARY_MIME, getLocalFileName } from './file-format.utils';
import type { FileStore, PendingFileStore, TransferOptions } from './files.types';
import { assertUploadAccepted, rethrowTransferError } from './upload-response.rules';

const PENDING_DIRECTORY_NAME = 'outbox';
/** The app's own, and those that Expo's modules write their results to. */
const TEMPORARY_DIRECTORY_NAMES = [
  TEMPORARY_DIRECTORY_NAME,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

/** Kept until the next download ends, because the receiving app can read it after `exportFile` has resolved. */
let lastDownloadDirectory: Directory | null = null;

function deleteIfPresent(entry: File | Directory | null): void {
  if (entry?.exists) entry.delete();
}

/** On Android, a task waits 60 s for the next byte, while `File.downloadFileAsync` waits only 10 s. */
function downloadFile(url: string, file: File, { signal, onProgress }: TransferOptions): Promise<unknown> {
  const task = File.createDownloadTask(url, file, {
    // A background session would wait for a connection instead of failing.
    sessionType: 'foreground',
    signal,
    onProgress: ({ bytesWritten, totalBytes }) =>
      onProgress?.({ transferredBytes: bytesWritten, totalBytes: totalBytes > 0 ? totalBytes : null }),
  });
  return new Promise((resolve, reject) => {
    // On Android, a task that is cancelled between two reads never settles.
    signal.addEventListener('abort', reject);
    task.downloadAsync().then(resolve, reject);
  });
}

/** Keyed by name, because iOS moves the app's directories when it updates the app. */
const pendingFiles: PendingFileStore = {
  isPersistent: true,
  addFile: (key, uri) => new File(uri).move(new File(createCacheDirectory(PENDING_DIRECTORY_NAME), key)),
  findUri(key) {
    const file = new File(Paths.cache, PENDING_DIRECTORY_NAME, key);
    return file.exists ? file.uri : undefined;
  },
  removeFile: (key) => deleteIfPresent(new File(Paths.cache, PENDING_DIRECTORY_NAME, key)),
};

export const fileStore: FileStore = {
  pendingFiles,
  isShareSheetOpen,
  getSize: (uri) => Promise.resolve(new File(uri).size),
  readBytes: (uri) => new File(uri).bytes(),
  releaseFile: (uri) => deleteIfPresent(new File(uri)),

  async uploadFile(uri, url, { signal, onProgress }) {
    const response = await new File(uri)
      .upload(url, {
        httpMethod: 'PUT',
        headers: { 'Content-Type': BINARY_MIME },
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.({ transferredBytes: bytesSent, totalBytes }),
      })
      .catch(rethrowTransferError);
    assertUploadAccepted(response);
  },

  async saveDownload(download, options) {
    // A directory for each download lets the file keep its name.
    const directory = createCacheDirectory(TEMPORARY_DIRECTORY_NAME, randomUUID());
    const file = new File(directory, getLocalFileName(download.fileName));
    try {
      await downloadFile(download.url, file, options).catch(rethrowTransferError);
      const outcome = await exportFile(file, download);
      deleteIfPresent(lastDownloadDirectory);
      lastDownloadDirectory = directory;
      return outcome;
    } catch (error) {
      deleteIfPresent(directory);
      throw error;
    }
  },

  deleteTemporaryFiles: () => deleteCacheEntries((name) => TEMPORARY_DIRECTORY_NAMES.includes(name)),

  async deleteFiles({ keepsPendingFiles }) {
    deleteCacheEntries((name) => !keepsPendingFiles || name !== PENDING_DIRECTORY_NAME);
  },
};
