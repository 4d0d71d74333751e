import { Injectable } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import type { AuditActor } from '../audit-log/audit-actor.js';
import type { AuditEvent } from '../audit-log/audit-event.schemas.js';
import { AuditLogService } from '../audit-log/audit-log.service.js';
import { Database } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { OrganisationRepository } from '../organisation/organisation.repository.js';
import { OrganisationService } from '../organisation/organisation.service.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import { normaliseAddress } from './plugin-address.js';
import { PluginsRepository, type StoredPlugin } from './plugins.repository.js';
import {
  providerIdSchema,
  type AdminPluginList,
  type PluginAddress,
  type ProviderId,
  type UpdatePluginRequest,
} from './plugins.schemas.js';
import { runWithTimeout } from './provider-connection.js';
import { checkConnection } from './providers.js';

const UNCONFIGURED_PLUGIN = { name: null, address: null, enabled: false, linkCount: 0 };

function applyUpdate(
  provider: ProviderId,
  current: StoredPlugin | null,
  request: UpdatePluginRequest,
): StoredPlugin {
  const { name, address, enabled = false } = { ...current, ...request };
  if (name === undefined || address === undefined) {
    throw new ApiError('validation_failed', `name and address are required to set up provider ${provider}`);
  }
  return { provider, name, address: normaliseAddress(provider, address), enabled };
}

function createAuditEvent(
  { name, address, enabled }: StoredPlugin,
  wasEnabled: boolean,
  discardedLinkCount: number,
): AuditEvent {
  const state = enabled ? 'enabled' : 'disabled';
  const urls = address.smtpUrl ? [address.url, address.smtpUrl] : [address.url];
  return {
    type: 'plugin_updated',
    name,
    change: enabled === wasEnabled ? 'edited' : state,
    urls,
    discardedLinkCount,
  };
}

@Injectable()
export class AdminPluginsService {
  constructor(
    private readonly auditLogService: AuditLogService,
    private readonly database: Database,
    private readonly organisationRepository: OrganisationRepository,
    private readonly organisationService: OrganisationService,
    private readonly publisher: RealtimePublisher,
    private readonly repository: PluginsRepository,
  ) {}

  async listPlugins(): Promise<AdminPluginList> {
    const plugins = await this.repository.findPlugins();
    const items = providerIdSchema.options.map(
      (provider) =>
        plugins.find((plugin) => plugin.provider === provider) ?? { provider, ...UNCONFIGURED_PLUGIN },
    );
    return { items, nextCursor: null };
  }

  /** A new address discards every member's credentials in the same transaction. */
  updatePlugin(actor: AuditActor, provider: ProviderId, request: UpdatePluginRequest): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      await this.organisationRepository.lockOrganisation(transaction);
      const current = await this.repository.findPlugin(provider, transaction);
      const plugin = applyUpdate(provider, current, request);
      if (isDeepStrictEqual(plugin, current)) {
        return;
      }
      await this.repository.upsertPlugin(transaction, plugin);
      const discardedLinkCount = isDeepStrictEqual(plugin.address, current?.address)
        ? 0
        : await this.repository.deleteProviderLinks(transaction, provider);
      const event = createAuditEvent(plugin, current?.enabled ?? false, discardedLinkCount);
      await this.auditLogService.recordEvent(transaction, actor, event);
      const organisation = await this.organisationService.getOrganisation(transaction);
      transaction.afterCommit(() => {
        this.publisher.publishToEveryone('organisation:changed', organisation);
        this.publisher.publishToEveryone('plugin:changed', { provider });
      });
    });
  }

  testConnection(provider: ProviderId, address: PluginAddress): Promise<void> {
    return runWithTimeout((signal) =>
      checkConnection(provider, { address: normaliseAddress(provider, address), credentials: null, signal }),
    );
  }
}
