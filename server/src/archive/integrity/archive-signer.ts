import { createPrivateKey, createPublicKey, hash, sign, verify, type KeyObject } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { KeyStore } from '../../keys/key-store.js';

/** What precedes the 32-byte seed in the PKCS #8 encoding of an Ed25519 key (RFC 8410). */
const ED25519_PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

export function getKeyFingerprint(publicKey: KeyObject): string {
  return hash('sha256', publicKey.export({ type: 'spki', format: 'der' }));
}

/** Signs checkpoints and export manifests. The database holds the key only wrapped by MASTER_KEY. */
@Injectable()
export class ArchiveSigner {
  private privateKey?: KeyObject;

  constructor(private readonly keyStore: KeyStore) {}

  getPublicKey(): KeyObject {
    return createPublicKey(this.getPrivateKey());
  }

  signBytes(bytes: Buffer): Buffer {
    return sign(null, bytes, this.getPrivateKey());
  }

  verifySignature(bytes: Buffer, signature: Buffer): boolean {
    return verify(null, bytes, this.getPublicKey(), signature);
  }

  private getPrivateKey(): KeyObject {
    this.privateKey ??= createPrivateKey({
      key: Buffer.concat([ED25519_PKCS8_PREFIX, this.keyStore.getKey('archive-signing')]),
      format: 'der',
      type: 'pkcs8',
    });
    return this.privateKey;
  }
}
