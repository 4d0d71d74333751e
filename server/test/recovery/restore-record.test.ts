import { appendFile, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { CheckpointStore } from '../../src/archive/integrity/checkpoint-store.js';
import { IntegrityJobs } from '../../src/archive/integrity/integrity-jobs.js';
import { IntegrityService } from '../../src/archive/integrity/integrity.service.js';
import { RestoreRecorder } from '../../src/archive/restores/restore-recorder.js';
import { readZip, sendDocument, useArchiveFixture } from '../archive/archive-fixture.js';
import { getLinkUrl, listStoredPaths } from '../attachments/file-transfers.js';
import { useTestServer } from '../support/test-server.js';

const LOSS_NOTICE = 'Signed entries lost after entry 3: 3.';

const server = useTestServer();
const archive = useArchiveFixture(server);

// Only `checkIntegrity` signs, so that each test decides where its checkpoints are.
beforeAll(() => void vi.spyOn(server.app.get(IntegrityJobs), 'signCheckpoints').mockResolvedValue());
beforeEach(() => server.clock.advanceMinutes(60));

/** Returns a folder of six entries, with checkpoints at entries 3 and 6. */
async function createSignedFolder() {
  const group = await archive.createArchivedGroup();
  await group.alice.sendNumbers(2, 3);
  await archive.checkIntegrity(group.folderId);
  await group.alice.sendNumbers(4, 6);
  await archive.checkIntegrity(group.folderId);
  return group;
}

/** Records that a backup of the present state was restored an hour later. */
function recordRestore() {
  const lastActivityAt = server.clock.now();
  server.clock.advanceMinutes(60);
  return server.app.get(RestoreRecorder).recordRestore(lastActivityAt);
}

async function createRestoredFolder(keptEntryCount = 3) {
  const group = await createSignedFolder();
  await archive.truncateChain(group.folderId, keptEntryCount);
  return { ...group, ...(await recordRestore()) };
}

async function getDiscontinuities(folderId: string) {
  return (await archive.getFolder(folderId)).discontinuities;
}

async function checkWithFiles(folderId: string) {
  return (await server.app.get(IntegrityService).checkFolder(folderId, { includesFiles: true })).result;
}

function getRecordPath() {
  return join(server.storageDirectory, 'archive-restores.jsonl');
}

describe('a folder whose last entries a restore lost', () => {
  it('passes the check, also when new entries reach the lost numbers', async () => {
    const { alice, folderId } = await createRestoredFolder();

    await alice.sendNumbers(104, 107);

    expect(await archive.checkIntegrity(folderId)).toMatchObject({ isValid: true, entryCount: 7 });
  });

  it('states the lost entries, and the kept ones that no checkpoint confirms', async () => {
    const { folderId, restore } = await createRestoredFolder(5);

    expect(await getDiscontinuities(folderId)).toEqual([
      {
        from: restore.from,
        until: restore.until,
        lastKeptEntryNumber: 5,
        lostEntryCount: 1,
        unconfirmedEntryCount: 2,
        lostFileCount: 0,
      },
    ]);
  });

  it('fails the check when it is truncated further', async () => {
    const { folderId } = await createRestoredFolder(5);

    await archive.truncateChain(folderId, 4);

    expect((await archive.checkIntegrity(folderId)).failedEntryNumber).toBe(5);
  });

  it.each([
    ['csv', (bytes: Buffer) => String(bytes)],
    ['zip', async (bytes: Buffer) => String((await readZip(bytes)).get('1-Atlas/transcript.html'))],
    ['rsmf', async (bytes: Buffer) => (await simpleParser(bytes)).text],
  ])('states the loss in an export as %s', async (format, readText) => {
    const { folderId } = await createRestoredFolder();

    const bytes = await archive.downloadExport(`folders/${folderId}`, { format });

    expect(await readText(bytes)).toContain(LOSS_NOTICE);
  });
});

describe('a folder that a restore lost', () => {
  it('is listed as lost instead of failed', async () => {
    const { folderId } = await createSignedFolder();
    await archive.dropFolder(folderId);

    await recordRestore();

    const { restores, failedFolders } = await archive.getOverview();
    expect(restores.at(-1)).toMatchObject({
      lostEntryCount: 6,
      lostFolders: [{ id: folderId, name: 'Atlas' }],
    });
    expect(failedFolders.map(({ id }) => id)).not.toContain(folderId);
  });

  it("makes a participant's export state that it may be incomplete", async () => {
    const { alice } = await createSignedFolder();
    await archive.dropFolder((await createSignedFolder()).folderId);
    await recordRestore();

    const csv = await archive.downloadExport(`participants/${alice.id}`, { format: 'csv' });

    expect(String(csv)).toContain('Folders lost in a restore from a backup');
  });
});

describe('the record of a restore', () => {
  it('does not apply to a later folder', async () => {
    await createRestoredFolder();
    server.clock.advanceMinutes(1);

    expect(await getDiscontinuities((await archive.createArchivedGroup()).folderId)).toEqual([]);
  });

  it('outlasts a restore of an older database and then one of an older storage', async () => {
    const { folderId } = await createRestoredFolder();

    await archive.runAsSuperuser('DELETE FROM restores', []);
    await recordRestore();
    await rm(getRecordPath());

    expect(await getDiscontinuities(folderId)).toMatchObject([{ lostEntryCount: 3 }, { lostEntryCount: 0 }]);
  });

  it('is unaffected by a superuser who edits it and postdates the folder', async () => {
    const { folderId } = await createRestoredFolder();

    await archive.runAsSuperuser('UPDATE restores SET signed_record = replace(signed_record, $1, $2)', [
      '"lostEntryCount":3',
      '"lostEntryCount":0',
    ]);
    await archive.runAsSuperuser("UPDATE archive_folders SET created_at = '2100-01-01' WHERE id = $1", [
      folderId,
    ]);

    expect(await getDiscontinuities(folderId)).toMatchObject([{ lostEntryCount: 3 }]);
  });
});

describe('recording a restore does not excuse', () => {
  async function expectFailure(folderId: string, failureReason: string) {
    const { failedFolders } = await recordRestore();

    expect(failedFolders.map(({ id }) => id)).toContain(folderId);
    expect((await archive.checkIntegrity(folderId)).failureReason).toBe(failureReason);
  }

  it('a changed entry', async () => {
    const { folderId } = await createSignedFolder();
    await archive.truncateChain(folderId, 4);
    await archive.changeBody(folderId, 4);

    await expectFailure(folderId, 'entry_changed');
  });

  it('a recomputed chain', async () => {
    const { folderId } = await createSignedFolder();
    await archive.changeBody(folderId, 2);
    await archive.truncateChain(folderId, 4);

    await expectFailure(folderId, 'checkpoint_mismatch');
  });

  it('missing entries that were signed before the backup', async () => {
    const { folderId } = await createSignedFolder();
    await archive.truncateChain(folderId, 3);
    server.clock.advanceMinutes(6);

    await expectFailure(folderId, 'entry_missing');
  });

  it('missing entries that a check had found before the backup', async () => {
    const { folderId } = await createSignedFolder();
    await archive.truncateChain(folderId, 3);
    await archive.checkIntegrity(folderId);

    await expectFailure(folderId, 'entry_missing');
  });

  it('a missing folder that was signed before the backup', async () => {
    const { folderId } = await createSignedFolder();
    await archive.dropFolder(folderId);
    server.clock.advanceMinutes(6);

    await expectFailure(folderId, 'entry_missing');
  });

  it('a forged checkpoint', async () => {
    const { folderId } = await createSignedFolder();
    const latest = await server.app.get(CheckpointStore).findLatestCheckpoint(folderId);
    await appendFile(
      archive.getCheckpointPath(folderId),
      `\n${JSON.stringify({ ...latest, entryNumber: 7 })}`,
    );

    await expectFailure(folderId, 'checkpoint_forged');
  });
});

describe('an archived file', () => {
  async function archiveUnsignedFile() {
    const { alice, folderId } = await createSignedFolder();
    const { attachmentId } = await sendDocument(alice);
    const [path] = await listStoredPaths(server, attachmentId);
    return { alice, folderId, attachmentId, path: String(path) };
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

  it('that was changed still fails the check', async () => {
    const { folderId, path } = await archiveUnsignedFile();
    await writeFile(path, (await readFile(path)).reverse());

    await recordRestore();

    expect((await checkWithFiles(folderId)).failureReason).toBe('attachment_changed');
  });
});
