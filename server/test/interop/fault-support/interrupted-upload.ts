import { hash, randomBytes, randomUUID } from 'node:crypto';
import { readdir, stat } from 'node:fs/promises';
import { request, type ClientRequest } from 'node:http';
import { join } from 'node:path';
import { expect, vi } from 'vitest';
import type { AttachmentUpload } from '../../../src/attachments/attachments.schemas.js';
import { SEGMENT_SIZE_BYTES } from '../../../src/attachments/storage/file-cipher.js';
import { getLinkUrl, putContent, readBody } from '../../attachments/file-transfers.js';
import type { SeededAccount } from '../../support/bulk-seed.js';
import { TestSocket } from '../../support/test-socket.js';
import { createRestClient, type Deployment } from './deployment.js';

const HALF_SIZE_BYTES = 4 * SEGMENT_SIZE_BYTES;
const WAIT_OPTIONS = { interval: 50, timeout: 30_000 };

/** An upload that pauses halfway, so that it is in progress during a fault. */
export class InterruptedUpload {
  /** What each node answered to a download between a failed attempt and its retry. */
  statusesAfterFailure: number[] = [];
  private readonly content = randomBytes(2 * HALF_SIZE_BYTES);
  readonly expectedHash = hash('sha256', this.content);
  private readonly firstAttempt: ClientRequest;
  private readonly isStored: Promise<boolean>;

  private constructor(
    private readonly deployment: Deployment,
    private readonly account: SeededAccount,
    private readonly upload: AttachmentUpload,
  ) {
    const headers = { 'Content-Length': this.content.length };
    this.firstAttempt = request(upload.uploadUrl, { method: 'PUT', headers });
    this.isStored = new Promise((resolve) => {
      this.firstAttempt.on('response', (response) => resolve(response.resume().statusCode === 204));
      this.firstAttempt.on('error', () => resolve(false));
    });
  }

  /** Resolves once the node has written a part of the file to the storage. */
  static async start(deployment: Deployment, nodeUrl: string, account: SeededAccount) {
    const file = { kind: 'document', fileName: 'Report.pdf', mime: 'application/pdf' };
    const { body } = await createRestClient(nodeUrl, account)
      .post('/attachments', {
        ...file,
        conversationId: account.conversationIds[0],
        sizeBytes: 2 * HALF_SIZE_BYTES,
      })
      .expect(201);
    const upload = new InterruptedUpload(deployment, account, body);
    await upload.sendFirstHalf();
    return upload;
  }

  async sendSecondHalf() {
    this.firstAttempt.end(this.content.subarray(HALF_SIZE_BYTES));
    await this.isStored;
  }

  /** Repeats a failed upload, as the app does, and sends the file as a message. */
  async retryAndSend() {
    if (!(await this.isStored)) {
      this.statusesAfterFailure = (await this.fetchFromBothNodes()).map(({ status }) => status);
      await putContent(this.upload.uploadUrl, this.content);
    }
    const socket = await TestSocket.connect(this.deployment.secondNode.url, this.account.accessToken);
    await socket.emitOk('message:send', {
      conversationId: String(this.account.conversationIds[0]),
      clientId: randomUUID(),
      kind: 'document',
      attachmentId: this.upload.id,
    });
    socket.close();
  }

  async downloadHashes() {
    const bodies = await Promise.all((await this.fetchFromBothNodes()).map(readBody));
    return bodies.map((body) => hash('sha256', body));
  }

  private async sendFirstHalf() {
    const { id } = this.upload;
    const directory = join(this.deployment.storageDirectory, 'files', id.slice(0, 2), id);
    this.firstAttempt.write(this.content.subarray(0, HALF_SIZE_BYTES));
    await vi.waitFor(async () => {
      const [fileName] = await readdir(directory);
      expect((await stat(join(directory, String(fileName)))).size).toBeGreaterThan(SEGMENT_SIZE_BYTES);
    }, WAIT_OPTIONS);
  }

  private fetchFromBothNodes() {
    const { firstNode, secondNode } = this.deployment;
    return Promise.all(
      [firstNode, secondNode].map(async ({ url }) =>
        fetch(await getLinkUrl(createRestClient(url, this.account), this.upload.id)),
      ),
    );
  }
}
