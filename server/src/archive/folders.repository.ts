import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { formatListFilter } from '../search/search-tokenizer.js';
import type {
  ArchivingState,
  FailedFolder,
  Folder,
  FolderListQuery,
  Gap,
  Overview,
  StoredFolder,
} from './folder.schemas.js';
import type { IntegrityResult } from './integrity/integrity.schemas.js';

export type FolderSortKey = [isDirect: boolean, name: string, id: string];

interface FolderRow extends Omit<StoredFolder, 'createdAt' | 'lastEntryAt'> {
  createdAt: Date;
  lastEntryAt: Date;
}

/**
 * Only hashed values decide a gap: entry 1 states the first, and each later one lasts until the next entry.
 * `condition` is SQL that limits the entries.
 */
function formatGapsQuery(condition = 'true'): string {
  return `SELECT json_build_object('from', started_at, 'until', ended_at) FROM (
    SELECT 0 AS entry_number, details -> 'offSince' AS started_at, recorded_at AS ended_at FROM archive_entries
    WHERE folder_id = archive_folders.id AND entry_number = 1 AND details ? 'offSince'
    UNION ALL
    SELECT entry_number, to_jsonb(recorded_at), (SELECT min(recorded_at) FROM archive_entries
      WHERE folder_id = disabling.folder_id AND entry_number = disabling.entry_number + 1 AND ${condition})
    FROM archive_entries disabling
    WHERE folder_id = archive_folders.id AND entry_number >= 1 AND ${condition}
      AND details #>> '{systemEvent,type}' = 'archiving_disabled'
  ) gaps ORDER BY entry_number`;
}

/** `createdAt` decides which restores a folder states, so it is the hashed time of entry 1. */
const SELECT_FOLDERS = `SELECT id, conversation_id AS "conversationId", type, name,
    coalesce((SELECT recorded_at FROM archive_entries WHERE folder_id = archive_folders.id AND entry_number = 1
      LIMIT 1), created_at) AS "createdAt",
    (SELECT archived FROM conversations WHERE id = conversation_id) AS "isRecording",
    entry_count AS "entryCount", last_entry_at AS "lastEntryAt", last_check AS "lastCheck",
    ARRAY(${formatGapsQuery()}) AS gaps
  FROM archive_folders`;

function normalizeGap({ from, until }: Gap): Gap {
  return { from: new Date(from).toISOString(), until: until && new Date(until).toISOString() };
}

function toFolder(row: FolderRow): StoredFolder {
  const gaps = row.gaps.map(normalizeGap);
  return { ...row, createdAt: row.createdAt.toISOString(), lastEntryAt: row.lastEntryAt.toISOString(), gaps };
}

export function createFolderNotFoundError(folderId: string): ApiError {
  return new ApiError('not_found', `archive folder ${folderId} was not found`);
}

@Injectable()
export class FoldersRepository {
  constructor(private readonly database: Database) {}

  async findFolder(id: string): Promise<StoredFolder | null> {
    const row = await this.database.queryOptional<FolderRow>(`${SELECT_FOLDERS} WHERE id = $1`, [id]);
    return row && toFolder(row);
  }

  async getFolder(id: string): Promise<StoredFolder> {
    const folder = await this.findFolder(id);
    if (!folder) {
      throw createFolderNotFoundError(id);
    }
    return folder;
  }

  /** Returns groups before direct chats, each by name. */
  async findFolders(
    { type, query }: Pick<FolderListQuery, 'type' | 'query'>,
    after: FolderSortKey | null,
    limit: number,
  ): Promise<StoredFolder[]> {
    const rows = await this.database.query<FolderRow>(
      `${SELECT_FOLDERS}
       WHERE ($1::text IS NULL OR type = $1) AND ($2::tsquery IS NULL OR search_vector @@ $2)
         AND ($3::boolean IS NULL OR (type = 'direct', name, id) > ($3, $4::text, $5::uuid))
       ORDER BY type = 'direct', name, id LIMIT $6`,
      [type, formatListFilter(query), after?.[0], after?.[1], after?.[2], limit],
    );
    return rows.map(toFolder);
  }

  async findMemberFolders(userId: string): Promise<StoredFolder[]> {
    const rows = await this.database.query<FolderRow>(
      `${SELECT_FOLDERS}
       WHERE id IN (SELECT folder_id FROM archive_participants WHERE user_id = $1 AND was_member)
       ORDER BY type = 'direct', name, id`,
      [userId],
    );
    return rows.map(toFolder);
  }

  /** Returns the gaps as they were when the folder had `entryCount` entries. */
  async findGaps(id: string, entryCount: number): Promise<Gap[]> {
    const { gaps } = await this.database.queryOne<Pick<FolderRow, 'gaps'>>(
      `SELECT ARRAY(${formatGapsQuery('entry_number <= $2')}) AS gaps FROM archive_folders WHERE id = $1`,
      [id, entryCount],
    );
    return gaps.map(normalizeGap);
  }

  async findFolderIds(): Promise<string[]> {
    const rows = await this.database.query<{ id: string }>('SELECT id FROM archive_folders');
    return rows.map((row) => row.id);
  }

  /** Returns the folders that have grown since `updateProcessedEntryCount`. */
  findChangedFolders(): Promise<Pick<Folder, 'id' | 'name' | 'entryCount' | 'lastCheck'>[]> {
    return this.database.query(
      `SELECT id, name, entry_count AS "entryCount", last_check AS "lastCheck"
       FROM archive_folders WHERE entry_count <> processed_entry_count`,
    );
  }

  findFailedFolders(): Promise<FailedFolder[]> {
    return this.database.query(
      `SELECT id, name, last_check -> 'failedEntryNumber' AS "failedEntryNumber", false AS "isMissing"
       FROM archive_folders WHERE last_check @> '{"isValid": false}' ORDER BY name`,
    );
  }

  countFolders(): Promise<Pick<Overview, 'groupCount' | 'directCount' | 'entryCount'>> {
    return this.database.queryOne(
      `SELECT count(*) FILTER (WHERE type = 'group') AS "groupCount",
         count(*) FILTER (WHERE type = 'direct') AS "directCount", coalesce(sum(entry_count), 0) AS "entryCount"
       FROM archive_folders`,
    );
  }

  async updateProcessedEntryCount(id: string, entryCount: number): Promise<void> {
    await this.database.query('UPDATE archive_folders SET processed_entry_count = $2 WHERE id = $1', [
      id,
      entryCount,
    ]);
  }

  async updateLastCheck(id: string, result: IntegrityResult): Promise<void> {
    await this.database.query('UPDATE archive_folders SET last_check = $2 WHERE id = $1', [id, result]);
  }

  /** Runs `callback` on one node at a time. The lock does not delay appends to the folder. */
  runWithCheckpointLock(id: string, callback: () => Promise<void>): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      await transaction.query("SELECT pg_advisory_xact_lock(hashtext('sotto:checkpoints'), hashtext($1))", [
        id,
      ]);
      await callback();
    });
  }

  async getConversationName(transaction: Queryable, conversationId: string): Promise<string> {
    const { name } = await transaction.queryOne<{ name: string }>(
      'SELECT name FROM conversation_names WHERE conversation_id = $1',
      [conversationId],
    );
    return name;
  }

  async getArchivingState(conversationId: string): Promise<ArchivingState> {
    const row = await this.database.queryOne<
      Omit<ArchivingState, 'archivedSince'> & { archivedSince: Date | null }
    >(
      `SELECT archived, archive_folder_id AS "archiveFolderId",
         CASE WHEN archived THEN archiving_changed_at END AS "archivedSince"
       FROM conversations WHERE id = $1`,
      [conversationId],
    );
    return { ...row, archivedSince: row.archivedSince?.toISOString() ?? null };
  }
}
