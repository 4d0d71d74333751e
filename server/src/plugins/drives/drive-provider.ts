import { ApiError } from '../../errors/api-error.js';
import type { FileContent } from '../remote-file.js';
import type { DrivePath } from './drive-path.js';

const MAX_DIRECTORY_ITEM_COUNT = 20_000;

export interface DriveItem {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
  modifiedAt: Date | null;
}

/**
 * One member's drive, for one operation. Its constructor takes a `ProviderConnection`, and every failure is
 * an `ApiError`. The callers validate paths, sort, filter, page, limit sizes and time out.
 */
export interface DriveProvider {
  /** Rejects unless the root can be read. Without credentials, an authentication error counts as success. */
  checkConnection(): Promise<void>;
  /** Returns all direct children, in any order. */
  listDirectory(path: DrivePath): Promise<DriveItem[]>;
  readFile(path: DrivePath): Promise<FileContent>;
  /** Rejects with `plugin_name_taken` instead of replacing a file. */
  createFile(path: DrivePath, file: FileContent, mime: string): Promise<void>;
}

export function assertItemCount(itemCount: number): void {
  if (itemCount > MAX_DIRECTORY_ITEM_COUNT) {
    throw new ApiError(
      'plugin_directory_too_large',
      `directory exceeds limit of ${MAX_DIRECTORY_ITEM_COUNT} items`,
    );
  }
}
