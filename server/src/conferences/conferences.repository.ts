import { Injectable } from '@nestjs/common';
import type { MediaState } from '../calls/calls.schemas.js';
import { Database } from '../database/database.js';
import type { SessionReference } from './conferences.schemas.js';

/** The current connection of a participant who has joined a conference. */
export interface ConferenceConnection extends SessionReference {
  roomId: string;
  socketId: string;
  media: MediaState;
}

@Injectable()
export class ConferencesRepository {
  constructor(private readonly database: Database) {}

  findConnections(callIds: string[]): Promise<ConferenceConnection[]> {
    return this.database.query<ConferenceConnection>(
      `SELECT call_id AS "callId", room_id AS "roomId", generation, socket_id AS "socketId", media
       FROM call_participants JOIN calls ON calls.id = call_id
       WHERE call_id = ANY ($1) AND generation IS NOT NULL AND transport = 'conference'`,
      [callIds],
    );
  }

  /** A call without a conversation or a meeting began between one member and one phone. */
  async isPhoneCallRoom(roomId: string): Promise<boolean> {
    const rows = await this.database.query(
      `SELECT FROM calls
       WHERE room_id = $1 AND transport = 'conference' AND conversation_id IS NULL AND meeting_id IS NULL`,
      [roomId],
    );
    return rows.length > 0;
  }

  async findEndedRoomIds(roomIds: string[]): Promise<string[]> {
    const rows = await this.database.query<{ roomId: string }>(
      `SELECT room_id AS "roomId" FROM calls
       WHERE room_id = ANY ($1) AND transport = 'conference' AND ended_at IS NOT NULL`,
      [roomIds],
    );
    return rows.map((row) => row.roomId);
  }
}
