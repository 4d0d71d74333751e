import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { getRange } from '../messaging/participants.js';
import { defineDriveTests, listNames } from '../plugins/drive-contract.js';
import { createConnectedChat, putLink } from '../plugins/plugin-actions.js';
import { useTemporaryDirectory } from '../support/temporary-directory.js';
import { useTestServer } from '../support/test-server.js';
import { startRclone } from './plugin-support/rclone-server.js';

const server = useTestServer();
const directory = useTemporaryDirectory();

describe.each(['webdav', 's3'] as const)('rclone serve %s', async (protocol) => {
  const drive = await startRclone(protocol, directory, 0);
  afterAll(() => drive.stop());

  defineDriveTests(server, drive);

  it('rejects a wrong password of a known account', async () => {
    const { bob } = await createConnectedChat(server, drive);

    const { body } = await putLink(bob, {
      ...drive,
      credentials: { ...drive.credentials, password: 'wrong' },
    });

    expect(body.code).toBe('plugin_credentials_rejected');
  });

  it('pages through a directory of 2,500 files', async () => {
    const names = getRange(1, 2500).map((number) => `Beleg 契約 ${number}.pdf`);
    for (const name of names) {
      await drive.writeFile(`Großer Ordner/${name}`, name);
    }
    // Without its cache, rclone rereads the directory for each of its files.
    const cachingDrive = await startRclone(protocol, directory, 300);
    onTestFinished(() => cachingDrive.stop());
    const { alice } = await createConnectedChat(server, cachingDrive);

    expect(await listNames(alice, drive, { path: 'Großer Ordner', limit: 200 })).toEqual(names);
  });
});
