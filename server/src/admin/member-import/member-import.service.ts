import { Injectable } from '@nestjs/common';
import type { AuditActor } from '../../audit-log/audit-actor.js';
import { AuditLogService } from '../../audit-log/audit-log.service.js';
import { toMemberCreatedEvent } from '../../audit-log/audit-values.js';
import { Database, type Queryable } from '../../database/database.js';
import { ApiError } from '../../errors/api-error.js';
import { UsersRepository } from '../../users/users.repository.js';
import type { User } from '../../users/users.schemas.js';
import { AdminUsersRepository } from '../admin-users.repository.js';
import { AdminUsersService } from '../admin-users.service.js';
import { InvitationsService } from '../invitations.service.js';
import { planImport } from './import-plan.js';
import { MAX_LISTED_ROW_COUNT, type ImportPreview, type ImportResult } from './member-import.schemas.js';
import { parseMemberRow } from './member-row.js';
import { readMemberTable } from './member-table.js';

function isPrivileged({ roles }: User): boolean {
  return roles.some((role) => role !== 'member');
}

@Injectable()
export class MemberImportService {
  constructor(
    private readonly adminUsersRepository: AdminUsersRepository,
    private readonly adminUsersService: AdminUsersService,
    private readonly auditLogService: AuditLogService,
    private readonly database: Database,
    private readonly invitationsService: InvitationsService,
    private readonly usersRepository: UsersRepository,
  ) {}

  async previewImport(csvBytes: Uint8Array): Promise<ImportPreview> {
    const { fileError, ignoredColumns, rows } = readMemberTable(csvBytes);
    const accounts = await this.adminUsersRepository.findUniqueValues(this.database);
    const { newMembers, existingCount, rowErrors } = planImport(rows.map(parseMemberRow), accounts);
    return {
      fileError,
      ignoredColumns,
      newCount: newMembers.length,
      existingCount,
      invalidCount: rows.length - newMembers.length - existingCount,
      rowErrors: rowErrors.slice(0, MAX_LISTED_ROW_COUNT),
      newMembers: newMembers
        .slice(0, MAX_LISTED_ROW_COUNT)
        .map(({ displayName, email, extension, roles }) => ({ displayName, email, extension, roles })),
    };
  }

  /** Creates every new account or none. No client knows these users yet, so nothing is published. */
  async importMembers(actor: AuditActor, csvBytes: Uint8Array): Promise<ImportResult> {
    const { fileError, rows } = readMemberTable(csvBytes);
    const parsedRows = rows.map(parseMemberRow);
    return this.database.runTransaction(async (transaction) => {
      // Edits take this lock too, and a repeated request waits here and then finds nobody new.
      await this.usersRepository.lockAdminRole(transaction);
      const accounts = await this.adminUsersRepository.findUniqueValues(transaction);
      const { newMembers, rowErrors } = planImport(parsedRows, accounts);
      const firstError = fileError ?? rowErrors[0];
      if (firstError) {
        throw new ApiError(
          'import_invalid',
          `nothing was imported; first error: ${JSON.stringify(firstError)}`,
        );
      }
      if (newMembers.length > 0) {
        const users = await this.adminUsersService.createUsers(transaction, newMembers);
        const activeIds = users.filter(({ active }) => active).map(({ id }) => id);
        await this.invitationsService.queueInvitations(transaction, activeIds);
        await this.recordImport(transaction, actor, users);
      }
      return { createdCount: newMembers.length };
    });
  }

  /** Admins and auditors are recorded next to the summary, so that a large import cannot hide one. */
  private async recordImport(transaction: Queryable, actor: AuditActor, users: User[]): Promise<void> {
    await this.auditLogService.recordEvents(transaction, actor, [
      ...users.filter((user) => !isPrivileged(user)).map(toMemberCreatedEvent),
      ...users.filter(isPrivileged).map(toMemberCreatedEvent),
      { type: 'members_imported', memberCount: users.length },
    ]);
  }
}
