import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';
import request from 'supertest';
import { vi } from 'vitest';
import type { ErrorCode } from '../../../src/errors/errors.schemas.js';
import type { Message, SendMessagePayload } from '../../../src/messages/messages.schemas.js';
import type { SyncState } from '../../../src/sync/sync.schemas.js';
import type { SeededAccount } from '../../support/bulk-seed.js';
import { ConversationReplica } from './conversation-replica.js';

const RETRY_OPTIONS = { interval: 200, timeout: 120_000 };
/** A fault rarely falls between a commit and its acknowledgement, so some are also discarded on purpose. */
const DISCARDED_ACKNOWLEDGEMENT_INTERVAL = 25;

/** Follows the app's protocol: reconnects, retries a send under one `clientId`, and catches up by revision. */
export class RetryingClient {
  readonly acknowledgedMessages: Message[] = [];
  readonly errorCodes: ErrorCode[] = [];
  readonly replicas = new Map<string, ConversationReplica>();
  private socket: Socket;
  private sentCount = 0;
  private reconnectTimer?: NodeJS.Timeout;

  /** Each reconnection attempt uses the next of `nodeUrls`. */
  constructor(
    readonly account: SeededAccount,
    private nodeUrls: [current: string, next: string],
  ) {
    this.socket = this.openSocket();
  }

  async sendText(conversationId: string) {
    this.sentCount += 1;
    const body = `Message ${this.sentCount}`;
    const payload = { conversationId, clientId: randomUUID(), kind: 'text', body } as const;
    const sendWithRetries = () => vi.waitFor(() => this.emitSend(payload), RETRY_OPTIONS);
    if (this.sentCount % DISCARDED_ACKNOWLEDGEMENT_INTERVAL === 0) {
      await sendWithRetries();
    }
    const message = await sendWithRetries();
    this.acknowledgedMessages.push(message);
    this.getReplica(conversationId).applyMessage(message);
  }

  /** Fetches the revisions that no live event delivered. */
  async synchronizeConversations() {
    await vi.waitFor(async () => {
      const { items }: SyncState = await this.fetchJson('/sync');
      for (const { conversationId, revision } of items) {
        const replica = this.getReplica(conversationId);
        while (replica.cursor < revision) {
          replica.applyPage(
            await this.fetchJson(`/conversations/${conversationId}/messages?after=${replica.cursor}`),
          );
        }
      }
    }, RETRY_OPTIONS);
  }

  close() {
    clearTimeout(this.reconnectTimer);
    this.socket.off().close();
  }

  private openSocket() {
    const socket = io(this.nodeUrls[0], {
      auth: { token: this.account.accessToken },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    socket.on('message:new', (message: Message) =>
      this.getReplica(message.conversationId).applyMessage(message),
    );
    socket.on('disconnect', () => this.scheduleReconnect());
    socket.on('connect_error', () => this.scheduleReconnect());
    return socket;
  }

  private scheduleReconnect() {
    this.close();
    this.nodeUrls = [this.nodeUrls[1], this.nodeUrls[0]];
    this.reconnectTimer = setTimeout(() => (this.socket = this.openSocket()), RETRY_OPTIONS.interval);
  }

  private async emitSend(payload: SendMessagePayload): Promise<Message> {
    if (!this.socket.connected) {
      throw new Error(`user ${this.account.id} is not connected to ${this.nodeUrls[0]}`);
    }
    const result = await this.socket.emitWithAck('message:send', payload);
    if (!result.ok) {
      this.errorCodes.push(result.error.code);
      throw new Error(`message:send was refused: ${JSON.stringify(result.error)}`);
    }
    return result.message;
  }

  private async fetchJson(path: string) {
    const response = await request(this.nodeUrls[0])
      .get(path)
      .auth(this.account.accessToken, { type: 'bearer' })
      .expect(200);
    return response.body;
  }

  private getReplica(conversationId: string) {
    const replica = this.replicas.get(conversationId) ?? new ConversationReplica();
    this.replicas.set(conversationId, replica);
    return replica;
  }
}
