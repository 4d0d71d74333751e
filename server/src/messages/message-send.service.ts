import { Injectable } from '@nestjs/common';
import { createAttachmentNotFoundError } from '../attachments/attachment-links.service.js';
import { AttachmentsRepository } from '../attachments/attachments.repository.js';
import type { Attachment } from '../attachments/attachments.schemas.js';
import { BatchQueue } from '../conversation-store/batch-queue.js';
import { ConversationWriter, getLockedConversation } from '../conversation-store/conversation-writer.js';
import type { LockedConversation, MessageDraft } from '../conversation-store/locked-conversation.js';
import { canReadMessage } from '../conversation-store/member.js';
import { MessagesRepository } from '../conversation-store/messages.repository.js';
import {
  createMessageNotFoundError,
  toQuote,
  type StoredMessage,
} from '../conversation-store/stored-message.js';
import { Database } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { Metrics } from '../metrics/metrics.js';
import type { Message, SendMessagePayload } from './messages.schemas.js';

interface SendRequest extends SendMessagePayload {
  senderId: string;
  /** The socket that awaits the acknowledgement, and so gets no `message:new`. */
  originSocketId?: string;
}

/** The messages and the upload that a request names, as far as its sender may use them. */
interface References {
  attachment?: Attachment;
  quoted?: StoredMessage;
  forwarded?: StoredMessage;
}

function getDeduplicationKey({ senderId, clientId }: SendRequest | StoredMessage): string {
  return `${senderId}:${clientId}`;
}

/** Returns the fields that only some kinds have. */
function getKindFields(
  request: SendRequest,
  attachment: Attachment | undefined,
): Partial<MessageDraft> | null {
  const { kind, attachmentId, lat, lng, placeLabel } = request;
  if (kind === 'text') {
    return null;
  }
  if (kind === 'location') {
    return { lat, lng, placeLabel: placeLabel || null };
  }
  if (attachment?.kind !== kind) {
    throw createAttachmentNotFoundError(String(attachmentId));
  }
  return { attachmentId, attachment };
}

function getForwardedContent(message: StoredMessage): Omit<MessageDraft, 'senderId' | 'clientId'> {
  const { kind, body, attachmentId, attachment, lat, lng, placeLabel } = message;
  return { kind, body, attachmentId, attachment, lat, lng, placeLabel };
}

function createDraft(
  conversation: LockedConversation,
  request: SendRequest,
  { quoted, forwarded, attachment }: References,
): MessageDraft {
  const { senderId, clientId, kind, replyToId, forwardedFromId } = request;
  if (forwardedFromId) {
    if (!forwarded || forwarded.deletedAt || forwarded.kind === 'system') {
      throw createMessageNotFoundError(forwardedFromId);
    }
    return { senderId, clientId, forwarded: true, ...getForwardedContent(forwarded) };
  }
  if (replyToId && quoted?.conversationId !== conversation.id) {
    throw createMessageNotFoundError(replyToId);
  }
  const mentions = conversation.selectMemberMentions(request.mentions);
  const body = request.body?.trim() ? request.body : null;
  const quote = quoted ? toQuote(quoted) : null;
  return { senderId, clientId, kind, body, mentions, quote, ...getKindFields(request, attachment) };
}

/** Appends the requested message, unless `sentMessages` shows that it is a retry. */
function applyRequest(
  conversations: ReadonlyMap<string, LockedConversation>,
  request: SendRequest,
  references: References,
  sentMessages: Map<string, StoredMessage>,
): Message {
  const conversation = getLockedConversation(conversations, request.conversationId);
  const sender = conversation.getActiveMember(request.senderId);
  const key = getDeduplicationKey(request);
  let message = sentMessages.get(key);
  if (!message) {
    if (
      conversation.initialState.type === 'direct' &&
      conversation.members.some((member) => !member.isActive)
    ) {
      throw new ApiError('member_unavailable', `the peer in conversation ${conversation.id} is not active`);
    }
    message = conversation.appendMessage(
      createDraft(conversation, request, references),
      request.originSocketId,
    );
    sentMessages.set(key, message);
    const { forwarded } = references;
    if (forwarded) {
      conversations
        .get(forwarded.conversationId)
        ?.recordForward(request.senderId, forwarded, conversation.id);
    }
  } else if (message.conversationId !== conversation.id || !canReadMessage(sender, message)) {
    throw new ApiError('validation_failed', `clientId ${request.clientId} is already in use`, {
      field: 'clientId',
    });
  }
  return conversation.getMessageForReader(message, sender);
}

@Injectable()
export class MessageSendService {
  private readonly queue = new BatchQueue<SendRequest, Message>(async (requests) => {
    const results = await this.commitBatch(requests);
    this.metrics.messageSends.inc(requests.length);
    return results;
  });

  constructor(
    private readonly database: Database,
    private readonly writer: ConversationWriter,
    private readonly messagesRepository: MessagesRepository,
    private readonly attachmentsRepository: AttachmentsRepository,
    private readonly metrics: Metrics,
  ) {}

  /** Resolves after the commit. A repeated `clientId` returns the stored message and changes nothing. */
  sendMessage(request: SendRequest): Promise<Message> {
    return this.queue.enqueueRequest(request);
  }

  private async commitBatch(requests: SendRequest[]): Promise<(Message | ApiError)[]> {
    const forwardReferences = requests.map((request) => ({
      userId: request.senderId,
      messageId: request.forwardedFromId,
    }));
    // A forward's source is locked too, because its archive records the forward.
    const sources = await this.messagesRepository.findReadableMessages(this.database, forwardReferences);
    const conversationIds = [...requests, ...sources.values()].map(({ conversationId }) => conversationId);
    return this.writer.changeConversations(conversationIds, async (conversations, transaction) => {
      const duplicates = await this.messagesRepository.findSentMessages(transaction, requests);
      const sentMessages = new Map(duplicates.map((message) => [getDeduplicationKey(message), message]));
      const quoted = await this.messagesRepository.findReadableMessages(
        transaction,
        requests.map((request) => ({ userId: request.senderId, messageId: request.replyToId })),
      );
      const forwarded = await this.messagesRepository.findReadableMessages(transaction, forwardReferences);
      const uploads = await this.attachmentsRepository.findUploads(transaction, requests);
      return requests.map((request, index) => {
        try {
          const references = {
            quoted: quoted.get(index),
            forwarded: forwarded.get(index),
            attachment: uploads.get(index),
          };
          return applyRequest(conversations, request, references, sentMessages);
        } catch (error) {
          if (error instanceof ApiError) {
            return error;
          }
          throw error;
        }
      });
    });
  }
}
