import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import { AuditLogService } from '../audit-log/audit-log.service.js';
import { countCodePoints } from '../common/common.schemas.js';
import { Database, type Transaction } from '../database/database.js';
import { DevicesService } from '../devices/devices.service.js';
import { ApiError } from '../errors/api-error.js';
import {
  getAccountLimits,
  getOneTimeCodeLimit,
  getPasswordChangeLimit,
} from '../throttle/throttle-limits.js';
import { ThrottleService } from '../throttle/throttle.service.js';
import { AccountsRepository } from '../users/accounts.repository.js';
import { hashPassword, verifyPassword } from './password-hashing.js';
import { PasswordLinksService } from './password-links.service.js';
import {
  MIN_PASSWORD_LENGTH,
  type ChangePasswordRequest,
  type SetPasswordRequest,
  type SetPasswordResult,
} from './passwords.schemas.js';

function assertPasswordLength(password: string, field: string): void {
  if (countCodePoints(password) < MIN_PASSWORD_LENGTH) {
    throw new ApiError('password_too_weak', `${field} has fewer than ${MIN_PASSWORD_LENGTH} code points`, {
      field,
    });
  }
}

function createCurrentPasswordError(): ApiError {
  return new ApiError('wrong_current_password', 'currentPassword is wrong', { field: 'currentPassword' });
}

@Injectable()
export class PasswordsService {
  constructor(
    private readonly accountsRepository: AccountsRepository,
    private readonly auditLogService: AuditLogService,
    private readonly database: Database,
    private readonly devicesService: DevicesService,
    private readonly passwordLinks: PasswordLinksService,
    private readonly throttle: ThrottleService,
  ) {}

  /** Sets the password from an invitation or reset link, and signs out every device. */
  async setPassword({ token, password }: SetPasswordRequest, ipAddress: string): Promise<SetPasswordResult> {
    assertPasswordLength(password, 'password');
    const userId = await this.passwordLinks.getTokenUserId(token);
    const passwordHash = await hashPassword(password);
    const email = await this.database.runTransaction(async (transaction) => {
      const { user } = await this.accountsRepository.lockAccount(transaction, userId);
      // A concurrent request may have used the token before the lock was granted.
      await this.passwordLinks.getTokenUserId(token, transaction);
      await this.replacePassword(transaction, userId, passwordHash);
      await this.auditLogService.recordEvent(transaction, { userId, ipAddress }, { type: 'password_set' });
      return user.email;
    });
    await this.throttle.resetAttempts([...getAccountLimits(email, ipAddress), getOneTimeCodeLimit(userId)]);
    return { email };
  }

  /** Changes the password and signs out every device but the caller's. */
  async changePassword({ userId, deviceId }: Caller, request: ChangePasswordRequest): Promise<void> {
    assertPasswordLength(request.newPassword, 'newPassword');
    await this.throttle.consumeAttempt([getPasswordChangeLimit(userId)]);
    // Hashing can wait for a thread, so it must not hold a connection or the account's lock.
    const currentHash = await this.accountsRepository.getPasswordHash(userId);
    if (!(await verifyPassword(currentHash, request.currentPassword))) {
      throw createCurrentPasswordError();
    }
    const newHash = await hashPassword(request.newPassword);
    await this.database.runTransaction(async (transaction) => {
      const account = await this.accountsRepository.lockAccount(transaction, userId);
      if (account.passwordHash !== currentHash) {
        throw createCurrentPasswordError();
      }
      await this.replacePassword(transaction, userId, newHash, deviceId);
    });
    await this.throttle.resetAttempts([getPasswordChangeLimit(userId), getOneTimeCodeLimit(userId)]);
  }

  private async replacePassword(
    transaction: Transaction,
    userId: string,
    passwordHash: string,
    exceptDeviceId?: string,
  ): Promise<void> {
    await this.accountsRepository.updatePasswordHash(transaction, userId, passwordHash);
    await this.accountsRepository.deleteMailedSecrets(transaction, userId);
    await this.devicesService.revokeUserDevices(transaction, userId, exceptDeviceId);
  }
}
