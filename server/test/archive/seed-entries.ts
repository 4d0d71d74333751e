import { v7 as createUuidV7 } from 'uuid';
import { linkEntries, type EntryContent } from '../../src/archive/integrity/entry-hash.js';
import { ArchiveRecorderRepository } from '../../src/archive/recording/archive-recorder.repository.js';
import type { Queryable } from '../../src/database/database.js';

const BATCH_SIZE = 5000;

function createContent(senderId: string, index: number): EntryContent {
  const timestamp = new Date(Date.UTC(2026, 0, 1) + index * 10_000).toISOString();
  return {
    action: 'sent',
    messageId: createUuidV7(),
    senderId,
    senderName: 'Elena Rossi',
    senderEmail: 'elena.rossi@bank.example',
    kind: 'text',
    body: `We can accept ${index % 100}% if the claim period drops to ${index % 37} months.`,
    attachmentKey: null,
    details: {},
    createdAt: timestamp,
    recordedAt: timestamp,
  };
}

/** Appends valid entries to an archived conversation's folder, without the cost of sending messages. */
export async function seedEntries(
  database: Queryable,
  conversationId: string,
  senderId: string,
  entryCount: number,
) {
  const repository = new ArchiveRecorderRepository();
  for (let offset = 0; offset < entryCount; offset += BATCH_SIZE) {
    const length = Math.min(BATCH_SIZE, entryCount - offset);
    const contents = Array.from({ length }, (_, index) => createContent(senderId, offset + index));
    for (const head of (await repository.findChainHeads(database, [conversationId])).values()) {
      await repository.insertEntries(database, linkEntries(head, contents));
    }
  }
}
