import { randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/common/clock.js';
import type { DriveProviderId } from '../../src/plugins/plugins.schemas.js';
import { TransfersRepository } from '../../src/plugins/transfers/transfers.repository.js';
import { sendFile } from '../attachments/file-transfers.js';
import { createDirectChat } from '../messaging/participants.js';
import { startHttpServer } from '../support/stub-servers.js';
import { useTestServer } from '../support/test-server.js';
import {
  createConnectedChat,
  CREDENTIALS,
  getTransferStatus,
  runTransfer,
  startTransfer,
  waitForTransfer,
} from './plugin-actions.js';
import { createMultistatus } from './webdav-responses.js';

const HALF_CONTENT = Buffer.alloc(1000);

const server = useTestServer();
const otherNode = server.createNode();
beforeAll(() => otherNode.start());
afterAll(() => otherNode.stop());

/** Connects to a drive that sends half of its file, reads no upload, and leaves the rest to the test. */
async function connectSlowDrive(provider: DriveProviderId = 'drive_a', sizeBytes = 2 * HALF_CONTENT.length) {
  const responses: ServerResponse[] = [];
  const url = await startHttpServer(({ method, url: path }, response) => {
    if (method === 'DELETE') {
      response.end();
    } else if (method === 'PROPFIND') {
      response.end(createMultistatus(sizeBytes));
    } else if (path?.includes('list-type')) {
      response.end('<ListBucketResult><Name>files</Name></ListBucketResult>');
    } else {
      responses.push(response);
      if (method === 'GET') {
        response.writeHead(200, { 'Content-Length': sizeBytes }).write(HALF_CONTENT);
      }
    }
  });
  const chat = await createConnectedChat(server, {
    provider,
    address: { url: `${url}/files` },
    credentials: CREDENTIALS,
  });
  const { alice } = chat;
  const request = {
    type: 'attach',
    conversationId: alice.conversationId,
    remoteSource: { provider, path: 'Report.pdf' },
  } as const;

  async function transferFirstHalf(id: string = randomUUID()) {
    await startTransfer(alice, request, id);
    await expect.poll(() => getTransferStatus(alice, id)).toMatchObject({ progress: 0.5 });
    return id;
  }

  return { ...chat, remoteAlice: await otherNode.addDevice(alice), request, responses, transferFirstHalf };
}

describe.each(['drive_a', 'drive_b'] as const)('a transfer with %s', (provider) => {
  it('is cancelled from another node, which closes the download', async () => {
    const { remoteAlice, responses, transferFirstHalf } = await connectSlowDrive(provider);
    const id = await transferFirstHalf();

    await remoteAlice.delete(`/plugins/transfers/${id}`);

    expect(await waitForTransfer(remoteAlice, id)).toMatchObject({ state: 'cancelled', result: null });
    await expect.poll(() => responses[0]?.closed).toBe(true);
  });

  it('is cancelled while it saves', async () => {
    const { alice, responses } = await connectSlowDrive(provider);
    const { id: messageId } = await sendFile(alice, { content: Buffer.alloc(12_000_000) });
    const id = await startTransfer(alice, { type: 'save_to_drive', provider, messageId, directoryPath: '' });
    await expect.poll(() => responses).toHaveLength(1);

    await alice.delete(`/plugins/transfers/${id}`);

    expect((await waitForTransfer(alice, id)).state).toBe('cancelled');
  });

  it('fails when the download is interrupted', async () => {
    const { alice, responses, transferFirstHalf } = await connectSlowDrive(provider);
    const id = await transferFirstHalf();

    responses[0]?.destroy();

    expect((await waitForTransfer(alice, id)).errorCode).toBe('plugin_unreachable');
  });

  it('refuses a 150 MB document before reading it', async () => {
    const { alice, request } = await connectSlowDrive(provider, 150 * 1024 * 1024);

    expect(await runTransfer(alice, request)).toMatchObject({ errorCode: 'payload_too_large', progress: 0 });
  });
});

describe('a transfer', () => {
  it('shows its progress on another node', async () => {
    const { remoteAlice, transferFirstHalf } = await connectSlowDrive();

    const id = await transferFirstHalf();

    expect(await getTransferStatus(remoteAlice, id)).toMatchObject({ state: 'running', progress: 0.5 });
  });

  it('downloads once when its request is repeated, on two nodes and after completing', async () => {
    const { alice, remoteAlice, request, responses } = await connectSlowDrive();
    const id = randomUUID();

    await Promise.all([alice, remoteAlice, alice].map((device) => startTransfer(device, request, id)));
    await expect.poll(() => responses).toHaveLength(1);
    responses[0]?.end(HALF_CONTENT);
    const { result } = await waitForTransfer(alice, id);

    expect(await runTransfer(remoteAlice, request, id)).toMatchObject({ state: 'completed', result });
    expect(responses).toHaveLength(1);
  });

  it('starts again when its request is repeated after a failure', async () => {
    const { alice, responses, transferFirstHalf } = await connectSlowDrive();
    const id = await transferFirstHalf();
    responses[0]?.destroy();
    await waitForTransfer(alice, id);

    await transferFirstHalf(id);
    responses[1]?.end(HALF_CONTENT);

    expect((await waitForTransfer(alice, id)).state).toBe('completed');
  });

  it('restarts once the lease of its previous attempt has expired', async () => {
    const { alice, transferFirstHalf, responses } = await connectSlowDrive();
    const id = randomUUID();
    await server.app.get(TransfersRepository).claimTransfer(server.database, alice.id, id);
    server.clock.advanceMinutes(1);

    expect((await getTransferStatus(alice, id)).errorCode).toBe('service_unavailable');
    await transferFirstHalf(id);
    expect(responses).toHaveLength(1);
  });

  it('times out after a minute without a byte', async () => {
    const { alice, transferFirstHalf } = await connectSlowDrive();
    const id = await transferFirstHalf();

    server.clock.advance(MINUTE_MS + 1);

    await expect.poll(() => getTransferStatus(alice, id)).toMatchObject({ errorCode: 'plugin_timeout' });
  });

  it('stops when the plug-in is disabled', async () => {
    const { admin, alice, transferFirstHalf } = await connectSlowDrive();
    const id = await transferFirstHalf();

    await admin.patch('/admin/plugins/drive_a', { enabled: false });

    expect((await waitForTransfer(alice, id)).errorCode).toBe('plugin_disabled');
  });

  it('is refused beyond eight simultaneous ones of a member', async () => {
    const { alice, request } = await connectSlowDrive();

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => alice.put(`/plugins/transfers/${randomUUID()}`, request)),
    );

    expect(responses.filter(({ body }) => body.code === 'rate_limited')).toHaveLength(4);
  });

  it('cannot be cancelled by another member', async () => {
    const { alice, bob, transferFirstHalf } = await connectSlowDrive();
    const id = await transferFirstHalf();

    await bob.delete(`/plugins/transfers/${id}`).expect(404);

    expect((await getTransferStatus(alice, id)).state).toBe('running');
  });

  it('attaches nothing to a conversation of others', async () => {
    const { alice, request } = await connectSlowDrive();
    const { conversationId } = (await createDirectChat(server)).bob;

    expect((await runTransfer(alice, { ...request, conversationId })).errorCode).toBe('not_found');
  });
});
