import { createHmac } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

interface EncryptionKey {
  id: string;
  key: Buffer;
}

export interface IdentityKeys {
  hash: Buffer;
  /** The first encrypts. The rest still open what they encrypted before a rotation. */
  encryption: [EncryptionKey, ...EncryptionKey[]];
}

/** Keyed, because every valid identity number can be hashed in minutes. */
export function hashNationalId(keys: IdentityKeys, nationalId: string): string {
  return createHmac('sha256', keys.hash).update(nationalId).digest('base64url');
}

/** Always the same for one person, so that their phone finds its work again after a restore. */
export function userIdFor(keys: IdentityKeys, nationalId: string): string {
  const hex = createHmac('sha256', keys.hash).update(`user-id:${nationalId}`).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*$/, '$1-$2-$3-$4-$5');
}

export function encryptNationalId(keys: IdentityKeys, nationalId: string): Promise<string> {
  const [{ id, key }] = keys.encryption;
  return new CompactEncrypt(Buffer.from(nationalId))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM', kid: id })
    .encrypt(key);
}

export async function decryptNationalId(keys: IdentityKeys, encrypted: string): Promise<string> {
  const { plaintext } = await compactDecrypt(encrypted, ({ kid }) => {
    const match = keys.encryption.find(({ id }) => id === kid);
    if (!match) throw new Error(`The identity encryption key "${kid}" is not in the settings.`);
    return match.key;
  });
  return Buffer.from(plaintext).toString();
}
