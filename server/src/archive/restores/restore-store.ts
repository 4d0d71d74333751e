import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { stringify as stringifySorted } from 'safe-stable-stringify';
import { OPERATOR_ACTOR } from '../../audit-log/audit-actor.js';
import { AuditLogService } from '../../audit-log/audit-log.service.js';
import { Config } from '../../config/config.js';
import { Database } from '../../database/database.js';
import { ArchiveSigner } from '../integrity/archive-signer.js';
import { appendJsonLines, parseJsonLine } from '../integrity/json-lines.js';
import { summarizeRestore } from './restore-summaries.js';
import { restoreRecordSchema, type RestoreRecord } from './restore.schemas.js';
import { RestoresRepository } from './restores.repository.js';

function encodeSignedValues(record: Omit<RestoreRecord, 'signature'>): Buffer {
  const { id, from, until, folders, lostUnarchivedKeys } = record;
  return Buffer.from(
    stringifySorted(['sotto-archive-restore', id, from, until, folders, lostUnarchivedKeys]),
  );
}

/**
 * The signed records of restores. The database and STORAGE_DIRECTORY each hold a copy, so a record is kept
 * when one of them is changed or restored.
 */
@Injectable()
export class RestoreStore {
  private readonly path: string;

  constructor(
    config: Config,
    private readonly auditLog: AuditLogService,
    private readonly database: Database,
    private readonly repository: RestoresRepository,
    private readonly signer: ArchiveSigner,
  ) {
    this.path = join(config.storageDirectory, 'archive-restores.jsonl');
  }

  /** Returns the authentic records of both copies, oldest first. */
  async readRecords(): Promise<RestoreRecord[]> {
    return this.parseRecords([
      ...(await this.readFileLines()),
      ...(await this.repository.findSignedRecords()),
    ]);
  }

  /** Signs and stores a new record, and gives each copy the earlier records that it lacks. */
  async addRecord(values: Omit<RestoreRecord, 'id' | 'signature'>): Promise<RestoreRecord> {
    const unsigned = { id: randomUUID(), ...values };
    const signature = this.signer.signBytes(encodeSignedValues(unsigned)).toString('base64');
    const newRecord = { ...unsigned, signature };
    const records = [...(await this.readRecords()), newRecord];
    await this.updateFile(records);
    await this.updateDatabase(records);
    return newRecord;
  }

  private async updateFile(records: RestoreRecord[]): Promise<void> {
    const storedIds = this.parseRecords(await this.readFileLines()).map(({ id }) => id);
    await appendJsonLines(
      this.path,
      records.filter(({ id }) => !storedIds.includes(id)),
    );
  }

  private updateDatabase(records: RestoreRecord[]): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      for (const record of records) {
        if (await this.repository.insertIfAbsent(transaction, record)) {
          const event = { type: 'backup_restored', restore: summarizeRestore(record) } as const;
          await this.auditLog.recordEvent(transaction, OPERATOR_ACTOR, event);
        }
      }
    });
  }

  private async readFileLines(): Promise<string[]> {
    return existsSync(this.path) ? (await readFile(this.path, 'utf8')).split('\n') : [];
  }

  private parseRecords(lines: string[]): RestoreRecord[] {
    const records = [...new Set(lines)]
      .flatMap((line) => parseJsonLine(line, restoreRecordSchema) ?? [])
      .filter((record) =>
        this.signer.verifySignature(encodeSignedValues(record), Buffer.from(record.signature, 'base64')),
      );
    const recordsById = new Map(records.map((record) => [record.id, record]));
    return [...recordsById.values()].sort((left, right) => Date.parse(left.until) - Date.parse(right.until));
  }
}
