import { createStore } from 'zustand';

import { NetworkError } from '@/infrastructure/api/api.errors';
import type {
  DownloadOutcome,
  FilePicker,
  FileStore,
  LocalFile,
  MediaProcessor,
  TransferOptions,
} from '@/infrastructure/files/files.types';

export function buildLocalFile(overrides: Partial<LocalFile> = {}): LocalFile {
  const { fileName = 'Term sheet.pdf' } = overrides;
  return {
    uri: `file:///picked/${fileName}`,
    fileName,
    mime: 'application/pdf',
    sizeBytes: 2048,
    ...overrides,
  };
}

/** A phone's files. Every transfer succeeds at once. */
export function createFakeFileStore() {
  const urisByKey = new Map<string, string>();
  const fileStore = {
    pendingFiles: {
      isPersistent: true as boolean,
      addFile: async (key, uri) => void urisByKey.set(key, uri),
      findUri: (key) => urisByKey.get(key),
      removeFile: (key) => void urisByKey.delete(key),
    },
    isShareSheetOpen: createStore<boolean>(() => false),
    getSize: jest.fn(async () => 1024),
    readBytes: jest.fn(async (_uri: string): Promise<Uint8Array> => new Uint8Array()),
    releaseFile: jest.fn(),
    uploadFile: jest.fn(async (_uri: string, _url: string, _options: TransferOptions) => {}),
    saveDownload: jest.fn(
      async (..._parameters: Parameters<FileStore['saveDownload']>): Promise<DownloadOutcome> => 'saved',
    ),
    deleteFiles: jest.fn(async ({ keepsPendingFiles }: { keepsPendingFiles: boolean }) => {
      if (!keepsPendingFiles) urisByKey.clear();
    }),
  } satisfies FileStore;

  /** Stops the next upload after `transferredBytes`, until it is aborted or the returned function is called. */
  function pauseNextUpload(transferredBytes = 0) {
    let finishUpload = () => {};
    fileStore.uploadFile.mockImplementationOnce(
      (_uri, _url, { signal, onProgress }) =>
        new Promise((resolve, reject) => {
          finishUpload = resolve;
          signal.addEventListener('abort', () => reject(new NetworkError('upload was aborted')));
          onProgress?.({ transferredBytes, totalBytes: null });
        }),
    );
    return () => finishUpload();
  }

  return { ...fileStore, pauseNextUpload, getPendingUris: () => [...urisByKey.values()] };
}

export function createFakeFileDependencies() {
  const poster = { uri: 'file:///poster.jpg', width: 1280, height: 720 };
  return {
    fileStore: createFakeFileStore(),
    filePicker: {
      pickDocuments: jest.fn(async (): Promise<LocalFile[]> => []),
      pickMedia: jest.fn(async (): Promise<LocalFile[]> => []),
    } satisfies FilePicker,
    mediaProcessor: {
      convertToJpeg: jest.fn(async (uri: string) => ({ uri: `${uri}.jpg`, width: 2560, height: 1920 })),
      inspectVideo: jest.fn(async () => ({ poster, durationMs: 12_000 })),
    } satisfies MediaProcessor,
  };
}
