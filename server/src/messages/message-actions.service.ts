import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { MINUTE_MS } from '../common/clock.js';
import { ConversationWriter } from '../conversation-store/conversation-writer.js';
import type { LockedConversation, MessageUpdate } from '../conversation-store/locked-conversation.js';
import { MessagesRepository } from '../conversation-store/messages.repository.js';
import { assertMessageAuthor, type StoredMessage } from '../conversation-store/stored-message.js';
import { Database } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import type { EditMessageRequest, Message } from './messages.schemas.js';
import { addReaction, hasReaction, removeReaction } from './reactions.js';

const EDIT_WINDOW_MS = 15 * MINUTE_MS;

function assertChangeable(message: StoredMessage): void {
  if (message.kind === 'system' || message.deletedAt) {
    throw new ApiError('message_not_editable', `message ${message.id} is deleted or a system message`);
  }
}

function assertWithinEditWindow(message: StoredMessage, now: Date): void {
  const ageMs = now.getTime() - Date.parse(message.createdAt);
  if (ageMs > EDIT_WINDOW_MS) {
    throw new ApiError('edit_window_expired', `message age ${ageMs} ms exceeds limit ${EDIT_WINDOW_MS} ms`);
  }
}

/** Edits, deletions and reactions. Repeating one takes no revision, so clients can retry them. */
@Injectable()
export class MessageActionsService {
  constructor(
    private readonly database: Database,
    private readonly writer: ConversationWriter,
    private readonly messages: MessagesRepository,
  ) {}

  editMessage(userId: string, messageId: string, request: EditMessageRequest): Promise<Message> {
    return this.reviseMessage(userId, messageId, (message, conversation) => {
      assertMessageAuthor(message, userId);
      assertChangeable(message);
      if (message.kind !== 'text' || message.forwarded) {
        throw new ApiError('message_not_editable', `message ${messageId} is not text that its sender wrote`);
      }
      assertWithinEditWindow(message, conversation.now);
      const mentions = conversation.selectMemberMentions(request.mentions);
      if (request.body === message.body && isDeepStrictEqual(mentions, message.mentions)) {
        return null;
      }
      return { body: request.body, mentions, editedAt: conversation.now.toISOString() };
    });
  }

  deleteMessage(userId: string, messageId: string): Promise<Message> {
    return this.reviseMessage(userId, messageId, (message, conversation) => {
      assertMessageAuthor(message, userId);
      if (message.deletedAt) {
        return null;
      }
      assertChangeable(message);
      if (conversation.initialState.archived) {
        throw new ApiError('conversation_archived', `conversation ${conversation.id} is archived`);
      }
      assertWithinEditWindow(message, conversation.now);
      const deletedAt = conversation.now.toISOString();
      return { body: null, replyToId: null, quote: null, mentions: [], reactions: [], deletedAt };
    });
  }

  addReaction(userId: string, messageId: string, emoji: string): Promise<Message> {
    return this.reviseMessage(userId, messageId, (message) => {
      assertChangeable(message);
      const { reactions } = message;
      return hasReaction(reactions, userId, emoji)
        ? null
        : { reactions: addReaction(reactions, userId, emoji) };
    });
  }

  removeReaction(userId: string, messageId: string, emoji: string): Promise<Message> {
    return this.reviseMessage(userId, messageId, ({ reactions }) =>
      hasReaction(reactions, userId, emoji) ? { reactions: removeReaction(reactions, userId, emoji) } : null,
    );
  }

  /** `getUpdate` runs under the conversation's lock, and returns null when there is nothing to change. */
  private async reviseMessage(
    userId: string,
    messageId: string,
    getUpdate: (message: StoredMessage, conversation: LockedConversation) => MessageUpdate | null,
  ): Promise<Message> {
    const { conversationId } = await this.messages.getReadableMessage(this.database, userId, messageId);
    return this.writer.changeConversation(conversationId, async (conversation, transaction) => {
      const member = conversation.getActiveMember(userId);
      const message = await this.messages.getReadableMessage(transaction, userId, messageId);
      const update = getUpdate(message, conversation);
      return conversation.presentMessage(
        update ? conversation.reviseMessage(message, update) : message,
        member,
      );
    });
  }
}
