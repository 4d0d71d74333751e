import { attempt } from 'es-toolkit/util';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { logBackgroundError } from '@/infrastructure/logging/error.logger';

export const TEMPORARY_DIRECTORY_NAME = 'temporary';

/** The cache directory survives a restart and, unlike the document directory, is in no backup. */
export function createCacheDirectory(...names: string[]): Directory {
  const directory = new Directory(Paths.cache, ...names);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

/** Returns an unwritten file that is deleted at the next start or sign-out at the latest. */
export function createTemporaryFile(extension: string): File {
  return new File(createCacheDirectory(TEMPORARY_DIRECTORY_NAME), `${randomUUID()}.${extension}`);
}

/** Returns a temporary file's path without a scheme, for the libraries that take no URI. */
export function createTemporaryPath(extension: string): string {
  return decodeURIComponent(new URL(createTemporaryFile(extension).uri).pathname);
}

export function deleteCacheEntries(shouldDelete: (name: string) => boolean): void {
  for (const entry of Paths.cache.list()) {
    if (!shouldDelete(entry.name)) continue;
    // The system keeps entries here that the app may not delete.
    const [error] = attempt(() => entry.delete());
    if (error) logBackgroundError(error);
  }
}
