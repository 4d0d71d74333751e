import request from 'supertest';
import { afterAll, assert, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { randomUUID } from 'node:crypto';
import type { Message } from '../../src/messages/messages.schemas.js';
import { seedAccounts, seedConversations } from '../support/bulk-seed.js';
import { TestSocket } from '../support/test-socket.js';
import { Auditor } from './fault-support/auditor.js';
import { createDeployment, type Deployment } from './fault-support/deployment.js';
import { InterruptedCall } from './fault-support/interrupted-call.js';
import { InterruptedUpload } from './fault-support/interrupted-upload.js';
import { RetryingClient } from './fault-support/retrying-client.js';

const START_TIMEOUT_MS = 180_000;
const LOAD_TIMEOUT_MS = 480_000;
/** Longer than the lease of a call's participant. */
const CALL_END_TIMEOUT_MS = 90_000;
const CLIENT_COUNT = 40;
const GROUP_SIZE = 5;
const MESSAGE_COUNT = 20_000;
/** One round for each process: the two nodes, PostgreSQL and Redis. */
const MESSAGES_PER_ROUND = MESSAGE_COUNT / 4;
/** A round's fault starts when this many of its messages are still unsent. */
const UNSENT_COUNT_AT_FAULT = 4000;

type MessageRecord = Pick<
  Message,
  'id' | 'conversationId' | 'senderId' | 'clientId' | 'kind' | 'body' | 'revision'
>;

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
  let auditor: Auditor;
  const uploads: InterruptedUpload[] = [];
  const calls: InterruptedCall[] = [];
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

  /** Sends MESSAGES_PER_ROUND, one in flight per client and conversation, and calls `restartService` meanwhile. */
  async function sendDuringRestart(restartService: () => Promise<void>) {
    let unsentCount = MESSAGES_PER_ROUND;
    async function runOutbox(client: RetryingClient, conversationId: string) {
      while (unsentCount > 0) {
        unsentCount -= 1;
        if (unsentCount === UNSENT_COUNT_AT_FAULT) {
          await restartService();
          await synchronizeClients();
        }
        await client.sendText(conversationId);
      }
    }
    await Promise.all(
      clients.flatMap((client) => client.account.conversationIds.map((id) => runOutbox(client, id))),
    );
  }

  /** Restarts `service` during the sends, an upload to each node and a call between the nodes. */
  async function runRound(service: Service) {
    const { firstNode, secondNode } = deployment;
    const [caller, callee] = await auditor.seedArchivedChat();
    calls.push(await InterruptedCall.start(deployment, caller, callee));
    const roundUploads = await Promise.all(
      [firstNode, secondNode].map(({ url }) => InterruptedUpload.start(deployment, url, caller)),
    );
    await sendDuringRestart(async () => {
      await service.stop();
      await Promise.all(roundUploads.map((upload) => upload.sendSecondHalf()));
      await service.start();
    });
    await Promise.all(roundUploads.map((upload) => upload.retryAndSend()));
    uploads.push(...roundUploads);
    // A check signs a checkpoint, which the entries of the next round must extend.
    await auditor.checkFolders();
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
    auditor = await Auditor.create(deployment);
    await auditor.archiveGroups();
    for (const service of [firstNode, secondNode, postgres, redis]) {
      await runRound(service);
    }
    await synchronizeClients();
    ({ rows: storedMessages } = await database.query<MessageRecord>(
      `SELECT id, conversation_id AS "conversationId", sender_id AS "senderId", client_id AS "clientId", kind,
         body, revision
       FROM messages ORDER BY sequence`,
    ));
  }, LOAD_TIMEOUT_MS);

  afterAll(() => [...clients, ...calls].forEach((client) => client.close()));

  it('stores every acknowledged message as it was acknowledged', () => {
    const storedRecords = new Set(storedMessages.map(formatRecord));
    const acknowledgedRecords = clients.flatMap((client) => client.acknowledgedMessages).map(formatRecord);

    expect(acknowledgedRecords.length).toBe(MESSAGE_COUNT);
    expect(acknowledgedRecords.filter((record) => !storedRecords.has(record))).toEqual([]);
  });

  it('stores no retried message twice', () => {
    expect(storedMessages.filter(({ kind }) => kind === 'text').length).toBe(MESSAGE_COUNT);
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

  it('leaves every archive chain valid', async () => {
    const results = await auditor.checkFolders();

    expect(results.filter(({ isValid }) => isValid)).toHaveLength(CLIENT_COUNT / GROUP_SIZE + calls.length);
  });

  it('archives each message of an archived conversation exactly once', async () => {
    const { rows } = await deployment.database.query(
      `SELECT DISTINCT (SELECT count(*) FROM archive_entries WHERE message_id = messages.id AND action = 'sent')
       FROM messages JOIN conversations ON conversations.id = conversation_id WHERE archived`,
    );

    expect(rows).toEqual([{ count: '1' }]);
  });

  it('serves nothing of an upload that a fault interrupted', () => {
    const statuses = uploads.flatMap((upload) => upload.statusesAfterFailure);

    expect(new Set(statuses)).toEqual(new Set([404]));
  });

  it('serves every retried upload completely from both nodes', async () => {
    expect.hasAssertions();
    for (const upload of uploads) {
      expect(await upload.downloadHashes()).toEqual([upload.expectedHash, upload.expectedHash]);
    }
  });

  it('leaves nobody busy in an interrupted call', { timeout: 2 * CALL_END_TIMEOUT_MS }, async () => {
    const countRunningCalls = async () =>
      (await deployment.database.query('SELECT FROM calls WHERE ended_at IS NULL')).rowCount;
    await expect.poll(countRunningCalls, { interval: 500, timeout: CALL_END_TIMEOUT_MS }).toBe(0);

    const newCalls = await Promise.all(calls.map((call) => call.placeCall()));

    expect(newCalls.map(({ state }) => state)).toEqual(calls.map(() => 'ringing'));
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
