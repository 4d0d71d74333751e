import { attempt } from 'es-toolkit/util';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { logBackgroundError } from '@/infrastructure/logging/error.logger';

import { BINARY_MIME } from './file-format.utils';
import type { Download, FileStore, PendingFileStore } from './files.types';
import { assertUploadAccepted, rethrowTransferError } from './upload-response.rules';

const PENDING_DIRECTORY_NAME = 'outbox';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** The cache directory survives a restart and, unlike the document directory, is in no backup. */
function createCacheDirectory(...names: string[]): Directory {
  const directory = new Directory(Paths.cache, ...names);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

function rethrowUnlessCancelled(error: unknown): null {
  if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') return null;
  throw error;
}

async function exportFile(file: File, { action, mime }: Download): Promise<void> {
  const shareFile = (): Promise<void> => shareAsync(file.uri, { mimeType: mime });
  if (Platform.OS === 'ios' || action === 'share') return shareFile();
  if (action === 'save') {
    const directory = await Directory.pickDirectoryAsync().catch(rethrowUnlessCancelled);
    if (directory) await file.copy(directory);
    return;
  }
  const intent = { data: file.contentUri, type: mime, flags: FLAG_GRANT_READ_URI_PERMISSION };
  // The intent fails when no installed app can show the type.
  await startActivityAsync('android.intent.action.VIEW', intent).catch(shareFile);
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

  async saveDownload(download, { signal, onProgress }) {
    // A directory for each download lets the file keep its name.
    const directory = createCacheDirectory('downloads', randomUUID());
    const file = await File.downloadFileAsync(download.url, new File(directory, download.fileName), {
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.({ transferredBytes: bytesWritten, totalBytes: totalBytes > 0 ? totalBytes : null }),
    }).catch(() => {
      directory.delete();
      return rethrowTransferError();
    });
    await exportFile(file, download);
  },

  async deleteFiles({ keepsPendingFiles }) {
    for (const entry of Paths.cache.list()) {
      if (keepsPendingFiles && entry.name === PENDING_DIRECTORY_NAME) continue;
      // The system keeps entries here that the app may not delete.
      const [error] = attempt(() => entry.delete());
      if (error) logBackgroundError(error);
    }
  },
};
