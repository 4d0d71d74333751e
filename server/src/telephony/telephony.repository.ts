import { Injectable } from '@nestjs/common';
import type { CallState, MediaState } from '../calls/calls.schemas.js';
import type { PhoneReference } from '../calls/phone-calls.service.js';
import { Database, type Queryable } from '../database/database.js';
import type { RegistrationState } from './telephony.schemas.js';

/** A phone that rings or is in a call. */
export interface ActivePhone extends PhoneReference {
  state: 'ringing' | 'joined';
  phoneNumber: string | null;
  /** Null for a phone that dialled in. */
  inviterExtension: string | null;
  media: MediaState;
  roomId: string;
  callState: CallState;
}

@Injectable()
export class TelephonyRepository {
  constructor(private readonly database: Database) {}

  async getNumberPatterns(queryable: Queryable = this.database): Promise<string[]> {
    const { patterns } = await queryable.queryOne<{ patterns: string[] }>(
      'SELECT number_patterns AS patterns FROM organisations',
    );
    return patterns;
  }

  async setNumberPatterns(transaction: Queryable, patterns: string[]): Promise<void> {
    await transaction.query('UPDATE organisations SET number_patterns = $1', [patterns]);
  }

  async getRegistrationState(): Promise<RegistrationState> {
    const { state } = await this.database.queryOne<{ state: RegistrationState }>(
      'SELECT state FROM sip_registration',
    );
    return state;
  }

  async setRegistrationState(state: RegistrationState): Promise<void> {
    await this.database.query('UPDATE sip_registration SET state = $1 WHERE state <> $1', [state]);
  }

  findActivePhones(): Promise<ActivePhone[]> {
    return this.database.query<ActivePhone>(
      `SELECT call_id AS "callId", generation, phone.state, phone_number AS "phoneNumber", media,
         inviter.extension AS "inviterExtension", room_id AS "roomId", calls.state AS "callState"
       FROM call_participants phone
       JOIN calls ON calls.id = call_id
       LEFT JOIN users inviter ON inviter.id = inviter_id
       WHERE phone.user_id IS NULL AND phone.state IN ('ringing', 'joined')
       ORDER BY phone.id`,
    );
  }

  /** Returns the rooms of the running calls that have or had a phone. */
  async findPhoneRoomIds(): Promise<string[]> {
    const rows = await this.database.query<{ roomId: string }>(
      `SELECT room_id AS "roomId" FROM calls
       WHERE ended_at IS NULL AND EXISTS (SELECT FROM call_participants WHERE call_id = calls.id AND user_id IS NULL)`,
    );
    return rows.map((row) => row.roomId);
  }

  async countActivePhones(transaction: Queryable, inviterId: string): Promise<number> {
    const { count } = await transaction.queryOne<{ count: number }>(
      `SELECT count(*) FROM call_participants
       WHERE user_id IS NULL AND state IN ('ringing', 'joined') AND inviter_id = $1`,
      [inviterId],
    );
    return count;
  }

  /** Returns null unless both the phone and `deviceId` are in the call. */
  findJoinedPhone(callId: string, participantId: string, deviceId: string): Promise<PhoneReference | null> {
    return this.database.queryOptional<PhoneReference>(
      `SELECT call_id AS "callId", generation FROM call_participants
       WHERE call_id = $1 AND id = $2 AND user_id IS NULL AND state = 'joined'
         AND EXISTS (SELECT FROM call_participants WHERE call_id = $1 AND device_id = $3)`,
      [callId, participantId, deviceId],
    );
  }

  async isCallRefused(callId: string): Promise<boolean> {
    const rows = await this.database.query(
      "SELECT FROM calls WHERE id = $1 AND end_reason IN ('busy', 'declined')",
      [callId],
    );
    return rows.length > 0;
  }
}
