import { createHash, randomBytes } from 'node:crypto';

export function sha256(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** 256 random bits that are safe in a header or an address. */
export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}
