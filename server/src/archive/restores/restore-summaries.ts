import type { Folder, StoredFolder } from '../folder.schemas.js';
import type { Discontinuity, Restore, RestoreRecord } from './restore.schemas.js';

export function summarizeRestore({ from, until, folders }: RestoreRecord): Restore {
  return {
    from,
    until,
    lostEntryCount: folders.reduce((sum, folder) => sum + folder.lostEntryCount, 0),
    lostFileCount: new Set(folders.flatMap((folder) => folder.lostStorageKeys)).size,
    lostFolders: folders
      .filter((folder) => folder.lastKeptEntryNumber === 0)
      .map(({ id, name }) => ({ id, name })),
  };
}

function toDiscontinuity({ from, until, folders }: RestoreRecord, folderId: string): Discontinuity {
  const loss = folders.find(({ id }) => id === folderId);
  return {
    from,
    until,
    lastKeptEntryNumber: loss?.lastKeptEntryNumber ?? null,
    lostEntryCount: loss?.lostEntryCount ?? 0,
    unconfirmedEntryCount: loss?.unconfirmedEntryCount ?? 0,
    lostFileCount: loss?.lostStorageKeys.length ?? 0,
  };
}

/** Every folder that existed gets a discontinuity, because the loss of an unsigned entry is undetectable. */
export function addDiscontinuities(folder: StoredFolder, records: RestoreRecord[]): Folder {
  const discontinuities = records
    .filter(({ until }) => folder.createdAt <= until)
    .map((record) => toDiscontinuity(record, folder.id));
  return { ...folder, discontinuities };
}

export function getLostStorageKeys(records: RestoreRecord[]): Set<string> {
  return new Set(
    records.flatMap(({ folders, lostUnarchivedKeys }) => [
      ...folders.flatMap((folder) => folder.lostStorageKeys),
      ...lostUnarchivedKeys,
    ]),
  );
}
