import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';
import { formatListFilter } from '../search/search-tokenizer.js';
import type { AuditEntry, AuditLogQuery } from './audit-log.schemas.js';

interface AuditFilter extends Pick<AuditLogQuery, 'query' | 'category' | 'from' | 'until' | 'limit'> {
  /** Matches exactly, or in the IPv4-mapped form that a dual-stack listener reports. */
  ipAddress: string | null;
  beforeId: number | null;
}

interface AuditEntryRow extends Omit<AuditEntry, 'createdAt'> {
  createdAt: Date;
}

interface IndexedEvent extends Pick<AuditEntry, 'category' | 'event'> {
  searchTokens: string[];
}

@Injectable()
export class AuditLogRepository {
  constructor(private readonly database: Database) {}

  findActor(queryable: Queryable, userId: string | null): Promise<AuditEntry['actor']> {
    return queryable.queryOptional('SELECT id, display_name AS name, email FROM users WHERE id = $1', [
      userId,
    ]);
  }

  async insertEntries(
    queryable: Queryable,
    { createdAt, actor, ipAddress }: Pick<AuditEntryRow, 'createdAt' | 'actor' | 'ipAddress'>,
    events: IndexedEvent[],
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO audit_entries
         (created_at, actor_id, actor_name, actor_email, ip_address, category, event, search_vector)
       SELECT $1, $2, $3, $4, $5, category, event, array_to_tsvector("searchTokens")
       FROM json_to_recordset($6) AS events (category text, event jsonb, "searchTokens" text[])`,
      [createdAt, actor?.id, actor?.name, actor?.email, ipAddress, JSON.stringify(events)],
    );
  }

  /** Returns the newest entries first. */
  async findEntries(filter: AuditFilter): Promise<AuditEntry[]> {
    const { query, category, from, until, beforeId, ipAddress, limit } = filter;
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
         AND ($6::text IS NULL OR ip_address IN ($6, '::ffff:' || $6))
       ORDER BY id DESC
       LIMIT $7`,
      [
        formatListFilter(query),
        category,
        from && new Date(from),
        until && new Date(until),
        beforeId,
        ipAddress,
        limit,
      ],
    );
    return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  }
}
