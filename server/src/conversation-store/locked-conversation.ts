import { randomUUID } from 'node:crypto';
import { parse as parseUuid, v7 as createUuidV7 } from 'uuid';
import type { ExportDestination } from '../archive/entry.schemas.js';
import type { ConversationType } from '../conversations/conversations.schemas.js';
import type { Mention, Message, MessageEventName, SystemEvent } from '../messages/messages.schemas.js';
import { DeliveryProgress } from './delivery-progress.js';
import { createConversationNotFoundError, type Member } from './member.js';
import { toMessage, type StoredMessage } from './stored-message.js';

export interface ConversationState {
  id: string;
  type: ConversationType;
  title: string | null;
  archived: boolean;
  revision: number;
}

type ContentField =
  'body' | 'quote' | 'mentions' | 'attachmentId' | 'attachment' | 'lat' | 'lng' | 'placeLabel';

export type MessageDraft = Pick<StoredMessage, 'senderId' | 'clientId' | 'kind'> &
  Partial<Pick<StoredMessage, ContentField | 'forwarded' | 'systemEvent'>>;

export type MessageUpdate = Partial<
  Pick<StoredMessage, ContentField | 'replyToId' | 'reactions' | 'editedAt' | 'deletedAt'>
>;

/** One revision of a conversation. */
export interface MessageChange {
  event: MessageEventName;
  message: StoredMessage;
  /** The message before this change; undefined for a new one. */
  previous?: StoredMessage;
  /** The socket that receives the message in its acknowledgement instead of as an event. */
  originSocketId?: string;
}

export type ExportAction = 'sent_by_mail' | 'saved_to_drive';

/** Something done with a message that changes nothing in its conversation, so that only the archive keeps it. */
interface ArchivedAction {
  action: 'forwarded' | 'deletion_rejected' | ExportAction;
  actorId: string;
  message: StoredMessage;
  details?: { destinationId: string } | { destination: ExportDestination };
}

/** `randomUUID` draws on Node's entropy cache; by default `uuid` calls OpenSSL for every id. */
function createMessageId(): string {
  return createUuidV7({ random: parseUuid(randomUUID()) });
}

/**
 * A conversation whose row lock the current transaction holds. Its methods only record changes;
 * `ConversationWriter` stores and publishes them.
 */
export class LockedConversation {
  readonly id: string;
  readonly messageChanges: MessageChange[] = [];
  readonly addedMembers: Member[] = [];
  readonly removedMembers: Member[] = [];
  readonly archivedActions: ArchivedAction[] = [];
  /** The new archiving state, when this transaction changes it. */
  archivingChange: 'enabled' | 'disabled' | null = null;
  private revision: number;
  private readonly membersByUserId: Map<string, Member>;
  private readonly progress: DeliveryProgress;

  /** `now` is the time of every change, read after the lock was acquired. */
  constructor(
    readonly initialState: ConversationState,
    members: Member[],
    readonly now: Date,
  ) {
    this.id = initialState.id;
    this.revision = initialState.revision;
    this.membersByUserId = new Map(members.map((member) => [member.userId, member]));
    this.progress = new DeliveryProgress(members);
  }

  get members(): Member[] {
    return [...this.membersByUserId.values()];
  }

  /** Whether the archive records this transaction's changes. It records both turning on and turning off. */
  get isRecorded(): boolean {
    return this.initialState.archived || this.archivingChange !== null;
  }

  findMember(userId: string): Member | undefined {
    return this.membersByUserId.get(userId);
  }

  /** Throws `not_found` unless `userId` is an active member. */
  getActiveMember(userId: string): Member {
    const member = this.findMember(userId);
    if (!member?.isActive) {
      throw createConversationNotFoundError(this.id);
    }
    return member;
  }

  assertActiveMember(userId: string): void {
    this.getActiveMember(userId);
  }

  /** The new member reads from the next message on. */
  addMember(userId: string): void {
    const member: Member = {
      conversationId: this.id,
      userId,
      isActive: true,
      joinedSequence: this.revision + 1,
      lastDeliveredSequence: this.revision,
      lastReadSequence: this.revision,
    };
    this.membersByUserId.set(userId, member);
    this.addedMembers.push(member);
  }

  /** The removed member receives none of this transaction's messages. */
  removeMember(member: Member): void {
    this.membersByUserId.delete(member.userId);
    this.removedMembers.push(member);
  }

  /** A mention of a non-member stays plain text: they may have left while the message was in an outbox. */
  selectMemberMentions(mentions: Mention[] = []): Mention[] {
    return mentions
      .filter((mention) => this.membersByUserId.has(mention.userId))
      .sort((left, right) => left.start - right.start);
  }

  appendMessage(draft: MessageDraft, originSocketId?: string): StoredMessage {
    this.revision += 1;
    const message: StoredMessage = {
      id: createMessageId(),
      conversationId: this.id,
      sequence: this.revision,
      revision: this.revision,
      body: null,
      attachmentId: null,
      attachment: null,
      lat: null,
      lng: null,
      placeLabel: null,
      replyToId: draft.quote?.id ?? null,
      quote: null,
      forwarded: false,
      systemEvent: null,
      mentions: [],
      reactions: [],
      createdAt: this.now.toISOString(),
      editedAt: null,
      deletedAt: null,
      ...draft,
    };
    this.messageChanges.push({ event: 'message:new', message, originSocketId });
    return message;
  }

  appendSystemMessage(actorId: string, systemEvent: SystemEvent): void {
    this.appendMessage({ senderId: actorId, clientId: randomUUID(), kind: 'system', systemEvent });
  }

  /** `current` must have been read under this lock. */
  reviseMessage(current: StoredMessage, update: MessageUpdate): StoredMessage {
    this.revision += 1;
    const message = { ...current, ...update, revision: this.revision };
    const event = message.deletedAt ? 'message:deleted' : 'message:edited';
    this.messageChanges.push({ event, message, previous: current });
    return message;
  }

  /** The caller throws its error after the commit. */
  recordRejectedDeletion(message: StoredMessage): void {
    this.archivedActions.push({ action: 'deletion_rejected', actorId: message.senderId, message });
  }

  /** Records that `message` of this conversation was copied into the conversation `destinationId`. */
  recordForward(actorId: string, message: StoredMessage, destinationId: string): void {
    this.archivedActions.push({ action: 'forwarded', actorId, message, details: { destinationId } });
  }

  /** Records that `message` is about to leave Sotto. The caller sends it only after the commit. */
  recordExport(
    action: ExportAction,
    actorId: string,
    message: StoredMessage,
    destination: ExportDestination,
  ): void {
    this.archivedActions.push({ action, actorId, message, details: { destination } });
  }

  /** `automatic` is true when the organisation's setting caused it, not `actorId`. */
  enableArchiving(actorId: string, { automatic }: { automatic: boolean }): void {
    this.archivingChange = 'enabled';
    this.appendSystemMessage(actorId, { type: 'archiving_enabled', automatic });
  }

  disableArchiving(actorId: string): void {
    this.archivingChange = 'disabled';
    this.appendSystemMessage(actorId, { type: 'archiving_disabled' });
  }

  /** Returns `message` as `reader` sees it. */
  getMessageForReader(message: StoredMessage, reader: Member): Message {
    return toMessage(message, reader, this.progress);
  }
}
