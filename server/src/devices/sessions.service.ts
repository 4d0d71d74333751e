import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import { createBatchLoader } from '../common/batch-loader.js';
import { Clock, DAY_MS, MAX_CLOCK_SKEW_MS, MINUTE_MS } from '../common/clock.js';
import { ApiError } from '../errors/api-error.js';
import { hashToken } from '../keys/tokens.js';
import { findClaimedIssueTimeMs } from './access-token.js';
import { DevicesRepository, type LostPeriod, type Session } from './devices.repository.js';

export const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;

/** `last_seen_at` is written at most this often, so that most requests only read. */
const LAST_SEEN_RESOLUTION_MS = 5 * MINUTE_MS;

function wasIssuedDuring(accessToken: string, { from, until }: LostPeriod): boolean {
  const issuedAtMs = findClaimedIssueTimeMs(accessToken);
  return (
    issuedAtMs !== null && issuedAtMs >= from.getTime() - MAX_CLOCK_SKEW_MS && issuedAtMs < until.getTime()
  );
}

/** Decides whether a device is still signed in, and records its activity. */
@Injectable()
export class SessionsService {
  private readonly tokenLoader = createBatchLoader<string, Caller>((accessTokens) =>
    this.validateTokens(accessTokens),
  );

  constructor(
    private readonly clock: Clock,
    private readonly repository: DevicesRepository,
  ) {}

  async authenticateToken(accessToken: unknown): Promise<Caller> {
    if (typeof accessToken !== 'string') {
      throw new ApiError('token_invalid', 'access token is missing');
    }
    return this.tokenLoader.load(accessToken);
  }

  /** Returns, in the order of `deviceIds`, each device's current caller or the reason that it has none. */
  async validateDevices(deviceIds: string[]): Promise<(Caller | ApiError)[]> {
    const sessions = await this.repository.findSessionsByDeviceIds(deviceIds);
    const sessionsById = new Map(sessions.map((session) => [session.deviceId, session]));
    await this.recordActivity(sessions);
    return deviceIds.map((deviceId) => this.validateSession(sessionsById.get(deviceId)));
  }

  /** Returns null unless the device is still signed in. */
  async findDeviceCaller(deviceId: string): Promise<Caller | null> {
    const [result = null] = await this.validateDevices([deviceId]);
    return result instanceof ApiError ? null : result;
  }

  private async validateTokens(accessTokens: readonly string[]): Promise<(Caller | ApiError)[]> {
    const tokens = accessTokens.map((accessToken) => ({ accessToken, tokenHash: hashToken(accessToken) }));
    const sessions = await this.repository.findSessionsByTokenHashes(
      tokens.map(({ tokenHash }) => tokenHash),
    );
    const sessionsByHash = new Map(sessions.map((session) => [session.tokenHash.toString('hex'), session]));
    await this.recordActivity(sessions);
    const hasUnknownToken = sessions.length < new Set(accessTokens).size;
    const lostPeriods = hasUnknownToken ? await this.repository.findLostPeriods() : [];
    return tokens.map(({ accessToken, tokenHash }) => {
      const session = sessionsByHash.get(tokenHash.toString('hex'));
      // Such a token was not revoked, and `token_invalid` would make the device delete its outbox.
      if (!session && lostPeriods.some((period) => wasIssuedDuring(accessToken, period))) {
        return new ApiError('token_expired', 'access token was issued after the backup that was restored');
      }
      return this.validateSession(session);
    });
  }

  private validateSession(session: Session | undefined): Caller | ApiError {
    if (!session) {
      return new ApiError('token_invalid', 'access token is unknown or revoked');
    }
    if (!session.isUserActive) {
      return new ApiError('account_deactivated', `user ${session.userId} is deactivated`);
    }
    if (this.clock.getElapsedMs(session.lastSeenAt) >= SESSION_IDLE_TIMEOUT_MS) {
      return new ApiError(
        'token_expired',
        `access token was last used at ${session.lastSeenAt.toISOString()}`,
      );
    }
    return { userId: session.userId, orgId: session.orgId, deviceId: session.deviceId, roles: session.roles };
  }

  private async recordActivity(sessions: Session[]): Promise<void> {
    const deviceIds = sessions
      .filter((session) => this.clock.getElapsedMs(session.lastSeenAt) >= LAST_SEEN_RESOLUTION_MS)
      .filter((session) => !(this.validateSession(session) instanceof ApiError))
      .map((session) => session.deviceId);
    if (deviceIds.length > 0) {
      await this.repository.updateLastSeen(deviceIds, this.clock.now());
    }
  }
}
