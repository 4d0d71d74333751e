import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { createPage, decodeCursor } from '../common/pagination.js';
import { SESSION_IDLE_TIMEOUT_MS } from '../devices/sessions.service.js';
import { getQueryTerms } from '../search/search-tokenizer.js';
import { userSortKeySchema } from '../users/users.schemas.js';
import { AdminUsersRepository } from './admin-users.repository.js';
import type { AdminUserList, AdminUserQuery } from './admin-users.schemas.js';

@Injectable()
export class AdminUserListService {
  constructor(
    private readonly clock: Clock,
    private readonly repository: AdminUsersRepository,
  ) {}

  async listAccounts({ query = '', role, status, cursor, limit }: AdminUserQuery): Promise<AdminUserList> {
    const filter = { terms: getQueryTerms(query), role, status };
    const accounts = await this.repository.findAccounts(filter, {
      after: decodeCursor(cursor, userSortKeySchema),
      limit: limit + 1,
      deviceCutoff: this.clock.getOffsetTime(-SESSION_IDLE_TIMEOUT_MS),
    });
    return {
      ...createPage(accounts, limit, (account) => [account.displayName, account.id]),
      ...(await this.repository.countAccounts(filter)),
    };
  }
}
