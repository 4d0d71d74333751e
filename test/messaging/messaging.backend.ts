import type {
  Attachment,
  Conversation,
  Mention,
  Message,
  SendMessagePayload,
  ServerEvents,
  SystemEvent,
  User,
} from '@/infrastructure/api/api.generated';

import { buildApiError } from '../account.builders';
import { buildAttachment, buildMessage } from './messaging.builders';
import { StoredConversation } from './stored-conversation';

export type EventListener = <Event extends keyof ServerEvents>(
  event: Event,
  payload: ServerEvents[Event],
) => void;

/**
 * The messaging server's data and events, in memory. A test acts as any user by calling it directly. It checks
 * membership and no other permission; a test that needs a rejection replaces the stub's handler.
 */
export class MessagingBackend {
  readonly attachments: Attachment[] = [];
  /** Added to the device's time in the `serverTime` of `GET /sync`. */
  clockOffsetMs = 0;
  private readonly conversations = new Map<string, StoredConversation>();
  private readonly subscriptions: { userId: string; listener: EventListener }[] = [];

  constructor(readonly users: User[] = []) {}

  subscribe(userId: string, listener: EventListener) {
    this.subscriptions.push({ userId, listener });
  }

  getAccess(userId: string, conversationId: string) {
    const conversation = this.conversations.get(conversationId);
    const reader = conversation?.memberships.get(userId);
    if (!conversation || !reader) throw buildApiError('not_found');
    return { conversation, reader };
  }

  getConversation(userId: string, conversationId: string) {
    const { conversation, reader } = this.getAccess(userId, conversationId);
    return conversation.viewSummary(reader);
  }

  listConversations(userId: string) {
    const joined = [...this.conversations.values()].filter(({ memberships }) => memberships.has(userId));
    return joined.map(({ fields }) => this.getConversation(userId, fields.id));
  }

  listMessages(userId: string, conversationId: string) {
    const { conversation, reader } = this.getAccess(userId, conversationId);
    return conversation.viewMessages(reader);
  }

  getMessageAccess(userId: string, messageId: string) {
    const [message] = [...this.conversations.values()].flatMap(
      ({ messages }) => messages.get(messageId) ?? [],
    );
    const access = message && this.getAccess(userId, message.conversationId);
    if (!access || message.sequence < access.reader.joinedSequence) throw buildApiError('not_found');
    return { ...access, message };
  }

  /** Returns the id of the existing direct chat, if there is one. */
  createDirectChat(actorId: string, peerId: string) {
    const existing = this.listConversations(actorId).find((conversation) => conversation.peerId === peerId);
    return existing?.id ?? this.createConversation(actorId, { type: 'direct', title: null }, [peerId]);
  }

  createGroup(ownerId: string, title: string, memberIds: string[]) {
    const id = this.createConversation(ownerId, { type: 'group', title }, memberIds);
    this.getAccess(ownerId, id).reader.role = 'owner';
    this.appendSystemMessage(ownerId, id, { type: 'group_created', title });
    return id;
  }

  renameGroup(actorId: string, id: string, title: string) {
    this.getAccess(actorId, id).conversation.fields.title = title;
    this.appendSystemMessage(actorId, id, { type: 'group_renamed', title });
  }

  addMembers(actorId: string, id: string, userIds: string[]) {
    this.getAccess(actorId, id).conversation.addMembers(userIds);
    this.appendSystemMessage(actorId, id, { type: 'members_added', userIds });
  }

  removeMember(actorId: string, id: string, userId: string) {
    const { conversation } = this.getAccess(actorId, id);
    conversation.memberships.delete(userId);
    this.publish(userId, 'conversation:removed', { conversationId: id });
    const systemEvent: SystemEvent =
      userId === actorId ? { type: 'member_left' } : { type: 'member_removed', userId };
    this.appendMessage(conversation, { senderId: actorId, kind: 'system', body: null, systemEvent });
  }

  transferOwnership(actorId: string, id: string, userId: string) {
    this.getAccess(actorId, id).reader.role = 'member';
    this.getAccess(userId, id).reader.role = 'owner';
    this.appendSystemMessage(actorId, id, { type: 'owner_changed', userId });
  }

  setMuted(userId: string, conversationId: string, muted: boolean) {
    this.getAccess(userId, conversationId).reader.muted = muted;
    this.publish(userId, 'conversation:changed', { conversationId });
  }

  sendText(senderId: string, conversationId: string, body: string, overrides: Partial<Message> = {}) {
    const { conversation, reader } = this.getAccess(senderId, conversationId);
    return conversation.viewMessage(
      reader,
      this.appendMessage(conversation, { senderId, body, ...overrides }),
    );
  }

  /** De-duplicates by `clientId`. `origin`, the sending socket, gets the message only as the return value. */
  sendMessage(senderId: string, payload: SendMessagePayload, origin?: EventListener) {
    const { conversationId, clientId, kind, mentions = [], replyToId = null, forwardedFromId } = payload;
    const { conversation, reader } = this.getAccess(senderId, conversationId);
    const { attachmentId = null, lat = null, lng = null, placeLabel = null } = payload;
    const attachment = this.attachments.find(({ id }) => id === attachmentId) ?? null;
    const content = { kind, body: payload.body || null, attachmentId, attachment, lat, lng, placeLabel };
    const fields = {
      senderId,
      clientId,
      ...content,
      mentions,
      replyToId,
      forwarded: Boolean(forwardedFromId),
    };
    const duplicate = [...conversation.messages.values()].find((message) => message.clientId === clientId);
    return conversation.viewMessage(reader, duplicate ?? this.appendMessage(conversation, fields, origin));
  }

  createAttachment(fields: Partial<Attachment>) {
    const attachment = buildAttachment({ ...fields, id: `attachment-${this.attachments.length + 1}` });
    this.attachments.push(attachment);
    return attachment;
  }

  sendFile(senderId: string, conversationId: string, fields: Partial<Attachment> = {}) {
    const { id, kind } = this.createAttachment(fields);
    return this.sendMessage(senderId, { conversationId, clientId: `${id}-client`, kind, attachmentId: id });
  }

  editMessage(userId: string, messageId: string, body: string, mentions: Mention[] = []) {
    return this.reviseMessage(userId, messageId, { body, mentions, editedAt: new Date().toISOString() });
  }

  deleteMessage(userId: string, messageId: string) {
    const deletedAt = new Date().toISOString();
    return this.reviseMessage(userId, messageId, {
      body: null,
      attachment: null,
      attachmentId: null,
      replyToId: null,
      mentions: [],
      reactions: [],
      deletedAt,
    });
  }

  setReaction(userId: string, messageId: string, emoji: string, isSet: boolean) {
    const { message } = this.getMessageAccess(userId, messageId);
    const reactionsByEmoji = new Map(message.reactions.map((reaction) => [reaction.emoji, reaction]));
    const otherIds = reactionsByEmoji.get(emoji)?.userIds.filter((id) => id !== userId) ?? [];
    reactionsByEmoji.set(emoji, { emoji, userIds: isSet ? [...otherIds, userId] : otherIds });
    const reactions = [...reactionsByEmoji.values()].filter(({ userIds }) => userIds.length > 0);
    return this.reviseMessage(userId, messageId, { reactions });
  }

  markDelivered(userId: string, messageId: string) {
    const { conversation, reader, message } = this.getMessageAccess(userId, messageId);
    reader.lastDeliveredSequence = Math.max(reader.lastDeliveredSequence, message.sequence);
    for (const member of conversation.memberships.values()) {
      const { conversationId } = message;
      this.publish(member.userId, 'message:state', {
        conversationId,
        ...conversation.viewWatermarks(member),
      });
    }
  }

  markRead(userId: string, messageId: string) {
    const { reader, message } = this.getMessageAccess(userId, messageId);
    if (message.sequence <= reader.lastReadSequence) return;
    const position = { lastReadSequence: message.sequence, lastReadMessageId: messageId };
    Object.assign(reader, position);
    this.publish(userId, 'conversation:read', { conversationId: message.conversationId, ...position });
    this.markDelivered(userId, messageId);
  }

  private createConversation(
    createdBy: string,
    fields: Pick<Conversation, 'type' | 'title'>,
    memberIds: string[],
  ) {
    const id = `conversation-${this.conversations.size + 1}`;
    const conversation = new StoredConversation({
      ...fields,
      id,
      createdBy,
      createdAt: new Date().toISOString(),
      archived: false,
    });
    this.conversations.set(id, conversation);
    conversation.addMembers([createdBy, ...memberIds]);
    return id;
  }

  private appendSystemMessage(actorId: string, conversationId: string, systemEvent: SystemEvent) {
    const { conversation } = this.getAccess(actorId, conversationId);
    this.appendMessage(conversation, { senderId: actorId, kind: 'system', body: null, systemEvent });
  }

  private appendMessage(conversation: StoredConversation, fields: Partial<Message>, origin?: EventListener) {
    const position = { conversationId: conversation.fields.id, sequence: conversation.revision + 1 };
    const message = buildMessage({ ...position, createdAt: new Date().toISOString(), ...fields });
    return this.commitMessage(conversation, 'message:new', message, origin);
  }

  private reviseMessage(userId: string, messageId: string, changes: Partial<Message>) {
    const { conversation, reader, message } = this.getMessageAccess(userId, messageId);
    if (message.deletedAt || message.kind === 'system') throw buildApiError('message_not_editable');
    const revised = { ...message, ...changes, revision: conversation.revision + 1 };
    this.commitMessage(conversation, revised.deletedAt ? 'message:deleted' : 'message:edited', revised);
    return conversation.viewMessage(reader, revised);
  }

  private commitMessage(
    conversation: StoredConversation,
    event: 'message:new' | 'message:edited' | 'message:deleted',
    message: Message,
    origin?: EventListener,
  ) {
    conversation.revision = message.revision;
    conversation.messages.set(message.id, message);
    for (const member of conversation.memberships.values()) {
      if (message.sequence < member.joinedSequence) continue;
      this.publish(member.userId, event, conversation.viewMessage(member, message), origin);
    }
    return message;
  }

  private publish<Event extends keyof ServerEvents>(
    userId: string,
    event: Event,
    payload: ServerEvents[Event],
    origin?: EventListener,
  ) {
    for (const subscription of this.subscriptions) {
      if (subscription.userId === userId && subscription.listener !== origin)
        subscription.listener(event, payload);
    }
  }
}
