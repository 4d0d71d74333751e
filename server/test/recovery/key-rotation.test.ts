import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startWebDavServer } from '../../dev/sample-plugins/local-drives.js';
import { AuditLogService } from '../../src/audit-log/audit-log.service.js';
import { Config } from '../../src/config/config.js';
import { KeyStore } from '../../src/keys/key-store.js';
import { KeysRepository } from '../../src/keys/keys.repository.js';
import { KeyRotationService } from '../../src/recovery/key-rotation.service.js';
import { assertKeyCanRotate } from '../../src/recovery/preconditions.js';
import { RecoveryRepository } from '../../src/recovery/recovery.repository.js';
import { DOCUMENT_BYTES, sendDocument, useArchiveFixture } from '../archive/archive-fixture.js';
import { downloadFile } from '../attachments/file-transfers.js';
import { connectDevice, type Participant } from '../messaging/participants.js';
import { createConnectedChat, CREDENTIALS, readRemoteFile } from '../plugins/plugin-actions.js';
import { runCommandProcess } from '../support/command-process.js';
import { useTemporaryDirectory } from '../support/temporary-directory.js';
import { TestDatabase } from '../support/test-database.js';
import { useTestServer } from '../support/test-server.js';

const COMMAND_TIMEOUT_MS = 120_000;
const NEW_MASTER_KEY = randomBytes(32);
const WRONG_KEY_MESSAGE = 'MASTER_KEY does not decrypt';

const server = useTestServer();
// rotate-master-key reads the system's clock, so everything before it happens in the past.
server.clock.advanceDays(-1);
const archive = useArchiveFixture(server);
const drive = await startWebDavServer(useTemporaryDirectory(), CREDENTIALS);
afterAll(() => drive.stop());

/** Rotates away from the key that `server` was started with. */
function rotateMasterKey(newMasterKey: Buffer) {
  const { app, database } = server;
  const service = new KeyRotationService(
    app.get(AuditLogService),
    app.get(Config),
    database,
    app.get(KeyStore),
  );
  return service.rotateMasterKey(newMasterKey);
}

function findWrappedKeys() {
  return server.database.query('SELECT * FROM wrapped_keys ORDER BY purpose');
}

describe('a rotation', () => {
  it('refuses the current key as the new one', async () => {
    await expect(rotateMasterKey(server.app.get(Config).masterKey)).rejects.toThrow('must differ');
  });

  it('refuses an empty database', async () => {
    const database = new TestDatabase();
    await database.create();
    onTestFinished(() => database.drop());
    const config = { ...server.app.get(Config), databaseUrl: database.url };

    await expect(assertKeyCanRotate(config)).rejects.toThrow('no key to rotate');
  });

  it('changes no key when it fails halfway', async () => {
    const expectedKeys = await findWrappedKeys();
    const repository = server.app.get(KeysRepository);
    const updateKey = repository.updateKey.bind(repository);
    vi.spyOn(repository, 'updateKey')
      .mockImplementationOnce(updateKey)
      .mockRejectedValueOnce(new Error('disk full'));

    await expect(rotateMasterKey(NEW_MASTER_KEY)).rejects.toThrow('disk full');

    expect(await findWrappedKeys()).toEqual(expectedKeys);
  });
});

describe('after rotate-master-key', () => {
  const newNode = server.createNode({ masterKey: NEW_MASTER_KEY });
  let alice: Participant;
  let folderId: string;
  let attachmentId: string;

  beforeAll(async () => {
    ({ alice } = await createConnectedChat(server, drive));
    folderId = await archive.setArchiving(alice, true);
    ({ attachmentId } = await sendDocument(alice));
    await archive.checkIntegrity(folderId);
    await runCommandProcess('rotate-master-key', [], {
      DATABASE_URL: server.testDatabase.url,
      NEW_MASTER_KEY: NEW_MASTER_KEY.toString('base64'),
    });
    await newNode.start();
  }, COMMAND_TIMEOUT_MS);

  afterAll(() => newNode.stop());

  it('the new key decrypts an earlier file', async () => {
    expect(await downloadFile(await newNode.addDevice(alice), attachmentId)).toEqual(DOCUMENT_BYTES);
  });

  it('the new key decrypts earlier plug-in credentials', async () => {
    await drive.writeFile('Report.pdf', DOCUMENT_BYTES);
    const device = await connectDevice(newNode, alice);

    expect(await readRemoteFile(device, { provider: 'drive_a', path: 'Report.pdf' })).toEqual(DOCUMENT_BYTES);
  });

  it('the new key verifies an earlier checkpoint', async () => {
    const auditor = await newNode.addDevice(archive.auditor);

    expect((await auditor.get(`/archive/folders/${folderId}/integrity`)).body.isValid).toBe(true);
  });

  it('a node that was running keeps working', async () => {
    expect(await downloadFile(alice, attachmentId)).toEqual(DOCUMENT_BYTES);
  });

  it('the old key stops the start', async () => {
    await expect(server.startNode()).rejects.toThrow(WRONG_KEY_MESSAGE);
  });

  it('the old key cannot rotate again', async () => {
    await expect(rotateMasterKey(randomBytes(32))).rejects.toThrow(WRONG_KEY_MESSAGE);
  });

  it("the rotation does not count as a backup's last activity", async () => {
    expect(await new RecoveryRepository(server.database).getLastActivityTime()).toEqual(server.clock.now());
  });

  it('the audit log has the rotation', async () => {
    const { body } = await archive.auditor.get('/audit-log?category=setting');

    expect(body.items[0]).toMatchObject({ actor: null, event: { type: 'master_key_rotated' } });
  });
});
