import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { IntegrityService } from '../../src/archive/integrity/integrity.service.js';
import { sendDocument } from '../archive/archive-fixture.js';
import { getLinkUrl, listStoredPaths } from '../attachments/file-transfers.js';
import { createDirectChat } from '../messaging/participants.js';
import { useTestServer } from '../support/test-server.js';
import { useRestoreFixture } from './restore-fixture.js';

const server = useTestServer();
const { archive, createSignedFolder, recordRestore, getDiscontinuities } = useRestoreFixture(server);

async function checkWithFiles(folderId: string) {
  return (await server.app.get(IntegrityService).checkFolder(folderId, { includesFiles: true })).result;
}

describe('an archived file', () => {
  async function archiveUnsignedFile() {
    const { alice, folderId } = await createSignedFolder();
    const { id: messageId, attachmentId } = await sendDocument(alice);
    const [path] = await listStoredPaths(server, attachmentId);
    return { alice, folderId, messageId, attachmentId, path: String(path) };
  }

  async function createLostFile() {
    const file = await archiveUnsignedFile();
    await rename(file.path, `${file.path}.moved`);
    await recordRestore();
    return file;
  }

  it('that an older storage lacks is stated as lost, and the check passes', async () => {
    const { folderId } = await createLostFile();

    expect(await getDiscontinuities(folderId)).toMatchObject([{ lostFileCount: 1 }]);
    expect((await checkWithFiles(folderId)).isValid).toBe(true);
  });

  it('that was lost is left out of a ZIP export that still verifies', async () => {
    const { folderId } = await createLostFile();

    expect((await archive.verifyFolderExport(folderId)).folders).toMatchObject([
      { lostFileEntryNumbers: [7] },
    ]);
  });

  it('that was lost is left out of an RSMF export', async () => {
    const { folderId } = await createLostFile();

    const rsmf = await archive.downloadExport(`folders/${folderId}`, { format: 'rsmf' });

    expect(String(rsmf)).toContain('X-RSMF-AttachmentCount: 0');
  });

  it('that was lost is exported again once it is copied back', async () => {
    const { folderId, path } = await createLostFile();

    await rename(`${path}.moved`, path);

    expect((await archive.verifyFolderExport(folderId)).folders).toMatchObject([
      { lostFileEntryNumbers: [] },
    ]);
  });

  it('that was lost gives a member not_found', async () => {
    const { alice, attachmentId } = await createLostFile();

    expect((await fetch(await getLinkUrl(alice, attachmentId))).status).toBe(404);
  });

  it('that is missing although its entry was signed still fails the check', async () => {
    const { folderId, path } = await archiveUnsignedFile();
    await archive.checkIntegrity(folderId);
    await rm(path);

    await recordRestore();

    expect((await checkWithFiles(folderId)).failureReason).toBe('attachment_changed');
  });

  it('that is missing although its entry was signed is not recorded as lost for an unsigned forward', async () => {
    const { alice, folderId, messageId, path } = await archiveUnsignedFile();
    await archive.checkIntegrity(folderId);
    const { alice: forwarder } = await createDirectChat(server, alice);
    await archive.setArchiving(forwarder, true);
    await forwarder.sendText('', { forwardedFromId: messageId });
    await rm(path);

    await recordRestore();

    expect((await checkWithFiles(folderId)).failureReason).toBe('attachment_changed');
  });

  it('that was changed still fails the check', async () => {
    const { folderId, path } = await archiveUnsignedFile();
    await writeFile(path, (await readFile(path)).reverse());

    await recordRestore();

    expect((await checkWithFiles(folderId)).failureReason).toBe('attachment_changed');
  });
});

describe('an unarchived file that the storage lacks after a restore', () => {
  it('counts as lost when it is forwarded to an archived conversation', async () => {
    const { alice, folderId } = await createSignedFolder();
    const message = await sendDocument((await createDirectChat(server, alice)).alice);
    const [path] = await listStoredPaths(server, message.attachmentId);
    await rm(String(path));
    await recordRestore();

    await alice.sendText('', { forwardedFromId: message.id });

    expect((await checkWithFiles(folderId)).isValid).toBe(true);
    expect((await archive.verifyFolderExport(folderId)).folders).toMatchObject([
      { lostFileEntryNumbers: [7] },
    ]);
  });
});
