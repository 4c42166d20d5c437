import { hash, randomBytes } from 'node:crypto';

export function randomSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** How a secret is stored, and also PKCE's S256 challenge for a verifier. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
