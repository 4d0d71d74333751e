import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { dirname, join } from 'node:path';
import S3rver from 's3rver';
import { v2 as webdav } from 'webdav-server';
import type { Credentials } from '../../src/plugins/plugins.schemas.js';
import { listenOnLoopback, type LocalDrive } from './local-server.js';

const BUCKET_NAME = 'records';
/** The only key that s3rver knows. It does not check the secret. */
const S3_CREDENTIALS = { username: 'S3RVER', password: 'S3RVER' };

export async function writeDriveFile(
  path: string,
  content: Buffer | string,
  modifiedAt = new Date(),
): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
  await utimes(path, modifiedAt, modifiedAt);
}

/** Serves `directory`. A change to the returned `credentials` takes effect at once. */
export async function startWebDavServer(
  directory: string,
  initialCredentials: Credentials,
  port = 0,
): Promise<LocalDrive> {
  await mkdir(directory, { recursive: true });
  const credentials = { ...initialCredentials };
  const davServer: { executeRequest: (...parameters: unknown[]) => void } = new webdav.WebDAVServer({
    rootFileSystem: new webdav.PhysicalFileSystem(directory),
  });
  const httpServer = createServer((request, response) => {
    const token = Buffer.from(`${credentials.username}:${credentials.password}`).toString('base64');
    if (request.headers.authorization !== `Basic ${token}`) {
      response.writeHead(401, { 'WWW-Authenticate': 'Basic realm="Drive"' }).end();
      return;
    }
    // webdav-server's own Basic authentication rejects a token that contains "+" or "/".
    delete request.headers.authorization;
    davServer.executeRequest(request, response);
  });
  const { host, stop } = await listenOnLoopback(httpServer, port);
  return {
    provider: 'drive_a',
    address: { url: `http://${host}` },
    credentials,
    stop,
    writeFile: (path, content, modifiedAt) => writeDriveFile(join(directory, path), content, modifiedAt),
  };
}

export async function startS3Server(directory: string, port = 0): Promise<LocalDrive> {
  const s3Server = new S3rver({
    directory,
    silent: true,
    vhostBuckets: false,
    configureBuckets: [{ name: BUCKET_NAME, configs: [] }],
  });
  await s3Server.configureBuckets();
  const { host, stop } = await listenOnLoopback(createServer(s3Server.callback()), port);
  const url = `http://${host}/${BUCKET_NAME}`;
  return {
    provider: 'drive_b',
    address: { url },
    credentials: S3_CREDENTIALS,
    stop,
    writeFile: async (path, content) => {
      const key = path.split('/').map(encodeURIComponent).join('/');
      const response = await fetch(`${url}/${key}`, { method: 'PUT', body: Buffer.from(content) });
      if (!response.ok) {
        throw new Error(`PUT of ${path} failed with status ${response.status}`);
      }
    },
  };
}
