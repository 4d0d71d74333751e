import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';
import { formatTsQuery } from '../search/search-tokenizer.js';
import type { AuditEntry, AuditLogQuery } from './audit-log.schemas.js';

interface AuditFilter extends Pick<AuditLogQuery, 'category' | 'from' | 'until' | 'limit'> {
  terms: string[];
  beforeId: number | null;
}

interface AuditEntryRow extends Omit<AuditEntry, 'createdAt'> {
  createdAt: Date;
}

@Injectable()
export class AuditLogRepository {
  constructor(private readonly database: Database) {}

  findActor(queryable: Queryable, userId: string | null): Promise<AuditEntry['actor']> {
    return queryable.queryOptional('SELECT id, display_name AS name, email FROM users WHERE id = $1', [
      userId,
    ]);
  }

  async insertEntry(
    queryable: Queryable,
    { createdAt, actor, ipAddress, category, event }: Omit<AuditEntryRow, 'id'>,
    searchTokens: string[],
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO audit_entries
         (created_at, actor_id, actor_name, actor_email, ip_address, category, event, search_vector)
       VALUES ($1, $2, $3, $4, $5, $6, $7, array_to_tsvector($8))`,
      [createdAt, actor?.id, actor?.name, actor?.email, ipAddress, category, event, searchTokens],
    );
  }

  /** Returns the newest entries first. */
  async findEntries({ terms, category, from, until, beforeId, limit }: AuditFilter): Promise<AuditEntry[]> {
    const rows = await this.database.query<AuditEntryRow>(
      `SELECT id, created_at AS "createdAt", ip_address AS "ipAddress", category, event,
         CASE WHEN actor_id IS NOT NULL
           THEN json_build_object('id', actor_id, 'name', actor_name, 'email', actor_email)
         END AS actor
       FROM audit_entries
       WHERE ($1::tsquery IS NULL OR search_vector @@ $1)
         AND ($2::text IS NULL OR category = $2)
         AND ($3::timestamptz IS NULL OR created_at >= $3)
         AND ($4::timestamptz IS NULL OR created_at < $4)
         AND ($5::bigint IS NULL OR id < $5)
       ORDER BY id DESC
       LIMIT $6`,
      [terms.length > 0 ? formatTsQuery(terms) : null, category, from, until, beforeId, limit],
    );
    return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  }
}
