import { Injectable } from '@nestjs/common';
import type { UserActor } from '../audit-log/audit-actor.js';
import type { AuditEvent, AuditSubject } from '../audit-log/audit-event.schemas.js';
import { AuditLogService } from '../audit-log/audit-log.service.js';
import { Database } from '../database/database.js';
import type { EntryFilter } from './entry.schemas.js';
import type { ExportRequest } from './export/export.schemas.js';
import { PeopleRepository } from './people.repository.js';

type AuditFilter = Extract<AuditEvent, { type: 'archive_viewed' }>['filter'];

function toSubject({ id, name }: AuditSubject): AuditSubject {
  return { id, name };
}

/** Writes each access to the audit log. Callers await it before they return any archived content. */
@Injectable()
export class ArchiveAccessLog {
  constructor(
    private readonly auditLog: AuditLogService,
    private readonly database: Database,
    private readonly peopleRepository: PeopleRepository,
  ) {}

  /** `scope` is null for the list of folders and for a search across them. */
  async recordRead(
    actor: UserActor,
    scope: AuditSubject | null,
    entryFilter: EntryFilter = {},
  ): Promise<void> {
    const { query } = entryFilter;
    const fields = { folder: scope && toSubject(scope), filter: await this.createAuditFilter(entryFilter) };
    await this.recordEvent(
      actor,
      query ? { type: 'archive_searched', query, ...fields } : { type: 'archive_viewed', ...fields },
    );
  }

  async recordExport(actor: UserActor, request: ExportRequest, name: string): Promise<void> {
    await this.recordEvent(actor, {
      type: 'archive_exported',
      scope: request.scope,
      subject: { id: request.id, name },
      format: request.format,
      filter: { ...(await this.createAuditFilter(request)), query: request.query },
    });
  }

  recordCheck(actor: UserActor, folder: AuditSubject, isValid: boolean): Promise<void> {
    return this.recordEvent(actor, { type: 'archive_verified', folder: toSubject(folder), isValid });
  }

  recordAttachment(actor: UserActor, folder: AuditSubject, fileName: string): Promise<void> {
    return this.recordEvent(actor, { type: 'archive_attachment_opened', folder, fileName });
  }

  private recordEvent(actor: UserActor, event: AuditEvent): Promise<void> {
    return this.auditLog.recordEvent(this.database, actor, event);
  }

  private async createAuditFilter({ from, until, senderId }: EntryFilter): Promise<AuditFilter> {
    if (!from && !until && !senderId) {
      return undefined;
    }
    return {
      from,
      until,
      sender: senderId ? toSubject(await this.peopleRepository.getPerson(senderId)) : undefined,
    };
  }
}
