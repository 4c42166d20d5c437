import type { Parsed } from '@tutanak/domain';
import type { IdentityKeys } from '../auth/national-id.ts';

const KEY_BYTES = 32;
/** The least that Standard Webhooks allows. */
const SHORTEST_CALLBACK_SECRET = 24;
const A_KEY = 'a key from `openssl rand -base64 32`';

export function parseKey(text: string): Parsed<Buffer, string> {
  const key = Buffer.from(text, 'base64');
  return key.length === KEY_BYTES && key.toString('base64') === text && looksRandom(key)
    ? { ok: true, value: key }
    : { ok: false, reason: `must be ${A_KEY}` };
}

/** `2028:key,2027:key`, newest first. */
export function parseKeyRing(text: string): Parsed<IdentityKeys['encryption'][number][], string> {
  const ring = new Map<string, Buffer>();
  for (const entry of text.split(',')) {
    const [id = '', keyText = ''] = entry.trim().split(':');
    const key = parseKey(keyText);
    if (id === '' || ring.has(id) || !key.ok) {
      return { ok: false, reason: `must list name:key, each with a name of its own and ${A_KEY}` };
    }
    ring.set(id, key.value);
  }
  return { ok: true, value: Array.from(ring, ([id, key]) => ({ id, key })) };
}

export function parseCallbackSecret(text: string): Parsed<string, string> {
  const secret = Buffer.from(/^whsec_([A-Za-z\d+/]+=*)$/.exec(text)?.[1] ?? '', 'base64');
  return secret.length >= SHORTEST_CALLBACK_SECRET && looksRandom(secret)
    ? { ok: true, value: text }
    : { ok: false, reason: `must be whsec_ followed by ${A_KEY}` };
}

/** Random bytes are never a few values repeated, and never all printable as a passphrase is. */
function looksRandom(key: Buffer): boolean {
  return new Set(key).size > key.length / 2 && !/^[ -~]+$/.test(key.toString('latin1'));
}
