import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../../database/database.js';
import type { RestoreRecord } from './restore.schemas.js';

@Injectable()
export class RestoresRepository {
  constructor(private readonly database: Database) {}

  /** Returns the JSON of each record. */
  async findSignedRecords(): Promise<string[]> {
    const rows = await this.database.query<{ signed_record: string }>('SELECT signed_record FROM restores');
    return rows.map((row) => row.signed_record);
  }

  /** Returns false when the database already has `record`. */
  async insertIfAbsent(transaction: Queryable, record: RestoreRecord): Promise<boolean> {
    const row = await transaction.queryOptional(
      `INSERT INTO restores (id, lost_from, lost_until, signed_record) VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING RETURNING id`,
      [record.id, record.from, record.until, JSON.stringify(record)],
    );
    return row !== null;
  }
}
