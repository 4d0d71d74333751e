import { access, constants, mkdir, readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import { OperatorError } from '../errors/operator-error.js';
import type { Config } from './config.js';

export async function readTlsFiles({ tls }: Config): Promise<{ cert: Buffer; key: Buffer } | undefined> {
  if (!tls) {
    return undefined;
  }
  try {
    const files = { cert: await readFile(tls.certificateFile), key: await readFile(tls.keyFile) };
    // Throws for a file that is not PEM, and for a key of another certificate.
    createSecureContext(files);
    return files;
  } catch (cause) {
    throw new OperatorError(`Cannot use TLS_CERTIFICATE_FILE and TLS_KEY_FILE (${String(cause)}).`, {
      cause,
    });
  }
}

/** Without this check, a read-only directory would show only at the first upload or archive checkpoint. */
export async function prepareStorageDirectory({ storageDirectory }: Config): Promise<void> {
  try {
    await mkdir(storageDirectory, { recursive: true });
    await access(storageDirectory, constants.W_OK);
  } catch (cause) {
    throw new OperatorError(`Cannot write to STORAGE_DIRECTORY (${String(cause)}).`, { cause });
  }
}
