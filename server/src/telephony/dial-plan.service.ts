import { Injectable } from '@nestjs/common';
import { Config } from '../config/config.js';
import type { Queryable } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { getPhoneCallLimit } from '../throttle/throttle-limits.js';
import { ThrottleService } from '../throttle/throttle.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { matchesNumberPattern } from './number-patterns.js';
import { TelephonyRepository } from './telephony.repository.js';

const MAX_PHONE_COUNT_PER_MEMBER = 5;

/** Decides which numbers go to the PBX, and how often. */
@Injectable()
export class DialPlanService {
  constructor(
    private readonly config: Config,
    private readonly throttle: ThrottleService,
    private readonly repository: TelephonyRepository,
    private readonly usersRepository: UsersRepository,
  ) {}

  /** A member's extension never goes to the PBX, even while that member is inactive. */
  async isRoutedToExchange(dialledNumber: string): Promise<boolean> {
    if (this.config.sip === null || (await this.usersRepository.findMemberByExtension(dialledNumber))) {
      return false;
    }
    const patterns = await this.repository.getNumberPatterns();
    return patterns.some((pattern) => matchesNumberPattern(dialledNumber, pattern));
  }

  /** Throws while the PBX is unreachable, and when the user has dialled too often. */
  async consumeDialAttempt(userId: string): Promise<void> {
    const state = await this.repository.getRegistrationState();
    if (state !== 'registered') {
      throw new ApiError('exchange_unreachable', `the SIP registration state is ${state}`);
    }
    await this.throttle.consumeAttempt([getPhoneCallLimit(userId)]);
  }

  /** Throws unless the user may ring one more phone. Nobody gets more than half of the lines, rounded up. */
  async assertBelowPhoneLimit(transaction: Queryable, userId: string): Promise<void> {
    const lineCount = this.config.sip?.maxCallCount ?? 0;
    const maxPhoneCount = Math.min(MAX_PHONE_COUNT_PER_MEMBER, Math.ceil(lineCount / 2));
    if ((await this.repository.countActivePhones(transaction, userId)) >= maxPhoneCount) {
      throw new ApiError('phone_limit_reached', `user ${userId} is at the limit of ${maxPhoneCount} phones`);
    }
  }
}
