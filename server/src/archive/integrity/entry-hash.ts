import { hash } from 'node:crypto';
import { stringify as stringifySorted } from 'safe-stable-stringify';
import type { StoredEntry } from '../entry.schemas.js';

const ENCODING_VERSION = 1;
const INITIAL_HASH = '0'.repeat(64);

/** The last entry of a chain. Its hash depends on every entry before it. */
export type ChainHead = Pick<StoredEntry, 'folderId' | 'entryNumber' | 'hash'>;

export type EntryContent = Omit<StoredEntry, keyof ChainHead | 'version' | 'previousHash'>;

export function createEmptyHead(folderId: string): ChainHead {
  return { folderId, entryNumber: 0, hash: INITIAL_HASH };
}

/** docs/archive.md specifies this encoding for other verifiers. Changing it requires a new `version`. */
export function computeEntryHash(entry: Omit<StoredEntry, 'hash'>): string {
  const values = [
    'sotto-archive-entry',
    entry.version,
    entry.folderId,
    entry.entryNumber,
    entry.action,
    entry.messageId,
    entry.senderId,
    entry.senderName,
    entry.senderEmail,
    entry.kind,
    entry.body,
    entry.attachmentKey,
    entry.details,
    entry.createdAt,
    entry.recordedAt,
    entry.previousHash,
  ];
  return hash('sha256', stringifySorted(values));
}

/** Numbers and hashes `contents` as the entries that follow `head`. */
export function linkEntries(head: ChainHead, contents: EntryContent[]): StoredEntry[] {
  const entries: StoredEntry[] = [];
  for (const content of contents) {
    const previous = entries.at(-1) ?? head;
    const values = {
      version: ENCODING_VERSION,
      folderId: head.folderId,
      entryNumber: previous.entryNumber + 1,
      previousHash: previous.hash,
      ...content,
    };
    entries.push({ hash: computeEntryHash(values), ...values });
  }
  return entries;
}
