import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';
import type { Device } from '../devices/devices.schemas.js';
import type { PushNotification, PushRegistration, PushTopic } from './push.schemas.js';

export interface PushDelivery {
  deviceId: string;
  notification: PushNotification;
}

/** A delivery with the current state of its device. */
export interface AddressedDelivery extends PushDelivery {
  platform: Device['platform'];
  pushEndpoint: string;
  hasSound: boolean;
  language: string;
}

@Injectable()
export class PushRepository {
  constructor(private readonly database: Database) {}

  /** Returns null when the device has signed out. */
  async findPlatform(transaction: Queryable, deviceId: string): Promise<Device['platform'] | null> {
    const row = await transaction.queryOptional<Pick<Device, 'platform'>>(
      'SELECT platform FROM devices WHERE id = $1',
      [deviceId],
    );
    return row?.platform ?? null;
  }

  async updateRegistration(
    transaction: Queryable,
    deviceId: string,
    { pushEndpoint, topics, hasSound }: PushRegistration,
  ): Promise<void> {
    await transaction.query(
      'UPDATE devices SET push_endpoint = $2, push_topics = $3, push_has_sound = $4 WHERE id = $1',
      [deviceId, pushEndpoint, topics, hasSound],
    );
  }

  async clearEndpoints(transaction: Queryable, pushEndpoints: string[]): Promise<void> {
    await transaction.query('UPDATE devices SET push_endpoint = NULL WHERE push_endpoint = ANY ($1)', [
      pushEndpoints,
    ]);
  }

  async findSubscribedDeviceIds(
    transaction: Queryable,
    userIds: string[],
    topic: PushTopic,
  ): Promise<string[]> {
    const rows = await transaction.query<{ id: string }>(
      'SELECT id FROM devices WHERE user_id = ANY ($1) AND push_endpoint IS NOT NULL AND $2 = ANY (push_topics)',
      [userIds, topic],
    );
    return rows.map((row) => row.id);
  }

  /** Returns one delivery for each device and conversation in which one of `messageIds` is unread. */
  findMessageDeliveries(messageIds: string[]): Promise<PushDelivery[]> {
    return this.database.query(
      `SELECT devices.id AS "deviceId", json_build_object(
         'kind', CASE WHEN bool_or(is_mention) THEN 'mention' ELSE 'message' END,
         'conversationId', messages.conversation_id,
         'sequence', max(messages.sequence)) AS notification
       FROM messages
       JOIN conversations ON conversations.id = messages.conversation_id
       JOIN memberships ON memberships.conversation_id = messages.conversation_id
       JOIN devices ON devices.user_id = memberships.user_id AND push_endpoint IS NOT NULL
       CROSS JOIN LATERAL (SELECT
         'mentions' = ANY (push_topics)
           AND messages.mentions @> jsonb_build_array(jsonb_build_object('userId', memberships.user_id)),
         CASE conversations.type WHEN 'direct' THEN 'directMessages' ELSE 'groupMessages' END
       ) AS derived (is_mention, topic)
       WHERE messages.id = ANY ($1) AND messages.kind <> 'system' AND messages.deleted_at IS NULL
         AND messages.sender_id <> memberships.user_id
         AND messages.sequence >= joined_sequence AND messages.sequence > last_read_sequence
         AND (is_mention OR (NOT muted AND topic = ANY (push_topics)))
       GROUP BY devices.id, messages.conversation_id`,
      [messageIds],
    );
  }

  /**
   * Returns those of `deliveries` that are still due: the device was seen after `sessionCutoff`, belongs to
   * an active member and is not in use, a message is unread, and an incoming call still rings.
   * A phone always gets calls, because it still counts as in use for a while after it loses its connection.
   */
  findDueDeliveries(deliveries: PushDelivery[], sessionCutoff: Date): Promise<AddressedDelivery[]> {
    return this.database.query(
      `SELECT "deviceId", notification, platform, push_endpoint AS "pushEndpoint",
         push_has_sound AS "hasSound", language
       FROM json_to_recordset($1) AS deliveries ("deviceId" uuid, notification jsonb)
       JOIN devices ON devices.id = "deviceId" AND push_endpoint IS NOT NULL AND last_seen_at > $2
       JOIN users ON users.id = devices.user_id AND is_active_member
       WHERE ((notification ? 'callId' AND platform <> 'web') OR NOT EXISTS (
           SELECT FROM presence_leases
           WHERE user_id = users.id AND device_id = devices.id AND presence = 'online'))
         AND NOT EXISTS (
           SELECT FROM memberships
           WHERE user_id = users.id AND conversation_id = (notification->>'conversationId')::uuid
             AND last_read_sequence >= (notification->>'sequence')::integer)
         AND (notification->>'kind' <> 'incomingCall' OR EXISTS (
           SELECT FROM call_participants
           WHERE user_id = users.id AND call_id = (notification->>'callId')::uuid AND state = 'ringing'))`,
      [JSON.stringify(deliveries), sessionCutoff],
    );
  }
}
