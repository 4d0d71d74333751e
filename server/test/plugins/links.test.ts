import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startWebDavServer } from '../../dev/sample-plugins/local-drives.js';
import { startHttpServer } from '../support/stub-servers.js';
import { useTemporaryDirectory } from '../support/temporary-directory.js';
import { useTestServer } from '../support/test-server.js';
import { listNames } from './drive-contract.js';
import { createConnectedChat, CREDENTIALS, enablePlugin, putLink } from './plugin-actions.js';
import { createMultistatus } from './webdav-responses.js';

const ENTRIES_PATH = '/plugins/drives/drive_a/entries';
const ADMIN_PATH = '/admin/plugins/drive_a';

const server = useTestServer();
const drive = await startWebDavServer(useTemporaryDirectory(), CREDENTIALS);
afterAll(() => drive.stop());

describe('a link', () => {
  it('shows its account label and no address or password', async () => {
    const { alice } = await createConnectedChat(server, drive);

    const { body } = await alice.get('/plugins');

    const link = {
      id: expect.any(String),
      userId: alice.id,
      provider: 'drive_a',
      accountLabel: CREDENTIALS.username,
      connectedAt: expect.any(String),
    };
    expect(body.items).toEqual([{ provider: 'drive_a', name: 'Bank server', enabled: true, link }]);
  });

  it('stores the password encrypted', async () => {
    const { alice } = await createConnectedChat(server, drive);

    const row = await server.database.queryOne(
      'SELECT encrypted_password FROM plugin_links WHERE user_id = $1',
      [alice.id],
    );

    expect(row.encrypted_password.includes(CREDENTIALS.password)).toBe(false);
  });

  it('serves no other member', async () => {
    const { bob } = await createConnectedChat(server, drive);

    expect((await bob.get(ENTRIES_PATH)).body.code).toBe('plugin_not_connected');
  });

  it('ends when the member disconnects', async () => {
    const { alice } = await createConnectedChat(server, drive);

    await alice.delete('/plugins/links/drive_a').expect(204);

    expect((await alice.get(ENTRIES_PATH)).body.code).toBe('plugin_not_connected');
  });

  it('survives a failed attempt to replace it', async () => {
    const { alice } = await createConnectedChat(server, drive);

    await putLink(alice, { ...drive, credentials: { ...CREDENTIALS, password: 'wrong' } }).expect(424);

    expect((await alice.get(ENTRIES_PATH)).status).toBe(200);
  });

  it('reports an expired password without a 401', async () => {
    const { alice } = await createConnectedChat(server, drive);
    drive.credentials.password = 'changed';
    onTestFinished(() => void Object.assign(drive.credentials, CREDENTIALS));

    const response = await alice.get(ENTRIES_PATH);

    expect([response.status, response.body.code]).toEqual([424, 'plugin_credentials_rejected']);
  });

  it('does not repeat a rejected password for 15 minutes', async () => {
    const { alice } = await createConnectedChat(server, drive);
    drive.credentials.password = 'changed';
    await alice.get(ENTRIES_PATH);
    drive.credentials.password = CREDENTIALS.password;

    const earlyResponse = await alice.get(ENTRIES_PATH);
    server.clock.advanceMinutes(15);
    const lateResponse = await alice.get(ENTRIES_PATH);

    expect([earlyResponse.status, lateResponse.status]).toEqual([424, 200]);
  });

  it('is deleted when its member is deactivated', async () => {
    const { alice } = await createConnectedChat(server, drive);

    await server.updateUser(alice.id, { active: false });

    expect(await server.database.query('SELECT FROM plugin_links WHERE user_id = $1', [alice.id])).toEqual(
      [],
    );
  });

  it('stays listed for its member while the plug-in is disabled', async () => {
    const { admin, alice, bob } = await createConnectedChat(server, drive);

    await admin.patch(ADMIN_PATH, { enabled: false });

    expect((await alice.get('/plugins')).body.items).toMatchObject([{ enabled: false }]);
    expect((await bob.get('/plugins')).body.items).toEqual([]);
  });

  it('is throttled after ten wrong passwords', async () => {
    const { bob } = await createConnectedChat(server, drive);
    for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) {
      await putLink(bob, { ...drive, credentials: { ...CREDENTIALS, password: 'wrong' } }).expect(424);
    }

    expect((await putLink(bob, drive)).body.code).toBe('rate_limited');
  });
});

describe('the root of a drive', () => {
  it.each(['..', 'Deals/../..', '/../other', '.. ', '..\\other', 'a\nb'])(
    'cannot be escaped with the path %j',
    async (path) => {
      const member = await server.createMember();

      const { body } = await member.get(ENTRIES_PATH).query({ path });

      expect(body).toMatchObject({ code: 'validation_failed', field: 'path' });
    },
  );

  it('has the username in place of {username}', async () => {
    await drive.writeFile(`homes/${CREDENTIALS.username}/Own.pdf`, 'a');

    const { alice } = await createConnectedChat(server, {
      ...drive,
      address: { url: `${drive.address.url}/homes/{username}` },
    });

    expect(await listNames(alice, drive, {})).toEqual(['Own.pdf']);
  });

  it('cannot be escaped with the username', async () => {
    const url = await startHttpServer((_request, response) => response.end(createMultistatus(0)));
    const member = await enablePlugin(server, { ...drive, address: { url: `${url}/homes/{username}` } });

    const { body } = await putLink(member, { ...drive, credentials: { ...CREDENTIALS, username: '..' } });

    expect(body.code).toBe('plugin_credentials_rejected');
  });
});

describe('an update of a plug-in', () => {
  it('is forbidden to a member', async () => {
    const member = await server.createMember();

    expect((await member.patch(ADMIN_PATH, { address: drive.address })).status).toBe(403);
  });

  it('disables it at once', async () => {
    const { admin, alice } = await createConnectedChat(server, drive);

    await admin.patch(ADMIN_PATH, { enabled: false });

    expect((await alice.get(ENTRIES_PATH)).body.code).toBe('plugin_disabled');
  });

  it('is published to the members', async () => {
    const { admin, alice } = await createConnectedChat(server, drive);

    await admin.patch(ADMIN_PATH, { enabled: false });

    expect(await alice.socket.waitForEvent('organisation:changed')).toMatchObject({ pluginsEnabled: [] });
  });

  it('keeps the links when the same address is spelled differently', async () => {
    const { admin, alice } = await createConnectedChat(server, drive);

    await admin
      .patch(ADMIN_PATH, { name: 'Renamed', address: { url: ` ${drive.address.url.toUpperCase()}/ ` } })
      .expect(204);

    expect((await alice.get(ENTRIES_PATH)).status).toBe(200);
  });

  it('discards the credentials instead of sending them to a new address', async () => {
    const { admin, alice } = await createConnectedChat(server, drive);
    const handleRequest = vi.fn();

    await admin.patch(ADMIN_PATH, { address: { url: await startHttpServer(handleRequest) } });

    expect((await alice.get(ENTRIES_PATH)).body.code).toBe('plugin_not_connected');
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('discards credentials that were being checked against the old address', async () => {
    const admin = await server.createAdmin();
    const url = await startHttpServer((_request, response) => {
      void admin.patch(ADMIN_PATH, { address: drive.address }).then(() => response.end(createMultistatus(0)));
    });
    await enablePlugin(server, { ...drive, address: { url } });

    await putLink(admin, drive);

    expect((await admin.get(ENTRIES_PATH)).body.code).toBe('plugin_not_connected');
  });

  it('is recorded in the audit log', async () => {
    const admin = await enablePlugin(server, drive);

    await admin.patch(ADMIN_PATH, { enabled: false });

    const { body } = await admin.get('/audit-log').expect(200);
    expect(body.items[0].event).toMatchObject({
      type: 'plugin_updated',
      change: 'disabled',
      urls: [drive.address.url],
    });
  });
});
