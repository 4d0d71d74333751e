import { Injectable, type OnModuleInit } from '@nestjs/common';
import { createHmac, randomBytes } from 'node:crypto';
import { Config } from '../config/config.js';
import type { Queryable } from '../database/database.js';
import { OperatorError } from '../errors/operator-error.js';
import { decryptBytes, encryptBytes } from './encryption.js';
import { KeysRepository, type WrappedKey } from './keys.repository.js';

const KEY_SIZE_BYTES = 32;
const KEY_PURPOSES = [
  'archive-link',
  'archive-signing',
  'file',
  'file-link',
  'mail',
  'map-tile',
  'one-time-code',
  'plugin-credentials',
  'redis-channel',
  'throttle',
  'web-push',
] as const;

type KeyPurpose = (typeof KEY_PURPOSES)[number];

/** One random key per purpose. MASTER_KEY only wraps these keys and encrypts no data itself. */
@Injectable()
export class KeyStore implements OnModuleInit {
  private readonly keys = new Map<string, Buffer>();

  constructor(
    private readonly config: Config,
    private readonly repository: KeysRepository,
  ) {}

  async onModuleInit(): Promise<void> {
    // Loading first stops a wrong MASTER_KEY before it wraps a new key.
    await this.loadKeys();
    for (const purpose of KEY_PURPOSES) {
      if (!this.keys.has(purpose)) {
        const wrappedKey = encryptBytes(this.config.masterKey, randomBytes(KEY_SIZE_BYTES), purpose);
        await this.repository.insertIfAbsent({ purpose, wrappedKey });
        // Another node may have inserted its key first.
        await this.loadKeys();
      }
    }
  }

  getKey(purpose: KeyPurpose): Buffer {
    const key = this.keys.get(purpose);
    if (!key) {
      throw new Error(`key for purpose ${purpose} was requested before onModuleInit`);
    }
    return key;
  }

  /** Hashes a guessable `value` so that the database alone cannot be searched for it. */
  computeHmac(purpose: KeyPurpose, value: string): Buffer {
    return createHmac('sha256', this.getKey(purpose)).update(value).digest();
  }

  /** Unwraps the locked rows again, so the second of two concurrent rotations fails instead of overwriting. */
  async rewrapKeys(transaction: Queryable, newMasterKey: Buffer): Promise<void> {
    for (const key of await this.repository.lockAll(transaction)) {
      const wrappedKey = encryptBytes(newMasterKey, this.unwrapKey(key), key.purpose);
      await this.repository.updateKey(transaction, { ...key, wrappedKey });
    }
  }

  private async loadKeys(): Promise<void> {
    for (const key of await this.repository.findAll()) {
      this.keys.set(key.purpose, this.unwrapKey(key));
    }
  }

  private unwrapKey({ purpose, wrappedKey }: WrappedKey): Buffer {
    try {
      return decryptBytes(this.config.masterKey, wrappedKey, purpose);
    } catch (cause) {
      throw new OperatorError(
        'MASTER_KEY does not decrypt the keys in this database: set the key that it was created with or last rotated to.',
        { cause },
      );
    }
  }
}
