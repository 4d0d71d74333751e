import { Injectable } from '@nestjs/common';
import { isIP } from 'node:net';
import { z } from 'zod';
import { Clock } from '../common/clock.js';
import { createPage, decodeCursor } from '../common/pagination.js';
import type { Queryable } from '../database/database.js';
import { getIndexTokens } from '../search/search-tokenizer.js';
import type { AuditActor } from './audit-actor.js';
import { CATEGORY_BY_EVENT_TYPE, type AuditEvent } from './audit-event.schemas.js';
import { AuditLogRepository } from './audit-log.repository.js';
import type { AuditEntryList, AuditLogQuery } from './audit-log.schemas.js';

const SEARCHABLE_KEYS = ['name', 'displayName', 'email', 'title', 'query', 'fileName', 'ipAddress'];

/** Returns the strings at any depth of `source` whose key is one of SEARCHABLE_KEYS. */
function collectSearchableText(source: object): string[] {
  return Object.entries(source).flatMap(([key, value]: [string, unknown]) => {
    if (typeof value === 'object' && value !== null) {
      return collectSearchableText(value);
    }
    return typeof value === 'string' && SEARCHABLE_KEYS.includes(key) ? [value] : [];
  });
}

/** The insert-only record of sign-ins, administrative changes and access to the archive. */
@Injectable()
export class AuditLogService {
  constructor(
    private readonly clock: Clock,
    private readonly repository: AuditLogRepository,
  ) {}

  /** Pass the transaction of the change as `queryable`, so that neither commits without the other. */
  recordEvent(queryable: Queryable, actor: AuditActor, event: AuditEvent): Promise<void> {
    return this.recordEvents(queryable, actor, [event]);
  }

  /** Records `events` in their order, in one statement. */
  async recordEvents(
    queryable: Queryable,
    { userId, ipAddress }: AuditActor,
    events: AuditEvent[],
  ): Promise<void> {
    const actor = await this.repository.findActor(queryable, userId);
    await this.repository.insertEntries(
      queryable,
      { createdAt: this.clock.now(), actor, ipAddress },
      events.map((event) => ({
        category: CATEGORY_BY_EVENT_TYPE[event.type],
        event,
        searchTokens: getIndexTokens(collectSearchableText({ actor, ipAddress, event }).join(' ')),
      })),
    );
  }

  async listEntries({ query = '', cursor, limit, ...filter }: AuditLogQuery): Promise<AuditEntryList> {
    const entries = await this.repository.findEntries({
      ...filter,
      query,
      ipAddress: isIP(query) ? query.toLowerCase() : null,
      beforeId: decodeCursor(cursor, z.int()),
      limit: limit + 1,
    });
    return createPage(entries, limit, (entry) => entry.id);
  }
}
