import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { createPage, decodeCursor } from '../common/pagination.js';
import { SESSION_IDLE_TIMEOUT_MS } from '../devices/sessions.service.js';
import { userSortKeySchema } from '../users/users.schemas.js';
import { AdminUsersRepository } from './admin-users.repository.js';
import type { AdminUserList, AdminUserQuery } from './admin-users.schemas.js';

@Injectable()
export class AdminUserListService {
  constructor(
    private readonly clock: Clock,
    private readonly repository: AdminUsersRepository,
  ) {}

  async listAccounts({ cursor, limit, ...filter }: AdminUserQuery): Promise<AdminUserList> {
    const [accounts, totalCount, statusCounts] = await Promise.all([
      this.repository.findAccounts(filter, {
        after: decodeCursor(cursor, userSortKeySchema),
        limit: limit + 1,
        deviceCutoff: this.clock.getOffsetTime(-SESSION_IDLE_TIMEOUT_MS),
      }),
      this.repository.countAccounts(filter),
      this.repository.countAccountsByStatus(),
    ]);
    return {
      ...createPage(accounts, limit, (account) => [account.displayName, account.id]),
      totalCount,
      statusCounts,
    };
  }
}
