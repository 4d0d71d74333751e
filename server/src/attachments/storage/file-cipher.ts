import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { decryptBytes, encryptBytes } from '../../keys/encryption.js';

const ALGORITHM = 'aes-256-gcm';
/** "SOTTO" and the format version. */
const SIGNATURE = Buffer.from('SOTTO\x01');
const KEY_SIZE_BYTES = 32;
const NONCE_SIZE_BYTES = 12;
const TAG_SIZE_BYTES = 16;

export const HEADER_SIZE_BYTES = SIGNATURE.length + NONCE_SIZE_BYTES + KEY_SIZE_BYTES + TAG_SIZE_BYTES;
export const SEGMENT_SIZE_BYTES = 64 * 1024;
export const ENCRYPTED_SEGMENT_SIZE_BYTES = SEGMENT_SIZE_BYTES + TAG_SIZE_BYTES;

interface SegmentPosition {
  index: number;
  isFinal: boolean;
}

/** The index reveals a moved segment, and the final flag a file that was cut between two segments. */
function createNonce({ index, isFinal }: SegmentPosition): Buffer {
  const nonce = Buffer.alloc(NONCE_SIZE_BYTES);
  nonce.writeUInt32BE(index);
  nonce.writeUInt8(Number(isFinal), NONCE_SIZE_BYTES - 1);
  return nonce;
}

export function getPlaintextSize(encryptedSizeBytes: number): number {
  const bodySizeBytes = encryptedSizeBytes - HEADER_SIZE_BYTES;
  return bodySizeBytes - Math.ceil(bodySizeBytes / ENCRYPTED_SEGMENT_SIZE_BYTES) * TAG_SIZE_BYTES;
}

/** The random key of one file. The header holds it, wrapped and bound to the file's storage key. */
export class FileCipher {
  private constructor(
    private readonly fileKey: Buffer,
    readonly header: Buffer,
  ) {}

  static generate(wrappingKey: Buffer, storageKey: string): FileCipher {
    const fileKey = randomBytes(KEY_SIZE_BYTES);
    return new FileCipher(
      fileKey,
      Buffer.concat([SIGNATURE, encryptBytes(wrappingKey, fileKey, storageKey)]),
    );
  }

  static fromHeader(header: Buffer, wrappingKey: Buffer, storageKey: string): FileCipher {
    if (!header.subarray(0, SIGNATURE.length).equals(SIGNATURE)) {
      throw new Error(`file ${storageKey} has an unknown format version`);
    }
    return new FileCipher(decryptBytes(wrappingKey, header.subarray(SIGNATURE.length), storageKey), header);
  }

  /** Yields the whole encrypted file. */
  async *encryptContent(content: AsyncIterable<Buffer> | Iterable<Buffer>): AsyncGenerator<Buffer> {
    yield this.header;
    const segment = Buffer.alloc(SEGMENT_SIZE_BYTES);
    let segmentLength = 0;
    let index = 0;
    for await (const chunk of content) {
      for (let offset = 0; offset < chunk.length;) {
        // A full segment waits for the next byte, which shows that it is not the final one.
        if (segmentLength === SEGMENT_SIZE_BYTES) {
          yield* this.encryptSegment(segment, { index, isFinal: false });
          index += 1;
          segmentLength = 0;
        }
        const copiedLength = chunk.copy(segment, segmentLength, offset);
        segmentLength += copiedLength;
        offset += copiedLength;
      }
    }
    yield* this.encryptSegment(segment.subarray(0, segmentLength), { index, isFinal: true });
  }

  /** Throws when `encrypted` was changed or belongs to another position. */
  decryptSegment(encrypted: Buffer, position: SegmentPosition): Buffer {
    const decipher = createDecipheriv(ALGORITHM, this.fileKey, createNonce(position), {
      authTagLength: TAG_SIZE_BYTES,
    }).setAuthTag(encrypted.subarray(-TAG_SIZE_BYTES));
    const plaintext = decipher.update(encrypted.subarray(0, -TAG_SIZE_BYTES));
    decipher.final();
    return plaintext;
  }

  private encryptSegment(plaintext: Buffer, position: SegmentPosition): [ciphertext: Buffer, tag: Buffer] {
    const cipher = createCipheriv(ALGORITHM, this.fileKey, createNonce(position));
    const ciphertext = cipher.update(plaintext);
    cipher.final();
    return [ciphertext, cipher.getAuthTag()];
  }
}
