import type { Instant } from '../time.ts';
import type { ReportContent } from './fingerprint.ts';
import type { Role } from './party.ts';

export const SIGNATURE_BOX = { width: 600, height: 300 } as const;

/** Strokes of whole-number points inside `SIGNATURE_BOX`. */
export type Signature = [x: number, y: number][][];

/** What two drivers signed on one phone. It never changes, whatever becomes of the report. */
export interface SignedVersion {
  content: ReportContent;
  fingerprint: string;
  signatures: Record<Role, Signature>;
  signedAt: Instant;
}

/** Driver B's identity number goes to the server once. A visitor has none. */
export interface SignedVersionWrite extends SignedVersion {
  nationalId: string | null;
}

/** What a report says of its signed version. */
export interface Signing {
  fingerprint: string;
  signedAt: Instant;
  mediaIds: string[];
  /** False when driver B gave a passport number: a visitor cannot sign in to claim. */
  claimable: boolean;
}
