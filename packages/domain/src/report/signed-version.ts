import { pick } from '../json.ts';
import type { Instant } from '../time.ts';
import { contentOf, type ReportContent } from './content.ts';
import { fingerprintOf } from './fingerprint.ts';
import type { MediaItem } from './media.ts';
import { missingToConfirm, type Missing } from './missing.ts';
import type { Role } from './party.ts';
import { bothConfirmed, partyOf, type Report } from './report.ts';

export const SIGNATURE_BOX = { width: 600, height: 300 } as const;
export const MAX_SIGNATURE_POINTS = 3000;

/** Of whole-number points inside `SIGNATURE_BOX`. */
export type Strokes = [x: number, y: number][][];

/** Someone who cannot draw types their name. */
export type Signature = Strokes | { typedName: string };

/** `account` is for a guest who had joined on their own phone, whose number the server has. */
export const GUEST_ID_KINDS = ['national_id', 'passport', 'account'] as const;
export type GuestIdKind = (typeof GUEST_ID_KINDS)[number];

/** What two drivers signed on one phone. It never changes, whatever becomes of the report. */
export interface SignedVersion {
  content: ReportContent;
  fingerprint: string;
  signatures: Record<Role, Signature>;
  signedAt: Instant;
  guestIdKind: GuestIdKind;
}

export interface SignedVersionWrite extends SignedVersion {
  /** The guest's identity or passport number. */
  guestNumber: string | null;
  clockWasWrong?: boolean;
  /** The signed files that this phone holds, and will upload. */
  files: Pick<MediaItem, 'id' | 'sizeBytes' | 'durationSec'>[];
}

export type SigningNote = 'clock_wrong' | 'guest_number_missing' | 'guest_disputes';

/** What a report says of its signed version. The signatures are large, and only the PDF needs them. */
export interface Signing extends Omit<SignedVersion, 'signatures'> {
  /** What a reader should know. None of it bars sending. */
  notes: SigningNote[];
}

/** Signing needs no connection, so it waits neither for uploads nor for B to sign in. */
export function missingToSign({ format, scene, parties, media }: ReportContent): Missing[] {
  return missingToConfirm({
    format,
    scene,
    parties: parties.map((party) => ({ ...party, verified: true, confirmedAt: null })),
    media: media.map((item) => ({ ...item, status: 'uploaded' })),
  });
}

export function signedVersionOf(
  report: ReportContent,
  signing: Pick<SignedVersion, 'signatures' | 'signedAt' | 'guestIdKind'>,
): SignedVersion {
  const content = contentOf(report);
  return { ...signing, content, fingerprint: fingerprintOf(content) };
}

export function signingOf(version: SignedVersion, notes: SigningNote[] = []): Signing {
  return { ...pick(version, ['content', 'fingerprint', 'signedAt', 'guestIdKind']), notes };
}

/** The first release did not tell a guest that signing sends. What it signed is sent only if A asks. */
export function isSentBySigning({ content }: Pick<Signing, 'content'>): boolean {
  return content.format > 1;
}

/** The signed version, if that is what went to the insurer. */
export function sentSigning(
  report: Pick<Report, 'signing' | 'outcome' | 'parties'>,
): Signing | null {
  return 'submittedAt' in report.outcome && !partyOf(report, 'B')?.verified ? report.signing : null;
}

/** Null until both drivers have confirmed or signed. */
export function agreedFingerprint(report: Report): string | null {
  if (!bothConfirmed(report)) return null;
  return sentSigning(report)?.fingerprint ?? fingerprintOf(report);
}

export function wasSignedFor({ signing }: { signing: Signing | null }, mediaId: string): boolean {
  return signing !== null && signing.content.media.some(({ id }) => id === mediaId);
}
