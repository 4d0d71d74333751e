import { Injectable } from '@nestjs/common';
import { ArchiveRecorder } from '../archive/recording/archive-recorder.js';
import { Clock } from '../common/clock.js';
import { Database, type Queryable, type Transaction } from '../database/database.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import { ConversationWriterRepository, type NewConversation } from './conversation-writer.repository.js';
import { LockedConversation, type MessageChange } from './locked-conversation.js';
import {
  canReadMessage,
  createConversationNotFoundError,
  getActiveUserIds,
  groupByConversation,
} from './member.js';
import { MembersRepository } from './members.repository.js';
import type { StoredMessage } from './stored-message.js';
import { WatermarkPublisher } from './watermark.publisher.js';

/** Keyed by id. A conversation that does not exist is absent. */
type LockedConversations = ReadonlyMap<string, LockedConversation>;

/** Checks the rules and records changes on `target`. If it throws, nothing is stored or published. */
type Change<Target, Result> = (target: Target, transaction: Transaction) => Promise<Result>;

type MessageListener = (messages: StoredMessage[]) => void;

export function getLockedConversation(conversations: LockedConversations, id: string): LockedConversation {
  const conversation = conversations.get(id);
  if (!conversation) {
    throw createConversationNotFoundError(id);
  }
  return conversation;
}

/**
 * The one path by which messages and memberships change: lock, apply, store, archive, commit, publish.
 * The row lock orders the changes of a conversation across nodes, and no caller chooses the recipients.
 */
@Injectable()
export class ConversationWriter {
  private readonly messageListeners: MessageListener[] = [];

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly publisher: RealtimePublisher,
    private readonly watermarkPublisher: WatermarkPublisher,
    private readonly repository: ConversationWriterRepository,
    private readonly membersRepository: MembersRepository,
    private readonly archiveRecorder: ArchiveRecorder,
  ) {}

  /** Calls `listener` with the new messages of each transaction that this node commits. It must not throw. */
  onMessagesCommitted(listener: MessageListener): void {
    this.messageListeners.push(listener);
  }

  /** Applies `change` to a new conversation without members, or to the direct chat that already exists. */
  createConversation<Result>(
    conversation: NewConversation,
    change: Change<LockedConversation, Result>,
  ): Promise<Result> {
    return this.database.runTransaction(async (transaction) => {
      const id = await this.repository.upsertConversation(transaction, conversation, this.clock.now());
      return this.applyChange(transaction, [id], async (conversations) => {
        const target = getLockedConversation(conversations, id);
        const isNew = target.members.length === 0;
        const result = await change(target, transaction);
        if (isNew) {
          await this.archiveRecorder.applyArchivingDefault(transaction, target, conversation.createdBy);
        }
        return result;
      });
    });
  }

  changeConversation<Result>(id: string, change: Change<LockedConversation, Result>): Promise<Result> {
    return this.changeConversations([id], (conversations, transaction) =>
      change(getLockedConversation(conversations, id), transaction),
    );
  }

  changeConversations<Result>(ids: string[], change: Change<LockedConversations, Result>): Promise<Result> {
    return this.database.runTransactionWithGenericPlans((transaction) =>
      this.applyChange(transaction, ids, change),
    );
  }

  private async applyChange<Result>(
    transaction: Transaction,
    ids: string[],
    change: Change<LockedConversations, Result>,
  ): Promise<Result> {
    const conversations = await this.lockConversations(transaction, [...new Set(ids)]);
    const result = await change(conversations, transaction);
    const targets = [...conversations.values()];
    const newMessages = await this.storeChanges(transaction, targets);
    await this.archiveRecorder.recordChanges(transaction, targets);
    transaction.afterCommit(() => {
      targets.forEach((conversation) => this.publishChanges(conversation));
      if (newMessages.length > 0) {
        this.messageListeners.forEach((listener) => listener(newMessages));
      }
    });
    return result;
  }

  private async lockConversations(transaction: Queryable, ids: string[]): Promise<LockedConversations> {
    const states = await this.repository.lockConversations(transaction, ids);
    // A separate statement: the locking statement's snapshot predates the commit for which it waited.
    const members = groupByConversation(await this.membersRepository.findMembers(transaction, ids));
    const now = this.clock.now();
    return new Map(
      states.map((state) => [state.id, new LockedConversation(state, members.get(state.id) ?? [], now)]),
    );
  }

  /** Returns the new messages. */
  private async storeChanges(
    transaction: Queryable,
    conversations: LockedConversation[],
  ): Promise<StoredMessage[]> {
    for (const { addedMembers, removedMembers } of conversations) {
      if (addedMembers.length > 0) {
        await this.repository.insertMembers(transaction, addedMembers);
      }
      for (const member of removedMembers) {
        await this.repository.deleteMember(transaction, member);
      }
    }
    const changes = conversations.flatMap((conversation) => conversation.messageChanges);
    const newMessages = changes.filter(({ event }) => event === 'message:new').map(({ message }) => message);
    if (newMessages.length > 0) {
      await this.repository.insertMessages(transaction, newMessages);
    }
    for (const { message } of changes.filter(({ event }) => event !== 'message:new')) {
      await this.repository.updateMessage(transaction, message);
    }
    return newMessages;
  }

  private publishChanges(conversation: LockedConversation): void {
    for (const member of conversation.removedMembers) {
      this.publisher.publishToUsers(getActiveUserIds([member]), 'conversation:removed', {
        conversationId: conversation.id,
      });
      this.watermarkPublisher.recordMemberChange(member);
    }
    for (const change of conversation.messageChanges) {
      this.publishMessage(conversation, change);
    }
  }

  private publishMessage(
    conversation: LockedConversation,
    { event, message, originSocketId }: MessageChange,
  ): void {
    const readers = conversation.members.filter((member) => canReadMessage(member, message));
    const { quote } = message;
    // Readers differ only in whether they joined before the quoted message.
    const readerGroups = quote
      ? [
          readers.filter((reader) => canReadMessage(reader, quote)),
          readers.filter((reader) => !canReadMessage(reader, quote)),
        ]
      : [readers];
    for (const group of readerGroups) {
      const [reader] = group;
      if (reader) {
        const payload = conversation.getMessageForReader(message, reader);
        this.publisher.publishToUsers(getActiveUserIds(group), event, payload, {
          exceptSocketId: originSocketId,
        });
      }
    }
  }
}
