import { createHash, randomBytes } from 'node:crypto';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { afterEach, assert, describe, expect, it, vi } from 'vitest';
import { AttachmentsRepository } from '../../src/attachments/attachments.repository.js';
import { AttachmentsService } from '../../src/attachments/attachments.service.js';
import {
  ENCRYPTED_SEGMENT_SIZE_BYTES,
  HEADER_SIZE_BYTES,
  SEGMENT_SIZE_BYTES,
} from '../../src/attachments/storage/file-cipher.js';
import { FileStorage } from '../../src/attachments/storage/file-storage.js';
import { createDirectChat } from '../messaging/participants.js';
import { useTestServer } from '../support/test-server.js';
import {
  createImage,
  DEFAULT_CONTENT,
  downloadFile,
  getLinkUrl,
  listStoredPaths,
  postAttachment,
  putContent,
  readBody,
  registerFile,
  resolveLink,
  sendFile,
  type FileFields,
} from './file-transfers.js';

const MEGABYTE_BYTES = 1024 * 1024;
const server = useTestServer();

afterEach(() => vi.restoreAllMocks());

function createSystemError(code: string) {
  return Object.assign(new Error(code), { code });
}

async function storeFile(fields: FileFields) {
  const { alice, bob } = await createDirectChat(server);
  const { attachmentId, attachment } = await sendFile(alice, fields);
  const paths = await listStoredPaths(server, attachmentId);
  const [path] = paths;
  assert(attachment && path);
  return {
    reader: bob,
    attachment,
    paths,
    path,
    url: await getLinkUrl(bob, attachmentId),
  };
}

async function readStoredFile(storageKey: string) {
  return buffer(await server.app.get(FileStorage).readFile(storageKey));
}

function getSegmentOffset(index: number) {
  return HEADER_SIZE_BYTES + index * ENCRYPTED_SEGMENT_SIZE_BYTES;
}

describe('encryption at rest', () => {
  it.each([1, SEGMENT_SIZE_BYTES, SEGMENT_SIZE_BYTES + 1, 3 * SEGMENT_SIZE_BYTES])(
    'returns %i bytes unchanged, with their SHA-256',
    async (sizeBytes) => {
      const content = randomBytes(sizeBytes);

      const { attachment, url } = await storeFile({ content });

      expect((await readBody(await fetch(url))).equals(content)).toBe(true);
      expect(attachment.sha256).toBe(createHash('sha256').update(content).digest('hex'));
    },
  );

  it('stores none of the plaintext', async () => {
    const { path } = await storeFile({ content: Buffer.from('secret'.repeat(30_000)) });

    expect((await readFile(path)).includes('secret')).toBe(false);
  });

  it('encrypts the thumbnail too', async () => {
    const { paths } = await storeFile({ kind: 'image', content: await createImage(80, 60).toBuffer() });

    expect(paths).toHaveLength(2);
    for (const path of paths) {
      await expect(sharp(await readFile(path)).metadata()).rejects.toThrow('unsupported image format');
    }
  });

  it.each([
    ['a changed byte', (file: Buffer) => file.map((byte, index) => (index === 70_000 ? byte ^ 1 : byte))],
    ['a missing last byte', (file: Buffer) => file.subarray(0, -1)],
    ['a missing last segment', (file: Buffer) => file.subarray(0, getSegmentOffset(2))],
    ['only its header', (file: Buffer) => file.subarray(0, HEADER_SIZE_BYTES)],
    [
      'a moved segment',
      (file: Buffer) => file.copyWithin(getSegmentOffset(0), getSegmentOffset(1), getSegmentOffset(2)),
    ],
  ])('rejects a stored file with %s', async (_description, corruptFile) => {
    const { attachment, path } = await storeFile({ content: randomBytes(3 * SEGMENT_SIZE_BYTES) });

    await writeFile(path, corruptFile(await readFile(path)));

    await expect(readStoredFile(attachment.storageKey)).rejects.toThrow(/authenticate|truncated/);
  });

  it('rejects a stored file that was replaced by another', async () => {
    const [first, second] = [await storeFile({}), await storeFile({})];

    await copyFile(second.path, first.path);

    await expect(readStoredFile(first.attachment.storageKey)).rejects.toThrow('authenticate');
  });
});

describe('an upload', () => {
  it.each([
    ['document', 100],
    ['video', 200],
  ] as const)('of a %s is limited to %i MB', async (kind, limit) => {
    const { alice } = await createDirectChat(server);

    const atLimit = await postAttachment(alice, { kind, sizeBytes: limit * MEGABYTE_BYTES });
    const aboveLimit = await postAttachment(alice, { kind, sizeBytes: limit * MEGABYTE_BYTES + 1 });

    expect([atLimit.status, aboveLimit.status]).toEqual([201, 413]);
  });

  it('of a voice note is limited to 10 minutes, with 2 s of tolerance for the recorder', async () => {
    const { alice } = await createDirectChat(server);
    const voiceNote = { kind: 'voice', mime: 'audio/mp4', sizeBytes: 1000 } as const;

    const atLimit = await postAttachment(alice, { ...voiceNote, durationMs: 602_000 });
    const aboveLimit = await postAttachment(alice, { ...voiceNote, durationMs: 602_001 });

    expect([atLimit.status, aboveLimit.status]).toEqual([201, 400]);
  });

  it.each([
    ['more', 2 * MEGABYTE_BYTES, 413],
    ['fewer', 99_999, 400],
  ])('of %s bytes than declared is refused and leaves no file', async (_description, sizeBytes, status) => {
    const { alice } = await createDirectChat(server);
    const { id, uploadUrl } = await registerFile(alice, { sizeBytes: 100_000 });

    const response = await putContent(uploadUrl, Buffer.alloc(sizeBytes));

    expect(response.status).toBe(status);
    expect(await listStoredPaths(server, id)).toEqual([]);
  });

  it('leaves no file and cannot be sent when its connection breaks', async () => {
    const { alice } = await createDirectChat(server);
    const { id, uploadUrl } = await registerFile(alice, { sizeBytes: MEGABYTE_BYTES });
    const request = createRequest(uploadUrl, { method: 'PUT' });
    const failure = new Promise((resolve) => request.on('error', resolve));
    request.write(Buffer.alloc(100_000));
    await expect.poll(() => listStoredPaths(server, id)).toHaveLength(1);

    request.destroy();
    await failure;

    await expect.poll(() => listStoredPaths(server, id)).toEqual([]);
    expect(await alice.emitText('', { kind: 'document', attachmentId: id })).toMatchObject({
      error: { code: 'not_found' },
    });
  });

  it('leaves no file and reports storage_full when its stream fails with ENOSPC', async () => {
    const { alice } = await createDirectChat(server);
    const { id } = await registerFile(alice, { sizeBytes: MEGABYTE_BYTES });
    async function* generateContent() {
      yield Buffer.alloc(100_000);
      await Promise.reject(createSystemError('ENOSPC'));
    }

    const upload = server.app.get(AttachmentsService).storeUpload(id, 'content', generateContent());

    await expect(upload).rejects.toMatchObject({ code: 'storage_full' });
    expect(await listStoredPaths(server, id)).toEqual([]);
  });

  it('leaves no photo when the disk is full at its thumbnail', async () => {
    const { alice } = await createDirectChat(server);
    const content = await createImage(80, 60).toBuffer();
    const { id, uploadUrl } = await registerFile(alice, { kind: 'image', content });
    const storage = server.app.get(FileStorage);
    const writePhoto = storage.writeFile.bind(storage);
    vi.spyOn(storage, 'writeFile')
      .mockImplementationOnce(writePhoto)
      .mockRejectedValueOnce(createSystemError('ENOSPC'));

    const response = await putContent(uploadUrl, content);

    expect(await response.json()).toMatchObject({ code: 'storage_full' });
    expect(await listStoredPaths(server, id)).toEqual([]);
  });

  it('gets a server error when the database connection is reset', async () => {
    const { alice } = await createDirectChat(server);
    const { uploadUrl } = await registerFile(alice);
    vi.spyOn(server.app.get(AttachmentsRepository), 'setContent').mockRejectedValueOnce(
      createSystemError('ECONNRESET'),
    );

    const response = await putContent(uploadUrl);

    expect(response.status).toBeGreaterThanOrEqual(500);
  });

  it('stores one photo and one thumbnail for two concurrent requests', async () => {
    const { alice } = await createDirectChat(server);
    const content = await createImage(80, 60).toBuffer();
    const { id, uploadUrl } = await registerFile(alice, { kind: 'image', content });

    const responses = await Promise.all([putContent(uploadUrl, content), putContent(uploadUrl, content)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 403]);
    expect(await listStoredPaths(server, id)).toHaveLength(2);
  });

  it('is not parsed when its content type is JSON', async () => {
    const { alice } = await createDirectChat(server);
    const { id, uploadUrl } = await registerFile(alice);

    await putContent(uploadUrl, DEFAULT_CONTENT, { 'Content-Type': 'application/json' });

    expect(await downloadFile(alice, id)).toEqual(DEFAULT_CONTENT);
  });

  it('replaces path separators and direction overrides in the name', async () => {
    const { attachment } = await storeFile({ fileName: ' ../invoice\u202Efdp.exe ' });

    expect(attachment.fileName).toBe('.._invoice_fdp.exe');
  });
});

describe('a thumbnail', () => {
  it('has no GPS tags and is not enlarged', async () => {
    const content = await createImage(400, 300)
      .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
      .toBuffer();
    const { reader, attachment } = await storeFile({ kind: 'image', content });

    const { width, height, exif } = await sharp(
      await downloadFile(reader, attachment.id, 'thumbnail'),
    ).metadata();

    expect({ width, height, exif }).toEqual({ width: 400, height: 300, exif: undefined });
  });

  it('gives the attachment its upright dimensions and a placeholder', async () => {
    const content = await createImage(1200, 900).withMetadata({ orientation: 6 }).toBuffer();

    const { attachment } = await storeFile({ kind: 'image', content, width: 1, height: 1 });

    expect(attachment).toMatchObject({ width: 900, height: 1200, thumbhash: expect.any(String) });
  });

  it('is never rendered from SVG', async () => {
    const content = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

    const { attachment } = await storeFile({ kind: 'image', mime: 'image/png', content });

    expect(attachment.thumbhash).toBeNull();
  });

  it('of a video comes from its poster', async () => {
    const { alice } = await createDirectChat(server);
    const { id, uploadUrl, thumbnailUploadUrl } = await registerFile(alice, { kind: 'video' });
    assert(thumbnailUploadUrl);

    await putContent(resolveLink(alice, thumbnailUploadUrl), await createImage(1600, 900).toBuffer());
    await putContent(uploadUrl);

    expect(await sharp(await downloadFile(alice, id, 'thumbnail')).metadata()).toMatchObject({
      width: 800,
      height: 450,
    });
  });
});
