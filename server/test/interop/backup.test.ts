import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { assert, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { OperatorService } from '../../src/admin/operator.service.js';
import { DAY_MS } from '../../src/common/clock.js';
import { Config } from '../../src/config/config.js';
import { SEND_MAIL_TASK } from '../../src/mail/mail.service.js';
import { SEND_REMINDER_TASK } from '../../src/meetings/meeting-reminder.service.js';
import { assertRestoreCanComplete } from '../../src/recovery/preconditions.js';
import { DOCUMENT_BYTES, sendDocument, useArchiveFixture } from '../archive/archive-fixture.js';
import { downloadFile } from '../attachments/file-transfers.js';
import { createMeeting } from '../meetings/meeting-fixture.js';
import { connectDevice, getBodies } from '../messaging/participants.js';
import { runCommandProcess } from '../support/command-process.js';
import { findJobs } from '../support/jobs.js';
import { createMemberWithPassword, startSignIn, submitPassword } from '../support/sign-in.js';
import { useTemporaryDirectory } from '../support/temporary-directory.js';
import { TestDatabase } from '../support/test-database.js';
import type { TestMember } from '../support/test-member.js';
import { useTestServer } from '../support/test-server.js';

const RESTORE_TIMEOUT_MS = 180_000;
const MANUAL = await readFile(new URL('../../../docs/backup.md', import.meta.url), 'utf8');

/** Runs the code block that contains `keyword`, and returns MASTER_KEY as the block leaves it. */
async function runCodeBlock(keyword: string, variables: Record<string, string>) {
  const blocks = [...MANUAL.matchAll(/```sh\n(.*?)```/gs)].map(([, block]) => block);
  const script = blocks.find((block) => block?.includes(keyword));
  assert(script, `docs/backup.md has no code block with ${keyword}`);
  const env = { PATH: process.env.PATH, ...variables };
  return (await promisify(execFile)('sh', ['-ec', `${script}\nprintf %s "$MASTER_KEY"`], { env })).stdout;
}

/** A server that is backed up and restored with the commands in docs/backup.md. */
function useRestorableServer() {
  const masterKey = randomBytes(32);
  const server = useTestServer({ masterKey });
  // complete-restore reads the system's clock, so everything before it happens in the past.
  server.clock.advanceDays(-1);
  const archive = useArchiveFixture(server);
  const directory = useTemporaryDirectory();
  const settings = { DATABASE_URL: server.testDatabase.url, STORAGE_DIRECTORY: server.storageDirectory };

  function getBackupVariables(name: string) {
    return { ...settings, BACKUP_DIRECTORY: join(directory, name), KEY_FILE: join(directory, `${name}.key`) };
  }

  async function createBackup(name: string) {
    await runCodeBlock('pg_dump', getBackupVariables(name));
    await runCodeBlock('printenv', { ...getBackupVariables(name), MASTER_KEY: masterKey.toString('base64') });
    server.clock.advanceMinutes(60);
  }

  /** Without `storageBackupName`, the current storage stays. Returns the output of complete-restore. */
  async function restoreBackup(databaseBackupName: string, storageBackupName?: string) {
    await server.stop();
    await server.testDatabase.drop();
    await server.testDatabase.create();
    await runCodeBlock('pg_restore', getBackupVariables(databaseBackupName));
    if (storageBackupName) {
      await rm(server.storageDirectory, { recursive: true });
      await runCodeBlock('tar --extract', getBackupVariables(storageBackupName));
    }
    const MASTER_KEY = await runCodeBlock('export MASTER_KEY', getBackupVariables(databaseBackupName));
    const { stdout } = await runCommandProcess('complete-restore', [], { ...settings, MASTER_KEY });
    server.clock.set(new Date());
    await server.start();
    archive.auditor = await server.addDevice(archive.auditor);
    return stdout;
  }

  /** Returns a signed folder of three entries: its start, a text and a file. */
  async function createSignedFolder() {
    const group = await archive.createArchivedGroup();
    await group.alice.sendText('Kept');
    const { attachmentId } = await sendDocument(group.alice);
    await archive.checkIntegrity(group.folderId);
    return { ...group, attachmentId };
  }

  return { server, archive, directory, createBackup, restoreBackup, createSignedFolder };
}

describe('a restored database beside the newer storage', () => {
  const { server, archive, directory, createBackup, restoreBackup, createSignedFolder } =
    useRestorableServer();
  let state: Awaited<ReturnType<typeof createStateBeforeBackup>>;
  let laterDevice: TestMember;
  let output: string;

  async function createStateBeforeBackup() {
    const group = await createSignedFolder();
    const revokedDevice = await server.addDevice(group.alice);
    await revokedDevice.post('/auth/logout').expect(204);
    server.clock.advanceMinutes(60);
    const { email } = (await createMemberWithPassword(server)).user;
    await startSignIn(server, email);
    await server.app.get(OperatorService).createResetLink(group.bob.user.email);
    await group.owner.post('/calls', { kind: 'voice', userId: group.bob.id }).expect(201);
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('SMTP is down'));
    await submitPassword(server, (await createMemberWithPassword(server)).user.email).expect(200);
    await createMeeting(server, { startAt: new Date(Date.now() + DAY_MS).toISOString() });
    return { ...group, revokedDevice, backupTime: server.clock.now().toISOString() };
  }

  async function getRefusalCode({ accessToken }: TestMember) {
    return (await server.api.get('/auth/me').auth(accessToken, { type: 'bearer' }).expect(401)).body.code;
  }

  beforeAll(async () => {
    state = await createStateBeforeBackup();
    await createBackup('monday');
    laterDevice = await server.addDevice(state.alice);
    await state.alice.sendNumbers(4, 5);
    await archive.checkIntegrity(state.folderId);
    output = await restoreBackup('monday');
  }, RESTORE_TIMEOUT_MS);

  it('tells the operator what was lost', () => {
    expect(output).toContain('Signed archive entries lost: 2');
  });

  it('expires a token from before the backup', async () => {
    expect(await getRefusalCode(state.alice)).toBe('token_expired');
  });

  it('expires a token that was issued after the backup', async () => {
    expect(await getRefusalCode(laterDevice)).toBe('token_expired');
  });

  it('keeps a token invalid that was revoked before the backup', async () => {
    expect(await getRefusalCode(state.revokedDevice)).toBe('token_invalid');
  });

  it.each(['sign_in_challenges', 'password_tokens'])('deletes all %s', async (table) => {
    expect(await server.database.query(`SELECT FROM ${table}`)).toEqual([]);
  });

  it('deletes queued mail and keeps the reminder of a future meeting', async () => {
    expect(await findJobs(server, SEND_MAIL_TASK)).toEqual([]);
    expect(await findJobs(server, SEND_REMINDER_TASK)).toHaveLength(1);
  });

  it('ends a call that was in progress', async () => {
    const bob = await server.addDevice(state.bob);

    await expect.poll(async () => (await bob.get('/calls/running')).body.items).toEqual([]);
  });

  it('continues the conversation and its chain after the last kept entry', async () => {
    const alice = await connectDevice(server, state.alice);

    await alice.sendText('New');

    expect(getBodies(await alice.getPage()).filter(Boolean)).toEqual(['Kept', 'New']);
    expect(await archive.checkIntegrity(state.folderId)).toMatchObject({ isValid: true, entryCount: 4 });
  });

  it('records the lost period in the audit log', async () => {
    const { body } = await archive.auditor.get('/audit-log?category=setting');

    expect(body.items[0]).toMatchObject({
      actor: null,
      event: { type: 'backup_restored', restore: { from: state.backupTime, lostEntryCount: 2 } },
    });
  });

  it(
    'gives an export that verify-export accepts, stating the loss',
    { timeout: RESTORE_TIMEOUT_MS },
    async () => {
      const [keyPath, zipPath] = [join(directory, 'key.pem'), join(directory, 'export.zip')];
      await writeFile(keyPath, await (await fetch(`${server.url}/archive/public-key`)).text());
      await writeFile(zipPath, await archive.downloadExport(`folders/${state.folderId}`, { format: 'zip' }));

      const { stdout } = await runCommandProcess('verify-export', ['--public-key', keyPath, zipPath]);

      expect(stdout).toMatch(/^The export is intact\..*A backup was restored.*lost after entry 3: 2\./s);
    },
  );

  describe('complete-restore refuses', () => {
    it('a database that a node is connected to', async () => {
      await expect(assertRestoreCanComplete(server.app.get(Config))).rejects.toThrow('stop every node');
    });

    it('a missing STORAGE_DIRECTORY', async () => {
      const config = { ...server.app.get(Config), storageDirectory: join(directory, 'missing') };

      await expect(assertRestoreCanComplete(config)).rejects.toThrow('does not exist');
    });

    it('an empty STORAGE_DIRECTORY', async () => {
      const config = {
        ...server.app.get(Config),
        storageDirectory: await mkdtemp(join(directory, 'empty-')),
      };

      await expect(assertRestoreCanComplete(config)).rejects.toThrow('is empty: mount or restore it');
    });

    it('an empty database', async () => {
      const database = new TestDatabase();
      await database.create();
      onTestFinished(() => database.drop());
      const config = { ...server.app.get(Config), databaseUrl: database.url };

      await expect(assertRestoreCanComplete(config)).rejects.toThrow('run pg_restore first');
    });
  });
});

describe.each([
  {
    storage: 'the storage of the same backup',
    storageBackupName: 'tuesday',
    lostFileCount: 0,
    unconfirmedCount: 0,
  },
  { storage: 'an older storage', storageBackupName: 'monday', lostFileCount: 1, unconfirmedCount: 1 },
])('a restored database beside $storage', ({ storageBackupName, lostFileCount, unconfirmedCount }) => {
  const { server, archive, createBackup, restoreBackup, createSignedFolder } = useRestorableServer();
  let group: Awaited<ReturnType<typeof createSignedFolder>>;
  let output: string;

  beforeAll(async () => {
    group = await createSignedFolder();
    await createBackup('monday');
    await sendDocument(group.bob);
    await archive.checkIntegrity(group.folderId);
    await createBackup('tuesday');
    output = await restoreBackup('tuesday', storageBackupName);
  }, RESTORE_TIMEOUT_MS);

  it(`tells the operator that ${unconfirmedCount} entries are unconfirmed`, () => {
    expect(output).toContain(`Archive entries that no checkpoint confirms: ${unconfirmedCount}`);
  });

  it('serves a file that both have', async () => {
    expect(await downloadFile(await server.addDevice(group.bob), group.attachmentId)).toEqual(DOCUMENT_BYTES);
  });

  it(`gives an export that verifies and states ${lostFileCount} lost files`, async () => {
    expect((await archive.verifyFolderExport(group.folderId)).folders).toMatchObject([
      { exportedEntryCount: 4, discontinuities: [{ lostEntryCount: 0, lostFileCount }] },
    ]);
  });
});

describe('a documented command that writes a key file', () => {
  const directory = useTemporaryDirectory();

  it.each([
    ['printenv', 'KEY_FILE'],
    ['openssl rand', 'NEW_KEY_FILE'],
  ])('with %s does not overwrite an existing %s', async (keyword, variableName) => {
    const path = join(directory, variableName);
    await writeFile(path, 'existing key');

    const result = runCodeBlock(keyword, { [variableName]: path, MASTER_KEY: 'another key' });

    await expect(result).rejects.toMatchObject({ stderr: expect.stringContaining(path) });
    expect(await readFile(path, 'utf8')).toBe('existing key');
  });
});
