import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';

export interface WrappedKey {
  purpose: string;
  wrappedKey: Buffer;
}

const SELECT_KEYS = 'SELECT purpose, wrapped_key AS "wrappedKey" FROM wrapped_keys';

@Injectable()
export class KeysRepository {
  constructor(private readonly database: Database) {}

  findAll(): Promise<WrappedKey[]> {
    return this.database.query(SELECT_KEYS);
  }

  lockAll(transaction: Queryable): Promise<WrappedKey[]> {
    return transaction.query(`${SELECT_KEYS} ORDER BY purpose FOR UPDATE`);
  }

  async updateKey(transaction: Queryable, { purpose, wrappedKey }: WrappedKey): Promise<void> {
    await transaction.query('UPDATE wrapped_keys SET wrapped_key = $2 WHERE purpose = $1', [
      purpose,
      wrappedKey,
    ]);
  }

  async insertIfAbsent({ purpose, wrappedKey }: WrappedKey): Promise<void> {
    await this.database.query(
      'INSERT INTO wrapped_keys (purpose, wrapped_key) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [purpose, wrappedKey],
    );
  }
}
