import { createHash } from 'node:crypto';
import { appendFile, readFile, rm } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { EntriesRepository } from '../../src/archive/entries.repository.js';
import { readVerifiedEntries } from '../../src/archive/export/read-verified-entries.js';
import { CheckpointStore } from '../../src/archive/integrity/checkpoint-store.js';
import { computeEntryHash } from '../../src/archive/integrity/entry-hash.js';
import { IntegrityJobs } from '../../src/archive/integrity/integrity-jobs.js';
import { IntegrityService } from '../../src/archive/integrity/integrity.service.js';
import { listStoredPaths } from '../attachments/file-transfers.js';
import { useTestServer } from '../support/test-server.js';
import { sendDocument, useArchiveFixture } from './archive-fixture.js';

const server = useTestServer();
const archive = useArchiveFixture(server);

const getMailTexts = (email: string) =>
  server.mailer
    .getMails(email)
    .map(({ text }) => text)
    .join();
const signCheckpoints = () => server.app.get(IntegrityJobs).signCheckpoints();
const runDailyCheck = () => server.app.get(IntegrityJobs).checkArchive();
const findLatestCheckpoint = (folderId: string) =>
  server.app.get(CheckpointStore).findLatestCheckpoint(folderId);

/** Returns a folder of six entries, with checkpoints at entries 3 and 6. */
async function createSignedFolder() {
  const group = await archive.createArchivedGroup();
  await group.alice.sendNumbers(2, 3);
  await signCheckpoints();
  await group.alice.sendNumbers(4, 6);
  await signCheckpoints();
  return group;
}

describe('an unchanged folder', () => {
  it('passes the check', async () => {
    const { folderId } = await createSignedFolder();

    expect(await archive.checkIntegrity(folderId)).toMatchObject({
      isValid: true,
      entryCount: 6,
      failedEntryNumber: null,
    });
  });

  it('passes while senders, checks and checkpoints run concurrently', async () => {
    const { alice, folderId } = await createSignedFolder();

    const results = await Promise.all(
      ['a', 'b', 'c', 'd'].map(async (body) => {
        await alice.editMessage(await alice.sendText(body), 'Edited');
        const [result] = await Promise.all([archive.checkIntegrity(folderId), signCheckpoints()]);
        return result.isValid;
      }),
    );

    expect(results).toEqual([true, true, true, true]);
  });

  it('passes after a crash left half a checkpoint', async () => {
    const { alice, folderId } = await createSignedFolder();
    await appendFile(archive.getCheckpointPath(folderId), '\n{"folderId":"');
    await alice.sendText('7');

    expect((await archive.checkIntegrity(folderId)).isValid).toBe(true);
    expect((await findLatestCheckpoint(folderId))?.entryNumber).toBe(7);
  });
});

describe('the database', () => {
  it.each([
    "UPDATE archive_entries SET body = ''",
    'DELETE FROM archive_entries',
    'TRUNCATE archive_entries',
  ])('rejects %s', async (statement) => {
    await expect(server.database.query(statement)).rejects.toThrow('is not allowed');
  });
});

describe('the check detects that a superuser', () => {
  it('changed an entry', async () => {
    const { folderId } = await createSignedFolder();

    await archive.changeBody(folderId, 5);

    expect(await archive.checkIntegrity(folderId)).toMatchObject({
      isValid: false,
      failedEntryNumber: 5,
      failureReason: 'entry_changed',
    });
  });

  it('deleted an entry', async () => {
    const { folderId } = await createSignedFolder();

    await archive.runAsSuperuser('DELETE FROM archive_entries WHERE folder_id = $1 AND entry_number = 2', [
      folderId,
    ]);

    expect(await archive.checkIntegrity(folderId)).toMatchObject({
      failedEntryNumber: 2,
      failureReason: 'entry_missing',
    });
  });

  it('truncated the chain', async () => {
    const { folderId } = await createSignedFolder();

    await archive.truncateChain(folderId, 4);

    expect(await archive.checkIntegrity(folderId)).toMatchObject({
      failedEntryNumber: 5,
      failureReason: 'entry_missing',
    });
  });

  it('recomputed the whole chain', async () => {
    const { folderId } = await createSignedFolder();

    await archive.changeBody(folderId, 4);
    await archive.recomputeChain(folderId);

    expect(await archive.checkIntegrity(folderId)).toMatchObject({
      failedEntryNumber: 4,
      failureReason: 'checkpoint_mismatch',
    });
  });

  it('recomputed the chain after two nodes signed the same head', async () => {
    const { alice, folderId } = await createSignedFolder();
    await appendFile(
      archive.getCheckpointPath(folderId),
      `\n${JSON.stringify(await findLatestCheckpoint(folderId))}`,
    );
    await alice.sendText('7');
    await signCheckpoints();

    await archive.changeBody(folderId, 7);
    await archive.recomputeChain(folderId);

    expect((await archive.checkIntegrity(folderId)).failureReason).toBe('checkpoint_mismatch');
  });

  it('dropped a whole folder', async () => {
    const { folderId } = await createSignedFolder();

    await archive.dropFolder(folderId);

    expect((await archive.getOverview()).failedFolders).toContainEqual({
      id: folderId,
      name: 'Atlas',
      failedEntryNumber: 1,
      isMissing: true,
    });
    expect(await archive.checkIntegrity(folderId)).toMatchObject({ isValid: false, failedEntryNumber: 1 });
  });

  it('inserted a row outside the chain', async () => {
    const { folderId } = await createSignedFolder();
    const { folderId: otherFolderId } = await archive.createArchivedGroup();

    await archive.runAsSuperuser(
      'UPDATE archive_entries SET folder_id = $1, entry_number = 0 WHERE folder_id = $2',
      [folderId, otherFolderId],
    );

    expect((await archive.checkIntegrity(folderId)).isValid).toBe(false);
  });

  it('appended a checkpoint without the signing key', async () => {
    const { folderId } = await createSignedFolder();
    const forged = { ...(await findLatestCheckpoint(folderId)), entryNumber: 7 };

    await appendFile(archive.getCheckpointPath(folderId), `\n${JSON.stringify(forged)}`);

    expect((await archive.checkIntegrity(folderId)).failureReason).toBe('checkpoint_forged');
  });
});

describe('a period without archiving', () => {
  it('stays listed when the unhashed rows are changed', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    await archive.setArchiving(alice, false);

    await archive.runAsSuperuser('UPDATE conversations SET archived = true WHERE id = $1', [
      alice.conversationId,
    ]);

    expect((await archive.getFolder(folderId)).gaps).toEqual([
      { from: server.clock.now().toISOString(), until: null },
    ]);
  });
});

describe('reading for an export', () => {
  it.each([{}, { query: '5' }])(
    'fails with filter %j when the chain is recomputed after the check',
    async (filter) => {
      const { folderId } = await createSignedFolder();
      const { batchHeads = [] } = await server.app.get(IntegrityService).checkFolder(folderId);

      await archive.changeBody(folderId, 5);
      await archive.recomputeChain(folderId);

      const batches = readVerifiedEntries(server.app.get(EntriesRepository), filter, batchHeads);
      await expect(batches.next()).rejects.toThrow('changed during an export');
    },
  );
});

describe('the checkpoint job', () => {
  it('does not sign a chain that no longer extends the previous checkpoint', async () => {
    const { alice, folderId } = await createSignedFolder();
    await archive.changeBody(folderId, 2);
    await archive.recomputeChain(folderId);
    await alice.sendText('7');

    await signCheckpoints();

    expect((await findLatestCheckpoint(folderId))?.entryNumber).toBe(6);
    expect((await archive.getFolder(folderId)).lastCheck?.failureReason).toBe('checkpoint_mismatch');
  });
});

describe('the daily check', () => {
  it.each(['admin', 'auditor'] as const)('mails a failure to an %s', async (role) => {
    const { user } = await server.createMember({ roles: [role] });
    const { owner, folderId } = await createSignedFolder();
    await owner.patch(owner.conversationPath, { title: `For ${role}` });
    await archive.changeBody(folderId, 2);

    await runDailyCheck();

    await expect.poll(() => getMailTexts(user.email)).toContain(`For ${role} (#2)`);
  });

  it('mails a folder that cannot be checked', async () => {
    const { user } = await server.createMember({ roles: ['auditor'] });
    const { folderId } = await createSignedFolder();
    await archive.runAsSuperuser("UPDATE archive_folders SET last_entry_at = 'infinity' WHERE id = $1", [
      folderId,
    ]);

    await runDailyCheck();

    await expect.poll(() => getMailTexts(user.email)).toContain(`${folderId} (#?)`);
  });

  it('finds a lost file, and a later check on request still reports it', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    const [path] = await listStoredPaths(server, (await sendDocument(alice)).attachmentId);
    await rm(String(path));

    await runDailyCheck();

    expect(await archive.checkIntegrity(folderId)).toMatchObject({
      failedEntryNumber: 2,
      failureReason: 'attachment_changed',
    });
  });
});

describe('a file whose row was changed', () => {
  async function createFolderWithChangedFile() {
    const { alice, folderId } = await archive.createArchivedGroup();
    const { attachmentId } = await sendDocument(alice);
    await archive.runAsSuperuser('UPDATE attachments SET size_bytes = 4 WHERE id = $1', [attachmentId]);
    return folderId;
  }

  it('fails the daily check', async () => {
    const folderId = await createFolderWithChangedFile();

    await runDailyCheck();

    expect((await archive.getFolder(folderId)).lastCheck?.failureReason).toBe('attachment_changed');
  });

  it('no longer opens', async () => {
    const folderId = await createFolderWithChangedFile();

    await archive.auditor.get(`/archive/folders/${folderId}/entries/2/attachment-link`).expect(404);
  });
});

describe('the example in docs/archive.md', () => {
  it('has the encoding and hash that the server computes', async () => {
    const manual = await readFile(new URL('../../../docs/archive.md', import.meta.url), 'utf8');
    const entry = JSON.parse(String(/^\{"version".*$/m.exec(manual)?.[0]));
    const encoding = String(/^\["sotto-archive-entry",1,.*$/m.exec(manual)?.[0]);

    expect(computeEntryHash(entry)).toBe(entry.hash);
    expect(createHash('sha256').update(encoding).digest('hex')).toBe(entry.hash);
  });
});
