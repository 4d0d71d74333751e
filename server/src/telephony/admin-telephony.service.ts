import { Injectable } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import type { AuditActor } from '../audit-log/audit-actor.js';
import { AuditLogService } from '../audit-log/audit-log.service.js';
import { Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { OrganisationRepository } from '../organisation/organisation.repository.js';
import { TelephonyRepository } from './telephony.repository.js';
import type { TelephonySettings } from './telephony.schemas.js';

@Injectable()
export class AdminTelephonyService {
  constructor(
    private readonly auditLog: AuditLogService,
    private readonly config: Config,
    private readonly database: Database,
    private readonly organisationRepository: OrganisationRepository,
    private readonly repository: TelephonyRepository,
  ) {}

  async getSettings(): Promise<TelephonySettings> {
    const numberPatterns = await this.repository.getNumberPatterns();
    if (this.config.sip === null) {
      return { state: 'not_configured', exchange: null, activeCallCount: 0, numberPatterns };
    }
    const { url, username, isSecure, maxCallCount } = this.config.sip;
    return {
      state: await this.repository.getRegistrationState(),
      exchange: { url, username, isSecure, maxCallCount },
      activeCallCount: (await this.repository.findActivePhones()).length,
      numberPatterns,
    };
  }

  async setNumberPatterns(actor: AuditActor, patterns: string[]): Promise<TelephonySettings> {
    const newPatterns = [...new Set(patterns)];
    await this.database.runTransaction(async (transaction) => {
      await this.organisationRepository.lockOrganisation(transaction);
      const oldPatterns = await this.repository.getNumberPatterns(transaction);
      if (!isDeepStrictEqual(oldPatterns, newPatterns)) {
        await this.repository.setNumberPatterns(transaction, newPatterns);
        const event = { type: 'number_patterns_changed', oldPatterns, newPatterns } as const;
        await this.auditLog.recordEvent(transaction, actor, event);
      }
    });
    return this.getSettings();
  }
}
