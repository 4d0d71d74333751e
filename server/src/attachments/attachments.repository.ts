import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';
import type { Attachment, CreateAttachmentRequest } from './attachments.schemas.js';
import type { Thumbnail } from './thumbnails.js';

interface NewAttachment extends CreateAttachmentRequest {
  uploaderId: string;
  source: Attachment['source'];
  expiresAt: Date;
}

interface UploadReference {
  senderId: string;
  conversationId: string;
  attachmentId?: string | null;
}

export type PendingAttachment = Pick<Attachment, 'id' | 'kind' | 'sizeBytes'>;
type StoredContent = Pick<Attachment, 'storageKey' | 'sha256'>;
export type StoredThumbnail = Thumbnail & { storageKey: string };
export type StoredAttachment = Attachment & { thumbnailKey: string | null };

const PENDING_COLUMNS = 'id, kind, size_bytes AS "sizeBytes"';
const ATTACHMENT_COLUMNS = `${PENDING_COLUMNS}, source, file_name AS "fileName", mime,
  duration_ms AS "durationMs", width, height, waveform, thumbhash, storage_key AS "storageKey", sha256`;

@Injectable()
export class AttachmentsRepository {
  constructor(private readonly database: Database) {}

  /** Returns null when the uploader is not a member of the conversation. */
  insertAttachment(attachment: NewAttachment): Promise<PendingAttachment | null> {
    const { conversationId, uploaderId, kind, source, fileName, mime, sizeBytes } = attachment;
    const { durationMs, width, height, waveform, expiresAt } = attachment;
    return this.database.queryOptional(
      `INSERT INTO attachments (conversation_id, uploader_id, kind, source, file_name, mime, size_bytes,
         duration_ms, width, height, waveform, expires_at)
       SELECT conversation_id, user_id, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12
       FROM memberships WHERE conversation_id = $1 AND user_id = $2
       RETURNING ${PENDING_COLUMNS}`,
      [
        conversationId,
        uploaderId,
        kind,
        source,
        fileName,
        mime,
        sizeBytes,
        durationMs,
        width,
        height,
        waveform,
        expiresAt,
      ],
    );
  }

  findPendingAttachment(id: string): Promise<PendingAttachment | null> {
    return this.database.queryOptional(
      `SELECT ${PENDING_COLUMNS} FROM attachments WHERE id = $1 AND storage_key IS NULL`,
      [id],
    );
  }

  findStoredAttachment(id: string): Promise<StoredAttachment | null> {
    return this.database.queryOptional(
      `SELECT ${ATTACHMENT_COLUMNS}, thumbnail_key AS "thumbnailKey"
       FROM attachments WHERE id = $1 AND storage_key IS NOT NULL`,
      [id],
    );
  }

  /** Finds, by the index of its reference, each attachment that its sender uploaded for that conversation. */
  async findUploads(
    transaction: Queryable,
    references: UploadReference[],
  ): Promise<ReadonlyMap<number, Attachment>> {
    if (!references.some((reference) => reference.attachmentId)) {
      return new Map();
    }
    const rows = await transaction.query<Attachment & { ordinal: number }>(
      `SELECT ordinal, ${ATTACHMENT_COLUMNS}
       FROM unnest($1::uuid[], $2::uuid[], $3::uuid[])
           WITH ORDINALITY AS input (id, uploader_id, conversation_id, ordinal)
         JOIN attachments USING (id, uploader_id, conversation_id)
       WHERE storage_key IS NOT NULL FOR KEY SHARE OF attachments`,
      [
        references.map((reference) => reference.attachmentId),
        references.map((reference) => reference.senderId),
        references.map((reference) => reference.conversationId),
      ],
    );
    return new Map(rows.map(({ ordinal, ...attachment }) => [ordinal - 1, attachment]));
  }

  /** True while the attachment's uploader is a member and no message has referred to it. */
  async isUnsentUpload(userId: string, id: string): Promise<boolean> {
    const row = await this.database.queryOptional(
      `SELECT 1 FROM attachments JOIN memberships USING (conversation_id)
       WHERE id = $2 AND uploader_id = $1 AND user_id = $1 AND expires_at IS NOT NULL
         AND NOT EXISTS (SELECT FROM messages WHERE attachment_id = $2)`,
      [userId, id],
    );
    return row !== null;
  }

  async hasReadableMessage(userId: string, id: string): Promise<boolean> {
    const row = await this.database.queryOptional(
      `SELECT 1 FROM messages JOIN memberships USING (conversation_id)
       WHERE attachment_id = $2 AND user_id = $1 AND sequence >= joined_sequence LIMIT 1`,
      [userId, id],
    );
    return row !== null;
  }

  /** Returns false when the attachment already has a thumbnail or content. */
  async setPoster(id: string, { storageKey, thumbhash }: StoredThumbnail): Promise<boolean> {
    const row = await this.database.queryOptional(
      `UPDATE attachments SET thumbnail_key = $2, thumbhash = $3
       WHERE id = $1 AND thumbnail_key IS NULL AND storage_key IS NULL RETURNING id`,
      [id, storageKey, thumbhash],
    );
    return row !== null;
  }

  /** An image's measured dimensions replace the declared ones. Returns null when there is content already. */
  setContent(
    id: string,
    content: StoredContent,
    thumbnail: StoredThumbnail | null,
  ): Promise<Attachment | null> {
    return this.database.queryOptional(
      `UPDATE attachments SET storage_key = $2, sha256 = $3, thumbnail_key = coalesce($4, thumbnail_key),
         thumbhash = coalesce($5, thumbhash), width = coalesce($6, width), height = coalesce($7, height)
       WHERE id = $1 AND storage_key IS NULL RETURNING ${ATTACHMENT_COLUMNS}`,
      [
        id,
        content.storageKey,
        content.sha256,
        thumbnail?.storageKey,
        thumbnail?.thumbhash,
        thumbnail?.width,
        thumbnail?.height,
      ],
    );
  }

  /** Returns the ids of the updated attachments. */
  async clearExpiryOfSentAttachments(now: Date): Promise<string[]> {
    const rows = await this.database.query<{ id: string }>(
      `UPDATE attachments SET expires_at = NULL
       WHERE expires_at <= $1 AND EXISTS (SELECT FROM messages WHERE attachment_id = attachments.id)
       RETURNING id`,
      [now],
    );
    return rows.map((row) => row.id);
  }

  async findExpiredIds(now: Date): Promise<string[]> {
    const rows = await this.database.query<{ id: string }>(
      'SELECT id FROM attachments WHERE expires_at <= $1',
      [now],
    );
    return rows.map((row) => row.id);
  }

  async clearExpiry(transaction: Queryable, id: string): Promise<void> {
    await transaction.query('UPDATE attachments SET expires_at = NULL WHERE id = $1', [id]);
  }

  async deleteAttachment(transaction: Queryable, id: string): Promise<void> {
    await transaction.query('DELETE FROM attachments WHERE id = $1', [id]);
  }
}
