import { generateKeyPairSync } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { simpleParser } from 'mailparser';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { KEEP_ALIVE_INTERVAL_MS } from '../../src/archive/export/keep-alive.js';
import { createZipStream } from '../../src/archive/export/zip-stream.js';
import { ArchiveSigner } from '../../src/archive/integrity/archive-signer.js';
import { IntegrityService } from '../../src/archive/integrity/integrity.service.js';
import { createGroup } from '../messaging/participants.js';
import { useTestServer } from '../support/test-server.js';
import { DOCUMENT_BYTES, readZip, sendDocument, useArchiveFixture } from './archive-fixture.js';

const ATTACHMENT_PATH = '1-Atlas/attachments/3-契約 v2.pdf';

const server = useTestServer();
const archive = useArchiveFixture(server);

let group: Awaited<ReturnType<typeof archive.createArchivedGroup>>;
let zipBytes: Buffer;

function exportZip(folderId: string, query: Record<string, string> = {}) {
  return archive.downloadExport(`folders/${folderId}`, { format: 'zip', ...query });
}

function writeZip(files: Map<string, Buffer>) {
  return buffer(createZipStream([...files].map(([path, bytes]) => ({ path, content: [bytes] }))));
}

/** Returns the export with the file at `path` replaced, added or, for null, removed. */
async function replaceFile(path: string, content: string | null) {
  const files = await readZip(zipBytes);
  files.delete(path);
  if (content !== null) {
    files.set(path, Buffer.from(content));
  }
  return writeZip(files);
}

beforeAll(async () => {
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

  it("replaces path separators in a group's name", async () => {
    const { owner, folderId } = await archive.createArchivedGroup();
    await owner.patch(owner.conversationPath, { title: '../../M&A: Q1/Q2' });

    const files = await readZip(await exportZip(folderId));

    expect([...files.keys()]).toContain('1-.._.._M&A_ Q1_Q2/entries.jsonl');
  });
});

describe('verifyExport', () => {
  it('accepts an unchanged export', async () => {
    expect((await archive.verifyZip(zipBytes)).folders).toMatchObject([
      { name: 'Atlas', exportedEntryCount: 3 },
    ]);
  });

  it('accepts a filtered export', async () => {
    const manifest = await archive.verifyZip(await exportZip(group.folderId, { senderId: group.bob.id }));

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
    await expect(archive.verifyZip(await replaceFile(path, content))).rejects.toThrow(`${path} ${problem}`);
  });

  it('rebuilds the periods without archiving from the entries', async () => {
    const { owner } = await createGroup(server);
    let folderId = '';
    for (const enabled of [true, false, true, false]) {
      server.clock.advanceMinutes(1);
      folderId = await archive.setArchiving(owner, enabled);
    }

    expect((await archive.verifyFolderExport(folderId)).folders[0]?.gaps).toHaveLength(3);
  });

  it('refuses a signed manifest that omits a period without archiving', async () => {
    const { owner, folderId } = await archive.createArchivedGroup();
    await archive.setArchiving(owner, false);
    const files = await readZip(await exportZip(folderId));
    const manifest = JSON.parse(String(files.get('manifest.json')));
    manifest.folders[0].gaps = [];
    const manifestBytes = Buffer.from(JSON.stringify(manifest));
    files.set('manifest.json', manifestBytes);
    files.set('manifest.sig', server.app.get(ArchiveSigner).signBytes(manifestBytes));

    await expect(archive.verifyZip(await writeZip(files))).rejects.toThrow(
      'periods without archiving differ',
    );
  });

  it("refuses another organisation's key", async () => {
    await expect(archive.verifyZip(zipBytes, generateKeyPairSync('ed25519').publicKey)).rejects.toThrow(
      'another key',
    );
  });

  it('refuses an export of a folder that was changed in the database', async () => {
    const { alice, folderId } = await archive.createArchivedGroup();
    await alice.sendText('Pay 100');

    await archive.changeBody(folderId, 2);

    await expect(archive.verifyZip(await exportZip(folderId))).rejects.toThrow(
      'Integrity check failed at entry 2',
    );
  });
});

describe('an export whose integrity check takes long', () => {
  /** The check ends only after the client has received two keep-alives. */
  async function downloadDuringSlowCheck(format: string) {
    const integrity = server.app.get(IntegrityService);
    const checkFolder = integrity.checkFolder.bind(integrity);
    const chunks: Uint8Array[] = [];
    vi.spyOn(integrity, 'checkFolder').mockImplementationOnce(async (folderId) => {
      for (let keepAliveCount = 0; keepAliveCount < 2; keepAliveCount += 1) {
        const previousChunkCount = chunks.length;
        await vi.waitUntil(() => {
          server.clock.advance(KEEP_ALIVE_INTERVAL_MS);
          return chunks.length > previousChunkCount;
        }, 10_000);
      }
      return checkFolder(folderId);
    });
    const response = await archive.startExport(`folders/${group.folderId}`, { format });
    for await (const chunk of response.body ?? []) {
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  }

  it('sends a ZIP meanwhile that still verifies', async () => {
    const { files } = await archive.verifyZip(await downloadDuringSlowCheck('zip'));

    expect(files[0]?.path).toBe('progress/1.txt');
  });

  it('sends CSV notices meanwhile', async () => {
    const rows = parse(await downloadDuringSlowCheck('csv'), { bom: true, columns: true });

    expect(rows[0]).toMatchObject({ Event: 'Notice', Text: expect.stringContaining('still running') });
  });

  it('sends RSMF header lines meanwhile', async () => {
    const { headers } = await simpleParser(await downloadDuringSlowCheck('rsmf'));

    expect([headers.has('x-sotto-progress'), headers.get('x-rsmf-eventcount')]).toEqual([true, '3']);
  });
});
