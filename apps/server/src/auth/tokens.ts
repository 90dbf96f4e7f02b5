import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token is too long to guess, so its hash needs no key. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Codes and addresses are few enough to brute-force, so their hash needs a key. */
export function hashWithKey(key: string, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}

export function isSameSignature(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];

  return a.length === b.length && timingSafeEqual(a, b);
}
