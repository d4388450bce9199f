import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export function newSecret(prefix: string): string {
  return `${prefix}_${randomBytes(32).toString('base64url')}`;
}

/** Tokens and keys are random and long, so a fast hash is enough to keep them out of a backup. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

let decoyHash: Promise<string> | undefined;

/** Takes as long for an account that does not exist, or has no password yet, as for one that does. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  decoyHash ??= hash(newSecret('decoy'));
  return verify(passwordHash ?? (await decoyHash), password.normalize('NFKC'));
}
