import { Injectable } from '@nestjs/common';
import { createAttachmentRequestSchema } from '../../attachments/attachments.schemas.js';
import { AttachmentsService } from '../../attachments/attachments.service.js';
import { ApiError } from '../../errors/api-error.js';
import { splitPath } from '../drives/drive-path.js';
import type { ProviderConnection } from '../provider-connection.js';
import { createDriveProvider, createMailProvider } from '../providers.js';
import { describeFile, type FileContent } from '../remote-file.js';
import type { RemoteSource } from '../remote-file.schemas.js';
import type { TransferAttempt } from './transfer-attempt.js';
import type { AttachRequest, TransferResult } from './transfers.schemas.js';

async function readRemoteFile(
  connection: ProviderConnection,
  source: RemoteSource,
): Promise<FileContent & { fileName: string }> {
  if (source.provider === 'mail') {
    const provider = await createMailProvider(connection);
    return provider.readMailbox(source.mailbox, (reader) => reader.readFile(source));
  }
  const path = splitPath(source.path);
  const fileName = path.at(-1);
  if (fileName === undefined) {
    throw new ApiError('validation_failed', 'remoteSource.path names no file');
  }
  const drive = await createDriveProvider(source.provider, connection);
  return { fileName, ...(await drive.readFile(path)) };
}

/** Streams a drive's or a mail's file into an attachment, under the rules of an upload. */
@Injectable()
export class FileImportService {
  constructor(private readonly attachmentsService: AttachmentsService) {}

  async importFile(
    attempt: TransferAttempt,
    { conversationId, remoteSource }: AttachRequest,
  ): Promise<TransferResult> {
    const { fileName, sizeBytes, content } = await readRemoteFile(attempt.connection, remoteSource);
    const request = createAttachmentRequestSchema.safeParse({
      conversationId,
      ...describeFile(fileName, sizeBytes),
    });
    if (!request.success) {
      throw new ApiError('validation_failed', `file cannot be an attachment: ${request.error.message}`);
    }
    const { id } = await this.attachmentsService.importFile(
      attempt.userId,
      request.data,
      'drive',
      attempt.trackContent(content, sizeBytes),
    );
    return { attachmentId: id };
  }
}
