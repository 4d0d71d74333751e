import { Injectable } from '@nestjs/common';
import { Config } from '../config/config.js';
import type { Queryable } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { OrganisationRepository } from './organisation.repository.js';
import type { Organisation } from './organisation.schemas.js';

@Injectable()
export class OrganisationService {
  constructor(
    private readonly config: Config,
    private readonly repository: OrganisationRepository,
  ) {}

  async getOrganisation(queryable?: Queryable): Promise<Organisation> {
    const organisation = await this.repository.findOrganisation(queryable);
    if (!organisation) {
      throw new ApiError('service_unavailable', 'no organisation exists: run the bootstrap command');
    }
    return { ...organisation, serverUrl: this.config.publicUrl, hasPhoneExchange: this.config.sip !== null };
  }
}
