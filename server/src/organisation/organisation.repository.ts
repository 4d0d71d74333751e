import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';
import type { Organisation, OrganisationSettings } from './organisation.schemas.js';

export type NewOrganisation = Pick<Organisation, 'name' | 'defaultLanguage'>;

const PUBLIC_SETTING_COLUMNS = `name, default_language AS "defaultLanguage", default_map_area AS "defaultMapArea"`;

@Injectable()
export class OrganisationRepository {
  constructor(private readonly database: Database) {}

  findOrganisation(
    queryable: Queryable = this.database,
  ): Promise<Omit<Organisation, 'serverUrl' | 'hasPhoneExchange'> | null> {
    return queryable.queryOptional(
      `SELECT id, ${PUBLIC_SETTING_COLUMNS}, plugins_enabled AS "pluginsEnabled" FROM organisations`,
    );
  }

  getSettings(queryable: Queryable): Promise<OrganisationSettings> {
    return queryable.queryOne(
      `SELECT ${PUBLIC_SETTING_COLUMNS}, archive_new_conversations AS "archiveNewConversations" FROM organisations`,
    );
  }

  /** Returns false when the organisation already exists. */
  async insertIfAbsent(
    transaction: Queryable,
    organisation: NewOrganisation,
    createdAt: Date,
  ): Promise<boolean> {
    const row = await transaction.queryOptional(
      `INSERT INTO organisations (name, default_language, created_at) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING RETURNING id`,
      [organisation.name, organisation.defaultLanguage, createdAt],
    );
    return row !== null;
  }

  async lockOrganisation(transaction: Queryable): Promise<void> {
    await transaction.query('SELECT FROM organisations FOR NO KEY UPDATE');
  }

  async updateSettings(transaction: Queryable, settings: OrganisationSettings): Promise<void> {
    await transaction.query(
      `UPDATE organisations
       SET name = $1, default_language = $2, default_map_area = $3, archive_new_conversations = $4`,
      [settings.name, settings.defaultLanguage, settings.defaultMapArea, settings.archiveNewConversations],
    );
  }
}
