import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { stringify } from 'safe-stable-stringify';
import type { MediaItem } from './media.ts';
import type { Party } from './report.ts';
import type { Scene } from './scene.ts';

/** What the drivers agree to: the report without its progress. */
export interface ReportContent {
  id: string;
  scene: Scene;
  parties: Pick<Party, 'role' | 'fullName' | 'maskedId' | 'section'>[];
  media: Pick<MediaItem, 'id' | 'role' | 'kind' | 'sha256' | 'takenAt' | 'coordinates'>[];
}

export function contentOf(report: ReportContent): ReportContent {
  return {
    id: report.id,
    scene: report.scene,
    parties: report.parties.map(({ role, fullName, maskedId, section }) => ({
      role,
      fullName,
      maskedId,
      section,
    })),
    media: report.media.map(({ id, role, kind, sha256, takenAt, coordinates }) => ({
      id,
      role,
      kind,
      sha256,
      takenAt,
      coordinates,
    })),
  };
}

/** SHA-256 of the content as JSON, with keys in order and media in the order of their ids. */
export function fingerprintOf(report: ReportContent): string {
  const content = contentOf(report);
  content.media.sort((one, other) => (one.id < other.id ? -1 : 1));
  return bytesToHex(sha256(utf8ToBytes(stringify(content))));
}

export function formatFingerprint(fingerprint: string): string {
  return fingerprint.replace(/.{8}(?!$)/g, '$& ');
}

/** Whether two JSON values hold the same, whatever the order of their keys. */
export function isSame(one: unknown, other: unknown): boolean {
  return stringify(one) === stringify(other);
}
