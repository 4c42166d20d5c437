import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { stringify } from 'safe-stable-stringify';
import type { ReportContent } from './content.ts';
import { hashedInFormat1 } from './format-1.ts';
import { hashedInFormat2 } from './format-2.ts';
import type { ContentFormat } from './report.ts';

const HASHED_CONTENT: Record<ContentFormat, (content: ReportContent) => object> = {
  1: hashedInFormat1,
  2: hashedInFormat2,
};

/** SHA-256 of the content as JSON, with keys in order and media in the order of their ids. */
export function fingerprintOf(content: ReportContent): string {
  const media = [...content.media].sort((one, other) => (one.id < other.id ? -1 : 1));
  const hashed = HASHED_CONTENT[content.format]({ ...content, media });
  return bytesToHex(sha256(utf8ToBytes(stringify(hashed))));
}

export function formatFingerprint(fingerprint: string): string {
  return fingerprint.replace(/.{8}(?!$)/g, '$& ');
}
