import { Injectable } from '@nestjs/common';
import { OPERATOR_ACTOR } from '../audit-log/audit-actor.js';
import { AuditLogService } from '../audit-log/audit-log.service.js';
import { Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { OperatorError } from '../errors/operator-error.js';
import { KeyStore } from '../keys/key-store.js';

@Injectable()
export class KeyRotationService {
  constructor(
    private readonly auditLog: AuditLogService,
    private readonly config: Config,
    private readonly database: Database,
    private readonly keyStore: KeyStore,
  ) {}

  async rotateMasterKey(newMasterKey: Buffer): Promise<void> {
    if (newMasterKey.equals(this.config.masterKey)) {
      throw new OperatorError('NEW_MASTER_KEY must differ from MASTER_KEY.');
    }
    await this.database.runTransaction(async (transaction) => {
      await this.keyStore.rewrapKeys(transaction, newMasterKey);
      await this.auditLog.recordEvent(transaction, OPERATOR_ACTOR, { type: 'master_key_rotated' });
    });
  }
}
