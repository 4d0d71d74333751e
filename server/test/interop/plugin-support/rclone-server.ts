import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { writeDriveFile } from '../../../dev/sample-plugins/local-drives.js';
import type { LocalDrive } from '../../../dev/sample-plugins/local-server.js';
import { CREDENTIALS } from '../../plugins/plugin-actions.js';
import { findFreePort } from '../../support/free-port.js';
import { SupervisedProcess } from '../../support/supervised-process.js';

const S3_CREDENTIALS = { username: 'ALICEKEY', password: 'alice+secret/key' };

const PROTOCOLS = {
  webdav: {
    provider: 'drive_a',
    credentials: CREDENTIALS,
    args: ['--user', CREDENTIALS.username, '--pass', CREDENTIALS.password],
  },
  s3: {
    provider: 'drive_b',
    credentials: S3_CREDENTIALS,
    args: ['--auth-key', `${S3_CREDENTIALS.username},${S3_CREDENTIALS.password}`],
  },
} as const;

/** Runs `rclone serve` on loopback. For S3, the served directory's child `files` is the bucket. */
export async function startRclone(
  protocol: keyof typeof PROTOCOLS,
  directory: string,
  cacheTimeSeconds: number,
): Promise<LocalDrive> {
  const { provider, credentials, args } = PROTOCOLS[protocol];
  const servedDirectory = join(directory, protocol);
  const rootDirectory = join(servedDirectory, 'files');
  await mkdir(rootDirectory, { recursive: true });
  const host = `127.0.0.1:${await findFreePort()}`;
  const rclone = new SupervisedProcess({
    command: 'rclone',
    args: [
      'serve',
      protocol,
      servedDirectory,
      `--addr=${host}`,
      '--config=',
      `--dir-cache-time=${cacheTimeSeconds}s`,
      ...args,
    ],
    readyText: host,
  });
  await rclone.start();
  return {
    provider,
    address: { url: `http://${host}/files` },
    credentials,
    writeFile: (path, content) => writeDriveFile(join(rootDirectory, path), content),
    stop: () => rclone.stop(),
  };
}
