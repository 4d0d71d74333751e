import { PassThrough, Readable } from 'node:stream';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startWebDavServer } from '../../dev/sample-plugins/local-drives.js';
import { ApiError } from '../../src/errors/api-error.js';
import { WebDavDrive } from '../../src/plugins/drives/webdav.drive.js';
import type { DriveProviderId } from '../../src/plugins/plugins.schemas.js';
import { createDriveProvider } from '../../src/plugins/providers.js';
import { startHttpServer } from '../support/stub-servers.js';
import { useTemporaryDirectory } from '../support/temporary-directory.js';
import { CREDENTIALS } from './plugin-actions.js';

const MODIFIED_AT = 'Mon, 12 Jan 2026 09:25:56 GMT';

const directory = useTemporaryDirectory();

/** Returns a drive whose server answers every request with `status` and `body`. */
async function createStubDrive(provider: DriveProviderId, status: number, body = '') {
  const url = await startHttpServer((request, response) => {
    request.resume().on('end', () => response.writeHead(status).end(body));
  });
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  return createDriveProvider(provider, {
    address: { url: `${url}/files`, region: 'us-east-1' },
    credentials: { username: 'alice', password: 'secret' },
    signal: controller.signal,
  });
}

async function saveFile(provider: DriveProviderId, status: number, body?: string) {
  const drive = await createStubDrive(provider, status, body);
  const content = Readable.from([Buffer.from('Memo')]);
  await drive.createFile(['Memo.txt'], { sizeBytes: 4, content }, 'text/plain');
}

describe('a WebDAV drive', () => {
  function createPropstat(properties: string, status = '200 OK') {
    return `<d:propstat><d:prop>${properties}</d:prop><d:status>HTTP/1.1 ${status}</d:status></d:propstat>`;
  }

  const directoryPropstat = createPropstat('<d:resourcetype><d:collection/></d:resourcetype>');
  const missingPropstat = createPropstat('<d:getcontentlength/>', '404 Not Found');

  async function listChild(href: string, content: string) {
    const drive = await createStubDrive(
      'drive_a',
      207,
      `<?xml version="1.0"?><d:multistatus xmlns:d="DAV:" xmlns:t="urn:types">
        <d:response><d:href>/files/</d:href>${directoryPropstat}</d:response>
        <d:response><d:href>${href}</d:href>${content}</d:response>
      </d:multistatus>`,
    );
    return drive.listDirectory([]);
  }

  it.each([
    ['first', missingPropstat + directoryPropstat],
    ['last', directoryPropstat + missingPropstat],
  ])('recognises a directory whose missing properties are listed %s', async (_position, content) => {
    const items = await listChild('/files/Deals/', content);

    expect(items).toMatchObject([{ name: 'Deals', isDirectory: true }]);
  });

  it('reads properties that have attributes', async () => {
    const items = await listChild(
      '/files/Memo.pdf',
      createPropstat(`<d:getcontentlength t:dt="int">512</d:getcontentlength>
        <d:getlastmodified t:dt="dateTime.rfc1123">${MODIFIED_AT}</d:getlastmodified>`),
    );

    expect(items).toMatchObject([{ sizeBytes: 512, modifiedAt: new Date(MODIFIED_AT) }]);
  });

  it('decodes character references in an href', async () => {
    const items = await listChild(
      '/files/O&#39;Neil&apos;s%20R&amp;D.pdf',
      createPropstat('<d:resourcetype/>'),
    );

    expect(items).toMatchObject([{ name: "O'Neil's R&D.pdf" }]);
  });

  it('lists a child without properties as an empty file', async () => {
    const items = await listChild('/files/Memo.pdf', createPropstat(''));

    expect(items).toMatchObject([{ isDirectory: false, sizeBytes: 0, modifiedAt: null }]);
  });

  it('omits a child that has only an error status', async () => {
    expect(await listChild('/files/Private/', '<d:status>HTTP/1.1 403 Forbidden</d:status>')).toEqual([]);
  });

  it('leaves no partial file when its content stream fails', async () => {
    const drive = await startWebDavServer(directory, CREDENTIALS);
    onTestFinished(() => drive.stop());
    const provider = new WebDavDrive({ ...drive, signal: new AbortController().signal });
    await drive.writeFile('Stopped/Other.pdf', 'other');
    const content = new PassThrough();
    const saving = provider.createFile(
      ['Stopped', 'Memo.pdf'],
      { sizeBytes: 1000, content },
      'application/pdf',
    );
    content.write('first part');
    await expect.poll(() => provider.listDirectory(['Stopped'])).toHaveLength(2);

    content.destroy();

    await expect(saving).rejects.toThrow(ApiError);
    expect(await provider.listDirectory(['Stopped'])).toMatchObject([{ name: 'Other.pdf' }]);
  });

  it('reports status 409 of an upload as a missing directory', async () => {
    await expect(saveFile('drive_a', 409)).rejects.toMatchObject({ code: 'plugin_item_missing' });
  });
});

describe('an S3 drive', () => {
  it.each([
    ['PreconditionFailed', 412, 'plugin_name_taken'],
    ['ConditionalRequestConflict', 409, 'plugin_name_taken'],
    ['XMinioAdminBucketQuotaExceeded', 400, 'plugin_storage_full'],
    ['QuotaExceeded', 403, 'plugin_storage_full'],
    ['EntityTooLarge', 400, 'payload_too_large'],
    ['RequestTimeout', 400, 'plugin_timeout'],
  ])('reports the error %s with status %i as %s', async (errorName, status, expectedCode) => {
    const saving = saveFile('drive_b', status, `<Error><Code>${errorName}</Code></Error>`);

    await expect(saving).rejects.toMatchObject({ code: expectedCode });
  });
});
