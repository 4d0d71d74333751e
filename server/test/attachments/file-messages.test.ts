import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { AttachmentRemovalService } from '../../src/attachments/attachment-removal.service.js';
import { MINUTE_MS } from '../../src/common/clock.js';
import { createDirectChat, createGroup } from '../messaging/participants.js';
import { useTestServer } from '../support/test-server.js';
import {
  DEFAULT_CONTENT,
  downloadFile,
  getLinkUrl,
  listStoredPaths,
  putContent,
  readBody,
  registerFile,
  resolveLink,
  sendFile,
  uploadFile,
  type FileFields,
} from './file-transfers.js';

const server = useTestServer();
const LOCATION = { kind: 'location', lat: 60.16757, lng: 0, placeLabel: 'Client entrance' } as const;

async function shareFileInGroup(fields?: FileFields) {
  const group = await createGroup(server);
  const message = await sendFile(group.alice, fields);
  return { ...group, message, url: await getLinkUrl(group.bob, message.attachmentId) };
}

describe('a file message', () => {
  it('carries its attachment and its caption', async () => {
    const { alice, bob } = await createDirectChat(server);
    const details = { kind: 'voice' as const, durationMs: 5000, waveform: [0, 40, 100] };
    const attachmentId = await uploadFile(alice, details);

    const message = await alice.sendText('Listen', { kind: 'voice', attachmentId });

    expect(message).toMatchObject({ body: 'Listen', attachmentId, attachment: details });
    expect((await bob.getPage()).items).toEqual([message]);
  });

  it('appears in a quote with its attachment', async () => {
    const { alice, bob, message } = await shareFileInGroup();

    await bob.sendText('Thanks', { replyToId: message.id });

    expect((await alice.getPage()).items.at(-1)?.quote?.attachment).toEqual(message.attachment);
  });

  it('is found by its file name', async () => {
    const { bob, message } = await shareFileInGroup();

    expect((await bob.searchMessages('sheet')).items).toMatchObject([
      { id: message.id, searchText: 'Term sheet.pdf', highlights: [{ start: 5, length: 5 }] },
    ]);
  });

  it("cannot use another member's upload", async () => {
    const { alice, bob } = await createDirectChat(server);

    const result = await bob.emitText('', { kind: 'document', attachmentId: await uploadFile(alice) });

    expect(result).toMatchObject({ error: { code: 'not_found' } });
  });

  it('cannot use an upload of another kind', async () => {
    const { alice } = await createDirectChat(server);
    const attachmentId = await uploadFile(alice, { kind: 'video' });

    expect(await alice.emitText('', { kind: 'document', attachmentId })).toMatchObject({
      error: { code: 'not_found' },
    });
  });

  it('is listed in its category, the newest first', async () => {
    const { alice, bob, message: older } = await shareFileInGroup();
    await sendFile(alice, { kind: 'video' });
    const newer = await sendFile(alice);
    const path = `${bob.conversationPath}/files?category=documents&limit=1`;

    const { body: firstPage } = await bob.get(path);
    const { body: secondPage } = await bob.get(`${path}&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([{ id: newer.id }]);
    expect(secondPage).toMatchObject({ items: [{ id: older.id }], nextCursor: null });
  });
});

describe('a location message', () => {
  it('keeps its coordinates and is found by its label', async () => {
    const { alice, bob } = await createDirectChat(server);

    await alice.sendText('', LOCATION);

    expect((await bob.searchMessages('entrance')).items).toMatchObject([{ ...LOCATION, body: null }]);
  });

  it.each([undefined, 90.1])('is refused with latitude %s', async (lat) => {
    const { alice } = await createDirectChat(server);

    expect(await alice.emitText('', { ...LOCATION, lat })).toMatchObject({
      error: { code: 'validation_failed', field: 'lat' },
    });
  });

  it('loses its coordinates and label when deleted', async () => {
    const { alice, bob } = await createDirectChat(server);

    await alice.deleteMessage(await alice.sendText('', LOCATION));

    expect((await bob.getPage()).items).toMatchObject([{ lat: null, lng: null, placeLabel: null }]);
  });
});

describe('a link', () => {
  it('is not given to a non-member', async () => {
    const { outsider, message } = await shareFileInGroup();

    expect((await outsider.get(`/attachments/${message.attachmentId}/link`)).status).toBe(404);
  });

  it('is not given to a member who joined after the message', async () => {
    const { owner, outsider, message } = await shareFileInGroup();

    await owner.addMember(outsider);

    expect((await outsider.get(`/attachments/${message.attachmentId}/link`)).status).toBe(404);
    expect((await outsider.get(`${owner.conversationPath}/files?category=documents`)).body.items).toEqual([]);
  });

  it.each([
    [10 * MINUTE_MS, 200],
    [10 * MINUTE_MS + 1, 403],
  ])('used after %i ms gives %i', async (ageMs, status) => {
    const { url } = await shareFileInGroup();

    server.clock.advance(ageMs);

    expect((await fetch(url)).status).toBe(status);
  });

  it('stops working when its holder is removed from the group', async () => {
    const { owner, bob, url } = await shareFileInGroup();

    await owner.removeMember(bob);

    expect((await fetch(url)).status).toBe(403);
  });

  it('stops working when its holder is deactivated', async () => {
    const { bob, url } = await shareFileInGroup();

    await server.updateUser(bob.id, { active: false });

    expect((await fetch(url)).status).toBe(403);
  });

  it('stops working when its holder loses the member role', async () => {
    const { bob, url } = await shareFileInGroup();

    await server.updateUser(bob.id, { roles: ['auditor'] });

    expect((await fetch(url)).status).toBe(403);
  });

  it('is refused when its expiry time was changed', async () => {
    const { url } = await shareFileInGroup();
    const expiresAtMs = server.clock.now().getTime() + 10 * MINUTE_MS;

    expect((await fetch(url.replace(`.${expiresAtMs}.`, `.${expiresAtMs + 1}.`))).status).toBe(403);
  });

  it('does not open another attachment', async () => {
    const { alice, message, url } = await shareFileInGroup();
    const other = await sendFile(alice);

    expect((await fetch(url.replace(message.attachmentId, other.attachmentId))).status).toBe(403);
  });

  it('for reading does not allow writing', async () => {
    const { alice } = await createDirectChat(server);
    const { id } = await registerFile(alice);

    expect((await putContent(await getLinkUrl(alice, id))).status).toBe(403);
  });

  it('works on another node', async () => {
    const { url } = await shareFileInGroup();
    const node = await server.startNode();

    expect(await readBody(await fetch(resolveLink(node.api, url)))).toEqual(DEFAULT_CONTENT);
  });
});

describe('a download', () => {
  it.each([
    ['bytes=0-1', 1000, 0, 1],
    ['bytes=900-', 1000, 900, 999],
    ['bytes=-10', 1000, 990, 999],
    ['bytes=65530-131080', 200_000, 65_530, 131_080],
  ])('answers %s of %i bytes with that part', async (range, sizeBytes, start, end) => {
    const content = randomBytes(sizeBytes);
    const { url } = await shareFileInGroup({ content });

    const response = await fetch(url, { headers: { range } });

    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(`bytes ${start}-${end}/${sizeBytes}`);
    expect((await readBody(response)).equals(content.subarray(start, end + 1))).toBe(true);
  });

  it('answers a range that starts at the end with 416', async () => {
    const { url } = await shareFileInGroup({ content: randomBytes(1000) });

    const response = await fetch(url, { headers: { range: 'bytes=1000-' } });

    expect([response.status, response.headers.get('content-range')]).toEqual([416, 'bytes */1000']);
  });

  it('keeps a non-ASCII file name', async () => {
    const { url } = await shareFileInGroup({ fileName: '契約 v2.pdf' });

    const { headers } = await fetch(url, { method: 'HEAD' });

    expect(headers.get('content-disposition')).toContain("filename*=UTF-8''%E5%A5%91%E7%B4%84%20v2.pdf");
  });

  it.each([
    ['document', 'text/html'],
    ['document', 'image/svg+xml'],
    ['image', 'image/svg+xml'],
    ['video', 'text/html'],
  ] as const)('never serves a %s of type %s inline', async (kind, mime) => {
    const { url } = await shareFileInGroup({ kind, mime });

    const { headers } = await fetch(url);

    expect(headers.get('content-disposition')).toMatch(/^attachment;/);
    expect(headers.get('content-type')).toBe('application/octet-stream');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  });
});

describe('removal', () => {
  it('follows the deletion of the message', async () => {
    const { alice, message } = await shareFileInGroup();

    const { body } = await alice.deleteMessage(message);

    expect(body).toMatchObject({ attachmentId: null, attachment: null });
    await expect.poll(() => listStoredPaths(server, message.attachmentId)).toEqual([]);
  });

  it('keeps a file that a forward refers to', async () => {
    const { alice, bob, message } = await shareFileInGroup();
    const { alice: forwarder, bob: recipient } = await createDirectChat(server, bob);
    await forwarder.sendText('', { forwardedFromId: message.id });

    await alice.deleteMessage(message);
    await server.app.get(AttachmentRemovalService).removeIfUnreferenced(message.attachmentId);

    expect(await downloadFile(recipient, message.attachmentId)).toEqual(DEFAULT_CONTENT);
    expect((await alice.get(`/attachments/${message.attachmentId}/link`)).status).toBe(404);
  });

  it('deletes the partial file that a crashed node left beside a sent one', async () => {
    const { attachmentId } = (await shareFileInGroup()).message;
    const storedPaths = await listStoredPaths(server, attachmentId);
    await writeFile(`${String(storedPaths[0])}.partial`, DEFAULT_CONTENT);
    server.clock.advanceDays(2);

    await server.app.get(AttachmentRemovalService).removeAbandonedUploads();

    expect(await listStoredPaths(server, attachmentId)).toEqual(storedPaths);
  });

  it('deletes only the uploads that stayed unsent for two days', async () => {
    const { alice, message } = await shareFileInGroup();
    const abandonedId = await uploadFile(alice);
    server.clock.advanceDays(2);
    const recentId = await uploadFile(alice);

    await server.app.get(AttachmentRemovalService).removeAbandonedUploads();

    expect(await listStoredPaths(server, abandonedId)).toEqual([]);
    expect(await listStoredPaths(server, recentId)).toHaveLength(1);
    expect(await listStoredPaths(server, message.attachmentId)).toHaveLength(1);
  });
});
