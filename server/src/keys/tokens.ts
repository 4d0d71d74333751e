import { createHash, randomBytes } from 'node:crypto';

const TOKEN_SIZE_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_SIZE_BYTES).toString('base64url');
}

/** A token has 256 random bits, so a fast hash without a salt is sufficient. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
