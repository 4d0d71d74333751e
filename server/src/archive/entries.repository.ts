import { Injectable } from '@nestjs/common';
import { formatOpaqueLimit } from '../conversation-store/message-row.js';
import { Database } from '../database/database.js';
import { formatListFilter } from '../search/search-tokenizer.js';
import type { Entry, EntryFilter, EntryListQuery, StoredEntry } from './entry.schemas.js';

const BATCH_SIZE = 1000;

export interface EntrySelection extends EntryFilter {
  /** Undefined selects from every folder. */
  folderId?: string;
  fromEntryNumber?: number;
  throughEntryNumber?: number;
  hasAttachment?: true;
}

export interface SelectionSize {
  entryCount: number;
  attachmentBytes: number;
}

interface FileReference extends Pick<StoredEntry, 'folderId' | 'entryNumber'> {
  storageKey: string;
}

export type ListedEntry = Omit<Entry, 'highlights'>;

function formatTimestamp(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The select list for `StoredEntry`, with each value in the form that is hashed. */
const STORED_COLUMNS = `version, folder_id AS "folderId", entry_number AS "entryNumber", action,
  message_id AS "messageId", sender_id AS "senderId", sender_name AS "senderName", sender_email AS "senderEmail",
  kind, body, attachment_key AS "attachmentKey", details, ${formatTimestamp('created_at')} AS "createdAt",
  ${formatTimestamp('recorded_at')} AS "recordedAt", encode(previous_hash, 'hex') AS "previousHash",
  encode(hash, 'hex') AS hash`;

const LISTED_COLUMNS = `id, ${STORED_COLUMNS},
  (SELECT name FROM archive_folders WHERE id = folder_id) AS "folderName",
  coalesce((SELECT active FROM users WHERE users.id = sender_id), false) AS "isSenderActive",
  (SELECT json_build_object('entryNumber', entry_number, 'senderName', sender_name,
     'text', coalesce(body, details #>> '{attachment,fileName}', details #>> '{location,placeLabel}'))
   FROM archive_entries target
   WHERE action IN ('sent', 'edited') AND folder_id = archive_entries.folder_id
     AND entry_number BETWEEN 1 AND archive_entries.entry_number - 1
     AND message_id = CASE archive_entries.action
       WHEN 'sent' THEN (archive_entries.details ->> 'replyToId')::uuid ELSE archive_entries.message_id END
   ORDER BY entry_number DESC LIMIT 1) AS target`;

/** Takes `getSelectionValues` as $1 to $8. */
const SELECTION = `($1::uuid IS NULL OR folder_id = $1) AND entry_number >= $2
  AND ($3::integer IS NULL OR entry_number <= $3) AND ($4::timestamptz IS NULL OR recorded_at >= $4)
  AND ($5::timestamptz IS NULL OR recorded_at < $5) AND ($6::uuid IS NULL OR sender_id = $6)
  AND ($7::tsquery IS NULL OR search_vector @@ $7) AND ($8::boolean IS NULL OR attachment_key IS NOT NULL)`;

function getSelectionValues(selection: EntrySelection): unknown[] {
  return [
    selection.folderId,
    selection.fromEntryNumber ?? 1,
    selection.throughEntryNumber,
    selection.from && new Date(selection.from),
    selection.until && new Date(selection.until),
    selection.senderId,
    formatListFilter(selection.query),
    selection.hasAttachment,
  ];
}

@Injectable()
export class EntriesRepository {
  constructor(private readonly database: Database) {}

  /** Returns entries of one folder that follow `cursorEntryNumber` in `order`. */
  findFolderEntries(
    selection: EntrySelection,
    order: EntryListQuery['order'],
    cursorEntryNumber: number | null,
    limit: number,
  ): Promise<ListedEntry[]> {
    const [comparison, direction] = order === 'ascending' ? ['>', 'ASC'] : ['<', 'DESC'];
    return this.database.query(
      `SELECT ${LISTED_COLUMNS} FROM archive_entries
       WHERE ${SELECTION} AND ($9::integer IS NULL OR entry_number ${comparison} $9)
       ORDER BY entry_number ${direction} LIMIT $10`,
      [...getSelectionValues(selection), cursorEntryNumber, limit],
    );
  }

  findNewestEntries(filter: EntryFilter, beforeId: number | null, limit: number): Promise<ListedEntry[]> {
    return this.database.query(
      `SELECT ${LISTED_COLUMNS} FROM archive_entries
       WHERE ${SELECTION} AND ($9::bigint IS NULL OR id < $9) ORDER BY id DESC LIMIT $10`,
      [...getSelectionValues(filter), beforeId, limit],
    );
  }

  findBatch(selection: EntrySelection & { folderId: string }): Promise<StoredEntry[]> {
    return this.database.query(
      `SELECT ${STORED_COLUMNS} FROM archive_entries
       WHERE ${SELECTION} ORDER BY entry_number ${formatOpaqueLimit('$9')}`,
      [...getSelectionValues(selection), BATCH_SIZE],
    );
  }

  async findEntryNumbers(selection: EntrySelection): Promise<Set<number>> {
    const { numbers } = await this.database.queryOne<{ numbers: number[] }>(
      `SELECT ARRAY(SELECT entry_number FROM archive_entries WHERE ${SELECTION}) AS numbers`,
      getSelectionValues(selection),
    );
    return new Set(numbers);
  }

  findFileReferences(storageKeys: string[]): Promise<FileReference[]> {
    return this.database.query(
      `SELECT folder_id AS "folderId", entry_number AS "entryNumber", attachment_key AS "storageKey"
       FROM archive_entries WHERE attachment_key = ANY ($1)`,
      [storageKeys],
    );
  }

  /** Returns the storage key of each attachment that no entry refers to. */
  async findUnarchivedStorageKeys(): Promise<string[]> {
    const rows = await this.database.query<{ storage_key: string }>(
      `SELECT storage_key FROM attachments WHERE storage_key IS NOT NULL
       EXCEPT SELECT attachment_key FROM archive_entries`,
    );
    return rows.map((row) => row.storage_key);
  }

  /** Unlike a selection, this includes rows that are numbered below 1. */
  async countRows(folderId: string, throughEntryNumber: number): Promise<number> {
    const { count } = await this.database.queryOne<{ count: number }>(
      'SELECT count(*) FROM archive_entries WHERE folder_id = $1 AND entry_number <= $2',
      [folderId, throughEntryNumber],
    );
    return count;
  }

  /** Yields entries of one folder in order. It holds no connection between batches, so a reader can be slow. */
  async *readBatches(selection: EntrySelection & { folderId: string }): AsyncGenerator<StoredEntry[]> {
    let { fromEntryNumber } = selection;
    let batch: StoredEntry[];
    do {
      batch = await this.findBatch({ ...selection, fromEntryNumber });
      fromEntryNumber = (batch.at(-1)?.entryNumber ?? 0) + 1;
      yield batch;
    } while (batch.length === BATCH_SIZE);
  }

  measureSelection(selection: EntrySelection): Promise<SelectionSize> {
    return this.database.queryOne(
      `SELECT count(*) AS "entryCount",
         coalesce(sum((details #>> '{attachment,sizeBytes}')::integer), 0) AS "attachmentBytes"
       FROM archive_entries WHERE ${SELECTION}`,
      getSelectionValues(selection),
    );
  }
}
