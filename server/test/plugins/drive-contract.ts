import { randomBytes } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import type { LocalDrive } from '../../dev/sample-plugins/local-server.js';
import type { DriveEntryList, DriveEntryQuery } from '../../src/plugins/drives/drives.schemas.js';
import { driveProviderIdSchema } from '../../src/plugins/plugins.schemas.js';
import { downloadFile, sendFile } from '../attachments/file-transfers.js';
import type { Participant } from '../messaging/participants.js';
import type { RestClient } from '../support/test-member.js';
import type { TestServer } from '../support/test-server.js';
import { attachFile, createConnectedChat, putLink, readRemoteFile, runTransfer } from './plugin-actions.js';

/** Returns the names on all pages. */
export async function listNames(
  member: RestClient,
  { provider }: Pick<LocalDrive, 'provider'>,
  query: Partial<DriveEntryQuery>,
): Promise<string[]> {
  const page: DriveEntryList = (
    await member.get(`/plugins/drives/${provider}/entries`).query(query).expect(200)
  ).body;
  const names = page.items.map((entry) => entry.name);
  return page.nextCursor
    ? [...names, ...(await listNames(member, { provider }, { ...query, cursor: page.nextCursor }))]
    : names;
}

/** Defines the tests that every drive must pass. */
export function defineDriveTests(server: TestServer, drive: LocalDrive) {
  const provider = driveProviderIdSchema.parse(drive.provider);
  let admin: RestClient;
  let alice: Participant;
  let bob: Participant;

  beforeAll(async () => {
    ({ admin, alice, bob } = await createConnectedChat(server, drive));
  });

  async function saveFile(directoryPath: string, fileName: string, content: Buffer) {
    const { id: messageId } = await sendFile(bob, { fileName, content });
    return runTransfer(alice, { type: 'save_to_drive', provider, messageId, directoryPath });
  }

  it('passes the connection test', async () => {
    const response = await admin.post(`/admin/plugins/${provider}/connection-test`, {
      address: drive.address,
    });

    expect(response.status).toBe(204);
  });

  it('rejects unknown credentials without a 401', async () => {
    const response = await putLink(bob, { provider, credentials: { username: 'nobody', password: 'wrong' } });

    expect([response.status, response.body.code]).toEqual([424, 'plugin_credentials_rejected']);
  });

  it('pages through directories first, then files in natural order', async () => {
    for (const name of ['v10.pdf', 'v2.pdf', 'Zürich/a.pdf', 'Agenda.pdf', '2026/a.pdf']) {
      await drive.writeFile(`Sorted/${name}`, name);
    }

    const names = await listNames(alice, drive, { path: 'Sorted', limit: 2 });

    expect(names).toEqual(['2026', 'Zürich', 'Agenda.pdf', 'v2.pdf', 'v10.pdf']);
  });

  it('filters without regard to case, accents and word order', async () => {
    await drive.writeFile('Filtered/Prüfbericht München.pdf', 'a');
    await drive.writeFile('Filtered/Prüfbericht Köln.pdf', 'b');

    const names = await listNames(alice, drive, { path: 'Filtered', query: ' MUNCHEN bericht ' });

    expect(names).toEqual(['Prüfbericht München.pdf']);
  });

  it.each(['契約 v2.pdf', 'R&D 100% #1 + more?.txt', '%2e%2e', 'عقد.txt', '007'])(
    'lists and reads the name %s',
    async (name) => {
      const path = `Names ${name}/${name}`;
      await drive.writeFile(path, name);

      expect(await listNames(alice, drive, { path: `Names ${name}` })).toEqual([name]);
      expect(String(await readRemoteFile(alice, { provider, path }))).toBe(name);
    },
  );

  it('attaches a file that the recipient can download', async () => {
    const content = randomBytes(3_000_000);
    await drive.writeFile('Deals/契約 v2.pdf', content);

    const { result } = await attachFile(alice, { provider, path: 'Deals/契約 v2.pdf' });
    const message = await alice.sendText('', { kind: 'document', attachmentId: result?.attachmentId });

    expect(message.attachment).toMatchObject({
      source: 'drive',
      fileName: '契約 v2.pdf',
      mime: 'application/pdf',
    });
    expect(content.equals(await downloadFile(bob, String(message.attachmentId)))).toBe(true);
  });

  it('reports a file that does not exist', async () => {
    const status = await attachFile(alice, { provider, path: 'Missing.pdf' });

    expect(status).toMatchObject({ state: 'failed', errorCode: 'plugin_item_missing' });
  });

  it('reports a directory that does not exist', async () => {
    const { body } = await alice.get(`/plugins/drives/${provider}/entries`).query({ path: 'Missing' });

    expect(body.code).toBe('plugin_item_missing');
  });

  it('saves an attachment', async () => {
    const content = randomBytes(3_000_000);

    const status = await saveFile('', '契約 (final).pdf', content);

    expect(status).toMatchObject({ errorCode: null, result: { fileName: '契約 (final).pdf' } });
    expect(content.equals(await readRemoteFile(alice, { provider, path: '契約 (final).pdf' }))).toBe(true);
  });

  it('saves under a new name instead of overwriting', async () => {
    await drive.writeFile('Saved/Memo.pdf', 'original');

    const { result } = await saveFile('Saved', 'Memo.pdf', Buffer.from('copy'));

    expect(result?.fileName).toBe('Memo (2).pdf');
    expect(String(await readRemoteFile(alice, { provider, path: 'Saved/Memo.pdf' }))).toBe('original');
  });

  it('keeps both of two files that are saved under one name at the same time', async () => {
    const messages = [
      await sendFile(bob, { fileName: 'Race.pdf' }),
      await sendFile(bob, { fileName: 'Race.pdf' }),
    ];

    await Promise.all(
      messages.map(({ id }) =>
        runTransfer(alice, { type: 'save_to_drive', provider, messageId: id, directoryPath: '' }),
      ),
    );

    expect(await listNames(alice, drive, {})).toEqual(expect.arrayContaining(['Race.pdf', 'Race (2).pdf']));
  });
}
