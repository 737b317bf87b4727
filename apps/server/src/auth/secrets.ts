import { hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

import { SPOKEN_ALPHABET } from '@relief/domain/requests/reference';

/** 256 random bits that are safe in a header or a link. */
export function createSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Only this is stored. A fast hash is enough, since the secret cannot be guessed. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

/** A secret to write down or read out, in groups of four: 19 bits a group. */
export function createSpokenSecret(groups: number): string {
  const pick = () => SPOKEN_ALPHABET.charAt(randomInt(SPOKEN_ALPHABET.length));
  const group = () => Array.from({ length: 4 }, pick).join('');
  return Array.from({ length: groups }, group).join('-');
}

/** Takes the same time wherever the two differ. */
export function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', expected, 'buffer'));
}
