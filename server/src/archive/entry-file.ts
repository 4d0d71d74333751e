import type { ArchivedAttachment, StoredEntry } from './entry.schemas.js';

export interface EntryFile extends ArchivedAttachment {
  entryNumber: number;
  storageKey: string;
}

/** Returns the files that `entries` refer to, as they were recorded. */
export function getEntryFiles(entries: StoredEntry[]): EntryFile[] {
  return entries.flatMap(({ entryNumber, attachmentKey, details: { attachment } }) =>
    attachment && attachmentKey !== null ? { ...attachment, entryNumber, storageKey: attachmentKey } : [],
  );
}
