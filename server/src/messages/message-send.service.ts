import { Injectable } from '@nestjs/common';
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
import { ApiError } from '../errors/api-error.js';
import type { Message, SendMessagePayload } from './messages.schemas.js';

interface SendRequest extends SendMessagePayload {
  senderId: string;
  /** The socket that awaits the acknowledgement, and so gets no `message:new`. */
  originSocketId?: string;
}

/** The stored messages that a request names, as far as its sender can read them. */
interface ReferencedMessages {
  quoted?: StoredMessage;
  forwarded?: StoredMessage;
}

function getDeduplicationKey({ senderId, clientId }: SendRequest | StoredMessage): string {
  return `${senderId}:${clientId}`;
}

function createDraft(
  conversation: LockedConversation,
  request: SendRequest,
  { quoted, forwarded }: ReferencedMessages,
): MessageDraft {
  const { senderId, clientId, kind, body, replyToId, forwardedFromId } = request;
  if (forwardedFromId) {
    if (!forwarded || forwarded.deletedAt || forwarded.kind === 'system') {
      throw createMessageNotFoundError(forwardedFromId);
    }
    return { senderId, clientId, kind: forwarded.kind, body: forwarded.body, forwarded: true };
  }
  if (replyToId && quoted?.conversationId !== conversation.id) {
    throw createMessageNotFoundError(replyToId);
  }
  const mentions = conversation.selectMemberMentions(request.mentions);
  return { senderId, clientId, kind, body, mentions, quote: quoted ? toQuote(quoted) : null };
}

/** Appends the requested message, unless `sentMessages` shows that it is a retry. */
function applyRequest(
  conversation: LockedConversation,
  request: SendRequest,
  references: ReferencedMessages,
  sentMessages: Map<string, StoredMessage>,
): Message {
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
  } else if (message.conversationId !== conversation.id || !canReadMessage(sender, message)) {
    throw new ApiError('validation_failed', `clientId ${request.clientId} is already in use`, {
      field: 'clientId',
    });
  }
  return conversation.presentMessage(message, sender);
}

@Injectable()
export class MessageSendService {
  private readonly queue = new BatchQueue<SendRequest, Message>((requests) => this.commitBatch(requests));

  constructor(
    private readonly writer: ConversationWriter,
    private readonly messages: MessagesRepository,
  ) {}

  /** Resolves after the commit. A repeated `clientId` returns the stored message and changes nothing. */
  sendMessage(request: SendRequest): Promise<Message> {
    return this.queue.enqueueRequest(request);
  }

  private commitBatch(requests: SendRequest[]): Promise<(Message | ApiError)[]> {
    const conversationIds = requests.map((request) => request.conversationId);
    return this.writer.changeConversations(conversationIds, async (conversations, transaction) => {
      const duplicates = await this.messages.findSentMessages(transaction, requests);
      const sentMessages = new Map(duplicates.map((message) => [getDeduplicationKey(message), message]));
      const quoted = await this.messages.findReadableMessages(
        transaction,
        requests.map((request) => ({ userId: request.senderId, messageId: request.replyToId })),
      );
      const forwarded = await this.messages.findReadableMessages(
        transaction,
        requests.map((request) => ({ userId: request.senderId, messageId: request.forwardedFromId })),
      );
      return requests.map((request, index) => {
        try {
          const conversation = getLockedConversation(conversations, request.conversationId);
          const references = { quoted: quoted.get(index), forwarded: forwarded.get(index) };
          return applyRequest(conversation, request, references, sentMessages);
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
