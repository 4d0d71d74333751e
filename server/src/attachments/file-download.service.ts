import { Injectable, Logger } from '@nestjs/common';
import { create as createContentDisposition } from 'content-disposition';
import type { Request, Response } from 'express';
import { pipeline } from 'node:stream/promises';
import { ApiError } from '../errors/api-error.js';
import { hasSystemErrorCode } from '../errors/system-error.js';
import { createAttachmentNotFoundError } from './attachment-links.service.js';
import { AttachmentsRepository } from './attachments.repository.js';
import type { Attachment, FileVariant } from './attachments.schemas.js';
import { FileStorage, type ByteRange } from './storage/file-storage.js';
import { THUMBNAIL_MIME } from './thumbnails.js';

/** Types that cannot carry a script. Any other is served as an opaque download. */
const INLINE_MIME_TYPES = new Set([
  'audio/aac',
  'audio/mp4',
  'audio/mpeg',
  'image/gif',
  'image/jpeg',
  'image/png',
  'image/webp',
  'video/3gpp',
  'video/mp4',
  'video/quicktime',
  'video/webm',
  'video/x-m4v',
]);
const PARTIAL_CONTENT_STATUS = 206;

type ServedFile = Pick<Attachment, 'storageKey' | 'fileName' | 'mime' | 'sizeBytes'>;

function getFileHeaders({ fileName, mime }: ServedFile): Record<string, string> {
  const isInline = INLINE_MIME_TYPES.has(mime);
  return {
    'Accept-Ranges': 'bytes',
    'Content-Type': isInline ? mime : 'application/octet-stream',
    'Content-Disposition': createContentDisposition(fileName, { type: isInline ? 'inline' : 'attachment' }),
    'Content-Security-Policy': "default-src 'none'; sandbox",
    // The token grants access, also to an app on one of ALLOWED_ORIGINS.
    'Cross-Origin-Resource-Policy': 'cross-origin',
  };
}

/** Returns null for the whole file, which RFC 9110 allows for a malformed header and for several ranges. */
function getRequestedRange(request: Request, response: Response, sizeBytes: number): ByteRange | null {
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw new ApiError('range_not_satisfiable', `range starts after sizeBytes ${sizeBytes}`);
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? (ranges[0] ?? null) : null;
}

@Injectable()
export class FileDownloadService {
  private readonly logger = new Logger(FileDownloadService.name);

  constructor(
    private readonly repository: AttachmentsRepository,
    private readonly fileStorage: FileStorage,
  ) {}

  async sendFile(id: string, variant: FileVariant, request: Request, response: Response): Promise<void> {
    try {
      await this.streamFile(id, variant, request, response);
    } catch (error) {
      // A restored database can refer to a file that the storage lacks. The app would retry a server error.
      if (hasSystemErrorCode(error, 'ENOENT')) {
        this.logger.warn(`STORAGE_DIRECTORY lacks the ${variant} of attachment ${id}`);
        throw createAttachmentNotFoundError(id);
      }
      throw error;
    }
  }

  private async streamFile(
    id: string,
    variant: FileVariant,
    request: Request,
    response: Response,
  ): Promise<void> {
    const file = await this.getServedFile(id, variant);
    const range = getRequestedRange(request, response, file.sizeBytes);
    const { start, end } = range ?? { start: 0, end: file.sizeBytes - 1 };
    const plaintext = await this.fileStorage.readFile(file.storageKey, { start, end });
    response.set({ ...getFileHeaders(file), 'Content-Length': end - start + 1 });
    if (range) {
      response.status(PARTIAL_CONTENT_STATUS).set('Content-Range', `bytes ${start}-${end}/${file.sizeBytes}`);
    }
    if (request.method === 'HEAD') {
      plaintext.destroy();
      response.end();
      return;
    }
    await pipeline(plaintext, response);
  }

  private async getServedFile(id: string, variant: FileVariant): Promise<ServedFile> {
    const attachment = await this.repository.findStoredAttachment(id);
    if (attachment && variant === 'content') {
      return attachment;
    }
    if (!attachment?.thumbnailKey) {
      throw createAttachmentNotFoundError(id);
    }
    const storageKey = attachment.thumbnailKey;
    const sizeBytes = await this.fileStorage.getFileSize(storageKey);
    return { storageKey, fileName: 'thumbnail.jpg', mime: THUMBNAIL_MIME, sizeBytes };
  }
}
