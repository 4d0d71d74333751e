import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { AttachmentRemovalService } from '../attachments/attachment-removal.service.js';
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

const DELETED_CONTENT: MessageUpdate = {
  body: null,
  attachmentId: null,
  attachment: null,
  lat: null,
  lng: null,
  placeLabel: null,
  replyToId: null,
  quote: null,
  mentions: [],
  reactions: [],
};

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
    private readonly messagesRepository: MessagesRepository,
    private readonly attachmentRemovalService: AttachmentRemovalService,
  ) {}

  editMessage(userId: string, messageId: string, request: EditMessageRequest): Promise<Message> {
    return this.reviseMessage(userId, messageId, (message, conversation) => {
      assertMessageAuthor(message, userId);
      assertChangeable(message);
      if (message.kind !== 'text' || message.forwarded) {
        throw new ApiError('message_not_editable', `message ${messageId} is not text that its sender wrote`);
      }
      const mentions = conversation.selectMemberMentions(request.mentions);
      if (request.body === message.body && isDeepStrictEqual(mentions, message.mentions)) {
        return null;
      }
      assertWithinEditWindow(message, conversation.now);
      return { body: request.body, mentions, editedAt: conversation.now.toISOString() };
    });
  }

  async deleteMessage(userId: string, messageId: string): Promise<Message> {
    const result = await this.reviseMessage(userId, messageId, (message, conversation) => {
      assertMessageAuthor(message, userId);
      if (message.deletedAt) {
        return null;
      }
      assertChangeable(message);
      if (conversation.initialState.archived) {
        conversation.recordRejectedDeletion(message);
        return null;
      }
      assertWithinEditWindow(message, conversation.now);
      return { ...DELETED_CONTENT, deletedAt: conversation.now.toISOString() };
    });
    // Thrown after the commit, so that the archive keeps its record of the attempt.
    if (!result.deletedAt) {
      throw new ApiError('conversation_archived', `conversation ${result.conversationId} is archived`);
    }
    return result;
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
    const { conversationId } = await this.messagesRepository.getReadableMessage(
      this.database,
      userId,
      messageId,
    );
    return this.writer.changeConversation(conversationId, async (conversation, transaction) => {
      const member = conversation.getActiveMember(userId);
      const message = await this.messagesRepository.getReadableMessage(transaction, userId, messageId);
      const update = getUpdate(message, conversation);
      if (update?.deletedAt && message.attachmentId) {
        await this.attachmentRemovalService.scheduleRemoval(transaction, message.attachmentId);
      }
      return conversation.getMessageForReader(
        update ? conversation.reviseMessage(message, update) : message,
        member,
      );
    });
  }
}
