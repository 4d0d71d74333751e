import { Injectable, type OnModuleInit } from '@nestjs/common';
import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import type { SignInFailureReason } from '../audit-log/audit-event.schemas.js';
import { AuditLogService } from '../audit-log/audit-log.service.js';
import { Clock, MINUTE_MS, SECOND_MS } from '../common/clock.js';
import { Database, type Queryable } from '../database/database.js';
import { DevicesService } from '../devices/devices.service.js';
import { ApiError, createRateLimitError } from '../errors/api-error.js';
import { HOURLY_SCHEDULE, JobQueue } from '../jobs/job-queue.js';
import { KeyStore } from '../keys/key-store.js';
import { MailService } from '../mail/mail.service.js';
import { verifyPassword } from '../passwords/password-hashing.js';
import { getAccountLimits, getAddressLimit, getOneTimeCodeLimit } from '../throttle/throttle-limits.js';
import { ThrottleService } from '../throttle/throttle.service.js';
import { AccountsRepository, type Account } from '../users/accounts.repository.js';
import type { User } from '../users/users.schemas.js';
import {
  ONE_TIME_CODE_LENGTH,
  type LoginRequest,
  type SignInChallenge,
  type SignInResult,
  type VerifyRequest,
} from './auth.schemas.js';
import { ChallengesRepository, type Challenge } from './challenges.repository.js';

const CODE_VALIDITY_MS = 5 * MINUTE_MS;
const MAX_CODE_ATTEMPT_COUNT = 5;
const RESEND_DELAY_MS = 30 * SECOND_MS;
/** How long after the password check a new code can be requested. */
const RESEND_WINDOW_MS = 30 * MINUTE_MS;

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'username or password is wrong');
}

function getFailureReason(account: Account | null): SignInFailureReason {
  if (!account) {
    return 'unknown_username';
  }
  return account.user.active ? 'wrong_password' : 'account_deactivated';
}

function createChallengeError(challengeId: string): ApiError {
  return new ApiError('challenge_expired', `challenge ${challengeId} is expired, used or out of attempts`);
}

/** Sign-in in two steps: the password, then a mailed one-time code. */
@Injectable()
export class SignInService implements OnModuleInit {
  constructor(
    private readonly accountsRepository: AccountsRepository,
    private readonly auditLogService: AuditLogService,
    private readonly challengesRepository: ChallengesRepository,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly devicesService: DevicesService,
    private readonly jobQueue: JobQueue,
    private readonly keyStore: KeyStore,
    private readonly mailService: MailService,
    private readonly throttle: ThrottleService,
  ) {}

  onModuleInit(): void {
    this.jobQueue.scheduleTask('delete_expired_challenges', HOURLY_SCHEDULE, () =>
      this.challengesRepository.deleteSentBefore(this.clock.getOffsetTime(-RESEND_WINDOW_MS)),
    );
  }

  async startSignIn(request: LoginRequest, ipAddress: string): Promise<SignInChallenge> {
    const account = await this.checkCredentials(request, ipAddress);
    await this.throttle.consumeAttempt([getOneTimeCodeLimit(account.user.id)]);
    return this.database.runTransaction(async (transaction) => {
      // The account may have changed while the password was being checked.
      const { user, passwordHash } = await this.accountsRepository.lockAccount(transaction, account.user.id);
      if (!user.active || passwordHash !== account.passwordHash) {
        throw createCredentialsError();
      }
      const challenge = await this.mailNewCode(transaction, user, randomUUID());
      await this.challengesRepository.insertChallenge(transaction, challenge);
      return { challengeId: challenge.id };
    });
  }

  /** Replaces the challenge's code. The id stays the same, so a lost response does not end the sign-in. */
  async resendCode(challengeId: string): Promise<SignInChallenge> {
    const { userId } = await this.getResendableChallenge(challengeId);
    await this.throttle.consumeAttempt([getOneTimeCodeLimit(userId)]);
    await this.database.runTransaction(async (transaction) => {
      const { user } = await this.accountsRepository.lockAccount(transaction, userId);
      // A concurrent request may have sent a code before the lock was granted.
      await this.getResendableChallenge(challengeId, transaction);
      await this.challengesRepository.replaceCode(
        transaction,
        await this.mailNewCode(transaction, user, challengeId),
      );
    });
    return { challengeId };
  }

  async completeSignIn(
    { challengeId, oneTimeCode, platform, deviceName }: VerifyRequest,
    ipAddress: string,
  ): Promise<SignInResult> {
    const { userId } = await this.checkCode(challengeId, oneTimeCode, ipAddress);
    const result = await this.database.runTransaction(async (transaction) => {
      const { user } = await this.accountsRepository.lockAccount(transaction, userId);
      if (!(await this.challengesRepository.deleteChallenge(transaction, challengeId))) {
        throw createChallengeError(challengeId);
      }
      const device = { userId, platform, name: deviceName ?? null };
      await this.auditLogService.recordEvent(
        transaction,
        { userId, ipAddress },
        { type: 'signed_in', platform, deviceName: device.name },
      );
      return { ...(await this.devicesService.createDevice(transaction, device)), user };
    });
    await this.throttle.resetAttempts([getOneTimeCodeLimit(userId)]);
    return result;
  }

  /** An unknown, invited or deactivated account costs the same work and gets the same reply as a wrong password. */
  private async checkCredentials({ username, password }: LoginRequest, ipAddress: string): Promise<Account> {
    const limits = [getAddressLimit(ipAddress), ...getAccountLimits(username, ipAddress)];
    await this.throttle.consumeAttempt(limits);
    const account = await this.accountsRepository.findByEmail(username);
    const isPasswordCorrect = await verifyPassword(account?.passwordHash ?? null, password);
    if (!isPasswordCorrect || !account?.user.active) {
      // An unknown username is not recorded, since people type their password into that field by mistake.
      await this.auditLogService.recordEvent(
        this.database,
        { userId: account?.user.id ?? null, ipAddress },
        { type: 'sign_in_failed', reason: getFailureReason(account) },
      );
      throw createCredentialsError();
    }
    await this.throttle.decrementAttemptCounts(limits);
    return account;
  }

  private async checkCode(challengeId: string, code: string, ipAddress: string): Promise<Challenge> {
    const cutoff = this.clock.getOffsetTime(-CODE_VALIDITY_MS);
    const challenge = await this.challengesRepository.consumeAttempt(
      challengeId,
      cutoff,
      MAX_CODE_ATTEMPT_COUNT,
    );
    if (!challenge) {
      throw createChallengeError(challengeId);
    }
    if (!timingSafeEqual(challenge.codeHash, this.hashCode(challengeId, code))) {
      await this.auditLogService.recordEvent(
        this.database,
        { userId: challenge.userId, ipAddress },
        { type: 'sign_in_failed', reason: 'wrong_code' },
      );
      throw new ApiError('invalid_one_time_code', 'oneTimeCode is wrong', { field: 'oneTimeCode' });
    }
    return challenge;
  }

  private async getResendableChallenge(challengeId: string, queryable?: Queryable): Promise<Challenge> {
    const cutoff = this.clock.getOffsetTime(-RESEND_WINDOW_MS);
    const challenge = await this.challengesRepository.findStartedAfter(challengeId, cutoff, queryable);
    if (!challenge) {
      throw createChallengeError(challengeId);
    }
    const remainingDelayMs = RESEND_DELAY_MS - this.clock.getElapsedMs(challenge.codeSentAt);
    if (remainingDelayMs > 0) {
      throw createRateLimitError(remainingDelayMs);
    }
    return challenge;
  }

  private async mailNewCode(transaction: Queryable, user: User, challengeId: string): Promise<Challenge> {
    const code = String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(ONE_TIME_CODE_LENGTH, '0');
    await this.mailService.queueMail(transaction, user, {
      type: 'oneTimeCode',
      code,
      validityMs: CODE_VALIDITY_MS,
    });
    return {
      id: challengeId,
      userId: user.id,
      codeHash: this.hashCode(challengeId, code),
      codeSentAt: this.clock.now(),
    };
  }

  private hashCode(challengeId: string, code: string): Buffer {
    return this.keyStore.computeHmac('one-time-code', `${challengeId}:${code}`);
  }
}
