import { describe, expect, it } from 'vitest';
import type { Folder } from '../../src/archive/folder.schemas.js';
import { readBody, resolveLink } from '../attachments/file-transfers.js';
import { createDirectChat } from '../messaging/participants.js';
import { useTestServer } from '../support/test-server.js';
import { DOCUMENT_BYTES, sendDocument, useArchiveFixture } from './archive-fixture.js';

const server = useTestServer();
const archive = useArchiveFixture(server);

async function getItems(path: string, query: object = {}) {
  return (await archive.auditor.get(path).query(query).expect(200)).body.items;
}

describe('the folder list', () => {
  it('pages through groups, then direct chats', async () => {
    const directFolderId = await archive.setArchiving((await createDirectChat(server)).alice, true);
    const { folderId } = await archive.createArchivedGroup();

    const { body: firstPage } = await archive.auditor.get('/archive/folders').query({ limit: 1 });
    const rest = await getItems('/archive/folders', { cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...rest].map(({ id }: Folder) => id);
    expect(ids.filter((id) => id === folderId || id === directFolderId)).toEqual([folderId, directFolderId]);
  });

  it('finds a renamed group by its new name', async () => {
    const { owner, folderId } = await archive.createArchivedGroup();

    await owner.patch(owner.conversationPath, { title: 'Projekt Zürich' });

    expect(await getItems('/archive/folders', { query: ' ZURI' })).toMatchObject([
      { id: folderId, name: 'Projekt Zürich' },
    ]);
  });
});

describe('the entries of a folder', () => {
  it('page backwards from the newest', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    await alice.sendNumbers(1, 4);
    const query = { order: 'descending', limit: 2 } as const;

    const { body } = await archive.auditor.get(`/archive/folders/${folderId}/entries`).query(query);

    expect(await archive.getEntries(folderId, { ...query, cursor: body.nextCursor })).toMatchObject([
      { body: '2' },
      { body: '1' },
    ]);
  });

  it('are filtered by a time range that excludes its end', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    server.clock.advanceMinutes(1);
    const { createdAt: from } = await alice.sendText('Inside');
    server.clock.advanceMinutes(1);
    const { createdAt: until } = await alice.sendText('After');

    expect(await archive.getEntries(folderId, { from, until })).toMatchObject([{ body: 'Inside' }]);
  });

  it('are filtered by sender', async () => {
    const { alice, bob, folderId } = await archive.createArchivedGroup();
    await alice.sendText('From Alice');
    await bob.sendText('From Bob');

    expect(await archive.getEntries(folderId, { senderId: bob.id })).toMatchObject([{ body: 'From Bob' }]);
  });

  it('say whether their sender is still active', async () => {
    const { bob, folderId } = await archive.createArchivedGroup();
    await bob.sendText('From Bob');

    await server.updateUser(bob.id, { active: false });

    expect(await archive.getEntries(folderId)).toMatchObject([
      { isSenderActive: true },
      { senderId: bob.id, isSenderActive: false },
    ]);
  });

  it('offer a deactivated member as a sender', async () => {
    const { bob, folderId } = await archive.createArchivedGroup();

    await server.updateUser(bob.id, { active: false });

    expect(await getItems('/archive/participants', { folderId, query: 'bob' })).toMatchObject([
      { id: bob.id },
    ]);
  });

  it.each(['', '/entries', '/entries/1/attachment-link', '/integrity', '/export?format=csv'])(
    'are forbidden to a member of the conversation at /archive/folders/ID%s',
    async (path) => {
      const { alice, folderId } = await archive.createArchivedGroup();

      expect((await alice.get(`/archive/folders/${folderId}${path}`)).body.code).toBe('forbidden');
    },
  );
});

describe('search', () => {
  it.each([
    ['请明天签署合同文件', '合同'],
    ['明日契約書を送ります', '契約'],
    ['계약서를 보냈습니다', '계약서'],
  ])('finds %s by %s, in its folder and in all', async (body, query) => {
    const { alice, folderId } = await archive.createArchivedGroup();
    await alice.sendText(body);
    const expected = [{ body, folderId, highlights: [{ start: body.indexOf(query), length: query.length }] }];

    expect(await archive.getEntries(folderId, { query })).toMatchObject(expected);
    expect(await getItems('/archive/entries', { query })).toMatchObject(expected);
  });

  it('finds the edit that removed a word', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    await alice.editMessage(await alice.sendText('A guaranteed return'), 'A likely return');

    expect(await archive.getEntries(folderId, { query: 'guarantee' })).toMatchObject([
      { action: 'sent' },
      { action: 'edited' },
    ]);
  });

  it.each([{}, { query: ' ' }])('refuses the search %j across folders', async (query) => {
    const response = await archive.auditor.get('/archive/entries').query(query);

    expect(response.body).toMatchObject({ code: 'validation_failed', field: 'query' });
  });

  it('is logged when it only counts the matches for an export', async () => {
    const { folderId } = await archive.createArchivedGroup();

    await archive.auditor
      .get('/archive/export-summary')
      .query({ scope: 'folder', id: folderId, query: 'merger' });

    expect(await getItems('/audit-log', { limit: 1 })).toMatchObject([
      { event: { type: 'archive_searched', query: 'merger' } },
    ]);
  });

  it('finds nothing for a query of punctuation', async () => {
    const { folderId } = await archive.createArchivedGroup();

    expect(await archive.getEntries(folderId, { query: '"!' })).toEqual([]);
  });
});

describe('an archived file', () => {
  it('opens for an auditor after archiving ended and its message was deleted', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    const message = await sendDocument(alice);
    await archive.setArchiving(alice, false);
    await alice.deleteMessage(message).expect(200);

    const { body: link } = await archive.auditor.get(
      `/archive/folders/${folderId}/entries/2/attachment-link`,
    );

    expect(await readBody(await fetch(resolveLink(alice, link.url)))).toEqual(DOCUMENT_BYTES);
  });
});

describe('the audit log', () => {
  it('has every view, search, check, opened file and export', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    await sendDocument(alice);

    await archive.getEntries(folderId, { senderId: alice.id });
    await getItems('/archive/entries', { query: 'cap' });
    await archive.checkIntegrity(folderId);
    await archive.auditor.get(`/archive/folders/${folderId}/entries/2/attachment-link`);
    await archive.downloadExport(`folders/${folderId}`, { format: 'csv' });

    const folder = { id: folderId, name: 'Atlas' };
    expect((await getItems('/audit-log', { limit: 5 })).reverse()).toMatchObject([
      { event: { type: 'archive_viewed', folder, filter: { sender: { name: 'Alice' } } } },
      { event: { type: 'archive_searched', folder: null, query: 'cap' } },
      { event: { type: 'archive_verified', folder, isValid: true } },
      { event: { type: 'archive_attachment_opened', folder, fileName: 'SPA v7.pdf' } },
      { event: { type: 'archive_exported', subject: folder, format: 'csv' } },
    ]);
  });
});
