import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';
import type { PluginAddress, PluginLink, ProviderId } from './plugins.schemas.js';

export interface StoredPlugin {
  provider: ProviderId;
  name: string;
  address: PluginAddress;
  enabled: boolean;
}

interface StoredCredentials {
  linkId: string;
  accountLabel: string;
  encryptedPassword: Buffer;
  rejectedAt: Date | null;
}

type LinkRow = Omit<PluginLink, 'connectedAt'> & { connectedAt: Date };
type NewLink = Omit<LinkRow, 'id'> & Pick<StoredCredentials, 'encryptedPassword'>;
type PluginWithCredentials = StoredPlugin & (StoredCredentials | Record<keyof StoredCredentials, null>);

const PLUGIN_COLUMNS = `plugins.provider, plugins.name, address,
  (SELECT plugins.provider = ANY (plugins_enabled) FROM organisations) AS enabled`;
const LINK_COLUMNS =
  'id, user_id AS "userId", provider, account_label AS "accountLabel", connected_at AS "connectedAt"';

function toLink(row: LinkRow): PluginLink {
  return { ...row, connectedAt: row.connectedAt.toISOString() };
}

@Injectable()
export class PluginsRepository {
  constructor(private readonly database: Database) {}

  findPlugins(): Promise<(StoredPlugin & { linkCount: number })[]> {
    return this.database.query(
      `SELECT ${PLUGIN_COLUMNS}, (SELECT count(*) FROM plugin_links WHERE provider = plugins.provider) AS "linkCount"
       FROM plugins ORDER BY provider`,
    );
  }

  findPlugin(provider: ProviderId, queryable: Queryable = this.database): Promise<StoredPlugin | null> {
    return queryable.queryOptional(`SELECT ${PLUGIN_COLUMNS} FROM plugins WHERE provider = $1`, [provider]);
  }

  /** One statement, so that the credentials are those that were stored for this address. */
  findPluginWithCredentials(userId: string, provider: ProviderId): Promise<PluginWithCredentials | null> {
    return this.database.queryOptional(
      `SELECT ${PLUGIN_COLUMNS}, account_label AS "accountLabel", encrypted_password AS "encryptedPassword",
         plugin_links.id AS "linkId", rejected_at AS "rejectedAt"
       FROM plugins LEFT JOIN plugin_links ON plugin_links.provider = plugins.provider
         AND user_id = (SELECT id FROM users WHERE id = $1 AND active)
       WHERE plugins.provider = $2`,
      [userId, provider],
    );
  }

  async upsertPlugin(
    transaction: Queryable,
    { provider, name, address, enabled }: StoredPlugin,
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO plugins (provider, name, address) VALUES ($1, $2, $3)
       ON CONFLICT (provider) DO UPDATE SET name = $2, address = $3`,
      [provider, name, address],
    );
    await transaction.query(
      'UPDATE organisations SET plugins_enabled = array_remove(plugins_enabled, $1) || $2::text[]',
      [provider, enabled ? [provider] : []],
    );
  }

  async findLinks(userId: string): Promise<PluginLink[]> {
    const rows = await this.database.query<LinkRow>(
      `SELECT ${LINK_COLUMNS} FROM plugin_links WHERE user_id = $1`,
      [userId],
    );
    return rows.map(toLink);
  }

  async upsertLink(transaction: Queryable, link: NewLink): Promise<PluginLink> {
    const row = await transaction.queryOne<LinkRow>(
      `INSERT INTO plugin_links (user_id, provider, account_label, encrypted_password, connected_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (user_id, provider) DO UPDATE
         SET id = DEFAULT, account_label = $3, encrypted_password = $4, connected_at = $5, rejected_at = NULL
       RETURNING ${LINK_COLUMNS}`,
      [link.userId, link.provider, link.accountLabel, link.encryptedPassword, link.connectedAt],
    );
    return toLink(row);
  }

  async deleteLink(userId: string, provider: ProviderId): Promise<void> {
    await this.database.query('DELETE FROM plugin_links WHERE user_id = $1 AND provider = $2', [
      userId,
      provider,
    ]);
  }

  async deleteUserLinks(userId: string): Promise<void> {
    await this.database.query('DELETE FROM plugin_links WHERE user_id = $1', [userId]);
  }

  async setRejectedAt(linkId: string, rejectedAt: Date): Promise<void> {
    await this.database.query('UPDATE plugin_links SET rejected_at = $2 WHERE id = $1', [linkId, rejectedAt]);
  }

  /** Returns the number of deleted links. */
  async deleteProviderLinks(transaction: Queryable, provider: ProviderId): Promise<number> {
    const rows = await transaction.query('DELETE FROM plugin_links WHERE provider = $1 RETURNING id', [
      provider,
    ]);
    return rows.length;
  }
}
