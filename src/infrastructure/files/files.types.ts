import type { Observable } from '@/infrastructure/observable.types';

/** A file on this device: a `file:` URI on phones, an object URL in browsers. */
export interface LocalFile {
  uri: string;
  fileName: string;
  mime: string;
  sizeBytes: number;
}

export interface Dimensions {
  width: number;
  height: number;
}

export interface LocalImage extends Dimensions {
  uri: string;
}

export interface TransferProgress {
  transferredBytes: number;
  /** Null when the server does not state the size. */
  totalBytes: number | null;
}

export interface TransferOptions {
  signal: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
}

export interface Download extends Pick<LocalFile, 'fileName' | 'mime'> {
  url: string;
  /** Only Android tells these apart: the iOS share sheet offers all three, and a browser saves. */
  action: 'open' | 'save' | 'share';
}

/** `dismissed` means that the user closed Android's directory picker. A share sheet reports no outcome. */
export type DownloadOutcome = 'saved' | 'dismissed';

/** The files of unsent messages, by key. */
export interface PendingFileStore {
  /** False in a browser, where a file lasts as long as its tab. */
  isPersistent: boolean;
  /** Takes ownership of the file at `uri`. */
  addFile(key: string, uri: string): Promise<void>;
  findUri(key: string): string | undefined;
  removeFile(key: string): void;
}

export interface FileStore {
  pendingFiles: PendingFileStore;
  /** True while `saveDownload` shows a phone's share sheet. */
  isShareSheetOpen: Observable<boolean>;
  getSize(uri: string): Promise<number>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Deletes the app's temporary copy of a picked, captured or converted file. */
  releaseFile(uri: string): void;
  /** Rejects with ApiError or NetworkError. */
  uploadFile(uri: string, url: string, options: TransferOptions): Promise<void>;
  saveDownload(download: Download, options: TransferOptions): Promise<DownloadOutcome>;
  /** Deletes the picked, captured and downloaded files of earlier runs. Absent in a browser, which keeps none. */
  deleteTemporaryFiles?(): void;
  /** Deletes every file that the app has stored. */
  deleteFiles(options: { keepsPendingFiles: boolean }): Promise<void>;
}

/** Each method resolves with no file when the user cancels. */
export interface FilePicker {
  pickDocuments(options?: { mimeTypes?: string[]; allowsMultiple?: boolean }): Promise<LocalFile[]>;
  pickMedia(): Promise<LocalFile[]>;
}

export interface JpegOptions {
  maxEdgePx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface MediaProcessor {
  /** Returns an upright JPEG without metadata. A smaller image is not enlarged. */
  convertToJpeg(uri: string, options: JpegOptions): Promise<LocalImage>;
  /** The poster is a JPEG of the first frame. */
  inspectVideo(
    uri: string,
    posterOptions: JpegOptions,
  ): Promise<{ poster: LocalImage; durationMs: number | null }>;
}
