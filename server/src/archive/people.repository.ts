import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import type { Recipient } from '../mail/render-mail.js';
import { formatListFilter } from '../search/search-tokenizer.js';
import type { Person } from './entry.schemas.js';
import type { ParticipantListQuery } from './folder.schemas.js';

const SELECT_PEOPLE = 'SELECT id, display_name AS name, email FROM users';
const FIND_PEOPLE = { name: 'find_archive_people', text: `${SELECT_PEOPLE} WHERE id = ANY ($1)` };

@Injectable()
export class PeopleRepository {
  constructor(private readonly database: Database) {}

  findPeople(queryable: Queryable, userIds: string[]): Promise<Person[]> {
    return queryable.query(FIND_PEOPLE, [userIds]);
  }

  async getPerson(userId: string): Promise<Person> {
    const [person] = await this.findPeople(this.database, [userId]);
    if (!person) {
      throw new ApiError('not_found', `user ${userId} was not found`);
    }
    return person;
  }

  /** Includes deactivated accounts, whose conversations are the ones most often asked for. */
  findParticipants(
    { folderId, query }: Pick<ParticipantListQuery, 'folderId' | 'query'>,
    after: [name: string, id: string] | null,
    limit: number,
  ): Promise<Person[]> {
    return this.database.query(
      `${SELECT_PEOPLE}
       WHERE EXISTS (SELECT FROM archive_participants WHERE user_id = id AND ($1::uuid IS NULL OR folder_id = $1))
         AND ($2::tsquery IS NULL OR search_vector @@ $2)
         AND ($3::text IS NULL OR (display_name, id) > ($3, $4::uuid))
       ORDER BY display_name, id LIMIT $5`,
      [folderId, formatListFilter(query), after?.[0], after?.[1], limit],
    );
  }

  /** Returns everyone who was a member while archiving was on. */
  findFolderMembers(folderId: string): Promise<Person[]> {
    return this.database.query(
      `${SELECT_PEOPLE} JOIN archive_participants ON user_id = id
       WHERE folder_id = $1 AND was_member ORDER BY display_name, id`,
      [folderId],
    );
  }

  findAdminsAndAuditors(): Promise<Recipient[]> {
    return this.database.query(
      `SELECT email, display_name AS "displayName", language FROM users WHERE active AND roles && '{admin,auditor}'`,
    );
  }
}
