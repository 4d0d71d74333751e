import { randomUUID } from 'node:crypto';
import { WatermarkPublisher } from '../../src/conversation-store/watermark.publisher.js';
import type { Conversation } from '../../src/conversations/conversations.schemas.js';
import type { MessagePage, MessagePageQuery } from '../../src/messages/message-history.schemas.js';
import type { Message, SendMessagePayload } from '../../src/messages/messages.schemas.js';
import type { MessageSearchPage, MessageSearchQuery } from '../../src/search/search.schemas.js';
import { TestMember } from '../support/test-member.js';
import type { TestServer } from '../support/test-server.js';
import type { TestSocket } from '../support/test-socket.js';

/** A connected device whose messaging calls all address one conversation. */
export class Participant extends TestMember {
  private constructor(
    member: TestMember,
    readonly socket: TestSocket,
    readonly conversationId: string,
  ) {
    super(member.serverUrl, member.user, member.deviceId, member.accessToken);
  }

  static async connect(member: TestMember, conversationId: string) {
    return new Participant(member, await member.connect(), conversationId);
  }

  get conversationPath() {
    return `/conversations/${this.conversationId}`;
  }

  createPayload(body: string, fields: Partial<SendMessagePayload> = {}): SendMessagePayload {
    return { conversationId: this.conversationId, clientId: randomUUID(), kind: 'text', body, ...fields };
  }

  /** Returns the acknowledgement, whether or not it is a refusal. */
  emitText(body: string, fields: Partial<SendMessagePayload> = {}) {
    return this.socket.emit('message:send', this.createPayload(body, fields));
  }

  async sendText(body: string, fields: Partial<SendMessagePayload> = {}) {
    return (await this.socket.emitOk('message:send', this.createPayload(body, fields))).message;
  }

  /** Sends the numbers from `first` to `last` without waiting for acknowledgements in between. */
  sendNumbers(first: number, last: number) {
    return Promise.all(getRange(first, last).map((number) => this.sendText(String(number))));
  }

  editMessage(message: Message, body: string) {
    return this.patch(`/messages/${message.id}`, { body });
  }

  deleteMessage(message: Message) {
    return this.delete(`/messages/${message.id}`);
  }

  addReaction(message: Message, emoji: string) {
    return this.put(`/messages/${message.id}/reactions/${encodeURIComponent(emoji)}`);
  }

  removeReaction(message: Message, emoji: string) {
    return this.delete(`/messages/${message.id}/reactions/${encodeURIComponent(emoji)}`);
  }

  markDelivered(message: Message) {
    return this.socket.emitOk('message:delivered', {
      conversationId: this.conversationId,
      messageId: message.id,
    });
  }

  markRead(message: Message) {
    return this.socket.emitOk('message:read', { conversationId: this.conversationId, messageId: message.id });
  }

  addMember({ id }: { id: string }) {
    return this.post(`${this.conversationPath}/members`, { userIds: [id] });
  }

  removeMember({ id }: { id: string }) {
    return this.delete(`${this.conversationPath}/members/${id}`);
  }

  async getConversation(): Promise<Conversation> {
    return (await this.get(this.conversationPath).expect(200)).body;
  }

  async getPage(query: Partial<MessagePageQuery> = {}): Promise<MessagePage> {
    return (await this.get(`${this.conversationPath}/messages`).query(query).expect(200)).body;
  }

  async searchMessages(query: string, options: Partial<MessageSearchQuery> = {}): Promise<MessageSearchPage> {
    return (
      await this.get('/search/messages')
        .query({ query, ...options })
        .expect(200)
    ).body;
  }
}

export function getRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function getBodies({ items }: { items: Message[] }) {
  return items.map((message) => message.body);
}

export function postDirectChat(member: TestMember, peer: { id: string }) {
  return member.post('/conversations', { type: 'direct', memberIds: [peer.id] });
}

/** Returns both sides of a new direct chat. `alice` is a new account unless `member` is given. */
export async function createDirectChat(server: TestServer, member?: TestMember) {
  const alice = member ?? (await server.createMember());
  const bob = await server.createMember();
  const { body } = await postDirectChat(alice, bob).expect(201);
  return { alice: await Participant.connect(alice, body.id), bob: await Participant.connect(bob, body.id) };
}

/** Returns a group of `owner`, `alice` and `bob`, and an `outsider` who addresses it without being a member. */
export async function createGroup(server: TestServer) {
  const owner = await server.createMember({ displayName: 'Olivia' });
  const alice = await server.createMember({ displayName: 'Alice' });
  const bob = await server.createMember({ displayName: 'Bob' });
  const request = { type: 'group', title: 'Atlas', memberIds: [alice.id, bob.id] };
  const { body } = await owner.post('/conversations', request).expect(201);
  return {
    owner: await Participant.connect(owner, body.id),
    alice: await Participant.connect(alice, body.id),
    bob: await Participant.connect(bob, body.id),
    outsider: await Participant.connect(await server.createMember(), body.id),
  };
}

/** Connects another device of `participant` to `server`. */
export async function connectDevice(server: TestServer, participant: Participant) {
  return Participant.connect(await server.addDevice(participant), participant.conversationId);
}

/** Publishes the pending `message:state` events without waiting for the interval. */
export function publishWatermarks(server: TestServer) {
  return server.app.get(WatermarkPublisher).publishTask.run();
}
