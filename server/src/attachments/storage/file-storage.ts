import { Injectable } from '@nestjs/common';
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream, statSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Config } from '../../config/config.js';
import { KeyStore } from '../../keys/key-store.js';
import {
  ENCRYPTED_SEGMENT_SIZE_BYTES,
  FileCipher,
  getPlaintextSize,
  HEADER_SIZE_BYTES,
  SEGMENT_SIZE_BYTES,
} from './file-cipher.js';

const PARTIAL_SUFFIX = '.partial';
const WRITE_BUFFER_SIZE_BYTES = 8 * SEGMENT_SIZE_BYTES;

/** Plaintext offsets; `end` is inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

async function syncDirectory(path: string): Promise<void> {
  const directory = await open(path);
  try {
    await directory.sync();
  } finally {
    await directory.close();
  }
}

/** Encrypted, write-once files in STORAGE_DIRECTORY. Each attachment has a directory of its own. */
@Injectable()
export class FileStorage {
  constructor(
    private readonly config: Config,
    private readonly keyStore: KeyStore,
  ) {}

  /** Returns the storage key once the file is durable. A failure leaves no file. */
  async writeFile(attachmentId: string, content: AsyncIterable<Buffer> | Iterable<Buffer>): Promise<string> {
    const storageKey = `${attachmentId}/${randomUUID()}`;
    const path = this.getPath(storageKey);
    const partialPath = path + PARTIAL_SUFFIX;
    const directory = dirname(path);
    const cipher = FileCipher.generate(this.keyStore.getKey('file'), storageKey);
    await mkdir(directory, { recursive: true });
    try {
      const output = createWriteStream(partialPath, { flush: true, highWaterMark: WRITE_BUFFER_SIZE_BYTES });
      // Otherwise an early failure could try to remove the file before it has been created.
      await once(output, 'ready');
      await pipeline(cipher.encryptContent(content), output);
      await rename(partialPath, path);
    } finally {
      await rm(partialPath, { force: true });
    }
    await Promise.all([directory, dirname(directory), dirname(dirname(directory))].map(syncDirectory));
    return storageKey;
  }

  /** Returns the plaintext. A missing file rejects. A changed or truncated one rejects or fails the stream at that segment. */
  async readFile(storageKey: string, range?: ByteRange): Promise<Readable> {
    const plaintext = Readable.from(this.decryptFile(storageKey, range), { objectMode: false });
    // Read-ahead can fail before the caller listens. `pipeline` and iteration still report that error.
    plaintext.on('error', () => plaintext.destroy());
    await once(plaintext, 'readable');
    return plaintext;
  }

  /** Unlike `existsSync`, this throws for an unreadable directory instead of reporting a missing file. */
  hasFile(storageKey: string): boolean {
    return statSync(this.getPath(storageKey), { throwIfNoEntry: false }) !== undefined;
  }

  async getFileSize(storageKey: string): Promise<number> {
    return getPlaintextSize((await stat(this.getPath(storageKey))).size);
  }

  async computeSha256(storageKey: string): Promise<string> {
    const hash = createHash('sha256');
    for await (const chunk of this.decryptFile(storageKey)) {
      hash.update(chunk);
    }
    return hash.digest('hex');
  }

  removeFile(storageKey: string): Promise<void> {
    return rm(this.getPath(storageKey), { force: true });
  }

  /** A node that crashes during an upload leaves a partial file, even if a retry completes the upload. */
  async removePartialFiles(attachmentId: string): Promise<void> {
    const fileNames = this.hasFile(attachmentId) ? await readdir(this.getPath(attachmentId)) : [];
    for (const fileName of fileNames.filter((name) => name.endsWith(PARTIAL_SUFFIX))) {
      await this.removeFile(`${attachmentId}/${fileName}`);
    }
  }

  /** Also removes partial files. */
  removeAttachmentFiles(attachmentId: string): Promise<void> {
    return rm(this.getPath(attachmentId), { force: true, recursive: true });
  }

  private getPath(key: string): string {
    return join(this.config.storageDirectory, 'files', key.slice(0, 2), key);
  }

  private async *decryptFile(storageKey: string, range?: ByteRange): AsyncGenerator<Buffer> {
    const sizeBytes = await this.getFileSize(storageKey);
    const { start, end } = range ?? { start: 0, end: sizeBytes - 1 };
    if (start > end || end >= sizeBytes) {
      throw new Error(`file ${storageKey} is truncated: ${sizeBytes} bytes lack the range ${start}-${end}`);
    }
    const file = await open(this.getPath(storageKey));
    try {
      const { buffer: header } = await file.read(Buffer.alloc(HEADER_SIZE_BYTES), 0, HEADER_SIZE_BYTES, 0);
      const cipher = FileCipher.fromHeader(header, this.keyStore.getKey('file'), storageKey);
      const buffer = Buffer.alloc(ENCRYPTED_SEGMENT_SIZE_BYTES);
      for (
        let index = Math.floor(start / SEGMENT_SIZE_BYTES);
        index * SEGMENT_SIZE_BYTES <= end;
        index += 1
      ) {
        const offset = index * SEGMENT_SIZE_BYTES;
        const { bytesRead } = await file.read(
          buffer,
          0,
          buffer.length,
          HEADER_SIZE_BYTES + index * buffer.length,
        );
        const isFinal = offset + SEGMENT_SIZE_BYTES >= sizeBytes;
        const plaintext = cipher.decryptSegment(buffer.subarray(0, bytesRead), { index, isFinal });
        yield plaintext.subarray(Math.max(start - offset, 0), end + 1 - offset);
      }
    } finally {
      await file.close();
    }
  }
}
