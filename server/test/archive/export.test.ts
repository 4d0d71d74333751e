import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { parse as parseCsv } from 'csv-parse/sync';
import { simpleParser } from 'mailparser';
import { describe, expect, it } from 'vitest';
import type { RsmfManifest } from '../../src/archive/export/rsmf-manifest.js';
import { listStoredPaths, sendFile } from '../attachments/file-transfers.js';
import { createDirectChat } from '../messaging/participants.js';
import type { TestMember } from '../support/test-member.js';
import { useTestServer } from '../support/test-server.js';
import { DOCUMENT_BYTES, readZip, sendDocument, useArchiveFixture } from './archive-fixture.js';
import { seedEntries } from './seed-entries.js';

const server = useTestServer();
const archive = useArchiveFixture(server);

async function exportRows(scopePath: string, query: Record<string, string> = {}) {
  const bytes = await archive.downloadExport(scopePath, { format: 'csv', ...query });
  const rows = parseCsv<Record<string, string>>(bytes, { bom: true, columns: true });
  return {
    entries: rows.filter((row) => row.Event !== 'Notice'),
    notices: rows.filter((row) => row.Event === 'Notice').map((row) => row.Text),
  };
}

async function parseRsmf(bytes: Buffer) {
  const mail = await simpleParser(bytes, { skipTextToHtml: true });
  const files = await readZip(mail.attachments[0]?.content ?? Buffer.alloc(0));
  const manifest: RsmfManifest = JSON.parse(String(files.get('rsmf_manifest.json')));
  return { mail, files, manifest };
}

describe('a name and a body that look like formulas', () => {
  async function createFolder() {
    const { alice, folderId } = await archive.createArchivedGroup();
    await server.updateUser(alice.id, { displayName: '=1+1' });
    await alice.sendText('-5, "net"');
    return `folders/${folderId}`;
  }

  it('are text in a CSV export', async () => {
    const { entries } = await exportRows(await createFolder());

    expect(entries[1]).toMatchObject({ Sender: "'=1+1", Text: `'-5, "net"` });
  });

  it('are unchanged in a ZIP export', async () => {
    const bytes = await archive.downloadExport(await createFolder(), { format: 'zip' });

    const [, line] = String((await readZip(bytes)).get('1-Atlas/entries.jsonl')).split('\n');
    expect(JSON.parse(String(line))).toMatchObject({ senderName: '=1+1', body: '-5, "net"' });
  });
});

describe('a group title that looks like a formula', () => {
  it('is text in the entry rows and notice rows of a CSV export', async () => {
    const { owner, folderId } = await archive.createArchivedGroup();
    await owner.patch(owner.conversationPath, { title: '=1+1' }).expect(200);

    const bytes = await archive.downloadExport(`folders/${folderId}`, { format: 'csv' });

    const rows = parseCsv<Record<string, string>>(bytes, { bom: true, columns: true });
    expect(new Set(rows.map((row) => row.Folder))).toEqual(new Set(["'=1+1"]));
  });
});

describe('an export', () => {
  it('uses and states the requested time zone', async () => {
    const { folderId } = await archive.createArchivedGroup();

    const { entries, notices } = await exportRows(`folders/${folderId}`, { timeZone: 'Asia/Tokyo' });

    expect(entries[0]?.Time).toMatch(/\+09:00$/);
    expect(new Date(String(entries[0]?.Time))).toEqual(server.clock.now());
    expect(notices).toContain('Times are in the time zone Asia/Tokyo.');
  });

  it('states every period when archiving was off', async () => {
    const { alice } = await createDirectChat(server);
    await alice.sendText('Before');
    server.clock.advanceMinutes(1);
    const folderId = await archive.setArchiving(alice, true);
    await archive.setArchiving(alice, false);

    const { notices } = await exportRows(`folders/${folderId}`);

    expect(notices.slice(-2)).toEqual([
      expect.stringMatching(/^Archiving was off from .* to /),
      expect.stringMatching(/^Archiving has been off since /),
    ]);
  });

  it('honours and states the filters', async () => {
    const { alice, bob, folderId } = await archive.createArchivedGroup();
    await alice.sendText('The cap is 12%');
    await bob.sendText('The cap is 15%');
    await bob.sendText('Lunch?');

    const { entries, notices } = await exportRows(`folders/${folderId}`, { senderId: bob.id, query: 'cap' });

    expect(entries).toMatchObject([{ Entry: '3', Text: 'The cap is 15%' }]);
    expect(notices).toContain('Only entries sent by Bob, matching "cap" are included.');
  });

  it("covers all of a participant's folders, also a group that they have left", async () => {
    const { owner, alice } = await archive.createArchivedGroup();
    await owner.removeMember(alice);
    const { bob: peer } = await createDirectChat(server, alice);
    await archive.setArchiving(peer, true);

    const { entries } = await exportRows(`participants/${alice.id}`);

    expect([...new Set(entries.map((row) => row.Folder))]).toEqual([
      'Atlas',
      `Alice, ${peer.user.displayName}`,
    ]);
  });

  it('publishes its progress and its end', async () => {
    const { folderId } = await archive.createArchivedGroup();
    const socket = await archive.auditor.connect();
    const exportId = randomUUID();

    await archive.downloadExport(`folders/${folderId}`, { format: 'zip', exportId });

    expect(await socket.waitForEvent('archive:export-ended')).toEqual({ exportId, isComplete: true });
    expect(socket.getEvents('archive:export-progress').map(({ percent }) => percent)).toEqual([50, 100]);
  });

  it('refuses an unknown time zone', async () => {
    const response = await archive.auditor.get(
      `/archive/folders/${randomUUID()}/export?format=csv&timeZone=Mars`,
    );

    expect(response.body).toMatchObject({ code: 'validation_failed', field: 'timeZone' });
  });
});

describe.each(['zip', 'rsmf'])('an export as %s', (format) => {
  it('fails instead of omitting a file that cannot be read', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    const [path] = await listStoredPaths(server, (await sendDocument(alice)).attachmentId);
    await rm(String(path));

    await expect(archive.downloadExport(`folders/${folderId}`, { format })).rejects.toThrow(TypeError);
  });

  it('ends when the client cancels the download', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    await sendFile(alice, { content: Buffer.alloc(24 * 1024 * 1024) });
    const socket = await archive.auditor.connect();
    const exportId = randomUUID();
    const response = await archive.startExport(`folders/${folderId}`, { format, exportId });

    await response.body?.cancel();

    const ending = await socket.waitForEvent('archive:export-ended', (event) => event.exportId === exportId);
    expect(ending.isComplete).toBe(false);
  });
});

describe('an export link', () => {
  async function createLinkPath(auditor: TestMember) {
    const { folderId } = await archive.createArchivedGroup();
    const { body } = await auditor
      .get('/archive/export-link')
      .query({ scope: 'folder', id: folderId, format: 'csv' });
    const { pathname, search } = new URL(body.url);
    return pathname + search;
  }

  it('downloads the file without an access token', async () => {
    const response = await server.api.get(await createLinkPath(archive.auditor));

    expect(response.headers['content-disposition']).toMatch(/^attachment; filename="?Atlas\.csv/);
    expect(response.text).toContain('Archiving enabled');
  });

  it('expires', async () => {
    const path = await createLinkPath(archive.auditor);

    server.clock.advanceMinutes(2);

    expect((await server.api.get(path)).body.code).toBe('link_invalid');
  });

  it('stops working when its user loses the role', async () => {
    const auditor = await server.createMember({ roles: ['member', 'auditor'] });
    const path = await createLinkPath(auditor);

    await server.updateUser(auditor.id, { roles: ['member'] });

    expect((await server.api.get(path)).body.code).toBe('link_invalid');
  });

  it('is refused with a token that the server did not issue', async () => {
    expect((await server.api.get('/archive/download?token=abc')).body.code).toBe('link_invalid');
  });
});

describe('an RSMF export', () => {
  async function exportRsmf(folderId: string) {
    return parseRsmf(await archive.downloadExport(`folders/${folderId}`, { format: 'rsmf' }));
  }

  it('is a message that carries rsmf.zip', async () => {
    const { folderId } = await archive.createArchivedGroup();

    const { mail, manifest } = await exportRsmf(folderId);

    expect(mail.headerLines.map(({ line }) => line)).toContain('X-RSMF-Version: 2.0.0');
    expect(mail.attachments).toMatchObject([{ filename: 'rsmf.zip' }]);
    expect(manifest).toMatchObject({
      version: '2.0.0',
      conversations: [{ id: folderId, platform: 'Sotto', type: 'channel' }],
    });
  });

  it('declares every participant and holds every file that an event names', async () => {
    const { owner, alice, bob, folderId } = await archive.createArchivedGroup();
    await sendDocument(alice, '契約 v2.pdf');
    await owner.removeMember(bob);

    const { manifest, files } = await exportRsmf(folderId);

    expect(manifest.events.map(({ type }) => type)).toEqual(['disclaimer', 'message', 'leave']);
    expect(manifest.participants.map(({ id }) => id)).toEqual(
      expect.arrayContaining(manifest.events.map(({ participant }) => participant)),
    );
    expect(files.get(String(manifest.events[1]?.attachments[0]?.id))).toEqual(DOCUMENT_BYTES);
  });

  it('shows edits, reactions and replies on their message', async () => {
    const { alice, bob, folderId } = await archive.createArchivedGroup();
    const message = await alice.sendText('12%');
    await alice.editMessage(message, '15%');
    await bob.addReaction(message, '👍');
    await bob.sendText('Agreed', { replyToId: message.id });

    const { events } = (await exportRsmf(folderId)).manifest;

    expect(events[1]).toMatchObject({
      id: '2',
      body: '15%',
      edits: [{ previous: '12%', new: '15%' }],
      reactions: [{ value: '👍', count: 1, participants: [bob.id] }],
    });
    expect(events[4]).toMatchObject({ body: 'Agreed', parent: '2' });
  });

  it('is split at 10,000 events', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    await seedEntries(server.database, alice.conversationId, alice.id, 10_000);

    const bytes = await archive.downloadExport(`folders/${folderId}`, { format: 'rsmf' });

    const files = await readZip(bytes);
    const parts = await Promise.all([...files.values()].map(parseRsmf));
    expect([...files.keys()]).toEqual(['1-Atlas-1.rsmf', '1-Atlas-2.rsmf']);
    expect(parts.map(({ manifest }) => manifest.events.length)).toEqual([10_000, 1]);
  });
});
