import type { Attachment } from '../attachments/attachments.schemas.js';
import type { ArchivedAttachment, StoredEntry } from './entry.schemas.js';

export interface EntryFile extends ArchivedAttachment {
  entryNumber: number;
  storageKey: string;
}

/** A download reads the attachment's row, which no hash covers, so that row must agree with the entry. */
export function isSameFile(
  file: EntryFile,
  attachment: Pick<Attachment, 'storageKey' | 'sizeBytes'> | null,
): boolean {
  return attachment?.storageKey === file.storageKey && attachment.sizeBytes === file.sizeBytes;
}

/** Returns the files that `entries` refer to, as they were recorded. */
export function getEntryFiles(entries: StoredEntry[]): EntryFile[] {
  return entries.flatMap(({ entryNumber, attachmentKey, details: { attachment } }) =>
    attachment && attachmentKey !== null ? { ...attachment, entryNumber, storageKey: attachmentKey } : [],
  );
}
