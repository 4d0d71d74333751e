import { appendFile, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { describe, expect, it, vi } from 'vitest';
import { CheckpointStore } from '../../src/archive/integrity/checkpoint-store.js';
import { readZip } from '../archive/archive-fixture.js';
import { useTestServer } from '../support/test-server.js';
import { useRestoreFixture } from './restore-fixture.js';

const LOSS_NOTICE = 'Signed entries lost after entry 3: 3.';

const server = useTestServer();
const { archive, createSignedFolder, recordRestore, getDiscontinuities } = useRestoreFixture(server);

async function createRestoredFolder(keptEntryCount = 3) {
  const group = await createSignedFolder();
  await archive.truncateChain(group.folderId, keptEntryCount);
  return { ...group, ...(await recordRestore()) };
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

  it('is kept after a restore of an older database and then of an older storage', async () => {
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

describe('the checkpoints of entries that an earlier record states as lost', () => {
  it('are superseded by the next run when the first was interrupted', async () => {
    const { folderId } = await createSignedFolder();
    await archive.truncateChain(folderId, 5);
    vi.spyOn(server.app.get(CheckpointStore), 'supersedeCheckpointsAfter').mockRejectedValueOnce(
      new Error('disk full'),
    );
    await expect(recordRestore()).rejects.toThrow('disk full');

    await recordRestore();

    expect((await archive.checkIntegrity(folderId)).isValid).toBe(true);
    expect(await getDiscontinuities(folderId)).toMatchObject([
      { lostEntryCount: 1, unconfirmedEntryCount: 2 },
      { lostEntryCount: 0, unconfirmedEntryCount: 0 },
    ]);
  });

  it('are superseded again when a storage from before that restore is restored', async () => {
    const { alice, folderId } = await createSignedFolder();
    const olderCheckpoints = await readFile(archive.getCheckpointPath(folderId));
    await archive.truncateChain(folderId, 3);
    await recordRestore();
    await alice.sendNumbers(104, 107);
    await writeFile(archive.getCheckpointPath(folderId), olderCheckpoints);

    await recordRestore();

    expect(await archive.checkIntegrity(folderId)).toMatchObject({ isValid: true, entryCount: 7 });
  });

  it('are distinguished from later checkpoints with the same entry numbers', async () => {
    const { alice, folderId } = await createRestoredFolder();
    await alice.sendNumbers(104, 106);
    await archive.checkIntegrity(folderId);
    await archive.changeBody(folderId, 5);
    await archive.recomputeChain(folderId);

    await recordRestore();

    expect((await archive.checkIntegrity(folderId)).failureReason).toBe('checkpoint_mismatch');
  });
});

describe('after a restore, the check still fails for', () => {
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
