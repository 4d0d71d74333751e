import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { uuidSchema } from '../common/common.schemas.js';
import { createPage, decodeCursor } from '../common/pagination.js';
import { getQueryTerms } from '../search/search-tokenizer.js';
import { UsersRepository, type UserScope } from './users.repository.js';
import { nameSchema, type UserList, type UserSearchQuery } from './users.schemas.js';

const sortKeySchema = z.tuple([nameSchema, uuidSchema]);

@Injectable()
export class DirectoryService {
  constructor(private readonly usersRepository: UsersRepository) {}

  async searchUsers(scope: UserScope, { query = '', cursor, limit }: UserSearchQuery): Promise<UserList> {
    const terms = getQueryTerms(query);
    if (query !== '' && terms.length === 0) {
      return { items: [], nextCursor: null };
    }
    const after = decodeCursor(cursor, sortKeySchema);
    const users = await this.usersRepository.findMatching({ scope, terms, after, limit: limit + 1 });
    return createPage(users, limit, (user) => [user.displayName, user.id]);
  }

  async listUsersByIds(userIds: string[]): Promise<UserList> {
    return { items: await this.usersRepository.findByIds(userIds), nextCursor: null };
  }
}
