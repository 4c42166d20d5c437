import type { Parsed } from '../input/parsed.ts';
import type { Instant } from '../time.ts';
import { contentOf, type ReportContent } from './content.ts';
import { fingerprintOf } from './fingerprint.ts';
import { missingToConfirm, type Missing } from './missing.ts';
import type { Role } from './party.ts';

export const SIGNATURE_BOX = { width: 600, height: 300 } as const;
export const MAX_SIGNATURE_POINTS = 3000;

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

/** What a report says of its signed version. The signatures are large, and only the PDF needs them. */
export interface Signing extends Omit<SignedVersion, 'signatures'> {
  /** False when driver B gave a passport number: a visitor cannot sign in to claim. */
  claimable: boolean;
}

/** Signing needs no connection, so it waits neither for uploads nor for B to sign in. */
export function missingToSign({ scene, parties }: ReportContent): Missing[] {
  const present = parties.map((party) => ({ ...party, verified: true, confirmedAt: null }));
  return missingToConfirm({ scene, parties: present, media: [] });
}

export function signedVersionOf(
  report: ReportContent,
  signatures: Record<Role, Signature>,
  now: Date,
): SignedVersion {
  const content = contentOf(report);
  return { content, fingerprint: fingerprintOf(content), signatures, signedAt: now.toISOString() };
}

export function signingOf(version: SignedVersion, claimable: boolean): Signing {
  const { content, fingerprint, signedAt } = version;
  return { content, fingerprint, signedAt, claimable };
}

export function wasSignedFor({ signing }: { signing: Signing | null }, mediaId: string): boolean {
  return signing !== null && signing.content.media.some(({ id }) => id === mediaId);
}

export function claimLink(publicUrl: string, reportId: string): string {
  return `${publicUrl}/claim/${reportId}`;
}

/** Gives the report's id. */
export function parseClaimLink(link: string): Parsed<string, 'not_a_claim_link'> {
  const [, reportId] = /\/claim\/([\da-f-]{36})$/.exec(link) ?? [];
  return reportId ? { ok: true, value: reportId } : { ok: false, reason: 'not_a_claim_link' };
}
