import { Injectable } from '@nestjs/common';
import type { AuditActor } from '../audit-log/audit-actor.js';
import { AuditLogService } from '../audit-log/audit-log.service.js';
import { findChangedValues } from '../audit-log/audit-values.js';
import { Database } from '../database/database.js';
import { OrganisationRepository } from '../organisation/organisation.repository.js';
import type {
  OrganisationSettings,
  UpdateOrganisationRequest,
} from '../organisation/organisation.schemas.js';
import { OrganisationService } from '../organisation/organisation.service.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';

@Injectable()
export class OrganisationSettingsService {
  constructor(
    private readonly auditLogService: AuditLogService,
    private readonly database: Database,
    private readonly organisationService: OrganisationService,
    private readonly publisher: RealtimePublisher,
    private readonly repository: OrganisationRepository,
  ) {}

  getSettings(): Promise<OrganisationSettings> {
    return this.repository.getSettings(this.database);
  }

  updateSettings(actor: AuditActor, request: UpdateOrganisationRequest): Promise<OrganisationSettings> {
    return this.database.runTransaction(async (transaction) => {
      await this.repository.lockOrganisation(transaction);
      const current = await this.repository.getSettings(transaction);
      const changes = findChangedValues(current, request);
      if (!changes) {
        return current;
      }
      const settings = { ...current, ...request };
      await this.repository.updateSettings(transaction, settings);
      await this.auditLogService.recordEvent(transaction, actor, {
        type: 'organisation_updated',
        ...changes,
      });
      const organisation = await this.organisationService.getOrganisation(transaction);
      transaction.afterCommit(() => this.publisher.publishToEveryone('organisation:changed', organisation));
      return settings;
    });
  }
}
