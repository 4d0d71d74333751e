import { Injectable } from '@nestjs/common';
import { createPage, decodeCursor } from '../common/pagination.js';
import { getQueryTerms } from '../search/search-tokenizer.js';
import { UsersRepository } from './users.repository.js';
import { userSortKeySchema, type DirectoryQuery, type UserList } from './users.schemas.js';

@Injectable()
export class DirectoryService {
  constructor(private readonly usersRepository: UsersRepository) {}

  async listUsers({ ids, query = '', cursor, limit, language }: DirectoryQuery): Promise<UserList> {
    if (ids) {
      return { items: await this.usersRepository.findByIds(ids), nextCursor: null };
    }
    const terms = getQueryTerms(query);
    if (query !== '' && terms.length === 0) {
      return { items: [], nextCursor: null };
    }
    const after = decodeCursor(cursor, userSortKeySchema);
    const users = await this.usersRepository.findMatchingUsers({ terms, after, language, limit: limit + 1 });
    return createPage(users, limit, (user) => [user.displayName, user.id]);
  }
}
