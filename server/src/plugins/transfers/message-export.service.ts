import { Injectable, Logger } from '@nestjs/common';
import { assertWithinSizeLimit } from '../../attachments/attachments.service.js';
import { FileStorage } from '../../attachments/storage/file-storage.js';
import { ConversationWriter } from '../../conversation-store/conversation-writer.js';
import type { ExportAction } from '../../conversation-store/locked-conversation.js';
import { MessagesRepository } from '../../conversation-store/messages.repository.js';
import { createMessageNotFoundError, type StoredMessage } from '../../conversation-store/stored-message.js';
import { Database } from '../../database/database.js';
import { ApiError } from '../../errors/api-error.js';
import { toApiError } from '../../errors/to-api-error.js';
import { describeError } from '../../logging/describe-error.js';
import { UsersRepository } from '../../users/users.repository.js';
import { emailSchema } from '../../users/users.schemas.js';
import { findAvailableName } from '../drives/drive-listing.js';
import { getRootUrl, splitPath } from '../drives/drive-path.js';
import type { DriveProvider } from '../drives/drive-provider.js';
import { composeMessageMail } from '../mail/message-mail.js';
import { hasErrorCode, mapStreamErrors } from '../provider-errors.js';
import { createDriveProvider, createMailProvider } from '../providers.js';
import type { TransferAttempt } from './transfer-attempt.js';
import { TransfersRepository } from './transfers.repository.js';
import type { SaveToDriveRequest, SendMailRequest, TransferResult } from './transfers.schemas.js';

const MAX_MAIL_ATTACHMENT_SIZE_BYTES = 25 * 1024 * 1024;
/** For all mails on this node. IMAP's APPEND needs each one in memory. */
const MAX_BUFFERED_SIZE_BYTES = 4 * MAX_MAIL_ATTACHMENT_SIZE_BYTES;
const MAX_CANDIDATE_NAME_COUNT = 10;
const CHUNK_SIZE_BYTES = 64 * 1024;

function* splitIntoChunks(content: Buffer): Generator<Buffer> {
  for (let offset = 0; offset < content.length; offset += CHUNK_SIZE_BYTES) {
    yield content.subarray(offset, offset + CHUNK_SIZE_BYTES);
  }
}

async function createFileIfAbsent(
  drive: DriveProvider,
  ...parameters: Parameters<DriveProvider['createFile']>
): Promise<boolean> {
  try {
    await drive.createFile(...parameters);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'plugin_name_taken')) {
      return false;
    }
    throw error;
  }
}

/** Exports a message or its file. The archive entry is committed before the first byte is sent. */
@Injectable()
export class MessageExportService {
  private readonly logger = new Logger(MessageExportService.name);
  private bufferedSizeBytes = 0;

  constructor(
    private readonly database: Database,
    private readonly fileStorage: FileStorage,
    private readonly messagesRepository: MessagesRepository,
    private readonly transfersRepository: TransfersRepository,
    private readonly usersRepository: UsersRepository,
    private readonly writer: ConversationWriter,
  ) {}

  async saveToDrive(attempt: TransferAttempt, request: SaveToDriveRequest): Promise<TransferResult> {
    const message = await this.getMessage(attempt.userId, request.messageId);
    if (!message.attachment) {
      throw new ApiError('validation_failed', `message ${message.id} has no attachment`);
    }
    const { fileName: preferredName, storageKey, sizeBytes, mime } = message.attachment;
    const directory = splitPath(request.directoryPath);
    const drive = await createDriveProvider(request.provider, attempt.connection);
    // Some S3 servers ignore the precondition of `createFile`, so the name is chosen from a listing.
    const takenNames = (await drive.listDirectory(directory)).map((item) => item.name);

    for (let candidateCount = 0; candidateCount < MAX_CANDIDATE_NAME_COUNT; candidateCount += 1) {
      const fileName = findAvailableName(preferredName, takenNames);
      takenNames.push(fileName);
      const path = [...directory, fileName];
      const url = [getRootUrl(attempt.connection), ...path].join('/');
      if (await this.transfersRepository.reserveFile(attempt.id, url)) {
        await this.recordExport(attempt, 'saved_to_drive', message, [url]);
        const plaintext = mapStreamErrors(() => this.fileStorage.readFile(storageKey), toApiError);
        const content = attempt.trackContent(plaintext, sizeBytes);
        if (await createFileIfAbsent(drive, path, { sizeBytes, content }, mime)) {
          return { fileName };
        }
      }
    }
    throw new ApiError('plugin_name_taken', `all of ${MAX_CANDIDATE_NAME_COUNT} unlisted names were taken`);
  }

  async sendMail(attempt: TransferAttempt, request: SendMailRequest): Promise<TransferResult> {
    const message = await this.getMessage(attempt.userId, request.messageId);
    const sizeBytes = message.attachment?.sizeBytes ?? 0;
    assertWithinSizeLimit(sizeBytes, MAX_MAIL_ATTACHMENT_SIZE_BYTES);
    if (this.bufferedSizeBytes + sizeBytes > MAX_BUFFERED_SIZE_BYTES) {
      throw new ApiError('service_unavailable', `mails in progress hold ${this.bufferedSizeBytes} bytes`);
    }
    this.bufferedSizeBytes += sizeBytes;
    try {
      return await this.submitMail(attempt, request, message);
    } finally {
      this.bufferedSizeBytes -= sizeBytes;
    }
  }

  private async submitMail(
    attempt: TransferAttempt,
    request: SendMailRequest,
    message: StoredMessage,
  ): Promise<TransferResult> {
    const { attachment } = message;
    const provider = await createMailProvider(attempt.connection);
    // Checked first, so that rejected credentials or an unreachable server cause no archive entry.
    await provider.checkConnection();

    const sender = await this.usersRepository.getById(attempt.userId);
    const senderAddress = emailSchema.catch(sender.email).parse(attempt.account.credentials.username);
    const source = await composeMessageMail({
      ...request,
      transferId: attempt.transferId,
      sender,
      senderAddress,
      message,
      authorName: (await this.usersRepository.getById(message.senderId)).displayName,
      content: attachment && (await this.fileStorage.readFile(attachment.storageKey)),
    });
    await this.recordExport(attempt, 'sent_by_mail', message, request.recipients);
    const rejectedRecipients = await provider.sendMail(
      { from: senderAddress, to: request.recipients },
      attempt.trackContent(splitIntoChunks(source), source.length),
    );
    // The SMTP server has accepted the mail, so reporting a failure now would cause a duplicate.
    const logFailure = (error: unknown): void =>
      this.logger.warn(
        `result or sent copy of attempt ${attempt.id} was not stored: ${describeError(error)}`,
      );
    const result = { rejectedRecipients };
    await this.transfersRepository.storeResult(attempt.id, result).catch(logFailure);
    await provider.storeSentMail(source).catch(logFailure);
    return result;
  }

  private async getMessage(userId: string, messageId: string): Promise<StoredMessage> {
    const message = await this.messagesRepository.getReadableMessage(this.database, userId, messageId);
    if (message.deletedAt || message.kind === 'system') {
      throw createMessageNotFoundError(messageId);
    }
    return message;
  }

  private recordExport(
    { userId, account }: TransferAttempt,
    action: ExportAction,
    message: StoredMessage,
    targets: string[],
  ): Promise<void> {
    const destination = {
      pluginName: account.pluginName,
      accountLabel: account.credentials.username,
      targets,
    };
    return this.writer.changeConversation(message.conversationId, (conversation) => {
      conversation.assertActiveMember(userId);
      conversation.recordExport(action, userId, message, destination);
      return Promise.resolve();
    });
  }
}
