import request from 'supertest';
import { afterAll, assert, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { randomUUID } from 'node:crypto';
import type { Message } from '../../src/messages/messages.schemas.js';
import { seedAccounts, seedConversations } from '../support/bulk-seed.js';
import { TestSocket } from '../support/test-socket.js';
import { createDeployment, type Deployment } from './fault-support/deployment.js';
import { RetryingClient } from './fault-support/retrying-client.js';

const START_TIMEOUT_MS = 180_000;
const LOAD_TIMEOUT_MS = 480_000;
const CLIENT_COUNT = 40;
const GROUP_SIZE = 5;
const MESSAGE_COUNT = 20_000;
/** One round for each process: the two nodes, PostgreSQL and Redis. */
const MESSAGES_PER_ROUND = MESSAGE_COUNT / 4;
/** A round's fault starts when this many of its messages are still unsent. */
const UNSENT_COUNT_AT_FAULT = 4000;

type MessageRecord = Pick<Message, 'id' | 'conversationId' | 'senderId' | 'clientId' | 'body' | 'revision'>;

interface Service {
  start(): Promise<void>;
  stop(): Promise<void>;
}

let deployment: Deployment;

beforeAll(async () => {
  deployment = await createDeployment();
  await deployment.startServices();
}, START_TIMEOUT_MS);

afterAll(() => deployment.destroyServices());

describe('20,000 messages during a node kill, a PostgreSQL crash and a Redis restart', () => {
  let clients: RetryingClient[] = [];
  /** In sequence order. */
  let storedMessages: MessageRecord[];

  /** Every conversation spans both nodes. Half of the clients fail over; the others wait for their node. */
  async function createClients() {
    const { database, firstNode, secondNode } = deployment;
    const accounts = await seedAccounts(database, CLIENT_COUNT);
    await seedConversations(database, accounts, 'direct', 2);
    await seedConversations(database, accounts, 'group', GROUP_SIZE);
    return accounts.map((account, index) => {
      const initialNode = index % 2 === 0 ? firstNode : secondNode;
      const fallbackNode = index % 4 < 2 ? firstNode : secondNode;
      return new RetryingClient(account, [initialNode.url, fallbackNode.url]);
    });
  }

  function synchronizeClients() {
    return Promise.all(clients.map((client) => client.synchronizeConversations()));
  }

  /** Sends MESSAGES_PER_ROUND, one in flight per client and conversation, and restarts `service` meanwhile. */
  async function sendDuringRestart(service: Service) {
    let unsentCount = MESSAGES_PER_ROUND;
    async function runOutbox(client: RetryingClient, conversationId: string) {
      while (unsentCount > 0) {
        unsentCount -= 1;
        if (unsentCount === UNSENT_COUNT_AT_FAULT) {
          await service.stop();
          await service.start();
          await synchronizeClients();
        }
        await client.sendText(conversationId);
      }
    }
    await Promise.all(
      clients.flatMap((client) => client.account.conversationIds.map((id) => runOutbox(client, id))),
    );
  }

  function getStoredMessages(conversationId: string) {
    return storedMessages.filter((message) => message.conversationId === conversationId);
  }

  function formatRecord({ id, conversationId, senderId, clientId, body, revision }: MessageRecord) {
    return JSON.stringify({ id, conversationId, senderId, clientId, body, revision });
  }

  beforeAll(async () => {
    const { database, firstNode, secondNode, postgres, redis } = deployment;
    clients = await createClients();
    for (const service of [firstNode, secondNode, postgres, redis]) {
      await sendDuringRestart(service);
    }
    await synchronizeClients();
    ({ rows: storedMessages } = await database.query<MessageRecord>(
      `SELECT id, conversation_id AS "conversationId", sender_id AS "senderId", client_id AS "clientId", body,
         revision
       FROM messages ORDER BY sequence`,
    ));
  }, LOAD_TIMEOUT_MS);

  afterAll(() => clients.forEach((client) => client.close()));

  it('stores every acknowledged message as it was acknowledged', () => {
    const storedRecords = new Set(storedMessages.map(formatRecord));
    const acknowledgedRecords = clients.flatMap((client) => client.acknowledgedMessages).map(formatRecord);

    expect(acknowledgedRecords.length).toBe(MESSAGE_COUNT);
    expect(acknowledgedRecords.filter((record) => !storedRecords.has(record))).toEqual([]);
  });

  it('stores no retried message twice', () => {
    expect(storedMessages.length).toBe(MESSAGE_COUNT);
  });

  it("leaves no gap in a conversation's revisions", async () => {
    const { rows: conversations } = await deployment.database.query('SELECT id, revision FROM conversations');

    expect.hasAssertions();
    for (const { id, revision } of conversations) {
      const expectedRevisions = Array.from({ length: revision }, (_, index) => index + 1);
      expect(getStoredMessages(id).map((message) => message.revision)).toEqual(expectedRevisions);
    }
  });

  it('gives every client the stored messages in the stored order', () => {
    expect.assertions(CLIENT_COUNT * 2);
    for (const { account, replicas } of clients) {
      for (const conversationId of account.conversationIds) {
        const expectedIds = getStoredMessages(conversationId).map((message) => message.id);
        expect(replicas.get(conversationId)?.getOrderedMessageIds()).toEqual(expectedIds);
      }
    }
  });

  it('refuses sends during an outage only as service_unavailable', () => {
    expect(new Set(clients.flatMap((client) => client.errorCodes))).toEqual(new Set(['service_unavailable']));
  });

  it('keeps both nodes running without PostgreSQL or Redis', () => {
    expect([deployment.firstNode.isRunning, deployment.secondNode.isRunning]).toEqual([true, true]);
  });
});

describe('a member deactivated on the other node while Redis is down', () => {
  async function connectToSecondNode(accessToken: string) {
    const socket = await TestSocket.connect(deployment.secondNode.url, accessToken);
    onTestFinished(() => socket.close());
    return socket;
  }

  async function deactivateDuringOutage() {
    const { database, firstNode, redis } = deployment;
    const [admin] = await seedAccounts(database, 1, ['admin', 'member']);
    const [member] = await seedAccounts(database, 1);
    assert(admin && member);
    await seedConversations(database, [admin, member], 'group', 2);
    const [conversationId] = admin.conversationIds;
    assert(conversationId);
    const adminSocket = await connectToSecondNode(admin.accessToken);
    const memberSocket = await connectToSecondNode(member.accessToken);
    const sendText = (body: string) =>
      adminSocket.emitOk('message:send', { conversationId, clientId: randomUUID(), kind: 'text', body });

    await redis.stop();
    await sendText('Before deactivation');
    await request(firstNode.url)
      .patch(`/admin/users/${member.id}`)
      .auth(admin.accessToken, { type: 'bearer' })
      .send({ active: false })
      .expect(200);
    return { memberSocket, sendText };
  }

  it('receives no later message', async () => {
    const { memberSocket, sendText } = await deactivateDuringOutage();

    await sendText('After deactivation');
    await deployment.redis.start();
    await memberSocket.waitForDisconnect();

    expect(memberSocket.getEvents('message:new').map((message) => message.body)).toEqual([
      'Before deactivation',
    ]);
  });

  it('is signed out when Redis returns', async () => {
    const { memberSocket } = await deactivateDuringOutage();

    await deployment.redis.start();

    expect(await memberSocket.waitForEvent('session:ended')).toEqual({ code: 'account_deactivated' });
  });
});
