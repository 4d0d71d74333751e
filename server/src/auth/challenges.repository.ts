import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';

export interface Challenge {
  id: string;
  userId: string;
  codeHash: Buffer;
  codeSentAt: Date;
}

const CHALLENGE_COLUMNS = 'id, user_id AS "userId", code_hash AS "codeHash", code_sent_at AS "codeSentAt"';

@Injectable()
export class ChallengesRepository {
  constructor(private readonly database: Database) {}

  async insertChallenge(
    transaction: Queryable,
    { id, userId, codeHash, codeSentAt }: Challenge,
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO sign_in_challenges (id, user_id, code_hash, code_sent_at, password_checked_at)
       VALUES ($1, $2, $3, $4, $4)`,
      [id, userId, codeHash, codeSentAt],
    );
  }

  findStartedAfter(
    challengeId: string,
    cutoff: Date,
    queryable: Queryable = this.database,
  ): Promise<Challenge | null> {
    return queryable.queryOptional(
      `SELECT ${CHALLENGE_COLUMNS} FROM sign_in_challenges WHERE id = $1 AND password_checked_at > $2`,
      [challengeId, cutoff],
    );
  }

  async replaceCode(transaction: Queryable, { id, codeHash, codeSentAt }: Challenge): Promise<void> {
    await transaction.query(
      'UPDATE sign_in_challenges SET code_hash = $2, code_sent_at = $3, attempt_count = 0 WHERE id = $1',
      [id, codeHash, codeSentAt],
    );
  }

  /** Counts an attempt. Returns null unless the code was sent after `cutoff` and has attempts left. */
  consumeAttempt(challengeId: string, cutoff: Date, maxAttemptCount: number): Promise<Challenge | null> {
    return this.database.queryOptional(
      `UPDATE sign_in_challenges SET attempt_count = attempt_count + 1
       WHERE id = $1 AND code_sent_at > $2 AND attempt_count < $3
       RETURNING ${CHALLENGE_COLUMNS}`,
      [challengeId, cutoff, maxAttemptCount],
    );
  }

  /** Returns false when the challenge no longer exists. */
  async deleteChallenge(transaction: Queryable, challengeId: string): Promise<boolean> {
    const row = await transaction.queryOptional('DELETE FROM sign_in_challenges WHERE id = $1 RETURNING id', [
      challengeId,
    ]);
    return row !== null;
  }

  async deleteSentBefore(cutoff: Date): Promise<void> {
    await this.database.query('DELETE FROM sign_in_challenges WHERE code_sent_at < $1', [cutoff]);
  }
}
