import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { startWebDavServer } from '../../dev/sample-plugins/local-drives.js';
import { CheckpointStore } from '../../src/archive/integrity/checkpoint-store.js';
import { IntegrityJobs } from '../../src/archive/integrity/integrity-jobs.js';
import { RING_TIMEOUT_MS } from '../../src/calls/call-state-machine.js';
import { CallTimeoutService } from '../../src/calls/call-timeout.service.js';
import { SEND_REMINDER_TASK } from '../../src/meetings/meeting-reminder.service.js';
import { RealtimeServer } from '../../src/realtime/realtime.server.js';
import { sendDocument, useArchiveFixture } from '../archive/archive-fixture.js';
import {
  DEFAULT_CONTENT,
  downloadFile,
  getLinkUrl,
  listStoredPaths,
  putContent,
  readBody,
  registerFile,
  resolveLink,
} from '../attachments/file-transfers.js';
import { createParty } from '../calls/call-party.js';
import { createMeeting } from '../meetings/meeting-fixture.js';
import { connectDevice, createDirectChat } from '../messaging/participants.js';
import {
  createConnectedChat,
  CREDENTIALS,
  startTransfer,
  waitForTransfer,
} from '../plugins/plugin-actions.js';
import { completeJobs } from '../support/jobs.js';
import { RedisServer } from '../support/redis-server.js';
import { useTemporaryDirectory } from '../support/temporary-directory.js';
import { useTestServer } from '../support/test-server.js';

const redis = await RedisServer.create();
const drive = await startWebDavServer(useTemporaryDirectory(), CREDENTIALS);
beforeAll(() => redis.start());
afterAll(() => Promise.all([redis.stop(), drive.stop()]));

const firstNode = useTestServer({ redisUrl: redis.url });
const secondNode = firstNode.createNode();
const nodes = [firstNode, secondNode];
const archive = useArchiveFixture(firstNode);

beforeAll(async () => {
  await secondNode.start();
  const { adapter } = firstNode.app.get(RealtimeServer).sockets;
  await vi.waitUntil(async () => (await adapter.serverCount()) === nodes.length, 10_000);
});
afterAll(() => secondNode.stop());

describe('a file', () => {
  it('is uploaded and downloaded through links that the other node signed', async () => {
    const { alice, bob } = await createDirectChat(firstNode);
    const { id, uploadUrl } = await registerFile(alice);

    await putContent(resolveLink(secondNode.api, uploadUrl));
    await alice.sendText('', { kind: 'document', attachmentId: id });

    const response = await fetch(resolveLink(secondNode.api, await getLinkUrl(bob, id)));
    expect(await readBody(response)).toEqual(DEFAULT_CONTENT);
  });

  it('is stored once when both nodes receive it at the same time', async () => {
    const { id, uploadUrl } = await registerFile((await createDirectChat(firstNode)).alice);

    const responses = await Promise.all(nodes.map((node) => putContent(resolveLink(node.api, uploadUrl))));

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
    expect(await listStoredPaths(firstNode, id)).toHaveLength(1);
  });
});

describe('a call', () => {
  async function callOtherNode() {
    const [anna, ben] = await Promise.all([createParty(firstNode), createParty(secondNode)]);
    const call = await anna.startCall({ userId: ben.id });
    await ben.socket.waitForEvent('call:ring');
    return { anna, ben, call };
  }

  it('relays a signal to the other node', async () => {
    const { anna, ben, call } = await callOtherNode();
    await ben.postAction(call, 'answer');
    const signal = {
      callId: call.id,
      senderGeneration: (await anna.connectMedia(call)).generation,
      recipientGeneration: (await ben.connectMedia(call)).generation,
      attemptNumber: 1,
      message: { type: 'offer', sdp: 'v=0' },
    } as const;

    await anna.socket.emitOk('call:signal', signal);

    expect(await ben.socket.waitForEvent('call:signal')).toEqual(signal);
  });

  it('ends once when both nodes notice its ring timeout', async () => {
    const { anna, ben, call } = await callOtherNode();

    firstNode.clock.advance(RING_TIMEOUT_MS);
    await Promise.all(nodes.map((node) => node.app.get(CallTimeoutService).expireOverdueCalls()));

    await Promise.all([anna, ben].map(({ socket }) => socket.waitForEvent('call:ended')));
    const { body } = await anna.api.get(`/conversations/${call.conversationId}/messages`);
    expect(body.items).toMatchObject([
      { systemEvent: { type: 'call_started' } },
      { systemEvent: { type: 'call_ended', outcome: 'missed' } },
    ]);
  });
});

describe('a meeting reminder', () => {
  it('reaches the devices on both nodes once', async () => {
    const { invitee, meeting } = await createMeeting(firstNode);
    const sockets = await Promise.all(nodes.map(async (node) => (await node.addDevice(invitee)).connect()));

    await Promise.all(nodes.map((node) => completeJobs(node, SEND_REMINDER_TASK)));

    await expect
      .poll(() => sockets.map((socket) => socket.getEvents('meeting:reminder')))
      .toEqual([[{ meetingId: meeting.id }], [{ meetingId: meeting.id }]]);
  });
});

describe('the archive', () => {
  it('gets one checkpoint when both nodes sign the same head', async () => {
    const { alice, bob, folderId } = await archive.createArchivedGroup();
    const remoteBob = await connectDevice(secondNode, bob);
    await Promise.all([alice.sendNumbers(1, 10), remoteBob.sendNumbers(1, 10)]);

    await Promise.all(nodes.map((node) => node.app.get(IntegrityJobs).signCheckpoints()));

    const { unreached } = await firstNode.app.get(CheckpointStore).splitCheckpoints(folderId, 20);
    expect(unreached).toMatchObject([{ entryNumber: 21 }]);
  });

  it('is exported by one node through a link of the other, which reports the end and has the key', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    await sendDocument(alice);
    const socket = await archive.auditor.connect();
    const query = { scope: 'folder', id: folderId, format: 'zip', exportId: randomUUID() };
    const { body: link } = await archive.auditor.get('/archive/export-link').query(query).expect(200);

    const bytes = await readBody(await fetch(resolveLink(secondNode.api, link.url)));

    expect((await archive.verifyZip(bytes)).folders).toMatchObject([{ exportedEntryCount: 2 }]);
    expect(await socket.waitForEvent('archive:export-ended')).toEqual({
      exportId: query.exportId,
      isComplete: true,
    });
  });
});

describe('a drive', () => {
  beforeAll(async () => {
    await drive.writeFile('A.pdf', DEFAULT_CONTENT);
    await drive.writeFile('B.pdf', DEFAULT_CONTENT);
  });

  it('that was linked on one node transfers a file on the other', async () => {
    const { alice } = await createConnectedChat(firstNode, drive);

    const transferId = await startTransfer(await secondNode.addDevice(alice), {
      type: 'attach',
      conversationId: alice.conversationId,
      remoteSource: { provider: 'drive_a', path: 'A.pdf' },
    });

    const { result } = await waitForTransfer(alice, transferId);
    expect(await downloadFile(alice, String(result?.attachmentId))).toEqual(DEFAULT_CONTENT);
  });

  it('continues a listing on the node that has not cached it', async () => {
    const { alice } = await createConnectedChat(firstNode, drive);
    const remoteAlice = await secondNode.addDevice(alice);
    const path = '/plugins/drives/drive_a/entries';
    const { body: firstPage } = await alice.get(path).query({ limit: 1 }).expect(200);

    const { body: secondPage } = await remoteAlice.get(path).query({ cursor: firstPage.nextCursor });

    expect(secondPage.items).toMatchObject([{ name: 'B.pdf' }]);
  });
});
