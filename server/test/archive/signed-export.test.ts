import { createPublicKey, generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { beforeAll, describe, expect, it } from 'vitest';
import { verifyExport } from '../../src/archive/export/verify-export.js';
import { createZipStream } from '../../src/archive/export/zip-stream.js';
import { useTestServer } from '../support/test-server.js';
import { DOCUMENT_BYTES, readZip, sendDocument, useArchiveFixture } from './archive-fixture.js';

const ATTACHMENT_PATH = '1-Atlas/attachments/3-契約 v2.pdf';

const server = useTestServer();
const archive = useArchiveFixture(server);

let publicKey: KeyObject;
let group: Awaited<ReturnType<typeof archive.createArchivedGroup>>;
let zipBytes: Buffer;

function exportZip(folderId: string, query: Record<string, string> = {}) {
  return archive.downloadExport(`folders/${folderId}`, { format: 'zip', ...query });
}

async function verifyBytes(bytes: Buffer, key = publicKey) {
  const path = join(server.storageDirectory, `${randomUUID()}.zip`);
  await writeFile(path, bytes);
  return verifyExport(path, key);
}

/** Returns the export with the file at `path` replaced, added or, for null, removed. */
async function replaceFile(path: string, content: string | null) {
  const files = await readZip(zipBytes);
  files.delete(path);
  if (content !== null) {
    files.set(path, Buffer.from(content));
  }
  return buffer(
    createZipStream([...files].map(([filePath, bytes]) => ({ path: filePath, content: [bytes] }))),
  );
}

beforeAll(async () => {
  publicKey = createPublicKey(await (await fetch(`${server.url}/archive/public-key`)).text());
  group = await archive.createArchivedGroup();
  await group.alice.sendText('<script>alert(1)</script>\u2028"😀"\n\u0001');
  await sendDocument(group.bob, '契約 v2.pdf');
  zipBytes = await exportZip(group.folderId);
});

describe('a ZIP export', () => {
  it('holds the entries, a transcript, the files and a signed manifest', async () => {
    const files = await readZip(zipBytes);

    expect([...files.keys()]).toEqual([
      '1-Atlas/entries.jsonl',
      '1-Atlas/transcript.html',
      ATTACHMENT_PATH,
      'manifest.json',
      'manifest.sig',
    ]);
    expect(files.get(ATTACHMENT_PATH)).toEqual(DOCUMENT_BYTES);
  });

  it('shows markup as text in the transcript', async () => {
    const transcript = String((await readZip(zipBytes)).get('1-Atlas/transcript.html'));

    expect(transcript).toContain('&lt;script&gt;alert(1)');
    expect(transcript).not.toContain('<script>');
  });

  it("keeps a group's name from leaving the export's directory", async () => {
    const { owner, folderId } = await archive.createArchivedGroup();
    await owner.patch(owner.conversationPath, { title: '../../M&A: Q1/Q2' });

    const files = await readZip(await exportZip(folderId));

    expect([...files.keys()]).toContain('1-.._.._M&A_ Q1_Q2/entries.jsonl');
  });
});

describe('verifyExport', () => {
  it('accepts an unchanged export', async () => {
    expect((await verifyBytes(zipBytes)).folders).toMatchObject([{ name: 'Atlas', exportedEntryCount: 3 }]);
  });

  it('accepts a filtered export', async () => {
    const manifest = await verifyBytes(await exportZip(group.folderId, { senderId: group.bob.id }));

    expect(manifest).toMatchObject({ filter: { senderName: 'Bob' }, folders: [{ exportedEntryCount: 1 }] });
  });

  it.each([
    ['1-Atlas/entries.jsonl', '{}', 'was changed'],
    ['1-Atlas/transcript.html', '<p>', 'was changed'],
    [ATTACHMENT_PATH, '%PDF', 'was changed'],
    [ATTACHMENT_PATH, null, 'is missing'],
    ['1-Atlas/note.txt', 'Added', 'is not in the manifest'],
    ['manifest.json', '{}', 'was changed'],
  ])('refuses %s with content %s, which %s', async (path, content, problem) => {
    await expect(verifyBytes(await replaceFile(path, content))).rejects.toThrow(`${path} ${problem}`);
  });

  it("refuses another organisation's key", async () => {
    await expect(verifyBytes(zipBytes, generateKeyPairSync('ed25519').publicKey)).rejects.toThrow(
      'another key',
    );
  });

  it('refuses an export of a folder that was changed in the database', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    const { id } = await alice.sendText('Pay 100');

    await archive.runAsSuperuser("UPDATE archive_entries SET body = 'Pay 10' WHERE message_id = $1", [id]);

    await expect(verifyBytes(await exportZip(folderId))).rejects.toThrow('Integrity check failed at entry 2');
  });
});
