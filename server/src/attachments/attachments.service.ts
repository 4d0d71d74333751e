import { Injectable, Logger } from '@nestjs/common';
import { createHash, type Hash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { Clock, DAY_MS } from '../common/clock.js';
import { createConversationNotFoundError } from '../conversation-store/member.js';
import { ApiError } from '../errors/api-error.js';
import { hasSystemErrorCode } from '../errors/system-error.js';
import { describeError } from '../logging/describe-error.js';
import {
  AttachmentsRepository,
  type PendingAttachment,
  type StoredThumbnail,
} from './attachments.repository.js';
import {
  MAX_SIZE_BYTES,
  type Attachment,
  type CreateAttachmentRequest,
  type FileVariant,
} from './attachments.schemas.js';
import { FileStorage } from './storage/file-storage.js';
import { createThumbnail } from './thumbnails.js';

/** Longer than the 24 hours for which an outbox repeats a send. */
const UNSENT_RETENTION_MS = 2 * DAY_MS;
const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT'];

type Content = AsyncIterable<Buffer>;

export function assertWithinSizeLimit(sizeBytes: number, maxSizeBytes: number): void {
  if (sizeBytes > maxSizeBytes) {
    throw new ApiError('payload_too_large', `sizeBytes ${sizeBytes} exceeds limit ${maxSizeBytes}`);
  }
}

function createAlreadyStoredError(id: string, variant: FileVariant): ApiError {
  return new ApiError('link_invalid', `the ${variant} of attachment ${id} is already stored`);
}

async function* limitSize(content: Content, maxSizeBytes: number): Content {
  let sizeBytes = 0;
  for await (const chunk of content) {
    sizeBytes += chunk.length;
    assertWithinSizeLimit(sizeBytes, maxSizeBytes);
    yield chunk;
  }
}

/** Yields `content` while adding it to `hash`, and fails unless it has exactly `expectedSizeBytes`. */
async function* validateAndHashContent(content: Content, expectedSizeBytes: number, hash: Hash): Content {
  let sizeBytes = 0;
  for await (const chunk of limitSize(content, expectedSizeBytes)) {
    sizeBytes += chunk.length;
    hash.update(chunk);
    yield chunk;
  }
  if (sizeBytes < expectedSizeBytes) {
    throw new ApiError('validation_failed', `received ${sizeBytes} bytes of sizeBytes ${expectedSizeBytes}`);
  }
}

/** Registers attachments and stores their bytes. */
@Injectable()
export class AttachmentsService {
  private readonly logger = new Logger(AttachmentsService.name);

  constructor(
    private readonly clock: Clock,
    private readonly repository: AttachmentsRepository,
    private readonly fileStorage: FileStorage,
  ) {}

  async registerAttachment(
    uploaderId: string,
    request: CreateAttachmentRequest,
    source: Attachment['source'],
  ): Promise<PendingAttachment> {
    assertWithinSizeLimit(request.sizeBytes, MAX_SIZE_BYTES[request.kind]);
    const expiresAt = this.clock.getOffsetTime(UNSENT_RETENTION_MS);
    const attachment = await this.repository.insertAttachment({ ...request, uploaderId, source, expiresAt });
    if (!attachment) {
      throw createConversationNotFoundError(request.conversationId);
    }
    return attachment;
  }

  /** Creates an attachment from a stream that the server reads itself. `uploaderId` can then send it. */
  async importFile(
    uploaderId: string,
    request: CreateAttachmentRequest,
    source: Attachment['source'],
    content: Content,
  ): Promise<Attachment> {
    return this.storeContent(await this.registerAttachment(uploaderId, request, source), content);
  }

  async storeUpload(id: string, variant: FileVariant, content: Content): Promise<void> {
    const attachment = await this.repository.findPendingAttachment(id);
    if (!attachment) {
      throw createAlreadyStoredError(id, 'content');
    }
    await (variant === 'content' ? this.storeContent(attachment, content) : this.storePoster(id, content));
  }

  private async storeContent(
    { id, kind, sizeBytes }: PendingAttachment,
    content: Content,
  ): Promise<Attachment> {
    const hash = createHash('sha256');
    const storageKey = await this.writeFile(id, validateAndHashContent(content, sizeBytes, hash));
    const thumbnail = kind === 'image' ? await this.storePhotoThumbnail(id, storageKey) : null;
    const attachment = await this.repository.setContent(
      id,
      { storageKey, sha256: hash.digest('hex') },
      thumbnail,
    );
    if (!attachment) {
      await this.fileStorage.removeFile(storageKey);
      if (thumbnail) {
        await this.fileStorage.removeFile(thumbnail.storageKey);
      }
      throw createAlreadyStoredError(id, 'content');
    }
    return attachment;
  }

  /** A failure also removes the photo at `storageKey`. */
  private async storePhotoThumbnail(id: string, storageKey: string): Promise<StoredThumbnail | null> {
    try {
      return await this.storeThumbnail(id, await buffer(await this.fileStorage.readFile(storageKey)));
    } catch (error) {
      await this.fileStorage.removeFile(storageKey);
      throw error;
    }
  }

  private async storePoster(id: string, content: Content): Promise<void> {
    const thumbnail = await this.storeThumbnail(id, await buffer(limitSize(content, MAX_SIZE_BYTES.image)));
    if (thumbnail && !(await this.repository.setPoster(id, thumbnail))) {
      await this.fileStorage.removeFile(thumbnail.storageKey);
      throw createAlreadyStoredError(id, 'thumbnail');
    }
  }

  /** Returns null for an image that cannot be decoded, which can still be sent and downloaded. */
  private async storeThumbnail(id: string, image: Buffer): Promise<StoredThumbnail | null> {
    const thumbnail = await createThumbnail(image).catch((error: unknown) => {
      this.logger.warn(`attachment ${id} gets no thumbnail: ${describeError(error)}`);
      return null;
    });
    return thumbnail && { ...thumbnail, storageKey: await this.writeFile(id, [thumbnail.content]) };
  }

  private async writeFile(id: string, content: Content | Buffer[]): Promise<string> {
    try {
      return await this.fileStorage.writeFile(id, content);
    } catch (error) {
      if (hasSystemErrorCode(error, ...STORAGE_FULL_CODES)) {
        this.logger.error(`STORAGE_DIRECTORY is full: ${error.message}`);
        throw new ApiError('storage_full', `no space is left for attachment ${id}`);
      }
      throw error;
    }
  }
}
