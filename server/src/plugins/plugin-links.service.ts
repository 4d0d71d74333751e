import { Injectable, type OnModuleInit } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import { Clock, MINUTE_MS } from '../common/clock.js';
import { Database } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { decryptBytes, encryptBytes } from '../keys/encryption.js';
import { KeyStore } from '../keys/key-store.js';
import { OrganisationRepository } from '../organisation/organisation.repository.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import { getPluginSignInLimit } from '../throttle/throttle-limits.js';
import { ThrottleService } from '../throttle/throttle.service.js';
import { UserEvents } from '../users/user-events.js';
import { PluginsRepository, type StoredPlugin } from './plugins.repository.js';
import type { Credentials, PluginAddress, PluginLink, PluginList, ProviderId } from './plugins.schemas.js';
import { runWithTimeout } from './provider-connection.js';
import { hasErrorCode } from './provider-errors.js';
import { checkConnection } from './providers.js';

/** Repeating rejected credentials sooner could lock the member's account at the provider. */
const REJECTION_BACKOFF_MS = 15 * MINUTE_MS;

/** A member's account at a provider. */
export interface LinkedAccount {
  linkId: string;
  pluginName: string;
  address: PluginAddress;
  credentials: Credentials;
}

function assertEnabled(provider: ProviderId, plugin: StoredPlugin | null): asserts plugin is StoredPlugin {
  if (!plugin?.enabled) {
    throw new ApiError('plugin_disabled', `provider ${provider} is disabled`);
  }
}

/** Binds a password to its address, so that even an edit of the database cannot send it to another host. */
function getEncryptionContext(userId: string, { url, smtpUrl }: PluginAddress): string {
  return JSON.stringify([userId, url, smtpUrl]);
}

/** The only code that reads or writes members' credentials. */
@Injectable()
export class PluginLinksService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly keyStore: KeyStore,
    private readonly organisationRepository: OrganisationRepository,
    private readonly publisher: RealtimePublisher,
    private readonly repository: PluginsRepository,
    private readonly throttleService: ThrottleService,
    private readonly userEvents: UserEvents,
  ) {}

  onModuleInit(): void {
    this.userEvents.onAvailabilityChanged(async ({ userId, isActiveMember }) => {
      if (!isActiveMember) {
        await this.repository.deleteUserLinks(userId);
      }
    });
  }

  /** Includes a disabled plug-in that the member is linked to, so that they can still disconnect. */
  async listPlugins(userId: string): Promise<PluginList> {
    const plugins = await this.repository.findPlugins();
    const links = await this.repository.findLinks(userId);
    const items = plugins
      .map(({ provider, name, enabled }) => ({
        provider,
        name,
        enabled,
        link: links.find((link) => link.provider === provider) ?? null,
      }))
      .filter(({ enabled, link }) => enabled || link !== null);
    return { items, nextCursor: null };
  }

  async connectAccount(userId: string, provider: ProviderId, credentials: Credentials): Promise<PluginLink> {
    const plugin = await this.repository.findPlugin(provider);
    assertEnabled(provider, plugin);
    await this.verifyCredentials(userId, plugin, credentials);
    const encryptedPassword = encryptBytes(
      this.keyStore.getKey('plugin-credentials'),
      Buffer.from(credentials.password),
      getEncryptionContext(userId, plugin.address),
    );
    return this.database.runTransaction(async (transaction) => {
      // An admin's update takes the same lock.
      await this.organisationRepository.lockOrganisation(transaction);
      const current = await this.repository.findPlugin(provider, transaction);
      if (!isDeepStrictEqual(current?.address, plugin.address)) {
        throw new ApiError(
          'service_unavailable',
          `the address of provider ${provider} changed during the check`,
        );
      }
      transaction.afterCommit(() => this.publisher.publishToUsers([userId], 'plugin:changed', { provider }));
      return this.repository.upsertLink(transaction, {
        userId,
        provider,
        accountLabel: credentials.username,
        encryptedPassword,
        connectedAt: this.clock.now(),
      });
    });
  }

  async disconnectAccount(userId: string, provider: ProviderId): Promise<void> {
    await this.repository.deleteLink(userId, provider);
    this.publisher.publishToUsers([userId], 'plugin:changed', { provider });
  }

  /** Never cached, so that disabling and disconnecting take effect at once on every node. */
  async getAccount(userId: string, provider: ProviderId): Promise<LinkedAccount> {
    const plugin = await this.repository.findPluginWithCredentials(userId, provider);
    assertEnabled(provider, plugin);
    if (plugin.accountLabel === null) {
      throw new ApiError('plugin_not_connected', `user ${userId} has no link to provider ${provider}`);
    }
    if (plugin.rejectedAt && this.clock.getElapsedMs(plugin.rejectedAt) < REJECTION_BACKOFF_MS) {
      throw new ApiError('plugin_credentials_rejected', `provider ${provider} has rejected the credentials`);
    }
    const { linkId, name: pluginName, address, accountLabel: username } = plugin;
    const password = decryptBytes(
      this.keyStore.getKey('plugin-credentials'),
      plugin.encryptedPassword,
      getEncryptionContext(userId, address),
    );
    return { linkId, pluginName, address, credentials: { username, password: password.toString() } };
  }

  /** Awaits an `operation` on `account`, and suspends the account if the provider rejects its credentials. */
  async trackRejection<Result>({ linkId }: LinkedAccount, operation: Promise<Result>): Promise<Result> {
    try {
      return await operation;
    } catch (error) {
      if (hasErrorCode(error, 'plugin_credentials_rejected')) {
        await this.repository.setRejectedAt(linkId, this.clock.now());
      }
      throw error;
    }
  }

  /** Throttled, because a provider can block this server's IP address after one member's failed logins. */
  private async verifyCredentials(
    userId: string,
    { provider, address }: StoredPlugin,
    credentials: Credentials,
  ): Promise<void> {
    const limits = [getPluginSignInLimit(userId)];
    await this.throttleService.consumeAttempt(limits);
    try {
      await runWithTimeout((signal) => checkConnection(provider, { address, credentials, signal }));
    } catch (error) {
      if (!hasErrorCode(error, 'plugin_credentials_rejected')) {
        await this.throttleService.decrementAttemptCounts(limits);
      }
      throw error;
    }
    await this.throttleService.decrementAttemptCounts(limits);
  }
}
