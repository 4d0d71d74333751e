import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

interface WrappedKey {
  purpose: string;
  wrappedKey: Buffer;
}

@Injectable()
export class KeysRepository {
  constructor(private readonly database: Database) {}

  findAll(): Promise<WrappedKey[]> {
    return this.database.query('SELECT purpose, wrapped_key AS "wrappedKey" FROM wrapped_keys');
  }

  async insertIfAbsent({ purpose, wrappedKey }: WrappedKey): Promise<void> {
    await this.database.query(
      'INSERT INTO wrapped_keys (purpose, wrapped_key) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [purpose, wrappedKey],
    );
  }
}
